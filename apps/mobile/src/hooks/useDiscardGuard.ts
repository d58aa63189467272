import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { confirm } from '@/components/overlay/confirm';

import { useBrowserExitGuard } from './useBrowserExitGuard';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

/**
 * Asks before a screen with unsaved edits closes. Returns `leave`, which runs a navigation without the
 * question, for use once the edits are saved.
 */
export function useDiscardGuard(hasEdits: boolean): (navigate: () => void) => void {
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  useBrowserExitGuard(hasEdits, confirmDiscard);
  usePreventRemove(hasEdits, ({ data }) => {
    if (mayLeave.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then((discard) => {
      if (discard) navigation.dispatch(data.action);
    });
  });

  return useCallback((navigate: () => void): void => {
    mayLeave.current = true;
    navigate();
  }, []);
}
