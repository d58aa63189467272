import { adherence } from '@steadwell/domain/plan';
import type { ItemStats } from '@steadwell/domain/stats';

import { drawBars, pictureMarkup } from '@/components/chart';
import { dotted, formatPercent } from '@/core/format';
import { type Content, html, type Markup } from '@/core/markup';
import { printContext, printedMedicines, printedPage, printedTable, withNote } from '@/features/reports';
import { type HomeContext, printedSeries } from '@/features/trends';

import type { Stats } from './useStats';
import { barsSpec, rangeText, regimenText, stepTitle } from './wording';

const CANVAS = { width: 700, fontSize: 11 };
const BARS_HEIGHT = 80;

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
    course.goal?.title ?? '',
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

export function statsReport(stats: Stats, home: HomeContext): string {
  const { range, goal, series, plan, clock } = stats;
  const context = printContext(plan, clock);
  const subject = dotted(rangeText(range), goal ? `Goal: ${goal.title}` : 'All goals');
  const body = [
    printedMedicines(context),
    totals(stats),
    planSections(stats),
    series.map((each) => printedSeries(each, range, home)),
  ];
  return printedPage({ title: 'Health report', subject, body }, context);
}
