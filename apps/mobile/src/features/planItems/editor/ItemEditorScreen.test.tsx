import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Alert } from 'react-native';

import { loadRecords } from '@/state/records';

import { closeApp, signInForTest } from '../../../../test/account';
import { onTheDay, savePlanWith } from '../../../../test/planItems';
import { launchApp } from '../../../../test/wholeApp';

const openEditor = (query = '') => launchApp(`/item/edit${query}`);
const pressSave = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));

beforeEach(async () => {
  jest.useFakeTimers({ now: onTheDay('07:00') });
  await signInForTest();
});

afterEach(() => act(async () => closeApp()));

describe('the plan item editor', () => {
  it('needs only a name for a daily pill, with no goal and no look-up', async () => {
    const app = await openEditor();
    fireEvent.changeText(screen.getByLabelText('Name'), 'Gliclazide');
    expect(screen.getByText('Every day at 08:00')).toBeOnTheScreen();
    pressSave();

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    const [goal] = await loadRecords('goals');
    expect(goal?.title).toBe('My medicines');
    expect(await loadRecords('plan-items')).toMatchObject([
      { title: 'Gliclazide', goalId: goal?.id, reminderOn: true },
    ]);
  });

  it('starts the steps of a long-running medicine today', async () => {
    const { items } = await savePlanWith({ startDate: '2026-01-01' });
    const app = await openEditor(`?id=${items[0]?.id}`);
    fireEvent.press(await screen.findByText('More options'));
    fireEvent.press(screen.getByRole('switch', { name: 'Change the dose in steps' }));
    fireEvent.changeText(await screen.findByLabelText('Step 1 days'), '3');
    fireEvent.press(screen.getByRole('button', { name: 'Remove last step' }));
    pressSave();

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(await loadRecords('plan-items')).toMatchObject([
      { startDate: '2027-06-07', taper: [{ dose: '5 mg', days: 3 }] },
    ]);
  });

  it('asks before saving a visit whose date has passed', async () => {
    const alert = jest.spyOn(Alert, 'alert');
    await openEditor('?type=doctor_visit&title=Dentist&date=2026-06-20');
    pressSave();

    await waitFor(() => expect(alert.mock.lastCall?.[0]).toBe('Nothing will be planned'));
    expect(await loadRecords('plan-items')).toEqual([]);
  });
});
