export function jsonLength(value: unknown): number {
  return JSON.stringify(value).length;
}

/** Splits items, in order, into runs within both limits. An item over the size limit goes alone. */
export function chunksOf<Item>(items: readonly Item[], maxChars: number, maxCount = Infinity): Item[][] {
  const chunks: Item[][] = [];
  let chunk: Item[] = [];
  let chars = 0;
  for (const item of items) {
    const length = jsonLength(item);
    if (chunks.length === 0 || chars + length > maxChars || chunk.length >= maxCount) {
      chunk = [];
      chars = 0;
      chunks.push(chunk);
    }
    chunk.push(item);
    chars += length;
  }
  return chunks;
}
