import { adviceOn, metricOfItem, type Series } from '@steadwell/domain/measurements';
import { type Action, likelyDoneAt } from '@steadwell/domain/plan';
import { type Measurement, type Reading, standardReading } from '@steadwell/domain/records';
import { foldText } from '@steadwell/domain/text';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button, confirm, Sheet, Text } from '@/components';
import { ChipsField, DateField, NumberField, SubmitButton, TextField, TimeField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import { attempt } from '@/components/overlay/attempt';
import { dotted } from '@/core/format';
import { newId } from '@/core/ids';
import { useCircumstances } from '@/hooks/useCircumstances';
import { useToday, useZone } from '@/hooks/useClock';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { useEditForm } from '@/hooks/useEditor';
import { writeContext } from '@/state/plan';
import { deleteReading, logReading } from '@/state/planAnswers';
import { saveChanges } from '@/state/records';

import { ReadingAdvice } from './ReadingAdvice';
import { ReadingFields } from './ReadingFields';
import { hasTyped, METRIC_OPTIONS, readingFormSchema, readingValues, type TimedReading } from './readingForm';

/** Without their icons, the metrics leave room for the fields. */
const METRIC_CHIPS = METRIC_OPTIONS.map(({ value, label }) => ({ value, label }));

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
  readonly onSaved: (reading: TimedReading) => void;
  readonly onClose: () => void;
}

function startingReading(
  { action, editing, metric }: LogRequest,
  known: readonly Series[],
): Partial<Reading> {
  if (editing) return standardReading(editing);
  const asked = action ? metricOfItem(action.item) : metric;
  const earlier = known.filter((series) => foldText(series.metric) === foldText(asked ?? ''));
  // With two units in use, a guess could file a value under the wrong one.
  return { metric: asked, unit: earlier.length === 1 ? earlier[0]?.unit : undefined };
}

function startingMoment({ action, editing }: LogRequest): Date {
  if (editing) return new Date(editing.takenAt);
  return action ? likelyDoneAt(action, writeContext()) : new Date();
}

function saveNew({ action, goalId }: LogRequest, reading: TimedReading): Promise<void> {
  return logReading({ ...reading, id: newId(), goalId }, action);
}

/** The record may hold another unit than the form, so a new value never goes without its own. */
function saveEdit(
  { metric, unit, meal }: Reading,
  edit: Partial<TimedReading>,
  seen: Measurement,
): Promise<void> {
  return saveChanges([
    { kind: 'measurements', seen, edit: 'value' in edit ? { ...edit, metric, unit, meal } : edit },
  ]);
}

export function ReadingSheet({ request, known, onSaved, onClose }: ReadingSheetProps): ReactElement {
  const { action, editing } = request;
  const zone = useZone();
  const today = useToday();
  const [offeredAt] = useState(() => startingMoment(request));
  const schema = readingFormSchema(offeredAt, zone);
  const { form, submission } = useEditForm({
    name: `reading/${editing?.id ?? action?.id ?? 'new'}`,
    schema,
    start: readingValues(startingReading(request, known), offeredAt, zone),
    record: editing,
    async save(reading, { edit, seen }) {
      await (seen ? saveEdit(reading, edit, seen) : saveNew(request, reading));
      onSaved(reading);
    },
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const circumstances = useCircumstances();
  const values = useWatch({ control });
  const isPressure = values.choice === 'blood_pressure';
  // A single figure is judged once it is saved: on the way to 105 it would be a dangerous 10.
  const typed = isPressure && schema.safeParse({ ...values, pulse: '' }).data;
  const isOpenChoice = !action && !editing;

  async function close(): Promise<void> {
    const isChanged = editing ? isDirty : hasTyped(form.getValues());
    if (!isChanged || (await confirmDiscard())) onClose();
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
      {isOpenChoice && <ChipsField control={control} name="choice" label="Metric" options={METRIC_CHIPS} />}
      <ReadingFields form={form} known={isOpenChoice ? known : []} autoFocus={Boolean(action)} />
      {typed && <ReadingAdvice advised={adviceOn(typed, circumstances)} />}
      <FieldPair minWidth={120}>
        {isPressure && (
          <NumberField control={control} name="pulse" label="Pulse (optional)" unit="bpm" integer />
        )}
        <TextField control={control} name="note" label="Note (optional)" />
      </FieldPair>
      <FieldPair>
        <DateField control={control} name="date" label="Date" max={today} />
        <TimeField control={control} name="time" label="Time" />
      </FieldPair>
    </Sheet>
  );
}
