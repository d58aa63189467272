import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  Badge,
  Button,
  confirm,
  IconButton,
  ListRow,
  ProgressBar,
  Row,
  showFailure,
  Text,
} from '@/components';
import { cancelUpload, retryUpload, type Upload } from '@/state/uploads';

async function askToCancel(uploadId: string): Promise<void> {
  const isSure = await confirm({
    title: 'Remove this upload?',
    message: 'It will not be added to your records.',
    confirmLabel: 'Remove',
    cancelLabel: 'Keep',
    destructive: true,
  });
  if (isSure) await cancelUpload(uploadId);
}

export function UploadState({ upload }: { readonly upload: Upload }): ReactElement {
  switch (upload.status) {
    case 'waiting':
      return (
        <Badge label={upload.error ?? 'Waiting for connection'} tone="caution" icon="cloud-offline-outline" />
      );
    case 'uploading':
      return (
        <>
          <Text variant="caption">Uploading</Text>
          <ProgressBar value={upload.progress} label="Upload" />
        </>
      );
    case 'failed':
      return (
        <>
          <Text variant="caption" color="error">
            {upload.error}
          </Text>
          <Button label="Try again" variant="tinted" compact onPress={() => retryUpload(upload.id)} />
        </>
      );
  }
}

/** A document that is on this device and not yet on the server. */
export function UploadRow({ upload }: { readonly upload: Upload }): ReactElement {
  const title = upload.documents[0]?.fields.title ?? 'Document';
  return (
    <ListRow
      icon="cloud-upload-outline"
      tone={upload.status === 'failed' ? 'error' : 'neutral'}
      title={title}
      maxLines={2}
      trailing={
        <Row gap="xs">
          <IconButton
            icon="eye-outline"
            variant="plain"
            label={`Open ${title}`}
            onPress={() => router.push(`/document/${upload.documents[0]?.id}`)}
          />
          <IconButton
            icon="close"
            variant="plain"
            label={`Remove the upload of ${title}`}
            onPress={() => askToCancel(upload.id).catch(showFailure)}
          />
        </Row>
      }
    >
      <UploadState upload={upload} />
    </ListRow>
  );
}
