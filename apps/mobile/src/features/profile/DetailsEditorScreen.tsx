import { zodResolver } from '@hookform/resolvers/zod';
import { SEXES } from '@steadwell/domain/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { optionsOf, Screen } from '@/components';
import { ChipsField, DateField, NumberField, SubmitButton } from '@/components/form';
import { goBack } from '@/core/navigation';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { updateProfile, useSession } from '@/state/session';

import { detailsFormSchema, EARLIEST_BIRTH_DATE } from './detailsForm';
import { SEX_LABELS } from './sexes';

const SEX_OPTIONS = [...optionsOf(SEXES, SEX_LABELS), { value: null, label: 'Not set' }];

export function DetailsEditorScreen(): ReactElement {
  const profile = useSession((session) => session.profile);
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(detailsFormSchema),
    defaultValues: {
      sex: profile?.sex ?? null,
      birthDate: profile?.birthDate ?? null,
      heightCm: String(profile?.heightCm ?? ''),
    },
  });
  const leave = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async (details) => {
    await updateProfile(details);
    leave(() => goBack('/profile'));
  });

  return (
    <Screen
      kind="editor"
      title="Your details"
      subtitle="All are optional. Sex and age help the specialist to read your lab results."
      backTo="/profile"
      footer={<SubmitButton submission={submission} />}
    >
      <ChipsField control={form.control} name="sex" label="Sex" options={SEX_OPTIONS} />
      <DateField
        control={form.control}
        name="birthDate"
        label="Birth date"
        optional
        min={EARLIEST_BIRTH_DATE}
        max={today}
      />
      <NumberField control={form.control} name="heightCm" label="Height" unit="cm" />
    </Screen>
  );
}
