import { all, any, not } from './criterion';
import { improved, lasting, rose, testedWithin } from './onChange';
import { has } from './onPerson';
import { under } from './onResults';

/** KDIGO's limits. As in NHS England's alert, the last result within a year stands in for a recent one. */
export const ACUTE_KIDNEY_INJURY = all(
  any(rose('creatinine', { by: 26, days: 2 }), rose('creatinine', { percent: 50, days: 365 })),
  not(has('dialysis'), improved('creatinine')),
);

export const CREATININE_RISING = any(
  rose('creatinine', { percent: 22, days: 100 }),
  rose('creatinine', { by: 100, days: 365 }),
);

/** A high creatinine that is neither new nor rising. */
export const KNOWN_HIGH_CREATININE = any(
  has('dialysis'),
  improved('creatinine'),
  all(lasting(3, 'creatinine'), testedWithin(730, 'creatinine'), not(CREATININE_RISING, ACUTE_KIDNEY_INJURY)),
  all(has('advanced kidney disease'), under('creatinine', 350), not(CREATININE_RISING, ACUTE_KIDNEY_INJURY)),
);
