import { bodyOf, type TestClient } from './client';
import { HIGH_GLUCOSE, submitRows } from './labs';
import { plainRecords } from './plainRecords';
import { aNote } from './records';

export const LETTER = Buffer.from('%PDF-1.7 Discharge letter');
export const AWKWARD_TEXT = 'Quotes " \' \\ (a,b) {c} \u0000 💊\n';

/** Gives a patient a profile, every kind of record, a file and an approved lab result. */
export async function fillAccount(patient: TestClient, reviewer: TestClient) {
  bodyOf(await patient.patch('/me', { sex: 'female', birthDate: '1980-02-29', heightCm: 167.5 }));
  for (const [kind, record] of Object.entries(plainRecords('absent'))) await patient.push(kind, [record]);
  await patient.push('notes', [aNote({ body: AWKWARD_TEXT, updatedAt: '2099-01-01T00:00:00.000Z' })]);
  const letter = await patient.addDocument(LETTER, { title: 'Discharge letter' });
  const result = await submitRows(patient, [HIGH_GLUCOSE]);
  bodyOf(await reviewer.post(`${result.path}/approve`));
  return { letter, result };
}
