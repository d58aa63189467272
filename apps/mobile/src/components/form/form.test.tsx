import { zodResolver } from '@hookform/resolvers/zod';
import { Picker } from '@react-native-picker/picker';
import { calendarDateSchema, wallTimeSchema } from '@steadwell/domain/records';
import { typedNumber } from '@steadwell/domain/text';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { z } from 'zod';

import { useSubmit } from '@/hooks/useSubmit';

import { travelTo } from '../../../test/timeZone';
import { DateField, NumberField, SelectField, TimeField } from './Fields';
import { SubmitButton } from './SubmitButton';

const schema = z.object({
  weight: typedNumber,
  date: calendarDateSchema,
  time: wallTimeSchema,
  lead: z.number().nullable(),
});
const LEADS = [0, 10].map((value) => ({ value, label: `${value} minutes` }));

function Form({ onSave }) {
  const defaultValues = { weight: '70', date: '2027-05-01', time: '08:00', lead: 10 };
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  return (
    <>
      <NumberField control={form.control} name="weight" label="Weight" />
      <DateField control={form.control} name="date" label="Date" optional />
      <TimeField control={form.control} name="time" label="Time" />
      <SelectField control={form.control} name="lead" label="Lead" options={LEADS} noneLabel="None" />
      <SubmitButton submission={useSubmit(form, onSave)} />
    </>
  );
}

function renderForm(save = async () => {}) {
  const onSave = jest.fn(save);
  render(<Form onSave={onSave} />);
  return onSave;
}

function press(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

const systemPicker = () => screen.UNSAFE_getByType('DateTimePicker');

async function pick(label: string, picked: Date) {
  await press(label);
  fireEvent(systemPicker(), 'valueChange', {}, picked);
  if (Platform.OS === 'ios') await press('Done');
}

beforeEach(() => jest.useFakeTimers());

describe('form fields', () => {
  it('stores the day that the picker showed, though it is still yesterday in UTC', async () => {
    travelTo('Pacific/Auckland');
    const onSave = renderForm();
    await pick('Date', new Date('2027-05-03T12:20:00Z'));
    await press('Save');
    expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ date: '2027-05-04' }));

    travelTo('America/Los_Angeles');
    await press('Date');
    expect(systemPicker().props.value.getDate()).toBe(4);
    expect(screen.getByText('4 May 2027')).toBeOnTheScreen();
  });

  it('can pick 02:30 on the day when the clocks skip it', async () => {
    travelTo('Europe/Berlin');
    jest.setSystemTime(new Date('2027-03-28T10:00:00Z'));
    const onSave = renderForm();
    await press('Time');
    await pick('Time', new Date(new Date(systemPicker().props.value).setHours(2, 30)));
    await press('Save');

    expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ time: '02:30' }));
  });

  it.each([
    ['0', 0],
    ['', null],
  ])('saves the choice "%s" as %s', async (picked, lead) => {
    const onSave = renderForm();
    if (Platform.OS === 'ios') await press('Lead');
    await act(async () => screen.UNSAFE_getByType(Picker).props.onValueChange(picked));
    await press('Save');

    expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ lead }));
  });

  it('says at the field and at the button why nothing was saved', async () => {
    const onSave = renderForm();
    await press('Clear');
    await press('Save');

    expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
    expect(screen.getByText(/Check the marked fields/)).toBeOnTheScreen();
    expect(onSave).not.toHaveBeenCalled();
  });

  it('saves once on a double tap', async () => {
    const onSave = renderForm(() => new Promise(() => {}));
    const save = screen.getByRole('button', { name: 'Save' });
    await act(async () => [save, save].forEach((button) => fireEvent.press(button)));

    expect(onSave).toHaveBeenCalledTimes(1);
  });

  it('keeps what was typed when saving fails, and shows no raw error', async () => {
    renderForm(() => Promise.reject(new Error('SQLITE_FULL')));
    fireEvent.changeText(screen.getByLabelText('Weight'), '72,4');
    await press('Save');

    expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('72,4');
  });
});
