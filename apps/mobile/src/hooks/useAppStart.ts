import { type Href, router } from 'expo-router';
import { useDeferredValue, useEffect } from 'react';

import { reportError } from '@/services/crashReports';
import { useAlertRoute } from '@/state/alertAnswers';
import { resumeDrafts } from '@/state/drafts';
import { prepareForOffline } from '@/state/offline';
import { askAfterEndedToken, restoreSession } from '@/state/session';
import { SIGNED_OUT, useSession } from '@/state/sessionStore';
import { keepReminding, keepSyncing, onEnteringOrLeaving, readAhead } from '@/state/upkeep';

/** Nothing is erased, so signing in again opens the same data. */
function fallBackToSignIn(error: unknown): void {
  reportError(error);
  useSession.setState(SIGNED_OUT);
}

/** Opens the stored session, keeps sync and reminders going, and follows a draft or a pressed alert. */
export function useAppStart(): void {
  const account = useSession((session) => session.account);
  const isSignedIn = useSession(({ status }) => status === 'signedIn');
  // Lets Today be drawn first.
  const isUnderWay = useDeferredValue(isSignedIn) && isSignedIn;
  const route = useAlertRoute((request) => request.route);

  useEffect(() => {
    const restore = (): void => void restoreSession().then(askAfterEndedToken, fallBackToSignIn);
    restore();
    // iOS can start the app before the phone's first unlock, when its files can't be read.
    return onEnteringOrLeaving(restore);
  }, []);
  useEffect(() => (account ? keepReminding(account) : undefined), [account]);
  useEffect(() => (account && isUnderWay ? keepSyncing(account) : undefined), [account, isUnderWay]);
  useEffect(() => (account && isUnderWay ? readAhead(account) : undefined), [account, isUnderWay]);
  useEffect(() => (isSignedIn ? prepareForOffline() : undefined), [isSignedIn]);
  useEffect(() => {
    const draftRoute = account && isSignedIn ? resumeDrafts(account) : undefined;
    if (draftRoute) router.navigate(draftRoute as Href, { withAnchor: true });
  }, [account, isSignedIn]);
  useEffect(() => {
    if (route === null || !isSignedIn) return;
    useAlertRoute.setState({ route: null });
    // Navigating from a page would stack a second set of tabs on it. An open editor asks before it closes.
    if (router.canDismiss()) router.dismissTo(route);
    else router.navigate(route);
  }, [route, isSignedIn]);
}
