import { BLANK_PROFILE } from '@steadwell/domain/records';

import { idOf, noteChange, TestDevice, TestServer, tickChange } from '../../test/testDevice';
import type { Change, EditOf } from './change';

const DUE = '2027-06-07T08:00:00Z';
const GOAL = {
  id: idOf(5),
  title: 'Sleep',
  kind: 'habit',
  startDate: '2027-06-01',
  status: 'active',
} as const;
const LDL = { high: 1.8, unit: 'mmol/L' };

type Entry = Change | ((device: TestDevice) => Promise<Change>);

const goalEdit =
  (edit: EditOf<'goals'>): Entry =>
  async (device) => ({
    kind: 'goals',
    edit,
    seen: (await device.all('goals'))[0]!,
  });
const profileEdit =
  (edit: EditOf<'profile'>): Entry =>
  async (device) => ({
    kind: 'profile',
    edit,
    seen: (await device.all('profile'))[0] ?? BLANK_PROFILE,
  });

const BACKED_UP: Entry[] = [
  { kind: 'goals', save: GOAL },
  noteChange(1, 'Cold'),
  noteChange(1, 'Cough'),
  tickChange(2, DUE),
  profileEdit({ conditions: ['diabetes'], allergies: 'Latex', targets: { ldl: LDL } }),
];

/** What the server had confirmed and lost, what another device makes of the backup's version, and the result. */
const FORKS: [string, Entry, Entry, object][] = [
  [
    'different fields',
    goalEdit({ title: 'Rest' }),
    goalEdit({ kind: 'other' }),
    { goals: [{ title: 'Rest', kind: 'other' }] },
  ],
  [
    'a line each',
    noteChange(1, 'Cough\nFever'),
    noteChange(1, 'Headache\nCough'),
    { lines: ['Cough', 'Fever', 'Headache'] },
  ],
  [
    'a rewritten note and its goal',
    noteChange(1, 'Dry cough'),
    { kind: 'notes', save: { id: idOf(1), body: 'Cough', goalId: GOAL.id } },
    { notes: [{ body: 'Dry cough', goalId: GOAL.id }] },
  ],
  [
    'an allergy each',
    profileEdit({ allergies: 'Penicillin\nLatex' }),
    profileEdit({ allergies: 'Latex\nNuts' }),
    { profile: { allergies: 'Penicillin\nLatex\nNuts' } },
  ],
  [
    'removals and another field',
    profileEdit({ conditions: [], targets: {} }),
    profileEdit({ heightCm: 168 }),
    { profile: { conditions: [], heightCm: 168 }, targets: [] },
  ],
  ['a tick and a skip', tickChange(3, DUE), tickChange(3, DUE, 'skipped'), { answers: ['done', 'done'] }],
  ['a skip and a tick', tickChange(3, DUE, 'skipped'), tickChange(3, DUE), { answers: ['done', 'done'] }],
  [
    'a corrected tick and another dose',
    tickChange(2, DUE, 'skipped'),
    tickChange(3, DUE),
    { answers: ['skipped', 'done'] },
  ],
  [
    'a deleted goal and its title',
    { kind: 'goals', remove: GOAL.id },
    goalEdit({ title: 'Rest' }),
    { goals: [] },
  ],
];

let server: TestServer;
let phone: TestDevice;
let tablet: TestDevice;
let restore: () => void;

async function enter(device: TestDevice, entry: Entry) {
  await device.save(typeof entry === 'function' ? await entry(device) : entry);
  server.timeMs += 1000;
}

async function shownOn(device: TestDevice) {
  const [notes, [profile]] = [await device.all('notes'), await device.all('profile')];
  return {
    notes,
    profile,
    goals: await device.all('goals'),
    lines: notes[0]?.body.split('\n').sort(),
    targets: Object.keys(profile?.targets ?? {}),
    answers: (await device.all('plan-actions')).map(({ status }) => status),
    unsent: device.records.outbox.written(),
  };
}

beforeEach(async () => {
  server = new TestServer();
  [phone, tablet] = [await TestDevice.start(server), await TestDevice.start(server)];
  for (const entry of BACKED_UP) await enter(phone, entry);
  await server.syncInTurn(phone, tablet);
  restore = server.backUp();
});

describe.each(['before', 'after'])(
  'an edit of the backup’s version, made %s one that a restore lost,',
  (when) => {
    test.each(FORKS)('joins it as usual: %s', async (_, lost, other, shown) => {
      if (when === 'before') await enter(tablet, other);
      await enter(phone, lost);
      await server.syncInTurn(phone);
      restore();
      if (when === 'after') await enter(tablet, other);
      await server.syncInTurn(tablet, phone, tablet);

      for (const device of [phone, tablet])
        expect(await shownOn(device)).toMatchObject({ ...shown, unsent: [] });
    });
  },
);

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
  'a lost edit, an unsent one and one of the backup’s version all stand, though the app ends after %i replies',
  async (replies) => {
    await enter(phone, goalEdit({ title: 'Rest' }));
    await enter(phone, noteChange(1, 'Cough\nFever'));
    await server.syncInTurn(phone);
    restore();
    await enter(phone, goalEdit({ endDate: '2027-12-01' }));
    await enter(tablet, goalEdit({ kind: 'other' }));
    await enter(tablet, noteChange(1, 'Cough\nRash'));
    await server.syncInTurn(tablet);
    server.pageSize = 2;
    phone.repliesLeft = replies;
    await expect(phone.sync()).rejects.toThrow('lost');
    phone.repliesLeft = Infinity;
    await server.syncInTurn(await phone.restart(), tablet);

    expect(await shownOn(tablet)).toMatchObject({
      goals: [{ title: 'Rest', endDate: '2027-12-01', kind: 'other' }],
      lines: ['Cough', 'Fever', 'Rash'],
    });
  },
);

test.each(['first', 'last'])(
  'a device that was only behind brings back no old text or tick, and tells of nothing, when it syncs %s',
  async (turn) => {
    await phone.save([noteChange(1, 'Dry cough'), tickChange(3, DUE)]);
    await server.syncInTurn(phone, tablet);
    await phone.save([noteChange(1, 'No cough'), tickChange(3, DUE, 'skipped')]);
    await server.syncInTurn(phone);
    restore();
    await server.syncInTurn(...(turn === 'first' ? [tablet, phone, tablet] : [phone, tablet, phone]));

    for (const device of [phone, tablet]) {
      expect(await shownOn(device)).toMatchObject({ lines: ['No cough'], answers: ['done', 'skipped'] });
      expect(device.records.clashes.notices).toEqual([]);
    }
  },
);
