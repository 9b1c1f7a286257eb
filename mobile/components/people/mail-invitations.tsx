import { mailInvitationLimit, peopleEndpoints, type EndpointInput } from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, InlineNotice, showToast } from '@/components/ui';
import { useOnline } from '@/hooks/use-online';
import { useResource } from '@/hooks/use-resource';
import { useWrite } from '@/hooks/use-write';

/** Offers to e-mail everyone on the list who cannot sign in yet. Where it cannot, says how to invite the uninvited. */
export function MailInvitations({ query }: EndpointInput<typeof peopleEndpoints.mailable>): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const mailable = useResource(peopleEndpoints.mailable, { query }).data?.people;
  const write = useWrite(peopleEndpoints.inviteByMail);
  if (mailable === 0 && query?.signIn === 'none') return <InlineNotice message={t('people.mailing.byHand')} />;
  if (!mailable) return null;

  async function send(): Promise<void> {
    const outcome = await write.run({ query });
    if (!outcome.ok) return;
    setAsking(false);
    showToast({ tone: 'success', title: t('people.mailing.done', { count: outcome.data.people }) });
  }

  return (
    <>
      <InlineNotice
        icon="mail-outline"
        message={t('people.mailing.offer', { count: mailable })}
        action={{ label: t('people.mailing.action'), onPress: () => setAsking(true) }}
      />
      <ConfirmSheet
        visible={asking}
        title={t('people.mailing.title', { count: Math.min(mailable, mailInvitationLimit) })}
        message={t('people.mailing.message')}
        confirmLabel={t('people.mailing.confirm')}
        disabled={!online}
        pending={write.pending}
        error={write.error}
        onConfirm={send}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
