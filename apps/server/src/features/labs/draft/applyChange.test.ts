import { describe, expect, it } from 'vitest';

import { aDraft, NO_HISTORY } from '../../../../test/support/drafts';
import { applyChange } from './applyChange';
import { refusalOf } from './doubts';
import { keptRows } from './draft';

const NEW_ID = '00000000-0000-4000-8000-000000000001';
const DOUBTFUL = { needsCheck: true, checkReasons: ['The print is faint.'] };

const editRow = (draft, ...changes) =>
  changes.reduce(
    (now, change) => applyChange(now, { biomarkers: [{ id: now.rows[0].id, ...change }] }, NO_HISTORY),
    draft,
  );
const rowAfter = (read, ...changes) => editRow(aDraft(read), ...changes).rows[0];

describe('a corrected value', () => {
  it('gets a new flag, standard value, explanation and summary', () => {
    const before = aDraft({});

    const after = editRow(before, { value: 5.1 });

    expect(after.rows[0].facts).toMatchObject({ flag: 'normal', standard: { value: 5.1 } });
    expect(after.rows[0].explanation.text).toContain('5.1');
    expect(after.summary.text).not.toBe(before.summary.text);
  });

  it('is checked against the critical limits', () => {
    expect(rowAfter({}, { value: 1.7 }).facts).toMatchObject({ flag: 'low', critical: true });
  });

  it('overrules the old flag and text when the whole row is sent back with it', () => {
    const draft = aDraft({});
    const { facts, explanation } = draft.rows[0];

    const [row] = editRow(draft, { ...facts, explanation: explanation.text, value: 5.1 }).rows;

    expect(row).toMatchObject({
      facts: { flag: 'normal' },
      explanation: { text: expect.stringContaining('5.1') },
    });
  });

  it.each([{ value: 7100 }, { unit: 'furlongs' }])(
    'must be confirmed apart when it is unlikely: %o',
    (change) => {
      expect(rowAfter({}, { ...change, confirmed: true }).needsCheck).toBe(true);
      expect(rowAfter({}, change, { confirmed: true }).needsCheck).toBe(false);
    },
  );

  it('has no flag without a range, unless the reviewer gives one', () => {
    const noRange = { refLow: null, refHigh: null };

    expect(rowAfter({}, noRange).facts).toMatchObject({ flag: null, refText: null });
    expect(rowAfter({}, noRange, { flag: 'high' }).facts.flag).toBe('high');
    expect(rowAfter({}, { flag: 'normal' }).facts.flag).toBe('high');
  });

  it('in words is normal only while it is what the reference expects', () => {
    const negative = { value: null, text: 'Negative', refText: 'Negative', flag: 'normal' };

    expect(rowAfter(negative, { text: 'Positive' }).facts.flag).toBe('abnormal');
    expect(rowAfter(negative, { text: 'Positive', flag: 'normal' }).facts.flag).toBe('abnormal');
    expect(rowAfter(negative, { text: 'See below' }).facts.flag).toBeNull();
    expect(rowAfter(negative, { text: 'Positive', flag: 'abnormal' }).facts.flag).toBe('abnormal');
    expect(rowAfter(negative, { text: 'Positive' }, { text: 'negative' }).facts.flag).toBe('normal');
  });

  it('keeps nothing of how the old one was printed', () => {
    const printed = {
      value: 5.7,
      refLow: null,
      refHigh: 5.7,
      refHighStrict: true,
      printedDecimals: { value: 2, refHigh: 1 },
    };

    expect(rowAfter(printed, { value: 6 }).facts.printedDecimals).toEqual({ refHigh: 1 });
    expect(rowAfter(printed, { value: 6, refHigh: 6 }).facts.flag).toBe('normal');
  });

  it('can become a result in words', () => {
    expect(rowAfter({}, { text: 'Haemolysed' }).facts).toMatchObject({
      value: null,
      flag: null,
      standard: null,
    });
  });

  it.each([
    [{ refLow: 9 }, /lower limit is above/],
    [{ value: null }, /Enter a result for Glucose/],
    [{ code: '0000-0' }, /no test with the code/],
  ])('is refused when it makes no sense: %o', (change, message) => {
    expect(() => rowAfter({}, change)).toThrow(message);
  });
});

describe('a drafted text that was added to', () => {
  const POTASSIUM = { printedName: 'Potassium', value: 4.2, refLow: 3.5, refHigh: 5.1, flag: 'normal' };
  const ADDED = 'The laboratory phoned this through.';

  it('follows a value that is changed in the same save, and keeps the addition', () => {
    const draft = aDraft(POTASSIUM);

    const after = editRow(draft, { value: 7.2, explanation: `${draft.rows[0].explanation.text} ${ADDED}` });

    expect(after.rows[0].explanation.text).toBe(
      `${rowAfter(POTASSIUM, { value: 7.2 }).explanation.text}\n\n${ADDED}`,
    );
    expect(refusalOf(after)).toBeNull();
  });

  it('follows a later change too, and asks for a second look at the addition', () => {
    const draft = aDraft(POTASSIUM);

    const [{ explanation }] = editRow(
      draft,
      { explanation: `${ADDED} ${draft.rows[0].explanation.text}` },
      { value: 7.2 },
    ).rows;

    expect(explanation).toMatchObject({ text: expect.stringMatching(/7\.2.*phoned/s), secondLook: true });
    expect(explanation.text).not.toContain('4.2');
  });
});

