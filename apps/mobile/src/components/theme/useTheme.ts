import { createContext, useContext } from 'react';
import type { StyleSheet } from 'react-native';

import { type Theme, themes } from './themes';

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Works out a sheet for each scheme as its module loads, and gives the hook that picks the one in force. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  sheetFor: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = { light: sheetFor(themes.light), dark: sheetFor(themes.dark) };
  return function useSheet(): Styles {
    return sheets[useTheme().scheme];
  };
}
