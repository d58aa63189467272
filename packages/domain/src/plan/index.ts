export { type Action, actionsBetween, findAction, needsEntry, nextActions, pendingActions } from './actions';
export { type Agenda, agendaOn, canBeDone, likelyDoneAt, type TimeGroup } from './agenda';
export { amountTaken, timesAsMuch, unitsInWords } from './amounts';
export { cached } from './cached';
export {
  addDays,
  type Clock,
  dateOfDay,
  type DateRange,
  dayNumber,
  daysBetween,
  HOUR_INTERVALS,
  timesEvery,
} from './calendar';
export { buildPlan, type Course, isMedicine, type Plan, type PlanRecords } from './course';
export type { DecisionSource } from './decisionLog';
export { asNeededRecord, type Decision, decisionRecord, undoRecord } from './decisions';
export * from './dosePeriods';
export * from './editing';
export type { ActionStatus } from './entries';
export { groupBy } from './groupBy';
export { sharedId } from './ids';
export * from './journey';
export * from './overview';
export * from './preview';
export { stateRevision, type WriteContext } from './revise';
export { isOneOff } from './schedule';
export * from './spacing';
export * from './supply';
export * from './tally';
export {
  currentDose,
  currentSchedule,
  isInForce,
  lastDateOf,
  medicineLabel,
  type Standing,
  standingOf,
} from './terms';
export type { Handover } from './timeline/handover';
export * from './wording';
export { dateIn, instantAt, placeOfZone, timeIn } from './zones';
