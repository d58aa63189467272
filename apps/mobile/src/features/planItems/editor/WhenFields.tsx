import { WEEKDAY_NAMES } from '@steadwell/domain/plan';
import type { ReactElement } from 'react';

import type { Option } from '@/components';
import { DateField, MultiChipsField, NumberField, SelectField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';

import type { ItemFieldsProps } from './itemForm';
import { type Repeat, usesTaper } from './itemValues';
import { TimesField } from './TimesField';

const REPEAT_OPTIONS: readonly Option<Repeat>[] = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekdays', label: 'On chosen weekdays' },
  { value: 'days', label: 'Every few days' },
  { value: 'months', label: 'Every few months' },
  { value: 'cycle', label: 'In cycles, with days off' },
  { value: 'once', label: 'Once' },
  { value: 'asNeeded', label: 'As needed' },
];

export const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((name, index) => ({
  value: index + 1,
  label: name.slice(0, 3),
}));

function RhythmFields({ form: { control }, values }: ItemFieldsProps): ReactElement | null {
  switch (values.repeat) {
    case 'weekdays':
      return <MultiChipsField control={control} name="weekdays" label="Days" options={WEEKDAY_OPTIONS} />;
    case 'days':
      return (
        <NumberField
          key="days"
          control={control}
          name="intervalDays"
          label="Days apart"
          hint="2 is every other day, counted from the start date."
          integer
        />
      );
    case 'months':
      return (
        <NumberField
          key="months"
          control={control}
          name="intervalMonths"
          label="Months apart"
          hint="On the start date’s day of the month, or the last day of a shorter month."
          integer
        />
      );
    case 'cycle':
      return (
        <FieldPair minWidth={120}>
          <NumberField
            control={control}
            name="cycle.daysOn"
            label="Days on"
            hint="From the start date"
            integer
          />
          <NumberField control={control} name="cycle.daysOff" label="Days off" integer />
        </FieldPair>
      );
    default:
      return null;
  }
}

export function WhenFields(props: ItemFieldsProps): ReactElement {
  const { form, values } = props;
  const { control } = form;
  const { repeat, type, startDate } = values;
  const offersAsNeeded = type === 'medication' || repeat === 'asNeeded';
  const options = REPEAT_OPTIONS.filter(({ value }) => value !== 'asNeeded' || offersAsNeeded);
  return (
    <>
      <SelectField control={control} name="repeat" label="How often" options={options} />
      <RhythmFields {...props} />
      {repeat !== 'asNeeded' && (
        <FieldPair>
          {repeat === 'once' && <DateField control={control} name="startDate" label="Date" />}
          <TimesField control={control} name="times" isOneOff={repeat === 'once'} />
        </FieldPair>
      )}
      {repeat !== 'once' && (
        <FieldPair minWidth={values.endDate ? 190 : undefined}>
          <DateField control={control} name="startDate" label="Start date" />
          {!usesTaper(values) && (
            <DateField
              control={control}
              name="endDate"
              label="End date"
              hint="Optional"
              optional
              min={startDate}
            />
          )}
        </FieldPair>
      )}
    </>
  );
}
