import { Appearance } from 'react-native';

import type { ThemeChoice } from '@/state/themeStore';

/** Has the keyboard, alerts and pickers follow the app's theme. */
export function themeSystemControls(choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
