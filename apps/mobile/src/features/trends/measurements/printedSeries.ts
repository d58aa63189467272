import { readingDetails, readingText, type Series } from '@steadwell/domain/measurements';
import type { DateRange } from '@steadwell/domain/plan';
import type { Measurement } from '@steadwell/domain/records';
import { seriesFigures } from '@steadwell/domain/stats';

import { drawLines, pictureMarkup } from '@/components/chart';
import { formatCount, formatDateTime } from '@/core/format';
import { html, type Markup } from '@/core/markup';

import { measurementSpec } from './measurementSpec';
import type { HomeContext } from './useHomeContext';

const CANVAS = { width: 700, fontSize: 11 };
const PLOT_HEIGHT = 160;
/** About two pages. */
const MAX_LISTED = 200;

function readingLine(reading: Measurement, { warningOf }: HomeContext): Markup {
  const warning = warningOf(reading);
  const flag = warning && html`<span class="${warning.urgent ? 'error' : 'caution'}">${warning.label}</span>`;
  return html`<li>
    ${formatDateTime(reading.takenAt)} <b>${readingText(reading)}</b> ${flag}
    <small>${readingDetails(reading)}</small>
  </li>`;
}

/** A series for a doctor: its figures, its chart and the readings themselves. A dangerous one is never left out. */
export function printedSeries(series: Series, range: DateRange, context: HomeContext): Markup {
  const { label, readings, latest } = series;
  const { zone, circumstances, warningOf } = context;
  const figures =
    readings.length > 1 &&
    seriesFigures(series, zone, circumstances).map(
      (figure) => html` · ${figure.label} <b>${figure.value}</b>`,
    );
  const listed = readings.filter(
    (reading, index) => index >= readings.length - MAX_LISTED || warningOf(reading)?.urgent,
  );
  const rest =
    listed.length < readings.length &&
    html`<small
      >The latest ${MAX_LISTED} of ${readings.length} readings, and every dangerous one before them.</small
    >`;
  return html`<section>
      <h2>${label} <small>${formatCount(readings.length, 'reading')}</small></h2>
      <p>Latest <b>${readingText(latest)}</b> on ${formatDateTime(latest.takenAt)}${figures}</p>
      ${pictureMarkup(drawLines(measurementSpec(series, range, context), CANVAS, PLOT_HEIGHT))}
    </section>
    <ul class="readings">
      ${listed.map((reading) => readingLine(reading, context))}
    </ul>
    ${rest}`;
}
