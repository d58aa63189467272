import { textWidth } from '@/components/chart';

/** In points, as the page's style sets them. */
export const TYPE = { size: 8.5, line: 11, rowPadding: 3, heading: 21 };

/** A little over the truth, for bold type and a printer's wider letters. */
const WIDENING = 1.04;

/** A phone can't measure a page before it prints it, so lines are counted from the widths of letters. */
export function linesOf(text: string, width: number): number {
  let [lines, used] = [1, 0];
  for (const word of text.split(/[ \n]+/)) {
    const needed = textWidth(`${word} `, { width, fontSize: TYPE.size }) * WIDENING;
    if (used > 0 && used + needed > width) [lines, used] = [lines + 1, 0];
    lines += Math.floor((used + needed) / width);
    used = (used + needed) % width;
  }
  return lines;
}

/**
 * How many entries of each list fit, given their heights. The lists take turns, so that a long one starves no other,
 * and each keeps its order.
 */
export function shareOut(room: number, lists: readonly (readonly number[])[]): number[] {
  const counts = lists.map(() => 0);
  let left = room;
  for (let turn = 0; counts.includes(turn); turn += 1) {
    lists.forEach((heights, list) => {
      const height = counts[list] === turn ? heights[turn] : undefined;
      if (height === undefined || height > left) return;
      left -= height;
      counts[list] = turn + 1;
    });
  }
  return counts;
}
