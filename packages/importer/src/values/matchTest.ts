import {
  allowedUnits,
  type CatalogueEntry,
  isPlausible,
  scaleOf,
  unitsForName,
} from '@steadwell/catalogue/biomarkers';

import { quoted } from '../source';
import { candidateFor, type WrittenTest } from './candidate';
import type { DatedValue } from './datedValue';
import { type Ask, choicesOf } from './questions';

/** Enough values to tell a column's unit by. */
const SAMPLE_SIZE = 500;

const AS_WRITTEN = { value: 'apart', label: 'Keep as a test of its own' } as const;

/** The values that a file gives under one name and unit. */
export interface TestValues extends WrittenTest {
  readonly values: DatedValue[];
}

export interface Match {
  readonly entry: CatalogueEntry | null;
  readonly unit: string;
}

/** The unit can change the test, as it does for a count and a percentage of the same cells. */
function inOtherUnits(test: TestValues, entry: CatalogueEntry): { entry: CatalogueEntry; unit: string }[] {
  return [...new Set([...allowedUnits(entry), ...unitsForName(test.first.name)])].flatMap((unit) => {
    const other = candidateFor({ ...test, unit })?.entry;
    return unit !== '' && other?.specimen === entry.specimen && scaleOf(other, unit)
      ? { entry: other, unit }
      : [];
  });
}

function withUnit(test: TestValues, entry: CatalogueEntry, ask: Ask): Match | undefined {
  const { first, unit, values } = test;
  const options = inOtherUnits(test, entry);
  const sample = values.slice(0, SAMPLE_SIZE);
  const possible = options.filter((option) =>
    sample.some(({ amount }) => amount && isPlausible(option.entry, amount.value, option.unit)),
  );
  const meanings = new Set(
    possible.map((option) => `${option.entry.id} ${scaleOf(option.entry, option.unit)?.factor}`),
  );
  if (unit === '' && meanings.size === 1) return possible[0];
  if (options.length === 0) return { entry: null, unit };

  const answer = ask({
    id: `unit:${first.name}${unit && `:${unit}`}`,
    text:
      unit === ''
        ? `Which unit is ${quoted(first.name)} in?`
        : `${quoted(unit)} is not a unit that we know for ${entry.name}. Which is it?`,
    choices: [...choicesOf(options.map((option) => option.unit)), AS_WRITTEN],
    safeChoice: AS_WRITTEN.value,
  });
  return answer === AS_WRITTEN.value
    ? { entry: null, unit }
    : options.find((option) => option.unit === answer);
}

/** Undefined while a question about the test is open. */
export function matchTest(test: TestValues, ask: Ask): Match | undefined {
  const { first, unit, inWords } = test;
  const { entry, isSure } = candidateFor(test) ?? {};
  if (!entry) return { entry: null, unit };
  const answer = isSure
    ? 'yes'
    : ask({
        id: `test:${first.name}`,
        text: `Is ${quoted(first.name)} the test ${entry.name}?`,
        choices: [{ value: 'yes', label: 'Yes' }, AS_WRITTEN],
        safeChoice: AS_WRITTEN.value,
      });
  if (answer !== 'yes') return answer === undefined ? undefined : { entry: null, unit };
  return inWords || scaleOf(entry, unit) ? { entry, unit } : withUnit(test, entry, ask);
}
