import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { loadRecords } from '@/state/records';

import { closeApp, signInForTest } from '../../../test/account';
import { LogMeasurementSheet } from './LogMeasurementSheet';

const onClose = jest.fn();

async function saveReading(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(await screen.findByLabelText(label), text);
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
    await saveReading({ 'What you measured': ' Temperature ', Value: '37,8', Unit: '°C' });
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(await loadRecords('measurements')).toMatchObject([
      { metric: 'Temperature', value: 37.8, unit: '°C' },
    ]);
  });
});
