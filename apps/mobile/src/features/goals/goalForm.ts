import { type CalendarDate, type GoalDraft, goalDraftSchema, type GoalKind } from '@steadwell/domain/records';
import { optionalTypedNumber } from '@steadwell/domain/text';

import { formSchema } from '@/core/formSchema';

interface GoalValues {
  title: string;
  kind: GoalKind;
  targetValue: string;
  targetMetric: string;
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
}

export function goalValues({
  title,
  kind,
  targetValue,
  targetMetric,
  startDate,
  endDate,
}: GoalDraft): GoalValues {
  return {
    title,
    kind,
    targetValue: String(targetValue ?? ''),
    targetMetric: kind === 'weight' ? '' : (targetMetric ?? ''),
    startDate,
    endDate: endDate ?? null,
  };
}

export const goalFormSchema = formSchema((values: GoalValues, read) =>
  read(goalDraftSchema, {
    ...values,
    targetValue: read(optionalTypedNumber, values.targetValue, 'targetValue'),
    targetMetric: values.kind === 'weight' ? 'weight' : values.targetMetric.trim() || null,
  }),
);
