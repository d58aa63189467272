import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner, ListGroup, ListRow, SkeletonList, Text } from '@/components';
import { describeError } from '@/core/errors';
import { type PickedFile, pickFiles } from '@/services/files/pickFiles';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', title: 'Take a photo', subtitle: 'Of a paper document' },
  { source: 'photos', icon: 'images-outline', title: 'Choose a photo', subtitle: 'From your photo library' },
  {
    source: 'files',
    icon: 'document-attach-outline',
    title: 'Choose a file',
    subtitle: 'From downloads or a drive',
  },
] as const;
type Source = (typeof SOURCES)[number]['source'];

interface FileSourcesProps {
  /** `title` is empty for a photo, whose file name says nothing. */
  readonly onPick: (file: PickedFile, title: string) => void;
}

export function titleOf(fileName: string): string {
  return fileName
    .replace(/\.\w+$/, '')
    .replace(/_+/g, ' ')
    .trim();
}

export function FileSources({ onPick }: FileSourcesProps): ReactElement {
  const picking = useMutation({
    mutationFn: (source: Source) => pickFiles(source),
    onSuccess: ([file], source) => {
      if (file) onPick(file, source === 'files' ? titleOf(file.name) : '');
    },
  });
  return (
    <>
      {picking.isError && <Banner tone="error" message={describeError(picking.error)} />}
      <ListGroup>
        {SOURCES.map(({ source, ...row }) => (
          <ListRow key={source} {...row} onPress={() => picking.mutate(source)} />
        ))}
      </ListGroup>
      {picking.isPending && <SkeletonList rows={1} />}
      <Text variant="caption" align="center">
        PDF, JPEG, PNG or HEIC, up to 20&nbsp;MB
      </Text>
    </>
  );
}
