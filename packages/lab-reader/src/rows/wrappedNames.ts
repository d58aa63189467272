import { matchBiomarker } from '@steadwell/catalogue/biomarkers';
import { casedText } from '../layout/letterCase';
import { emsApart, emsBelow } from '../layout/lines';
import { keyOfTokens, spanOf, textOf } from '../tokens/token';
import { METHOD_LABEL, UNFINISHED } from '../vocabulary/notTests';
import type { Anchor } from './anchors';
import { hasResult, isMethodLine } from './lineKinds';
import type { ParsedLine } from './parsedLines';

const MOST_EXTRA_LINES = 3;
const WIDEST_LEADING_EMS = 1.65;
/** Lines are one paragraph if they are this much closer to each other than to the lines around them. */
const TIGHTER = 0.88;

export function nameText(lines: readonly ParsedLine[]): string {
  const text = lines.map(({ name }) => textOf(name)).join(' ');
  return text.replace(/(?<=\p{Ll})- (?=\p{Ll})/gu, '');
}

function isUnitLine({ kind, name }: ParsedLine): boolean {
  return kind === 'aside' && name.every((token) => token.kind === 'unit' || token.kind === 'mark');
}

/** The lines, leading away from a name, that lie close enough and stop short of the value. */
function neighbours(
  anchor: Anchor,
  title: ParsedLine,
  parsedLines: readonly ParsedLine[],
  step: 1 | -1,
): ParsedLine[] {
  const { cells, data } = anchor.result.line;
  const dataLeft = data[0]?.left ?? Infinity;
  // A card's value stands under its name, and sets it no bounds.
  const edge = cells.length > 1 && dataLeft > title.line.left + title.line.em ? dataLeft : Infinity;
  const lines: ParsedLine[] = [];
  for (let index = anchor.titleAt + step; lines.length < MOST_EXTRA_LINES; index += step) {
    const parsed = parsedLines[index];
    if (parsed === anchor.result && !isUnitLine(parsed)) continue;
    // Other columns' cells may wrap half a line out of step with the name.
    if (
      parsed &&
      !hasResult(parsed) &&
      parsed.line.left > spanOf(title.name).right &&
      emsApart(title.line, parsed.line) < 1
    )
      continue;
    if (!parsed || (hasResult(parsed) && parsed !== anchor.result) || /none|prose/.test(parsed.kind)) break;
    const { line } = lines.at(-1) ?? title;
    const { left, right } = spanOf(parsed.name);
    const isClose = emsApart(line, parsed.line) < WIDEST_LEADING_EMS;
    const isLabel = parsed.line.tokens.at(-1)?.key === ':' || METHOD_LABEL.test(keyOfTokens(parsed.name));
    if (!isClose || isLabel || right > edge || Math.abs(left - spanOf(title.name).left) > 2.5 * line.em)
      break;
    lines.push(parsed);
  }
  return lines;
}

/** Whether the wording alone shows that a name goes on from one line to the next. */
function runsOn(upper: ParsedLine, lower: ParsedLine): boolean {
  const key = keyOfTokens(upper.name);
  const isOpen = key.lastIndexOf('(') > key.lastIndexOf(')') || UNFINISHED.test(key);
  return (
    isOpen ||
    isUnitLine(lower) ||
    (lower.kind === 'name' &&
      /^\p{Ll}{2}/u.test(casedText(lower.name, lower.line.page)) &&
      !isMethodLine(lower, upper))
  );
}

function isParagraph(lines: readonly ParsedLine[], around: readonly ParsedLine[]): boolean {
  const start = around.findIndex((parsed) => parsed === lines[0]);
  const stepTo = (index: number): number => {
    const [upper, lower] = [around[index - 1], around[index]];
    return upper && lower
      ? Math.min(emsBelow(upper.line, lower.line), WIDEST_LEADING_EMS)
      : WIDEST_LEADING_EMS;
  };
  const inner = Math.max(...lines.slice(1).map((_, index) => stepTo(start + index + 1)));
  return inner < TIGHTER * Math.min(stepTo(start), stepTo(start + lines.length));
}

/**
 * The lines of a test's name, which may wrap above and below the line that its anchor found. The catalogue decides
 * where it can, and otherwise the wording and the spacing do.
 */
export function nameLines(
  anchor: Anchor,
  parsedLines: readonly ParsedLine[],
  taken: ReadonlySet<ParsedLine>,
): ParsedLine[] {
  const { title, result, titleAt } = anchor;
  if (!title || title.line.isClause) return title ? [title] : [];
  const [above = [], below = []] = ([-1, 1] as const).map((step) => {
    const lines = neighbours(anchor, title, parsedLines, step);
    const end = lines.findIndex((line) => taken.has(line));
    return end < 0 ? lines : lines.slice(0, end);
  });
  if (above.length + below.length === 0) return [title];

  const choices = [...above, title]
    .flatMap((_, up) =>
      [...below, title].map((__, down) => [...above.slice(0, up).reverse(), title, ...below.slice(0, down)]),
    )
    .filter((lines) => lines.length > 1 && lines[0]?.kind !== 'aside')
    .sort((a, b) => b.length - a.length);
  const entryOf = (lines: readonly ParsedLine[]): string | undefined => {
    const unit = [...result.fields.units, ...lines.flatMap(({ name }) => name)].find(
      ({ kind }) => kind === 'unit',
    );
    const match = matchBiomarker({ name: nameText(lines), unit: unit?.text ?? '', section: result.specimen });
    return match?.unitFits ? match.entry.id : undefined;
  };
  const own = entryOf([title]);
  const around = parsedLines
    .slice(Math.max(0, titleAt - 2 * MOST_EXTRA_LINES), titleAt + 2 * MOST_EXTRA_LINES)
    .filter(
      (parsed) =>
        parsed === title ||
        isUnitLine(parsed) ||
        (parsed !== result && !(isMethodLine(parsed, title) && !runsOn(title, parsed))),
    );
  const readsOn = (lines: readonly ParsedLine[]): boolean =>
    lines.every((line, index) => index === 0 || runsOn(lines[index - 1] ?? line, line));
  const isSetAsOne = (lines: readonly ParsedLine[]): boolean =>
    lines.every((line) => around.includes(line)) && isParagraph(lines, around);

  const fits = (lines: readonly ParsedLine[]): boolean => {
    if (readsOn(lines)) return true;
    const entry = entryOf(lines);
    if (entry === own) return isSetAsOne(lines) && (own === undefined || lines[0] === title);
    if (entry === undefined) return false;
    // A known name above a known name is a heading.
    return (
      own === undefined ||
      lines[0]?.kind === 'name' ||
      isSetAsOne(lines) ||
      lines.every((line) => line === title || line.kind !== 'biomarker')
    );
  };
  const withoutMethods = choices.filter((lines) => lines.every((line) => around.includes(line)));
  const likeliestFirst = new Set([...choices.filter(isSetAsOne), ...withoutMethods, ...choices.toReversed()]);
  return [...likeliestFirst].find(fits) ?? [title];
}
