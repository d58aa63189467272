import type { Profile } from '@steadwell/domain/api';
import { create } from 'zustand';

import { AppError } from '@/core/errors';
import type { Account } from '@/services/account';
import type { ClearingCode } from '@/services/savedSession';

interface Session {
  readonly status: 'starting' | 'signedOut' | 'signedIn';
  readonly profile: Profile | null;
  /** The server refused the token. Profile and account stay, so that reminders still ring and can be answered. */
  readonly expired: boolean;
  readonly account: Account | null;
  /** Why the device has cleared itself, until the next sign-in. */
  readonly clearedBecause: ClearingCode | null;
}

export const SIGNED_OUT: Session = {
  status: 'signedOut',
  profile: null,
  expired: false,
  account: null,
  clearedBecause: null,
};

export const useSession = create<Session>(() => ({ ...SIGNED_OUT, status: 'starting' }));

export function currentAccount(): Account {
  const { account } = useSession.getState();
  if (!account) throw new AppError('You are signed out. Sign in to go on.');
  return account;
}

/** The account, while the server accepts its token. */
export function connectedAccount(): Account | null {
  const { status, account } = useSession.getState();
  return status === 'signedIn' ? account : null;
}
