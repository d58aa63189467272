import { type ComponentType, type ReactElement, useEffect } from 'react';
import { create } from 'zustand';

import { ErrorState, Screen, SkeletonList } from '@/components';

type Screens = typeof import('./deferredScreens');

interface Bundle {
  readonly screens?: Screens;
  readonly hasFailed: boolean;
  /** The page was opened at a deferred screen's address, and the first fetch has not ended. */
  readonly holdsUpStart: boolean;
}

const START_PATHS = ['', '/', '/sign-in'].map((path) => process.env.EXPO_BASE_URL + path);

const useBundle = create<Bundle>(() => ({
  hasFailed: false,
  holdsUpStart: !START_PATHS.includes(location.pathname),
}));

/** Harmless to repeat: Metro shares a request that is under way, and forgets one that failed. */
export async function fetchDeferredScreens(): Promise<void> {
  try {
    useBundle.setState({ screens: await import('./deferredScreens'), holdsUpStart: false });
  } catch {
    useBundle.setState({ hasFailed: true, holdsUpStart: false });
    window.addEventListener('online', fetchDeferredScreens, { once: true });
  }
}

/** False while the screen that the address names is on its way, so that no placeholder flashes before it. */
export function useHasFirstScreen(): boolean {
  const holdsUpStart = useBundle((bundle) => bundle.holdsUpStart);
  useEffect(() => {
    if (holdsUpStart) void fetchDeferredScreens();
  }, [holdsUpStart]);
  return !holdsUpStart;
}

function AwaitedScreen(): ReactElement {
  const hasFailed = useBundle((bundle) => bundle.hasFailed);
  useEffect(() => void fetchDeferredScreens(), []);
  return (
    <Screen title="Steadwell" hideTitle>
      {hasFailed ? (
        <ErrorState message="Check your connection, or reload the page." onRetry={fetchDeferredScreens} />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}

/** Unlike `React.lazy`, this draws a fetched screen at once, and recovers from a failed fetch. */
export function deferred(name: keyof Screens): ComponentType {
  return function DeferredScreen(): ReactElement {
    const screens = useBundle((bundle) => bundle.screens);
    const Shown = screens?.[name] ?? AwaitedScreen;
    return <Shown />;
  };
}
