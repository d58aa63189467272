import { zodResolver } from '@hookform/resolvers/zod';
import type { MedicalDocument } from '@steadwell/domain/records';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { AbsentRecordScreen, IconButton, ListRow, Screen } from '@/components';
import { SubmitButton } from '@/components/form';
import { formatBytes } from '@/core/format';
import { goBack } from '@/core/navigation';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { useSubmit } from '@/hooks/useSubmit';
import type { PickedFile } from '@/services/files/pickFiles';
import { saveChanges } from '@/state/records';
import { queueUpload } from '@/state/uploads';

import { DocumentFields, documentFormSchema } from './DocumentFields';
import { FileSources } from './FileSources';

const FRAME = { kind: 'editor', backTo: '/records' } as const;
const resolver = zodResolver(documentFormSchema);

function close(): void {
  goBack(FRAME.backTo);
}

function NewDocument({ goalId }: { readonly goalId: string | null }): ReactElement {
  const docDate = useToday();
  const [file, setFile] = useState<PickedFile | null>(null);
  const form = useForm({
    resolver,
    defaultValues: { title: '', category: 'other', area: '', docDate, goalId },
  });
  const { isDirty, dirtyFields } = form.formState;
  const leave = useDiscardGuard(isDirty || file !== null);

  const submission = useSubmit(form, async (fields) => {
    if (!file) return;
    await queueUpload({ documents: [{ file, fields }] });
    leave(close);
  });

  function attach(picked: PickedFile, title: string): void {
    if (!dirtyFields.title) form.setValue('title', title);
    setFile(picked);
  }

  return (
    <Screen {...FRAME} title="New document" footer={file && <SubmitButton submission={submission} />}>
      {file ? (
        <>
          <ListRow
            card
            icon={file.mime === 'application/pdf' ? 'document-text-outline' : 'image-outline'}
            title={file.name}
            subtitle={formatBytes(file.sizeBytes)}
            maxLines={1}
            trailing={
              <IconButton
                icon="swap-horizontal"
                variant="plain"
                label="Use another file"
                onPress={() => setFile(null)}
              />
            }
          />
          <DocumentFields control={form.control} />
        </>
      ) : (
        <FileSources onPick={attach} />
      )}
    </Screen>
  );
}

function EditedDocument({ document }: { readonly document: MedicalDocument }): ReactElement {
  const { title, category, area, docDate, goalId = null } = document;
  const form = useForm({ resolver, defaultValues: { title, category, area, docDate, goalId } });
  const leave = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async (fields) => {
    await saveChanges([{ kind: 'documents', save: { ...document, ...fields } }]);
    leave(close);
  });
  return (
    <Screen {...FRAME} title="Edit document" footer={<SubmitButton submission={submission} />}>
      <DocumentFields control={form.control} />
    </Screen>
  );
}

export function DocumentEditorScreen(): ReactElement {
  const { id, goalId } = useLocalSearchParams<{ id?: string; goalId?: string }>();
  const { record, isLoading } = useOpenRecord('documents', id);
  if (!id) return <NewDocument goalId={goalId ?? null} />;
  if (!record) return <AbsentRecordScreen {...FRAME} title="Document" isLoading={isLoading} />;
  return <EditedDocument key={id} document={record} />;
}
