import { travelTo } from '../../test/timeZone';
import { deviceZone, toCalendarDate } from './calendar';
import { formatTime } from './format';

test('after a journey, dates and times follow the new zone though Date keeps the old one, as in Hermes', () => {
  travelTo('Europe/Berlin');
  const arrived = { timeZone: 'America/New_York' } as Intl.ResolvedDateTimeFormatOptions;
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce(arrived);

  const at = '2027-06-11T00:00:00Z';
  expect([toCalendarDate(at), formatTime(at)]).toEqual(['2027-06-10', '20:00']);
});

test('a change of zone shows as soon as the code that is running has finished', async () => {
  travelTo('Europe/Berlin');
  expect(deviceZone()).toBe('Europe/Berlin');

  travelTo('Asia/Tokyo');
  await Promise.resolve();
  expect(deviceZone()).toBe('Asia/Tokyo');
});
