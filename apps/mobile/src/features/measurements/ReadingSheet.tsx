import { zodResolver } from '@hookform/resolvers/zod';
import { isPressureCrisis, metricOfItem, type Series } from '@steadwell/domain/measurements';
import { type Action, decisionRecord, likelyDoneAt } from '@steadwell/domain/plan';
import type { Measurement, Reading } from '@steadwell/domain/records';
import { foldText } from '@steadwell/domain/text';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button, confirm, Sheet, Text } from '@/components';
import { ChipsField, DateField, SubmitButton, TimeField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import { attempt } from '@/components/overlay/attempt';
import { dotted } from '@/core/format';
import { newId } from '@/core/ids';
import { useToday, useZone } from '@/hooks/useClock';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { useRevalidation } from '@/hooks/useRevalidation';
import { useSubmit } from '@/hooks/useSubmit';
import { deleteReading, savePlanRecords, writeContext } from '@/state/plan';

import { CrisisAdvice } from './CrisisAdvice';
import { ReadingFields } from './ReadingFields';
import { METRIC_OPTIONS, readingFormSchema, readingValues, type TimedReading } from './readingForm';

/** What the sheet was opened for. With none of these it logs an unplanned reading. */
export interface LogRequest {
  /** The plan action that the reading completes. */
  readonly action?: Action;
  readonly editing?: Measurement;
  readonly metric?: string;
  readonly goalId?: string;
}

interface ReadingSheetProps {
  readonly request: LogRequest;
  readonly known: readonly Series[];
  readonly onSaved: (reading: Reading) => void;
  readonly onClose: () => void;
}

function startingReading(
  { action, editing, metric }: LogRequest,
  known: readonly Series[],
): Partial<Reading> {
  const asked = action ? metricOfItem(action.item) : metric;
  const earlier = known.filter((series) => foldText(series.metric) === foldText(asked ?? ''));
  // With two units in use, a guess could file a value under the wrong one.
  return editing ?? { metric: asked, unit: earlier.length === 1 ? earlier[0]?.unit : undefined };
}

function startingMoment({ action, editing }: LogRequest): Date {
  if (editing) return new Date(editing.takenAt);
  return action ? likelyDoneAt(action, writeContext()) : new Date();
}

function save({ action, editing, goalId }: LogRequest, { reading, takenAt }: TimedReading): Promise<void> {
  const identity = editing ?? { id: newId(), goalId: action?.item.goalId ?? goalId, actionId: action?.id };
  return savePlanRecords({
    measurements: [{ ...identity, ...reading, takenAt: takenAt.toISOString() }],
    actions: action ? [decisionRecord(action, 'done', new Date(), takenAt)] : [],
  });
}

export function ReadingSheet({ request, known, onSaved, onClose }: ReadingSheetProps): ReactElement {
  const { action, editing } = request;
  const zone = useZone();
  const today = useToday();
  const [offeredAt] = useState(() => startingMoment(request));
  const schema = readingFormSchema(offeredAt, zone);
  const form = useForm({
    defaultValues: readingValues(startingReading(request, known), offeredAt, zone),
    resolver: zodResolver(schema),
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const typed = schema.safeParse(useWatch({ control })).data?.reading;
  const isOpenChoice = !action && !editing;
  useRevalidation(form);
  const submission = useSubmit(form, async (timed) => {
    await save(request, timed);
    onSaved(timed.reading);
  });

  async function close(): Promise<void> {
    const hasTyped = editing ? isDirty : form.getValues(['value', 'value2']).some(Boolean);
    if (!hasTyped || (await confirmDiscard())) onClose();
  }

  async function remove(reading: Measurement): Promise<void> {
    const isSure = await confirm({
      title: 'Delete this reading?',
      message: reading.actionId ? 'It will no longer count towards your plan.' : undefined,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isSure) return;
    onClose();
    await attempt(deleteReading(reading), 'Reading deleted');
  }

  const footer = (
    <>
      <SubmitButton submission={submission} />
      {editing && <Button label="Delete reading" variant="danger" onPress={() => remove(editing)} />}
    </>
  );
  return (
    <Sheet visible title={editing ? 'Edit reading' : 'Log measurement'} onClose={close} footer={footer}>
      {action && <Text color="textSecondary">{dotted(action.item.title, action.dose)}</Text>}
      {isOpenChoice && <ChipsField control={control} name="choice" label="Metric" options={METRIC_OPTIONS} />}
      <ReadingFields form={form} known={isOpenChoice ? known : []} autoFocus={Boolean(action)} />
      {typed && isPressureCrisis(typed) && <CrisisAdvice reading={typed} />}
      <FieldPair>
        <DateField control={control} name="date" label="Date" max={today} />
        <TimeField control={control} name="time" label="Time" />
      </FieldPair>
    </Sheet>
  );
}
