import type { FormRow, FormView } from '@hr-approval/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/decisions/action-sheet';
import { Button, InlineNotice } from '@/components/ui';
import { doneText } from '@/lib/timeline-text';

export function DoneNotice({ action, result }: { action: SheetAction; result: FormView }): ReactElement {
  const { t } = useTranslation();
  return <InlineNotice tone="success" title={t(`decision.done.${action}`)} message={doneText(t, result)} />;
}

export function NextFormButton({ next }: { next: FormRow | undefined }): ReactElement {
  const { t } = useTranslation();
  if (!next)
    return <Button variant="soft" icon="inbox" label={t('decision.next.none')} onPress={() => router.dismissTo('/')} />;
  return (
    <Button
      icon="arrow-forward"
      label={t('decision.next.waiting', { name: next.requesterName })}
      onPress={() => router.replace(`/form/${next.id}`)}
    />
  );
}
