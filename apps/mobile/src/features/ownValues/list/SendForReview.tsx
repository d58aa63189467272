import { MAX_UPLOAD_FILES } from '@steadwell/domain/labs';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Banner, Button, showToast, Text } from '@/components';
import { describeError } from '@/core/errors';
import { formatCount } from '@/core/format';
import { newId } from '@/core/ids';
import { SharingSwitch, WhoSeesWhat } from '@/features/labs/upload/Sharing';
import { sendForReview } from '@/state/ownValues';

import type { OwnDay } from './useOwnDays';

interface SendForReviewProps {
  /** Newest first. */
  readonly days: readonly OwnDay[];
  readonly onSent: () => void;
}

export function SendForReview({ days, onSent }: SendForReviewProps): ReactElement {
  const [batchId] = useState(newId);
  const ids = days.slice(0, MAX_UPLOAD_FILES).flatMap(({ unsentIds }) => unsentIds);
  const sending = useMutation({
    mutationFn: (valueIds: readonly string[]) => sendForReview(valueIds, batchId),
    onSuccess() {
      showToast('Sent for review');
      onSent();
    },
  });
  return (
    <>
      <Text>
        A specialist checks the values and explains each one.
        {days.length > MAX_UPLOAD_FILES && ` The latest ${MAX_UPLOAD_FILES} dates go now.`}
      </Text>
      <SharingSwitch />
      <WhoSeesWhat />
      {sending.error && <Banner tone="error" message={describeError(sending.error)} />}
      <Button
        label={`Send ${formatCount(ids.length, 'value')}`}
        busy={sending.isPending}
        onPress={() => sending.mutate(ids)}
      />
    </>
  );
}
