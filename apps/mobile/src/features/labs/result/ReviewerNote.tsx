import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, space, Text } from '@/components';

import { Paragraphs } from '../Paragraphs';

interface ReviewerNoteProps {
  readonly note?: string;
  readonly reviewerName?: string;
}

export function ReviewerNote({
  note,
  reviewerName = 'your specialist',
}: ReviewerNoteProps): ReactElement | null {
  if (!note) return null;
  return (
    <Card tone="info" style={styles.note}>
      <Text variant="caption" weight="bold" color="info">
        Note from {reviewerName}
      </Text>
      <Paragraphs text={note} />
    </Card>
  );
}

const styles = StyleSheet.create({ note: { gap: space.xs, padding: space.md } });
