import {
  addDays,
  type Course,
  createItem,
  dateIn,
  decisionRecord,
  editItem,
  pendingActions,
  previewOf,
  stateRevision,
} from '../../src/plan';
import type { ItemDraft } from '../../src/records';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time';
import { Device, GOAL, World } from './devices';
import { anyDosage, anyRhythm, anyTimes, Random, ZONES } from './random';
import {
  checkCount,
  checkGaps,
  checkPast,
  checkSteps,
  demand,
  factsOf,
  gapsOf,
  prescriptionOf,
} from './rules';

const STEPS = 8;
/** In the days before the clocks change in Europe, and in the week before they do in Chile and New Zealand. */
const START_MS = Date.parse('2027-03-24T00:00:00Z');
const CLOCK_ERRORS_MS = [365 * DAY_MS, 5 * HOUR_MS, -5 * HOUR_MS, -365 * DAY_MS];

/** What one person enters as a whole. A day's amounts are listed without their times, which may move. */
const FIELDS = {
  times: ({ times }: ItemDraft) => String([...times].sort()),
  days: ({ weekdays, intervalDays, cycle }: ItemDraft) =>
    `${weekdays ?? ''} ${intervalDays ?? ''} ${cycle?.daysOn}`,
  total: ({ times, details, amounts, taper }: ItemDraft) =>
    `${times.length} × ${details} ${amounts?.map(({ dose }) => dose)} ${taper?.map(({ dose }) => dose)}`,
};

type Entered = { id: string; draft: ItemDraft; before?: ItemDraft; known: Set<string>; isRhythm: boolean };

class History {
  private readonly world = new World();
  private readonly devices: Device[];
  private readonly entered: Entered[] = [];
  private readonly random: Random;
  private hasChosen = false;
  private readonly log: (line: () => string) => void;

  constructor(seed: number, log: History['log']) {
    const { world } = this;
    const random = (this.random = new Random(seed));
    this.log = log;
    world.nowMs = START_MS + random.below(10 * 24 * 60) * MINUTE_MS;
    const zone = random.pick(ZONES);
    this.devices = [zone, zone, random.pick(ZONES)].map((each) => new Device(world, each));
    const rhythm = anyRhythm(random);
    const dosage = anyDosage(random, rhythm, 0);
    const startDate = dateIn(world.nowMs, zone);
    const endDate = !dosage.taper && random.chance(30) ? addDays(startDate, 6) : null;
    const common = { type: 'medication', title: 'Pill', reminderOn: true, reminderMinutesBefore: 0 } as const;
    const draft = { ...common, ...rhythm, ...dosage, startDate, endDate };
    const created = createItem(GOAL.id, draft, this.devices[0]!.context);
    world.receive(created);
    this.entered.push({ id: created.revisions[0]!.id, draft, known: new Set(), isRhythm: true });
    for (const device of this.devices) device.sync();
    log(() => `${new Date(world.nowMs).toISOString()} in ${zone}: ${JSON.stringify(draft)}`);
    world.nowMs += HOUR_MS;
  }

  step() {
    const { random, world } = this;
    world.nowMs += (2 + random.below(random.pick([120, 900, 1500]))) * MINUTE_MS;
    const device = random.pick(this.devices);
    if (random.chance(60)) device.sync();
    if (random.chance(device.clockErrorMs ? 50 : 4))
      device.clockErrorMs = device.clockErrorMs ? 0 : random.pick(CLOCK_ERRORS_MS);
    device.correctClock();
    const kind = random.pick([
      'tick',
      'tick',
      'tick',
      'tick',
      'times',
      'times',
      'amount',
      'rhythm',
      'journey',
      'journey',
      'rest',
    ] as const);
    this.log(
      () =>
        `${device.context.now.toISOString()} ${kind} on ${this.devices.indexOf(device)}, clock ${device.clockErrorMs / HOUR_MS} h off`,
    );
    if (kind === 'tick') this.tick(device);
    else this.change(device, kind);
    if (random.chance(60)) device.sync();
  }

