import { type ReactElement, useState } from 'react';

import { ChipGroup, ListRow, optionsOf, Sheet, Text } from '@/components';
import { setThemeChoice, THEME_CHOICES, type ThemeChoice, useThemeChoice } from '@/state/themeStore';

const LABELS: Record<ThemeChoice, string> = { system: 'System', light: 'Light', dark: 'Dark' };

export function ThemeRow(): ReactElement {
  const choice = useThemeChoice();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon="contrast-outline" title="Theme" value={LABELS[choice]} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="Theme" onClose={() => setIsOpen(false)}>
        <ChipGroup
          label="Theme"
          options={optionsOf(THEME_CHOICES, LABELS)}
          value={choice}
          onChange={setThemeChoice}
        />
        <Text variant="caption">System follows your device’s light or dark setting.</Text>
      </Sheet>
    </>
  );
}
