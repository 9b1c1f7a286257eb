import type { InvitedPerson } from '@hr-approval/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, InlineNotice, Sheet, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { linkSharing, passOnLink } from '@/lib/link-sharing';

interface InvitationSheetProps {
  person: InvitedPerson;
  onClose(): void;
  /** Another button, above "Done". */
  children?: ReactNode;
}

/** The one time that an invitation's link can be read. */
export function InvitationSheet({ person, onClose, children }: InvitationSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name: company, code } = useMe().organisation;
  const [outcome, setOutcome] = useState<'passed' | 'failed' | null>(null);
  const { invitationUrl: url, invitationExpiresAt: expiry, displayName: name, login } = person;
  const facts = { name, login, date: expiry && format.dateTime(expiry), company, code };

  const passOn = (link: string): Promise<void> =>
    passOnLink(link, t('people.invitation.message', facts)).then(
      () => setOutcome('passed'),
      () => setOutcome('failed'),
    );
  const copied = outcome === 'passed' && linkSharing === 'copy';
  const footer = (
    <>
      {url && (
        <Button
          icon={copied ? 'check' : linkSharing === 'copy' ? 'content-copy' : 'share'}
          label={t(`people.invitation.${copied ? 'copied' : linkSharing}`)}
          onPress={() => passOn(url)}
        />
      )}
      {children}
      <Button variant="soft" tone="neutral" label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet visible title={t('people.invitation.title', { name })} onClose={onClose} footer={footer}>
      <Column>
        <Text>{t(url ? 'people.invitation.passOn' : 'people.invitation.mailed', facts)}</Text>
        {url && (
          <Card>
            <Text selectable variant="small" color="secondary" testID="invitation-link">
              {url}
            </Text>
          </Card>
        )}
        <Text variant="small" color="secondary">
          {t('people.invitation.then', facts)}
        </Text>
        {outcome === 'failed' && <InlineNotice tone="warning" message={t('people.invitation.failed')} />}
      </Column>
    </Sheet>
  );
}
