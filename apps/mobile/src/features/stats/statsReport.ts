import { readingText, type Series } from '@steadwell/domain/measurements';
import { adherence } from '@steadwell/domain/plan';
import { type ItemStats, seriesFigures } from '@steadwell/domain/stats';

import { drawBars, drawLines, pictureMarkup } from '@/components/chart';
import { dotted, formatCount, formatDateTime, formatPercent } from '@/core/format';
import { type Content, html, type Markup } from '@/core/markup';
import {
  measurementSpec,
  type PrintContext,
  printedMedicines,
  printedPage,
  printedTable,
  withNote,
} from '@/features/trends';

import type { Stats } from './useStats';
import { barsSpec, rangeText, regimenText, stepTitle } from './wording';

const CANVAS = { width: 700, fontSize: 11 };
const BARS_HEIGHT = 80;
const LINES_HEIGHT = 160;

function totals({ total }: Stats): Markup {
  const figures = {
    Adherence: formatPercent(adherence(total)),
    Completed: total.done,
    Missed: total.missed,
    Skipped: total.skipped,
  };
  const boxes = Object.entries(figures).map(
    ([label, value]) => html`<div class="figure"><small>${label}</small> <b>${value}</b></div>`,
  );
  return html`<section>
    <h2>Following the plan</h2>
    <div class="columns">${boxes}</div>
    <p>
      <small>Adherence is done ÷ (done + missed + skipped). Doses taken as needed are counted apart.</small>
    </p>
  </section>`;
}

function itemCells(stats: ItemStats): Content[] {
  const { course, total } = stats;
  return [
    withNote(html`<b>${course.item.title}</b>`, regimenText(stats)),
    course.goal.title,
    total.asNeeded > 0
      ? dotted(total.done > 0 && String(total.done), `${total.asNeeded} as needed`)
      : total.done,
    total.missed,
    total.skipped,
    html`<b>${formatPercent(adherence(total))}</b>`,
  ];
}

function planSections(stats: Stats): Content {
  if (stats.items.length === 0) return html`<p>Nothing was planned in this period.</p>`;
  const picture = pictureMarkup(drawBars(barsSpec(stats), CANVAS, BARS_HEIGHT));
  return [
    printedTable(['Plan item', 'Goal', 'Done', 'Missed', 'Skipped', 'Adherence'], stats.items.map(itemCells)),
    html`<section>
      <h2>${stepTitle(stats.bucketSize)}</h2>
      ${picture}
    </section>`,
  ];
}

function seriesSection(series: Series, { range, targetKg }: Stats): Markup {
  const { label, unit, readings, latest } = series;
  const figures =
    readings.length > 1 &&
    seriesFigures(series).map((figure) => html` · ${figure.label} <b>${figure.value}</b>`);
  return html`<section>
    <h2>${label} <small>${dotted(unit, formatCount(readings.length, 'reading'))}</small></h2>
    <p>Latest <b>${readingText(latest)}</b> on ${formatDateTime(latest.takenAt)}${figures}</p>
    ${pictureMarkup(drawLines(measurementSpec(series, range, targetKg), CANVAS, LINES_HEIGHT))}
  </section>`;
}

export function statsReport(stats: Stats, profile: PrintContext['profile']): string {
  const { range, goal, series, plan, clock } = stats;
  const context = { profile, plan, clock };
  const subject = dotted(rangeText(range), goal ? `Goal: ${goal.title}` : 'All goals');
  const body = [
    printedMedicines(context),
    totals(stats),
    planSections(stats),
    series.map((each) => seriesSection(each, stats)),
  ];
  return printedPage({ title: 'Health report', subject, body }, context);
}
