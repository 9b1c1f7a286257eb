import type { Problem } from '@hr-approval/core';
import { useSyncExternalStore } from 'react';

import type { ApiFailure } from '@/lib/api-failure';
import { formatsByLanguage, type Formats } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { problemText } from '@/lib/problem-text';

function watchLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

const currentFormats = (): Formats => formatsByLanguage[i18n.language === 'tr' ? 'tr' : 'en'];

/** Dates and numbers in the current language. */
export function useFormat(): Formats {
  return useSyncExternalStore(watchLanguage, currentFormats);
}

export function useProblemText(): (cause: ApiFailure | Problem) => string {
  const formats = useFormat();
  return (cause) => problemText(cause, formats);
}
