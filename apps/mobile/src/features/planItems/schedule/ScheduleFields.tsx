import { WEEKDAY_NAMES } from '@steadwell/domain/plan';
import { weekdaysInOrder } from '@steadwell/domain/text';
import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { Card, type Option } from '@/components';
import { MultiChipsField, NumberField, SelectField, SwitchField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import type { Bound } from '@/components/form/Fields';

import type { Repeat, ScheduleValues } from './scheduleValues';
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

interface ScheduleFieldsProps<Values extends FieldValues, Output> {
  readonly control: Control<Values, unknown, Output>;
  /** Where the form holds each of the schedule's fields. */
  readonly pathOf: (field: FieldPath<ScheduleValues>) => FieldPath<Values>;
  readonly values: ScheduleValues;
  readonly isMedicine: boolean;
  /** The day of something that happens once, and the first and last day of anything else. */
  readonly onlyDay: ReactNode;
  readonly span: ReactNode;
  readonly onRemoveTime?: (index: number) => void;
}

function weekdayOptions(): Option<number>[] {
  return weekdaysInOrder().map((value) => ({ value, label: WEEKDAY_NAMES[value - 1]?.slice(0, 3) ?? '' }));
}

/** How often, when, and with what reminder: for a person's own item and for an expert plan's. */
export function ScheduleFields<Values extends FieldValues, Output>(
  props: ScheduleFieldsProps<Values, Output>,
): ReactElement {
  const { control, pathOf, values, isMedicine, onlyDay, span, onRemoveTime } = props;
  const { repeat, reminderOn } = values;
  const bind = (field: FieldPath<ScheduleValues>): Bound<Values, Output> => ({
    control,
    name: pathOf(field),
  });
  const hasTimes = repeat !== 'asNeeded';
  const options = REPEAT_OPTIONS.filter(({ value }) => value !== 'asNeeded' || isMedicine || !hasTimes);
  return (
    <>
      <SelectField {...bind('repeat')} label="How often" options={options} />
      {repeat === 'weekdays' && (
        <MultiChipsField {...bind('weekdays')} label="Days" options={weekdayOptions()} />
      )}
      {repeat === 'days' && (
        <NumberField
          {...bind('intervalDays')}
          label="Days apart"
          hint="2 is every other day, counted from the start."
          integer
        />
      )}
      {repeat === 'months' && (
        <NumberField
          {...bind('intervalMonths')}
          label="Months apart"
          hint="On the start’s day of the month, or the last day of a shorter month."
          integer
        />
      )}
      {repeat === 'cycle' && (
        <FieldPair minWidth={120}>
          <NumberField {...bind('cycle.daysOn')} label="Days on" hint="From the start" integer />
          <NumberField {...bind('cycle.daysOff')} label="Days off" integer />
        </FieldPair>
      )}
      {hasTimes && (
        <FieldPair>
          {repeat === 'once' && onlyDay}
          <TimesField {...bind('times')} isOneOff={repeat === 'once'} onRemove={onRemoveTime} />
        </FieldPair>
      )}
      {repeat !== 'once' && span}
      {hasTimes && (
        <Card>
          <SwitchField {...bind('reminderOn')} label="Remind me" />
          {reminderOn && (
            <NumberField
              {...bind('reminderMinutesBefore')}
              label="Minutes before"
              hint="Up to 120. With 0 it rings on time."
              integer
              selectTextOnFocus
            />
          )}
        </Card>
      )}
    </>
  );
}
