import type { ReactElement } from 'react';
import { type Control, useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, Disclosure, Row, Text } from '@/components';
import { ChipsField, DateInput, GoalField, SwitchField, TextField } from '@/components/form';
import { useToday } from '@/hooks/useClock';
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

function SampleDate({ control }: Pick<UploadExtrasProps, 'control'>): ReactElement {
  const today = useToday();
  const { field: date, fieldState } = useController({ control, name: 'sampleDate' });
  return (
    <Row wrap align="flex-end">
      <View style={styles.date}>
        <DateInput
          label="Sample date"
          value={date.value}
          onChange={date.onChange}
          max={today}
          error={fieldState.error?.message}
        />
      </View>
      <View style={styles.asPrinted}>
        <Chip
          role="checkbox"
          label="As printed"
          icon={date.value === null ? 'checkmark' : undefined}
          selected={date.value === null}
          onPress={() => date.onChange(null)}
        />
      </View>
    </Row>
  );
}

export function UploadExtras({ control, offersSharing }: UploadExtrasProps): ReactElement {
  const { errors } = useFormState({ control });
  const hasSeveralFiles = useWatch({ control, name: 'files' }).length > 1;
  const { sex } = useHealthProfile();
  return (
    <Disclosure
      title="Add details"
      summary={`Optional: sample date, fasting, ${offersSharing ? 'sharing, ' : ''}comment, goal`}
      forceOpen={Boolean(errors.comment ?? errors.sampleDate)}
    >
      {hasSeveralFiles && (
        <Text variant="caption">Your answers count for every report among these files.</Text>
      )}
      <SampleDate control={control} />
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

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 170 }, asPrinted: { paddingBottom: 7 } });
