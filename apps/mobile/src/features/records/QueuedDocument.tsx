import type { ReactElement } from 'react';

import { Row, Screen, Text } from '@/components';
import type { QueuedDocument as Queued } from '@/services/files/uploadQueue';
import type { Upload } from '@/state/uploads';

import { describeDocument } from './DocumentRow';
import { UploadState } from './UploadRow';
import { FileViewer } from './viewer/FileViewer';

interface QueuedDocumentProps {
  readonly upload: Upload;
  readonly queued: Queued;
}

/** A document that is still on its way to the server opens from the device's own copy. */
export function QueuedDocument({ upload, queued: { fields, ...file } }: QueuedDocumentProps): ReactElement {
  const document = { ...file, ...fields, fileKey: file.id, updatedAt: upload.queuedAt };
  return (
    <Screen scroll={false} title={document.title} backTo="/records">
      <Row wrap>
        <Text variant="caption" weight="semibold">
          {describeDocument(document)}
        </Text>
      </Row>
      <UploadState upload={upload} />
      <FileViewer document={document} />
    </Screen>
  );
}