  private tick(device: Device) {
    const { now } = device.context;
    const [next] = pendingActions(device.plan(), device.context, { days: 1, limitPerItem: 1 });
    if (!next || Date.parse(next.dueAt) > now.getTime() + 6 * HOUR_MS) return;
    this.log(() => `  ${next.dueAt}`);
    device.save({ actions: [decisionRecord(next, this.random.chance(85) ? 'done' : 'skipped', now)] });
  }

  private draftOf(item: ItemDraft, kind: 'times' | 'amount' | 'rhythm', today: string): ItemDraft {
    const { random } = this;
    const serial = this.entered.length;
    if (kind === 'amount') {
      const dosage = anyDosage(random, item, serial);
      return { ...item, ...dosage, endDate: dosage.taper ? null : item.endDate };
    }
    if (kind === 'rhythm') {
      let rhythm = anyRhythm(random);
      while (rhythm.times.length === item.times.length) rhythm = anyRhythm(random);
      const startDate = addDays(today, random.pick([0, 0, 0, 2]));
      return { ...item, ...rhythm, ...anyDosage(random, rhythm, serial), startDate, endDate: null };
    }
    if (item.weekdays && !item.amounts && random.chance(50)) {
      return { ...item, weekdays: random.distinct(item.weekdays.length, 7).map((day) => day + 1) };
    }
    const times = anyTimes(random, item.times.length);
    const amounts = item.amounts?.map((amount) => ({
      ...amount,
      time: amount.time && times[item.times.indexOf(amount.time)],
    }));
    return { ...item, times, amounts };
  }

  /** Says whether the person chose a handover. */
  private edit(device: Device, course: Course, kind: 'times' | 'amount' | 'rhythm') {
    const { context } = device;
    const draft = this.draftOf(course.item, kind, dateIn(this.world.nowMs, course.zone));
    const others = this.random.chance(12) ? previewOf(draft, course, context).others : [];
    const chooses = others.length > 0;
    const choice = chooses ? this.random.pick(others).choice : null;
    const known = new Set(device.revisions.keys());
    const { item, revisions } = editItem(course, draft, context, { choice });
    this.log(() => `  ${JSON.stringify(revisions.at(-1))}`);
    device.save({ item, revisions });
    const id = revisions.find((revision) => !course.unsaved.includes(revision))?.id;
    if (id) this.entered.push({ id, draft, before: course.item, known, isRhythm: kind === 'rhythm' });
    this.hasChosen ||= chooses;
    return chooses;
  }

