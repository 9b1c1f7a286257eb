import { peopleEndpoints, type OffboardingPlan, type PersonRef } from '@hr-approval/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmSheet,
  goBack,
  InlineNotice,
  InnerScreen,
  OfflineNotice,
  ResourceState,
  showToast,
} from '@/components/ui';
import { useOnline } from '@/hooks/use-online';
import { useResource } from '@/hooks/use-resource';
import { useWrite } from '@/hooks/use-write';
import { draftOfPerson } from '@/lib/person-draft';
import { putResource } from '@/stores/cache-store';

import { LeaverForms, OffboardingDuties } from './offboarding-duties';
import { PersonField } from './person-field';

export function OffboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const plan = useResource(peopleEndpoints.offboardingPlan, { params: { id } });
  if (plan.data) return <Handover plan={plan.data} />;
  return (
    <InnerScreen title={t('people.offboard.title')}>
      <ResourceState resource={plan} />
    </InnerScreen>
  );
}

function Handover({ plan }: { plan: OffboardingPlan }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [picked, setPicked] = useState<PersonRef | null>();
  const [asking, setAsking] = useState(false);
  const write = useWrite(peopleEndpoints.offboard);

  const { person, soleRoles } = plan;
  const name = person.displayName;
  const hasDuties = plan.directReports + plan.waitingForms + plan.chains.length + plan.coverReceived > 0;
  const suggested = hasDuties && !person.managerInactive ? draftOfPerson(person).manager : null;
  const successor = picked === undefined ? suggested : picked;
  const conflict = write.error?.code === 'version_conflict';
  const lastAdmin = soleRoles.includes('admin');

  async function offboard(): Promise<void> {
    const params = { id: person.id };
    const outcome = await write.run({ params, body: { successorId: successor?.id, version: person.version } });
    if (outcome.ok || outcome.error?.code === 'version_conflict') setAsking(false);
    if (!outcome.ok) return;
    putResource(peopleEndpoints.get, { params }, outcome.data);
    showToast({ tone: 'success', title: t('people.offboard.done', { name }) });
    goBack();
  }

  const footer = (
    <>
      <OfflineNotice />
      {conflict && <InlineNotice tone="warning" message={t('people.changedMeanwhile')} />}
      <Button
        label={t('people.offboard.action')}
        disabled={!online || lastAdmin}
        onPress={() => {
          write.clearError();
          setAsking(true);
        }}
      />
    </>
  );
  return (
    <InnerScreen title={t('people.offboard.title')} subtitle={name} footer={footer}>
      {lastAdmin && <InlineNotice tone="danger" message={t('people.offboard.lastAdmin', { name })} />}
      {soleRoles.includes('hr') && <InlineNotice tone="warning" message={t('people.offboard.lastHr', { name })} />}
      {hasDuties ? (
        <PersonField
          label={t('people.offboard.successor')}
          noneLabel={t('people.offboard.noSuccessor')}
          hint={plan.directReports > 0 ? t('people.offboard.successorHint') : undefined}
          excludeIds={[person.id]}
          value={successor}
          onChange={setPicked}
        />
      ) : (
        <InlineNotice tone="success" message={t('people.offboard.nothingHeld')} />
      )}
      <OffboardingDuties plan={plan} successor={successor} />
      <LeaverForms forms={plan.openForms} />
      <ConfirmSheet
        visible={asking}
        tone="danger"
        title={t('people.offboard.confirmTitle', { name })}
        message={t('people.offboard.confirmMessage')}
        confirmLabel={t('people.offboard.confirm')}
        pending={write.pending}
        error={write.error}
        onConfirm={offboard}
        onClose={() => setAsking(false)}
      />
    </InnerScreen>
  );
}
