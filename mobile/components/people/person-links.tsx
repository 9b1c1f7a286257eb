import type { Person } from '@hr-approval/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, RuledRow } from '@/components/ui';

export function PersonLinks({ person: { id, displayName, teamSize } }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card flush>
      {teamSize > 0 && (
        <>
          <RuledRow
            icon="account-tree"
            label={t('people.links.chart')}
            onPress={() => router.push({ pathname: '/admin/chart', params: { managerId: id } })}
          />
          <RuledRow
            icon="groups"
            label={t('people.links.reports')}
            onPress={() =>
              router.push({ pathname: '/admin/people', params: { managerId: id, managerName: displayName } })
            }
          />
        </>
      )}
      <RuledRow
        icon="beach-access"
        label={t('people.links.entitlements')}
        onPress={() => router.push(`/admin/entitlements/${id}`)}
      />
      <RuledRow
        icon="swap-horiz"
        label={t('people.links.standIns')}
        onPress={() => router.push({ pathname: '/stand-ins', params: { userId: id } })}
      />
    </Card>
  );
}
