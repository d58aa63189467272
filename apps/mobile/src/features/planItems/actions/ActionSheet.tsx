import { zodResolver } from '@hookform/resolvers/zod';
import { type Action, canBeDone, type Decision, likelyDoneAt } from '@steadwell/domain/plan';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, ListRow, Sheet } from '@/components';
import { DateField, TimeField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import { formatDay } from '@/core/format';
import { formSchema } from '@/core/formSchema';
import {
  LogMeasurementSheet,
  type MomentValues,
  momentValues,
  pastMomentSchema,
} from '@/features/measurements';
import { useToday } from '@/hooks/useClock';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { usePlanClock } from '@/hooks/usePlanClock';
import { useRevalidation } from '@/hooks/useRevalidation';
import { writeContext } from '@/state/plan';

import { doneWord, ITEM_TYPE_ICONS } from '../looks';
import { decide } from './decide';
import { StatusBadge } from './StatusBadge';

interface ActionSheetProps {
  readonly action: Action;
  readonly onClose: () => void;
  readonly onOpenItem?: () => void;
}

/** All that can be said of one action: done and when, skipped, or neither. */
export function ActionSheet({ action, onClose, onOpenItem }: ActionSheetProps): ReactElement {
  const { item, status, zone, asNeeded } = action;
  const today = useToday();
  const isDoable = canBeDone(action, usePlanClock());
  const [isLogging, setIsLogging] = useState(false);
  const [offeredAt] = useState(() => new Date(action.doneAt ?? likelyDoneAt(action, writeContext())));
  const form = useForm({
    defaultValues: momentValues(offeredAt, zone),
    resolver: zodResolver(
      formSchema((values: MomentValues, read) => read(pastMomentSchema(offeredAt, zone), values)),
    ),
  });
  const { isDirty } = form.formState;
  useRevalidation(form);
  const done = doneWord(item).toLowerCase();
  const needsReading = item.type === 'measurement' && status !== 'done';
  const asksForTime = isDoable && !needsReading;

  function settle(decision: Decision, doneAt?: Date): void {
    onClose();
    decide([action], decision, doneAt);
  }

  async function leave(next: () => void): Promise<void> {
    if (!isDirty || (await confirmDiscard())) next();
  }

  if (isLogging) return <LogMeasurementSheet action={action} onClose={onClose} />;

  const footer = (
    <>
      {isDoable && needsReading && <Button label="Log measurement" onPress={() => setIsLogging(true)} />}
      {asksForTime && (
        <Button
          label={status === 'done' ? 'Save time' : `Mark as ${done}`}
          onPress={form.handleSubmit((doneAt) => settle('done', doneAt))}
        />
      )}
      {status !== 'skipped' && !asNeeded && (
        <Button
          label={status === 'pending' ? 'Skip' : 'Mark as skipped'}
          variant="tinted"
          onPress={() => settle('skipped')}
        />
      )}
      {status === 'skipped' && (
        <Button label="Undo skip" variant="tinted" onPress={() => settle('pending')} />
      )}
      {status === 'done' && (
        <Button label={`Mark as not ${done}`} variant="plain" onPress={() => settle('pending')} />
      )}
    </>
  );
  return (
    <Sheet visible title={item.title} onClose={() => leave(onClose)} footer={footer}>
      <ListRow
        card
        icon={ITEM_TYPE_ICONS[item.type]}
        title={asNeeded ? 'As needed' : `${formatDay(action.day, today)}, ${action.time}`}
        subtitle={action.dose}
        value={onOpenItem && 'Details'}
        onPress={onOpenItem && (() => leave(onOpenItem))}
      >
        {status !== 'pending' && <StatusBadge action={action} />}
      </ListRow>
      {asksForTime && (
        <FieldPair>
          <DateField control={form.control} name="date" label={`Date ${done}`} max={today} />
          <TimeField control={form.control} name="time" label={`Time ${done}`} />
        </FieldPair>
      )}
    </Sheet>
  );
}
