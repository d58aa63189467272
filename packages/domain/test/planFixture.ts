import { changeGoalStatus, createGoal } from '../src/goals';
import {
  type Action,
  actionsBetween,
  buildPlan,
  createItem,
  type Decision,
  decisionRecord,
  editItem,
  type EditOptions,
  instantAt,
  previewOf,
  stateRevision,
  zoneRevisions,
} from '../src/plan';
import {
  type Goal,
  type GoalDraft,
  type ItemDraft,
  type PlanAction,
  planActionSchema,
  type PlanItem,
  planItemSchema,
  type PlanRevision,
  planRevisionSchema,
  type RunningState,
} from '../src/records';

export const BERLIN = 'Europe/Berlin';
export const NEW_YORK = 'America/New_York';

let issuedIds = 0;
export const newId = () => `00000000-0000-4000-8000-${String((issuedIds += 1)).padStart(12, '0')}`;

export function itemDraft(fields: Partial<ItemDraft> = {}): ItemDraft {
  return {
    type: 'medication',
    title: 'Ramipril',
    details: '5 mg',
    scheduleKind: 'daily',
    times: ['08:00'],
    startDate: '2027-01-01',
    reminderOn: true,
    reminderMinutesBefore: 0,
    ...fields,
  };
}

function upsert<Stored extends { id: string }>(held: readonly Stored[], saved: readonly Stored[]) {
  return [...new Map([...held, ...saved].map((record) => [record.id, record])).values()];
}

/** One device's view of a goal with one item. All that it saves goes through the record schemas. */
export class PlanFixture {
  zone = BERLIN;
  now = new Date(0);
  goal: Goal;
  item: PlanItem;
  revisions: PlanRevision[] = [];
  records: PlanAction[] = [];

  /** `when` is a date and time on the device's clock: `2027-06-07 07:00`. */
  constructor(when: string, fields: Partial<ItemDraft> = {}, goal: Partial<GoalDraft> = {}, zone = BERLIN) {
    this.zone = zone;
    this.at(when);
    const startDate = when.slice(0, 10);
    this.goal = createGoal({ title: 'Heart', kind: 'treatment', startDate, ...goal }, [], this.context).goal;
    const created = createItem(this.goal.id, itemDraft({ startDate, ...fields }), this.context);
    this.item = created.item;
    this.save(created);
  }

  get context() {
    return { now: this.now, zone: this.zone, newId };
  }

  get plan() {
    const { goal, item, revisions, records } = this;
    return buildPlan({ goals: [goal], items: [item], revisions, actions: records }, this.zone);
  }

  get course() {
    const [course] = this.plan;
    if (!course) throw new Error('The item is not in the plan');
    return course;
  }

  at(when: string) {
    this.now = instantAt(when.slice(0, 10), when.slice(11), this.zone);
    return this;
  }

  save(saved: { goal?: Goal; item?: PlanItem; revisions?: PlanRevision[]; records?: PlanAction[] }) {
    this.goal = saved.goal ?? this.goal;
    if (saved.item) this.item = planItemSchema.parse(saved.item);
    this.revisions = upsert(this.revisions, planRevisionSchema.array().parse(saved.revisions ?? []));
    this.records = upsert(this.records, planActionSchema.array().parse(saved.records ?? []));
    return this;
  }

  edit(fields: Partial<ItemDraft>, options?: EditOptions) {
    return this.save(editItem(this.course, { ...this.course.item, ...fields }, this.context, options));
  }

  preview(fields: Partial<ItemDraft>) {
    return previewOf({ ...this.course.item, ...fields }, this.course, this.context);
  }

  setState(state: RunningState) {
    return this.save({ revisions: [stateRevision(this.course, state, this.context)] });
  }

  setGoalStatus(status: Goal['status']) {
    return this.save(changeGoalStatus(this.goal, status, this.plan, this.context));
  }

  travel(zone: string) {
    this.zone = zone;
    return this.save({ revisions: zoneRevisions(this.plan, this.context, this.now.toISOString()) });
  }

  actions(from: string, to = from) {
    return actionsBetween(this.plan, { from, to }, this.context);
  }

  /** `06-07 08:00 done` for each action. */
  lines(from: string, to = from) {
    return this.actions(from, to).map(({ day, time, status }) => `${day.slice(5)} ${time} ${status}`);
  }

  /** `06-07 08:00 5 mg` for each action. */
  doses(from: string, to = from) {
    return this.actions(from, to).map(({ day, time, dose }) => `${day.slice(5)} ${time} ${dose}`);
  }

  record(actions: readonly Action[], decision: Decision, doneAt?: Date) {
    return this.save({
      records: actions.map((action) => decisionRecord(action, decision, this.now, doneAt)),
    });
  }

  /** Decides every action of a date. */
  decide(date: string, decision: Decision = 'done', doneAt?: Date) {
    return this.record(this.actions(date), decision, doneAt);
  }

  secondDevice(): PlanFixture {
    return Object.assign(new PlanFixture('2027-01-01 00:00'), this);
  }

  /** Takes the other device's records, with the last write winning for each. */
  pull(other: PlanFixture) {
    const newer = <Stored extends { id: string; updatedAt: string }>(theirs: Stored[], ours: Stored[]) =>
      theirs.filter(
        (record) => record.updatedAt > (ours.find(({ id }) => id === record.id)?.updatedAt ?? ''),
      );
    return this.save({
      goal: newer([other.goal], [this.goal])[0],
      item: newer([other.item], [this.item])[0],
      revisions: newer(other.revisions, this.revisions),
      records: newer(other.records, this.records),
    });
  }
}

/** Entered on Tuesday 1 June. */
export const entered = (fields: Partial<ItemDraft> = {}) => new PlanFixture('2027-06-01 00:00', fields);
export const TWICE = ['08:00', '20:00'];
export const STEPS = [
  { dose: '40 mg', days: 2 },
  { dose: '20 mg', days: 2 },
];
