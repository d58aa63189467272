import { CONDITION_LABELS, SEXES } from '@steadwell/domain/records';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card, Disclosure, optionsOf, Screen } from '@/components';
import {
  ChipsField,
  DateField,
  MultiChipsField,
  QuantityField,
  SubmitButton,
  SwitchField,
  TextField,
} from '@/components/form';
import { dotted, formatDate } from '@/core/format';
import { goBack } from '@/core/navigation';
import { EARLIEST_DATE } from '@/core/pastDate';
import { useToday } from '@/hooks/useClock';
import { useEditor } from '@/hooks/useEditor';
import { editProfile, useHealthProfile } from '@/state/profile';

import { detailsFormSchema, detailValues } from './detailsForm';
import { SEX_LABELS } from './sexes';

const SEX_OPTIONS = [...optionsOf(SEXES, SEX_LABELS), { value: null, label: 'Not set' }];
const CONDITION_OPTIONS = Object.entries(CONDITION_LABELS).map(([value, label]) => ({ value, label }));

export function DetailsEditorScreen(): ReactElement {
  const profile = useHealthProfile();
  const today = useToday();
  const { form, submission, leave } = useEditor({
    name: 'profile',
    schema: detailsFormSchema,
    start: detailValues(profile),
    record: profile,
    async save(_values, { edit, seen }) {
      await editProfile(edit, seen);
      leave(() => goBack('/profile'));
    },
  });
  const { control } = form;
  const { errors } = form.formState;
  const [sex, dueDate, name, phone] = useWatch({ control, name: ['sex', 'dueDate', 'name', 'phone'] });

  return (
    <Screen
      kind="editor"
      title="Health profile"
      subtitle="All of it is optional. It helps to explain your lab results."
      backTo="/profile"
      footer={<SubmitButton submission={submission} />}
    >
      <ChipsField control={control} name="sex" label="Sex" options={SEX_OPTIONS} />
      <DateField
        control={control}
        name="birthDate"
        label="Birth date"
        optional
        min={EARLIEST_DATE}
        max={today}
      />
      <QuantityField control={control} name="heightCm" label="Height" />
      <MultiChipsField control={control} name="conditions" label="Conditions" options={CONDITION_OPTIONS} />
      <TextField
        control={control}
        name="otherConditions"
        label="Other conditions"
        multiline
        style={TWO_LINES}
      />
      <TextField control={control} name="allergies" label="Allergies" multiline style={TWO_LINES} />
      {(sex !== 'male' || dueDate !== null) && (
        <Disclosure
          title="Pregnancy"
          summary={dueDate ? `Due date ${formatDate(dueDate)}` : 'If you are pregnant, or recently were'}
          forceOpen={Boolean(errors.dueDate ?? errors.endedOn)}
        >
          <DateField control={control} name="dueDate" label="Due date" hint="An estimate will do" optional />
          {dueDate !== null && (
            <DateField
              control={control}
              name="endedOn"
              label="Ended on"
              hint="Leave this empty while you are pregnant"
              optional
              max={today}
            />
          )}
        </Disclosure>
      )}
      <Disclosure
        title="Name and phone"
        summary={dotted(name, phone) || 'For your reports, and a call about an urgent result'}
        forceOpen={Boolean(errors.name ?? errors.phone)}
      >
        <TextField control={control} name="name" label="Name" autoComplete="name" autoCapitalize="words" />
        <TextField
          control={control}
          name="phone"
          label="Phone number"
          autoComplete="tel"
          keyboardType="phone-pad"
        />
      </Disclosure>
      <Card>
        <SwitchField
          control={control}
          name="sharesWithReviewer"
          label="Share my profile and medicines"
          hint="Whoever checks your lab report sees this profile, your medicines and doses, and recent readings. Your age and sex go with a report either way."
        />
      </Card>
    </Screen>
  );
}

const TWO_LINES = { minHeight: 56 };
