import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { ColorsContext } from '@/hooks/use-colors';

export function ThemeProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <ColorsContext value={colors}>
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
      <StatusBar style="auto" />
    </ColorsContext>
  );
}
