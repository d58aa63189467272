import { zodResolver } from '@hookform/resolvers/zod';
import { createGoal, GOAL_KIND_LABELS } from '@steadwell/domain/goals';
import { type Goal, GOAL_KINDS, GOAL_TITLE_MAX_LENGTH, type GoalDraft } from '@steadwell/domain/records';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Disclosure, Screen } from '@/components';
import { ChipsField, DateField, NumberField, SubmitButton, TextField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import { goBack } from '@/core/navigation';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRevalidation } from '@/hooks/useRevalidation';
import { useSubmit } from '@/hooks/useSubmit';
import { savePlanRecords, writeContext } from '@/state/plan';
import { useRecord } from '@/state/records';

import { goalFormSchema, goalValues } from './goalForm';
import { GOAL_ICONS } from './looks';
import { MissingGoal } from './MissingGoal';

const KIND_OPTIONS = GOAL_KINDS.map((kind) => ({
  value: kind,
  label: GOAL_KIND_LABELS[kind],
  icon: GOAL_ICONS[kind],
}));

const paramsSchema = z.object({
  id: z.string().optional().catch(undefined),
  title: z
    .string()
    .overwrite((title) => title.slice(0, GOAL_TITLE_MAX_LENGTH))
    .catch(''),
  kind: z.enum(GOAL_KINDS).catch('treatment'),
  trendKey: z.string().optional().catch(undefined),
});

function GoalEditor({
  start,
  edited,
}: {
  readonly start: GoalDraft;
  readonly edited: Goal | undefined;
}): ReactElement {
  const form = useForm({ defaultValues: goalValues(start), resolver: zodResolver(goalFormSchema) });
  const { control } = form;
  const { isDirty, errors } = form.formState;
  const [kind, startDate, endDate] = useWatch({ control, name: ['kind', 'startDate', 'endDate'] });
  const leave = useDiscardGuard(isDirty);
  useRevalidation(form);

  const submission = useSubmit(form, async (draft) => {
    const goal = edited
      ? { ...edited, ...draft }
      : createGoal({ ...start, ...draft }, [], writeContext()).goal;
    await savePlanRecords({ goals: [goal] });
    leave(() => (edited ? goBack(`/goal/${goal.id}`) : router.replace(`/goal/${goal.id}`)));
  });

  return (
    <Screen
      kind="editor"
      title={edited ? 'Edit goal' : 'New goal'}
      backTo="/goals"
      footer={<SubmitButton submission={submission} />}
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What do you want to achieve?"
        autoFocus={start.title === ''}
      />
      <ChipsField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
      {kind === 'weight' && (
        <NumberField
          control={control}
          name="targetValue"
          label="Target weight"
          unit="kg"
          hint="Progress counts from the first weight that you log."
        />
      )}
      <FieldPair minWidth={endDate ? 190 : undefined}>
        <DateField control={control} name="startDate" label="Start date" />
        <DateField
          control={control}
          name="endDate"
          label="End date"
          hint="Optional"
          optional
          min={startDate}
        />
      </FieldPair>
      {kind !== 'weight' && (
        <Disclosure
          title="Set a target"
          summary="Optional: a figure to aim for"
          initiallyOpen={typeof start.targetValue === 'number'}
          forceOpen={Boolean(errors.targetValue ?? errors.targetMetric)}
        >
          <FieldPair>
            <NumberField control={control} name="targetValue" label="Target" />
            <TextField
              control={control}
              name="targetMetric"
              label="Measured in"
              placeholder="steps a day"
              autoCapitalize="none"
            />
          </FieldPair>
        </Disclosure>
      )}
    </Screen>
  );
}

export function GoalEditorScreen(): ReactElement {
  const { id, ...prefilled } = paramsSchema.parse(useLocalSearchParams());
  const startDate = useToday();
  const { record: goal } = useRecord('goals', id);
  if (id && !goal) return <MissingGoal />;
  return <GoalEditor start={goal ?? { ...prefilled, startDate }} edited={goal} />;
}
