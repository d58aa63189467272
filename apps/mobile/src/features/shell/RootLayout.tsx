import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { DialogHost } from '@/components/overlay/Dialog';
import { ToastHost } from '@/components/overlay/Toast';
import { ThemeProvider } from '@/components/theme/ThemeProvider';
import { LockCover } from '@/features/appLock/LockCover';
import { useAppLockGuard } from '@/features/appLock/useAppLockGuard';
import { useAppStart } from '@/hooks/useAppStart';
// Asks the system at the start, so that its answer is there before anything moves.
import '@/hooks/useReducedMotion';
// In a browser it reads the tab's token and watches the other tabs, from the start.
import '@/services/api/tokenVault';
import { queryClient } from '@/state/queryClient';
import { useSession } from '@/state/session';

import { useHasFirstScreen } from './deferred';
import { PrefetchScreens } from './PrefetchScreens';
import { useAppFonts } from './useAppFonts';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  useAppStart();
  const status = useSession((session) => session.status);
  const isLockKnown = useAppLockGuard();
  const hasFirstScreen = useHasFirstScreen();
  const isReady = useAppFonts() && hasFirstScreen && isLockKnown && status !== 'starting';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // Until the session is known, a guard would turn a link to a signed-in screen away.
  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={status === 'signedIn'}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'signedOut'}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
        <DialogHost />
        <ToastHost />
        <PrefetchScreens />
        {status === 'signedIn' && <LockCover />}
      </ThemeProvider>
    </QueryClientProvider>
  );
}
