import type { ReactElement } from 'react';
import { type Control, useFormState } from 'react-hook-form';

import { Disclosure } from '@/components';
import { ChipsField, GoalField, SwitchField, TextField } from '@/components/form';
import { useSession } from '@/state/session';

import type { UploadInput, UploadValues } from './uploadForm';

const FASTING_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
  { value: null, label: 'Not sure' },
];

interface UploadExtrasProps {
  readonly control: Control<UploadInput, unknown, UploadValues>;
  readonly medicines: readonly string[];
}

export function UploadExtras({ control, medicines }: UploadExtrasProps): ReactElement {
  const { errors } = useFormState({ control });
  const sex = useSession((session) => session.profile?.sex);
  return (
    <Disclosure
      title="Add details"
      summary="Optional: fasting, medicines, a comment, a goal"
      forceOpen={Boolean(errors.comment)}
    >
      <ChipsField
        control={control}
        name="fasting"
        label="Were you fasting?"
        hint="Nothing but water for 8 hours or more before the sample."
        options={FASTING_OPTIONS}
      />
      {sex !== 'male' && (
        <SwitchField
          control={control}
          name="pregnant"
          label="Pregnant at the time"
          hint="Many ranges differ in pregnancy."
        />
      )}
      {medicines.length > 0 && (
        <SwitchField
          control={control}
          name="shareMedicines"
          label="Show the specialist my current medicines"
          hint={medicines.join('\n')}
        />
      )}
      <TextField
        control={control}
        name="comment"
        label="Comment for the specialist"
        placeholder="Why the test was done, or how you felt"
        multiline
      />
      <GoalField control={control} name="goalId" />
    </Disclosure>
  );
}
