import type { Message } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, corners, space, Text, themedStyles } from '@/components';
import { formatDateTime } from '@/core/format';

interface MessagesProps {
  readonly thread: readonly Message[];
  /** Whose screen this is. */
  readonly side: Message['from'];
}

export function authorOf({ from, reviewerName }: Message, side: Message['from']): string {
  if (from === 'reviewer') return reviewerName ?? 'A specialist';
  return side === 'patient' ? 'You' : 'The patient';
}

export function Messages({ thread, side }: MessagesProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" role="list">
      {thread.map((message) => (
        <View key={message.id} role="listitem" style={[styles.message, message.from === side && styles.own]}>
          <Text variant="caption">{`${authorOf(message, side)} · ${formatDateTime(message.at)}`}</Text>
          <Text selectable>{message.text}</Text>
        </View>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  message: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.card,
    backgroundColor: colors.track,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.actionTint },
}));
