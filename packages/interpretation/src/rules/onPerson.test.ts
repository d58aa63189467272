import { expect, it } from 'vitest';

import { draftOf, numberRow } from '../../test/draftRows';

it.each([
  [null, 'today'],
  ['2027-06-10', 'none'],
])('gives ramipril in pregnancy that ends on %s the urgency %s', (endDate, urgency) => {
  const patient = { pregnant: true, medicines: [{ name: 'ramipril', endDate }] };
  expect(draftOf([numberRow('Sodium', 139, 'mmol/L', [135, 145])], patient).interpretation.urgency).toBe(
    urgency,
  );
});
