import { isOutOfRange, type LabResult } from '../labs';
import {
  type Clock,
  type Course,
  currentDose,
  dateIn,
  type DateRange,
  describeSchedule,
  describeTaper,
  dosePeriods,
  pastActions,
  type Plan,
  standingOf,
} from '../plan';
import type { CalendarDate, HealthProfile } from '../records';
import { formatDate } from '../text';
import {
  comparableBefore,
  readyInOrder,
  isMovingAway,
  missesTarget,
  type Trend,
  type TrendPoint,
  variationsBetween,
  whatChanged,
} from '../trends';

const MOST_SUGGESTED = 8;

/** The latest doctor visit before today. People seldom tick one off, so only a skipped one is passed over. */
export function lastVisitDate(plan: Plan, clock: Clock): CalendarDate | undefined {
  const today = dateIn(clock.now, clock.zone);
  return plan
    .filter(({ item }) => item.type === 'doctor_visit')
    .flatMap((course) => pastActions(course, clock, 3))
    .flatMap(({ day, status }) => (day < today && status !== 'skipped' ? day : []))
    .sort()
    .at(-1);
}

export interface ListedMedicine {
  readonly course: Course;
  readonly dose: string | null;
  /** A taper in words. */
  readonly steps: string | null;
  readonly schedule: string;
  /** Null while it is being taken. */
  readonly status: string | null;
}

function statusOf(course: Course, range: DateRange, clock: Clock): (string | null)[] {
  const standing = standingOf(course, clock);
  const lastDay = dosePeriods(course, clock).at(-1)?.to;
  if (standing === 'running') return [null];
  if (standing === 'upcoming') return [`starts on ${formatDate(course.schedule.startDate)}`];
  if (standing === 'paused') return [lastDay ? `paused since ${formatDate(lastDay)}` : 'paused'];
  return lastDay && lastDay >= range.from ? [`ended on ${formatDate(lastDay)}`] : [];
}

/** Every medicine that is running, and then those that are paused, about to start or ended within the dates. */
export function medicineList(plan: Plan, range: DateRange, clock: Clock): ListedMedicine[] {
  return plan
    .filter(({ item }) => item.type === 'medication')
    .flatMap((course) =>
      statusOf(course, range, clock).map((status) => ({
        course,
        status,
        dose: currentDose(course, clock),
        steps: course.schedule.taper ? describeTaper(course.schedule.taper) : null,
        schedule: describeSchedule(course.schedule),
      })),
    )
    .sort(
      (a, b) =>
        Number(a.status !== null) - Number(b.status !== null) ||
        a.course.item.title.localeCompare(b.course.item.title),
    );
}

/** What the latest result is set against: the last one that the doctor could have seen, or else the first since. */
export function lastSeen(trend: Trend, since: CalendarDate): TrendPoint | undefined {
  const earlier = comparableBefore(trend, trend.latest);
  return earlier.filter(({ sampleDate }) => sampleDate < since).at(-1) ?? earlier[0];
}

function hasMovedSince(trend: Trend, since: CalendarDate): boolean {
  const [{ latest }, seen] = [trend, lastSeen(trend, since)];
  if (!seen || latest.sampleDate < since) return false;
  return (
    isOutOfRange(seen.biomarker) || Math.abs(variationsBetween(seen.biomarker, latest.biomarker) ?? 0) > 1
  );
}

/** The lab values that are out of range, miss their target or have changed since a date, the most pressing first. */
export function labsForVisit(
  trends: readonly Trend[],
  since: CalendarDate,
  targets?: HealthProfile['targets'],
): Trend[] {
  const news = new Set(whatChanged(trends, since).map(({ trend }) => trend));
  const weightOf = (trend: Trend): number => {
    const { biomarker, sampleDate } = trend.latest;
    const isOut = isOutOfRange(biomarker) || missesTarget(trend, targets?.[trend.key]);
    const out = isOut ? 1 + 2 * Number(sampleDate >= since) + 3 * Number(isMovingAway(trend)) : 0;
    return 9 * Number(biomarker.critical) + out + 2 * Number(news.has(trend) || hasMovedSince(trend, since));
  };
  return trends
    .map((trend) => ({ trend, weight: weightOf(trend) }))
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => b.weight - a.weight)
    .map(({ trend }) => trend);
}

/** What the reports since a date suggest asking, the newest first. "Why is it low?" needs its finding's name. */
export function suggestedQuestions(results: readonly LabResult[], since: CalendarDate): string[] {
  const recent = readyInOrder(results)
    .filter(({ sampleDate }) => sampleDate >= since)
    .reverse();
  const suggested = recent.flatMap(({ findings = [] }) =>
    findings.flatMap(({ title, questions }) => questions.map((question) => `${title}: ${question}`)),
  );
  return [...new Set(suggested)].slice(0, MOST_SUGGESTED);
}
