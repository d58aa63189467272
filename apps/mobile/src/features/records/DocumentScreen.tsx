import type { MedicalDocument } from '@steadwell/domain/records';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  AbsentRecordScreen,
  Button,
  GoalBadge,
  IconButton,
  Row,
  Screen,
  showFailure,
  showToast,
  Text,
} from '@/components';
import { goBack } from '@/core/navigation';
import { useLabResultsOfDocument } from '@/features/labs';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { shareDocument } from '@/state/documentFiles';
import { useUploads } from '@/state/uploads';

import { askAndDeleteDocument } from './deleteDocument';
import { describeDocument } from './DocumentRow';
import { QueuedDocument } from './QueuedDocument';
import { FileViewer } from './viewer/FileViewer';

function OpenDocument({ document }: { readonly document: MedicalDocument }): ReactElement {
  const labResults = useLabResultsOfDocument(document.id);
  const [labResult] = labResults;
  const batchId = labResults.length > 1 ? labResult?.batchId : undefined;
  const sharing = useMutation({ mutationFn: () => shareDocument(document), onError: showFailure });
  const edit = (): void => router.push({ pathname: '/document/edit', params: { id: document.id } });

  async function remove(): Promise<void> {
    if (!(await askAndDeleteDocument(document.id, labResults))) return;
    showToast('Document deleted');
    goBack('/records');
  }

  const actions = (
    <>
      <IconButton icon="create-outline" label="Edit document" onPress={edit} />
      <IconButton icon="trash-outline" label="Delete document" onPress={() => remove().catch(showFailure)} />
    </>
  );
  const footer = (
    <Row wrap>
      {labResult && (
        <Button
          label={batchId ? 'Lab results' : 'Lab result'}
          icon="flask-outline"
          variant="tinted"
          onPress={() => router.push(batchId ? `/labs/batch/${batchId}` : `/labs/${labResult.id}`)}
          style={styles.button}
        />
      )}
      <Button
        label="Share"
        icon="share-outline"
        busy={sharing.isPending}
        onPress={() => sharing.mutate()}
        style={styles.button}
      />
    </Row>
  );

  return (
    <Screen scroll={false} title={document.title} backTo="/records" actions={actions} footer={footer}>
      <Row wrap>
        <Text variant="caption" weight="semibold">
          {describeDocument(document)}
        </Text>
        <GoalBadge goalId={document.goalId} />
      </Row>
      <FileViewer key={document.fileKey} document={document} />
    </Screen>
  );
}

export function DocumentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, isLoading } = useOpenRecord('documents', id);
  const upload = useUploads().find(({ documents }) => documents.some((each) => each.id === id));
  const queued = upload?.documents.find((each) => each.id === id);
  if (record) return <OpenDocument document={record} />;
  if (upload && queued) return <QueuedDocument upload={upload} queued={queued} />;
  return <AbsentRecordScreen title="Document" backTo="/records" isLoading={isLoading} />;
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
