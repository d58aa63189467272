import { addDays } from '@steadwell/domain/plan';
import type { CalendarDate, GoalDraft, ItemDraft, PlanItemType } from '@steadwell/domain/records';

export interface DemoGoal {
  readonly goal: GoalDraft;
  readonly items: readonly ItemDraft[];
  /** A later change to the first item. */
  readonly change?: { readonly on: CalendarDate; readonly details: string };
  readonly asNeededOn?: readonly CalendarDate[];
}

export function demoGoals(today: CalendarDate): DemoGoal[] {
  const ago = (days: number): CalendarDate => addDays(today, -days);
  const item = (type: PlanItemType, title: string, daysAgo: number, rest: Partial<ItemDraft>): ItemDraft => ({
    type,
    title,
    scheduleKind: rest.weekdays ? 'weekdays' : 'daily',
    times: ['08:00'],
    startDate: ago(daysAgo),
    reminderOn: true,
    reminderMinutesBefore: 0,
    ...rest,
  });

  return [
    {
      goal: { title: 'Lower my cholesterol', kind: 'treatment', startDate: ago(600), trendKey: 'ldl' },
      items: [
        item('medication', 'Atorvastatin', 600, { details: '10 mg', times: ['21:00'] }),
        item('doctor_visit', 'Yearly review', -12, {
          times: ['10:30'],
          endDate: ago(-12),
          reminderMinutesBefore: 60,
        }),
      ],
      change: { on: ago(400), details: '20 mg' },
    },
    {
      goal: { title: 'Keep blood pressure down', kind: 'monitoring', startDate: ago(340) },
      items: [
        item('medication', 'Ramipril', 340, { details: '5 mg' }),
        item('medication', 'Amlodipine', 60, { details: '5 mg' }),
        item('measurement', 'Blood pressure', 90, { metric: 'blood_pressure', times: ['19:00'] }),
      ],
    },
    {
      goal: {
        title: 'Get back to 72 kg',
        kind: 'weight',
        targetMetric: 'weight',
        targetValue: 72,
        startDate: ago(290),
      },
      items: [
        item('habit', 'Walk after lunch', 290, { details: '30 minutes', times: ['13:00'] }),
        item('measurement', 'Weight', 290, { metric: 'weight', weekdays: [1], times: ['07:30'] }),
      ],
    },
    {
      goal: { title: 'Settle my knee', kind: 'treatment', startDate: ago(405), trendKey: 'crp' },
      items: [
        item('medication', 'Prednisolone', 405, {
          taper: ['15 mg', '10 mg', '5 mg'].map((dose) => ({ dose, days: 21 })),
        }),
        item('medication', 'Paracetamol', 405, {
          details: '500 mg',
          asNeeded: true,
          times: [],
          reminderOn: false,
        }),
        item('medication', 'Omeprazole', 405, { details: '20 mg' }),
      ],
      asNeededOn: [404, 401, 396, 388, 371, 340, 262, 150, 143, 41, 4].map(ago),
    },
    {
      goal: { title: 'Steady my blood sugar', kind: 'treatment', startDate: ago(290), trendKey: 'hba1c' },
      items: [item('medication', 'Metformin', 290, { details: '1000 mg', times: ['19:00'] })],
    },
    {
      goal: { title: 'Keep my bones strong', kind: 'medication', startDate: ago(285), trendKey: 'vitaminD' },
      items: [
        item('medication', 'Vitamin D', 285, { details: '1 capsule' }),
        item('medication', 'Alendronic acid', 200, { details: '70 mg', weekdays: [3], times: ['07:00'] }),
      ],
    },
  ];
}
