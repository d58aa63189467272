import { isOutOfRange, isSameDay, resultLabel } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';

import { Banner, Card, Text } from '@/components';
import { formatDate, formatList } from '@/core/format';

import { type BatchReport, summariseBatch } from './batchSummary';

interface BatchSummaryCardProps {
  readonly reports: readonly BatchReport[];
  /** Leads to the report that sets the urgency. */
  readonly onOpen?: (id: string) => void;
}

/** The reviewer approves, and the patient reads, this same card. */
export function BatchSummaryCard({ reports, onOpen }: BatchSummaryCardProps): ReactElement {
  const { mostUrgent, text, newest } = summariseBatch(reports);
  const flagged = newest
    .filter(({ row }) => isOutOfRange(row))
    .map(({ row, report }) => `${row.name} ${resultLabel(row)} (${formatDate(report.sampleDate)})`);
  return (
    <Card role="group" aria-label="Summary">
      <Text variant="overline" role="heading">
        Summary
      </Text>
      {mostUrgent?.advice !== undefined && (
        <Banner
          tone={isSameDay(mostUrgent.urgency) ? 'error' : 'info'}
          message={mostUrgent.advice}
          action={
            onOpen && {
              label: `Open the report of ${formatDate(mostUrgent.sampleDate)}`,
              onPress: () => onOpen(mostUrgent.id),
            }
          }
        />
      )}
      <Text>{text}</Text>
      {flagged.length > 0 && <Text>{`Out of range when last tested: ${formatList(flagged)}.`}</Text>}
      {reports.map(
        ({ id, note }) =>
          note !== undefined && note !== '' && <Text key={id}>{`The specialist’s note: ${note}`}</Text>,
      )}
    </Card>
  );
}
