import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '@/state/session';

/** Leads a reviewer on to the second step of sign-in. Back leaves them with their own records. */
export function useAuthenticatorPrompt(): void {
  const isNeeded = useSession((session) => session.profile?.needsAuthenticator);
  useEffect(() => {
    if (isNeeded) router.navigate('/authenticator');
  }, [isNeeded]);
}
