import { METRIC_LABELS } from '@steadwell/domain/measurements';
import { ITEM_TYPE_LABELS } from '@steadwell/domain/plan';
import { BUILT_IN_METRICS, PLAN_ITEM_TYPES, SCHEDULE_KINDS } from '@steadwell/domain/records';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Button, Card, Disclosure, optionsOf } from '@/components';
import {
  ChipsField,
  MultiChipsField,
  NumberField,
  SelectField,
  SwitchField,
  TextField,
} from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import { TimesField, WEEKDAY_OPTIONS } from '@/features/planItems';

import type { TemplateControl } from './forms';

const TYPES = optionsOf(PLAN_ITEM_TYPES, ITEM_TYPE_LABELS);
const METRICS = optionsOf(BUILT_IN_METRICS, METRIC_LABELS);
const SCHEDULES = optionsOf(SCHEDULE_KINDS, { daily: 'Daily', weekdays: 'Weekdays', interval: 'Interval' });

interface TemplateItemFieldsProps {
  readonly control: TemplateControl;
  readonly index: number;
  readonly onRemove?: () => void;
}

export function TemplateItemFields({ control, index, onRemove }: TemplateItemFieldsProps): ReactElement {
  const name = `items.${index}` as const;
  const [title, type, scheduleKind, reminderOn] = useWatch({
    control,
    name: [`${name}.title`, `${name}.type`, `${name}.scheduleKind`, `${name}.reminderOn`],
  });
  const hasError = Boolean(useFormState({ control, name }).errors.items?.[index]);

  return (
    <Disclosure title={`Item ${index + 1}`} summary={title} initiallyOpen={!title} forceOpen={hasError}>
      <Card role="group" aria-label={`Item ${index + 1}`}>
        <TextField control={control} name={`${name}.title`} label="Name" />
        <SelectField control={control} name={`${name}.type`} label="Type" options={TYPES} />
        {type === 'measurement' && (
          <SelectField
            control={control}
            name={`${name}.metric`}
            label="Measures"
            options={METRICS}
            noneLabel="What the name says"
          />
        )}
        <TextField control={control} name={`${name}.details`} label="Dose or details" multiline />
        <ChipsField control={control} name={`${name}.scheduleKind`} label="Schedule" options={SCHEDULES} />
        {scheduleKind === 'weekdays' && (
          <MultiChipsField
            control={control}
            name={`${name}.weekdays`}
            label="Days"
            options={WEEKDAY_OPTIONS}
          />
        )}
        {scheduleKind === 'interval' && (
          <FieldPair minWidth={120}>
            <NumberField
              control={control}
              name={`${name}.intervalDays`}
              label="Repeat every"
              unit="days"
              integer
            />
            <NumberField
              control={control}
              name={`${name}.intervalMonths`}
              label="Or every"
              unit="months"
              integer
            />
          </FieldPair>
        )}
        <TimesField control={control} name={`${name}.times`} />
        <FieldPair minWidth={120}>
          <NumberField
            control={control}
            name={`${name}.firstDay`}
            label="First day"
            hint="Day 1 is the day of adoption"
            integer
          />
          <NumberField
            control={control}
            name={`${name}.lastDay`}
            label="Last day"
            hint="Leave empty for no end"
            integer
          />
        </FieldPair>
        <SwitchField control={control} name={`${name}.reminderOn`} label="Reminder" />
        {reminderOn && (
          <NumberField
            control={control}
            name={`${name}.reminderMinutesBefore`}
            label="Minutes before"
            integer
          />
        )}
        {onRemove && <Button label="Remove item" variant="danger" compact onPress={onRemove} />}
      </Card>
    </Disclosure>
  );
}
