import { randomUUID } from 'node:crypto';

import { isConfirmable, URGENCIES } from '@steadwell/domain/labs';
import { timingsIn } from '@steadwell/interpretation';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { aDraft, NO_HISTORY } from '../../../../test/support/drafts';
import { applyChange } from './applyChange';
import { doubtsOf, refusalOf } from './doubts';
import { redraft } from './redraft';
import { amendmentsBetween, contentOf } from './release';

const POTASSIUM = { printedName: 'Potassium', value: 4.2, refLow: 3.5, refHigh: 5.1, flag: 'normal' };

const change = (draft, body) => applyChange(draft, body, NO_HISTORY);
const changeRow = (draft, fields) => change(draft, { biomarkers: [{ id: draft.rows[0].id, ...fields }] });
const kindsIn = (draft) => doubtsOf(draft).map(({ kind }) => kind);
const confirmAll = (draft) => change(draft, { settled: doubtsOf(draft).map(({ id }) => id) });

describe('a reviewer’s words under a potassium corrected from 4.2 to 7.2', () => {
  const noted = (note) => changeRow(aDraft(POTASSIUM), { value: 7.2, note });

  it.each([
    'Your result, 4.2 mmol/L, is fine.',
    'At 4,2 there is no cause for worry.',
    'Your potassium is 5.0.',
    'Your result, 7.2 mmol/L, is within the lab’s range.',
    'This is normal.',
    'A little low.',
    'This needs no action.',
    'Bring it up at your next visit.',
    'This is not an emergency.',
    'There is nothing to worry about.',
    'You don’t need to go to the emergency department unless you feel ill.',
  ])('can’t be released, or confirmed away, where they disagree: %s', (note) => {
    expect(kindsIn(confirmAll(noted(note)))).toEqual(['contradiction']);
  });

  it.each([
    'Your potassium is 7.2, which is very high.',
    'Low levels and high levels can both upset the heart.',
    'Normal kidneys clear potassium within 4.2 hours.',
    'If it is normal on a repeat, the sample was damaged.',
    'It should be under 5.1.',
    'Please go to the emergency department now.',
    'There is no need to panic, but go to the emergency department now.',
  ])('pass where they agree: %s', (note) => {
    expect(refusalOf(noted(note))).toBeNull();
  });
});

describe('a summary or a note on the report', () => {
  it.each([
    'All fine.',
    'All your results are in range.',
    'Your glucose is normal.',
    'Glucose of 5.0 is good.',
    'See a doctor today.',
  ])('is held against every row and the urgency: %s', (text) => {
    expect(kindsIn(change(aDraft(POTASSIUM, {}), { summary: text }))).toEqual(['contradiction']);
    expect(kindsIn(change(aDraft(POTASSIUM, {}), { note: text }))).toEqual(['contradiction']);
  });

  it('may rule out a timing that is sooner than the report’s', () => {
    expect(kindsIn(change(aDraft({}), { note: 'There is no need to see a doctor today.' }))).toEqual([]);
  });

  it('may say different things of different rows', () => {
    expect(
      kindsIn(change(aDraft(POTASSIUM, {}), { summary: 'Your potassium is normal, but glucose is high.' })),
    ).toEqual([]);
  });
});

describe('approval waits for', () => {
  it('an answer when a test is added that is there already', () => {
    const twice = change(aDraft({}), {
      biomarkers: [{ id: randomUUID(), printedName: 'glucose', value: 5, unit: 'mmol/L', confirmed: true }],
    });

    expect(doubtsOf(twice)).toMatchObject([
      { kind: 'duplicate', message: expect.stringContaining('already, as 7.1 mmol/L') },
    ]);
    expect(kindsIn(confirmAll(twice))).toEqual([]);
    expect(kindsIn(aDraft({}, { value: 9.4 }))).toEqual([]);
  });

  it('an urgency when a flagged test is unknown', () => {
    const unknown = aDraft({ printedName: 'Zonulin', unit: 'ng/mL', value: 180, refHigh: 48 });

    expect(kindsIn(confirmAll(unknown))).toEqual(['urgency']);
    expect(kindsIn(change(unknown, { urgency: 'routine' }))).toEqual([]);
  });

  it('another urgency than none beside a critical value', () => {
    expect(kindsIn(change(aDraft({ ...POTASSIUM, value: 7.2, flag: 'high' }), { urgency: 'none' }))).toEqual([
      'urgency',
    ]);
  });

  it('the date to be confirmed before a critical value counts as history, and again for another date', () => {
    const yearsLater = { ...NO_HISTORY, uploadDate: '2029-01-01' };
    const old = redraft(aDraft({ ...POTASSIUM, value: 7.2, flag: 'high' }), yearsLater);
    expect([kindsIn(old), old.interpretation.urgency]).toEqual([['old_date'], 'emergency']);

    const confirmed = applyChange(old, { settled: [doubtsOf(old)[0].id] }, yearsLater);

    expect([kindsIn(confirmed), confirmed.interpretation.urgency]).toEqual([[], 'none']);
    expect(kindsIn(applyChange(confirmed, { sampleDate: '2027-01-01' }, yearsLater))).toEqual(['old_date']);
  });

  it.each([
    [
      { sex: 'male', birthYear: 1962, ageYears: null },
      /says male and born in 1962, but .* female and born in 1994/,
    ],
    [{ sex: null, birthYear: null, ageYears: 64 }, /says aged 64, but .* aged 32/],
    [{ sex: 'female', birthYear: null, ageYears: 33 }, /^$/],
  ])('a word on a report that prints %o for a woman of 32', (printed, refusal) => {
    const draft = redraft(
      { ...aDraft({}), printedPatients: [printed] },
      { ...NO_HISTORY, sex: 'female', birthDate: '1994-01-05' },
    );

    expect(refusalOf(draft) ?? '').toMatch(refusal);
  });
});

