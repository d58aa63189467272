import type { Page } from '../../src/pages/page';
import type { Sheet } from '../sheet';
import { blocks, cards, runningText } from './freeForms';
import { LANGUAGES } from './languages';
import { print } from './printer';
import { seededRandom } from './random';
import { type Answer, samplesOf } from './samples';
import { table, tablesSideBySide } from './tables';

const LAYOUTS = [table, table, table, table, table, table, tablesSideBySide, blocks, cards, runningText];

interface GeneratedReport {
  sheets: Sheet[];
  sampleDate: string;
  answers: Answer[];
}

/** A made-up report whose language, layout, house style and values all follow from the seed. */
export function generateReport(seed: number): GeneratedReport {
  const random = seededRandom(seed);
  const language = random.pick(LANGUAGES);
  const [month = '', day = ''] = [12, 28].map((most) =>
    `${Math.ceil(random.between(0, most))}`.padStart(2, '0'),
  );
  const size = random.pick([8, 9, 10]);
  const style = {
    random,
    language,
    size,
    letterWidth: 0.6 * size,
    sampleDate: language.date('2025', month, day),
    earlierDate: language.date('2024', '11', '05'),
  };
  const samples = samplesOf(random, language, Math.round(random.between(6, 23)));
  const monospace = random.chance(0.15);
  const sheets = print(random.pick(LAYOUTS)(samples, style), style).map((sheet) => ({ ...sheet, monospace }));
  return { sheets, sampleDate: `2025-${month}-${day}`, answers: samples.map(({ answer }) => answer) };
}

/** Pages as OCR would give them: boxes a little off, accents lost, and look-alike letters and digits swapped. */
export function asOcr(pages: readonly Page[], seed: number): Page[] {
  const random = seededRandom(seed);
  const sometimes = (wrong: string) => (right: string) => (random.chance(0.15) ? wrong : right);
  return pages.map((page) => ({
    ...page,
    source: 'ocr',
    words: page.words.map((word) => ({
      ...word,
      text: word.text
        .replace(/[À-öø-ÿ]/g, (letter) => letter.normalize('NFD').charAt(0))
        .replace(/(?<=mo)l/, sometimes('1'))
        .replace(/\^/, sometimes('~'))
        .replace(/^0(?=[.,]\d*[1-9]\d*$)/, sometimes('O')),
      x: word.x + random.between(-0.08, 0.08) * word.height,
      y: word.y + random.between(-0.08, 0.08) * word.height,
      height: word.height * random.between(0.94, 1.06),
      confidence: 0.95,
    })),
  }));
}
