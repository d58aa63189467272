import { randomUUID } from 'node:crypto';

import type { RecordKind } from '@steadwell/domain/records';

import { aDocument, aNote, STAMP } from './records';

/** One record of each kind as a simple client sends it, without the fields that the app adds. */
export function plainRecords(
  optionals: 'absent' | 'null',
): Record<Exclude<RecordKind, 'plan-revisions'>, { id: string }> {
  const record = (fields: object, ...optionalNames: string[]) => ({
    id: randomUUID(),
    updatedAt: STAMP,
    ...fields,
    ...(optionals === 'null' &&
      Object.fromEntries(['deletedAt', ...optionalNames].map((name) => [name, null]))),
  });
  const startDate = '2026-05-04';
  const routine = { type: 'medication', title: 'Metformin', scheduleKind: 'daily', times: ['08:00'] };
  const reminder = { reminderOn: true, reminderMinutesBefore: 10 };
  const goal = { title: 'Lose weight', kind: 'weight', startDate, status: 'active' };

  return {
    goals: record(goal, 'targetValue', 'targetMetric', 'endDate', 'templateId'),
    'plan-items': record(
      { goalId: randomUUID(), startDate, ...routine, ...reminder },
      'details',
      'weekdays',
      'intervalDays',
      'endDate',
    ),
    'plan-actions': record({ planItemId: randomUUID(), dueAt: STAMP, status: 'skipped' }, 'doneAt'),
    measurements: record({ metric: 'weight', value: 80, unit: 'kg', takenAt: STAMP }, 'goalId', 'value2'),
    notes: record(aNote(), 'goalId'),
    documents: record(aDocument(), 'goalId'),
    'questionnaire-responses': record({
      questionnaireId: randomUUID(),
      answers: { q1: [0] },
      domainScores: { sleep: 40 },
      submittedAt: STAMP,
    }),
    imports: record({ title: 'results.csv', importedAt: STAMP }),
    'own-values': record(
      {
        test: { code: null, name: 'Omega-3 index', printedName: 'Omega-3 index', unit: '%', analyte: null },
        values: { '000': { sampleDate: startDate, value: 6.4 } },
      },
      'importId',
    ),
    recommendations: record({ domain: 'sleep', text: 'Rest', source: 'questionnaire', createdAt: STAMP }),
  };
}
