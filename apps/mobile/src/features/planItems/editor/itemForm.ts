import { type ItemDraft, itemDraftSchema, supplyCountSchema } from '@steadwell/domain/records';
import { typedNumber } from '@steadwell/domain/text';
import type { UseFormReturn } from 'react-hook-form';

import { formSchema, type ReadPart } from '@/core/formSchema';

import { type ItemValues, metricChoiceOf, usesSupply, usesTaper } from './itemValues';

export interface ItemInput {
  draft: ItemDraft;
  /** Null asks for a new goal. */
  goalId: string | null;
  supplyCount: number | null;
}

/** What each part of the editor gets: the form, and its fields as they stand. */
export interface ItemFieldsProps {
  readonly form: UseFormReturn<ItemValues, unknown, ItemInput>;
  readonly values: ItemValues;
}

/** Anything but digits becomes NaN, which the item's schema answers with the range it allows. */
function whole(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

function rhythmOf(values: ItemValues): Partial<ItemDraft> {
  const { cycle } = values;
  switch (values.repeat) {
    case 'daily':
      return {};
    case 'once':
      return { endDate: values.startDate };
    case 'weekdays':
      return { scheduleKind: 'weekdays', weekdays: values.weekdays };
    case 'days':
      return { scheduleKind: 'interval', intervalDays: whole(values.intervalDays) };
    case 'months':
      return { scheduleKind: 'interval', intervalMonths: whole(values.intervalMonths) };
    case 'cycle':
      return { cycle: { daysOn: whole(cycle.daysOn), daysOff: whole(cycle.daysOff) } };
    case 'asNeeded':
      return { asNeeded: true, times: [], homeZone: null, reminderOn: false, reminderMinutesBefore: 0 };
  }
}

function dosingOf(values: ItemValues, read: ReadPart): Partial<ItemDraft> {
  const units = (text: string, ...path: PropertyKey[]): number | null =>
    (usesSupply(values) ? read(typedNumber, text, ...path) : null) ?? null;
  if (!usesTaper(values))
    return { details: values.details, unitsPerDose: units(values.unitsPerDose, 'unitsPerDose') };
  const taper = values.taper.map((step, index) => ({
    dose: step.dose,
    days: whole(step.days),
    units: units(step.units, 'taper', index, 'units'),
  }));
  return { taper, endDate: null };
}

function metricOf(values: ItemValues): string | null {
  if (values.type !== 'measurement') return null;
  const choice = metricChoiceOf(values);
  return choice === 'custom' ? values.metric.trim() || values.title : choice;
}

export const itemFormSchema = formSchema((values: ItemValues, read): ItemInput | undefined => {
  const { type, title, times, startDate, endDate, reminderOn, goalId } = values;
  const draft = read(itemDraftSchema, {
    type,
    title,
    metric: metricOf(values),
    scheduleKind: 'daily',
    times,
    startDate,
    endDate,
    reminderOn,
    reminderMinutesBefore: reminderOn ? whole(values.reminderMinutesBefore || '0') : 0,
    homeZone: values.staysOnHomeClock ? values.homeZone : null,
    ...dosingOf(values, read),
    ...rhythmOf(values),
  });
  const count = usesSupply(values)
    ? read(typedNumber.pipe(supplyCountSchema), values.supplyCount, 'supplyCount')
    : null;
  return draft && { draft, goalId, supplyCount: count ?? null };
});
