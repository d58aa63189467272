import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import { handleAlertEvent } from '@/state/alertAnswers';
import { switchAppLock } from '@/state/appLock';
import { loadRecords } from '@/state/records';

import { signInForTest } from '../../../test/account';
import { onTheDay, savePlanWith } from '../../../test/planItems';
import { reminderScheduler } from '../../../test/recordingScheduler';
import { launchApp, settle } from '../../../test/wholeApp';

jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture', () =>
  Object.fromEntries(
    [
      'preventScreenCapture',
      'allowScreenCapture',
      'enableAppSwitcherProtection',
      'disableAppSwitcherProtection',
    ].map((name) => [`${name}Async`, jest.fn(async () => {})]),
  ),
);

const isLocked = () => screen.queryByText('Steadwell is locked') !== null;
const ownerAnswers = (success: boolean) => jest.mocked(authenticateAsync).mockResolvedValue({ success });

async function appBecomes(state: string) {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener(state)));
  await settle();
}

async function leaveFor(seconds: number) {
  await appBecomes('background');
  jest.setSystemTime(Date.now() + seconds * 1000);
  await appBecomes('active');
}

async function press(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function launchLocked(url: string) {
  await switchAppLock(true);
  ownerAnswers(false);
  await launchApp(url);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: onTheDay('07:00') });
  await signInForTest();
  jest.mocked(AppState.addEventListener).mockClear();
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(1);
  ownerAnswers(true);
});

test('once it is switched on, the app is covered in the switcher and locks after a minute away', async () => {
  await launchApp('/profile');
  await leaveFor(600);
  expect(isLocked()).toBe(false);

  await press('button', /App lock/);
  await press('switch', 'Lock Steadwell');
  ownerAnswers(false);
  await appBecomes('inactive');
  expect(screen.getByTestId('lock-cover')).toBeOnTheScreen();
  expect(
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();

  await leaveFor(20);
  expect(screen.queryByTestId('lock-cover')).toBeNull();
  await leaveFor(60);
  expect(isLocked()).toBe(true);
});

test('the app starts locked, opens only for its owner, and locks if the clock is set back', async () => {
  await launchLocked('/');
  await press('button', 'Unlock');
  expect(isLocked()).toBe(true);

  ownerAnswers(true);
  await press('button', 'Unlock');
  expect(isLocked()).toBe(false);

  ownerAnswers(false);
  await leaveFor(-3600);
  expect(isLocked()).toBe(true);
});

test('while locked, Taken is saved, and a measurement’s sheet waits for the unlocking', async () => {
  await savePlanWith({}, { type: 'measurement', title: 'Pressure', metric: 'blood_pressure' });
  await launchLocked('/');
  // Alerts are set just after the first screen.
  await settle();
  await settle();
  jest.setSystemTime(onTheDay('08:00'));
  const [alert] = reminderScheduler.ring(new Date());
  for (const choice of ['done', 'log'] as const) await act(() => handleAlertEvent({ alert, choice }));
  await settle();
  await settle();

  expect(await loadRecords('plan-actions')).toMatchObject([{ status: 'done' }]);
  expect([isLocked(), screen.queryByRole('heading', { name: 'Log measurement' })]).toEqual([true, null]);

  ownerAnswers(true);
  await press('button', 'Unlock');
  await settle();
  expect(screen.getByRole('heading', { name: 'Log measurement' })).toBeOnTheScreen();
});

test('a phone with no screen lock can’t switch it on, and is not shut out by it', async () => {
  await launchLocked('/');
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(0);
  await press('button', 'Unlock');

  expect(isLocked()).toBe(false);
  await act(() => expect(switchAppLock(true)).rejects.toThrow('no screen lock'));
});
