import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Banner, Button, Column, Row, Text } from '@/components';
import { describeError, isRefusal } from '@/core/errors';
import { requestCode, verifyCode } from '@/state/session';

import { CodeForm } from './CodeForm';

interface CodeStepProps {
  readonly email: string;
  /** The address's limits are used up, perhaps by a stranger, so no mail has just been sent. */
  readonly startsWithLongCode: boolean;
  readonly onChangeAddress: () => void;
}

export function CodeStep({ email, startsWithLongCode, onChangeAddress }: CodeStepProps): ReactElement {
  const [needsLongCode, setNeedsLongCode] = useState(startsWithLongCode);
  const [resendCount, setResendCount] = useState(0);

  function noticeLimit(error: unknown): never {
    if (isRefusal(error, 'too_many_codes')) setNeedsLongCode(true);
    throw error;
  }

  const resend = useMutation({
    mutationFn: () => requestCode(email).catch(noticeLimit),
    onSuccess: () => setResendCount((count) => count + 1),
  });

  function signIn(code: string): Promise<void> {
    resend.reset();
    return verifyCode(email, code).catch(noticeLimit);
  }

  return (
    <Column>
      {needsLongCode ? (
        <Text align="center">
          There have been too many tries for <Text weight="bold">{email}</Text>. Enter the long code at the
          end of our latest e-mail. If it has none, tap Resend.
        </Text>
      ) : (
        <Text align="center">
          We sent six digits to <Text weight="bold">{email}</Text>. They work for 10 minutes.
        </Text>
      )}
      <CodeForm
        key={resendCount}
        submitLabel="Sign in"
        letterCodeLabel={needsLongCode ? 'Long code' : undefined}
        onCode={signIn}
      />
      {resend.isSuccess && <Banner tone="good" message="A new code is on its way." />}
      {resend.isError && <Banner tone="error" message={describeError(resend.error)} />}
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
