import { actionsBetween, addDays, buildPlan, dateIn, zoneRevisions } from '../../src/plan';
import type { Goal, PlanAction, PlanItem, PlanRevision } from '../../src/records';
import { mergeEdit } from '../../src/sync';

export const GOAL: Goal = {
  id: 'goal',
  updatedAt: '2027-01-01T00:00:00.000Z',
  title: 'Heart',
  kind: 'treatment',
  startDate: '2027-01-01',
  status: 'active',
};

type Records = { item?: PlanItem; revisions?: PlanRevision[]; actions?: PlanAction[] };

class Store {
  item!: PlanItem;
  revisions = new Map<string, PlanRevision>();
  actions = new Map<string, PlanAction>();

  put({ item = this.item, revisions = [], actions = [] }: Records) {
    this.item = item;
    for (const revision of revisions) this.revisions.set(revision.id, revision);
    for (const action of actions) this.actions.set(action.id, action);
  }
}

/** The server, with the true time. */
export class World extends Store {
  nowMs = 0;
  private issuedIds = 0;
  newId = () => `id-${(this.issuedIds += 1)}`;

  receive({ item, revisions = [], actions = [] }: Records) {
    const now = new Date(this.nowMs).toISOString();
    const pulledBack = <Stamped extends { updatedAt: string }>(record: Stamped) =>
      record.updatedAt > now ? { ...record, updatedAt: now } : record;
    const merged = actions.map(pulledBack).flatMap((action) => {
      const held = this.actions.get(action.id);
      return held ? (mergeEdit('plan-actions', null, action, held).versions as PlanAction[]) : [action];
    });
    const isNewer = item && (!this.item || pulledBack(item).updatedAt >= this.item.updatedAt);
    this.put({
      item: isNewer ? pulledBack(item) : undefined,
      revisions: revisions.map(pulledBack),
      actions: merged,
    });
  }
}

export class Device extends Store {
  clockErrorMs = 0;
  arrivedAt = new Date(0).toISOString();
  private serverTime: string | undefined;
  private unsent: Records[] = [];
  private readonly world: World;
  zone: string;

  constructor(world: World, zone: string) {
    super();
    this.world = world;
    this.zone = zone;
  }

  get context() {
    const { world, zone, serverTime } = this;
    return { now: new Date(world.nowMs + this.clockErrorMs), zone, serverTime, newId: world.newId };
  }

  plan(actions = [...this.actions.values()]) {
    const records = { goals: [GOAL], items: [this.item], revisions: [...this.revisions.values()], actions };
    return buildPlan(records, this.zone, this.context);
  }

  /** The actions from two days back. */
  view(days: number, plan = this.plan()) {
    const { context } = this;
    const today = dateIn(context.now, 'UTC');
    return actionsBetween(plan, { from: addDays(today, -2), to: addDays(today, days) }, context);
  }

  save(records: Records) {
    this.put(records);
    this.unsent.push(records);
  }

  /** What the app does whenever it sets the alerts. */
  followZone() {
    const revisions = zoneRevisions(this.plan(), this.context, this.arrivedAt);
    if (revisions.length > 0) this.save({ revisions });
  }

  correctClock() {
    const now = this.context.now.toISOString();
    if ([...this.revisions.values()].some(({ effectiveAt }) => effectiveAt > now)) this.followZone();
  }

  sync() {
    const { world } = this;
    for (const records of this.unsent.splice(0)) world.receive(records);
    this.item = world.item;
    this.revisions = new Map(world.revisions);
    this.actions = new Map(world.actions);
    this.serverTime = new Date(world.nowMs).toISOString();
  }
}
