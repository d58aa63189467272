import type { Report } from '../src/report';
import { keyOf } from '../src/vocabulary/phrases';
import type { Answer } from './layouts/samples';

const letters = (name: string) => keyOf(name).replace(/[^a-km-z]/g, '');

/** `alike` gives the spellings of a unit or name that count as the same one form. */
export function tally(
  batch: readonly { report: Report; answers: Answer[] }[],
  alike = (text: string) => text,
) {
  const gist = ({ value, comparator, unit, refLow, refHigh }: Answer) =>
    JSON.stringify([value, comparator, alike(unit), refLow, refHigh]);
  const total = { rows: 0, right: 0, marked: 0, silentlyWrong: [] as string[] };
  for (const { report, answers } of batch) {
    total.rows += answers.length;
    for (const row of report.rows) {
      const answer = answers.find((each) => gist(each) === gist(row));
      const [name = '', read = ''] = [answer, row].map((each) => letters(alike(each?.printedName ?? '')));
      total.right += Number(name === read);
      total.marked += Number(row.needsCheck);
      if (!name.includes(read) && !row.needsCheck)
        total.silentlyWrong.push(`${row.printedName} ${gist(row)}`);
    }
  }
  return total;
}
