import type { Problem } from '@hr-approval/core';
import { useTranslation } from 'react-i18next';

import type { ApiFailure } from '@/lib/api-failure';
import { formatsByLanguage, type Formats } from '@/lib/format';
import { problemText } from '@/lib/problem-text';

/** Dates and numbers in the current language. */
export function useFormat(): Formats {
  const { t } = useTranslation();
  return formatsByLanguage[t('common.languageCode') === 'tr' ? 'tr' : 'en'];
}

export function useProblemText(): (cause: ApiFailure | Problem) => string {
  const formats = useFormat();
  return (cause) => problemText(cause, formats);
}