describe('an amendment', () => {
  it('says what changed', () => {
    const before = aDraft(POTASSIUM, {});
    const after = change(before, {
      biomarkers: [
        { id: before.rows[0].id, value: 7.2 },
        { id: before.rows[1].id, removed: true },
      ],
    });

    expect(amendmentsBetween(before, after)).toEqual([
      expect.stringMatching(/^The urgency changed from .* to “Emergency”\.$/),
      'Potassium changed from 4.2 mmol/L to 7.2 mmol/L.',
      'Potassium is now marked “Critically high”.',
      'Glucose was removed.',
    ]);
  });

  it('is none where a value was corrected and corrected back', () => {
    const before = aDraft(POTASSIUM);

    expect(amendmentsBetween(before, changeRow(changeRow(before, { value: 7.2 }), { value: 4.2 }))).toEqual(
      [],
    );
  });
});

describe('whatever a hasty reviewer edits and confirms', () => {
  const VALUES = [2.2, 3.3, 4.2, 4.7, 5.4, 6.3, 7.2];
  const TIMINGS = {
    emergency: 'Go to hospital at once.',
    today: 'See a doctor today.',
    days: 'See a doctor this week.',
    routine: 'Raise it at your next visit.',
  };
  /** Each sentence with the test of its truth. */
  const CLAIMS = [
    ...VALUES.map((value) => [`Your potassium is ${value}.`, (row) => row.value === value]),
    ...['high', 'low', 'normal'].map((flag) => [
      `I see that your potassium is ${flag}.`,
      (row) => row.flag === flag,
    ]),
    ...Object.entries(TIMINGS).map(([timing, sentence]) => [sentence, (_row, urgency) => urgency === timing]),
    ['Thank you for sending this.', () => true],
  ];
  const step = fc.record(
    {
      value: fc.constantFrom(...VALUES),
      refHigh: fc.constantFrom(4.5, 5.1, 5.9),
      urgency: fc.constantFrom(null, ...URGENCIES),
      writing: fc.tuple(
        fc.constantFrom('append', 'replace', 'note', 'summary', 'reportNote', 'clear'),
        fc.constantFrom(...CLAIMS.map(([sentence]) => sentence)),
      ),
    },
    { requiredKeys: [] },
  );

  function take(draft, { writing: [way, sentence] = [], urgency, ...numbers }) {
    const [{ id, explanation }] = draft.rows;
    const ofRow = {
      append: { explanation: `${explanation.text} ${sentence}` },
      replace: { explanation: sentence },
      note: { note: sentence },
      clear: { explanation: null, note: null },
    };
    const ofReport = {
      summary: { summary: `${draft.summary.text} ${sentence}` },
      reportNote: { note: sentence },
      clear: { summary: null, note: null },
    };
    return change(draft, { urgency, ...ofReport[way], biomarkers: [{ id, ...numbers, ...ofRow[way] }] });
  }

  it('no text is released that disagrees with its value, flag or urgency', () => {
    const outcomes = { released: 0, refused: 0 };
    const property = fc.property(fc.array(step, { minLength: 1, maxLength: 6 }), (steps) => {
      let draft = aDraft(POTASSIUM);
      for (const next of steps) {
        draft = confirmAll(take(draft, next));
        expect(doubtsOf(draft).filter(isConfirmable)).toEqual([]);
        outcomes[refusalOf(draft) === null ? 'released' : 'refused'] += 1;
        if (refusalOf(draft) !== null) continue;

        const {
          biomarkers: [row],
          summary,
          note,
          urgency,
        } = contentOf(draft, '');
        const text = [row.explanation, row.note, summary, note].join('\n');
        expect(VALUES.filter((value) => value !== row.value && text.includes(`${value}`))).toEqual([]);
        expect(CLAIMS.filter(([sentence, holds]) => text.includes(sentence) && !holds(row, urgency))).toEqual(
          [],
        );
        expect(
          timingsIn(text).filter(
            (timing) => timing !== urgency && (timing !== 'none' || row.flag !== 'normal'),
          ),
        ).toEqual([]);
      }
    });

    fc.assert(property, { seed: 17, numRuns: 300 });

    expect(Math.min(outcomes.released, outcomes.refused)).toBeGreaterThan(100);
  });
});
