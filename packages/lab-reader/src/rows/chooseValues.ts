import { isLimit, type Token } from '../tokens/token';
import { type Figure, isLoneLimit, unitKey } from './figures';

interface ValueChoice {
  /** More than one where a result is printed in two units, or as a share and a count. */
  readonly values: readonly Figure[];
  readonly limits: readonly Token[];
  /** Other numbers on the line that could as well be the result. */
  readonly rivals: readonly Figure[];
}

function mainValue(candidates: readonly Figure[], figures: readonly Figure[]): Figure | undefined {
  const [placed] = candidates.filter(({ role }) => role === 'result').sort((a, b) => b.score - a.score);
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

/** Whether a figure beside the main value could be a result too. */
function mayBeResult(figure: Figure, figures: readonly Figure[]): boolean {
  const { token, role, unit } = figure;
  if (token.kind === 'bound') return role === 'result' && unit !== null;
  const hasOwnRange = unit !== null && figures[figures.indexOf(figure) + 1]?.token.kind === 'range';
  const isFirstNumber = figure === figures.find((other) => other.token.kind === 'number' && !other.isInProse);
  return (role !== 'range' && role !== 'other') || isFirstNumber || hasOwnRange;
}

/** A number beyond the range is an earlier result, and one such as 01 is the code of a laboratory. */
function rivals({ token, role }: Figure, main: Figure, limits: readonly Token[]): boolean {
  if (token.kind !== 'number' || token.key === main.token.key || /^0\d$/.test(token.key)) return false;
  const isBeyondRange = limits.some(({ left }) => main.token.left < left && left < token.left);
  const isPassedOver = role === 'range' && token.left < main.token.left && main.role !== 'result';
  return role === 'result' || isPassedOver || (role === null && !isBeyondRange);
}

/** Sorts a line's figures into this report's results, reference limits, and the rest. */
export function chooseValues(figures: readonly Figure[]): ValueChoice {
  const current = figures.filter((figure) => figure.role !== 'earlier' && !isLoneLimit(figure));
  const candidates = current.filter(({ token, isInProse }) => token.kind !== 'range' && !isInProse);
  const main = mainValue(candidates, current);
  const others = main ? candidates.filter((other) => other !== main && mayBeResult(other, figures)) : [];

  const values = main ? [main] : [];
  for (const other of others) {
    if (other.unit && values.every(({ unit }) => unit && unitKey(unit) !== unitKey(other.unit)))
      values.push(other);
  }
  const printedLimits = current.filter((figure) => isLimit(figure.token) && !values.includes(figure));
  // After the column of ranges, a limit in one of remarks doesn't count.
  const limits = printedLimits
    .filter(({ role, isInProse }) => role !== 'other' || !isInProse || printedLimits[0]?.role !== 'range')
    .map(({ token }) => token);
  return {
    values: current.filter((figure) => values.includes(figure)),
    limits,
    rivals: others.filter((other) => main && !values.includes(other) && rivals(other, main, limits)),
  };
}
