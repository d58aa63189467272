import { isPlausible } from '@steadwell/catalogue/biomarkers';
import { numberLabel } from '@steadwell/domain/labs';
import { cached, dateIn } from '@steadwell/domain/plan';
import type { OwnEntry, OwnTest } from '@steadwell/domain/records';
import { formatCount, formatDate } from '@steadwell/domain/text';

import { forEachPaced } from '../pace';
import { quoted } from '../source';
import { catalogueFacts, ownTestOf } from '../typed';
import type { Context, DatedValue } from './datedValue';
import { entryOf } from './labValue';
import { matchTest, type TestValues } from './matchTest';
import { type Ask, LEAVE_OUT } from './questions';

/** More than any series of samples. Finding the copies among a day's values takes the square of their number. */
const MAX_IN_A_DAY = 50;

/** Words that can stand for any test's number. */
const FINDING = /^(?:neg|pos|trace|(?:non.?)?reactive|(?:not |un)?detect)/i;

export interface ImportedValue {
  readonly index: number;
  readonly test: OwnTest;
  readonly entry: OwnEntry;
  /** The file gave none. */
  readonly isUnitAdded: boolean;
}

function askAboutUnlikely(
  [first, ...others]: readonly DatedValue[],
  test: OwnTest,
  ask: Ask,
): string | undefined {
  if (!first?.amount) return undefined;
  const result = `${numberLabel(first.amount.value)} ${test.unit}`.trim();
  const more =
    others.length > 0
      ? `, as ${others.length > 1 ? 'do' : 'does'} ${formatCount(others.length, 'other')}`
      : '';
  return ask({
    id: `unlikely:${test.printedName}:${test.unit}`,
    text: `${test.name} of ${result} on ${formatDate(first.date)} looks like a slip or a wrong unit${more}. Is it right?`,
    choices: [LEAVE_OUT, { value: 'keep', label: 'It is right' }],
    safeChoice: LEAVE_OUT.value,
  });
}

/** One test's values as they will be stored. None while a question about the test is open. */
export async function labValuesOf(
  group: TestValues,
  { ask, skip, mark, clock }: Context,
): Promise<ImportedValue[]> {
  const { first, inWords, values } = group;
  const match = matchTest(group, ask);
  if (!match) return [];
  const { entry: known, unit } = match;
  const takesAnyWords = first.kind === 'lab' || (known ? known.inWords : !first.mayBeRemark);
  const test = ownTestOf(known, first.name, unit, inWords);
  const today = dateIn(clock.now, clock.zone);

  const days = new Map<string, DatedValue[]>();
  const unlikely = new Set<DatedValue>();
  await forEachPaced(values, (value) => {
    const { amount, date, raw } = value;
    cached(days, date, (): DatedValue[] => []).push(value);
    const isExact = !inWords && !amount?.comparator && !raw.comparator;
    if (known && amount && isExact && !isPlausible(known, amount.value, unit)) unlikely.add(value);
  });
  const verdict = askAboutUnlikely([...unlikely], test, ask);

  const imported: ImportedValue[] = [];
  await forEachPaced(values, (value) => {
    if (inWords && !takesAnyWords && !FINDING.test(String(value.raw.value)))
      return skip(value, `${quoted(value.raw.value)} is not a number.`);
    const day = days.get(value.date) ?? [];
    if (day.length > MAX_IN_A_DAY)
      return skip(value, `This test has more than ${MAX_IN_A_DAY} results on that day.`);
    if (unlikely.has(value) && verdict !== 'keep') {
      if (verdict) skip(value, `${`${value.amount?.value} ${unit}`.trim()} is not a plausible result.`);
      return;
    }
    const entry = entryOf(value, unit, inWords, mark);
    // A time is kept only to tell a day's samples apart. Otherwise it could hide that a report has the same one.
    if (day.some(({ time }) => time !== value.time)) entry.timing ??= value.time;
    Object.assign(entry, catalogueFacts(entry, known, unit, today));
    imported.push({ index: value.index, test, entry, isUnitAdded: group.unit === '' && unit !== '' });
  });
  return imported;
}
