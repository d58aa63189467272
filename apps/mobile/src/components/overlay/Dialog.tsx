import type { ReactElement } from 'react';
import { Alert, type AlertButton } from 'react-native';

import type { Question } from './question';

/** Resolves to the chosen value, or to null when the question is dismissed. */
export function choose<const Value>(question: Question<Value>): Promise<Value | null> {
  const { title, message, choices, cancelLabel = 'Cancel' } = question;
  return new Promise((resolve) => {
    const dismiss = (): void => resolve(null);
    const buttons = choices.map(({ label, value, destructive }): AlertButton => ({
      text: label,
      style: destructive ? 'destructive' : 'default',
      onPress: () => resolve(value),
    }));
    Alert.alert(title, message, [{ text: cancelLabel, style: 'cancel', onPress: dismiss }, ...buttons], {
      cancelable: true,
      onDismiss: dismiss,
    });
  });
}

/** Phones draw their own alerts. */
export function DialogHost(): ReactElement | null {
  return null;
}
