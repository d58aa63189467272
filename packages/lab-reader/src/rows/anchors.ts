import { matchBiomarker } from '@steadwell/catalogue/biomarkers';
import { emsApart, emsBelow, endsSentence } from '../layout/lines';
import { keyOfTokens, spanOf, textOf } from '../tokens/token';
import { REMARK } from '../vocabulary/notTests';
import {
  carriesResult,
  hasResult,
  isEmptyCard,
  isLabelled,
  isMethodLine,
  isNamed,
  lacksResult,
} from './lineKinds';
import type { ParsedLine } from './parsedLines';
import { restates } from './restatements';

/** How far above its value a block's or card's title may stand. A labelled value may follow a page break. */
const TITLE_REACH_LINES = 6;
const LABELLED_TITLE_REACH_LINES = 25;
const TITLE_REACH_EMS = 12;
const SUBTITLE_REACH_EMS = 2.8;
const HALF_LINE_EMS = 0.9;

/** A line that carries a result, with the line that names it. The two are the same in a table's row. */
export interface Anchor {
  readonly at: number;
  readonly result: ParsedLine;
  readonly titleAt: number;
  /** Null for a result that no line names. */
  readonly title: ParsedLine | null;
  /** The anchor whose result this one gives again, in another unit. */
  readonly restates?: Anchor;
}

/** The ends of the bar that a card draws under its value. */
function isScale({ line }: ParsedLine, above: readonly ParsedLine[]): boolean {
  const limits = above.flatMap(({ fields }) => fields.ranges.flatMap((range) => range.limits.figures));
  return (
    line.tokens.length > 1 &&
    line.tokens.every(({ kind }) => kind === 'number') &&
    line.tokens.some(({ key }) => limits.includes(key))
  );
}

/** A card may describe its test between the title and the value, which then needs the test's unit to count. */
function titleOverDescription(
  { fields, specimen, line }: ParsedLine,
  above: readonly ParsedLine[],
): ParsedLine | null {
  const title = above.findLast(isNamed);
  const last = above.at(-1);
  if (title?.kind !== 'biomarker' || !last || fields.values[0]?.token !== line.tokens[0]) return null;
  const hasRemark = above.slice(above.indexOf(title)).some(({ name }) => REMARK.test(keyOfTokens(name)));
  const endsProse = last.kind === 'prose' && !endsSentence(last.line) && line.em < 1.2 * last.line.em;
  const match = matchBiomarker({
    name: textOf(title.name),
    unit: fields.units[0]?.text ?? '',
    section: specimen,
  });
  return match?.unitFits && !hasRemark && !endsProse ? title : null;
}

function findTitle(parsed: ParsedLine, above: readonly ParsedLine[]): ParsedLine | null {
  const remark = above.findLastIndex(({ kind }) => kind === 'prose');
  const titles = above
    .slice(isLabelled(parsed) ? 0 : remark + 1)
    .filter((other) => isNamed(other) && !hasResult(other))
    .reverse();
  const near = titles.filter(
    (title) =>
      above.indexOf(title) >= above.length - TITLE_REACH_LINES &&
      emsBelow(title.line, parsed.line) < TITLE_REACH_EMS,
  );
  const isTitle = (title: ParsedLine, index: number): boolean => {
    const higher = near[index + 1];
    const isField = /: ?\S/.test(
      keyOfTokens(title.kind === 'name' ? (title.line.cells[0] ?? []) : title.name),
    );
    if (!higher) return true;
    // A title is smaller than the letterhead too, but doesn't follow it closely.
    const isSubtitle = title.line.y - higher.line.y < SUBTITLE_REACH_EMS * title.line.em;
    return !isField && !isMethodLine(title, isSubtitle ? higher : title);
  };
  const isPageHead = parsed.line.page !== above[0]?.line.page && isLabelled(parsed);
  const carriedOver = isPageHead ? titles.find(({ kind }) => kind === 'biomarker') : undefined;
  return carriedOver ?? near.find(isTitle) ?? titleOverDescription(parsed, above);
}

/** Beside a name that wraps around its row, a line opens with whatever the next column holds. */
function hasOwnName({ kind, line }: ParsedLine, neighbours: readonly ParsedLine[]): boolean {
  if (kind === 'none' || kind === 'aside') return false;
  const isNameBeside = (other: ParsedLine): boolean =>
    isNamed(other) &&
    !hasResult(other) &&
    spanOf(other.name).right <= line.left &&
    emsApart(other.line, line) <= HALF_LINE_EMS;
  return line.isClause || !neighbours.some(isNameBeside);
}

function anchorAt(
  parsedLines: readonly ParsedLine[],
  at: number,
  previous: Anchor | undefined,
): Anchor | null {
  const result = parsedLines[at];
  if (!result || !carriesResult(result)) return null;
  if (result.kind === 'biomarker') return { at, result, titleAt: at, title: result };
  const from = Math.max((previous?.at ?? -1) + 1, at - LABELLED_TITLE_REACH_LINES);
  const above = parsedLines.slice(from, at);
  if (previous && restates(result, previous, above)) {
    return { at, result, titleAt: at, title: previous.title, restates: previous.restates ?? previous };
  }
  if (hasOwnName(result, [...above.slice(-1), ...parsedLines.slice(at + 1, at + 2)]))
    return { at, result, titleAt: at, title: result };

  const sinceTitle = above.slice(above.findLastIndex(isNamed) + 1);
  const isHistory = sinceTitle.slice(-2).some(({ line }) => line.tokens[0]?.kind === 'earlierLabel');
  if (isScale(result, above) || (isHistory && !isLabelled(result))) return null;
  // On a bent page a value may come out just above its own row.
  const below = parsedLines[at + 1];
  if (below && lacksResult(below) && emsBelow(result.line, below.line) < HALF_LINE_EMS) {
    return { at, result, titleAt: at + 1, title: below };
  }
  const title = findTitle(result, above);
  if (title) return { at, result, titleAt: from + above.indexOf(title), title };
  const isWhole = result.fields.units.length > 0 && (isLabelled(result) || result.fields.ranges.length > 0);
  return isWhole ? { at, result, titleAt: at, title: null } : null;
}

/** Every line that carries a result, or ought to, in reading order. */
export function findAnchors(parsedLines: readonly ParsedLine[]): Anchor[] {
  const anchors: Anchor[] = [];
  parsedLines.forEach((_, at) => {
    const anchor = anchorAt(parsedLines, at, anchors.at(-1));
    if (anchor) anchors.push(anchor);
  });
  const titles = new Set(anchors.map(({ title }) => title));
  parsedLines.forEach((parsed, at) => {
    if (!titles.has(parsed) && (lacksResult(parsed) || isEmptyCard(parsed, parsedLines[at + 1])))
      anchors.push({ at, result: parsed, titleAt: at, title: parsed });
  });
  return anchors.sort((a, b) => a.at - b.at);
}
