import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, space } from '@/components';
import { Messages } from '@/features/labs/thread/Messages';

import { useDesk } from './deskContext';

/** The thread is shown whole, since a comment or a question can change what a result means. */
export function ThreadCard(): ReactElement | null {
  const { review, openSheet } = useDesk();
  if (review.thread.length === 0) return null;
  return (
    <Card role="group" aria-label="Messages" style={styles.card}>
      <Messages thread={review.thread} side="reviewer" />
      <Button
        compact
        variant="tinted"
        label="Write to the patient"
        onPress={() => openSheet({ name: 'thread' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, padding: space.md } });
