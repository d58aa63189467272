import { type NativeStackNavigationOptions, Redirect, Stack, usePathname } from 'expo-router';
import type { ReactElement } from 'react';

import { useArrivals } from '@/features/incoming/useArrivals';
import { useFirstCheck } from '@/features/reminders/useFirstCheck';
import { useAuthenticatorPrompt } from '@/features/authenticator/useAuthenticatorPrompt';
import { useSession } from '@/state/session';

import { InChosenDisplay } from './InChosenDisplay';
import { StackedScreen, STACKING_OPTIONS } from './StackedScreen';

const EDITOR_ROUTE = /\/edit$|^labs\/upload$|^questionnaire$|^visit-page$|^publishing\/(plan|questionnaire)$/;
const REVIEWER_ROUTE = /^(review|publishing)(\/|$)/;

interface Routed {
  readonly route: { readonly name: string };
}

/** iOS would go back on a swipe from anywhere, and so take over a drag across a chart. */
const PAGE: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };
/** A half-covering iOS sheet hides its fields behind the keyboard, and closes on a stray swipe. */
const EDITOR: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};

function screenOptions({ route }: Routed): NativeStackNavigationOptions {
  return { headerShown: false, ...(EDITOR_ROUTE.test(route.name) ? EDITOR : PAGE), ...STACKING_OPTIONS };
}

function ReviewersOnly({ children }: { readonly children: ReactElement }): ReactElement {
  const isPatient = useSession((session) => session.profile?.role === 'patient');
  return isPatient ? <Redirect href="/" /> : children;
}

function guardScreen({ route, children }: Routed & { readonly children: ReactElement }): ReactElement {
  if (REVIEWER_ROUTE.test(route.name)) return <ReviewersOnly>{children}</ReviewersOnly>;
  // An editor keeps what was typed, and each tab is wrapped on its own.
  if (EDITOR_ROUTE.test(route.name) || route.name === '(tabs)') return children;
  return <InChosenDisplay>{children}</InChosenDisplay>;
}

/** Screens that open by themselves. Apart from the stack, which would otherwise redraw at each change of path. */
function UnaskedScreens(): null {
  useArrivals();
  useFirstCheck(EDITOR_ROUTE.test(usePathname().slice(1)));
  return null;
}

/** A route's name decides whether it opens as a modal and whether it needs the reviewer role. */
export function SignedInLayout(): ReactElement {
  useAuthenticatorPrompt();
  return (
    <>
      <Stack
        screenOptions={screenOptions}
        screenLayout={(screen) => <StackedScreen>{guardScreen(screen)}</StackedScreen>}
      >
        <Stack.Screen name="(tabs)" />
      </Stack>
      <UnaskedScreens />
    </>
  );
}
