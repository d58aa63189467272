import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState, Linking } from 'react-native';

import { collectIncomingFiles, useIncomingFiles } from '@/state/incomingFiles';

/** For as long as someone is signed in: a share that comes earlier waits with the system. */
export function useArrivals(): void {
  useEffect(() => {
    const stopOpening = useIncomingFiles.subscribe(({ arrivals }, before) => {
      if (arrivals > before.arrivals) router.navigate('/incoming');
    });
    const listeners = [
      AppState.addEventListener('change', (state) => state === 'active' && void collectIncomingFiles()),
      // Beside another app on a split screen, the link is the only sign.
      Linking.addEventListener('url', () => void collectIncomingFiles()),
    ];
    void collectIncomingFiles();
    return () => {
      stopOpening();
      for (const listener of listeners) listener.remove();
      useIncomingFiles.setState(useIncomingFiles.getInitialState());
    };
  }, []);
}
