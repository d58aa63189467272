import { forEachPaced, packEntries, type Preview } from '@steadwell/importer';

import { newId } from '@/core/ids';
import { type Change, saveChanges, serverNow } from '@/state/records';

const MAX_TITLE_CHARS = 200;

export function countsOf({ tests, metrics }: Preview): [values: number, measurements: number] {
  return [
    tests.reduce((sum, { entries }) => sum + entries.length, 0),
    metrics.reduce((sum, { readings }) => sum + readings.length, 0),
  ];
}

/** Keeps all of it or none, and gives the import's id. */
export async function saveImport(fileName: string, { tests, metrics }: Preview): Promise<string> {
  const importId = newId();
  const title = fileName.slice(0, MAX_TITLE_CHARS);
  const changes: Change[] = [
    { kind: 'imports', save: { id: importId, title, importedAt: serverNow().toISOString() } },
  ];
  for (const { test, entries } of tests) {
    for (const values of await packEntries(entries)) {
      changes.push({ kind: 'own-values', save: { id: newId(), importId, test, values } });
    }
  }
  for (const { readings } of metrics) {
    await forEachPaced(readings, ({ reading, takenAt }) =>
      changes.push({ kind: 'measurements', save: { ...reading, id: newId(), importId, takenAt } }),
    );
  }
  await saveChanges(changes, forEachPaced);
  return importId;
}
