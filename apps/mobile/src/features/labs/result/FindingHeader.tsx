import type { Finding } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, space, Text } from '@/components';

import { Paragraphs } from '../Paragraphs';

interface FindingHeaderProps {
  readonly finding: Finding;
  /** The earlier results that it was drafted against are still as they were. */
  readonly holds: boolean;
}

export function FindingHeader({
  finding: { title, change, outlook, questions },
  holds,
}: FindingHeaderProps): ReactElement {
  const text = [holds && change, outlook].filter(Boolean).join(' ');
  return (
    <Column gap="xs" style={styles.header}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {text !== '' && <Paragraphs compact text={text} />}
      {questions.length > 0 && (
        <Text variant="label" weight="regular">
          <Text variant="label">Ask your doctor: </Text>
          {questions.join(' ')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { marginTop: space.lg, paddingHorizontal: space.xs } });
