import type { Language } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterPills, type Choice } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';

// Each in its own language, so that it can be found from the other.
const languages: Choice<Language>[] = [
  { value: 'tr', label: 'Türkçe' },
  { value: 'en', label: 'English' },
];

export function LanguagePills({ onChange }: { onChange(language: Language): void }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  return <FilterPills wrap label={t('signIn.language')} options={languages} value={language} onChange={onChange} />;
}
