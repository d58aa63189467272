import { isBiomarkerName } from '@steadwell/catalogue/biomarkers';

import { writtenDate } from '../cells/date';
import { amountIn } from '../cells/result';
import { forEachPaced } from '../pace';
import type { RawValue, Source } from '../source';
import { homeMetricOf } from '../values/homeMetric';
import { resultPerRow } from './resultPerRow';
import type { Layout, Row } from './row';
import { datesAcross, datesDown } from './wideLayouts';

export const NO_TABLE =
  'No results were found. A table needs the headings Date, Test and Value, ' +
  'or dates along one edge and the names of tests along the other.';

/** The headings are looked for among this many rows that hold something, and tried on as many more. */
export const TRIAL_ROWS = 30;
const TRIAL_COLUMNS = 30;

export interface Heading {
  readonly layout: Layout;
  readonly at: number;
  readonly merit: number;
}

function meritOf(raw: RawValue): number {
  const isKnown = isBiomarkerName(raw.name) || homeMetricOf(raw) !== undefined;
  const isResult = isKnown || (/[a-z]/i.test(raw.name) && amountIn(raw.value, '.') !== null);
  return isResult && writtenDate(raw.date) ? 1 + 2 * Number(isKnown) : 0;
}

/** Headings that name a test and a value settle it. Otherwise it is the row and layout that read best. */
export function findHeading(all: readonly Row[]): Heading | null {
  const places: number[] = [];
  for (let at = 0; at < all.length && places.length < 2 * TRIAL_ROWS; at++) {
    if (all[at]?.some((cell) => cell !== '')) places.push(at);
  }
  const at = places.find((place) => resultPerRow(all, place));
  if (at !== undefined) return { layout: resultPerRow, at, merit: Infinity };

  const rows = places.map((place) => all[place]?.slice(0, TRIAL_COLUMNS) ?? []);
  const trials = places.slice(0, TRIAL_ROWS).flatMap((place, index) =>
    [datesDown, datesAcross].flatMap((layout) => {
      const reader = layout(rows, index);
      if (!reader) return [];
      const below = rows.slice(index + 1);
      const end = below.findIndex(reader.isHeading);
      const values = below
        .slice(0, end < 0 ? undefined : end)
        .flatMap((row) => reader.read(row, { place: '', section: '' }));
      const merits = values.map(meritOf);
      return {
        layout,
        at: place,
        merit: merits.reduce((sum, each) => sum + each, 0),
        isFollowed: end >= 0 && merits.includes(3),
      };
    }),
  );
  const best = trials.reduce<Heading | null>(
    (most, each) => (each.merit > (most?.merit ?? 0) ? each : most),
    null,
  );
  // Of several tables under each other, reading starts with the first.
  const first = trials.find(
    ({ layout, at: place, isFollowed }) => isFollowed && layout === best?.layout && place < best.at,
  );
  return best && { ...best, at: first?.at ?? best.at };
}

/** Adds a table's values to the source. `sheet` names it where a file has several. */
export async function readTable(
  rows: readonly Row[],
  { layout, at }: Heading,
  source: Source,
  sheet?: string,
): Promise<void> {
  let reader = layout(rows, at);
  let width = rows[at]?.length ?? 0;
  let section = '';
  await forEachPaced(rows.entries(), ([index, row]) => {
    const filled = row.filter((cell) => cell !== '');
    if (index <= at || filled.length === 0) return;
    const place = sheet === undefined ? `Row ${index + 1}` : `${sheet}, row ${index + 1}`;
    const next = reader?.isHeading(row) && layout(rows, index);
    if (next) [reader, width] = [next, row.length];
    else if (row.slice(width).some((cell) => cell !== '')) {
      const reason =
        'It has more cells than there are headings. A comma in a number or name may have split one.';
      source.add({ place, name: '', reason });
    } else {
      const title = String(filled[0]);
      if (filled.length === 1 && !isBiomarkerName(title)) section = title;
      for (const value of reader?.read(row, { place, section }) ?? []) source.add(value);
    }
  });
}
