import { peopleEndpoints, type InvitedPerson } from '@hr-approval/core';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Button, DiscardSheet, FailureNotice, InnerScreen, OfflineNotice } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useOnline } from '@/hooks/use-online';
import { usePersonDraft } from '@/hooks/use-person-draft';
import { useWrite } from '@/hooks/use-write';
import { blankPerson, inputOfDraft } from '@/lib/person-draft';

import { InvitationSheet } from './invitation-sheet';
import { IdentityFields, PositionFields } from './person-fields';

export function NewPersonScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const scroller = useRef<ScrollView>(null);
  const [start, setStart] = useState(blankPerson);
  const [added, setAdded] = useState<InvitedPerson | null>(null);
  const form = usePersonDraft(start);
  const guard = useLeaveGuard(form.dirty);
  const write = useWrite(peopleEndpoints.create);

  async function add(): Promise<void> {
    const body = inputOfDraft(form.draft);
    scroller.current?.scrollTo({ y: 0 });
    if (!form.check(body)) return;
    const outcome = await write.run({ body });
    if (!outcome.ok) return form.showRefusal(outcome.error);
    // The next person usually joins the same team.
    setStart({ ...blankPerson, manager: form.draft.manager, unit: form.draft.unit });
    form.reset();
    setAdded(outcome.data);
  }

  const footer = (
    <>
      <OfflineNotice />
      <FailureNotice error={write.error?.problem?.fields ? null : write.error} />
      <Button label={t('people.addAndInvite')} disabled={!online} loading={write.pending} onPress={add} />
    </>
  );
  return (
    <InnerScreen title={t('people.newTitle')} footer={footer} scrollRef={scroller}>
      <IdentityFields form={form} />
      <PositionFields form={form} />
      <DiscardSheet guard={guard} />
      {added && (
        <InvitationSheet
          person={added}
          onClose={() => {
            setAdded(null);
            router.replace(`/admin/people/${added.id}`);
          }}
        >
          <Button variant="outline" label={t('people.addAnother')} onPress={() => setAdded(null)} />
        </InvitationSheet>
      )}
    </InnerScreen>
  );
}
