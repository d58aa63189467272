import { zodResolver } from '@hookform/resolvers/zod';
import { type Course, nextActions, previewActions } from '@steadwell/domain/plan';
import type { Goal, ItemDraft } from '@steadwell/domain/records';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { confirm, Screen, SectionLabel, showToast } from '@/components';
import { SelectField, SubmitButton } from '@/components/form';
import { goBack } from '@/core/navigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRevalidation } from '@/hooks/useRevalidation';
import { useSubmit } from '@/hooks/useSubmit';
import { writeContext } from '@/state/plan';
import { askForReminderPermission } from '@/state/reminders';

import { ExtraFields, ReminderFields } from './ExtraFields';
import { itemFormSchema } from './itemForm';
import type { ItemValues } from './itemValues';
import { saveEditedItem, saveNewItem, STARTER_GOALS } from './saveItem';
import { SchedulePreview } from './SchedulePreview';
import { WhatFields } from './WhatFields';
import { WhenFields } from './WhenFields';

interface ItemEditorProps {
  readonly start: ItemValues;
  readonly edited?: Course;
  /** The goals to choose from, when the editor wasn't opened inside one. */
  readonly goalChoices?: readonly Goal[];
}

/** A mistyped year would end a medicine, or plan nothing, without anyone noticing. */
async function mayEndNow(draft: ItemDraft, edited: Course | undefined): Promise<boolean> {
  const clock = writeContext();
  const wasOver = edited && nextActions(edited, clock, 1).length === 0;
  if (draft.asNeeded || wasOver || previewActions(draft, edited, clock, 1).length > 0) return true;
  return confirm({
    title: 'Nothing will be planned',
    message: 'All of its dates and times have passed, so it will not show on Today or remind you.',
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  });
}

export function ItemEditor({ start, edited, goalChoices = [] }: ItemEditorProps): ReactElement {
  const form = useForm({ defaultValues: start, resolver: zodResolver(itemFormSchema) });
  const { isDirty } = form.formState;
  const values = useWatch({ control: form.control, compute: (all: ItemValues) => all });
  const [shownCount] = useState(start.countsSupply ? Number(start.supplyCount) : null);
  const leave = useDiscardGuard(isDirty);
  useRevalidation(form);

  const submission = useSubmit(form, async (input) => {
    const { draft } = input;
    if (!(await mayEndNow(draft, edited))) return;
    await (edited ? saveEditedItem(edited, input, shownCount) : saveNewItem(input));
    leave(() => goBack());
    showToast(`${draft.title} ${edited ? 'saved' : 'added to your plan'}`);
    if (draft.reminderOn || input.supplyCount !== null) void askForReminderPermission();
  });

  const footer = (
    <>
      <SchedulePreview values={values} edited={edited} />
      <SubmitButton submission={submission} />
    </>
  );
  return (
    <Screen kind="editor" title={edited ? 'Edit plan item' : 'Add to your plan'} footer={footer}>
      <WhatFields form={form} values={values} isNew={!edited} />
      {goalChoices.length > 0 && (
        <SelectField
          control={form.control}
          name="goalId"
          label="Goal"
          noneLabel={`New goal: ${STARTER_GOALS[values.type].title}`}
          options={goalChoices.map(({ id, title }) => ({ value: id, label: title }))}
        />
      )}
      <SectionLabel title="Schedule" />
      <WhenFields form={form} values={values} />
      {values.repeat !== 'asNeeded' && <ReminderFields form={form} values={values} />}
      <ExtraFields form={form} values={values} />
    </Screen>
  );
}
