import { zodResolver } from '@hookform/resolvers/zod';
import { verifyRequestSchema } from '@steadwell/domain/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Banner, Button, Column, fonts, Row, Text } from '@/components';
import { SubmitButton, TextField } from '@/components/form';
import { describeError, httpStatusOf } from '@/core/errors';
import { useSubmit } from '@/hooks/useSubmit';
import { requestCode, verifyCode } from '@/state/session';

const WRONG_CODE = 'That code is wrong or has expired. Check it, or send a new one.';

const codeFormSchema = z.object({
  code: verifyRequestSchema.shape.code.regex(/^\d{6}$/, 'Enter the six digits from the e-mail.'),
});

interface CodeStepProps {
  readonly email: string;
  readonly onChangeAddress: () => void;
}

export function CodeStep({ email, onChangeAddress }: CodeStepProps): ReactElement {
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const resend = useMutation({ mutationFn: () => requestCode(email), onSuccess: () => form.reset() });
  const submission = useSubmit(form, async ({ code }) => {
    resend.reset();
    try {
      await verifyCode(email, code);
    } catch (error) {
      if (httpStatusOf(error) !== 401) throw error;
      form.setError('code', { message: WRONG_CODE }, { shouldFocus: true });
    }
  });

  return (
    <Column>
      <Text align="center">
        We sent six digits to <Text weight="bold">{email}</Text>. They work for 10 minutes.
      </Text>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submission.submit}
        style={styles.code}
      />
      {resend.isSuccess && <Banner tone="good" message="A new code is on its way." />}
      {resend.isError && <Banner tone="error" message={describeError(resend.error)} />}
      <SubmitButton label="Sign in" submission={submission} />
      <Row wrap justify="center" gap="xs">
        <Button
          label="Resend"
          variant="plain"
          compact
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button label="Change address" variant="plain" compact onPress={onChangeAddress} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 60, fontFamily: fonts.bold, fontSize: 28, letterSpacing: 8, textAlign: 'center' },
});
