import { circumstancesOn, readingText, type Series } from '@steadwell/domain/measurements';
import { adherence, type DateRange, tally } from '@steadwell/domain/plan';
import { conditionNames, type HealthProfile } from '@steadwell/domain/records';
import { lastSeen, type ListedMedicine, seriesFigures } from '@steadwell/domain/stats';
import {
  doseChanges,
  doseChangeText,
  resultText,
  scaleOfTrend,
  showPoint,
  targetIn,
  targetLabel,
  type Trend,
  whenTaken,
} from '@steadwell/domain/trends';

import { pictureMarkup } from '@/components/chart';
import { dotted, formatCount, formatDate, formatPercent, formatShortDate, NO_VALUE } from '@/core/format';
import { html, type Markup } from '@/core/markup';
import { printedFlag } from '@/features/reports';
import { type HomeContext, sparklineOf, type ViewContext } from '@/features/trends';
import { chosenUnit } from '@/state/trends';

import { linesOf, TYPE } from './fitPage';

/** A piece of the page, with the height in points that it will take. */
export interface Part {
  readonly markup: Markup;
  readonly height: number;
}

export const CELL_GAP = 6;
export const SPARKLINE_WIDTH = 52;
export const LABS_IN_A_ROW = 2;

type Cell = readonly [text: string, share: number, className?: string];

function row(width: number, ...cells: readonly Cell[]): Part {
  const lines = Math.max(...cells.map(([text, share]) => linesOf(text, share * width - CELL_GAP)));
  const boxes = cells.map(
    ([text, share, className]) =>
      html`<div role="cell" class="${className}" style="width: ${share * 100}%">${text}</div>`,
  );
  return {
    markup: html`<div role="row" class="line">${boxes}</div>`,
    height: lines * TYPE.line + TYPE.rowPadding,
  };
}

/** "None recorded" is no "none": a doctor must know that nobody asked. */
export function backgroundParts(profile: HealthProfile, today: string, width: number): Part[] {
  const { allergies, pregnancy } = profile;
  const pregnant =
    pregnancy && circumstancesOn(today, profile).pregnant
      ? [
          pregnancy.endedOn
            ? `Pregnancy ended ${formatDate(pregnancy.endedOn)}`
            : `Pregnancy, due ${formatDate(pregnancy.dueDate)}`,
        ]
      : [];
  return [
    row(
      width,
      ['Allergies', 0.12, 'strong'],
      [allergies?.replace(/\s*\n\s*/g, '; ') || 'None recorded', 0.88, allergies ? 'error' : ''],
    ),
    row(
      width,
      ['Conditions', 0.12, 'strong'],
      [[...pregnant, ...conditionNames(profile)].join(', ') || 'None recorded', 0.88],
    ),
  ];
}

function medicineRow(
  width: number,
  [name = '', schedule = '', changes = '', taken = '']: readonly string[],
  classes: readonly string[],
): Part {
  return row(
    width,
    [name, 0.28, classes[0]],
    [schedule, 0.3, classes[1]],
    [changes, 0.3, classes[2]],
    [taken, 0.12, classes[3]],
  );
}

export function medicineParts(
  medicines: readonly ListedMedicine[],
  range: DateRange,
  { clock }: ViewContext,
  width: number,
): Part[] {
  if (medicines.length === 0) return [row(width, ['None in the plan.', 1])];
  const rows = medicines.map(({ course, dose, steps, schedule, status }) => {
    const counts = tally([course], range, clock);
    const due = counts.done + counts.missed + counts.skipped;
    const taken = dotted(
      due > 0 && `${formatPercent(adherence(counts))} of ${due}`,
      counts.asNeeded > 0 && formatCount(counts.asNeeded, 'dose'),
    );
    const changes = doseChanges(course, clock).filter(({ date }) => date >= range.from);
    // A taper's steps already stand beside its schedule.
    const told = changes.filter(({ kind }) => !steps || kind !== 'changed').map(doseChangeText);
    const story = [...told, status].filter(Boolean).join('; ');
    const texts = [
      `${course.item.title} ${dose?.replace(/(\d) /, '$1\u00a0') ?? ''}`,
      dotted(schedule, steps),
      story || NO_VALUE,
      taken || NO_VALUE,
    ];
    return medicineRow(width, texts, ['strong', '', status ? 'caution' : '']);
  });
  return [
    medicineRow(width, ['Medicine', 'Schedule', 'Changes', 'Doses taken'], Array(4).fill('quiet')),
    ...rows,
  ];
}

export function homePart(series: Series, { zone, circumstances }: HomeContext, width: number): Part {
  const { label, readings, latest } = series;
  const figures = readings.length > 1 ? seriesFigures(series, zone, circumstances) : [];
  const text = dotted(
    ...figures.map((figure) => `${figure.label} ${figure.value}`),
    `Latest ${readingText(latest)}`,
  );
  return row(width, [`${label} (${readings.length})`, 0.2, 'strong'], [text, 0.8]);
}

function labCell(trend: Trend, range: DateRange, { preferences, profile }: ViewContext, width: number): Part {
  const scale = scaleOfTrend(trend, chosenUnit(trend, preferences));
  const latest = showPoint(trend.latest, scale);
  const before = lastSeen(trend, range.from);
  const target = targetIn(profile.targets?.[trend.key], trend, scale);
  const dayOf = (date: string): string =>
    (date.slice(0, 4) === range.to.slice(0, 4) ? formatShortDate : formatDate)(date);
  const notes = dotted(
    dayOf(latest.sampleDate),
    whenTaken(latest),
    latest.source === 'patient' && 'entered by the patient',
    latest.range && `range ${latest.range}`,
    target && `target ${targetLabel(target)}`,
    before && `was ${showPoint(before, scale).label} on ${dayOf(before.sampleDate)}`,
  );
  const room = width - SPARKLINE_WIDTH - 2 * CELL_GAP;
  const lines =
    linesOf(
      `${trend.name} ${resultText(latest)} ${latest.biomarker.critical ? 'Critically' : ''} Normal`,
      room,
    ) + linesOf(notes, room);
  const markup = html`<div role="cell" class="lab">
    <div>
      <b>${trend.name} ${resultText(latest)}</b> ${printedFlag(latest.biomarker)}<br /><span class="quiet"
        >${notes}</span
      >
    </div>
    ${latest.shown.value !== null && pictureMarkup(sparklineOf(trend, scale))}
  </div>`;
  return { markup, height: Math.max(lines * TYPE.line, SPARKLINE_WIDTH / 2) + TYPE.rowPadding };
}

export function labParts(
  trends: readonly Trend[],
  range: DateRange,
  context: ViewContext,
  width: number,
): Part[] {
  return Array.from({ length: Math.ceil(trends.length / LABS_IN_A_ROW) }, (_, index) => {
    const cells = trends
      .slice(index * LABS_IN_A_ROW, (index + 1) * LABS_IN_A_ROW)
      .map((trend) => labCell(trend, range, context, width / LABS_IN_A_ROW));
    return {
      markup: html`<div role="row" class="line">${cells.map(({ markup }) => markup)}</div>`,
      height: Math.max(...cells.map(({ height }) => height)),
    };
  });
}

export function questionPart(question: string, number: number, width: number): Part {
  return row(width, [`${number}.`, 0.04], [question, 0.96]);
}
