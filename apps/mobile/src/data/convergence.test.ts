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

test('with true clocks, what they end up with is the last change that any of them saved', async () => {
  const property = fc.asyncProperty(anySteps, async (steps) => {
    const { server, devices } = await startAll();
    const lastChanges = new Map<string, Change>();
    const idIn = (change: Change) => ('save' in change ? change.save.id : change.remove);
    for (const step of steps) {
      const isSaved = await take({ ...step, skewMs: 0, pauseMs: step.pauseMs + 1000 }, server, devices);
      for (const change of isSaved ? step.changes : []) lastChanges.set(change.kind + idIn(change), change);
    }
    await expectAllToMatch(server, devices);

    for (const change of lastChanges.values()) {
      const wanted = 'save' in change ? expect.objectContaining(change.save) : undefined;
      expect(devices[0]!.records.get(change.kind, idIn(change))).toEqual(wanted);
    }
  });
  await fc.assert(property, { seed: 28, numRuns: 100 });
});
