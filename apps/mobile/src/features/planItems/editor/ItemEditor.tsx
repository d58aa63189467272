import { STARTER_GOALS } from '@steadwell/domain/goals';
import { type Course, editBaseOf, type Handover, type Preview, previewOf } from '@steadwell/domain/plan';
import type { DoseChoice, Goal } from '@steadwell/domain/records';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Screen, SectionLabel, showToast } from '@/components';
import { SelectField, SubmitButton } from '@/components/form';
import { AppError } from '@/core/errors';
import { goBack } from '@/core/navigation';
import { useEditor } from '@/hooks/useEditor';
import { writeContext } from '@/state/plan';
import { askForReminderPermission } from '@/state/reminders';

import { ExtraFields } from './ExtraFields';
import { HandoverSheet } from './HandoverSheet';
import { type ItemFieldsProps, itemFormSchema } from './itemForm';
import type { ItemValues } from './itemValues';
import { isMeant, saveEditedItem, saveNewItem } from './saveItem';
import { chosenHandover, SchedulePreview } from './SchedulePreview';
import { WhatFields } from './WhatFields';
import { WhenFields } from './WhenFields';

interface ItemEditorProps {
  readonly start: ItemValues;
  readonly edited?: Course;
  /** The goals to choose from, unless the editor was opened to add to one. */
  readonly goalChoices: readonly Goal[];
}

interface Question {
  readonly preview: Preview;
  readonly answer: (handover: Handover | null) => void;
}

function GoalChoice(props: ItemFieldsProps & Omit<ItemEditorProps, 'start'>): ReactElement | null {
  const { form, values, edited, goalChoices } = props;
  const starter = STARTER_GOALS[values.type].title;
  const goals = goalChoices.filter(({ title }) => edited ?? title !== starter);
  if (goals.every((goal) => goal === edited?.goal)) return null;
  const withoutGoal = edited?.goal ? undefined : 'No goal';
  return (
    <SelectField
      control={form.control}
      name="goalId"
      label="Goal"
      noneLabel={edited ? withoutGoal : starter}
      options={goals.map(({ id, title }) => ({ value: id, label: title }))}
    />
  );
}

export function ItemEditor({ start, edited, goalChoices }: ItemEditorProps): ReactElement {
  const [choice, setChoice] = useState<DoseChoice | null>(null);
  const [question, setQuestion] = useState<Question | null>(null);
  const [record] = useState(
    () => edited && { base: editBaseOf(edited), seenDraft: itemFormSchema.safeParse(start).data?.draft },
  );

  async function ask(preview: Preview): Promise<Handover | null> {
    const handover = await new Promise<Handover | null>((answer) => setQuestion({ preview, answer }));
    setQuestion(null);
    return handover;
  }

  const { form, submission, leave } = useEditor({
    name: `item/${edited?.item.id ?? 'new'}`,
    schema: itemFormSchema,
    start,
    record,
    async save(input, { edit, seen }): Promise<void> {
      const { draft } = input;
      const preview = previewOf(draft, edited, writeContext(), seen);
      if (preview.isSetAside) {
        throw new AppError(
          'Its schedule has just been changed on another device. Close this and open it again.',
        );
      }
      if (!(await isMeant(draft, edited, preview))) return;
      const mustAsk = preview.needsAnswer && preview.others.length > 0;
      const handover = mustAsk ? await ask(preview) : chosenHandover(preview, choice);
      if (mustAsk && !handover) return;
      await (edited
        ? saveEditedItem(edited.item.id, draft, edit, { ...seen, choice: handover?.choice })
        : saveNewItem(input));
      leave(() => goBack());
      showToast(`${draft.title} ${edited ? 'saved' : 'added to your plan'}`);
      if (draft.reminderOn || input.supplyCount !== null) void askForReminderPermission();
    },
  });
  const values = useWatch({ control: form.control, compute: (all: ItemValues) => all });

  const footer = (
    <>
      <SchedulePreview
        values={values}
        edited={edited}
        options={record}
        choice={choice}
        onChoose={setChoice}
      />
      <SubmitButton submission={submission} />
    </>
  );
  return (
    <Screen kind="editor" title={edited ? 'Edit plan item' : 'Add to your plan'} footer={footer}>
      <WhatFields form={form} values={values} isNew={!edited} />
      <SectionLabel title="Schedule" />
      <WhenFields form={form} values={values} edited={edited} />
      <GoalChoice form={form} values={values} edited={edited} goalChoices={goalChoices} />
      <ExtraFields form={form} values={values} />
      {question && <HandoverSheet preview={question.preview} onAnswer={question.answer} />}
    </Screen>
  );
}
