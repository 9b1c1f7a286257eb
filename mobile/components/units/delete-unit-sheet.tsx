import { unitEndpoints, type Unit } from '@hr-approval/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, InlineNotice, showToast, Text } from '@/components/ui';
import { useOnline } from '@/hooks/use-online';
import { useWrite } from '@/hooks/use-write';

const uses = ['people', 'inactivePeople', 'subUnits', 'chains'] as const;

export function DeleteUnitSheet({ unit, onClose }: { unit: Unit; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const write = useWrite(unitEndpoints.remove);
  const { id, name, version } = unit;
  const inUse = write.error?.code === 'unit_in_use';
  const countOf = (use: (typeof uses)[number]): number => Number(write.error?.problem?.params?.[use] ?? 0);

  async function remove(): Promise<void> {
    const outcome = await write.run({ params: { id }, query: { version } });
    if (outcome.ok) showToast({ tone: 'success', title: t('units.deleted', { name }) });
    else if (outcome.error?.code === 'version_conflict') showToast({ tone: 'warning', title: t('units.changed') });
    else return;
    onClose();
  }
  function showPeople(): void {
    onClose();
    router.push({ pathname: '/admin/people', params: { unitId: id, unitName: name, status: 'all' } });
  }

  const hasPeople = countOf('people') + countOf('inactivePeople') > 0;
  return (
    <ConfirmSheet
      visible
      tone="danger"
      title={t('units.deleteTitle', { name })}
      message={t('units.deleteMessage')}
      confirmLabel={t('common.delete')}
      disabled={!online || inUse}
      pending={write.pending}
      error={inUse ? null : write.error}
      onConfirm={remove}
      onClose={onClose}
    >
      {inUse && (
        <InlineNotice
          tone="danger"
          title={t('units.inUse')}
          action={hasPeople ? { label: t('units.showPeople'), onPress: showPeople } : undefined}
        >
          {uses.filter(countOf).map((use) => (
            <Text key={use} variant="small">
              {t(`units.use.${use}`, { count: countOf(use) })}
            </Text>
          ))}
        </InlineNotice>
      )}
    </ConfirmSheet>
  );
}
