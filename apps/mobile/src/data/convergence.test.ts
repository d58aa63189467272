import { BLANK_PROFILE, type Goal } from '@steadwell/domain/records';
import { isTombstone } from '@steadwell/domain/sync';
import { DAY_MS } from '@steadwell/domain/time';
import fc from 'fast-check';

import { idOf, noteChange, TestDevice, TestServer, tickChange } from '../../test/testDevice';
import type { Change } from './change';

const KINDS = ['notes', 'plan-actions', 'plan-revisions'] as const;
const SKEWS_MS = [0, 30_000, -30_000, 3_600_000, 365 * DAY_MS, -365 * DAY_MS];
const SCHEDULE = { scheduleKind: 'daily' as const, times: ['08:00'], slotIds: [0], startDate: '2027-06-01' };

const anyNumber = fc.nat(3);
const anyRegimenChange = fc.constantFrom<object[]>(
  {
    schedule: {
      ...SCHEDULE,
      taper: [
        { dose: '40 mg', days: 5, units: 2 },
        { dose: '20 mg', days: 5, units: 1 },
      ],
    },
  },
  { schedule: { ...SCHEDULE, cycle: { daysOn: 21, daysOff: 7 }, homeZone: 'Europe/Berlin' } },
  { schedule: { ...SCHEDULE, scheduleKind: 'interval', intervalMonths: 3 } },
  { schedule: { ...SCHEDULE, asNeeded: true, times: [], slotIds: [] } },
  { supply: { count: 30, countedAt: '2027-06-01T00:00:00.000Z' } },
  { zone: 'America/New_York' },
);
const anyDueAt = fc.constantFrom('2027-05-31T08:00:00Z', '2027-05-31T23:30:00Z', '2027-06-01T00:30:00Z');

const anyChange = fc.oneof(
  fc.tuple(anyNumber, fc.nat(99)).map(([number, text]) => noteChange(number, `Text ${text}`)),
  fc.tuple(anyNumber, anyDueAt, fc.constantFrom('done', 'skipped')).map((tick) => tickChange(...tick)),
  fc.tuple(anyNumber, anyRegimenChange).map(([number, change]): Change => ({
    kind: 'plan-revisions',
    save: { id: idOf(number), planItemId: idOf(0), effectiveAt: '2027-06-01T00:00:00.000Z', ...change },
  })),
  fc
    .tuple(fc.constantFrom(...KINDS), anyNumber)
    .map(([kind, number]): Change => ({ kind, remove: idOf(number) })),
);

const sometimesFew = fc.oneof(fc.constant(Infinity), fc.nat(4));

const anyStep = fc.record({
  device: fc.nat(2),
  skewMs: fc.constantFrom(...SKEWS_MS),
  pauseMs: fc.constantFrom(0, 1, 90_000, 40 * DAY_MS),
  changes: fc.array(anyChange, { maxLength: 3 }),
  sync: fc.constantFrom('no', 'after the edit', 'during the edit'),
  repliesLeft: sometimesFew,
  diskStepsLeft: sometimesFew,
  restart: fc.boolean(),
});
type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;
const anySteps = fc.array(anyStep, { minLength: 5, maxLength: 30 });

async function startAll() {
  const server = new TestServer();
  server.pageSize = 3;
  return { server, devices: await Promise.all([0, 1, 2].map(() => TestDevice.start(server))) };
}

/** Says whether the step's changes were saved. */
async function take(step: Step, server: TestServer, devices: TestDevice[]) {
  const device = devices[step.device]!;
  server.timeMs += step.pauseMs;
  Object.assign(device, { skewMs: step.skewMs, repliesLeft: step.repliesLeft });
  device.disk.stepsLeft = step.diskStepsLeft;

  const [, saving] = await Promise.allSettled([
    step.sync === 'during the edit' && device.sync(),
    device.save(step.changes),
  ]);
  if (step.sync === 'after the edit') await Promise.allSettled([device.sync()]);

  device.repliesLeft = device.disk.stepsLeft = Infinity;
  if (step.restart) await device.restart();
  return saving.status === 'fulfilled';
}

async function expectAllToMatch(server: TestServer, devices: TestDevice[]) {
  for (const device of [...devices, ...devices]) await device.sync();
  const held = KINDS.map((kind) =>
    server
      .versions(kind)
      .filter((version) => !isTombstone(version))
      .sort((a, b) => (a.id < b.id ? -1 : 1)),
  );
  for (const device of devices) {
    expect(await Promise.all(KINDS.map((kind) => device.all(kind)))).toEqual(held);
    await device.restart();
    expect(await Promise.all(KINDS.map((kind) => device.all(kind)))).toEqual(held);
    expect(device.records.outbox.written()).toEqual([]);
  }
}

test('three devices end up equal after edits, deletions, wrong clocks, lost replies, crashes and a restore', async () => {
  const property = fc.asyncProperty(anySteps, fc.nat(30), fc.nat(60), async (steps, backUpAt, restoreAt) => {
    const { server, devices } = await startAll();
    let restore = server.backUp();
    for (const [index, step] of steps.entries()) {
      if (index === backUpAt) restore = server.backUp();
      if (index === restoreAt) restore();
      await take(step, server, devices);
    }
    await expectAllToMatch(server, devices);
  });
  await fc.assert(property, { seed: 27, numRuns: 150 });
});

