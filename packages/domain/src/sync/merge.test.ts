import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { BLANK_PREFERENCES, BLANK_PROFILE, type RecordKind } from '../records';
import { asEditOf, mergeEdit, type Version } from '.';
import { mergeLines } from './mergeLines';

const id = '7b0e6f0a-3c1d-4e58-9a47-2f6d1c8b5e30';
const at = (minute: number) => new Date(Date.UTC(2027, 4, 4, 8, minute)).toISOString();

const GOAL = {
  id,
  updatedAt: at(0),
  title: 'Sleep',
  kind: 'habit',
  startDate: '2027-05-01',
  status: 'active',
};
const NOTE = { id, updatedAt: at(0), body: 'Cough' };
const deletion = (minute: number) => ({ id, updatedAt: at(minute), deletedAt: at(minute) });
const answer = (status: string, minute: number) => ({
  id,
  updatedAt: at(minute),
  planItemId: id,
  dueAt: at(0),
  status,
  doneAt: at(minute),
});

function edited(kind: RecordKind, seen: Version, minute: number, fields: object) {
  return asEditOf(kind, seen, { ...seen, ...fields, updatedAt: at(minute) });
}

/** What the server ends up with, which must not depend on who reached it first. */
function outcome(kind: RecordKind, base: Version | null, a: Version, b: Version) {
  const content = (mine: Version, theirs: Version) => ({
    ...(mergeEdit(kind, base, mine, theirs).versions[0] ?? theirs),
    ...{ updatedAt: undefined, fieldStamps: undefined, replacedStamps: undefined },
  });
  const [first, second] = [content(a, b), content(b, a)];
  expect({ ...first, deletedAt: 'deletedAt' in first }).toEqual({
    ...second,
    deletedAt: 'deletedAt' in second,
  });
  return first;
}

function bothEdit(
  kind: RecordKind,
  seen: Version,
  earlier: object,
  later: object,
  base: Version | null = seen,
) {
  return outcome(kind, base, edited(kind, seen, 1, earlier), edited(kind, seen, 2, later));
}

describe('two edits of one record', () => {
  it('both stand where they changed different fields, and the later where they changed the same', () => {
    expect(
      bothEdit('goals', GOAL, { title: 'Rest', kind: 'other' }, { title: 'Naps', status: 'archived' }),
    ).toMatchObject({
      title: 'Naps',
      kind: 'other',
      status: 'archived',
    });
  });

  it('go by when the field was changed, not the record', () => {
    const twice = edited('goals', edited('goals', GOAL, 1, { title: 'Rest' }), 3, { kind: 'other' });
    const between = edited('goals', GOAL, 2, { title: 'Naps' });
    expect(outcome('goals', GOAL, twice, between)).toMatchObject({ title: 'Naps', kind: 'other' });
  });

  it('never make a record that is not valid, and the author of the one set aside is told', () => {
    const [earlier, later] = [{ startDate: '2027-08-01' }, { endDate: '2027-06-01' }];
    expect(bothEdit('goals', GOAL, earlier, later)).toMatchObject({ startDate: GOAL.startDate, ...later });
    expect(
      mergeEdit('goals', GOAL, edited('goals', GOAL, 1, earlier), edited('goals', GOAL, 2, later)).clash,
    ).toBe('changed');
  });

  it('never pair one’s value with the other’s unit', () => {
    const glucose = { id, updatedAt: at(0), takenAt: at(0), metric: 'Sugar', value: 5, unit: 'mmol/L' };
    expect(bothEdit('measurements', glucose, { value: 90, unit: 'mg/dL' }, { value: 5.5 })).toMatchObject({
      value: 5.5,
      unit: 'mmol/L',
    });
  });

  it('keep a field that neither release knows, also inside one that was replaced', () => {
    const seen = { ...BLANK_PROFILE, bloodGroup: 'AB', pregnancy: { dueDate: '2027-09-01', twins: true } };
    const saved = { ...BLANK_PROFILE, pregnancy: { dueDate: '2027-09-08' } };
    expect(asEditOf('profile', seen, saved)).toMatchObject({
      bloodGroup: 'AB',
      pregnancy: { dueDate: '2027-09-08', twins: true },
    });
  });
});

describe('a record that two devices each wrote for the first time', () => {
  it('keeps both halves of a profile', () => {
    const [ldl, hba1c] = [
      { high: 1.8, unit: 'mmol/L' },
      { high: 7, unit: '%' },
    ];
    const first = { sex: 'female', conditions: ['diabetes'], allergies: 'Penicillin', targets: { hba1c } };
    const second = { heightCm: 168, conditions: ['cancer'], allergies: 'Latex', targets: { ldl } };
    expect(bothEdit('profile', BLANK_PROFILE, first, second, null)).toMatchObject({
      sex: 'female',
      heightCm: 168,
      conditions: ['diabetes', 'cancer'],
      allergies: 'Penicillin\nLatex',
      targets: { hba1c, ldl },
    });
  });

  it('keeps both sets of pins, units, lanes and opened results', () => {
    const first = { trends: { ldl: { pinned: true, laneItemIds: ['a'] } }, seenResults: { one: at(0) } };
    const second = {
      trends: { ldl: { unit: 'mg/dL', laneItemIds: ['b'] }, tsh: { pinned: true } },
      seenResults: { two: at(0) },
    };
    expect(bothEdit('preferences', BLANK_PREFERENCES, first, second, null)).toMatchObject({
      trends: { ldl: { pinned: true, unit: 'mg/dL', laneItemIds: ['a', 'b'] }, tsh: { pinned: true } },
      seenResults: { one: at(0), two: at(0) },
    });
  });
});

