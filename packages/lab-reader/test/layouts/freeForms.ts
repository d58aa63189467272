import { type Block, type Layout, LEFT, WIDTH, wrap } from './printer';

/** One test after another, each with labelled lines under its title. */
export const blocks: Layout = (samples, { random, language: { headings }, size }) => {
  const leader = random.pick([':', ':', '..........:']);
  const isTabbed = random.chance(0.5);
  const isRangeBeside = !isTabbed && random.chance(0.4);
  const labelled = (label: string, text: string, x: number, line: number): Block => {
    const y = 1.5 * size * line;
    return isTabbed
      ? [
          { text: label + leader, x, y },
          { text, x: x + 22 * size, y },
        ]
      : [{ text: `${label}${leader} ${text}`, x, y }];
  };
  return {
    gap: 3 * size,
    blocks: samples.map((sample) => [
      { text: sample.name, x: LEFT, y: 0, bold: true },
      ...labelled(headings.method[0]!, sample.method, LEFT, 1),
      ...labelled(headings.result[0]!, `${sample.result} ${sample.unit} ${sample.flag}`, LEFT, 2),
      ...labelled(
        headings.range[0]!,
        `${sample.range} ${sample.unit}`,
        isRangeBeside ? 270 : LEFT,
        isRangeBeside ? 2 : 3,
      ),
    ]),
  };
};

/** A portal's cards, one to three abreast, each with its value somewhere along a bar. */
export const cards: Layout = (samples, { random, language: { headings }, size }) => {
  const abreast = random.pick([1, 2, 2, 3]);
  const width = WIDTH / abreast;
  const [rangeLine = 1, valueLine = 2] = random.shuffle([1, 2]);
  const label = abreast < 3 ? `${headings.range[0]}: ` : 'Ref: ';
  const printed = samples.map(({ name, result, flag, range, unit }, index): Block => {
    const x = LEFT + (index % abreast) * width;
    return [
      { text: name, x, y: 0, bold: true },
      { text: `${label}${range} ${unit}`, x, y: 2 * size * rangeLine, size: 0.72 * size },
      {
        text: `${result} ${flag}`,
        x: x + random.between(0, width / 3),
        y: 2 * size * valueLine,
        size: 1.2 * size,
      },
    ];
  });
  const rows = Array.from({ length: Math.ceil(samples.length / abreast) }, (_, row) => row * abreast);
  return { gap: 4 * size, blocks: rows.map((start) => printed.slice(start, start + abreast).flat()) };
};

/** Results as phrases: one a line, or run together into a paragraph. */
export const runningText: Layout = (samples, { random, size, letterWidth }) => {
  const colon = random.pick([':', '']);
  const label = random.pick(['', 'Ref: ', 'ref. ']);
  const phrases = samples.map(({ name, result, unit, range }) =>
    [name + colon, result, unit, `(${label}${range.replace(/[()[\]]/g, '')})`].filter(Boolean).join(' '),
  );
  // A number's own spaces don't break.
  const paragraph = `${phrases.join(random.pick([', ', '; ']))}.`.replace(/(?<=\d) (?=\d{3}\b)/g, '\u00a0');
  const lines = random.chance(0.5) ? phrases : wrap(paragraph, WIDTH / letterWidth);
  return { gap: 1.4 * size, blocks: lines.map((text) => [{ text, x: LEFT, y: 0 }]) };
};
