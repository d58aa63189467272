import {
  type Action,
  amountTaken,
  canBeDone,
  type Decision,
  isMedicine,
  likelyDoneAt,
} from '@steadwell/domain/plan';
import { type ReactElement, useState } from 'react';

import { Banner, Button, ChipGroup, Disclosure, ListRow, Sheet } from '@/components';
import { DateField, TextField, TimeField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import { formatDay, formatWallTime } from '@/core/format';
import { formSchema } from '@/core/formSchema';
import {
  LogMeasurementSheet,
  type MomentValues,
  momentValues,
  pastMomentSchema,
} from '@/features/measurements';
import { useToday } from '@/hooks/useClock';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { useEditForm } from '@/hooks/useEditor';
import { usePlanClock } from '@/hooks/usePlanClock';
import { writeContext } from '@/state/plan';

import { doneWord, ITEM_TYPE_ICONS, LATE_ADVICE } from '../looks';
import { amountTakenSchema } from './AmountSheet';
import { decide } from './decide';
import { isLikelyDate } from './questions';
import { StatusBadge } from './StatusBadge';

const SKIP_REASONS = ['Side effects', 'Told not to take it', 'Ran out', 'Felt unwell', 'Not needed'].map(
  (reason) => ({
    value: reason,
    label: reason,
  }),
);

const LATENESS_NOTES = {
  late: LATE_ADVICE,
  overtaken: 'The time for this dose is over, so don’t take it now. If you took it earlier, record when.',
} as const;

interface ActionSheetProps {
  readonly action: Action;
  readonly onClose: () => void;
  readonly onOpenItem?: () => void;
}

/** All that can be said of one action: done, when and how much; skipped, and why; or neither. */
export function ActionSheet({ action, onClose, onOpenItem }: ActionSheetProps): ReactElement {
  const { item, status, zone, asNeeded, lateness } = action;
  const today = useToday();
  const isDoable = canBeDone(action, usePlanClock());
  const [isLogging, setIsLogging] = useState(false);
  const [offeredAt] = useState(() => new Date(action.doneAt ?? likelyDoneAt(action, writeContext())));
  const needsAmount = Boolean(item.asksAmount) && status !== 'done';

  function settle(decision: Decision, changed: Partial<Action> = {}, doneAt?: Date): void {
    onClose();
    void decide([{ ...action, ...changed }], decision, doneAt);
  }

  const { form, submission } = useEditForm({
    name: `action/${action.id}`,
    schema: formSchema((values: MomentValues & { amount: string }, read) => {
      const doneAt = read(pastMomentSchema(offeredAt, zone), values);
      const amount = needsAmount ? read(amountTakenSchema, values.amount, 'amount') : values.amount;
      return doneAt && amount !== undefined ? { doneAt, amount } : undefined;
    }),
    start: { ...momentValues(offeredAt, zone), amount: needsAmount ? '' : (action.dose ?? '') },
    record: null,
    async save({ doneAt, amount }): Promise<void> {
      if (doneAt === offeredAt || (await isLikelyDate(action, doneAt))) {
        settle('done', amountTaken(amount, { dose: action.dose, units: action.units }), doneAt);
      }
    },
  });
  const { isDirty } = form.formState;
  const done = doneWord(item).toLowerCase();
  const needsReading = item.type === 'measurement' && status !== 'done';
  const asksForTime = isDoable && !needsReading;

  async function leave(next: () => void): Promise<void> {
    if (!isDirty || (await confirmDiscard())) next();
  }

  if (isLogging) return <LogMeasurementSheet action={action} onClose={onClose} />;

  const footer = (
    <>
      {isDoable && needsReading && <Button label="Log measurement" onPress={() => setIsLogging(true)} />}
      {asksForTime && (
        <Button label={status === 'done' ? 'Save' : `Mark as ${done}`} onPress={submission.submit} />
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
        title={asNeeded ? 'As needed' : `${formatDay(action.day, today)}, ${formatWallTime(action.time)}`}
        subtitle={action.dose}
        value={onOpenItem && 'Details'}
        onPress={onOpenItem && (() => leave(onOpenItem))}
      >
        {status !== 'pending' && <StatusBadge action={action} />}
      </ListRow>
      {lateness && <Banner tone="caution" message={LATENESS_NOTES[lateness]} />}
      {asksForTime && isMedicine(action) && (
        <TextField
          control={form.control}
          name="amount"
          label="Amount taken"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={needsAmount}
          maxLength={500}
        />
      )}
      {asksForTime && (
        <FieldPair>
          <DateField control={form.control} name="date" label={`Date ${done}`} max={today} />
          <TimeField control={form.control} name="time" label={`Time ${done}`} />
        </FieldPair>
      )}
      {isMedicine(action) && status !== 'done' && (
        <Disclosure
          title="Give a reason for skipping"
          summary={action.skipReason ?? 'Optional'}
          initiallyOpen={status === 'skipped'}
        >
          <ChipGroup
            label="Reason"
            options={SKIP_REASONS}
            value={action.skipReason}
            onChange={(skipReason) => settle('skipped', { skipReason })}
          />
        </Disclosure>
      )}
    </Sheet>
  );
}
