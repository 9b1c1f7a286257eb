import { peopleEndpoints, type InvitedPerson, type Person } from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ConfirmSheet, FailureNotice, Row, Section, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useOnline } from '@/hooks/use-online';
import { useWrite } from '@/hooks/use-write';

import { InvitationSheet } from './invitation-sheet';

type SignInTask = 'invite' | 'revoke' | 'reset';

export function SignInSection({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const own = useMe().id === person.id;
  const [asking, setAsking] = useState<SignInTask | null>(null);
  const [invited, setInvited] = useState<InvitedPerson | null>(null);
  const invite = useWrite(peopleEndpoints.invite);
  const revoke = useWrite(peopleEndpoints.revokeInvitation);
  const reset = useWrite(peopleEndpoints.resetSignIn);
  const writes = { invite, revoke, reset };
  const { signIn, invitationExpiresAt: expiry, displayName: name } = person;

  async function perform(task: SignInTask): Promise<void> {
    const outcome = await writes[task].run({ params: { id: person.id } });
    if (!outcome.ok) return;
    setAsking(null);
    if (task !== 'revoke') setInvited(outcome.data);
  }
  const button = (task: SignInTask, label: string = t(`people.signIn.${task}.action`)): ReactElement => (
    <Button
      compact
      variant="soft"
      tone={task === 'invite' ? 'brand' : 'neutral'}
      label={label}
      disabled={!online}
      loading={writes[task].pending}
      onPress={() => {
        writes[task].clearError();
        // Only something that stops a link or a password from working needs a question first.
        if (signIn === 'invited' || signIn === 'ready') setAsking(task);
        else void perform(task);
      }}
    />
  );

  return (
    <Section title={t('people.signIn.title')}>
      <Card>
        <Text color="secondary">{t(`people.signIn.notes.${signIn}`, { date: expiry && format.dateTime(expiry) })}</Text>
        {!asking && <FailureNotice error={invite.error} />}
        {!own && (
          <Row wrap>
            {signIn === 'none' && button('invite', t('people.signIn.invite.first'))}
            {(signIn === 'invited' || signIn === 'expired') && button('invite')}
            {signIn === 'invited' && button('revoke')}
            {signIn === 'ready' && button('reset')}
          </Row>
        )}
      </Card>
      {asking && (
        <ConfirmSheet
          visible
          tone={asking === 'invite' ? undefined : 'danger'}
          title={t(`people.signIn.${asking}.title`, { name })}
          message={t(`people.signIn.${asking}.message`)}
          confirmLabel={t(`people.signIn.${asking}.action`)}
          pending={writes[asking].pending}
          error={writes[asking].error}
          onConfirm={() => perform(asking)}
          onClose={() => setAsking(null)}
        />
      )}
      {invited && <InvitationSheet person={invited} onClose={() => setInvited(null)} />}
    </Section>
  );
}
