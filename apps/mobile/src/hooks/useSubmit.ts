import { useRef, useState } from 'react';
import { type FieldErrors, type FieldValues, get, type UseFormReturn } from 'react-hook-form';

import { describeError } from '@/core/errors';

export interface Submission {
  readonly submit: () => void;
  readonly isBusy: boolean;
  /** Why the last attempt failed, in words for the user. */
  readonly failure: string | null;
}

const IDLE: Omit<Submission, 'submit'> = { isBusy: false, failure: null };

/** Validates a form and runs `save`, one attempt at a time. A failure leaves the typed values in place. */
export function useSubmit<Values extends FieldValues, Output>(
  form: Pick<UseFormReturn<Values, unknown, Output>, 'handleSubmit' | 'formState'>,
  save: (values: Output) => Promise<void>,
): Submission {
  const [state, setState] = useState(IDLE);
  const [needsPointer, setNeedsPointer] = useState(false);
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  // The Enter key can come again before the button is drawn as busy.
  const isSaving = useRef(false);

  async function attempt(values: Output): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    setState({ isBusy: true, failure: null });
    const failure = await save(values).then(() => null, describeError);
    setState({ isBusy: false, failure });
    isSaving.current = false;
  }

  // A wrong text field takes the focus and so comes into view. Any other may be scrolled out of sight.
  function pointAt(errors: FieldErrors): void {
    setState(IDLE);
    setNeedsPointer(!Object.values(errors).some((error) => get(error, 'ref.focus')));
  }

  return {
    isBusy: state.isBusy,
    failure: needsPointer && hasErrors ? 'Not saved yet. Check the marked fields.' : state.failure,
    submit: () => void form.handleSubmit(attempt, pointAt)(),
  };
}
