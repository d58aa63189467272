import { unitsInWords } from '@steadwell/domain/plan';
import { type ItemDraft, itemDraftSchema, supplyCountSchema, unitsSchema } from '@steadwell/domain/records';
import { optionalTypedNumber, typedNumber } from '@steadwell/domain/text';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { formSchema, type ReadPart } from '@/core/formSchema';

import { routineOf, wholeNumberIn } from '../schedule/scheduleValues';
import { doseCells, unitsText, usesTaper } from './doseValues';
import { type ItemValues, metricChoiceOf, usesSupply } from './itemValues';

export interface ItemInput {
  draft: ItemDraft;
  goalId: string | null;
  supplyCount: number | null;
}

/** What each part of the editor gets: the form, and its fields as they stand. */
export interface ItemFieldsProps {
  readonly form: UseFormReturn<ItemValues, unknown, ItemInput>;
  readonly values: ItemValues;
}

const cellSchema = z.string().min(1, 'Enter the dose.').max(120, 'Use 120 characters or fewer.');

function dosingOf(values: ItemValues, read: ReadPart): Partial<ItemDraft> {
  /** Left out where the dose's words say the same, so that it goes on following them. */
  function unitsOf(typedDose: string): number | null {
    const dose = typedDose.trim();
    const units = usesSupply(values)
      ? read(typedNumber.pipe(unitsSchema), unitsText(values, dose), 'units')
      : null;
    return units && units !== (unitsInWords(dose) ?? 1) ? units : null;
  }

  if (usesTaper(values)) {
    const taper = values.taper.map(({ dose, days, apart }) => ({
      dose,
      days: wholeNumberIn(days),
      units: apart?.dose === dose ? apart.units : unitsOf(dose),
    }));
    return { taper, endDate: null };
  }
  const amounts = doseCells(values)
    .filter(({ dose, row, weekday, time }) => read(cellSchema, dose, 'doses', row, weekday) && time !== '')
    .map(({ dose, time, weekday }) => ({ dose, time, weekday: weekday || null, units: unitsOf(dose) }));
  const details = amounts[0]?.dose ?? values.details;
  return { details, unitsPerDose: unitsOf(details), amounts: amounts.length > 1 ? amounts : null };
}

function limitsOf({ repeat, minGapHours, maxPerDay }: ItemValues, read: ReadPart): Partial<ItemDraft> {
  if (repeat !== 'asNeeded') return {};
  return {
    minGapHours: read(optionalTypedNumber, minGapHours, 'minGapHours'),
    maxPerDay: maxPerDay.trim() === '' ? null : wholeNumberIn(maxPerDay),
  };
}

function metricOf(values: ItemValues): string | null {
  if (values.type !== 'measurement') return null;
  const choice = metricChoiceOf(values);
  return choice === 'custom' ? values.metric.trim() || values.title : choice;
}

export const itemFormSchema = formSchema((values: ItemValues, read): ItemInput | undefined => {
  const { type, title, repeat, startDate, endDate, goalId } = values;
  const draft = read(itemDraftSchema, {
    type,
    title,
    metric: metricOf(values),
    startDate,
    endDate: repeat === 'once' ? startDate : endDate,
    homeZone: values.staysOnHomeClock && repeat !== 'asNeeded' ? values.homeZone : null,
    asksAmount: type === 'medication' && values.asksAmount,
    ...routineOf(values),
    ...dosingOf(values, read),
    ...limitsOf(values, read),
  });
  const count = usesSupply(values)
    ? read(typedNumber.pipe(supplyCountSchema), values.supplyCount, 'supplyCount')
    : null;
  return draft && { draft, goalId, supplyCount: count ?? null };
});
