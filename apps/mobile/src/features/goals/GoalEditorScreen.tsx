import { createGoal, GOAL_KIND_LABELS } from '@steadwell/domain/goals';
import { type Goal, GOAL_KINDS, GOAL_TITLE_MAX_LENGTH, type GoalDraft } from '@steadwell/domain/records';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Disclosure, Screen } from '@/components';
import { ChipsField, DateField, NumberField, SubmitButton, TextField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import { QuantityField } from '@/components/form/QuantityField';
import { goBack } from '@/core/navigation';
import { useToday } from '@/hooks/useClock';
import { useEditor } from '@/hooks/useEditor';
import { writeContext } from '@/state/plan';
import { saveChanges, useRecord } from '@/state/records';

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
  const { form, submission, leave } = useEditor({
    name: `goal/${edited?.id ?? 'new'}`,
    schema: goalFormSchema,
    start: goalValues(start),
    record: edited,
    async save(draft, { edit, seen }): Promise<void> {
      const goal = seen ?? createGoal({ ...start, ...draft }, [], writeContext()).goal;
      await saveChanges([seen ? { kind: 'goals', edit, seen } : { kind: 'goals', save: goal }]);
      leave(() => (seen ? goBack(`/goal/${goal.id}`) : router.replace(`/goal/${goal.id}`)));
    },
  });
  const { control } = form;
  const { errors } = form.formState;
  const [kind, startDate, endDate] = useWatch({ control, name: ['kind', 'startDate', 'endDate'] });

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
        <QuantityField
          control={control}
          name="targetWeight"
          label="Target weight"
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
