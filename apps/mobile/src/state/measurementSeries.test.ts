import { idOf } from '../../test/testDevice';
import { sharedSeries } from './measurementSeries';

const at = (hour: number) => new Date(Date.UTC(2027, 5, 7, hour));
const weights = [8, 12].map((hour) => {
  const takenAt = at(hour).toISOString();
  return { id: idOf(hour), updatedAt: takenAt, takenAt, metric: 'weight', value: 70 + hour, unit: 'kg' };
});

test('series are built again only when the clock passes a reading, in either direction', () => {
  expect(sharedSeries(weights, at(10))).toBe(sharedSeries(weights, at(9)));
  expect([13, 11].map((hour) => sharedSeries(weights, at(hour))[0].latest.value)).toEqual([82, 78]);
});