it('a condition that one device unticked stays unticked while the other ticks another', () => {
  const seen = { ...BLANK_PROFILE, conditions: ['diabetes'] };
  expect(bothEdit('profile', seen, { conditions: [] }, { conditions: ['diabetes', 'cancer'] })).toMatchObject(
    { conditions: ['cancer'] },
  );
});

describe('a note', () => {
  it.each([
    ['a line from each', 'a', 'a\nb', 'a\nc', 'a\nb\nc'],
    ['both rewrites of one line', 'a\nz', 'b\nz', 'c\nz', 'b\nc\nz'],
    ['rewrites of neighbouring lines in their order', 'a\nb', 'a\nB', 'A\nb', 'A\nB'],
    ['the same new line once', 'a', 'a\nb', 'a\nb\nc', 'a\nb\nc'],
    ['a deletion beside an addition', 'a\nb', 'a', 'a\nb\nc', 'a\nc'],
  ])('keeps %s', (_, base, earlier, later, merged) => {
    expect(mergeLines(base, earlier, later)).toBe(merged);
  });

  it('loses no new line, and comes out as it was written if the other side changed nothing', () => {
    const text = fc.array(fc.constantFrom('a', 'b', 'c', 'd', 'e', '')).map((lines) => lines.join('\n'));
    fc.assert(
      fc.property(text, text, text, (base, first, second) => {
        const added = `${first}\n${second}`.split('\n').filter((line) => !base.includes(line));
        expect(mergeLines(base, first, second).split('\n')).toEqual(expect.arrayContaining(added));
        expect(mergeLines(base, base, second)).toBe(second);
      }),
      { seed: 3 },
    );
  });

  it('becomes two when both texts are too long for one', () => {
    const [mine, theirs] = ['m', 't'].map((letter) =>
      edited('notes', NOTE, 1, { body: letter.repeat(3000) }),
    );
    const { versions, clash } = mergeEdit('notes', NOTE, mine!, theirs!);
    expect([versions, clash]).toMatchObject([
      [{ id: expect.not.stringMatching(id), body: 'm'.repeat(3000) }],
      'bothTexts',
    ]);
  });
});

describe('a deletion that meets an edit', () => {
  it('yields to a later edit of a note, and beats an earlier one', () => {
    const edit = edited('notes', NOTE, 2, { body: 'Fever' });
    expect(outcome('notes', NOTE, deletion(1), edit)).toMatchObject({ body: 'Fever' });
    expect(outcome('notes', NOTE, deletion(3), edit)).toHaveProperty('deletedAt');
  });

  it('tells whoever deleted a note of the edit that went with it', () => {
    const edit = edited('notes', NOTE, 2, { body: 'Fever' });
    expect(mergeEdit('notes', NOTE, deletion(3), edit).clash).toBe('erased');
    expect(mergeEdit('notes', NOTE, deletion(3), { ...NOTE, updatedAt: at(2) }).clash).toBeUndefined();
  });

  it('stands for a goal, whose editor is told, though the goal can be made anew', () => {
    const edit = edited('goals', GOAL, 2, { title: 'Rest' });
    expect(outcome('goals', GOAL, deletion(1), edit)).toHaveProperty('deletedAt');
    expect(mergeEdit('goals', GOAL, edit, deletion(1))).toEqual({ versions: [], clash: 'deleted' });
    expect(mergeEdit('goals', null, edit, deletion(1)).versions).toMatchObject([{ title: 'Rest' }]);
  });
});

describe('Taken', () => {
  it.each(['skipped', 'pending'])('is not replaced by a later "%s" that did not know of it', (status) => {
    expect(outcome('plan-actions', null, answer('done', 1), answer(status, 2))).toMatchObject({
      status: 'done',
      doneAt: at(1),
    });
  });

  it('that two devices gave is not taken back by one that knew only of its own', () => {
    const first = answer('done', 1);
    const [both] = mergeEdit('plan-actions', null, answer('done', 2), first).versions;
    expect(mergeEdit('plan-actions', first, answer('pending', 3), both!)).toEqual({
      versions: [],
      clash: 'taken',
    });
  });

  it('keeps its time against a second tick, and is taken back by someone who saw it', () => {
    const tick = answer('done', 1);
    expect(mergeEdit('plan-actions', null, answer('done', 2), tick).versions).toMatchObject([
      { doneAt: at(1) },
    ]);
    expect(mergeEdit('plan-actions', tick, answer('pending', 2), { ...tick }).versions).toMatchObject([
      { status: 'pending' },
    ]);
  });
});
