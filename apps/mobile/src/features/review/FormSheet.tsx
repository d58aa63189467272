import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { Sheet } from '@/components';
import { SubmitButton } from '@/components/form';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { useBrowserExitGuard } from '@/hooks/useBrowserExitGuard';

interface FormSheetProps<Values extends FieldValues, Output> {
  readonly title: string;
  readonly submitLabel?: string;
  readonly form: UseFormReturn<Values, unknown, Output>;
  readonly onSave: (values: Output) => Promise<void>;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** Closes once its form is saved. A failed save keeps what was typed, and closing with edits asks first. */
export function FormSheet<Values extends FieldValues, Output>(
  props: FormSheetProps<Values, Output>,
): ReactElement {
  const { title, submitLabel, form, onSave, onClose, children } = props;
  const { isDirty } = form.formState;
  const submission = useSubmit(form, (values) => onSave(values).then(onClose));
  useBrowserExitGuard(isDirty, confirmDiscard);

  async function close(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={close}
      footer={<SubmitButton submission={submission} label={submitLabel} />}
    >
      {children}
    </Sheet>
  );
}
