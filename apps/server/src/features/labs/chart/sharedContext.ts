import { CATALOGUE, trendKeyOf } from '@steadwell/catalogue/biomarkers';
import { CONTEXT_DAYS, type SharedContext, type SharedMedicine } from '@steadwell/domain/labs';
import { metricLabel } from '@steadwell/domain/measurements';
import {
  addDays,
  adherence,
  type Course,
  type DateRange,
  dateIn,
  dosePeriods,
  type Plan,
  tally,
} from '@steadwell/domain/plan';
import {
  type CalendarDate,
  conditionNames,
  type HealthProfile,
  type Measurement,
} from '@steadwell/domain/records';

const MOST_HOME_READINGS = 200;

export interface SharedRecords {
  readonly profile: HealthProfile;
  readonly plan: Plan;
  readonly measurements: readonly Measurement[];
}

function medicineIn(course: Course, weeks: DateRange, now: Date): SharedMedicine[] {
  const clock = { now, zone: course.zone };
  const periods = dosePeriods(course, clock).filter(({ from }) => from <= weeks.to);
  const latest = periods.at(-1);
  if (!latest || (latest.to !== null && latest.to < weeks.from)) return [];
  // A change of dose is no new start, but a break is.
  const unbroken = periods.findLast(({ from }, index) => addDays(from, -1) > (periods[index - 1]?.to ?? ''));
  const doses = tally([course], weeks, clock);
  return [
    {
      name: course.item.title,
      dose: latest.dose,
      schedule: latest.schedule,
      startDate: (unbroken ?? latest).from,
      endDate: latest.to !== null && latest.to < weeks.to ? latest.to : null,
      dosesTaken: doses.done + doses.asNeeded,
      adherencePercent: adherence(doses),
    },
  ];
}

function targetName(key: string): string {
  return CATALOGUE.find((entry) => trendKeyOf(entry) === key)?.name ?? metricLabel(key);
}

export function sharedContextOn(
  sampleDate: CalendarDate,
  { profile, plan, measurements }: SharedRecords,
  now: Date,
): SharedContext {
  const weeks = { from: addDays(sampleDate, 1 - CONTEXT_DAYS), to: sampleDate };
  const zone = plan[0]?.zone ?? 'UTC';
  return {
    name: profile.name || null,
    phone: profile.phone || null,
    conditions: conditionNames(profile),
    allergies: profile.allergies || null,
    dueDate: profile.pregnancy?.dueDate ?? null,
    pregnancyEndedOn: profile.pregnancy?.endedOn ?? null,
    targets: Object.entries(profile.targets ?? {}).flatMap(([trendKey, target]) =>
      target ? { ...target, trendKey, name: targetName(trendKey) } : [],
    ),
    medicines: plan
      .filter(({ item }) => item.type === 'medication')
      .flatMap((course) => medicineIn(course, weeks, now)),
    homeReadings: measurements
      .filter(({ takenAt }) => takenAt >= weeks.from && dateIn(new Date(takenAt), zone) <= weeks.to)
      .sort((a, b) => b.takenAt.localeCompare(a.takenAt))
      .slice(0, MOST_HOME_READINGS)
      .map(({ metric, value, value2, unit, takenAt }) => ({ metric, value, value2, unit, takenAt })),
  };
}
