import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ThemeProvider as PaperThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';

import { useColors, useScheme } from '@/hooks/use-colors';

/** Hands the palette to Paper and to the navigator. */
export function AppTheme({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const dark = useScheme() === 'dark';
  const navigation = dark ? DarkTheme : DefaultTheme;
  // Importing one of Paper's themes by name would bundle all of Paper.
  const paper = usePaperTheme();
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
    <PaperThemeProvider theme={{ ...paper, dark, roundness: 2, colors: paperColors }}>
      <ThemeProvider value={{ ...navigation, colors: { ...navigation.colors, background: colors.background } }}>
        <StatusBar style="auto" />
        {children}
      </ThemeProvider>
    </PaperThemeProvider>
  );
}
