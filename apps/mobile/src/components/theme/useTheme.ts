import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Theme, themes } from './themes';

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook that returns the styles for the current theme. Each theme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles(): Styles {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create<Styles>(build(theme)));
  };
}
