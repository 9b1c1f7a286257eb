import { useSyncExternalStore } from 'react';
import { Appearance, type TextStyle } from 'react-native';
import { createStore } from 'zustand';

import { palettes, type ColorName, type Palette } from '@/constants/theme';
import { sheetStyles } from '@/lib/sheet-styles';

type Scheme = keyof typeof palettes;

const phoneScheme = (): Scheme => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

// One listener for the app: `useColorScheme` would add one to the platform for every text and icon.
const schemeStore = createStore<Scheme>(phoneScheme);
Appearance.addChangeListener(() => schemeStore.setState(phoneScheme()));

export function useScheme(): Scheme {
  return useSyncExternalStore(schemeStore.subscribe, schemeStore.getState);
}

export function useColors(): Palette {
  return palettes[useScheme()];
}

const inkStyle = sheetStyles((color: string) => ({ color }));

/** The style that writes in one of the palette's colours. */
export function useInk(color: ColorName): TextStyle {
  return inkStyle(useColors()[color]);
}
