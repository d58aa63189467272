import { expect, test } from 'vitest';

import { suggestedQuestions } from './visit';

function report(sampleDate: string, title: string) {
  const findings = [{ title, questions: ['Why is it low?'] }];
  return { id: sampleDate, updatedAt: sampleDate, status: 'ready', sampleDate, biomarkers: [], findings };
}

test('a suggested question names its finding, comes once, and is from a report since the last visit', () => {
  const results = [
    report('2026-01-10', 'Low sodium'),
    report('2026-03-10', 'Low iron'),
    report('2026-04-10', 'Low vitamin B12'),
    report('2026-05-10', 'Low vitamin B12'),
  ];

  expect(suggestedQuestions(results, '2026-02-01')).toEqual([
    'Low vitamin B12: Why is it low?',
    'Low iron: Why is it low?',
  ]);
});
