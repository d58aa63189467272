import type { Page } from '../src/pages/page';
import { readReport } from '../src/readReport';
import type { ReportRow } from '../src/report';

const EM = 10;
const LETTER_WIDTH = 5;
const STEPS: Record<string, number> = { '~': 6, '^': 12 };
const ROW_STEP = 16;

/**
 * Pages laid out as the text is typed, with a line of `=` between pages. A line that starts with `^` is set tight
 * under the one before, as a wrapped line is, and one with `~` only half a line lower.
 */
export function typed(text: string, source: Page['source'] = 'text'): Page[] {
  return text.split(/^ *=+$/m).map((sheet, index) => {
    let y = 20;
    const words = sheet.split('\n').flatMap((line) => {
      y += STEPS[line.charAt(0)] ?? ROW_STEP;
      return [...line.replace(/^[~^]/, ' ').matchAll(/\S+/g)].map(({ 0: word, index: column }) => ({
        text: word,
        x: 20 + column * LETTER_WIDTH,
        y,
        width: word.length * LETTER_WIDTH,
        height: EM,
        confidence: 1,
      }));
    });
    return { number: index + 1, width: 595, height: Math.max(842, y + 40), source, words };
  });
}

/** A row in short: "Glucose = 5.8 mmol/L [3.9..5.5]", with a question mark if it needs a check. */
function brief(row: ReportRow): string {
  const result = row.value === null ? row.text : `${row.comparator ?? ''}${row.value}`;
  const range = (row.refLow ?? row.refHigh) === null ? '' : `[${row.refLow ?? ''}..${row.refHigh ?? ''}]`;
  return [row.printedName, '=', result, row.unit, range, row.needsCheck && '?'].filter(Boolean).join(' ');
}

export const rowsOf = (text: string, source?: Page['source']) => readReport(typed(text, source)).rows;

export const read = (text: string, source?: Page['source']) => rowsOf(text, source).map(brief);
