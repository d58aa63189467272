import { addDays } from '@steadwell/domain/plan';
import { type ItemDraft, PROFILE_ID } from '@steadwell/domain/records';

import type { Stack } from '../../dev/stack';
import { PlanFixture } from '../../packages/domain/test/planFixture';
import { newLabPatient, pushPlans, pushReadings } from './trends';

export const EVE_OF_VISIT = '2026-10-01T12:00:00+02:00';

/** Name, unit, range, and the first and last values. */
const TESTS = [
  ['LDL cholesterol', 'mmol/L', '<3.0', 4.6, 2.7],
  ['HDL cholesterol', 'mmol/L', '>1.0', 0.8, 0.9],
  ['Triglycerides', 'mmol/L', '<1.7', 2.9, 2.2],
  ['Total cholesterol', 'mmol/L', '<5.0', 6.6, 5.2],
  ['HbA1c', '%', '4.0-5.6', 8.4, 7.1],
  ['Glucose', 'mmol/L', '3.9-5.5', 9.6, 7.4],
  ['Creatinine', 'umol/L', '45-90', 78, 121],
  ['eGFR', 'mL/min/1.73m2', '>60', 82, 47],
  ['Potassium', 'mmol/L', '3.5-5.1', 4.2, 5.3],
  ['Sodium', 'mmol/L', '135-145', 140, 140],
  ['Haemoglobin', 'g/L', '120-160', 134, 112],
  ['Ferritin', 'ug/L', '30-200', 80, 21],
  ['ALT', 'U/L', '0-35', 30, 48],
  ['TSH', 'mIU/L', '0.4-4.0', 3.1, 5.2],
] as const;

const TWICE = ['08:00', '20:00'];

function medicines() {
  const since = (title: string, details: string, fields: Partial<ItemDraft> = {}) =>
    new PlanFixture('2026-06-01 06:00', { title, details, ...fields });
  return [
    since('Atorvastatin', '20 mg', { startDate: '2025-03-01' })
      .at('2026-08-03 06:00')
      .edit({ details: '40 mg' }),
    since('Ramipril', '5 mg').at('2026-07-20 06:00').edit({ details: '10 mg' }),
    since('Spironolactone', '25 mg').at('2026-09-18 12:00').setState('paused'),
    since('Metformin modified release', '1000 mg', { times: TWICE }),
    since('Apixaban', '5 mg', { times: TWICE }),
    since('Alendronic acid', '70 mg', { scheduleKind: 'weekdays', weekdays: [7] }),
    since('Paracetamol', '1 g', { asNeeded: true, times: [] }),
    new PlanFixture('2026-08-10 06:00', { title: 'Empagliflozin', details: '10 mg' }),
    ...['Levothyroxine', 'Bisoprolol', 'Omeprazole', 'Sertraline'].map((title) => since(title, '1 tablet')),
  ];
}

/** An invented patient with 12 medicines, a report a month, home readings, a past visit and one tomorrow. */
export async function newVisitPatient(stack: Stack, reports: number) {
  const { email, patient, addReport } = await newLabPatient(stack);
  for (let back = 0; back < reports; back += 1) {
    const rows = TESTS.map(([name, unit, range, first, last], index) => {
      const value = last + (first - last) * (back / (reports - 1) + 0.06 * Math.sin(back * (index + 2)));
      return { name, unit, range, value: value.toFixed(first < 20 ? 1 : 0) };
    });
    await addReport(addDays('2026-09-21', -30 * back), rows);
  }

  const taken = medicines().map((plan) => {
    const due = plan.at('2026-10-01 11:00').actions('2026-06-01', '2026-10-01');
    return plan.record(
      due.filter((_, index) => index % 29 !== 5),
      'done',
    );
  });
  const visitOn = (date: string) =>
    new PlanFixture('2026-06-01 06:00', {
      type: 'doctor_visit',
      title: 'Dr Okafor',
      details: null,
      startDate: date,
      endDate: date,
    });
  const visit = visitOn('2026-10-02');
  await pushPlans(patient, ...taken, visitOn('2026-07-01'), visit);

  const days = Array.from({ length: 20 }, (_, index) => ({
    date: addDays('2026-07-10', 4 * index),
    wave: Math.sin(index),
  }));
  await pushReadings(
    patient,
    days.flatMap(({ date, wave }, index) => [
      {
        metric: 'blood_pressure',
        unit: 'mmHg',
        value: Math.round(146 + 15 * wave),
        value2: 84 + (index % 9),
        pulse: 64 + (index % 11),
        takenAt: `${date}T${index % 2 ? '18' : '06'}:00:00Z`,
      },
      {
        metric: 'glucose',
        unit: 'mmol/L',
        value: Number((8 + 2.6 * wave).toFixed(1)),
        meal: wave < 0 ? 'fasting' : 'after_meal',
        takenAt: `${date}T07:00:00Z`,
      },
      { metric: 'weight', unit: 'kg', value: (840 - index) / 10, takenAt: `${date}T05:30:00Z` },
    ]),
  );
  await patient.push('profile', [
    {
      id: PROFILE_ID,
      updatedAt: new Date().toISOString(),
      name: 'Margarethe <b>Lindqvist</b>',
      sex: 'female',
      birthDate: '1954-03-09',
      heightCm: 166,
      conditions: ['diabetes', 'hypertension', 'kidney_disease'],
      otherConditions: 'Atrial fibrillation, osteoporosis',
      allergies: 'Penicillin (anaphylaxis)\nIodinated contrast',
    },
  ]);
  return { email, visitId: visit.item.id, medicineNames: taken.map(({ item }) => item.title) };
}
