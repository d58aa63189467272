import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { travelTo } from '../../test/timeZone';
import { useCurrentMinute, useToday, useZone } from './useClock';

function watchClock(at: string) {
  travelTo('Europe/Berlin');
  jest.useFakeTimers({ now: new Date(at) });
  return renderHook(() => ({ now: useCurrentMinute().toISOString(), today: useToday(), zone: useZone() }));
}

afterEach(() => jest.useRealTimers());

describe('the clock', () => {
  it('ticks on the minute and rolls over at local midnight', () => {
    const { result } = watchClock('2027-06-09T21:59:40Z');
    expect(result.current.today).toBe('2027-06-09');

    act(() => jest.advanceTimersByTime(20_000));

    expect(result.current).toMatchObject({ now: '2027-06-09T22:00:00.000Z', today: '2027-06-10' });
  });

  it('catches up with the time and the zone when the app comes back after a flight', async () => {
    const { result } = watchClock('2027-06-10T12:00:00Z');
    await jest.advanceTimersByTimeAsync(1000);
    jest.setSystemTime(new Date('2027-06-11T01:30:00Z'));
    travelTo('America/New_York');

    act(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'));

    expect(result.current).toEqual({
      now: '2027-06-11T01:30:00.000Z',
      today: '2027-06-10',
      zone: 'America/New_York',
    });
  });

  it('is right from the first render after a time in which no screen used it', () => {
    watchClock('2027-06-12T12:00:00Z').unmount();

    expect(watchClock('2027-06-20T12:00:00Z').result.current.today).toBe('2027-06-20');
  });
});