const NOTE_ID = idOf(1);
const GOAL: Omit<Goal, 'updatedAt'> = {
  id: idOf(2),
  title: 'Sleep',
  kind: 'habit',
  startDate: '2027-06-01',
  status: 'active',
};

const anyEntry = fc.constantFrom(
  ...(['add line', 'add line', 'rewrite line', 'delete line', 'title', 'targetMetric'] as const),
  ...(['name', 'phone', 'glucose', 'ldl', 'done', 'skipped', 'pending'] as const),
);
type Entry = typeof anyEntry extends fc.Arbitrary<infer Value> ? Value : never;

/** What people have entered, and nobody has changed since. */
class Expected {
  readonly lines = new Set<string>();
  readonly fields: Record<string, string> = {};
  /** The ticks that no answer was given over. */
  readonly ticks = new Set<string>();
}

/** The change that a person makes from what their device shows, and what it means once it is saved. */
async function enter(
  entry: Entry,
  text: string,
  device: TestDevice,
): Promise<[Change, (all: Expected) => unknown]> {
  const [[note], [goal], [profile = BLANK_PROFILE], [action]] = await Promise.all([
    device.all('notes'),
    device.all('goals'),
    device.all('profile'),
    device.all('plan-actions'),
  ]);
  const setField = ({ fields }: Expected) => (fields[entry] = text);
  switch (entry) {
    case 'title':
    case 'targetMetric':
      return [{ kind: 'goals', edit: { [entry]: text }, seen: goal! }, setField];
    case 'name':
    case 'phone':
      return [{ kind: 'profile', edit: { [entry]: text }, seen: profile }, setField];
    case 'glucose':
    case 'ldl': {
      const targets = { ...profile.targets, [entry]: { high: 1, unit: text } };
      return [{ kind: 'profile', edit: { targets }, seen: profile }, setField];
    }
    case 'done':
    case 'skipped':
    case 'pending': {
      const save = {
        id: idOf(3),
        planItemId: idOf(0),
        dueAt: '2027-06-01T08:00:00Z',
        status: entry,
        dose: text,
      };
      return [
        { kind: 'plan-actions', save },
        ({ ticks }) => {
          if (action?.status === 'done') ticks.clear();
          if (entry === 'done') ticks.add(text);
        },
      ];
    }
    default: {
      const shown = note!.body.split('\n').filter(Boolean);
      const [removed = ''] = entry === 'add line' ? [] : shown.splice(shown.length >> 1, 1);
      const added = entry === 'delete line' ? [] : [text];
      return [
        { kind: 'notes', edit: { body: [...shown, ...added].join('\n') }, seen: note! },
        ({ lines }) => [lines.delete(removed), added.map((line) => lines.add(line))],
      ];
    }
  }
}

const anyEntries = fc.array(fc.tuple(anyStep, anyEntry), { minLength: 10, maxLength: 40, size: 'max' });

/** Checks the fields and ticks on each device, and gives its lines beside those that should be there. */
async function linesAfter(entries: [Step, Entry][], backUpAt = -1, restoreAt = -1) {
  const { server, devices } = await startAll();
  await devices[0]!.save([
    { kind: 'notes', save: { id: NOTE_ID, body: '' } },
    { kind: 'goals', save: GOAL },
  ]);
  for (const device of devices) await device.sync();

  const expected = new Expected();
  let restore = server.backUp();
  for (const [index, [step, entry]] of entries.entries()) {
    if (index === backUpAt) restore = server.backUp();
    if (index === restoreAt) restore();
    const [change, note] = await enter(entry, `Entry ${index}`, devices[step.device]!);
    const timed = { ...step, changes: [change], skewMs: 0, pauseMs: step.pauseMs + 1000 };
    if (await take(timed, server, devices)) note(expected);
  }
  await expectAllToMatch(server, devices);

  const shown: string[][] = [];
  for (const device of devices) {
    const [[note], [goal], [profile], [action]] = await Promise.all([
      device.all('notes'),
      device.all('goals'),
      device.all('profile'),
      device.all('plan-actions'),
    ]);
    const targets = { glucose: profile?.targets?.glucose?.unit, ldl: profile?.targets?.ldl?.unit };
    shown.push(note!.body.split('\n').filter(Boolean).sort());
    expect({ ...goal, ...profile, ...targets }).toMatchObject(expected.fields);
    expect(expected.ticks.size === 0 || action?.status === 'done').toBe(true);
  }
  return { shown, entered: [...expected.lines].sort() };
}

test('every field, line and tick that anyone entered survives, unless someone changed that same thing later', async () => {
  const property = fc.asyncProperty(anyEntries, async (entries) => {
    const { shown, entered } = await linesAfter(entries);
    for (const lines of shown) expect(lines).toEqual(entered);
  });
  await fc.assert(property, { seed: 28, numRuns: 100 });
});

test('they survive a restore too, after which a deleted line may be back', async () => {
  const property = fc.asyncProperty(
    anyEntries,
    fc.nat(8),
    fc.nat(8),
    async (entries, backUpAt, stepsLeft) => {
      const { shown, entered } = await linesAfter(entries, backUpAt, entries.length - 1 - stepsLeft);
      for (const lines of shown) expect(lines).toEqual(expect.arrayContaining(entered));
    },
  );
  await fc.assert(property, { seed: 29, numRuns: 30 });
});
