import { BLANK_PREFERENCES, type Preferences, PREFERENCES_ID } from '@steadwell/domain/records';

import { type EditOf, saveChanges, useRecord } from './records';
import { useSession } from './sessionStore';

/** The preferences are in memory whenever an account is open. */
export function preferences(): Preferences {
  return useSession.getState().account?.records.get('preferences', PREFERENCES_ID) ?? BLANK_PREFERENCES;
}

export function usePreferences(): Preferences {
  return useRecord('preferences', PREFERENCES_ID).record ?? BLANK_PREFERENCES;
}

export function editPreferences(edit: EditOf<'preferences'>): Promise<void> {
  return saveChanges([{ kind: 'preferences', edit, seen: preferences() }]);
}
