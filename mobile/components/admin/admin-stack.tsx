import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, InnerScreen } from '@/components/ui';
import { useMe } from '@/hooks/use-me';

/** Every screen under `/admin`. They close at once for someone who loses the role. */
export function AdminStack(): ReactElement {
  const { t } = useTranslation();
  if (useMe().roles.includes('admin')) return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <InnerScreen title={t('common.tabs.admin')}>
      <EmptyState icon="lock-outline" title={t('admin.closed.title')} message={t('admin.closed.message')} />
    </InnerScreen>
  );
}
