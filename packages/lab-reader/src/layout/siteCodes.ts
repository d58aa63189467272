import { isLimit, overlaps, type Token } from '../tokens/token';
import { type Line, lineOf } from './lines';

const FEWEST_ROWS = 4;

function lastNumberOf({ cells }: Line): Token | undefined {
  const [token, ...rest] = cells.length > 2 ? (cells.at(-1) ?? []) : [];
  return token?.kind === 'number' && rest.length === 0 ? token : undefined;
}

/** Whether a line has a value and its range before its last number. */
function isWholeWithoutIt({ data }: Line): boolean {
  const value = data.findIndex(({ kind }) => kind === 'number');
  return value >= 0 && data.slice(value, -1).some(isLimit);
}

/**
 * The same number after row upon row is the code of the laboratory that did the test. On a page without its header,
 * it would pass for the value of every result in words.
 */
export function withoutSiteCodes(lines: readonly Line[]): readonly Line[] {
  const extras = lines.flatMap((line) => (isWholeWithoutIt(line) ? (lastNumberOf(line) ?? []) : []));
  const code = extras[extras.length >> 1];
  const codes = extras.filter(({ key }) => key === code?.key);
  if (codes.length < Math.max(FEWEST_ROWS, extras.length / 2)) return lines;
  return lines.map((line) => {
    const last = lastNumberOf(line);
    const isCode =
      last && codes.some((other) => overlaps(other, last) && other.key.length === last.key.length);
    return isCode ? lineOf(line.page, line.words, line.tokens.slice(0, -1)) : line;
  });
}
