import { act, screen } from 'expo-router/testing-library';
import { create } from 'zustand';

import { deviceStore } from '@/data/deviceStore';
import { handleAlertEvent } from '@/state/alertAnswers';
import { loadRecords } from '@/state/records';
import { refreshReminders } from '@/state/reminders';

import { signInForTest } from '../../test/account';
import { onTheDay, savePlanWith } from '../../test/planItems';
import { reminderScheduler } from '../../test/recordingScheduler';
import { launchApp, settle } from '../../test/wholeApp';

const mockUseFontsLoaded = create(() => false);
jest.mock('@/features/shell/useAppFonts', () => ({ useAppFonts: () => mockUseFontsLoaded() }));

test.each([
  ['before', true],
  ['after', false],
])(
  'an alert that launches the app opens its sheet, with the fonts ready %s the session',
  async (_, ready) => {
    jest.useFakeTimers({ now: onTheDay('07:00') });
    await signInForTest();
    await savePlanWith({ type: 'measurement', title: 'Pressure', metric: 'blood_pressure' });
    await refreshReminders();
    jest.setSystemTime(onTheDay('08:01'));
    await handleAlertEvent({ alert: reminderScheduler.ring(new Date())[0]!, choice: 'open' });

    mockUseFontsLoaded.setState(ready);
    await launchApp('/');
    act(() => mockUseFontsLoaded.setState(true));
    await settle();
    await settle();

    expect(screen.getByRole('heading', { name: 'Log measurement' })).toBeTruthy();
  },
);

test('Taken is kept, and the session resumes, after a launch at which storage could not be read', async () => {
  jest.useFakeTimers({ now: onTheDay('07:00') });
  await signInForTest();
  await savePlanWith({});
  await refreshReminders();
  const locked = jest.spyOn(deviceStore, 'read').mockRejectedValue(new Error('The file is protected.'));
  mockUseFontsLoaded.setState(true);
  const app = await launchApp('/');
  expect(app.getPathname()).toBe('/sign-in');

  locked.mockRestore();
  jest.setSystemTime(onTheDay('08:01'));
  await act(() => handleAlertEvent({ alert: reminderScheduler.ring(new Date())[0]!, choice: 'done' }));
  await settle();

  expect(app.getPathname()).toBe('/');
  expect(await loadRecords('plan-actions')).toMatchObject([{ status: 'done' }]);
});
