import type { Guide } from '../layout/guide';
import { standsAlone } from '../layout/lineParts';
import { isLabel, isLimit, isNumeric, keyOfTokens, type Token } from '../tokens/token';
import { canonicalUnit } from '../units';
import type { ColumnRole } from '../vocabulary/headings';
import { RESTATEMENT } from '../vocabulary/notTests';
import { isQualifier } from '../vocabulary/qualifiers';
import { isResultWord } from '../vocabulary/resultWords';

/** A number, bound or range on a line, with what its place and its neighbours say about it. */
export interface Figure {
  readonly token: Token;
  readonly role: ColumnRole | null;
  /** The unit that follows it or heads its column. */
  readonly unit: Token | null;
  /** Nothing but flags and punctuation parts it from a name. */
  readonly followsName: boolean;
  /** Among words, as in a remark or a tier's description. */
  readonly isInProse: boolean;
}

export interface ValueChoice {
  /** More than one where a result is printed in two units, or as a share and a count. */
  readonly values: readonly Figure[];
  readonly limits: readonly Token[];
  /** Another number on the line could as well be the result. */
  readonly hasRival: boolean;
}

const LABEL_ROLES: Partial<Record<Token['kind'], ColumnRole>> = {
  resultLabel: 'result',
  rangeLabel: 'range',
  earlierLabel: 'earlier',
};

function nextAfter(data: readonly Token[], index: number, skipped: RegExp): Token | undefined {
  return data.find((token, place) => place > index && !skipped.test(token.kind));
}

/** `before` are the words between the line's name and its data, or null if it starts with its data. */
export function figuresOf(before: readonly Token[] | null, data: readonly Token[], guide: Guide): Figure[] {
  const figures: Figure[] = [];
  const isTier = isQualifier(keyOfTokens(before ?? []));
  let labelled: ColumnRole | undefined;
  let isInProse = false;
  data.forEach((token, index) => {
    // A verdict may come with its number: "Negative (0.21)".
    const isAfterVerdict = token.key === '(' && index < 3 && isResultWord(keyOfTokens(data));
    if (
      token.gap === 'cell' ||
      isLabel(token) ||
      (isAfterVerdict && data[index + 1]?.kind === 'number' && data[index + 2]?.key !== '+')
    )
      isInProse = false;
    if (token.kind === 'word' && !RESTATEMENT.test(token.key)) isInProse = true;
    labelled = LABEL_ROLES[token.kind] ?? labelled;
    if (!isNumeric(token)) return;

    const next = nextAfter(data, index, /flag|mark/);
    const isDated =
      nextAfter(data, index, /flag|mark|unit/)?.kind === 'date' || data[index - 1]?.kind === 'date';
    const isEarlier =
      isDated && token.kind === 'number' && figures.some((figure) => figure.token.kind === 'number');
    const isBesideName = data.slice(0, index + 1).every(({ gap }) => gap !== 'cell');
    const column = isBesideName ? null : guide.roleAt(token);
    const placed = isTier && token.kind === 'bound' ? 'range' : column;
    figures.push({
      token,
      role: labelled ?? (isEarlier && placed !== 'result' ? 'earlier' : placed),
      unit: next?.kind === 'unit' ? next : guide.unitAt(token),
      followsName: before?.length === 0 && figures.length === 0 && !labelled && !isInProse,
      isInProse: isInProse || (figures.length > 0 && !standsAlone(data, index)),
    });
    if (labelled === 'result') labelled = undefined;
  });
  return figures;
}

function mainValue(candidates: readonly Figure[], figures: readonly Figure[]): Figure | undefined {
  const placed = candidates.find(({ role }) => role === 'result');
  if (placed) return placed;
  const hasRange = figures.some(({ token }) => token.kind === 'range');
  const numbers = candidates.filter(({ token }) => token.kind === 'number');
  // Without a column to go by, "<5" is the range if the line has a number and no other range.
  const usable = hasRange || numbers.length === 0 ? candidates : numbers;
  return usable.find((figure) => {
    const { role, token, unit, followsName } = figure;
    if (role === null || role === 'flag') return true;
    // A header may have outlived its table, so a line that reads well by itself overrules it.
    const hasLimits = figures.some((other) => other !== figure && isLimit(other.token));
    if (token.kind === 'bound') return followsName && unit !== null && hasLimits;
    if (role === 'range') return followsName && (unit !== null || hasLimits);
    return role !== 'other' || unit !== null || followsName;
  });
}

/** A number in a column that holds only the lower or the upper limits. */
export function isLoneLimit({ role, token }: Figure): boolean {
  return token.kind === 'number' && (role === 'low' || role === 'high');
}

export function unitKey(unit: Token | null | undefined): string {
  return unit ? (canonicalUnit(unit.text) ?? unit.key) : '';
}

/** Sorts a line's figures into this report's results, reference limits, and the rest. */
export function chooseValues(figures: readonly Figure[]): ValueChoice {
  const current = figures.filter((figure) => figure.role !== 'earlier' && !isLoneLimit(figure));
  const candidates = current.filter(({ token, isInProse }) => token.kind !== 'range' && !isInProse);
  const main = mainValue(candidates, current);
  const firstRange = current.find(({ token }) => token.kind !== 'number' && token !== main?.token);

  const values = main ? [main] : [];
  let hasRival = false;
  for (const other of main ? candidates : []) {
    const { token, role, unit } = other;
    if (other === main || (token.kind === 'bound' && (role !== 'result' || !unit))) continue;
    const hasOwnRange = unit !== null && figures[figures.indexOf(other) + 1]?.token.kind === 'range';
    if ((role === 'range' || role === 'other') && other !== figures[0] && !hasOwnRange) continue;
    const isNewUnit =
      unit !== null && values.every((value) => value.unit && unitKey(value.unit) !== unitKey(unit));
    if (isNewUnit) values.push(other);
    else if (token.kind === 'number' && token.key !== main?.token.key && !/^0\d$/.test(token.key)) {
      const isBeforeRange = token.left < (firstRange?.token.left ?? Infinity);
      hasRival ||= role === 'result' || (role === null && isBeforeRange);
    }
  }
  const limits = current.filter((figure) => figure.token.kind !== 'number' && !values.includes(figure));
  return {
    values: current.filter((figure) => values.includes(figure)),
    limits: limits.map(({ token }) => token),
    hasRival,
  };
}
