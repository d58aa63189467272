import type { Template } from '@steadwell/domain/content';

import { BRISK_WALK, daily, everyMonths, item, onDay, onWeekdays, WEEKLY_WEIGHT } from './items';

/** Model-written from public guidelines. None prescribes a medicine. */
export const STARTER_TEMPLATES: readonly Template[] = [
  {
    id: '6d0c1f0e-52a7-4b0b-9a51-7c3e8d2a4001',
    problem: 'High blood pressure',
    title: 'A week of home readings',
    summary:
      'Readings at home show your usual blood pressure better than one at a clinic. Your clinician leaves out the first day and averages the rest. At home, an average of 135/85 or more counts as raised.',
    guideline: 'NICE guidance on home blood pressure monitoring',
    goalKind: 'monitoring',
    items: [
      item(
        'measurement',
        'Morning blood pressure',
        'Seated and rested. Two readings, a minute or more apart',
        { ...daily('07:30', '07:32'), metric: 'blood_pressure', lastDay: 7 },
      ),
      item(
        'measurement',
        'Evening blood pressure',
        'Seated and rested. Two readings, a minute or more apart',
        { ...daily('19:30', '19:32'), metric: 'blood_pressure', lastDay: 7 },
      ),
      item(
        'doctor_visit',
        'Share your readings',
        'Export the week from Stats & reports for your clinician',
        onDay(8),
      ),
    ],
    published: true,
  },
  {
    id: '6d0c1f0e-52a7-4b0b-9a51-7c3e8d2a4002',
    problem: 'Prediabetes',
    title: 'Bring blood sugar down',
    summary:
      'For people who have been told that they have prediabetes. Being active for 150 minutes a week, and losing 5 to 7% of your weight if you carry extra, lowers the chance of diabetes. Test again at least once a year.',
    guideline: 'American Diabetes Association, Standards of Care',
    goalKind: 'habit',
    trendKeys: ['hba1c', 'glucose'],
    items: [
      BRISK_WALK,
      item('nutrition', 'Water in place of sweet drinks', 'Juice counts as a sweet drink', daily('12:30')),
      WEEKLY_WEIGHT,
      item('examination', 'Blood sugar test', 'HbA1c or fasting glucose', everyMonths(12, 365)),
    ],
    published: true,
  },
  {
    id: '6d0c1f0e-52a7-4b0b-9a51-7c3e8d2a4003',
    problem: 'Excess weight',
    title: 'Steady weight loss',
    summary:
      'For adults with overweight or obesity. A good first aim is a tenth of your weight in six months, at about half a kilo to a kilo a week. Not for use in pregnancy or with an eating disorder.',
    guideline: 'US National Heart, Lung, and Blood Institute, obesity guidelines',
    goalKind: 'weight',
    items: [
      WEEKLY_WEIGHT,
      item(
        'nutrition',
        'Plan the day’s meals',
        'Aim for 500 to 1,000 kcal less than you use',
        daily('08:00'),
      ),
      BRISK_WALK,
      item('doctor_visit', 'Six-month review', 'Agree on the next aim with your clinician', onDay(182)),
    ],
    published: true,
  },
  {
    id: '6d0c1f0e-52a7-4b0b-9a51-7c3e8d2a4004',
    problem: 'Poor sleep',
    title: 'A regular night’s sleep',
    summary:
      'Adults need seven hours or more. Regular times and a calm evening make that easier. Change the times to fit your day.',
    guideline: 'US Centers for Disease Control and Prevention, sleep advice',
    goalKind: 'habit',
    items: [
      item('habit', 'Get up at the usual time', 'At weekends too', daily('07:00')),
      item(
        'nutrition',
        'Keep the evening light',
        'No caffeine, alcohol or large meal from now on',
        daily('19:30'),
      ),
      item('habit', 'Put screens away', 'Leave them outside a dark, quiet bedroom', daily('22:00')),
      item('habit', 'Go to bed', 'Allow seven hours or more', daily('22:45')),
    ],
    published: true,
  },
  {
    id: '6d0c1f0e-52a7-4b0b-9a51-7c3e8d2a4005',
    problem: 'Too little activity',
    title: '150 active minutes a week',
    summary:
      'Half an hour on five days, and strength work on two. Vigorous minutes count double. Start with less if you are not used to it, and ask a clinician first if you have a heart or lung condition.',
    guideline: 'US Centers for Disease Control and Prevention, activity guidelines for adults',
    goalKind: 'habit',
    items: [
      BRISK_WALK,
      item('exercise', 'Strength exercises', 'Legs, back, chest and arms', onWeekdays([3, 6], '17:00')),
    ],
    published: true,
  },
  {
    id: '6d0c1f0e-52a7-4b0b-9a51-7c3e8d2a4006',
    problem: 'Iron deficiency',
    title: 'Follow-up on iron treatment',
    summary:
      'For people whose doctor has prescribed iron; add that to the goal yourself. Treatment usually goes on for about three months after haemoglobin is back to normal. A doctor must find out why iron was low, and urgently in men and after the menopause.',
    guideline: 'British Society of Gastroenterology (2021) and NICE guidance on iron deficiency anaemia',
    goalKind: 'treatment',
    trendKeys: ['ferritin', 'haemoglobin'],
    items: [
      item('doctor_visit', 'Ask about the cause', 'If your doctor has not yet looked for it', onDay(2)),
      item('examination', 'Haemoglobin test', 'Two to four weeks into treatment', onDay(21)),
      item('examination', 'Blood count', 'Every three months for a year', everyMonths(3, 112, 390)),
      item('examination', 'Last blood count', 'One year after the others', onDay(750)),
    ],
    published: true,
  },
  {
    id: '6d0c1f0e-52a7-4b0b-9a51-7c3e8d2a4007',
    problem: 'High cholesterol',
    title: 'Follow-up on cholesterol treatment',
    summary:
      'For people whose cholesterol treatment has just begun or changed. Tests show whether it is working. The medicine, its dose and your target are for you and your clinician to settle.',
    guideline: 'American College of Cardiology and American Heart Association cholesterol guideline (2013)',
    goalKind: 'treatment',
    trendKeys: ['ldl', 'cholesterol'],
    items: [
      item('examination', 'First lipid panel', 'Four to twelve weeks after the change', onDay(56)),
      item('doctor_visit', 'Talk through the result', 'Mention any side effects', onDay(63)),
      item(
        'examination',
        'Repeat lipid panel',
        'Every three to twelve months, as agreed',
        everyMonths(6, 238),
      ),
    ],
    published: true,
  },
  {
    id: '6d0c1f0e-52a7-4b0b-9a51-7c3e8d2a4008',
    problem: 'Underactive thyroid',
    title: 'Follow-up on thyroid treatment',
    summary:
      'For people whose thyroid treatment has just begun or changed. After two similar results in range, once a year is enough. Pregnancy needs specialist care. Biotin supplements can distort the test, so say if you take them.',
    guideline: 'NICE guideline NG145, Thyroid disease',
    goalKind: 'treatment',
    trendKeys: ['tsh'],
    items: [
      item('examination', 'First TSH test', 'Six weeks or more after the change', onDay(43)),
      item('doctor_visit', 'Talk through the result', 'Say how you have been feeling', onDay(50)),
      item('examination', 'Repeat TSH test', 'Every three months until it is steady', everyMonths(3, 134)),
      item('measurement', 'How do you feel?', 'Think of energy, mood and feeling cold', {
        ...onWeekdays([7], '19:00'),
        metric: 'wellbeing',
      }),
    ],
    published: true,
  },
];
