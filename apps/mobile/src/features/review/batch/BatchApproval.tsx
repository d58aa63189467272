import type { BatchReview } from '@steadwell/domain/labs';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, confirm, showFailure, showToast } from '@/components';
import { formatCount } from '@/core/format';
import { goBack } from '@/core/navigation';
import { useKeys } from '@/features/labs/useKeys';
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

  function nextStep(): Pick<
    ComponentProps<typeof Button>,
    'label' | 'icon' | 'variant' | 'disabled' | 'onPress'
  > {
    const doubts = reports.flatMap((report) => report.doubts.map(({ rowId }) => ({ id: report.id, rowId })));
    if (doubts.length > 0) {
      const { id, rowId } = doubts.find((doubt) => doubt.rowId !== undefined) ?? {};
      const label = `${doubts.length} to check ${rowId ? 'before you approve' : 'above the grid'}`;
      return {
        label,
        variant: 'tinted',
        icon: 'eye-outline',
        disabled: !rowId,
        onPress: () => id && rowId && onCheck(id, rowId),
      };
    }
    return unseenCount > 0
      ? {
          label: `${formatCount(unseenCount, 'report')} not seen yet`,
          variant: 'tinted',
          icon: 'arrow-forward',
          onPress: onShowMore,
        }
      : { label: 'Approve all', icon: 'checkmark', onPress: approve };
  }

  const step = nextStep();
  useKeys(({ key, within, isRepeat }) =>
    key === 'Mod+Enter' && within !== 'dialog' && !isRepeat && !isSaving ? step.onPress : undefined,
  );
  return <Button {...step} busy={isSaving} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-end', width: '100%', maxWidth: 400 } });
