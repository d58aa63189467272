import type { Run } from '../sheet';
import { type Block, type Layout, LEFT, type Style, WIDTH, wrap } from './printer';
import type { Sample } from './samples';

type Field = Exclude<keyof Sample, 'answer'>;

interface Column {
  field: Field;
  heading: string;
  x: number;
  align: Run['align'];
  headingX: number;
  headingAlign: Run['align'];
}

/** Moves the unit and the flag into other cells, where the house style gives them no column. */
function merged(samples: Sample[], { random }: Style, unitPlaces: Field[]): Sample[] {
  const unitIn = random.pick(unitPlaces);
  const hasFlagColumn = unitPlaces.length > 2 && random.chance(0.5);
  return samples.map((sample) => {
    const cells = { ...sample };
    if (!hasFlagColumn) Object.assign(cells, { flag: '', result: `${sample.result} ${sample.flag}`.trim() });
    if (unitIn === 'unit' || sample.unit === '') return cells;
    const text = `${cells[unitIn]} ${unitIn === 'name' ? `(${sample.unit})` : sample.unit}`;
    if (unitIn === 'name') sample.answer = { ...sample.answer, printedName: text };
    return { ...cells, unit: '', [unitIn]: text };
  });
}

function columnsOf(fields: Field[], rows: Sample[], style: Style, width: number, nameLetters: number) {
  const { random, language, size, letterWidth } = style;
  const dates: Partial<Record<Field, string>> =
    fields.includes('earlier') && random.chance(0.4)
      ? { result: style.sampleDate, earlier: style.earlierDate }
      : {};
  const sized = fields
    .filter((field) => rows.some((row) => row[field] !== ''))
    .map((field) => {
      const heading = dates[field] ?? random.pick(language.headings[field]);
      const texts = rows.flatMap((row) => (field === 'name' ? wrap(row.name, nameLetters) : row[field]));
      return {
        field,
        heading,
        width: Math.max(heading.length, ...texts.map(({ length }) => length)) * letterWidth,
      };
    });
  const needed = sized.reduce((sum, column) => sum + column.width + 1.2 * size, 0);
  const scale = Math.min(1, width / needed);
  const gap = 1.2 * size * scale + (random.between(0.2, 1) * Math.max(0, width - needed)) / sized.length;
  let left = LEFT;
  const columns = sized.map((column): Column => {
    const edges = { left, center: left + (column.width * scale) / 2, right: left + column.width * scale };
    const align =
      column.field === 'name' ? 'left' : random.pick(['left', 'left', 'center', 'right'] as const);
    const headingAlign = random.chance(0.75) ? align : random.pick(['left', 'center'] as const);
    left = edges.right + gap;
    return { ...column, align, x: edges[align], headingAlign, headingX: edges[headingAlign] };
  });
  return { columns, size: size * scale };
}

const headerOf = (columns: Column[], size: number): Block =>
  columns.map((column) => ({
    text: column.heading,
    x: column.headingX,
    y: 0,
    align: column.headingAlign,
    size,
    bold: true,
  }));

/** `drop` places the other cells at the top (0), middle or foot (1) of a wrapped name. */
function rowOf(row: Sample, columns: Column[], size: number, nameLetters: number, drop: number): Block {
  const lines = wrap(row.name, nameLetters);
  return columns.flatMap(({ field, x, align }) =>
    field === 'name'
      ? lines.map((text, index) => ({ text, x, y: 1.15 * size * index, size }))
      : { text: row[field], x, y: 1.15 * size * drop * (lines.length - 1), align, size },
  );
}

export const table: Layout = (samples, style) => {
  const { random, language } = style;
  const rows = merged(samples, style, ['unit', 'unit', 'unit', 'result', 'range', 'name']);
  const usual: Field[] = ['result', 'flag', 'unit', 'range'];
  const fields = random.chance(0.5) ? usual : random.shuffle(usual);
  const hasEarlier = random.chance(0.35);
  if (hasEarlier) fields.splice(random.pick([0, fields.indexOf('result') + 1, 4]), 0, 'earlier');
  const methodIn = random.pick(['none', 'none', 'none', 'column', 'line']);
  if (methodIn === 'column') fields.splice(random.pick([0, 5]), 0, 'method');

  const nameLetters = random.pick([18, 60, 60]);
  const { columns, size } = columnsOf(['name', ...fields], rows, style, WIDTH, nameLetters);
  const drop = random.pick([0, 0, 0.5, 1]);
  const methodLine = random.pick(['(_)', '_', `${language.headings.method[0]}: _`]);
  const blocks = rows.flatMap((row) => {
    const block = rowOf(row, columns, size, nameLetters, drop);
    const y = Math.max(...block.map((run) => run.y)) + 1.1 * size;
    if (methodIn === 'line')
      block.push({ text: methodLine.replace('_', row.method), x: LEFT, y, size: 0.8 * size });
    const comment = { text: language.comment, x: LEFT + random.pick([0, 12, 140]), y: 0, size: 0.9 * size };
    return random.chance(0.1) ? [block, [comment]] : [block];
  });
  const header = hasEarlier || random.chance(0.8) ? headerOf(columns, size) : [];
  return { header, blocks, gap: size * random.between(1.45, 2.3) };
};

export const tablesSideBySide: Layout = (samples, style) => {
  const rows = merged(samples, style, ['unit', 'result']);
  const fields: Field[] = ['name', 'result', ...style.random.shuffle<Field>(['unit', 'range'])];
  const { columns, size } = columnsOf(fields, rows, style, WIDTH / 2 - 6, 18);
  const shifted = (block: Block): Block => block.map((run) => ({ ...run, x: run.x + WIDTH / 2 + 6 }));
  const printed = rows.map((row) => rowOf(row, columns, size, 18, 0));
  const half = Math.ceil(printed.length / 2);
  const header = style.random.chance(0.7) ? headerOf(columns, size) : [];
  return {
    header: [...header, ...shifted(header)],
    blocks: printed.slice(0, half).map((block, index) => [...block, ...shifted(printed[half + index] ?? [])]),
    gap: size * style.random.between(1.5, 2.2),
  };
};
