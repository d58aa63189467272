import { type Biomarker, byUrgency, isOutOfRange, type LabResult } from '@steadwell/domain/labs';
import { trendKeyOf } from '@steadwell/domain/trends';

import { formatCount, formatDate, formatList } from '@/core/format';

export type BatchReport = Pick<
  LabResult,
  'id' | 'sampleDate' | 'biomarkers' | 'urgency' | 'advice' | 'findings' | 'note'
>;

export interface NewestValue {
  readonly row: Biomarker;
  readonly report: BatchReport;
}

export interface BatchSummary {
  /** Its urgency and advice are the batch's. Drafting has seen to it that an outdated value sets neither. */
  readonly mostUrgent: BatchReport | undefined;
  readonly text: string;
  /** The newest value of each test, those out of range first. */
  readonly newest: readonly NewestValue[];
}

function newestValues(newestFirst: readonly BatchReport[]): NewestValue[] {
  const byTest = new Map<string, NewestValue>();
  for (const report of newestFirst) {
    for (const row of report.biomarkers ?? []) {
      // "Haemolysed" says nothing of where a test stands.
      if (row.value === null && row.flag === null && row.analyte?.scales.length) continue;
      const held = byTest.get(trendKeyOf(row));
      const isWorseThatDay =
        held?.report.sampleDate === report.sampleDate && isOutOfRange(row) && !held.row.critical;
      if (!held || isWorseThatDay) byTest.set(trendKeyOf(row), { row, report });
    }
  }
  const rank = ({ row }: NewestValue): number => Number(row.critical) + Number(isOutOfRange(row));
  return [...byTest.values()].sort((a, b) => rank(b) - rank(a));
}

function standingSentence(rows: readonly Biomarker[]): string {
  const flagged = rows.filter(isOutOfRange).length;
  if (rows.length === 1) return `The newest value is ${flagged === 1 ? 'outside its range' : 'not flagged'}.`;
  const count = flagged === 0 ? 'none is' : formatCount(flagged, 'is', 'are');
  return `Going by the newest value of each of ${rows.length} tests, ${count} out of range.`;
}

/** Worked out from the results each time, so that it can't fall behind an amendment or a deletion. */
export function summariseBatch(reports: readonly BatchReport[]): BatchSummary {
  const newestFirst = [...reports].sort((a, b) => b.sampleDate.localeCompare(a.sampleDate));
  const newest = newestValues(newestFirst);
  const rows = newest.map(({ row }) => row);
  const [last, ...earlier] = new Set(newestFirst.map(({ sampleDate }) => formatDate(sampleDate)));

  const onceFlagged = new Set(
    reports.flatMap(({ biomarkers = [] }) => biomarkers.filter(isOutOfRange).map(trendKeyOf)),
  );
  const mended = rows.filter(
    (row) => row.flag === 'normal' && !row.critical && onceFlagged.has(trendKeyOf(row)),
  );
  const standing = newestFirst.flatMap(({ findings = [], biomarkers = [] }) =>
    findings.filter(
      (finding) =>
        finding.rows.length > 0 &&
        finding.rows.every((place) => rows.some((row) => row === biomarkers[place])),
    ),
  );
  const sentences = [
    `${formatCount(reports.length, 'report')}, from ${earlier.length > 0 ? `${earlier.at(-1)} to ` : ''}${last}.`,
    standingSentence(rows),
    standing.length > 0 && `What stands out: ${[...new Set(standing.map(({ title }) => title))].join('; ')}.`,
    mended.length > 0 && `Back in range: ${formatList(mended.map(({ name }) => name))}.`,
  ];
  const timed = newestFirst
    .filter(({ urgency = 'none' }) => urgency !== 'none')
    .sort((a, b) => byUrgency(a.urgency ?? 'none', b.urgency ?? 'none'));
  return {
    newest,
    text: sentences.filter(Boolean).join(' '),
    // Where nothing sets a timing, an old abnormal value that was never repeated still has something to say.
    mostUrgent: timed[0] ?? newest.find(({ row }) => isOutOfRange(row))?.report,
  };
}
