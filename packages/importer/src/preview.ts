import { cached, dateIn } from '@steadwell/domain/plan';
import {
  MAX_OWN_VALUES_CHARS,
  type Measurement,
  OWN_KEY_DIGITS,
  type OwnEntry,
  type OwnTest,
  type OwnValues,
  type Reading,
  standardReading,
} from '@steadwell/domain/records';
import { newcomerCheck, ownPoint, ownValueOf, type TrendPoint } from '@steadwell/domain/trends';

import { forEachPaced } from './pace';
import type { ImportedReading } from './values/measurements';
import type { FileValues } from './values/readValues';

interface Group {
  readonly key: string;
  /** How many of its values the account, or the file itself, has already. */
  duplicates: number;
}

export interface TestGroup extends Group {
  readonly test: OwnTest;
  readonly isUnitAdded: boolean;
  readonly entries: OwnEntry[];
}

export interface ReadingGroup extends Group {
  readonly metric: string;
  readonly readings: ImportedReading[];
}

/** What an import would add. */
export interface Preview {
  readonly tests: readonly TestGroup[];
  readonly metrics: readonly ReadingGroup[];
}

export interface Held {
  readonly points: readonly TrendPoint[];
  readonly measurements: readonly Measurement[];
}

/** `when` is a minute, or a day for a reading that came without a time. */
function readingKey({ metric, value, value2 }: Reading, when: string): string {
  return [metric, value.toFixed(1), value2, when.slice(0, 16)].join();
}

export async function previewOf(
  { values, readings }: FileValues,
  held: Held,
  zone: string,
): Promise<Preview> {
  const tests = new Map<OwnTest, TestGroup>();
  const isNew = newcomerCheck(held.points);
  await forEachPaced(values, ({ test, entry, isUnitAdded, index }) => {
    const group = cached(tests, test, (): TestGroup => ({
      key: `${index}`,
      test,
      isUnitAdded,
      entries: [],
      duplicates: 0,
    }));
    if (isNew(ownPoint(ownValueOf(test, entry)))) group.entries.push(entry);
    else group.duplicates += 1;
  });

  const metrics = new Map<string, ReadingGroup>();
  const known = new Set<string>();
  await forEachPaced(readings.length > 0 ? held.measurements : [], (measurement) => {
    const reading = standardReading(measurement);
    known.add(readingKey(reading, reading.takenAt)).add(readingKey(reading, dateIn(reading.takenAt, zone)));
  });
  await forEachPaced(readings, (each) => {
    const { metric } = each.reading;
    const group = cached(metrics, metric, (): ReadingGroup => ({
      key: `home ${metric}`,
      metric,
      readings: [],
      duplicates: 0,
    }));
    const key = readingKey(each.reading, each.hasTime ? each.takenAt : each.date);
    if (known.has(key)) group.duplicates += 1;
    else group.readings.push(each);
    known.add(key);
  });
  return { tests: [...tests.values()], metrics: [...metrics.values()] };
}

/** The values of as few records as can hold these entries. */
export async function packEntries(entries: readonly OwnEntry[]): Promise<OwnValues['values'][]> {
  const packs: OwnValues['values'][] = [];
  let [pack, count, chars] = [{} as OwnValues['values'], 0, Infinity];
  await forEachPaced(entries, (entry) => {
    const json = JSON.stringify(entry);
    if (chars + json.length > MAX_OWN_VALUES_CHARS) {
      [pack, count, chars] = [{}, 0, 0];
      packs.push(pack);
    }
    pack[(count++).toString(16).padStart(OWN_KEY_DIGITS, '0')] = JSON.parse(json);
    chars += json.length;
  });
  return packs;
}
