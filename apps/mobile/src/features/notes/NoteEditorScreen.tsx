import { type Note, NOTE_MAX_LENGTH, noteSchema } from '@steadwell/domain/records';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { AbsentRecordScreen, confirm, IconButton, Screen, showFailure, showToast } from '@/components';
import { GoalField, SubmitButton, TextField } from '@/components/form';
import { newId } from '@/core/ids';
import { goBack } from '@/core/navigation';
import { useEditor } from '@/hooks/useEditor';
import { useIsTyping } from '@/hooks/useIsTyping';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { saveChanges } from '@/state/records';

/** The count of characters appears once the limit is near. */
const COUNT_FROM = NOTE_MAX_LENGTH * 0.8;

/** Of the window's height. A taller box would put the line being typed under the keyboard. */
const BODY_SHARE = 0.27;

const noteFormSchema = noteSchema
  .pick({ goalId: true })
  .extend({ body: noteSchema.shape.body.trim().min(1, 'Write something first.') });

interface NoteFormProps {
  readonly note: Note | undefined;
  readonly goalId: string | null;
}

function NoteForm({ note, goalId }: NoteFormProps): ReactElement {
  const [id] = useState(() => note?.id ?? newId());
  const [opened] = useState(note);
  const { form, submission, leave } = useEditor({
    name: `note/${note?.id ?? 'new'}`,
    schema: noteFormSchema,
    start: { body: note?.body ?? '', goalId },
    record: note,
    async save(values, { edit, seen }) {
      await saveChanges([seen ? { kind: 'notes', edit, seen } : { kind: 'notes', save: { id, ...values } }]);
      close();
    },
  });
  const { length } = useWatch({ control: form.control, name: 'body' });
  const bodyHeight = useWindowDimensions().height * BODY_SHARE;
  const isTyping = useIsTyping();

  function close(): void {
    leave(() => goBack('/notes'));
  }

  async function remove(): Promise<void> {
    const question = { title: 'Delete this note?', message: 'It is removed from all your devices.' };
    if (!(await confirm({ ...question, confirmLabel: 'Delete', destructive: true }))) return;
    await saveChanges([{ kind: 'notes', remove: id, seen: opened }]);
    showToast('Note deleted');
    close();
  }

  return (
    <Screen
      kind="editor"
      title={note ? 'Edit note' : 'New note'}
      backTo="/notes"
      actions={
        note && (
          <IconButton icon="trash-outline" label="Delete note" onPress={() => remove().catch(showFailure)} />
        )
      }
      footer={<SubmitButton submission={submission} />}
    >
      <TextField
        control={form.control}
        name="body"
        label="Note"
        placeholder="How you feel, or what to ask at your next visit"
        hint={length >= COUNT_FROM ? `${length} of ${NOTE_MAX_LENGTH} characters` : undefined}
        multiline
        autoFocus={!note}
        style={{ minHeight: bodyHeight, maxHeight: isTyping ? bodyHeight : undefined }}
      />
      <GoalField control={form.control} name="goalId" />
    </Screen>
  );
}

export function NoteEditorScreen(): ReactElement {
  const { id, goalId } = useLocalSearchParams<{ id?: string; goalId?: string }>();
  const { record: note, isLoading } = useOpenRecord('notes', id);
  if (id && !note)
    return <AbsentRecordScreen kind="editor" title="Note" backTo="/notes" isLoading={isLoading} />;
  return <NoteForm key={id} note={note} goalId={note?.goalId ?? goalId ?? null} />;
}
