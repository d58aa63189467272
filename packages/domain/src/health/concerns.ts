import { isOutOfRange, isSameDay, type LabResult } from '../labs';
import {
  averagePressure,
  type Circumstances,
  isHighOnAverage,
  limitsFor,
  pressureAdvice,
  recentPressures,
  type Series,
  type Warning,
  warningFor,
} from '../measurements';
import type { HealthDomain, HealthProfile, PlanItem, Reading } from '../records';
import { DAY_MS } from '../time';
import { missesTarget, type Trend } from '../trends';
import { type StandingReport, standingReports } from './reports';

/** A missed dose stays flagged for this long. */
export const RECENT_DAYS = 7;

const HOME_DOMAINS: Readonly<Record<string, HealthDomain>> = {
  blood_pressure: 'cardio',
  pulse: 'cardio',
  glucose: 'metabolic',
};

export interface MissedMedication {
  readonly item: PlanItem;
  readonly missed: number;
}

export type Concern = { readonly key: string; readonly urgent: boolean } & (
  | ({ readonly kind: 'report' } & StandingReport)
  | {
      readonly kind: 'biomarker';
      readonly trend: Trend;
      readonly hasAdvice: boolean;
      readonly isOnTarget: boolean;
    }
  | ({ readonly kind: 'reading'; readonly series: Series } & Warning)
  | {
      readonly kind: 'averagePressure';
      readonly average: Reading;
      readonly count: number;
      readonly advice: string;
    }
  | ({ readonly kind: 'medication' } & MissedMedication)
);

export interface HealthFacts {
  readonly trends: readonly Trend[];
  readonly results: readonly LabResult[];
  readonly targets: HealthProfile['targets'];
  readonly series: readonly Series[];
  readonly circumstances: Circumstances;
  readonly now: Date;
  readonly missed: readonly MissedMedication[];
}

function readingConcern(series: Series, { label, side, urgent, advice }: Warning): Concern {
  return { kind: 'reading', key: `home ${series.key}`, series, label, side, urgent, advice };
}

function pressureConcerns(series: Series, facts: HealthFacts): Concern[] {
  const warning = warningFor(series.latest, facts.circumstances);
  const recent = recentPressures(series);
  if (warning?.side === 'low') return passingConcerns(series, facts);
  const advice = warning?.advice ?? pressureAdvice(recent, facts.circumstances);
  if (warning) return [readingConcern(series, { ...warning, advice })];
  if (!isHighOnAverage(recent, limitsFor(facts.circumstances))) return [];
  return [
    {
      kind: 'averagePressure',
      key: 'average',
      urgent: false,
      average: averagePressure(recent),
      count: recent.length,
      advice,
    },
  ];
}

/** "Take sugar now" is no advice for last week's reading. */
function passingConcerns(series: Series, { circumstances, now }: HealthFacts): Concern[] {
  const warning = warningFor(series.latest, circumstances);
  const isFresh = now.getTime() - Date.parse(series.latest.takenAt) < DAY_MS;
  return warning && isFresh ? [readingConcern(series, warning)] : [];
}

/** An INR on warfarin is meant to be high. Called just that, it could cost a dose. */
function wasFoundOnTarget(
  { latest }: Trend,
  { findings = [], biomarkers = [] }: Partial<LabResult> = {},
): boolean {
  return findings.some(({ rowsOnTarget }) => rowsOnTarget?.includes(biomarkers.indexOf(latest.biomarker)));
}

function labConcerns({ trends, results, targets, now }: HealthFacts): Concern[] {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const reports = standingReports(results, trends, now).map((report): Concern => ({
    ...report,
    kind: 'report',
    key: report.result.id,
    urgent: report.isFresh && isSameDay(report.urgency),
  }));
  const values = trends
    .filter(({ latest }) => isOutOfRange(latest.biomarker))
    .map((trend) => {
      const { key, latest } = trend;
      const { critical } = latest.biomarker;
      const result = resultsById.get(latest.labResultId ?? '');
      const hasAdvice = Boolean(result?.urgency);
      const urgent = critical && (!hasAdvice || isSameDay(result?.urgency));
      const isOnTarget = !critical && wasFoundOnTarget(trend, result) && !missesTarget(trend, targets?.[key]);
      return { kind: 'biomarker', key, urgent, trend, hasAdvice, isOnTarget } as const;
    });
  return [...reports, ...values.sort((a, b) => Number(a.isOnTarget) - Number(b.isOnTarget))];
}

/** The score that must not stand unremarked beside a concern. */
export function domainOf(concern: Concern): HealthDomain | undefined {
  if (concern.kind === 'biomarker') return concern.trend.latest.biomarker.analyte?.domain;
  if (concern.kind === 'medication' || concern.kind === 'report') return undefined;
  return HOME_DOMAINS[concern.kind === 'reading' ? concern.series.key : 'blood_pressure'];
}

/** What is wrong now, the urgent first. Nothing is stored, so a concern clears as soon as it stops being true. */
export function currentConcerns(facts: HealthFacts): Concern[] {
  const { series, missed } = facts;
  return [
    ...series.flatMap((each) =>
      (each.key === 'blood_pressure' ? pressureConcerns : passingConcerns)(each, facts),
    ),
    ...missed.map((one): Concern => ({ kind: 'medication', key: one.item.id, urgent: false, ...one })),
    ...labConcerns(facts),
  ].sort((a, b) => Number(b.urgent) - Number(a.urgent));
}
