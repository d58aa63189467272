import { MAX_UPLOAD_FILES, TOO_MANY_FILES } from '@steadwell/domain/labs';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  Column,
  corners,
  Icon,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  OUTLINE_WIDTH,
  Row,
  space,
  Text,
  themedStyles,
  Touchable,
} from '@/components';
import { FieldError } from '@/components/form';
import { AppError, describeError } from '@/core/errors';
import { formatBytes } from '@/core/format';
import { type PickedFile, pickFiles } from '@/services/files/pickFiles';

const THUMBNAIL_SIZE = 48;
/** Of a long list, which would push the rest of the form out of sight. */
const FILES_LISTED = 3;

const SOURCES = [
  { source: 'files', label: 'Choose a file', icon: 'document-attach-outline' },
  { source: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { source: 'photos', label: 'Choose a photo', icon: 'images-outline' },
] as const;

function FileRow({
  file,
  onRemove,
}: {
  readonly file: PickedFile;
  readonly onRemove: () => void;
}): ReactElement {
  const styles = useStyles();
  const isPdf = file.mime === 'application/pdf';
  return (
    <Row gap="md" style={styles.file}>
      <View aria-hidden>
        <IconTile name={isPdf ? 'document-text-outline' : 'image-outline'} size={THUMBNAIL_SIZE} />
        {!isPdf && (
          <Image source={file.uri} accessibilityLabel="" cachePolicy="none" style={styles.thumbnail} />
        )}
      </View>
      <View style={styles.fileWords}>
        <Text weight="semibold" numberOfLines={2} ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text variant="caption">{`${isPdf ? 'PDF' : 'Photo'} · ${formatBytes(file.sizeBytes)}`}</Text>
      </View>
      <IconButton icon="close" variant="plain" label={`Remove ${file.name}`} onPress={onRemove} />
    </Row>
  );
}

interface ReportFilesProps {
  readonly files: readonly PickedFile[];
  readonly onChange: (files: PickedFile[]) => void;
  readonly error?: string;
}

export function ReportFiles({ files, onChange, error }: ReportFilesProps): ReactElement {
  const styles = useStyles();
  const pick = useMutation({
    mutationFn: async (source: (typeof SOURCES)[number]['source']) => {
      const problems: string[] = [];
      const options = {
        multiple: true,
        earlierPages: files,
        onRefusal: (problem: string) => problems.push(problem),
      };
      const all = [...files, ...(await pickFiles(source, options))];
      onChange(all.slice(0, MAX_UPLOAD_FILES));
      if (all.length > MAX_UPLOAD_FILES) problems.push(TOO_MANY_FILES);
      if (problems.length > 0) throw new AppError(problems.join('\n'));
    },
  });
  const [showsAll, setShowsAll] = useState(false);
  const isFolded = !showsAll && files.length > 2 * FILES_LISTED;
  const message = pick.error ? describeError(pick.error) : error;
  return (
    <Column gap="sm">
      {files.length > 0 && (
        <ListGroup>
          {files.slice(0, isFolded ? FILES_LISTED : undefined).map((file) => (
            <FileRow
              key={file.uri}
              file={file}
              onRemove={() => onChange(files.filter((other) => other !== file))}
            />
          ))}
          {isFolded && <ListRow title={`Show all ${files.length} files`} onPress={() => setShowsAll(true)} />}
        </ListGroup>
      )}
      <Row wrap align="stretch">
        {SOURCES.map(({ source, label, icon }) => (
          <Touchable
            key={source}
            aria-label={label}
            onPress={() => pick.mutate(source)}
            style={styles.source}
          >
            <Icon name={icon} size={26} color="action" />
            <Text variant="label" color="action" align="center">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
      {message !== undefined && <FieldError message={message} />}
      <Text variant="caption">
        A PDF from the laboratory reads best, and you can choose years of them at once. For a paper report,
        add one photo for each page: flat, in good light, with all four corners in view.
      </Text>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  file: { padding: space.md, paddingRight: space.xs },
  fileWords: { flex: 1 },
  thumbnail: {
    position: 'absolute',
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: corners.control,
  },
  source: {
    flexGrow: 1,
    flexBasis: 88,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.lg,
    borderRadius: corners.card,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
