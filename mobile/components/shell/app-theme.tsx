import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { useColors, useScheme } from '@/hooks/use-colors';

/** Hands the palette to Paper and to the navigator. */
export function AppTheme({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const [paper, navigation] = useScheme() === 'dark' ? [MD3DarkTheme, DarkTheme] : [MD3LightTheme, DefaultTheme];
  const paperColors = {
    ...paper.colors,
    primary: colors.filled,
    onPrimary: colors.onFilled,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.soft.neutral,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondary,
    outline: colors.muted,
    outlineVariant: colors.rule,
    error: colors.danger,
  };
  return (
    <PaperThemeProvider theme={{ ...paper, roundness: 2, colors: paperColors }}>
      <ThemeProvider value={{ ...navigation, colors: { ...navigation.colors, background: colors.background } }}>
        <StatusBar style="auto" />
        {children}
      </ThemeProvider>
    </PaperThemeProvider>
  );
}
