import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { type KeyboardTypeOptions, Platform } from 'react-native';

import { ChipGroup, MultiChipGroup } from '../Chip';
import type { Option } from '../options';
import { SwitchRow } from '../SwitchRow';
import { FieldError, FieldFrame } from './FieldFrame';
import { DateInput, type DateLimits, type SelectChoices, SelectInput, TimeInput } from './PickerInputs';
import { TextBox, type TextBoxProps } from './TextBox';

export interface Bound<Values extends FieldValues, Output> {
  readonly control: Control<Values, unknown, Output>;
  readonly name: FieldPath<Values>;
}

type FieldProps<Values extends FieldValues, Output, Extra = unknown> = Bound<Values, Output> &
  Extra & { readonly label: string; readonly hint?: string };

type TextOptions = Omit<TextBoxProps, 'value' | 'onChange' | 'error' | 'ref'>;

export function TextField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output, TextOptions>,
): ReactElement {
  const { control, name, onBlur, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur: markTouched } = field;
  return (
    <TextBox
      {...input}
      ref={ref}
      value={value ?? ''}
      onChange={onChange}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
      error={fieldState.error?.message}
    />
  );
}

type NumberOptions = TextOptions & { readonly integer?: boolean; readonly signed?: boolean };

/** The number pads of iOS have no minus key. */
const SIGNED_KEYBOARD: KeyboardTypeOptions = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Holds the text as it was typed. The form's schema reads it, with `typedNumber`. */
export function NumberField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output, NumberOptions>,
): ReactElement {
  const { integer, signed, ...text } = props;
  const unsignedKeyboard = integer ? 'number-pad' : 'decimal-pad';
  return (
    <TextField keyboardType={signed ? SIGNED_KEYBOARD : unsignedKeyboard} autoComplete="off" {...text} />
  );
}

export function DateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output, DateLimits>,
): ReactElement {
  const { control, name, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <DateInput {...input} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

export function TimeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { control, name, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <TimeInput {...input} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

export function SelectField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output, SelectChoices<string | number>>,
): ReactElement {
  const { control, name, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectInput {...input} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

interface ChipChoices {
  readonly options: readonly Option<unknown>[];
}

export function ChipsField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output, ChipChoices>,
): ReactElement {
  const { control, name, label, hint, options } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

export function MultiChipsField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output, ChipChoices>,
): ReactElement {
  const { control, name, label, hint, options } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <MultiChipGroup label={label} options={options} value={field.value ?? []} onChange={field.onChange} />
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { control, name, ...row } = props;
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return (
    <>
      <SwitchRow {...row} value={field.value === true} onChange={field.onChange} />
      {error !== undefined && <FieldError message={error} />}
    </>
  );
}
