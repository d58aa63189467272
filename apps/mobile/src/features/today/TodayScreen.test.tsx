import { actionsBetween, buildPlan } from '@steadwell/domain/plan';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { deviceStore } from '@/data/deviceStore';
import { writeContext } from '@/state/plan';
import { loadRecords } from '@/state/records';

import { closeApp, signInForTest } from '../../../test/account';
import { onTheDay, savePlanWith } from '../../../test/planItems';
import { launchApp } from '../../../test/wholeApp';

beforeEach(async () => {
  jest.useFakeTimers({ now: onTheDay('07:00') });
  await signInForTest();
});

afterEach(() => act(async () => closeApp()));

describe('Today', () => {
  it('records a tick with the time and the dose', async () => {
    await savePlanWith({});
    await launchApp('/');
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Ramipril, 5 mg, 08:00' }));

    expect(await screen.findByText('All done')).toBeOnTheScreen();
    expect(screen.getByText('Taken at 07:00')).toBeOnTheScreen();
    expect(await loadRecords('plan-actions')).toMatchObject([{ status: 'done', dose: '5 mg' }]);
  });

  it('takes a tick back when the device cannot store it', async () => {
    await savePlanWith({});
    await launchApp('/');
    const checkbox = await screen.findByRole('checkbox');
    const write = jest.spyOn(deviceStore, 'write').mockRejectedValue(new Error('Database or disk is full'));
    fireEvent.press(checkbox);

    expect(await screen.findByText(/^This could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).not.toBeChecked();
    write.mockRestore();
  });

  it('leaves a measurement open when its whole time is ticked', async () => {
    await savePlanWith({}, { title: 'Aspirin' }, { type: 'measurement', title: 'Weigh in' });
    await launchApp('/');
    fireEvent.press(await screen.findByRole('button', { name: 'Take all 2 at 08:00' }));

    expect(await screen.findByText('2 of 3 done')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Weigh in/ })).not.toBeChecked();
  });

  it('offers to record missed doses, and never to take them', async () => {
    await savePlanWith({}, { title: 'Aspirin' });
    jest.setSystemTime(onTheDay('22:00'));
    await launchApp('/');

    expect(await screen.findByText('Mark all 2 as taken')).toBeOnTheScreen();
  });

  it('opens the sheet of the measurement that a reminder names, and completes it', async () => {
    const saved = await savePlanWith({ type: 'measurement', title: 'Weigh in', details: null });
    const clock = writeContext();
    const plan = buildPlan({ ...saved, goals: [saved.goal], actions: [] }, clock.zone);
    const [action] = actionsBetween(plan, { from: '2027-06-07', to: '2027-06-07' }, clock);
    await launchApp(`/?log=${action?.id}&date=2027-06-07`);

    fireEvent.changeText(await screen.findByLabelText('Weight'), '72,4');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(() => expect(screen.queryByLabelText('Weight')).not.toBeOnTheScreen());
    expect(screen.getByRole('checkbox')).toBeChecked();
    expect(await loadRecords('measurements')).toMatchObject([
      { value: 72.4, unit: 'kg', goalId: saved.goal.id },
    ]);
  });
});
