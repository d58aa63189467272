import type { ThemeChoice } from '@/state/themeStore';

export function themeSystemControls(choice: ThemeChoice): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
}
