import type { ReactElement } from 'react';

import {
  Button,
  Card,
  Column,
  confirm,
  ProgressBar,
  Row,
  Screen,
  showFailure,
  SideTile,
  Text,
} from '@/components';
import { formatDate } from '@/core/format';
import { goBack } from '@/core/navigation';
import { cancelUpload, retryUpload, type Upload } from '@/state/uploads';

import { DoNotWait, StatusLine } from './waiting/StatusLine';
import { uploadLook } from './uploadLooks';

async function askAndCancel(id: string): Promise<void> {
  const isSure = await confirm({
    title: 'Cancel this upload?',
    message: 'The report will not be read, or kept in Records.',
    confirmLabel: 'Cancel upload',
    cancelLabel: 'Keep it',
    destructive: true,
  });
  if (!isSure) return;
  await cancelUpload(id);
  goBack('/labs');
}

/** A report that is still on its way from this device. */
export function QueuedUpload({ upload }: { readonly upload: Upload }): ReactElement {
  const { id, status, progress, labRequest } = upload;
  const { label, icon, tone, detail } = uploadLook(upload);
  return (
    <Screen
      title="Lab result"
      subtitle={
        labRequest?.sampleDate
          ? `Sample taken ${formatDate(labRequest.sampleDate)}`
          : (labRequest?.fileName ?? undefined)
      }
      backTo="/labs"
    >
      <Card role="status">
        <Row gap="md" align="flex-start">
          <SideTile name={icon} tone={tone} />
          <Column grow gap="xs">
            <Text variant="heading" role="heading">
              {label}
            </Text>
            <Text color="textSecondary">{detail}</Text>
          </Column>
        </Row>
        {status === 'uploading' && <ProgressBar value={progress} label="Upload progress" />}
        {status === 'failed' && <Button label="Retry" icon="refresh" onPress={() => retryUpload(id)} />}
      </Card>
      <StatusLine status={null} />
      <DoNotWait />
      <Button label="Cancel upload" variant="plain" onPress={() => askAndCancel(id).catch(showFailure)} />
    </Screen>
  );
}
