import { readdirSync } from 'node:fs';

import { expect, it } from 'vitest';

import { draftReport, wholeText } from '../src';
import { PATTERNS } from '../src/patterns';
import { everyText } from './draftRows';
import { readCases } from './readCases';
import { gradeOf } from './readingGrade';

const FOLDER = new URL('cases/', import.meta.url);

/** Invented and model-labelled. They tell an emergency from a same-day call. */
const CASES = readdirSync(FOLDER).flatMap((file) => readCases(new URL(file, FOLDER)));

it.each(CASES)('$title is given the urgency $urgency, and its story', ({ urgency, input, says, never }) => {
  const draft = draftReport(input);
  const text = everyText(draft);
  expect(draft.interpretation.urgency).toBe(urgency);
  expect(says.filter((pattern) => !pattern.test(text))).toEqual([]);
  expect(gradeOf(wholeText(draft))).toBeLessThanOrEqual(8);
  expect(never.filter((pattern) => pattern.test(text))).toEqual([]);
});

it('has a case for every pattern', () => {
  const found = new Set(
    CASES.flatMap(({ input }) => draftReport(input).interpretation.findings.map(({ id }) => id)),
  );
  expect(PATTERNS.map(({ id }) => id).filter((id) => !found.has(id))).toEqual([]);
});

it('repeats no sentence of the summary or of a finding on a row', () => {
  const repeated = CASES.flatMap(({ input }) => {
    const { summary, interpretation, explanations } = draftReport(input);
    const told = [summary, ...interpretation.findings.map(({ outlook }) => outlook)].filter(Boolean);
    return told
      .flatMap((text) => text.split(/(?<=\.)\s+/))
      .filter((sentence) => explanations.some((text) => text.includes(sentence)));
  });
  expect(repeated).toEqual([]);
});
