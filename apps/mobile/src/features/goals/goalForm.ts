import {
  type CalendarDate,
  type GoalDraft,
  goalDraftSchema,
  type GoalKind,
  targetWeightSchema,
} from '@steadwell/domain/records';
import {
  optionalTypedNumber,
  type QuantityInput,
  quantityInput,
  typedQuantity,
  withDecimalMark,
} from '@steadwell/domain/text';

import { formSchema } from '@/core/formSchema';

interface GoalValues {
  title: string;
  kind: GoalKind;
  targetWeight: QuantityInput;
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
    targetWeight: quantityInput('weight', (kind === 'weight' && targetValue) || null),
    targetValue:
      kind !== 'weight' && typeof targetValue === 'number' ? withDecimalMark(String(targetValue)) : '',
    targetMetric: kind === 'weight' ? '' : (targetMetric ?? ''),
    startDate,
    endDate: endDate ?? null,
  };
}

export const goalFormSchema = formSchema((values: GoalValues, read) => {
  const isWeight = values.kind === 'weight';
  // The goal's own rules speak of `targetValue`, which for a weight is shown as another field.
  const targetValue = isWeight
    ? read(typedQuantity.pipe(targetWeightSchema), values.targetWeight, 'targetWeight')
    : read(optionalTypedNumber, values.targetValue, 'targetValue');
  return read(goalDraftSchema, {
    ...values,
    targetValue,
    targetMetric: isWeight ? 'weight' : values.targetMetric.trim() || null,
  });
});
