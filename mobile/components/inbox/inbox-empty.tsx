import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoMatches } from '@/components/ui';

interface InboxEmptyProps {
  decided: boolean;
  searching: boolean;
  /** Present while a type is chosen. */
  onShowAll?(): void;
}

export function InboxEmpty({ decided, searching, onShowAll }: InboxEmptyProps): ReactElement {
  const { t } = useTranslation();
  if (searching) return <NoMatches />;
  if (onShowAll) {
    const action = { label: t('inbox.emptyKind.action'), onPress: onShowAll };
    return <EmptyState icon="filter-list" title={t('inbox.emptyKind.title')} action={action} />;
  }
  if (decided) {
    return (
      <EmptyState icon="history" title={t('inbox.emptyDecided.title')} message={t('inbox.emptyDecided.message')} />
    );
  }
  return (
    <EmptyState
      icon="task-alt"
      title={t('inbox.empty.title')}
      message={t('inbox.empty.message')}
      action={{ label: t('inbox.empty.action'), onPress: () => router.push('/form/new') }}
    />
  );
}
