import {
  CONTEXT_DAYS,
  rangeLabel,
  type Review,
  type SharedContext,
  type SharedMedicine,
  unitLabel,
} from '@steadwell/domain/labs';
import { metricLabel, readingText } from '@steadwell/domain/measurements';
import { daysBetween } from '@steadwell/domain/plan';

import { toCalendarDate } from '@/core/calendar';
import { dotted, formatCount, formatDate, formatPercent, formatShortDate } from '@/core/format';

const READINGS_SHOWN = 3;
/** From before any conception until well after any birth. */
const PREGNANCY_BEARS_DAYS = { before: 300, after: 120 };

interface Line {
  readonly text: string;
  /** Set fainter, so that a long list can be skimmed by name. */
  readonly detail?: string;
}

export interface Remark {
  readonly label: string;
  readonly lines: readonly Line[];
}

function medicineLine(medicine: SharedMedicine): Line {
  const { name, dose, schedule, startDate, endDate, dosesTaken, adherencePercent } = medicine;
  const counted = `${dosesTaken > 0 ? formatCount(dosesTaken, 'dose') : 'none recorded'} in ${CONTEXT_DAYS} days`;
  const detail = dotted(
    schedule,
    endDate === null && `since ${formatDate(startDate)}`,
    adherencePercent === null ? counted : `${formatPercent(adherencePercent)} taken`,
  );
  const stopped = endDate !== null && `(stopped ${formatDate(endDate)})`;
  return { text: [name, dose, stopped].filter(Boolean).join(' '), detail };
}

export function targetLabel({
  low = null,
  high = null,
  high2,
  unit,
}: SharedContext['targets'][number]): string {
  return `${rangeLabel({ refLow: low, refHigh: high, refText: null })}${high2 ? `/${high2}` : ''} ${unitLabel(unit)}`.trim();
}

function readingLines({ homeReadings }: SharedContext): string[] {
  return [...new Set(homeReadings.map(({ metric }) => metric))].map((metric) => {
    const readings = homeReadings.filter((reading) => reading.metric === metric);
    const latest = readings
      .slice(0, READINGS_SHOWN)
      .map((reading) => `${readingText(reading)} (${formatShortDate(toCalendarDate(reading.takenAt))})`);
    const more = readings.length - latest.length;
    return `${metricLabel(metric)} ${latest.join(', ')}${more > 0 ? ` and ${more} more` : ''}`;
  });
}

function pregnancyLines({ dueDate, pregnancyEndedOn }: SharedContext, sampleDate: string): string[] {
  if (dueDate === null) return [];
  const daysToGo = daysBetween(sampleDate, pregnancyEndedOn ?? dueDate);
  if (daysToGo > PREGNANCY_BEARS_DAYS.before || -daysToGo > PREGNANCY_BEARS_DAYS.after) return [];
  return [pregnancyEndedOn === null ? `due ${formatDate(dueDate)}` : `ended ${formatDate(pregnancyEndedOn)}`];
}

/** What the patient shared, as the reviewer reads it. Empty parts are left out. */
export function sharedRemarks({ shared, patient, sampleDate }: Review): Remark[] {
  const remarks: Record<string, (Line | string | null | undefined)[]> = {
    Pregnancy: shared ? pregnancyLines(shared, sampleDate) : [],
    Conditions: [shared?.conditions.join(', ')],
    Allergies: [shared?.allergies],
    Medicines: [...(shared?.medicines.map(medicineLine) ?? []), ...(patient.medicines ?? [])],
    Targets: shared?.targets.map((target) => `${target.name} ${targetLabel(target)}`) ?? [],
    'At home': shared ? readingLines(shared) : [],
  };
  return Object.entries(remarks)
    .map(([label, lines]) => ({
      label,
      lines: lines
        .flatMap((line) => line || [])
        .map((line) => (typeof line === 'string' ? { text: line } : line)),
    }))
    .filter(({ lines }) => lines.length > 0);
}
