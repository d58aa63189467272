import {
  type LabResult,
  type Message,
  type NewMessage,
  newMessageSchema,
  NOT_FOR_EMERGENCIES,
} from '@steadwell/domain/labs';
import { type ReactElement, useRef } from 'react';

import { Banner, Text } from '@/components';
import { TextField } from '@/components/form';
import { newId } from '@/core/ids';
import { useEditForm } from '@/hooks/useEditor';

import { EditSheet } from '../EditSheet';
import { Messages } from './Messages';

interface ThreadSheetProps {
  readonly result: Pick<LabResult, 'id' | 'status' | 'thread'>;
  readonly side: Message['from'];
  readonly onSend: (message: NewMessage) => Promise<void>;
  readonly onClose: () => void;
}

export function ThreadSheet({
  result: { id, status, thread = [] },
  side,
  onSend,
  onClose,
}: ThreadSheetProps): ReactElement {
  // A second try keeps its id, so that a message whose answer was lost arrives once.
  const lastTried = useRef<NewMessage>(null);
  const editor = useEditForm({
    name: `thread/${id}`,
    schema: newMessageSchema,
    start: { text: '' },
    record: null,
    save: ({ text }) => {
      if (lastTried.current?.text !== text) lastTried.current = { id: newId(), text };
      return onSend(lastTried.current);
    },
  });
  const isPatient = side === 'patient';
  return (
    <EditSheet
      title={isPatient ? 'Ask the specialist' : 'Write to the patient'}
      submitLabel="Send"
      editor={editor}
      onClose={onClose}
    >
      {isPatient && <Banner icon="medkit" message={NOT_FOR_EMERGENCIES} />}
      {thread.length > 0 && <Messages thread={thread} side={side} />}
      <TextField
        control={editor.form.control}
        name="text"
        label="Your message"
        multiline
        autoFocus={!isPatient}
      />
      {!isPatient && status === 'in_review' && (
        <Text variant="caption">
          The patient gets this at once, under your name. They can’t see any result yet.
        </Text>
      )}
    </EditSheet>
  );
}
