import type { Review } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, confirm, Row, showFailure, showToast } from '@/components';
import { formatCount, formatDate } from '@/core/format';
import { haptic } from '@/core/haptics';
import { goBack } from '@/core/navigation';

import { useIsSaving, useReviewSteps } from './useReview';

interface ReviewFooterProps {
  readonly review: Review;
  readonly blockingCount: number;
  readonly onShowBlocking: () => void;
  readonly onSendBack: () => void;
}

export function dateMismatch({ printedDate, sampleDate }: Review): string | null {
  if (printedDate === null || printedDate === sampleDate) return null;
  return `The report prints ${formatDate(printedDate)}, but the sample date was entered as ${formatDate(sampleDate)}.`;
}

function approvalMessage(review: Review): string {
  const consequence = review.amending
    ? 'The patient gets the new version, and sees that it was amended.'
    : `The patient gets ${formatCount(review.biomarkers.length, 'result')} with explanations, and the summary.`;
  return `${consequence} ${dateMismatch(review) ?? ''}`.trim();
}

export function ReviewFooter({
  review,
  blockingCount,
  onShowBlocking,
  onSendBack,
}: ReviewFooterProps): ReactElement {
  const { take } = useReviewSteps(review);
  const isSaving = useIsSaving(review);

  async function approve(): Promise<void> {
    const title = review.amending ? 'Approve this amendment?' : 'Approve this report?';
    if (!(await confirm({ title, message: approvalMessage(review), confirmLabel: 'Approve' }))) return;
    await take({ action: 'approve' });
    haptic('success');
    goBack('/review');
    showToast('Approved and sent to the patient');
  }

  async function discard(): Promise<void> {
    const message = 'The report goes back to the version that the patient has.';
    if (
      await confirm({ title: 'Discard this amendment?', message, confirmLabel: 'Discard', destructive: true })
    ) {
      await take({ action: 'discard-amendment' });
    }
  }

  return (
    <Row wrap justify="flex-end">
      {blockingCount > 0 && (
        <Button
          compact
          variant="plain"
          icon="eye-outline"
          label={`${blockingCount} to check before you approve`}
          onPress={onShowBlocking}
          style={styles.blocking}
        />
      )}
      <Row wrap style={styles.buttons}>
        {review.amending ? (
          <Button label="Discard" variant="outlined" onPress={() => discard().catch(showFailure)} />
        ) : (
          <Button label="Send back" variant="outlined" onPress={onSendBack} />
        )}
        <Button
          label="Approve"
          icon="checkmark"
          busy={isSaving}
          disabled={blockingCount > 0}
          onPress={() => approve().catch(showFailure)}
          style={styles.approve}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  blocking: { alignSelf: 'center', flexGrow: 1, marginVertical: -6 },
  buttons: { width: '100%', maxWidth: 608 },
  approve: { flexGrow: 1 },
});
