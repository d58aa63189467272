import {
  BLANK_PROFILE,
  type HealthProfile,
  type PersonalTarget,
  PROFILE_ID,
} from '@steadwell/domain/records';

import { type EditOf, saveChanges, useRecord } from './records';
import { useSession } from './sessionStore';

/** The profile is in memory whenever an account is open. */
export function healthProfile(): HealthProfile {
  return useSession.getState().account?.records.get('profile', PROFILE_ID) ?? BLANK_PROFILE;
}

export function useHealthProfile(): HealthProfile {
  return useRecord('profile', PROFILE_ID).record ?? BLANK_PROFILE;
}

/** An editor passes the version that it opened with. */
export function editProfile(edit: EditOf<'profile'>, seen = healthProfile()): Promise<void> {
  return saveChanges([{ kind: 'profile', edit, seen }]);
}

/** `key` is a trend key or a metric. Null takes the target away. */
export function saveTarget(key: string, target: PersonalTarget | null): Promise<void> {
  return editProfile({ targets: { ...healthProfile().targets, [key]: target } });
}
