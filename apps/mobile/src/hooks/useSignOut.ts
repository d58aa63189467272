import { confirm, showFailure } from '@/components';
import { formatCount } from '@/core/format';
import { signOut } from '@/state/session';
import { countUnsent } from '@/state/unsent';

function confirmSignOut(unsentCount: number): Promise<boolean> {
  if (unsentCount === 0) {
    return confirm({
      title: 'Sign out?',
      message: 'Reminders stop on this device. Your records stay in your account.',
      confirmLabel: 'Sign out',
    });
  }
  return confirm({
    title: `${formatCount(unsentCount, 'change has', 'changes have')} not been sent`,
    message:
      'What has not reached your account is lost if you sign out now. Let the app sync first to keep it.',
    confirmLabel: 'Sign out anyway',
    destructive: true,
  });
}

async function askAndSignOut(): Promise<void> {
  if (await confirmSignOut(await countUnsent())) await signOut();
}

/** Returns a function that asks, and then clears this device. */
export function useSignOut(): () => Promise<void> {
  return () => askAndSignOut().catch(showFailure);
}
