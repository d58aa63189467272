import { addDays } from '@steadwell/domain/plan';
import fc from 'fast-check';

import { drawLines } from './drawLines';
import { pictureMarkup } from './pictureMarkup';
import type { ChartDrawing } from './shapes';
import type { ChartPoint, ChartSpec } from './spec';
import { noonMs, spanOfDates, timeTicks } from './timeAxis';

const CANVAS = { width: 254, fontSize: 12 };
const [PLOT_TOP, PLOT_BOTTOM] = [6, 206];

function point(day: number, value: number, fields: Partial<ChartPoint> = {}): ChartPoint {
  const mark = { shape: 'circle', color: 'good' } as const;
  return { atMs: noonMs(addDays('2026-01-01', day)), value, label: String(value), mark, ...fields };
}

function draw(points: ChartPoint[], fields: Partial<ChartSpec> = {}) {
  const span = spanOfDates({ from: '2026-01-01', to: '2026-12-31' });
  return drawLines({ span, lines: [{ color: 'action', points }], ...fields }, CANVAS, PLOT_BOTTOM - PLOT_TOP);
}

function pathNamed({ shapes }: ChartDrawing, name: string) {
  return shapes.map((shape) => ('d' in shape && shape.name === name ? shape.d : '')).join('');
}

function bandBoxes(drawing: ChartDrawing) {
  const boxes = pathNamed(drawing, 'reference-band').matchAll(/M\S+ ([\d.]+)H[\d.]+V([\d.]+)/g);
  return [...boxes].map(([, top, bottom]) => ({ top: Number(top), bottom: Number(bottom) }));
}

it('spaces points by the time between them', () => {
  const [a, b, c] = draw([point(0, 1), point(10, 2), point(50, 3)]).stops;
  expect((c.x - b.x) / (b.x - a.x)).toBeCloseTo(4);
});

it('steps the band where ranges differ, and leaves a gap where there is none', () => {
  const ranges = [{ low: 3, high: 6 }, { low: 3, high: 6 }, { low: 3, high: 7 }, {}];
  const [first, second, ...others] = bandBoxes(
    draw(ranges.map((range, index) => point(index * 60, 5, range))),
  );
  expect(second.top).toBeLessThan(first.top);
  expect(second.bottom).toBe(first.bottom);
  expect(others).toEqual([]);
});

it('leaves the band open at the top for a range with only a lower limit', () => {
  const drawing = draw([point(100, 52, { low: 60, high: null })]);
  expect(bandBoxes(drawing)[0].top).toBe(PLOT_TOP);
  expect(bandBoxes(drawing)[0].bottom).toBeLessThan(drawing.stops[0].y);
  expect(pathNamed(drawing, 'reference-limits').match(/M/g)).toHaveLength(1);
});

it('gives a less-than result a mark of its own', () => {
  const drawing = draw([point(0, 2), point(90, 0.5, { beyond: 'below' })]);
  expect(pathNamed(drawing, 'points-below').match(/M/g)).toHaveLength(1);
  expect(pathNamed(drawing, 'points-circle').match(/M/g)).toHaveLength(1);
});

it('cuts the scale under an outlier, so that the other points stay apart', () => {
  const values = [1, 2, 184, 3];
  const drawing = draw(values.map((value, index) => point(index * 60, value, { high: 5 })));
  expect(pathNamed(drawing, 'cut')).not.toBe('');
  expect(drawing.stops[0].y - drawing.stops[1].y).toBeGreaterThan(20);
});

it('moves two equal results of one day apart', () => {
  const [first, second] = draw([point(100, 5), point(100, 5)]).stops;
  expect(second.x - first.x).toBeGreaterThan(9);
});

it('keeps every point inside the plot and in the order of its value', () => {
  const value = fc.oneof(
    fc.integer({ min: -20, max: 40 }).map((tenths) => tenths / 10),
    fc.nat(500_000),
  );
  const limit = fc.option(value);
  const property = fc.property(
    fc.array(value, { minLength: 1, maxLength: 200, size: 'max' }),
    limit,
    (values, high) => {
      const drawing = draw(values.map((each, day) => point(day, each, { high })));
      const heights = drawing.stops
        .map(({ y }, index) => ({ y, value: values[index] }))
        .sort((a, b) => b.value - a.value)
        .map(({ y }) => y);
      expect([PLOT_TOP, ...heights, PLOT_BOTTOM]).toEqual(
        [PLOT_TOP, ...heights, PLOT_BOTTOM].sort((a, b) => a - b),
      );
      expect(pictureMarkup(drawing).source).not.toMatch(/NaN|Infinity/);
    },
  );
  fc.assert(property, {
    seed: 2,
    numRuns: 60,
    examples: [
      [[0], null],
      [[5, 5, 5], 5],
    ],
  });
});

it('labels the time axis with round dates', () => {
  const labels = (from: string, to: string) =>
    timeTicks(spanOfDates({ from, to }), 20).map(({ label }) => label);
  expect(labels('2026-02-10', '2027-02-10')).toEqual(['Mar', 'May', 'Jul', 'Sep', 'Nov', '2027']);
  expect(labels('2022-02-10', '2027-02-10')).toEqual(['2023', '2024', '2025', '2026', '2027']);
  expect(labels('2027-03-25', '2027-03-31')).toEqual(['25 Mar', '27 Mar', '29 Mar', '31 Mar']);
});

it('prints a person’s words as text', () => {
  const { source } = pictureMarkup(
    draw([point(0, 1)], { lanes: [{ title: '<b>x</b>', color: 'info', stretches: [] }] }),
  );
  expect(source).toContain('&lt;b&gt;x&lt;/b&gt;');
});
