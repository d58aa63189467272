import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Whether the on-screen keyboard is up. */
export function useIsTyping(): boolean {
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    // iOS tells before the keyboard moves, Android only afterwards.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsTyping(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsTyping(true)),
      Keyboard.addListener('keyboardWillHide', () => setIsTyping(false)),
      Keyboard.addListener('keyboardDidHide', () => setIsTyping(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isTyping;
}
