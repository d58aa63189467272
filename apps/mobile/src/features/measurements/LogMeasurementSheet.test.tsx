import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { loadRecords, saveChanges } from '@/state/records';

import { closeApp, signInForTest } from '../../../test/account';
import { LogMeasurementSheet } from './LogMeasurementSheet';

const onClose = jest.fn();

async function saveReading(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1)!, text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

beforeEach(async () => {
  onClose.mockClear();
  await signInForTest();
  render(<LogMeasurementSheet onClose={onClose} />);
});

afterEach(() => act(async () => closeApp()));

describe('the measurement sheet', () => {
  it('drops its objection once the other figure is mended', async () => {
    await saveReading({ Systolic: '120', Diastolic: '130' });
    expect(await screen.findByText('Systolic must be higher than diastolic.')).toBeOnTheScreen();
    expect(await loadRecords('measurements')).toEqual([]);

    fireEvent.changeText(screen.getByLabelText('Diastolic'), '80');
    await waitFor(() => expect(screen.queryByText(/must be higher/)).not.toBeOnTheScreen());
  });

  it('saves a very high blood pressure and stays open with what to do', async () => {
    await saveReading({ Systolic: '150', Diastolic: '120' });
    expect(await screen.findByText('Reading saved')).toBeOnTheScreen();
    expect(screen.getByText(/call emergency services now/)).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Measure again' }));
    await saveReading({ Systolic: '145', Diastolic: '95' });
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(await loadRecords('measurements')).toHaveLength(2);
  });

  it('takes a metric of the person’s own', async () => {
    fireEvent.press(await screen.findByRole('radio', { name: 'Other' }));
    await saveReading({ 'What you measured': ' Waist ', Value: '87,5', Unit: 'cm' });
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(await loadRecords('measurements')).toMatchObject([{ metric: 'Waist', value: 87.5, unit: 'cm' }]);
  });

  it.each([
    ['Pulse', 'Pulse', '680', 'Pulse must be between 20 and 250 bpm.'],
    ['Oxygen', 'Oxygen saturation', '970', 'Oxygen saturation must be between 50 and 100 %.'],
    ['Temperature', 'Temperature', '-37', 'Temperature must be between 25 and 45 °C.'],
  ])('refuses an impossible %s beside its field', async (name, label, typed, message) => {
    fireEvent.press(await screen.findByRole('radio', { name }));
    await saveReading({ [label]: typed });
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await loadRecords('measurements')).toEqual([]);
  });

  it('changes a reading that was stored in another unit together with its unit', async () => {
    const save = {
      id: crypto.randomUUID(),
      metric: 'Blood sugar',
      value: 99,
      unit: 'mg/dl',
      takenAt: '2026-05-04T08:00:00.000Z',
    };
    await act(() => saveChanges([{ kind: 'measurements', save }]));
    const [editing] = await loadRecords('measurements');
    screen.unmount();
    render(<LogMeasurementSheet editing={editing} onClose={onClose} />);
    await screen.findByDisplayValue('5.5');

    await saveReading({ Glucose: '6,1' });
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(await loadRecords('measurements')).toMatchObject([
      { ...save, metric: 'glucose', value: 6.1, unit: 'mmol/L' },
    ]);
  });

  it('asks for the unit of the first glucose only, and says what to do about a low one', async () => {
    fireEvent.press(await screen.findByRole('radio', { name: 'Glucose' }));
    await saveReading({});
    expect(await screen.findByText('Choose a unit.')).toBeOnTheScreen();

    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'mg/dL' })));
    fireEvent.press(screen.getByRole('radio', { name: 'Before a meal' }));
    await saveReading({ Glucose: '48' });
    expect(await screen.findByText(/fast sugar now/)).toBeOnTheScreen();
    expect(await loadRecords('measurements')).toMatchObject([
      { metric: 'glucose', unit: 'mmol/L', value: expect.closeTo(2.66), meal: 'before_meal' },
    ]);

    fireEvent.press(screen.getByRole('button', { name: 'Measure again' }));
    await screen.findByText('Log measurement');
    expect(screen.queryByRole('radio', { name: 'mg/dL' })).not.toBeOnTheScreen();
  });
});
