import type { MedicalDocument } from '@steadwell/domain/records';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { corners, ErrorState, OUTLINE_WIDTH, themedStyles } from '@/components';
import { AppError, describeError, isUnreachable } from '@/core/errors';
import { viewableFileUri } from '@/state/documentFiles';

import { Opening } from './Opening';
import { PdfView } from './PdfView';
import { PictureView } from './PictureView';

const NOT_DOWNLOADED = 'Connect to open this document. After that it opens offline too.';
const UNREADABLE = 'It may be damaged or have a password. Use Share to open it in another app.';

interface FileViewerProps {
  readonly document: MedicalDocument;
}

function FetchFailure({
  error,
  onRetry,
}: {
  readonly error: unknown;
  readonly onRetry: () => unknown;
}): ReactElement {
  const words = isUnreachable(error)
    ? { title: 'No connection', message: NOT_DOWNLOADED }
    : { title: 'The file could not be opened', message: describeError(error) };
  return <ErrorState {...words} onRetry={onRetry} />;
}

export function FileViewer({ document }: FileViewerProps): ReactElement {
  const styles = useStyles();
  const [problem, setProblem] = useState<string | null>(null);
  const onUnreadable = useCallback(
    (cause: unknown) => setProblem(cause instanceof AppError ? cause.message : UNREADABLE),
    [],
  );
  const file = useQuery({
    queryKey: ['document-file', document.fileKey],
    queryFn: () => viewableFileUri(document),
    // A file never changes, but its local copy may be gone by the next visit.
    staleTime: Infinity,
    gcTime: 0,
  });

  if (file.isError || problem !== null) {
    return (
      <ScrollView>
        {file.isError && <FetchFailure error={file.error} onRetry={file.refetch} />}
        {problem !== null && <ErrorState title="This file can’t be shown" message={problem} />}
      </ScrollView>
    );
  }
  const FileView = document.mime === 'application/pdf' ? PdfView : PictureView;
  return (
    <View style={styles.frame}>
      {file.isPending ? (
        <Opening />
      ) : (
        <FileView uri={file.data} title={document.title} onUnreadable={onUnreadable} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corners.card,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.track,
  },
}));
