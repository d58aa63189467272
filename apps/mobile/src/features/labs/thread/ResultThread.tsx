import type { LabResult, NewMessage } from '@steadwell/domain/labs';
import { type ReactElement, useState } from 'react';

import { Button, Card, ListRow, showToast, Text } from '@/components';
import { askAboutResult, useLostResultIds } from '@/state/labResults';

import { Messages } from './Messages';
import { ThreadSheet } from './ThreadSheet';

const MESSAGES_SHOWN = 2;

/** The end of a result's thread, and the way into it. */
export function ResultThread({ result }: { readonly result: LabResult }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const { id, thread = [] } = result;
  if (useLostResultIds().includes(id)) return null;

  async function send(message: NewMessage): Promise<void> {
    await askAboutResult(id, message);
    setIsOpen(false);
    showToast('Sent. We e-mail you when there is an answer.');
  }

  const open = (): void => setIsOpen(true);
  const writing = thread.at(-1)?.from === 'reviewer' ? 'Reply' : 'Write again';
  return (
    <>
      {thread.length === 0 ? (
        <ListRow
          card
          icon="chatbubble-outline"
          title="Ask about this result"
          subtitle="A specialist answers. Not for emergencies."
          onPress={open}
        />
      ) : (
        <Card role="group" aria-label="Messages">
          <Text variant="overline" role="heading">
            Messages
          </Text>
          <Messages thread={thread.slice(-MESSAGES_SHOWN)} side="patient" />
          <Button
            compact
            variant="tinted"
            label={thread.length > MESSAGES_SHOWN ? `${writing}, or read all ${thread.length}` : writing}
            onPress={open}
          />
        </Card>
      )}
      {isOpen && (
        <ThreadSheet result={result} side="patient" onSend={send} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
