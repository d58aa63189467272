import { type NativeStackNavigationOptions, Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useSession } from '@/state/session';

const EDITOR_ROUTE = /\/edit$|^labs\/upload$|^questionnaire$|^publishing\/(plan|questionnaire)$/;
const REVIEWER_ROUTE = /^(review|publishing)(\/|$)/;

interface Routed {
  readonly route: { readonly name: string };
}

function screenOptions({ route }: Routed): NativeStackNavigationOptions {
  // iOS would go back on a swipe from anywhere, and so take over a drag across a chart.
  if (!EDITOR_ROUTE.test(route.name)) return { headerShown: false, fullScreenGestureEnabled: false };
  // A half-covering iOS sheet hides its fields behind the keyboard, and closes on a stray swipe.
  return { headerShown: false, presentation: 'fullScreenModal', animation: 'slide_from_bottom' };
}

function ReviewersOnly({ children }: { readonly children: ReactElement }): ReactElement {
  const isPatient = useSession((session) => session.profile?.role === 'patient');
  return isPatient ? <Redirect href="/" /> : children;
}

function guardScreen({ route, children }: Routed & { readonly children: ReactElement }): ReactElement {
  return REVIEWER_ROUTE.test(route.name) ? <ReviewersOnly>{children}</ReviewersOnly> : children;
}

/** A route's name decides whether it opens as a modal and whether it needs the reviewer role. */
export function SignedInLayout(): ReactElement {
  return (
    <Stack screenOptions={screenOptions} screenLayout={guardScreen}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
