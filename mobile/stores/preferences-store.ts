import type { Language } from '@hr-approval/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  organisationCode: string;
  /** Null follows the phone. Signing in sets it to the account's language. */
  language: Language | null;
  /** The ids of leave forms for which the offer of a stand-in was put away. */
  dismissedOffers: string[];
}

/** What the phone remembers between sign-ins. Nothing here names a person. */
export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ organisationCode: '', language: null, dismissedOffers: [] }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
