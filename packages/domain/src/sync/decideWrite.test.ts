import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  CLOCK_TOLERANCE_MS,
  compareVersions,
  decideWrite,
  nextStamp,
  parseChange,
  type Held,
  type Version,
} from '.';

const id = '7b0e6f0a-3c1d-4e58-9a47-2f6d1c8b5e30';
const NOW = new Date('2027-05-04T08:00:00.000Z');
const YEAR_MS = 365 * 86_400_000;

const at = (offsetMs: number) => new Date(NOW.getTime() + offsetMs).toISOString();
const note = (offsetMs: number, body = 'Text') => ({ id, updatedAt: at(offsetMs), body });
const deletion = (offsetMs: number) => ({ id, updatedAt: at(offsetMs), deletedAt: at(offsetMs) });

function heldAfter(writes: readonly Version[], start?: Held, now = NOW) {
  return writes.reduce((held, write) => decideWrite(held, write, now).next ?? held, start);
}

function writesAt(offsetsMs: number[]) {
  const write = fc
    .tuple(fc.constantFrom(...offsetsMs), fc.constantFrom('A', 'B', null))
    .map(([offsetMs, body]): Version => (body ? note(offsetMs, body) : deletion(offsetMs)));
  return fc
    .array(write, { minLength: 1 })
    .chain((writes) =>
      fc.tuple(fc.constant(writes), fc.shuffledSubarray(writes, { minLength: writes.length })),
    );
}

describe('last write wins', () => {
  it('ends on the same version in whatever order writes arrive', () => {
    fc.assert(
      fc.property(writesAt([-2, -1, 0]), ([writes, shuffled]) => {
        expect(heldAfter(shuffled)?.version).toEqual(heldAfter(writes)?.version);
      }),
      { seed: 1 },
    );
  });

  it('changes nothing when writes are sent again, even once their future stamps have passed', () => {
    fc.assert(
      fc.property(writesAt([-1, 0, 1, YEAR_MS, YEAR_MS + 1]), ([writes, shuffled]) => {
        const held = heldAfter(writes);
        expect(heldAfter(shuffled, held)).toBe(held);
        expect(heldAfter(shuffled, held, new Date(at(2 * YEAR_MS)))).toBe(held);
      }),
      { seed: 2 },
    );
  });

  it('lets a deletion win a tie', () => {
    expect(heldAfter([deletion(0), note(0)])?.version).toEqual(deletion(0));
  });

  it('sees one write behind another key order, a null for an absent field and an owner', () => {
    const pulled = { userId: 'ann', goalId: null, body: 'Text', updatedAt: at(0), id };
    expect(compareVersions(note(0), pulled)).toBe(0);
  });

  it('stamps an edit later than the version it replaces, even on a slow clock', () => {
    expect(nextStamp(NOW, at(5000))).toBe(at(5001));
    expect(nextStamp(NOW, at(-5000))).toBe(at(0));
  });
});

describe('a stamp from the future', () => {
  it('is pulled back to now', () => {
    expect(heldAfter([note(YEAR_MS)])?.version).toEqual(note(0));
    expect(heldAfter([deletion(YEAR_MS)])?.version).toEqual(deletion(0));
  });

  it('is kept when the clock is only a little ahead', () => {
    expect(heldAfter([note(CLOCK_TOLERANCE_MS)])?.version).toEqual(note(CLOCK_TOLERANCE_MS));
  });

  it('still ends up later than the version it replaces', () => {
    expect(heldAfter([note(500), note(YEAR_MS, 'New')])?.version).toEqual(note(501, 'New'));
  });

  it('is stale when it is repeated after another edit', () => {
    const held = heldAfter([note(YEAR_MS), note(1, 'Edited')]);
    expect(decideWrite(held, note(YEAR_MS), NOW).result).toMatchObject({
      outcome: 'stale',
      updatedAt: at(1),
    });
  });
});

describe('a write that names its base', () => {
  const first = { ...note(-9), baseUpdatedAt: null };
  const second = { ...note(-5, 'Second'), baseUpdatedAt: at(-9) };

  it('is stale over any other version, however late its stamp', () => {
    const held = heldAfter([first, second]);
    for (const baseUpdatedAt of [null, at(-9)]) {
      expect(decideWrite(held, { ...note(0, 'Late'), baseUpdatedAt }, NOW)).toEqual({
        result: { id, outcome: 'stale', updatedAt: at(-5) },
      });
    }
  });

  it('is stored over that version, however early its stamp, and without the base', () => {
    const early = { ...note(-YEAR_MS, 'Early'), baseUpdatedAt: at(-9) };
    expect(heldAfter([first, early])?.version).toEqual(note(0, 'Early'));
  });

  it('is known as stored when it comes again after another edit', () => {
    expect(decideWrite(heldAfter([first, second]), first, NOW)).toEqual({
      result: { id, outcome: 'stored', updatedAt: at(-5) },
    });
  });
});

describe('reading a change', () => {
  it('gives stamps in UTC and drops the owner', () => {
    const sent = {
      id: id.toUpperCase(),
      updatedAt: '2027-05-04T10:00:00+02:00',
      body: 'Text',
      userId: 'bob',
      deletedAt: null,
    };
    expect(parseChange('notes', sent)).toEqual({ ok: true, version: note(0) });
  });

  it.each([{ ...note(0), ...deletion(0) }, deletion(0), { id, deletedAt: at(0) }])(
    'takes %j as a deletion',
    (sent) => {
      expect(parseChange('notes', sent)).toEqual({ ok: true, version: deletion(0) });
    },
  );

  it('names the field that is wrong', () => {
    expect(parseChange('notes', { ...note(0), updatedAt: 'today' })).toEqual({
      ok: false,
      reason: expect.stringMatching(/^updatedAt: /),
    });
  });
});
