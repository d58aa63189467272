import { router } from 'expo-router';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { EmptyState, IconButton, ListGroup, SectionLabel, SkeletonList } from '@/components';
import { ListScreen } from '@/components/screen/ListScreen';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { useUploads } from '@/state/uploads';

import { filterDocuments, NO_FILTER, withoutLapsedChoices } from './documentFilter';
import { DocumentFilters } from './DocumentFilters';
import { DocumentRow } from './DocumentRow';
import { Shortcuts } from './Shortcuts';
import { UploadRow } from './UploadRow';
import { useDocuments } from './useDocuments';

function addDocument(): void {
  router.push('/document/edit');
}

function QueuedUploads(): ReactElement | null {
  const uploads = useUploads();
  if (uploads.length === 0) return null;
  return (
    <ListGroup>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
    </ListGroup>
  );
}

function NoDocuments({ loaded }: { readonly loaded: boolean }): ReactElement | null {
  const isFirstSync = useIsFirstSync();
  if (useUploads().length > 0) return null;
  if (isFirstSync || !loaded) return <SkeletonList />;
  return (
    <EmptyState
      icon="folder-open-outline"
      title="No documents yet"
      message="Keep prescriptions, scans and letters here, sorted by medical area."
      action={{ label: 'Add your first document', onPress: addDocument }}
    />
  );
}

export function RecordsScreen(): ReactElement {
  const { records: documents, loaded } = useDocuments();
  const [filter, setFilter] = useState(NO_FILTER);
  const offered = useMemo(() => withoutLapsedChoices(filter, documents), [filter, documents]);
  if (offered !== filter) setFilter(offered);
  const applied = useDeferredValue(filter);
  const shown = useMemo(() => filterDocuments(documents, applied), [documents, applied]);
  const hasDocuments = documents.length > 0;
  const showAll = { label: 'Show all documents', onPress: () => setFilter(NO_FILTER) };
  return (
    <ListScreen
      kind="tab"
      title="Records"
      actions={<IconButton icon="add" label="Add document" variant="filled" onPress={addDocument} />}
      header={
        <>
          <Shortcuts />
          <SectionLabel title="Documents" />
          <QueuedUploads />
          {hasDocuments && <DocumentFilters documents={documents} filter={filter} onChange={setFilter} />}
        </>
      }
      data={shown}
      keyExtractor={(document) => document.id}
      renderItem={(document) => <DocumentRow document={document} card />}
      empty={
        hasDocuments ? (
          <EmptyState icon="search-outline" title="No document matches" action={showAll} />
        ) : (
          <NoDocuments loaded={loaded} />
        )
      }
    />
  );
}
