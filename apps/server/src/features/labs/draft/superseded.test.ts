import { expect, it } from 'vitest';

import { aDraft, NO_HISTORY } from '../../../../test/support/drafts';
import { applyChange } from './applyChange';
import { doubtsOf } from './doubts';
import { redraft } from './redraft';

const POTASSIUM = { printedName: 'Potassium', value: 4.2, refLow: 3.5, refHigh: 5.1, flag: 'normal' };
const WOMAN = { ...NO_HISTORY, sex: 'female' };

const newer = aDraft(POTASSIUM);
const older = { ...aDraft({ ...POTASSIUM, value: 7.2, flag: 'high' }), sampleDate: '2026-02-27' };
const urgencyBeside = (report) => redraft(older, { ...WOMAN, batch: [report] }).interpretation.urgency;

it.each([
  ['may be misread', { rows: [{ ...newer.rows[0], needsCheck: true }] }],
  ['may be someone else’s', { printedPatients: [{ sex: 'male', birthYear: null, ageYears: null }] }],
])('a newer value that %s ends no emergency until a reviewer has confirmed it', (_, fields) => {
  const doubted = redraft({ ...newer, ...fields }, WOMAN);
  const confirmed = applyChange(doubted, { settled: doubtsOf(doubted).map(({ id }) => id) }, WOMAN);

  expect(urgencyBeside(doubted)).toBe('emergency');
  expect(urgencyBeside(confirmed)).toMatch(/none|routine/);
});
