import { randomUUID } from 'node:crypto';

import type { Questionnaire, Template } from '@steadwell/domain/content';
import { createGoal } from '@steadwell/domain/goals';
import { addDays, type Clock, dateIn } from '@steadwell/domain/plan';
import type { ItemDraft } from '@steadwell/domain/records';
import { type PrintedRow, reportPdf } from '@steadwell/lab-reader/testing';

import type { ApiClient } from '../../dev/apiClient';
import { type DemoAccounts, seedDemo } from '../../dev/demo/seed';

const LONG_GOAL = 'Recover fully from the knee replacement and walk the coastal path by next summer';
export const LONG_MEDICINE = 'Candesartancilexetil/Hydrochlorothiazide prolonged-release film-coated tablets';
const LONG_METRIC = 'Circumference of the left knee, just above the kneecap';

const AWKWARD_ROWS: readonly PrintedRow[] = [
  { name: 'Sodium', value: '118', unit: 'mmol/L', range: '135-145' },
  { name: 'Calcium', value: '2.3', unit: 'mmol/L', range: '2.2-2.6', flag: 'H' },
  { name: 'Mean corpuscular haemoglobin', value: '25.1', unit: 'pg', range: '27.0-33.0' },
  { name: 'Phosphatidylethanolamine', value: '1250.5', unit: 'umol/L', range: '100-900' },
  { name: 'Urine nitrite', value: 'Positive', unit: '', range: 'Negative' },
];

async function seedLongPlan(patient: ApiClient, { now, zone }: Clock) {
  const today = dateIn(now, zone);
  const startDate = addDays(today, -3);
  const visitDate = addDays(today, 9);
  const item = (fields: Pick<ItemDraft, 'type' | 'title'> & Partial<ItemDraft>): ItemDraft => ({
    scheduleKind: 'daily',
    times: ['08:00'],
    startDate,
    reminderOn: true,
    reminderMinutesBefore: 15,
    ...fields,
  });
  const { goal, items, revisions } = createGoal(
    { title: LONG_GOAL, kind: 'treatment', startDate },
    [
      item({
        type: 'medication',
        title: LONG_MEDICINE,
        details: 'Two tablets of 16 mg/12.5 mg with a full glass of water, half an hour before food',
      }),
      item({
        type: 'doctor_visit',
        title: 'Follow-up with the orthopaedic surgeon and the physiotherapist at the university hospital',
        startDate: visitDate,
        endDate: visitDate,
      }),
    ],
    { now: new Date(startDate), zone, newId: randomUUID },
  );
  await patient.push('goals', [goal]);
  await patient.push('plan-items', items);
  await patient.push('plan-revisions', revisions);
  return { goal: goal.id, item: items[0]!.id };
}

async function seedAwkwardLabs({ patient, reviewer }: DemoAccounts, sampleDate: string) {
  async function submit(rows: readonly PrintedRow[], laboratory: string, fields = {}) {
    const id = await patient.submitLab(await reportPdf({ rows, sampleDate, laboratory }), sampleDate, fields);
    await patient.waitForLab(id);
    return id;
  }
  const readyLab = await submit(AWKWARD_ROWS, 'Hill Road Laboratory');
  await reviewer.approveLab(readyLab);
  const labBatch = crypto.randomUUID();
  for (const laboratory of ['North Laboratory', 'South Laboratory'])
    await submit(AWKWARD_ROWS, laboratory, { batchId: labBatch });
  return {
    labBatch,
    readyLab,
    waitingLab: await submit(AWKWARD_ROWS, 'Mill Lane Laboratory'),
    failedLab: await submit([], 'Mill Lane Laboratory'),
  };
}

/** The demo data, and beside it records that are hard to lay out. Resolves with the ids of those. */
export async function seedScreens(accounts: DemoAccounts, clock: Clock) {
  const { patient } = accounts;
  await seedDemo(accounts, clock);
  const plan = await seedLongPlan(patient, clock);
  const stamp = clock.now.toISOString();
  const inGoal = () => ({ id: randomUUID(), updatedAt: stamp, goalId: plan.goal });

  const note = { ...inGoal(), body: `${LONG_MEDICINE} make me dizzy on the stairs. `.repeat(6) };
  await patient.push('notes', [note]);
  await patient.push('measurements', [
    { ...inGoal(), takenAt: stamp, metric: LONG_METRIC, value: 412.5, unit: 'millimetres' },
  ]);
  const importId = randomUUID();
  await patient.push('imports', [
    { id: importId, updatedAt: stamp, importedAt: stamp, title: 'All my results since 2015.xlsx' },
  ]);
  const test = { code: null, name: 'Omega-3 index', printedName: 'Omega-3 index', unit: '%', analyte: null };
  const values = { '000': { sampleDate: '2020-01-15', value: 6.4 } };
  await patient.push('own-values', [{ id: randomUUID(), updatedAt: stamp, importId, test, values }]);
  const document = await patient.addDocument(await reportPdf({ rows: AWKWARD_ROWS }), {
    ...inGoal(),
    title: 'Discharge letter from the department of orthopaedics and reconstructive surgery',
    category: 'discharge',
    area: 'Orthopaedics and rehabilitation medicine',
  });

  const [template] = await patient.request<Template[]>('GET', '/templates');
  const [questionnaire] = await patient.request<Questionnaire[]>('GET', '/questionnaires');
  return {
    ...plan,
    ...(await seedAwkwardLabs(accounts, addDays(dateIn(clock.now, clock.zone), -5))),
    note: note.id,
    document: document.id,
    template: template!.id,
    questionnaire: questionnaire!.id,
  };
}

export type SeededIds = Awaited<ReturnType<typeof seedScreens>>;
