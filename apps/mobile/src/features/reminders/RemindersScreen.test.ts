import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { refreshReminders } from '@/state/reminders';

import { signInForTest } from '../../../test/account';
import { onTheDay, savePlanWith } from '../../../test/planItems';
import { reminderScheduler } from '../../../test/recordingScheduler';
import { launchApp, settle } from '../../../test/wholeApp';

const NEW_ANDROID = {
  notifications: 'granted',
  exactAlarms: false,
  sound: true,
  powerManager: 'unreadable',
  doNotDisturb: false,
} as const;

beforeEach(async () => {
  jest.useFakeTimers({ now: onTheDay('07:00') });
  await signInForTest();
});

test('the check opens once the first reminder’s editor has closed, mends a setting, and never opens again', async () => {
  reminderScheduler.allowed = NEW_ANDROID;
  const app = await launchApp('/');
  act(() => router.push('/goal/edit'));
  await act(() => savePlanWith({}).then(refreshReminders));
  expect(app.getPathname()).toBe('/goal/edit');

  act(() => router.back());
  await settle();
  expect(screen.getByText('Reminders may not ring')).toBeOnTheScreen();
  expect(screen.getByText(/only one a day/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Open settings: / })).toHaveLength(3);

  fireEvent.press(screen.getByRole('button', { name: 'Open settings: Alarms & reminders' }));
  expect(reminderScheduler.calls.at(-1)).toEqual({ method: 'openSettings', page: 'exactAlarms' });
  reminderScheduler.allowed = { ...NEW_ANDROID, exactAlarms: true };
  await act(refreshReminders);
  expect(screen.getByText('Reminders are on')).toBeOnTheScreen();

  screen.unmount();
  expect((await launchApp('/')).getPathname()).toBe('/');
});

test('it says until when alerts are set, and lists none while notifications are denied', async () => {
  await savePlanWith({ endDate: '2027-06-20' });
  await launchApp('/reminders');
  expect(screen.getByText(/^Alerts are set until 20 Jun/)).toBeOnTheScreen();
  expect(screen.getAllByText('Ramipril')).not.toHaveLength(0);

  reminderScheduler.allowed = { notifications: 'denied' };
  await act(refreshReminders);
  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  expect(screen.queryByText(/Ramipril|Alerts are set/)).toBeNull();
});
