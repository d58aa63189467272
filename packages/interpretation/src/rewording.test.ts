import { expect, it } from 'vitest';

import { isUsableRewording } from './rewording';

const DRAFT =
  'Your result, 5.8 mmol/L, is above the range. Of your medicines, ramipril can cause this. The test is repeated.';

it('takes a reply that says the same in other words', () => {
  expect(
    isUsableRewording(DRAFT, DRAFT.replace('The test is repeated', 'You will be offered a second test')),
  ).toBe(true);
});

it.each([
  ['is cut off in a sentence', DRAFT.slice(0, -6)],
  ['is cut off after a sentence', 'Your result, 5.8 mmol/L, is above the range.'],
  ['trails away', `${DRAFT.slice(0, -1)}...`],
  ['has a heading', `## Your result\n${DRAFT}`],
  ['has a list', DRAFT.replaceAll('. ', '.\n- ')],
  ['has emphasis', DRAFT.replace('above', '_above_')],
  ['has the end of its thinking', `Keep it warm.</think>${DRAFT}`],
  ['adds a timing', `${DRAFT} Mention it at your next visit.`],
  ['names another medicine', DRAFT.replace('ramipril', 'warfarin')],
])('refuses a reply that %s', (_fault, reply) => {
  expect(isUsableRewording(DRAFT, reply)).toBe(false);
});
