import { useEffect } from 'react';
import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n';
import { usePreferencesStore } from '@/stores/preferences-store';

/** Shows the app in the chosen language, and tells a browser which one that is. */
export function useAppLanguage(): void {
  const language = usePreferencesStore((state) => state.language);
  useEffect(() => {
    if (language) void i18n.changeLanguage(language);
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = i18n.language;
    document.title = i18n.t('common.appName');
  }, [language]);
}
