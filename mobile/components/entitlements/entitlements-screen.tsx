import { entitlementEndpoints, oversightEndpoints, type EntitlementInput, type Overview } from '@hr-approval/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColleagueField } from '@/components/admin/colleague-field';
import { Button, Card, FailureNotice, InnerScreen, ResourceState, RuledRow, showToast, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useResource } from '@/hooks/use-resource';
import { useWrite } from '@/hooks/use-write';

import { EntitlementSheet } from './entitlement-sheet';

export function EntitlementsScreen(): ReactElement {
  const { t } = useTranslation();
  const overview = useResource(oversightEndpoints.overview, {});
  return (
    <InnerScreen title={t('admin.tiles.entitlements')} onRefresh={overview.refresh}>
      {overview.data ? (
        <>
          <FailureNotice error={overview.error} onRetry={overview.refresh} />
          <Missing {...overview.data} />
          <ColleagueField
            label={t('entitlements.onePerson')}
            value={null}
            onPick={({ id }) => router.push(`/admin/entitlements/${id}`)}
          />
          <Card flush>
            <RuledRow
              icon="event-repeat"
              label={t('entitlements.opening.title')}
              hint={t('entitlements.opening.hint')}
              onPress={() => router.push(`/admin/open-year?year=${overview.data?.yearToOpen ?? ''}`)}
            />
          </Card>
        </>
      ) : (
        <ResourceState resource={overview} />
      )}
    </InnerScreen>
  );
}

function Missing({ year, withoutEntitlement }: Overview): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const filling = useWrite(entitlementEndpoints.fill);

  async function fill(body: EntitlementInput): Promise<void> {
    const outcome = await filling.run({ params: { year }, body });
    if (!outcome.ok) return;
    setAsking(false);
    showToast({ tone: 'success', title: t('entitlements.missing.filled', { count: outcome.data.people }) });
  }

  return (
    <Card>
      {withoutEntitlement === 0 ? (
        <Text variant="heading" color="success">
          {t('entitlements.missing.none', { year })}
        </Text>
      ) : (
        <>
          <Text variant="small" color="muted">
            {t('entitlements.missing.title', { year })}
          </Text>
          <Text variant="display">{format.number(withoutEntitlement)}</Text>
          <Button label={t('entitlements.missing.fill')} onPress={() => setAsking(true)} />
          <Button
            variant="soft"
            label={t('entitlements.missing.list')}
            onPress={() => router.push('/admin/people?filter=no_entitlement')}
          />
        </>
      )}
      {asking && (
        <EntitlementSheet
          title={t('entitlements.missing.fill')}
          message={t('entitlements.missing.fillMessage', { year })}
          write={filling}
          onSave={fill}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
