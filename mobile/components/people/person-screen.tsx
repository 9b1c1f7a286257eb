import { peopleEndpoints, type Person } from '@hr-approval/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Button,
  Column,
  DiscardSheet,
  FailureNotice,
  InlineNotice,
  InnerScreen,
  OfflineNotice,
  ResourceState,
  Row,
  showToast,
  Text,
} from '@/components/ui';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useMe } from '@/hooks/use-me';
import { useOnline } from '@/hooks/use-online';
import { usePersonDraft } from '@/hooks/use-person-draft';
import { useResource } from '@/hooks/use-resource';
import { useWrite } from '@/hooks/use-write';
import { draftOfPerson } from '@/lib/person-draft';
import { putResource } from '@/stores/cache-store';

import { EmploymentSection } from './employment-section';
import { MoveEffectNotice } from './move-effect';
import { PersonConflict } from './person-conflict';
import { IdentityFields, PositionFields } from './person-fields';
import { PersonLinks } from './person-links';
import { PersonTags } from './person-tags';
import { SignInSection } from './sign-in-section';

export function PersonScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const person = useResource(peopleEndpoints.get, { params: { id } });
  if (person.data) return <PersonEditor key={id} person={person.data} onRefresh={person.refresh} />;
  return (
    <InnerScreen title={t('people.personTitle')}>
      <ResourceState resource={person} />
    </InnerScreen>
  );
}

function PersonEditor({ person, onRefresh }: { person: Person; onRefresh(): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const own = useMe().id === person.id;
  const form = usePersonDraft(draftOfPerson(person));
  const guard = useLeaveGuard(form.dirty);
  const write = useWrite(peopleEndpoints.update);
  const [moveForms, setMoveForms] = useState(false);
  const params = { id: person.id };
  // Decided once: moving the section would close the sheet with a link that is shown only once.
  const [signInFirst] = useState(person.signIn !== 'ready');
  const signIn = person.active && <SignInSection person={person} />;

  // The version at which editing began. A newer one is merged under the edits, and always shown before Save sends it.
  const [seen, setSeen] = useState(person);
  if (!form.dirty && seen.version !== person.version) {
    setSeen(person);
    discard();
  }

  const { managerId } = form.changes;
  const managerChanges = managerId !== undefined;
  const preview = useResource(
    peopleEndpoints.previewMove,
    managerChanges ? { body: { userIds: [person.id], managerId } } : null,
  );

  function discard(): void {
    form.reset();
    write.clearError();
    setMoveForms(false);
  }

  async function save(): Promise<void> {
    if (!form.check(form.changes)) return;
    const outcome = await write.run({ params, body: { ...form.changes, moveForms, version: person.version } });
    if (!outcome.ok) return form.showRefusal(outcome.error);
    discard();
    putResource(peopleEndpoints.get, { params }, outcome.data);
    showToast({ tone: 'success', title: t('common.saved') });
  }

  const conflict = write.error?.code === 'version_conflict';
  const footer = form.dirty && (
    <>
      <OfflineNotice />
      {(conflict || seen.version !== person.version) && <PersonConflict seen={seen} now={person} />}
      {Object.keys(form.errors).length > 0 && <InlineNotice tone="danger" message={t('people.editor.checkFields')} />}
      <FailureNotice error={conflict || write.error?.problem?.fields ? null : write.error} />
      {own && !write.error && !form.draft.roles.includes('admin') && (
        <InlineNotice tone="warning" message={t('people.editor.losingAdmin')} />
      )}
      <Row wrap>
        <Button grow variant="soft" tone="neutral" label={t('people.editor.undo')} onPress={discard} />
        <Button grow label={t('common.save')} disabled={!online} loading={write.pending} onPress={save} />
      </Row>
    </>
  );

  return (
    <InnerScreen title={person.displayName} footer={footer} onRefresh={onRefresh}>
      <Row gap="md">
        <Avatar name={person.displayName} size={56} tone={person.active ? 'brand' : 'neutral'} />
        <Column gap="xs" style={styles.fill}>
          <Text color="secondary">{[person.unitName, person.login].filter(Boolean).join(' · ')}</Text>
          <PersonTags person={person} />
        </Column>
      </Row>
      {signInFirst && signIn}
      <PositionFields
        form={form}
        person={person}
        effect={
          managerChanges && (
            <MoveEffectNotice managerChanges preview={preview} moveForms={moveForms} onMoveForms={setMoveForms} />
          )
        }
      />
      <PersonLinks person={person} />
      <IdentityFields form={form} />
      {!signInFirst && signIn}
      <EmploymentSection person={person} locked={form.dirty} />
      <DiscardSheet guard={guard} />
    </InnerScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
