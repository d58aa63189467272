import { flagOf, type SampleDetails, type SharedContext } from '@steadwell/domain/labs';
import { ageOn } from '@steadwell/domain/measurements';
import type { CalendarDate, Sex } from '@steadwell/domain/records';
import { trendKeyOf } from '@steadwell/domain/trends';
import type { PatientContext } from '@steadwell/interpretation';

import { type Draft, type Facts, factsOf, withCatalogueFacts } from './draft';

/** All that a draft is written against, besides its own rows. */
export interface Background {
  readonly sex: Sex | null;
  readonly birthDate: CalendarDate | null;
  readonly details: Pick<SampleDetails, 'fasting' | 'pregnant' | 'medicines' | 'comment'>;
  readonly shared: SharedContext | null;
  readonly uploadDate: CalendarDate;
  /** The patient's other approved reports. */
  readonly approved: readonly Draft[];
  /** The reports that will be approved together with this one. */
  readonly batch: readonly Draft[];
}

export interface Sample {
  readonly sampleDate: CalendarDate;
  readonly rows: Facts[];
}

export function patientContext(
  date: CalendarDate,
  { sex, birthDate, details, shared }: Background,
): PatientContext {
  return {
    sex: sex === 'other' ? null : sex,
    ageYears: ageOn(date, birthDate),
    fasting: details.fasting ?? null,
    pregnant: details.pregnant ?? null,
    dueDate: shared?.dueDate,
    pregnancyEndedOn: shared?.pregnancyEndedOn,
    // The rules look for symptoms in the comment too.
    conditions: [...(shared?.conditions ?? []), ...(details.comment ? [details.comment] : [])],
    targets: shared?.targets,
    homeReadings: shared?.homeReadings,
    medicines: [...(shared?.medicines ?? []), ...(details.medicines ?? []).map((name) => ({ name }))],
  };
}

/** The samples from before this one, newest first. An earlier column counts where no report holds its value. */
export function earlierSamples(draft: Draft, { approved, batch }: Background): Sample[] {
  const reports = [...approved, ...batch];
  const samples = reports
    .filter((report) => !report.undated)
    .map((report) => ({ sampleDate: report.sampleDate, rows: factsOf(report) }));
  const cumulativeRows = [draft, ...reports].flatMap(factsOf).filter((facts) => facts.earlierColumns);

  for (const { earlierColumns = [], printedDecimals: _decimals, ...facts } of cumulativeRows) {
    for (const { sampleDate, ...result } of earlierColumns) {
      const sameDay = samples.filter((sample) => sample.sampleDate === sampleDate);
      if (sameDay.some(({ rows }) => rows.some((row) => trendKeyOf(row) === trendKeyOf(facts)))) continue;
      const row = withCatalogueFacts({
        ...facts,
        ...result,
        text: null,
        flag: flagOf({ ...facts, ...result }),
      });
      if (sameDay[0]) sameDay[0].rows.push(row);
      else samples.push({ sampleDate, rows: [row] });
    }
  }
  return samples
    .filter((sample) => sample.sampleDate < draft.sampleDate)
    .sort((a, b) => b.sampleDate.localeCompare(a.sampleDate));
}
