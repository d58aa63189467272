import { act, screen } from 'expo-router/testing-library';
import { create } from 'zustand';

import { handleAlertEvent } from '@/state/alertAnswers';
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
