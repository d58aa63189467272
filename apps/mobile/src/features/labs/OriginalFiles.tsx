import { documentIdsOf, type LabResult } from '@steadwell/domain/labs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Row, Text } from '@/components';
import { useRecords } from '@/state/records';

export function OriginalFiles({ result }: { readonly result: LabResult }): ReactElement | null {
  const { records, loaded } = useRecords('documents');
  const ids = [...new Set(documentIdsOf(result))].filter((id) =>
    records.some((document) => document.id === id),
  );
  if (!loaded || result.documentId === null) return null;
  if (ids.length === 0) return <Text variant="caption">The original was deleted from Records.</Text>;
  return (
    <Row wrap>
      {ids.map((id, index) => (
        <Button
          key={id}
          compact
          variant="tinted"
          icon="document-text-outline"
          label={ids.length === 1 ? 'View the original' : `Original ${index + 1}`}
          onPress={() => router.push(`/document/${id}`)}
        />
      ))}
    </Row>
  );
}
