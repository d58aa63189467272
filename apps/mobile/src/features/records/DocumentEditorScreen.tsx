import type { MedicalDocument } from '@steadwell/domain/records';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { AbsentRecordScreen, IconButton, ListRow, Screen } from '@/components';
import { SubmitButton } from '@/components/form';
import { formatBytes } from '@/core/format';
import { goBack } from '@/core/navigation';
import { useToday } from '@/hooks/useClock';
import { useEditor } from '@/hooks/useEditor';
import { useHandedFiles } from '@/hooks/useHandedFiles';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import type { PickedFile } from '@/services/files/pickFiles';
import { saveChanges } from '@/state/records';
import { queueUpload } from '@/state/uploads';

import { DocumentFields, documentFormSchema } from './DocumentFields';
import { FileSources, titleOf } from './FileSources';

const FRAME = { kind: 'editor', backTo: '/records' } as const;

function close(): void {
  goBack(FRAME.backTo);
}

function NewDocument({ goalId }: { readonly goalId: string | null }): ReactElement {
  const docDate = useToday();
  const [handed = null] = useHandedFiles();
  const handedTitle = handed?.mime === 'application/pdf' ? titleOf(handed.name) : '';
  const { form, submission, leave } = useEditor({
    name: 'document/new',
    schema: documentFormSchema,
    start: { file: handed, title: handedTitle, category: 'other', area: '', docDate, goalId },
    record: undefined,
    hasOtherEdits: handed !== null,
    async save({ file: picked, ...fields }) {
      if (picked) await queueUpload({ documents: [{ file: picked, fields }] });
      leave(close);
    },
  });
  const { value: file, onChange: setFile } = useController({ control: form.control, name: 'file' }).field;
  const [suggestedTitle, setSuggestedTitle] = useState(handedTitle);

  function attach(picked: PickedFile, title: string): void {
    if (form.getValues('title') === suggestedTitle) form.setValue('title', title);
    setSuggestedTitle(title);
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
  const { form, submission, leave } = useEditor({
    name: `document/${document.id}`,
    schema: documentFormSchema,
    start: { file: null, title, category, area, docDate, goalId },
    record: document,
    async save(_values, { edit, seen }) {
      await saveChanges([{ kind: 'documents', edit, seen }]);
      leave(close);
    },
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