describe('a renamed row', () => {
  const POTASSIUM = { printedName: 'Potassium', value: 6.9, refLow: 3.5, refHigh: 5.1 };

  it('keeps its match, and with it its critical warning', () => {
    expect(rowAfter(POTASSIUM, { printedName: 'Potassium, rechecked' })).toMatchObject({
      needsCheck: false,
      facts: { name: 'Potassium', critical: true },
    });
  });

  it('must be confirmed where the new name is that of another test', () => {
    expect(rowAfter(POTASSIUM, { printedName: 'Urea' }).checkReasons).toEqual([
      'The name now reads as Urea, but the match is still Potassium.',
    ]);
  });
});

describe('a chosen urgency', () => {
  const chosen = (urgency) =>
    applyChange(aDraft({ printedName: 'Potassium', value: 5.3, refHigh: 5.1 }), { urgency }, NO_HISTORY);

  it('outlasts a correction that changes little', () => {
    expect(editRow(chosen('today'), { value: 5.2 }).interpretation.urgency).toBe('today');
  });

  it('lapses when a correction makes the results graver', () => {
    expect(chosen('none').interpretation.urgency).toBe('none');
    expect(editRow(chosen('none'), { value: 7.3 }).interpretation.urgency).toBe('emergency');
  });
});

describe('edited text', () => {
  const explanation = 'A little high.';

  it('is kept and marked for a second look when the value changes', () => {
    expect(rowAfter({}, { explanation }, { value: 5.1 }).explanation).toMatchObject({
      text: explanation,
      secondLook: true,
    });
  });

  it('needs no second look once confirmed, or when it came with the value', () => {
    expect(rowAfter({}, { explanation }, { value: 6 }, { confirmed: true }).explanation.secondLook).toBe(
      false,
    );
    expect(rowAfter({}, { explanation, value: 6 }).explanation.secondLook).toBe(false);
  });

  it('is not confirmed by the very change that outdates it', () => {
    expect(rowAfter({}, { explanation }, { value: 5.1, confirmed: true }).explanation.secondLook).toBe(true);
  });

  it('gives way to the current draft when it is cleared', () => {
    const row = rowAfter({}, { explanation }, { value: 5.1 }, { explanation: null });

    expect(row.explanation).toMatchObject({
      text: expect.stringContaining('5.1'),
      edited: false,
      secondLook: false,
    });
  });

  it('is marked in the summary too', () => {
    const draft = applyChange(aDraft({}), { summary: 'Your glucose is 7.1.' }, NO_HISTORY);

    const corrected = editRow(draft, { value: 7.2 });

    expect(corrected.summary).toMatchObject({ text: 'Your glucose is 7.1.', secondLook: true });
    expect(applyChange(corrected, { summaryConfirmed: true }, NO_HISTORY).summary.secondLook).toBe(false);
  });
});

describe('a doubtful row', () => {
  it('is settled by confirming or correcting it, and not by editing its text', () => {
    expect(rowAfter(DOUBTFUL, { confirmed: true }).needsCheck).toBe(false);
    expect(rowAfter(DOUBTFUL, { value: 7.7 }).needsCheck).toBe(false);
    expect(rowAfter(DOUBTFUL, { explanation: 'A little high.' }).needsCheck).toBe(true);
  });

  it('without a value can be removed, but not confirmed', () => {
    const unread = { ...DOUBTFUL, value: null, flag: null };

    expect(() => rowAfter(unread, { confirmed: true })).toThrow(/Enter a result/);
    expect(rowAfter(unread, { removed: true }).removed).toBe(true);
  });
});

describe('the rows of a report', () => {
  it('gain one that is matched by its name, flagged and drafted', () => {
    const ferritin = {
      id: NEW_ID,
      printedName: 'ferritin',
      value: 8,
      unit: 'ng/mL',
      refLow: 15,
      refHigh: 150,
    };

    const added = editRow(aDraft({}), ferritin).rows[1];

    expect(added).toMatchObject({ source: null, facts: { name: 'Ferritin', flag: 'low' } });
    expect(added.explanation.text).toMatch(/iron/i);
  });

  it('can lose their catalogue match, or get another', () => {
    const { code } = aDraft({ printedName: 'Urea' }).rows[0].facts;

    expect(rowAfter({}, { code: null }).facts).toMatchObject({ code: null, analyte: null });
    expect(rowAfter({}, { code }).facts).toMatchObject({ name: 'Urea', printedName: 'Glucose' });
  });

  it('leave the summary when removed, and come back as they were', () => {
    const draft = aDraft({}, { printedName: 'Potassium', value: 4.2, flag: 'normal' });

    const without = editRow(draft, { removed: true });

    expect(keptRows(without)).toHaveLength(1);
    expect(without.summary.text).not.toMatch(/glucose/i);
    expect(editRow(without, { removed: false })).toEqual(draft);
  });
});
