import type { PlanRevision, RunningState, SlottedSchedule } from '../../records';
import { dateIn } from '../zones';
import { lastDayUntil } from './dosing';
import type { EditDay } from './edits';
import type { Handovers } from './handover';
import { endOf, latestRun, type Run, type Runs } from './runs';
import type { Dosed } from './steps';

/** Where the person was from one change to the next, and whose clock the item's times were read on. */
export type Period = { fromMs: number; zone: string; clockZone: string };

/** The latest change that moved doses or began a prescription. */
export type Transition = {
  revision: PlanRevision;
  handovers: () => Handovers;
  needsAnswer: boolean;
  /** The old times hold until the person chooses. */
  isHeld: boolean;
};

/** What an item's revisions add up to. */
export type Timeline = {
  /** As last edited. Part of it may be waiting for its start date. */
  schedule: SlottedSchedule;
  /** Where the person is. */
  zone: string;
  state: RunningState;
  goalActive: boolean;
  running: boolean;
  runs: Runs;
  periods: readonly Period[];
  /** The doses from its start date until it was entered. They can be recorded, but are never missed. */
  earlier: Run;
  /** Nothing is planned before this day. */
  startDay: number;
  /** Whether its doses have been paced. They then stay so, since their names no longer follow their dates. */
  isPaced: boolean;
  /** How many days a dose may lie from where a device that had missed a move would put it. */
  reachDays: number;
  /** The revision that began the prescription, and the edits of it that still hold. */
  prescribedBy: readonly PlanRevision[];
  /** What held after each revision that set the prescription's amounts or their start date. */
  dosages: readonly (Dosed & { revisionId: string; setsAmounts: boolean })[];
  /** Changes that could not be combined with one made elsewhere. */
  setAside: readonly PlanRevision[];
  transition: Transition | null;
};

/** Moments before the item existed count as its first period. */
export function periodAt(periods: readonly Period[], instantMs: number): Period {
  return periods.reduce((found, period) => (period.fromMs <= instantMs ? period : found));
}

export function enteredMs({ periods }: Timeline): number {
  return periodAt(periods, -Infinity).fromMs;
}

export function lastDayOf({ runs }: Pick<Timeline, 'runs'>): number {
  const latest = latestRun(runs);
  const end = endOf(latest);
  const holder = runs.find((run) => run.prescription === latest.prescription && run.last >= end.number - 1);
  return lastDayUntil(end, (holder ?? latest).timing);
}

export function editDayOf({ runs }: Timeline, instantMs: number): EditDay {
  const { timing, prescription } = latestRun(runs);
  return { today: dateIn(instantMs, timing.zone), prescribedFrom: prescription.timing.schedule.startDate };
}
