import { formEndpoints } from '@hr-approval/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, PagedList, TabScreen } from '@/components/ui';
import { usePagedList } from '@/hooks/use-paged-list';
import { useDraftStore } from '@/stores/draft-store';

import { MyFormCard, type OwnForm } from './my-form-card';

const startForm = (): void => router.push('/form/new');

export function MyFormsScreen(): ReactElement {
  const { t } = useTranslation();
  const list = usePagedList(formEndpoints.list, { query: { mine: '1' } });
  const drafts = useDraftStore((state) => state.drafts);

  const unlisted = Object.values(drafts).filter(({ id }) => !list.items.some((row) => row.id === id));
  const items: OwnForm[] = [
    ...unlisted.reverse().map((local) => ({ id: local.id, local })),
    ...list.items.map((row) => ({ id: row.id, row, local: drafts[row.id] })),
  ];

  return (
    <TabScreen
      scroll={false}
      title={t('common.tabs.myForms')}
      actions={<IconButton filled icon="add" label={t('editor.newTitle')} onPress={startForm} />}
    >
      <PagedList
        list={{ ...list, items }}
        renderItem={(form) => <MyFormCard form={form} />}
        empty={
          <EmptyState
            icon="description"
            title={t('myForms.empty')}
            message={t('myForms.emptyHint')}
            action={{ label: t('myForms.createFirst'), onPress: startForm }}
          />
        }
      />
    </TabScreen>
  );
}
