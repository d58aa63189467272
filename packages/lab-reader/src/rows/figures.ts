import type { Guide } from '../layout/guide';
import { standsAlone } from '../layout/lineParts';
import { isLabel, isLimit, isNumeric, keyOfTokens, type Token } from '../tokens/token';
import { canonicalUnit } from '@steadwell/catalogue/units';
import { isRising } from '@steadwell/domain/printed';
import type { ColumnRole } from '../vocabulary/headings';
import { RESTATEMENT } from '../vocabulary/notTests';
import { CELL_COUNT, isResultWord } from '../vocabulary/resultWords';

/** What a line's data comes right after. A qualifier is a tier's label, such as "Desirable". */
export type Opening = 'name' | 'qualifier' | 'other';

/** A number, bound or range on a line, with what its place and its neighbours say about it. */
export interface Figure {
  readonly token: Token;
  readonly role: ColumnRole | null;
  /** The unit that follows it or heads its column. */
  readonly unit: Token | null;
  /** The date printed next to it. */
  readonly date: Token | undefined;
  /** How strongly its heading says that it is this report's result. */
  readonly score: number;
  /** Nothing but flags and punctuation parts it from a name. */
  readonly followsName: boolean;
  /** Among words, as in a remark or a tier's description. */
  readonly isInProse: boolean;
}

const LABEL_ROLES: Partial<Record<Token['kind'], ColumnRole>> = {
  resultLabel: 'result',
  rangeLabel: 'range',
  earlierLabel: 'earlier',
};

function nextAfter(data: readonly Token[], index: number, skipped: RegExp): Token | undefined {
  let next = index + 1;
  while (skipped.test(data[next]?.kind ?? '')) next++;
  return data[next];
}

/** The bracket in "Negative (0.21)". */
function opensVerdictNumber(data: readonly Token[], index: number): boolean {
  const isNumberNext = data[index + 1]?.kind === 'number' && data[index + 2]?.key !== '+';
  return data[index]?.key === '(' && index < 3 && isNumberNext && isResultWord(keyOfTokens(data));
}

/** The 2 of "5.1 [2]", "5.1 2)" and "5.1 *2". */
function isFootnote(data: readonly Token[], index: number): boolean {
  const isDigit = /^\d(?:,\d)?$/.test(data[index]?.key ?? '');
  const followsStar =
    data[index]?.gap === 'none' && data[index - 1]?.key === '*' && data[index - 1]?.gap !== 'cell';
  return isDigit && (followsStar || /^[)\]]$/.test(data[index + 1]?.key ?? ''));
}

/** Where dates and numbers take turns, the first pair shows which of them leads. */
function dateBeside(data: readonly Token[], index: number, taken: readonly Figure[]): Token | undefined {
  const before = data[index - (data[index - 1]?.key === ':' ? 2 : 1)];
  return [before, nextAfter(data, index, /flag|mark|unit/)].find(
    (token) =>
      token?.kind === 'date' && !taken.some(({ date, role }) => date === token && role === 'earlier'),
  );
}

/** Under the earlier results, only a count such as "0-2" beside the row's own range is one of them. */
function mayBeEarlierCount(range: Token, data: readonly Token[]): boolean {
  const hasNumber = data.some(({ kind }) => kind === 'number');
  return CELL_COUNT.test(range.key) && !hasNumber && data.some((token) => token !== range && isLimit(token));
}

function isPairOfLimits([low, high, ...rest]: readonly Token[]): boolean {
  return (
    low?.kind === 'number' && high?.kind === 'number' && rest.length === 0 && isRising(low.key, high.key)
  );
}

export function figuresOf(data: readonly Token[], opening: Opening, guide: Guide): Figure[] {
  const figures: Figure[] = [];
  const secondCell = data.findIndex(({ gap }) => gap === 'cell');
  const roleOf = (token: Token, index: number): ColumnRole | null => {
    if (opening === 'qualifier' && (token.kind === 'bound' || isPairOfLimits(data))) return 'range';
    const column = secondCell >= 0 && index >= secondCell ? guide.roleAt(token) : null;
    if (column === 'earlier' && token.kind === 'range' && !mayBeEarlierCount(token, data)) return 'range';
    const isFurther = token.kind === 'number' && figures.some((figure) => figure.token.kind === 'number');
    return column !== 'result' && isFurther && dateBeside(data, index, figures) ? 'earlier' : column;
  };

  let labelled: ColumnRole | undefined;
  let followsWord = false;
  data.forEach((token, index) => {
    if (token.gap === 'cell' || isLabel(token) || opensVerdictNumber(data, index)) followsWord = false;
    if (token.kind === 'word' && !RESTATEMENT.test(token.key)) followsWord = true;
    labelled = LABEL_ROLES[token.kind] ?? labelled;
    if (!isNumeric(token)) return;
    // "Normal: <150" in the column of ranges says nothing about the column of results after it.
    if (labelled === 'range' && figures.length > 0 && guide.isUnder('result', token)) labelled = undefined;

    const next = nextAfter(data, index, /flag|mark/);
    const isFirst = figures.length === 0;
    const column = guide.columnAt(token);
    figures.push({
      token,
      role: labelled ?? roleOf(token, index),
      unit: next?.kind === 'unit' ? next : (column?.unit ?? null),
      date: dateBeside(data, index, figures),
      score: column?.score ?? 0,
      followsName: opening === 'name' && isFirst && !labelled && !followsWord,
      isInProse: followsWord || (!isFirst && (!standsAlone(data, index) || isFootnote(data, index))),
    });
    if (labelled === 'result') labelled = undefined;
  });
  return figures;
}

/** A number in a column that holds only the lower or the upper limits. */
export function isLoneLimit({ role, token }: Figure): boolean {
  return token.kind === 'number' && (role === 'low' || role === 'high');
}

export function unitKey(unit: Token | null | undefined): string {
  return unit ? (canonicalUnit(unit.text) ?? unit.key) : '';
}
