import type { LabResult, TypedValue } from '@steadwell/domain/labs';
import { groupBy, sharedId } from '@steadwell/domain/plan';
import { type CalendarDate, OWN_KEY_DIGITS, type OwnEntry, type OwnTest } from '@steadwell/domain/records';
import { findOwnValue, type StoredValue } from '@steadwell/domain/trends';

import { newId } from '@/core/ids';
import { labsApi } from '@/services/api/labsApi';

import { type Change, loadRecords, saveChanges } from './records';
import { runSync } from './sync';

function removal({ record, key }: StoredValue): Change {
  const { [key]: _, ...values } = record.values;
  return Object.keys(values).length === 0
    ? { kind: 'own-values', remove: record.id }
    : { kind: 'own-values', edit: { values }, seen: record };
}

/** `seen` is the value that is being edited. With another test or unit, it moves to a record of its own. */
export function saveOwnValue(test: OwnTest, entry: OwnEntry, seen?: StoredValue): Promise<void> {
  const was = seen?.record.test;
  if (seen && was?.code === test.code && was.unit === test.unit && was.printedName === test.printedName) {
    const values = { ...seen.record.values, [seen.key]: entry };
    return saveChanges([{ kind: 'own-values', edit: { values }, seen: seen.record }]);
  }
  const values = { ['0'.repeat(OWN_KEY_DIGITS)]: entry };
  return saveChanges([
    ...(seen ? [removal(seen)] : []),
    { kind: 'own-values', save: { id: newId(), test, values, importId: seen?.record.importId } },
  ]);
}

export function deleteOwnValue(seen: StoredValue): Promise<void> {
  return saveChanges([removal(seen)]);
}

/** Removes all that came from the file, in one save. What a specialist has reviewed since stays. */
export async function undoImport(id: string): Promise<void> {
  const removals = (['own-values', 'measurements'] as const).map(async (kind) =>
    (await loadRecords(kind))
      .filter(({ importId }) => importId === id)
      .map((record) => ({ kind, remove: record.id })),
  );
  await saveChanges([...(await Promise.all(removals)).flat(), { kind: 'imports', remove: id }]);
}

/** A value whose result was sent back or deleted can be edited and sent again. */
export function sentResultIds(results: readonly LabResult[]): Set<string | undefined> {
  return new Set(results.filter(({ status }) => status !== 'failed').map(({ id }) => id));
}

function typedValueOf({ record: { test }, entry }: StoredValue): TypedValue {
  const { sampleDate, standard, flag, critical, timing, fasting, sentAs, ...printed } = entry;
  const printedName = timing ? `${test.printedName} (${timing})` : test.printedName;
  return { ...printed, printedName, code: test.code, unit: test.unit };
}

/** The same values give the same id, so trying again after a lost reply sends nothing twice. */
async function sendSample(
  sampleDate: CalendarDate,
  sample: readonly StoredValue[],
  batchId?: string,
): Promise<void> {
  const id = sharedId(
    ...sample.map(({ record, key, entry }) => record.id + key + JSON.stringify(entry)).sort(),
  );
  const [fasting, otherwise] = new Set(sample.flatMap(({ entry }) => entry.fasting ?? []));
  const values = sample.map(typedValueOf);
  await labsApi.submitValues({
    id,
    sampleDate,
    batchId,
    values,
    fasting: otherwise === undefined ? fasting : null,
  });
  await saveChanges(
    [...groupBy(sample, ({ record }) => record)].map(([seen, sent]) => {
      const marked = Object.fromEntries(sent.map(({ key, entry }) => [key, { ...entry, sentAs: id }]));
      return { kind: 'own-values', edit: { values: { ...seen.values, ...marked } }, seen };
    }),
  );
}

/** Needs a connection. Each date becomes a lab result, and several are reviewed as one batch. */
export async function sendForReview(valueIds: readonly string[], batchId: string): Promise<void> {
  // The reviewer must get the profile as it is now, and nothing that has been sent meanwhile.
  await runSync();
  const [records, sent] = [await loadRecords('own-values'), sentResultIds(await loadRecords('lab-results'))];
  const unsent = valueIds
    .flatMap((id) => findOwnValue(records, id) ?? [])
    .filter(({ entry }) => !sent.has(entry.sentAs));
  const samples = groupBy(unsent, ({ entry }) => entry.sampleDate);
  try {
    for (const [date, sample] of samples)
      await sendSample(date, sample, samples.size > 1 ? batchId : undefined);
  } finally {
    await runSync();
  }
}
