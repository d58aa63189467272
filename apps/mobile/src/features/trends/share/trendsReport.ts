import { unitLabel } from '@steadwell/domain/labs';
import {
  changeAt,
  changeTo,
  courseHistory,
  planBetween,
  pointsOn,
  resultText,
  sampleNotes,
  type ShownPoint,
  showPoint,
} from '@steadwell/domain/trends';

import { drawLines, pictureMarkup } from '@/components/chart';
import { dotted, formatCount, formatDate, NO_VALUE } from '@/core/format';
import { type Content, html, type Markup } from '@/core/markup';
import {
  type PrintContext,
  printedFlag,
  printedMedicines,
  printedPage,
  printedTable,
  withNote,
} from '@/features/reports';

import { trendChart } from '../trendChart';
import type { TrendView } from '../trendView';

const CANVAS = { width: 420, fontSize: 11 };
const PLOT_HEIGHT = 170;
const MAX_ROWS = 12;

function cellsOf(point: ShownPoint, result: string): Content[] {
  const { sampleDate, biomarker, printed, range } = point;
  return [
    withNote(html`<span class="unbroken">${formatDate(sampleDate)}</span>`, sampleNotes(point)),
    withNote(html`<b>${result}</b>`, printed && `printed ${printed}`),
    range ?? NO_VALUE,
    printedFlag(biomarker),
  ];
}

function overview(views: readonly TrendView[]): Markup {
  const rows = views.flatMap(({ trend, scale }) =>
    pointsOn(trend, trend.latest.sampleDate).map((point) => {
      const latest = showPoint(point, scale);
      const change = changeTo(trend, point, scale.unit)?.headline ?? 'First result';
      return [html`<b>${trend.name}</b>`, ...cellsOf(latest, resultText(latest)), change];
    }),
  );
  return html`<h2>Latest results</h2>
    ${printedTable(['Test', 'Sample date', 'Result', 'Range', 'Flag', 'Since the test before'], rows)}`;
}

export function printedTrend(view: TrendView, maxRows: number): Markup {
  const { trend, scale, points, courses, bearing, clock } = view;
  const change = changeAt(trend, undefined, scale.unit);
  const chart = trendChart(view, 'all');
  const picture =
    chart.points.length > 0 &&
    html`<div class="wider">${pictureMarkup(drawLines(chart.spec, CANVAS, PLOT_HEIGHT))}</div>`;
  const table = printedTable(
    ['Sample date', unitLabel(scale.unit) || 'Result', 'Range', 'Flag'],
    points
      .slice(-maxRows)
      .reverse()
      .map((point) => cellsOf(point, point.label)),
  );
  const rest =
    points.length > maxRows && html`<small>The latest ${maxRows} of ${points.length} results.</small>`;
  return html`<section>
    <h2>${trend.name} <small>${unitLabel(scale.unit)}</small></h2>
    ${change && html`<p>${change.sentence} ${planBetween(change, courses, bearing, clock)}</p>`}
    <div class="columns">
      ${picture}
      <div>${table}${rest}</div>
    </div>
  </section>`;
}

function planHistory(views: readonly TrendView[], { clock }: PrintContext): Content {
  const rows = [...new Set(views.flatMap(({ lanes }) => lanes))].map((course) => [
    html`<b>${course.item.title}</b>`,
    courseHistory(course, clock).map((line) => html`<div>${line}</div>`),
  ]);
  return (
    rows.length > 0 &&
    html`<h2>The plan shown on the charts</h2>
      ${printedTable(['Medicine or habit', 'History'], rows)}`
  );
}

export function trendsReport(views: readonly TrendView[], context: PrintContext): string {
  const dates = views.flatMap(({ points }) => points.map(({ sampleDate }) => sampleDate)).sort();
  const span = [...new Set([...dates.slice(0, 1), ...dates.slice(-1)])].map(formatDate).join(' to ');
  const body = [
    views.length > 1 && overview(views),
    printedMedicines(context),
    views.map((view) => printedTrend(view, MAX_ROWS)),
    planHistory(views, context),
  ];
  return printedPage(
    { title: 'Biomarker trends', subject: dotted(formatCount(views.length, 'test'), span), body },
    context,
  );
}
