import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('common.notFound.action'), onPress: () => router.replace('/') };
  return <EmptyState icon="link-off" title={t('common.notFound.title')} action={action} />;
}
