import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@steadwell/domain/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Column, Text } from '@/components';
import { SubmitButton, TextField } from '@/components/form';
import { isRefusal } from '@/core/errors';
import { useSubmit } from '@/hooks/useSubmit';
import { useClinic } from '@/state/access';
import { requestCode } from '@/state/session';

interface AddressStepProps {
  readonly initialEmail: string;
  readonly onSent: (email: string, needsLongCode: boolean) => void;
}

export function AddressStep({ initialEmail, onSent }: AddressStepProps): ReactElement {
  const isByInvitation = useClinic()?.signUp === 'invited';
  const form = useForm({ resolver: zodResolver(codeRequestSchema), defaultValues: { email: initialEmail } });
  const submission = useSubmit(form, async ({ email }) => {
    try {
      await requestCode(email);
      onSent(email, false);
    } catch (error) {
      if (!isRefusal(error, 'too_many_codes')) throw error;
      onSent(email, true);
    }
  });

  return (
    <Column>
      <TextField
        control={form.control}
        name="email"
        label="E-mail address"
        placeholder="name@example.org"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Send code" submission={submission} />
      <Text variant="caption" align="center">
        There is no password. If you are new,{' '}
        {isByInvitation
          ? 'use the address that your clinic invited.'
          : 'your first code creates your account.'}
      </Text>
    </Column>
  );
}
