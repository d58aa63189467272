import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Sheet } from '@/components';
import { SubmitButton } from '@/components/form';
import { useBrowserExitGuard } from '@/hooks/useBrowserExitGuard';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import type { EditForm } from '@/hooks/useEditor';
import { useKeys } from './useKeys';

interface EditSheetProps<Values extends FieldValues, Output> {
  readonly title: string;
  readonly submitLabel?: string;
  readonly editor: EditForm<Values, Output>;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A failed save keeps what was typed, and closing with edits asks first. */
export function EditSheet<Values extends FieldValues, Output>(
  props: EditSheetProps<Values, Output>,
): ReactElement {
  const { title, submitLabel, editor, onClose, children } = props;
  const { isDirty } = editor.form.formState;
  useBrowserExitGuard(isDirty, confirmDiscard);
  useKeys(({ key }) => (key === 'Mod+Enter' ? editor.submission.submit : undefined));

  async function close(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={close}
      footer={<SubmitButton submission={editor.submission} label={submitLabel} />}
    >
      {children}
    </Sheet>
  );
}
