import { METRIC_LABELS } from '@steadwell/domain/measurements';
import { ITEM_TYPE_LABELS } from '@steadwell/domain/plan';
import { builtInMetric, PLAN_ITEM_TYPES, type PlanItemType } from '@steadwell/domain/records';
import type { ReactElement } from 'react';

import { optionsOf } from '@/components';
import { SelectInput, TextField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import { METRIC_OPTIONS, type MetricChoice } from '@/features/measurements';

import { doseCells, usesTaper } from './doseValues';
import type { ItemFieldsProps } from './itemForm';
import { metricChoiceOf, typeDefaults } from './itemValues';
import { MedicineSuggestions } from './MedicineSuggestions';

const TYPE_OPTIONS = optionsOf(PLAN_ITEM_TYPES, ITEM_TYPE_LABELS);

const PROMPTS: Readonly<Record<PlanItemType, { title: string; details: string }>> = {
  medication: { title: 'Which medicine?', details: 'As prescribed' },
  doctor_visit: { title: 'Whom will you see?', details: 'Address, what to bring or ask' },
  examination: { title: 'Which test or scan?', details: 'Address, how to prepare' },
  measurement: { title: 'What will you measure?', details: 'How to measure' },
  exercise: { title: 'Which exercise?', details: 'How long or how many' },
  nutrition: { title: 'Which meal or rule?', details: 'What and how much' },
  habit: { title: 'What do you want to keep up?', details: 'Anything to remember' },
};

export function WhatFields({
  form,
  values,
  isNew,
}: ItemFieldsProps & { readonly isNew: boolean }): ReactElement {
  const { control, setValue, formState } = form;
  const { type, title } = values;
  const isMedicine = type === 'medication';
  const hasDetails = !usesTaper(values) && doseCells(values).length === 0;

  function changeType(next: PlanItemType | null): void {
    if (!next) return;
    setValue('type', next, { shouldDirty: true });
    if (!isNew) return;
    const [before, after] = [typeDefaults(type), typeDefaults(next)];
    for (const field of ['repeat', 'times', 'reminderMinutesBefore'] as const) {
      if (String(values[field]) === String(before[field])) setValue(field, after[field]);
    }
  }

  function changeMetric(next: MetricChoice | null): void {
    if (!next) return;
    setValue('metricChoice', next, { shouldDirty: true });
    if (title === '' || builtInMetric(title)) setValue('title', next === 'custom' ? '' : METRIC_LABELS[next]);
  }

  return (
    <>
      <TextField
        control={control}
        name="title"
        label="Name"
        placeholder={PROMPTS[type].title}
        autoFocus={isNew && title === ''}
        autoCorrect={!isMedicine}
      />
      {isMedicine && title !== formState.defaultValues?.title && (
        <MedicineSuggestions
          typed={title}
          onPick={(name) => setValue('title', name, { shouldDirty: true })}
        />
      )}
      <FieldPair>
        <SelectInput label="Type" options={TYPE_OPTIONS} value={type} onChange={changeType} />
        {isMedicine && hasDetails && (
          <TextField
            control={control}
            name="details"
            label="Dose"
            placeholder={PROMPTS[type].details}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        {type === 'measurement' && (
          <SelectInput
            label="Metric"
            options={METRIC_OPTIONS}
            value={metricChoiceOf(values)}
            onChange={changeMetric}
          />
        )}
      </FieldPair>
      {type === 'measurement' && metricChoiceOf(values) === 'custom' && (
        <TextField
          control={control}
          name="metric"
          label="What you measure"
          placeholder={title || 'Pulse, temperature…'}
        />
      )}
      {!isMedicine && hasDetails && (
        <TextField control={control} name="details" label="Details" placeholder={PROMPTS[type].details} />
      )}
    </>
  );
}
