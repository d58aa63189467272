import { isBiomarkerName } from '@steadwell/catalogue/biomarkers';
import type { Guide } from '../layout/guide';
import { casedText } from '../layout/letterCase';
import type { Line } from '../layout/lines';
import {
  cellsOf,
  distance,
  isLabel,
  isLimit,
  keyOfTokens,
  spanOf,
  textOf,
  type Token,
} from '../tokens/token';
import { headingRoleOf } from '../vocabulary/headings';
import {
  ASSAY_FACT,
  CONTACT,
  LINKING_WORD,
  METHOD,
  METHOD_LABEL,
  PAPERWORK,
  REMARK,
  RESTATEMENT,
  SENTENCE_WORD,
  VITAL_SIGN,
} from '../vocabulary/notTests';
import { isQualifier } from '../vocabulary/qualifiers';
import { findingOf } from '../vocabulary/resultWords';

export const LONGEST_NAME_WORDS = 10;
const WIDE_SPACE_EMS = 1.3;
const SENTENCE_END = /(?: \p{Ll}+){3}\.$/u;
const CODE = /^[A-Z\d-]{1,5}$/;

/** `aside` is a method, or a word such as "soit"; `name` could be a test's name or a heading. */
export type LabelKind = 'none' | 'biomarker' | 'name' | 'aside' | 'qualifier' | 'paperwork' | 'prose';

function trimmed(cell: readonly Token[], line: Line): readonly Token[] {
  const range = cell.findIndex(({ key }, index) => key === '(' && cell[index + 1]?.kind === 'rangeLabel');
  const name = range > 0 ? cell.slice(0, range) : cell;
  const isLink = ({ key, text }: Token): boolean =>
    /^[:=*.-]+$/.test(key) || (line.cells.length === 1 && line.data.length > 0 && LINKING_WORD.test(text));
  const start = name.findIndex(({ key }) => !/^[.,;:*=>\p{So}-]+$/u.test(key));
  return start < 0 ? [] : name.slice(start, name.findLastIndex((token) => !isLink(token)) + 1);
}

/** A narrow column of letters, such as F for final, may all but touch the names. */
function withoutStatus(cell: readonly Token[], guide: Guide): readonly Token[] {
  const [letter, next] = cell;
  const isStatus = letter && next?.gap === 'space' && /^[FCP]$/.test(letter.text) && guide.startsColumn(next);
  return isStatus ? cell.slice(1) : cell;
}

/** A row may open with a code, a panel or a method as well as with the name, or print the name after the value. */
export function nameIn(line: Line, guide: Guide): readonly Token[] {
  const cells = cellsOf(line.label)
    .map((cell) => trimmed(cell, line))
    .filter((cell) => /\p{L}/u.test(textOf(cell)));
  const isInNameColumn = (cell: readonly Token[]): boolean =>
    cell[0]?.kind === 'word' && guide.isUnder('name', spanOf(cell));
  if (cells.length === 0) return line.cells.find(isInNameColumn) ?? [];
  const [first = [], second = []] = cells;
  if (cells.length === 1) return withoutStatus(first, guide);
  // A wide space, as after a point in monospace type, parts no columns.
  const isOneName = distance(spanOf(first), spanOf(second)) < WIDE_SPACE_EMS * line.em;
  const joined = [...first, ...second];
  if (
    isOneName &&
    !METHOD.test(keyOfTokens(second)) &&
    (isBiomarkerName(textOf(joined)) || !isBiomarkerName(textOf(first)))
  )
    return joined;
  if (line.data.length === 0) return first;
  // A laboratory's code may be another test's name, as in "BNP | NT-proBNP".
  const headed = cells.filter(isInNameColumn);
  const known = cells.filter((cell) => isBiomarkerName(textOf(cell)));
  const [fullest] = known
    .filter((cell) => headed.length === 0 || headed.includes(cell))
    .sort((a, b) => textOf(b).length - textOf(a).length);
  return fullest ?? known.find((cell) => cell !== first || !CODE.test(textOf(cell))) ?? headed[0] ?? first;
}

/** "Negative" under a card's title. In small letters it ends a wrapped name, as in "Proteína C reactiva". */
function isLoneFinding({ tokens, page }: Line): boolean {
  return (
    tokens.length <= 2 &&
    /^[A-Z][^\d]*$/.test(casedText(tokens, page)) &&
    findingOf(keyOfTokens(tokens)) !== null
  );
}

/** "Absolute" restates the row above it, unless "Eosinophil count" follows on a line with no result. */
function wrapsOnto(name: readonly Token[], below: Line | undefined): boolean {
  if (!below || below.data.some(({ kind }) => kind === 'number')) return false;
  const rest = below.cells[0] ?? [];
  return (
    /^abs/.test(keyOfTokens(name)) &&
    Math.abs(below.left - spanOf(name).left) < below.em / 2 &&
    isBiomarkerName(textOf([...name, ...rest]))
  );
}

function isDescription({ cells, tokens, data }: Line): boolean {
  const statesResult = data.some((token) => isLimit(token) || isLabel(token));
  if (cells.length > 1 || tokens.length <= 3 || statesResult) return false;
  return SENTENCE_WORD.test(keyOfTokens(tokens)) || (data.length === 0 && SENTENCE_END.test(textOf(tokens)));
}

/** An address, a telephone number or a licence, whose numbers can pass for a value and a range. */
export function isContactLine({ tokens }: Line): boolean {
  return (
    tokens.every(({ kind, key }) => kind !== 'unit' || !/[/%]/.test(key)) && CONTACT.test(keyOfTokens(tokens))
  );
}

export function kindOf(name: readonly Token[], line: Line, guide: Guide, below: Line | undefined): LabelKind {
  const key = keyOfTokens(name);
  if (!/\p{L}/u.test(key) || isLoneFinding(line)) return 'none';
  if (findingOf(key) !== null && guide.isUnder('result', spanOf(name))) return 'none';
  if (RESTATEMENT.test(key)) return wrapsOnto(name, below) ? 'name' : 'aside';
  if (name.filter(({ kind }) => kind === 'word').length > LONGEST_NAME_WORDS || REMARK.test(key))
    return 'prose';
  if (/^\([^()]*$/.test(key) && line.data.length > 0 && isQualifier(key)) return 'qualifier';
  // Of a name in another script, OCR leaves only its bracket.
  if (line.page.problem === 'unknown_script' && isBiomarkerName(textOf(name))) return 'biomarker';
  if (/^\([^()]*\)?$/.test(key) || METHOD_LABEL.test(key)) return 'aside';
  if (isBiomarkerName(textOf(name))) return 'biomarker';
  if (line.data.length === 2 && line.data[1]?.kind === 'unit' && headingRoleOf(key) === 'unit') return 'none';
  if (isQualifier(key)) return 'qualifier';
  if (isDescription(line) || VITAL_SIGN.test(key)) return 'prose';
  return PAPERWORK.test(key) || isContactLine(line) || (line.data.length > 0 && ASSAY_FACT.test(key))
    ? 'paperwork'
    : 'name';
}
