import {
  type Biomarker,
  type LabResult,
  panelOf,
  panelsOf,
  rangeLabel,
  referenceOf,
  resultLabel,
} from '@steadwell/domain/labs';
import { changeAt, timingLabel, timingOf, type Trend, trendKeyOf } from '@steadwell/domain/trends';

import { toCalendarDate } from '@/core/calendar';
import { dotted, formatDate, NO_VALUE } from '@/core/format';
import { type Content, html } from '@/core/markup';

import { type PrintContext, printedFlag, printedPage, printedTable, withNote } from './printedPage';

function cellsOf(row: Biomarker, result: LabResult, trends: ReadonlyMap<string, Trend>): Content[] {
  const trend = trends.get(trendKeyOf(row));
  const before = trend && changeAt(trend, result.id)?.from;
  const timing = timingOf(row);
  return [
    withNote(html`<b>${row.name}</b>`, dotted(timing && timingLabel(timing), row.note)),
    html`<b>${resultLabel(row)}</b>`,
    rangeLabel(row) ?? NO_VALUE,
    printedFlag(row),
    before ? `${resultLabel(before.biomarker)} on ${formatDate(before.sampleDate)}` : NO_VALUE,
  ];
}

/** One approved result, with its values as the laboratory printed them. */
export function resultReport(
  result: LabResult,
  trends: ReadonlyMap<string, Trend>,
  context: PrintContext,
): string {
  const {
    id,
    sampleDate,
    fasting,
    summary,
    advice,
    note,
    reviewedAt,
    amendedAt,
    reviewerName,
    biomarkers = [],
  } = result;
  const rows = panelsOf(biomarkers).flatMap((panel) => biomarkers.filter((row) => panelOf(row) === panel));
  const review = dotted(
    reviewedAt &&
      `Reviewed ${reviewerName ? `by ${reviewerName} ` : ''}on ${formatDate(toCalendarDate(reviewedAt))}`,
    amendedAt && `Amended on ${formatDate(toCalendarDate(amendedAt))}`,
  );
  const body = html`<h2>What the patient was told</h2>
    ${[summary, advice, ...(result.warningSigns ?? []), note].flatMap((text) => text?.split(/\n+/) ?? []).map((text) => html`<p>${text}</p>`)}
    <p><small>${review}</small></p>
    <h2>Results</h2>
    ${printedTable(
      ['Test', 'Result', 'Range', 'Flag', 'The result before'],
      rows.map((row) => cellsOf(row, result, trends)),
    )}`;
  const subject = dotted(
    `Sample of ${formatDate(sampleDate)}`,
    fasting && 'Fasting',
    `Reference ${referenceOf(id)}`,
  );
  return printedPage({ title: 'Lab result', subject, body }, context);
}
