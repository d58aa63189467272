import { type Course, refillRevision, type Supply, supplyRevision } from '@steadwell/domain/plan';
import { supplyCountSchema } from '@steadwell/domain/records';
import { typedNumber } from '@steadwell/domain/text';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { Badge, Button, Card, Column, Row, SectionLabel, Sheet, Text } from '@/components';
import { NumberField, SubmitButton } from '@/components/form';
import { formatDate } from '@/core/format';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { useEditForm } from '@/hooks/useEditor';
import { savePlanRecords, writeContext } from '@/state/plan';

import { supplyText } from '../looks';

const REFILL = { title: 'Record a refill', label: 'Amount added', revise: refillRevision };
const RECOUNT = { title: 'Recount', label: 'Amount left', revise: supplyRevision };
type Entry = typeof REFILL;

const amountSchema = z.object({ amount: typedNumber.pipe(supplyCountSchema) });

interface StockSheetProps {
  readonly course: Course;
  readonly entry: Entry;
  readonly onClose: () => void;
}

function StockSheet({ course, entry, onClose }: StockSheetProps): ReactElement {
  const { form, submission } = useEditForm({
    name: `supply/${course.item.id}/${entry.label}`,
    schema: amountSchema,
    start: { amount: '' },
    record: null,
    async save({ amount }): Promise<void> {
      await savePlanRecords({ revisions: [entry.revise(course, amount, writeContext())] });
      onClose();
    },
  });

  async function close(): Promise<void> {
    if (form.getValues('amount') === '' || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet visible title={entry.title} onClose={close} footer={<SubmitButton submission={submission} />}>
      <NumberField
        control={form.control}
        name="amount"
        label={entry.label}
        hint="Tablets, puffs or ml"
        autoFocus
      />
    </Sheet>
  );
}

export function SupplySection({
  course,
  supply,
}: {
  readonly course: Course;
  readonly supply: Supply;
}): ReactElement {
  const [entry, setEntry] = useState<Entry | null>(null);
  return (
    <>
      <SectionLabel title="Supply" />
      <Card>
        <Column gap="xs">
          {supply.low && <Badge label="Refill soon" tone="caution" icon="warning" />}
          <Text variant="heading">{supplyText(supply)}</Text>
          {supply.runsOutOn && (
            <Text variant="caption">You need more by {formatDate(supply.runsOutOn)}.</Text>
          )}
        </Column>
        <Row wrap>
          <Button compact variant="tinted" icon="add" label={REFILL.title} onPress={() => setEntry(REFILL)} />
          <Button compact variant="plain" label={RECOUNT.title} onPress={() => setEntry(RECOUNT)} />
        </Row>
      </Card>
      {entry && <StockSheet course={course} entry={entry} onClose={() => setEntry(null)} />}
    </>
  );
}
