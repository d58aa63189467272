import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Row, Sheet, space, Text } from '@/components';

const KEYS = {
  '↑ ↓ ← →': 'Move. Page Up, Page Down, Home and End go further',
  'Enter, or a digit': 'Edit the cell. Enter saves it, and Escape leaves it',
  C: 'Confirm the row or the doubt in focus',
  E: 'Edit the whole row: name, match, flag and text',
  N: 'Write a note on the row',
  'X, Delete': 'Remove the row',
  I: 'Add a missing result',
  '[ ]': 'Turn the page of the original',
  'U, then 1–5': 'Choose the urgency',
  O: 'Write your own note on the report',
  S: 'Edit the summary',
  D: 'Change the sample date',
  M: 'Write to the patient',
  B: 'Send back, or discard an amendment',
  H: 'Show the history',
  'Ctrl or ⌘ + Enter': 'Approve and go on, or go to what is left to check. In a form, save',
  'Ctrl or ⌘ + →': 'Leave this report for later',
};

export function KeysSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  return (
    <Sheet visible title="Keys" onClose={onClose}>
      <Card style={styles.card}>
        {Object.entries(KEYS).map(([keys, meaning]) => (
          <Row key={keys} align="flex-start">
            <Text variant="label" weight="bold" style={styles.keys}>
              {keys}
            </Text>
            <Text variant="label" weight="regular" style={styles.meaning}>
              {meaning}
            </Text>
          </Row>
        ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm }, keys: { width: 140 }, meaning: { flex: 1 } });
