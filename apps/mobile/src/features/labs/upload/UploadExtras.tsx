import type { ReactElement } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';

import { Disclosure, Text } from '@/components';
import { ChipsField, GoalField, SwitchField, TextField } from '@/components/form';
import { useHealthProfile } from '@/state/profile';

import { SharingSwitch } from './Sharing';
import type { UploadInput, UploadValues } from './uploadForm';

const FASTING_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
  { value: null, label: 'Not sure' },
];

interface UploadExtrasProps {
  readonly control: Control<UploadInput, unknown, UploadValues>;
  readonly offersSharing: boolean;
}

export function UploadExtras({ control, offersSharing }: UploadExtrasProps): ReactElement {
  const { errors } = useFormState({ control });
  const hasSeveralFiles = useWatch({ control, name: 'files' }).length > 1;
  const { sex } = useHealthProfile();
  return (
    <Disclosure
      title="Add details"
      summary={`Optional: fasting, ${offersSharing ? 'sharing, ' : ''}a comment, a goal`}
      forceOpen={Boolean(errors.comment)}
    >
      {hasSeveralFiles && (
        <Text variant="caption">Your answers count for every report among these files.</Text>
      )}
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
      {offersSharing && <SharingSwitch />}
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
