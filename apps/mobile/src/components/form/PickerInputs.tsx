import type { CalendarDate, WallTime } from '@steadwell/domain/records';
import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '../Button';
import type { Option } from '../options';
import { DateTimeControl } from './DateTimeControl';
import { FieldFrame, type Labelled } from './FieldFrame';
import { InputBox } from './InputBox';
import { SelectControl } from './SelectControl';

function BoxedField({ children, ...field }: Labelled & { readonly children: ReactNode }): ReactElement {
  return (
    <FieldFrame {...field}>
      <InputBox isInvalid={field.error !== undefined}>{children}</InputBox>
    </FieldFrame>
  );
}

export interface DateLimits {
  /** Offers a button that clears the date. */
  readonly optional?: boolean;
  readonly min?: CalendarDate | null;
  readonly max?: CalendarDate | null;
}

interface DateInputProps extends Labelled, DateLimits {
  readonly value: CalendarDate | null | undefined;
  readonly onChange: (value: CalendarDate | null) => void;
}

export function DateInput({ value, onChange, optional, min, max, ...field }: DateInputProps): ReactElement {
  return (
    <BoxedField {...field}>
      <DateTimeControl
        mode="date"
        label={field.label}
        value={value ?? ''}
        onChange={(date) => onChange(date || null)}
        min={min}
        max={max}
      />
      {optional && Boolean(value) && (
        <IconButton
          icon="close-circle-outline"
          variant="plain"
          label="Clear"
          onPress={() => onChange(null)}
        />
      )}
    </BoxedField>
  );
}

interface TimeInputProps extends Labelled {
  readonly value: WallTime | null | undefined;
  /** In a browser, gets an empty string while the time is half typed. */
  readonly onChange: (value: WallTime) => void;
}

export function TimeInput({ value, onChange, ...field }: TimeInputProps): ReactElement {
  return (
    <BoxedField {...field}>
      <DateTimeControl mode="time" label={field.label} value={value ?? ''} onChange={onChange} />
    </BoxedField>
  );
}

export interface SelectChoices<Value> {
  readonly options: readonly Option<Value>[];
  /** Adds a first choice, with this label, that stands for null. */
  readonly noneLabel?: string;
}

interface SelectInputProps<Value> extends Labelled, SelectChoices<Value> {
  readonly value: Value | null | undefined;
  readonly onChange: (value: Value | null) => void;
}

export function SelectInput<Value extends string | number>(props: SelectInputProps<Value>): ReactElement {
  const { value, onChange, options, noneLabel, ...field } = props;
  const hasValue = options.some((option) => option.value === value);
  const listed = options.map((option) => ({ value: String(option.value), label: option.label }));
  if (noneLabel !== undefined || !hasValue) listed.unshift({ value: '', label: noneLabel ?? 'Choose' });
  return (
    <BoxedField {...field}>
      <SelectControl
        label={field.label}
        options={listed}
        value={hasValue ? String(value) : ''}
        onChange={(picked) =>
          onChange(options.find((option) => String(option.value) === picked)?.value ?? null)
        }
      />
    </BoxedField>
  );
}
