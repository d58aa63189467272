import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { type Question, QUESTION_KINDS } from '../content';
import { HEALTH_DOMAINS } from '../records';
import { currentAdvice } from './advice';
import { scoreAnswers } from './scores';
import { submitAnswers } from './submit';

function question(id, kind, domain, points: number[]): Question {
  return {
    id,
    text: `${id}?`,
    kind,
    options: points.map((each) => ({ label: `${each} points`, domain, points: each })),
  };
}

const questions = [
  question('hours', 'single', 'sleep', [0, 1, 2, 4]),
  question('food', 'multi', 'metabolic', [1, 1, 2]),
];
const questionnaire = { id: randomUUID(), title: 'Check-in', questions, published: true };
const answers = (hours: number, food: number[]) =>
  new Map([
    ['hours', [hours]],
    ['food', food],
  ]);
const at = (time: string) => ({ now: new Date(time), zone: 'UTC', newId: randomUUID });

test('a score is the points earned out of the most that could be, and an untouched domain has none', () => {
  expect(scoreAnswers(questions, answers(1, [0, 2]))).toEqual({ sleep: 25, metabolic: 75 });
});

test('a score just under 50 is not rounded up to it', () => {
  expect(scoreAnswers([question('q', 'scale', 'stress', [49.7, 100])], new Map([['q', [0]]]))).toEqual({
    stress: 49,
  });
});

test('only a score below 50 makes a recommendation', () => {
  const { recommendations } = submitAnswers(questionnaire, answers(1, [2]), [], at('2027-01-01'));
  expect(recommendations).toMatchObject([{ domain: 'sleep', source: 'questionnaire' }]);
});

test('a response keeps the words that were chosen', () => {
  const { response } = submitAnswers(questionnaire, answers(3, []), [], at('2027-01-01'));
  expect(response.answers).toEqual([
    { questionId: 'hours', text: 'hours?', chosen: ['4 points'] },
    { questionId: 'food', text: 'food?', chosen: [] },
  ]);
});

test('a retake replaces the earlier recommendations, even those of a phone that it had not heard from', () => {
  const first = submitAnswers(questionnaire, answers(0, [2]), [], at('2027-01-01'));
  const retake = submitAnswers(questionnaire, answers(3, []), first.recommendations, at('2027-02-01'));
  expect(retake.replacedIds).toEqual(first.recommendations.map(({ id }) => id));

  const advice = currentAdvice(
    [],
    [...first.recommendations, ...retake.recommendations],
    [retake.response, first.response],
  );
  expect(advice.map(({ topic }) => topic)).toEqual(['Metabolic']);
});

test('every score lies between 0 and 100', () => {
  const option = fc.record({
    label: fc.constant('x'),
    domain: fc.constantFrom(...HEALTH_DOMAINS),
    points: fc.nat(100),
  });
  const answered = fc.record({
    kind: fc.constantFrom(...QUESTION_KINDS),
    options: fc.array(option, { minLength: 4, maxLength: 4 }),
    chosen: fc.shuffledSubarray([0, 1, 2, 3]),
  });
  fc.assert(
    fc.property(fc.array(answered), (drawn) => {
      const asked = drawn.map((one, index) => ({ ...one, id: String(index), text: '?' }));
      const given = new Map(
        asked.map(({ id, kind, chosen }) => [id, kind === 'multi' ? chosen : chosen.slice(0, 1)]),
      );
      expect(
        Object.values(scoreAnswers(asked, given)).filter((score) => !(score >= 0 && score <= 100)),
      ).toEqual([]);
    }),
    { seed: 5 },
  );
});
