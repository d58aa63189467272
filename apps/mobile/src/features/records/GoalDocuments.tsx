import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SectionLabel } from '@/components';
import { FoldedGroup } from '@/components/FoldedGroup';
import { useUploads } from '@/state/uploads';

import { DocumentRow } from './DocumentRow';
import { UploadRow } from './UploadRow';
import { useDocuments } from './useDocuments';

/** The Documents section of a goal. */
export function GoalDocuments({ goalId }: { readonly goalId: string }): ReactElement {
  const documents = useDocuments().records.filter((document) => document.goalId === goalId);
  const uploads = useUploads().filter((upload) =>
    upload.documents.some(({ fields }) => fields.goalId === goalId),
  );
  const add = (): void => router.push({ pathname: '/document/edit', params: { goalId } });
  return (
    <>
      <SectionLabel
        title="Documents"
        action={{ label: 'Add', icon: 'add', 'aria-label': 'Add document', onPress: add }}
      />
      <FoldedGroup noun="documents" empty="No documents for this goal yet.">
        {uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </FoldedGroup>
    </>
  );
}
