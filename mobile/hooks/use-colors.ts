import { Appearance } from 'react-native';
import { create } from 'zustand';

import { palettes, type Palette } from '@/constants/theme';

type Scheme = keyof typeof palettes;

const phoneScheme = (): Scheme => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

// One listener for the app: `useColorScheme` would add one to the platform for every text and icon.
const useSchemeStore = create<Scheme>(phoneScheme);
Appearance.addChangeListener(() => useSchemeStore.setState(phoneScheme()));

export function useScheme(): Scheme {
  return useSchemeStore();
}

export function useColors(): Palette {
  return palettes[useScheme()];
}
