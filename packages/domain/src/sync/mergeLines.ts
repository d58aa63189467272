import { diffArrays } from 'diff/lib/diff/array.js';

interface LineEdits {
  readonly removed: ReadonlySet<number>;
  /** By the number of the old line before which they stand. */
  readonly added: ReadonlyMap<number, readonly string[]>;
}

function linesOf(text: string): string[] {
  return text === '' ? [] : text.split('\n');
}

function editsTo(before: string[], after: string[]): LineEdits {
  const removed = new Set<number>();
  const added = new Map<number, string[]>();
  let line = 0;
  for (const part of diffArrays(before, after)) {
    if (part.added) added.set(line, part.value);
    else {
      if (part.removed) part.value.forEach((_, offset) => removed.add(line + offset));
      line += part.count;
    }
  }
  return { removed, added };
}

/** Every line that either text adds, and none that either takes away. A line that both rewrote stays twice. */
export function mergeLines(base: string, earlier: string, later: string): string {
  const before = linesOf(base);
  const [first, second] = [editsTo(before, linesOf(earlier)), editsTo(before, linesOf(later))];
  const addedBefore = (line: number): string[] =>
    diffArrays([...(first.added.get(line) ?? [])], [...(second.added.get(line) ?? [])]).flatMap(
      ({ value }) => value,
    );
  const isKept = (line: number): boolean => !first.removed.has(line) && !second.removed.has(line);

  return [
    ...before.flatMap((text, line) => [...addedBefore(line), ...(isKept(line) ? [text] : [])]),
    ...addedBefore(before.length),
  ].join('\n');
}
