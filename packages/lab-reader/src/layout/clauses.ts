import { isBiomarkerName } from '@steadwell/catalogue/biomarkers';
import { isLabel, isLimit, keyOfTokens, textOf, type Token } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';
import { LEADS_UP_TO_NAME, LINKING_WORD, RESTATEMENT } from '../vocabulary/notTests';
import { isQualifier } from '../vocabulary/qualifiers';
import { standsAlone } from './lineParts';
import { emsBelow, endsSentence, type Line, lineOf } from './lines';

const PARAGRAPH_LEADING_EMS = 2;
const NARROWEST_PARAGRAPH_SHARE = 0.55;
const LONGEST_NAME_TOKENS = 14;

function wrapsInto(line: Line, next: Line, margin: number): boolean {
  if (line.cells.length > 1 || next.cells.length > 1) return false;
  if (Math.abs(next.left - line.left) > 3 * line.em || emsBelow(line, next) > PARAGRAPH_LEADING_EMS)
    return false;
  if (endsSentence(line) && isLabel(next.tokens[0])) return false;
  const isComment = next.left - line.left > line.em && line.data.some(isLimit);
  if (isComment) return false;
  const isFull =
    line.right - line.left > NARROWEST_PARAGRAPH_SHARE * line.page.width &&
    line.right + line.em + (next.words[0]?.width ?? 0) > margin;
  const isList =
    line.data.some(({ kind }) => kind === 'unit') && /[,;](?: [^\d.]*)?$/.test(keyOfTokens(line.data));
  return isFull || isList || (line.data.length > 4 && clauseStarts(line.tokens).length > 1);
}

function paragraphsOf(lines: readonly Line[]): Line[][] {
  const prose = lines.filter(({ cells, left, page }) => cells.length === 1 && left < page.width / 3);
  const margin = prose.reduce((widest, { right }) => Math.max(widest, right), 0);
  const paragraphs: Line[][] = [];
  for (const line of lines) {
    const paragraph = paragraphs.at(-1);
    const last = paragraph?.at(-1);
    if (paragraph && last && wrapsInto(last, line, margin)) paragraph.push(line);
    else paragraphs.push([line]);
  }
  return paragraphs;
}

function mayStartName(tokens: readonly Token[], index: number): boolean {
  const [before, token] = [tokens[index - 1], tokens[index]];
  if (!token || token.kind === 'mark' || token.kind === 'flag' || LEADS_UP_TO_NAME.test(token.key))
    return false;
  if (!before || token.gap === 'lineBreak') return true;
  if (before.kind === 'word') return LEADS_UP_TO_NAME.test(before.key);
  return before.key !== '(' && before.kind !== 'number';
}

/** Where the name of the value at `index` starts: at the longest known name, or else the nearest likely start. */
function nameStart(tokens: readonly Token[], index: number, floor: number): number | null {
  const isLink = (token: Token | undefined): boolean =>
    token !== undefined &&
    (token.kind === 'resultLabel' || /^[:=]$/.test(token.key) || LINKING_WORD.test(token.text));
  let end = index;
  while (end > floor && isLink(tokens[end - 1])) end--;

  const starts: number[] = [];
  for (let start = end - 1; start >= Math.max(floor, end - LONGEST_NAME_TOKENS); start--) {
    const token = tokens[start];
    if (!token || isLabel(token) || token.key === ':' || token.kind === 'date') break;
    if (mayStartName(tokens, start)) starts.push(start);
  }
  const known = starts.findLast((start) => isBiomarkerName(textOf(tokens.slice(start, end))));
  const start = known ?? starts.find((place) => tokens[place]?.kind === 'word');
  if (start === undefined) return null;
  const key = keyOfTokens(tokens.slice(start, end));
  return known === undefined && (isQualifier(key) || RESTATEMENT.test(key)) ? null : start;
}

function clauseStarts(tokens: readonly Token[]): number[] {
  const starts: number[] = [];
  let floor = 0;
  let isBracketed = false;
  tokens.forEach((token, index) => {
    if (token.kind === 'mark' && /[()[\]]/.test(token.key)) isBracketed = /[([]/.test(token.key);
    if (index === floor && (token.kind === 'unit' || token.kind === 'range')) floor++;
    if (isBracketed || (token.kind !== 'number' && token.kind !== 'bound')) return;
    if (!standsAlone(tokens, index) && !/^[,.]$/.test(tokens[index + 1]?.key ?? '')) return;
    const start = nameStart(tokens, index, floor);
    if (start !== null) starts.push(start);
    floor = index + 1;
  });
  return starts;
}

function clausesOf(paragraph: readonly Line[]): readonly Line[] {
  const [first] = paragraph;
  const hasUnit = paragraph.some((line) => line.tokens.some(({ kind }) => kind === 'unit'));
  if (!first || first.cells.length > 1 || !hasUnit) return paragraph;

  const tokens = paragraph.length === 1 ? first.tokens : tokenize(paragraph.flatMap(({ words }) => words));
  const starts = clauseStarts(tokens);
  const isSentence = paragraph.length > 1 || tokens.at(-1)?.key === '.';
  if (starts.length < (isSentence ? 1 : 2)) return paragraph;
  const cuts = starts[0] === 0 ? starts : [0, ...starts];
  const isAtLineEdge = (place = tokens.length): boolean =>
    /cell|lineBreak/.test(tokens[place]?.gap ?? 'cell');
  return cuts.map((cut, index) => {
    const isWholeLine = isAtLineEdge(cut) && isAtLineEdge(cuts[index + 1]);
    const clause = tokens.slice(cut, cuts[index + 1]);
    return lineOf(first.page, first.words, clause, !isWholeLine || clause.at(-1)?.key === '.');
  });
}

/** Recuts running text so that each "name, value, unit, range" is a line of its own, like a table's row. */
export function splitRunningText(lines: readonly Line[]): Line[] {
  return paragraphsOf(lines).flatMap(clausesOf);
}
