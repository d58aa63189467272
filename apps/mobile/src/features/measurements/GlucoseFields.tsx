import { MEAL_LABELS } from '@steadwell/domain/measurements';
import { MEAL_TAGS } from '@steadwell/domain/records';
import type { Display } from '@steadwell/domain/text';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ChipGroup, type Option, optionsOf, showFailure } from '@/components';
import { FieldFrame, QuantityField } from '@/components/form';
import { editPreferences } from '@/state/preferences';

import type { ReadingForm } from './readingForm';

type GlucoseUnit = Display['glucoseUnit'];

const UNITS: readonly Option<GlucoseUnit>[] = [
  { value: 'mg/dL', label: 'mg/dL' },
  { value: 'mmol/L', label: 'mmol/L' },
];
const UNIT_QUESTION = 'Which unit does your meter show?';

export function GlucoseFields({
  form,
  autoFocus,
}: {
  readonly form: ReadingForm;
  readonly autoFocus: boolean;
}): ReactElement {
  const { control, setValue, getValues, formState } = form;
  const unit = useController({ control, name: 'glucoseUnit' });
  const meal = useController({ control, name: 'meal' });

  function chooseUnit(glucoseUnit: GlucoseUnit): void {
    unit.field.onChange(glucoseUnit);
    setValue('glucose', { ...getValues('glucose'), unit: glucoseUnit });
    editPreferences({ glucoseUnit }).catch(showFailure);
  }

  return (
    <>
      {!formState.defaultValues?.glucoseUnit && (
        <FieldFrame
          label={UNIT_QUESTION}
          hint="It stands beside the number. You are asked only once."
          error={unit.fieldState.error?.message}
        >
          <ChipGroup label={UNIT_QUESTION} options={UNITS} value={unit.field.value} onChange={chooseUnit} />
        </FieldFrame>
      )}
      {unit.field.value && (
        <QuantityField control={control} name="glucose" label="Glucose" autoFocus={autoFocus} />
      )}
      <ChipGroup
        label="Meal"
        options={optionsOf(MEAL_TAGS, MEAL_LABELS)}
        value={meal.field.value}
        onChange={(tag) => meal.field.onChange(tag === meal.field.value ? null : tag)}
      />
    </>
  );
}
