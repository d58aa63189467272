import { MAX_UPLOAD_FILES } from '@steadwell/domain/labs';
import { router, useNavigation } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { Banner, EmptyState, ListGroup, ListRow, Screen, SectionLabel } from '@/components';
import { formatBytes } from '@/core/format';
import type { Arrival } from '@/services/files/pickFiles';
import { discardArrival, handOverFiles, useIncomingFiles } from '@/state/incomingFiles';

/** While files are left over, this screen stays under the editor. */
function sendTo(editor: '/labs/upload' | '/document/edit', count: number): void {
  const open = handOverFiles(count) > 0 ? router.push : router.replace;
  open(`${editor}?handed=1`);
}

function Destinations({ files, origin }: Arrival): ReactElement {
  const isSingle = files.length === 1;
  const reportSize = Math.min(files.length, MAX_UPLOAD_FILES);
  const together = `${reportSize < files.length ? 'The first' : 'These'} ${reportSize} files`;
  return (
    <>
      {origin === 'recovered' && (
        <Banner message="Your phone closed Steadwell while you were adding a photo. The photo was kept." />
      )}
      <ListGroup>
        {files.map(({ uri, name, mime, sizeBytes }) => (
          <ListRow
            key={uri}
            icon={mime === 'application/pdf' ? 'document-text-outline' : 'image-outline'}
            tone="neutral"
            title={name}
            subtitle={formatBytes(sizeBytes)}
            maxLines={1}
          />
        ))}
      </ListGroup>
      <SectionLabel title={isSingle ? 'Where should it go?' : 'Where should they go?'} />
      <ListGroup>
        <ListRow
          icon="flask-outline"
          title="Lab results"
          subtitle={
            isSingle ? 'A specialist explains each value' : `${together}, for a specialist to explain`
          }
          onPress={() => sendTo('/labs/upload', reportSize)}
        />
        <ListRow
          icon="folder-open-outline"
          title="Records"
          subtitle={isSingle ? 'Keep it with your documents' : 'Keep them with your documents, one by one'}
          onPress={() => sendTo('/document/edit', 1)}
        />
      </ListGroup>
    </>
  );
}

export function IncomingFilesScreen(): ReactElement {
  const arrival = useIncomingFiles((incoming) => incoming.arrival);
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('beforeRemove', discardArrival), [navigation]);

  return (
    <Screen title="Add to Steadwell" backTo="/records">
      {arrival && arrival.problems.length > 0 && (
        <Banner tone="error" title="Not added" message={arrival.problems.join('\n')} />
      )}
      {arrival?.files.length ? (
        <Destinations {...arrival} />
      ) : (
        <EmptyState
          icon="share-outline"
          title="Nothing to add"
          message="On your phone, open a PDF or photo in any app, tap Share and choose Steadwell."
          action={{ label: 'Choose a file instead', onPress: () => router.replace('/document/edit') }}
        />
      )}
    </Screen>
  );
}
