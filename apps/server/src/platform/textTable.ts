/** Rows as lines of aligned columns. No cell can steer the terminal. */
export function alignedLines(rows: readonly (readonly string[])[]): string[] {
  const clean = rows.map((cells) => cells.map((cell) => cell.replace(/\p{C}/gu, '')));
  const widths = clean.reduce<number[]>(
    (widest, cells) => cells.map(({ length }, column) => Math.max(length, widest[column] ?? 0)),
    [],
  );
  return clean.map((cells) =>
    cells
      .map((cell, column) => cell.padEnd(widths[column] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}
