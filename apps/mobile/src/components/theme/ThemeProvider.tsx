import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useThemeChoice } from '@/state/themeStore';

import { themeSystemControls } from './systemControls';
import { themes } from './themes';
import { ThemeContext } from './useTheme';

export function ThemeProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const choice = useThemeChoice();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[choice === 'system' ? systemScheme : choice];
  const dark = theme.scheme === 'dark';
  const background = theme.colors.page;

  useEffect(() => themeSystemControls(choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }),
    [dark, background],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ThemeContext>
  );
}
