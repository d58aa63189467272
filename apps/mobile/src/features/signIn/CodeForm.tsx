import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_DIGITS, isLetterCode, typedCodeSchema } from '@steadwell/domain/api';
import { type ReactElement, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { fonts, scaled } from '@/components';
import { SubmitButton } from '@/components/form';
import { TextBox } from '@/components/form/TextBox';
import { describeError, isRefusal } from '@/core/errors';
import { useSubmit } from '@/hooks/useSubmit';

function isDigitCode(code = ''): boolean {
  return code.length === CODE_DIGITS && /^\d+$/.test(code);
}

interface CodeFormProps {
  readonly submitLabel: string;
  /** The name of the code of letters that is now asked for in place of the digits. */
  readonly letterCodeLabel?: string;
  readonly onCode: (code: string) => Promise<void>;
}

/** Takes six digits, and sends them as the last one is typed. */
export function CodeForm({ submitLabel, letterCodeLabel, onCode }: CodeFormProps): ReactElement {
  const wanted = letterCodeLabel ? 'Enter all sixteen letters.' : 'Enter all six digits.';
  const schema = z.object({
    code: typedCodeSchema.catch('').refine((code) => isDigitCode(code) || isLetterCode(code), wanted),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { ref, value, onChange } = field;
  // Habit presses Enter after the last digit.
  const isAccepted = useRef(false);

  const submission = useSubmit(form, async ({ code }) => {
    try {
      if (!isAccepted.current) await onCode(code);
      isAccepted.current = true;
    } catch (error) {
      if (!isRefusal(error, 'code_wrong', 'code_expired', 'code_used', 'code_locked', 'authenticator_wrong'))
        throw error;
      form.setError('code', { message: describeError(error) }, { shouldFocus: true });
    }
  });

  function type(typed: string): void {
    onChange(typed);
    if (isDigitCode(typedCodeSchema.safeParse(typed).data)) submission.submit();
  }

  return (
    <>
      <TextBox
        ref={ref}
        label={letterCodeLabel ?? 'Code'}
        value={String(value)}
        onChange={type}
        error={fieldState.error?.message}
        inputMode={letterCodeLabel ? 'text' : 'numeric'}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submission.submit}
        style={[styles.code, letterCodeLabel ? styles.letters : styles.digits]}
      />
      <SubmitButton label={submitLabel} submission={submission} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 60, fontFamily: fonts.bold, textAlign: 'center' },
  digits: { fontSize: scaled(28), letterSpacing: 8 },
  letters: { fontSize: scaled(20), letterSpacing: 1 },
});
