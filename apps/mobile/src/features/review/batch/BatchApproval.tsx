import type { BatchReview } from '@steadwell/domain/labs';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, confirm, showFailure, showToast } from '@/components';
import { formatCount } from '@/core/format';
import { goBack } from '@/core/navigation';
import { reviewApi } from '@/services/api/reviewApi';

import { isOutOfDate, QUEUE_KEY } from '../useReview';

interface BatchApprovalProps {
  readonly batch: BatchReview;
  readonly unseenCount: number;
  readonly onShowMore: () => void;
  readonly onCheck: (resultId: string, rowId: string) => void;
  readonly onOutOfDate: () => void;
}

/** One button that leads through the doubtful cells, then through the dates not yet seen, and then approves. */
export function BatchApproval({
  batch,
  unseenCount,
  onShowMore,
  onCheck,
  onOutOfDate,
}: BatchApprovalProps): ReactElement {
  const { reports } = batch;
  const client = useQueryClient();
  const isSaving = useIsMutating() > 0;
  const approval = useMutation({
    mutationFn: () => reviewApi.approveBatch(batch),
    onSuccess: () => {
      void client.invalidateQueries({ queryKey: [QUEUE_KEY] });
      goBack('/review');
      showToast('Approved and sent to the patient');
    },
    onError: (error) => {
      showFailure(error);
      if (isOutOfDate(error)) onOutOfDate();
    },
  });

  async function approve(): Promise<void> {
    const rowCount = reports.reduce((sum, { biomarkers }) => sum + biomarkers.length, 0);
    const message = `The patient gets ${formatCount(rowCount, 'result')} with explanations, and one summary.`;
    if (
      await confirm({
        title: `Approve ${formatCount(reports.length, 'report')}?`,
        message,
        confirmLabel: 'Approve',
      })
    )
      approval.mutate();
  }

  const doubts = reports.flatMap((report) => report.doubts.map(({ rowId }) => ({ id: report.id, rowId })));
  if (doubts.length > 0) {
    const { id, rowId } = doubts.find((doubt) => doubt.rowId !== undefined) ?? {};
    return (
      <Button
        variant="tinted"
        icon="eye-outline"
        label={`${doubts.length} to check ${rowId ? 'before you approve' : 'above the grid'}`}
        disabled={!rowId}
        onPress={() => id && rowId && onCheck(id, rowId)}
        style={styles.button}
      />
    );
  }
  if (unseenCount > 0) {
    const label = `${formatCount(unseenCount, 'report')} not seen yet`;
    return (
      <Button
        variant="tinted"
        icon="arrow-forward"
        label={label}
        onPress={onShowMore}
        style={styles.button}
      />
    );
  }
  return (
    <Button icon="checkmark" label="Approve all" busy={isSaving} onPress={approve} style={styles.button} />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-end', width: '100%', maxWidth: 400 } });
