import { isOutOfRange, type LabResult, type Urgency } from '../labs';
import { DAY_MS } from '../time';
import { readyInOrder, type Trend, trendKeyOf } from '../trends';

/** "Call today" stops being true some days after it was said. */
const FRESH_DAYS = 7;

/** What an approved report asks for. Its advice is the only timing that may be given for its values. */
export interface StandingReport {
  readonly result: LabResult;
  readonly title: string;
  readonly urgency: Urgency;
  readonly advice: string;
  readonly isFresh: boolean;
}

/** The reports that ask for something and whose chief tests have not been repeated since, newest first. */
export function standingReports(
  results: readonly LabResult[],
  trends: readonly Trend[],
  now: Date,
): StandingReport[] {
  const latestReports = new Map(trends.map(({ key, latest }) => [key, latest.labResultId]));
  return readyInOrder(results)
    .reverse()
    .flatMap((result) => {
      const { id, urgency = 'none', advice, findings = [], biomarkers = [], reviewedAt, amendedAt } = result;
      if (urgency === 'none' || !advice) return [];
      const [chief] = findings;
      const rows = biomarkers.filter((row, index) =>
        chief ? chief.rows.includes(index) : isOutOfRange(row),
      );
      if (!(rows.length > 0 ? rows : biomarkers).some((row) => latestReports.get(trendKeyOf(row)) === id))
        return [];
      const isFresh = now.getTime() - Date.parse(amendedAt ?? reviewedAt ?? '') < FRESH_DAYS * DAY_MS;
      return [{ result, title: chief?.title ?? 'Lab result', urgency, advice, isFresh }];
    });
}
