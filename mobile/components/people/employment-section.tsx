import { peopleEndpoints, type Person } from '@hr-approval/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ConfirmSheet, InlineNotice, RuledRow, Section, showToast } from '@/components/ui';
import { useOnline } from '@/hooks/use-online';
import { useWrite } from '@/hooks/use-write';

/** Offboarding, and switching the account off and on. It waits while the editor above has unsaved changes. */
export function EmploymentSection({ person, locked }: { person: Person; locked: boolean }): ReactElement {
  const { t } = useTranslation();
  const disabled = !useOnline() || locked;
  // Fixed when the sheet opens, so that someone else's change cannot turn the question round.
  const [asking, setAsking] = useState<'deactivate' | 'reactivate' | null>(null);
  const write = useWrite(peopleEndpoints.update);
  const { id, active, version, displayName: name } = person;
  const offered = active ? 'deactivate' : 'reactivate';
  const conflict = write.error?.code === 'version_conflict';

  async function confirm(step: 'deactivate' | 'reactivate'): Promise<void> {
    const outcome = await write.run({ params: { id }, body: { version, active: step === 'reactivate' } });
    if (!outcome.ok) return;
    setAsking(null);
    showToast({ tone: 'success', title: t(`people.${step}.done`, { name }) });
  }

  return (
    <Section title={t('people.employment')}>
      <Card flush>
        <RuledRow
          icon={active ? 'pause-circle-outline' : 'play-circle-outline'}
          label={t(`people.${offered}.action`)}
          hint={t(`people.${offered}.hint`)}
          disabled={disabled}
          onPress={() => {
            write.clearError();
            setAsking(offered);
          }}
        />
        <RuledRow
          danger={active}
          icon="logout"
          label={t(active ? 'people.offboard.open' : 'people.offboard.openInactive')}
          hint={active ? t('people.offboard.hint') : null}
          disabled={disabled}
          onPress={() => router.push(`/admin/people/${id}/offboard`)}
        />
      </Card>
      {asking && (
        <ConfirmSheet
          visible
          tone={asking === 'deactivate' ? 'danger' : undefined}
          title={t(`people.${asking}.title`, { name })}
          message={t(`people.${asking}.message`)}
          confirmLabel={t(`people.${asking}.action`)}
          pending={write.pending}
          error={conflict ? null : write.error}
          onConfirm={() => confirm(asking)}
          onClose={() => setAsking(null)}
        >
          {conflict && <InlineNotice tone="warning" message={t('people.changedMeanwhile')} />}
        </ConfirmSheet>
      )}
    </Section>
  );
}
