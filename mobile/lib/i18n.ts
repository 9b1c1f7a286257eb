import type { Language } from '@hr-approval/core';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type * as allWording from '@/locales/en';
import * as en from '@/locales/en/first-screens';
import * as tr from '@/locales/tr/first-screens';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof allWording };
  }
}

const turkish: Record<keyof typeof en, object> = tr;
const phoneLanguage: Language = getLocales()[0]?.languageCode === 'tr' ? 'tr' : 'en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: phoneLanguage,
  resources: { en: { translation: { ...en } }, tr: { translation: { ...turkish } } },
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});
