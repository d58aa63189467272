import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import type { ReminderPermissions } from '@/services/reminders/reminderScheduler';
import { currentPlan } from '@/state/plan';
import { askForReminderPermission, refreshReminders } from '@/state/reminders';

import { restartApp, signInForTest } from '../../../test/account';
import { savePlanWith } from '../../../test/planItems';
import { reminderScheduler } from '../../../test/recordingScheduler';
import { RemindersBanner } from './RemindersBanner';

beforeEach(() => signInForTest());

async function renderWith(allowed: ReminderPermissions, reminderOn = true) {
  reminderScheduler.allowed = allowed;
  await savePlanWith({ reminderOn });
  await refreshReminders();
  render(<RemindersBanner plan={currentPlan()} />);
}

test.each([
  ['Reminders are off', 'notifications', { notifications: 'denied', exactAlarms: false }],
  ['Reminders may not ring', 'exactAlarms', { notifications: 'granted', exactAlarms: false }],
] as const)('“%s” leads to its setting, and goes once that is allowed', async (title, page, allowed) => {
  await renderWith(allowed);
  expect(screen.getByText(title)).toBeVisible();
  fireEvent.press(screen.getByText('Open settings'));
  expect(reminderScheduler.calls.at(-1)).toEqual({ method: 'openSettings', page });

  reminderScheduler.allowed = { notifications: 'granted', exactAlarms: true };
  await act(refreshReminders);
  expect(screen.toJSON()).toBeNull();
});

test('a device that was never asked offers the question, and asks only once', async () => {
  await renderWith({ notifications: 'unasked', exactAlarms: true });
  fireEvent.press(screen.getByText('Allow notifications'));
  await waitFor(() => expect(screen.toJSON()).toBeNull());
  await askForReminderPermission();

  expect(reminderScheduler.pending.size).toBeGreaterThan(0);
  expect(reminderScheduler.calls.filter(({ method }) => method === 'requestPermission')).toHaveLength(1);
});

test('after a restart the warning is there before any alert has been worked out', async () => {
  reminderScheduler.allowed = { notifications: 'denied' };
  await savePlanWith({});
  await restartApp();
  render(<RemindersBanner plan={currentPlan()} />);

  expect(screen.getByText('Reminders are off')).toBeVisible();
  expect(reminderScheduler.calls).toEqual([]);
});

test('someone with no reminders is not troubled about permissions', async () => {
  await renderWith({ notifications: 'denied', exactAlarms: false }, false);
  expect(screen.toJSON()).toBeNull();
});
