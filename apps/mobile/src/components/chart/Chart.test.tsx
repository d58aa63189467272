import { addDays } from '@steadwell/domain/plan';
import { act, render, screen } from '@testing-library/react-native';

import { Text } from '../Text';
import { Chart } from './Chart';
import * as lines from './drawLines';
import * as shapes from './shapes';
import type { ChartSpec } from './spec';
import { noonMs, spanOfDates } from './timeAxis';

// A module's own exports are read-only, so the spies go on copies.
jest.mock('./drawLines', () => ({ __esModule: true, ...jest.requireActual('./drawLines') }));
jest.mock('./shapes', () => ({ __esModule: true, ...jest.requireActual('./shapes') }));

const VALUES = Array.from({ length: 200 }, (_, index) => index);
const SPEC: ChartSpec = {
  span: spanOfDates({ from: '2026-01-01', to: addDays('2026-01-01', 199) }),
  lines: [
    {
      color: 'action',
      points: VALUES.map((value) => ({
        atMs: noonMs(addDays('2026-01-01', value)),
        value,
        label: String(value),
        mark: { shape: 'circle', color: 'good' },
        high: 150,
      })),
    },
  ],
};

function showChart() {
  const Page = jest.fn(() => (
    <Chart label="Chart" spec={SPEC} items={VALUES} above={(value) => <Text>Value {value}</Text>} />
  ));
  render(<Page />);
  return Page;
}

/** The chart's corner is at 30, 300 on the page. */
function touch(phase: 'Grant' | 'Move' | 'Release', x: number, y: number) {
  const nativeEvent = { locationX: x, locationY: y, pageX: x + 30, pageY: y + 300 };
  act(() => screen.getByLabelText('Chart').props[`onResponder${phase}`]({ nativeEvent }));
}

const letsThePageScroll = () => screen.getByLabelText('Chart').props.onResponderTerminationRequest();

afterEach(() => jest.restoreAllMocks());

it('starts on the latest point, and reads the one that is tapped', () => {
  showChart();
  expect(screen.getByText('Value 199')).toBeTruthy();
  touch('Grant', 0, 100);
  touch('Release', 0, 100);
  expect(screen.getByText('Value 0')).toBeTruthy();
});

it('renders only the cursor and its label during a drag', () => {
  const layOut = jest.spyOn(lines, 'drawLines');
  const [paintPath, paintText] = [jest.spyOn(shapes, 'pathLook'), jest.spyOn(shapes, 'textLook')];
  const paintedNames = () => new Set(paintPath.mock.calls.map(([{ name }]) => name).filter(Boolean));
  const Page = showChart();
  expect(paintedNames()).toEqual(
    new Set(['reference-band', 'reference-limits', 'line', 'points-circle', 'cursor']),
  );
  paintPath.mockClear();
  paintText.mockClear();

  touch('Grant', 200, 100);
  const labels = [180, 140, 100, 60].map((x) => {
    touch('Move', x, 102);
    return screen.getByText(/Value/).props.children.join('');
  });

  expect(new Set(labels).size).toBe(4);
  expect(paintedNames()).toEqual(new Set(['cursor']));
  expect(paintText).not.toHaveBeenCalled();
  expect(layOut).toHaveBeenCalledTimes(1);
  expect(Page).toHaveBeenCalledTimes(1);
  expect(letsThePageScroll()).toBe(false);
});

it('leaves an upright drag to the page', () => {
  showChart();
  touch('Grant', 100, 100);
  touch('Move', 102, 140);
  touch('Release', 102, 140);
  expect(screen.getByText('Value 199')).toBeTruthy();
  expect(letsThePageScroll()).toBe(true);
});
