import type { Language } from '@hr-approval/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  organisationCode: string;
  /** Null follows the phone. Signing in sets it to the account's language. */
  language: Language | null;
}

/** What the phone remembers between sign-ins. Nothing here is about a person. */
export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ organisationCode: '', language: null }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
