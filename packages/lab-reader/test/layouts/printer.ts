import type { Run, Sheet } from '../sheet';
import type { Language } from './languages';
import type { Random } from './random';
import type { Sample } from './samples';

export const LEFT = 36;
export const WIDTH = 523;
const BOTTOM = 780;

/** A run whose `y` counts from the top of its block. */
export type Block = Run[];

export interface Style {
  random: Random;
  language: Language;
  size: number;
  /** A generous guess at a letter's width. */
  letterWidth: number;
  sampleDate: string;
  earlierDate: string;
}

/** A layout's blocks, which no page break divides, and the header to print above them. */
export type Layout = (samples: Sample[], style: Style) => { header?: Block; blocks: Block[]; gap: number };

export function wrap(text: string, letters: number): string[] {
  return text.split(' ').reduce<string[]>((lines, word) => {
    const longer = `${lines.at(-1)} ${word}`;
    return lines.length > 0 && longer.length <= letters ? [...lines.slice(0, -1), longer] : [...lines, word];
  }, []);
}

function letterhead({ language, sampleDate, size }: Style, page: number): Run[] {
  return [
    { text: 'Aurora Lab', x: LEFT, y: 50, size: 16, bold: true },
    { text: '105 - 108 Mill Road, 20417 Eastwick   Tel. 040 555-0142', x: LEFT, y: 66, size },
    { text: 'Sam Example   ID 4471 0926', x: LEFT, y: 92, size },
    { text: `${language.born}: ${language.date('1971', '08', '23')}`, x: LEFT, y: 106, size },
    { text: `${language.collected}: ${sampleDate} 08:10`, x: 340, y: 92, size },
    { text: `${page} / 9`, x: 290, y: 815, size },
  ];
}

/** Flows a layout's blocks over as many pages as they need. */
export function print({ header = [], blocks, gap }: ReturnType<Layout>, style: Style): Sheet[] {
  const repeatsHeader = style.random.chance(0.6);
  const sheets: Sheet[] = [];
  let y = Infinity;
  const place = (block: Block) => {
    sheets.at(-1)?.runs.push(...block.map((run) => ({ size: style.size, ...run, y: y + run.y })));
    y += Math.max(0, ...block.map((run) => run.y)) + gap;
  };
  for (const block of blocks) {
    if (y + Math.max(...block.map((run) => run.y)) > BOTTOM) {
      sheets.push({ runs: letterhead(style, sheets.length + 1), rules: [76, 116] });
      y = sheets.length === 1 ? style.random.pick([145, 145, 480]) : 145;
      if (sheets.length === 1 || repeatsHeader) place(header);
    }
    place(block);
  }
  return sheets;
}
