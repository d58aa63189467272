import type { Course } from '@steadwell/domain/plan';
import { requiredText } from '@steadwell/domain/records';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Sheet } from '@/components';
import { SubmitButton, TextField } from '@/components/form';
import { useEditForm } from '@/hooks/useEditor';

import { takeAsNeeded } from './decide';

export const amountTakenSchema = requiredText(120, 'Enter the amount that you took.');
const schema = z.object({ amount: amountTakenSchema });

interface AmountSheetProps {
  readonly course: Course;
  readonly onClose: () => void;
}

/** Logs a dose of a medicine that is taken as needed, in an amount that differs each time. */
export function AmountSheet({ course, onClose }: AmountSheetProps): ReactElement {
  const { id, title, details } = course.item;
  const { form, submission } = useEditForm({
    name: `dose/${id}`,
    schema,
    start: { amount: '' },
    record: null,
    async save({ amount }): Promise<void> {
      onClose();
      await takeAsNeeded(course, amount);
    },
  });
  return (
    <Sheet visible title={title} onClose={onClose} footer={<SubmitButton submission={submission} />}>
      <TextField
        control={form.control}
        name="amount"
        label="Amount taken"
        hint={details ?? undefined}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </Sheet>
  );
}
