import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { Button } from '../Button';
import { Text } from '../Text';
import { corners, space, themedStyles } from '../theme';
import type { Question } from './question';

interface OpenQuestion extends Question<unknown> {
  readonly answer: (choiceIndex?: number) => void;
}

const useDialog = create<{ open: OpenQuestion | null }>(() => ({ open: null }));

export function choose<const Value>(question: Question<Value>): Promise<Value | null> {
  useDialog.getState().open?.answer();
  return new Promise((resolve) => {
    function answer(choiceIndex: number = -1): void {
      useDialog.setState({ open: null });
      resolve(question.choices[choiceIndex]?.value ?? null);
    }
    useDialog.setState({ open: { ...question, answer } });
  });
}

/** Stands in for the system alert, which a browser lacks. */
export function DialogHost(): ReactElement | null {
  const styles = useStyles();
  const open = useDialog((state) => state.open);
  if (!open) return null;
  const { title, message, choices, cancelLabel = 'Cancel', answer } = open;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer()}>
      <View style={styles.scrim}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
            <View style={styles.buttons}>
              <Button label={cancelLabel} variant="plain" onPress={() => answer()} />
              {choices.map(({ label, destructive }, index) => (
                <Button
                  key={label}
                  label={label}
                  variant={destructive ? 'danger' : 'tinted'}
                  onPress={() => answer(index)}
                />
              ))}
            </View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    ...shadow,
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    borderRadius: corners.panel,
    backgroundColor: colors.card,
  },
  content: { gap: space.sm, padding: space.xl, paddingBottom: space.md },
  // Cancel comes first, so that it takes the focus, and is drawn last.
  buttons: { flexDirection: 'column-reverse', gap: space.sm, marginTop: space.md },
}));
