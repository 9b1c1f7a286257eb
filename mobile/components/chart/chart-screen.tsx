import { peopleEndpoints } from '@hr-approval/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, InnerScreen } from '@/components/ui';
import { useDrillDown } from '@/hooks/use-drill-down';
import { useMe } from '@/hooks/use-me';

import { ReportingLevel } from './reporting-level';

export function ChartScreen(): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMe();
  const drill = useDrillDown('managerId');
  return (
    <InnerScreen
      scroll={false}
      title={t('people.chart.title')}
      onBack={drill.back}
      actions={<IconButton icon="search" label={t('people.search')} onPress={() => router.push('/admin/people')} />}
    >
      <ReportingLevel
        endpoint={peopleEndpoints.chart}
        top={organisation.name}
        drill={drill}
        onEdit={(id) => router.push(`/admin/people/${id}`)}
      />
    </InnerScreen>
  );
}