  private change(device: Device, kind: 'times' | 'amount' | 'rhythm' | 'journey' | 'rest') {
    const course = device.plan()[0]!;
    const { item, running } = course;
    const days = kind === 'amount' || item.weekdays ? 12 : 5 + (item.intervalDays ?? 0);
    const nowMs = device.context.now.getTime();
    const before = device.view(days, [course]);
    let isChosen = false;
    if (kind === 'journey') {
      device.zone = this.random.pick(ZONES);
      device.arrivedAt = device.context.now.toISOString();
      device.followZone();
      this.log(() => `  to ${device.zone}`);
    } else if (kind === 'rest') {
      device.save({ revisions: [stateRevision(course, running ? 'stopped' : 'running', device.context)] });
    } else isChosen = this.edit(device, course, kind);

    if (kind === 'rest' && running) {
      const { clockErrorMs } = device;
      for (device.clockErrorMs of [0, clockErrorMs]) {
        demand(pendingActions(device.plan(), device.context, { days: 9 }).length === 0, 'Stop holds at once');
      }
    }
    if (device.clockErrorMs !== 0) return;
    const plan = device.plan();
    const after = device.view(days, plan);
    const shown = (actions: typeof after) =>
      actions
        .slice(0, 16)
        .map(({ id, dueAt, dose, status }) => `${id.slice(0, 3)} ${dueAt.slice(8, 16)} ${dose} ${status[0]}`)
        .join(' | ');
    this.log(() => `  was ${shown(before)}\n  now ${shown(after)}`);
    checkPast(
      before,
      after,
      nowMs,
      kind === 'rest' || (kind === 'amount' && Boolean(item.taper ?? item.endDate)),
    );
    const schedules = [...this.entered.map(({ draft }) => draft), plan[0]!.item];
    // A tick from a phone that had missed a change keeps a time that the plan no longer has.
    const planned = new Set(
      device.actions.size > 0 ? device.view(2, device.plan([])).map(({ id, dueAt }) => id + dueAt) : [],
    );
    const isStale = after.some(
      ({ id, dueAt, status }) => ['done', 'skipped'].includes(status) && !planned.has(id + dueAt),
    );
    const move = { before, after, nowMs, schedules, isChosen };
    const isMove = kind === 'times' || kind === 'journey';
    // Old doses that lead up to a new prescription end wherever its first dose has moved to.
    const isWaiting =
      new Set([...before, ...after].filter(({ status }) => status === 'pending').map(prescriptionOf)).size >
      1;
    if (kind !== 'rest' && !isStale) checkGaps(move, isMove && !isWaiting);
    if (isMove && !isWaiting) checkCount(move, nowMs + 2 * DAY_MS);
    if (kind === 'amount' && !item.taper && running && !isStale) checkSteps(after, plan[0]!.item);
  }

  finish() {
    const { world, devices, entered } = this;
    world.nowMs += 5 * MINUTE_MS;
    for (const device of devices) {
      device.clockErrorMs = 0;
      device.sync();
      device.correctClock();
      device.sync();
    }
    for (const device of devices) device.sync();
    const [first, ...rest] = devices.map((device) => device.view(3));
    demand(
      rest.every((view) => factsOf(view) === factsOf(first!)),
      'the devices agree',
    );
    demand(new Set(first!.map(({ id }) => id)).size === first!.length, 'no dose is listed twice');
    for (const { id, status } of first!) {
      demand(
        (status === 'done') === (world.actions.get(id)?.status === 'done'),
        'a tick stays with its dose',
      );
    }

    const plan = devices[0]!.plan([]);
    const { item, setAside } = plan[0]!;
    const standing = entered.filter(({ id }) => !setAside.some((revision) => revision.id === id));
    demand(
      entered.some(({ draft }) => FIELDS.total(draft) === FIELDS.total(item)),
      'no merge makes a daily total that nobody entered',
    );
    for (const valueOf of Object.values(FIELDS)) {
      const touching = standing.filter(
        ({ draft, before, isRhythm }) => isRhythm || valueOf(draft) !== valueOf(before!),
      );
      const latest = touching.filter(({ id }) => !touching.some(({ known }) => known.has(id)));
      demand(
        latest.some(({ draft }) => valueOf(draft) === valueOf(item)),
        'no change undoes a field that its author left alone',
      );
    }
    const shortestMs = Math.min(...entered.flatMap(({ draft }) => gapsOf(draft))) / (this.hasChosen ? 4 : 2);
    const merged = devices[0]!.view(3, plan).map(({ dueAt }) => Date.parse(dueAt));
    this.log(() => `merged ${merged.map((ms) => new Date(ms).toISOString().slice(8, 16))}`);
    demand(
      merged.every((dueMs, index) => dueMs - (merged[index - 1] ?? 0) >= shortestMs),
      'no merge leaves a gap under half the usual',
    );
  }
}

/** Lives through one seeded history of one medicine on three devices. Gives the rule that it broke, if any. */
export function brokenRule(seed: number, log: History['log'] = () => undefined) {
  try {
    const history = new History(seed, log);
    for (let step = 0; step < STEPS; step += 1) history.step();
    history.finish();
    return null;
  } catch (error) {
    return (error as Error).message;
  }
}
