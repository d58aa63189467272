import { readFileSync } from 'node:fs';

import { addDays } from '@steadwell/domain/plan';

import { numberRow, SAMPLE_DATE, wordRow } from './draftRows';

/** `Hb = 10.4 g/dL [12..15.5]`, `CRP = <1 mg/L` or `Nitrite = "Positive"`, with `!` after words that the lab flags. */
function rowOf(typed: string) {
  const [name, result] = typed.split(' = ');
  const words = /^"(.*)"(!?)$/.exec(result);
  if (words) return wordRow(name, words[1], words[2] ? 'abnormal' : null);
  const [, sign, value, unit, low, high] = /^([<>]?)(-?[\d.]+) ?(.*?) ?(?:\[(.*)\.\.(.*)\])?$/.exec(result);
  return numberRow(
    name,
    Number(value),
    unit,
    [low ? Number(low) : null, high ? Number(high) : null],
    sign || null,
  );
}

/**
 * A case is a paragraph: `title: urgency`, then lines that start with `who` (sex, age, and any of pregnant, fasted and
 * fed), `has`, `takes`, `rows`, `was DAYS`, `says` and `never`. Lists are split at `; `, and the last two are patterns.
 */
export function readCases(file: string | URL) {
  return readFileSync(file, 'utf8')
    .trim()
    .split('\n\n')
    .map((paragraph) => {
      const [heading, ...lines] = paragraph.split('\n');
      const [title, urgency] = heading.split(': ');
      const listed = (word: string) =>
        lines
          .filter((line) => line.startsWith(`${word} `))
          .flatMap((line) => line.slice(word.length + 1).split('; '));
      const [sex, age, ...states] = listed('who')[0].split(' ');
      const days = lines.flatMap((line) => /^was (\d+)/.exec(line)?.[1] ?? []);
      const input = {
        sampleDate: SAMPLE_DATE,
        rows: listed('rows').map(rowOf),
        earlier: days.map((ago) => ({
          sampleDate: addDays(SAMPLE_DATE, -ago),
          rows: listed(`was ${ago}`).map(rowOf),
        })),
        patient: {
          sex,
          ageYears: Number(age),
          pregnant: states.includes('pregnant') || null,
          fasting: states.includes('fasted') || (states.includes('fed') ? false : null),
          conditions: listed('has'),
          medicines: listed('takes').map((name) => ({ name })),
        },
      };
      const patterns = (word: string) => listed(word).map((pattern) => new RegExp(pattern, 'i'));
      return { title, urgency, input, says: patterns('says'), never: patterns('never') };
    });
}
