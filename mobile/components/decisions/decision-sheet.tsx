import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LongText } from '@/components/timeline/long-text';
import { Card, ResourceState } from '@/components/ui';

import { ActionSheet, type FormSheetProps } from './action-sheet';
import { DecisionFacts, Fact } from './decision-facts';
import { FormSummary } from './form-summary';

interface DecisionSheetProps extends FormSheetProps {
  action: 'approve' | 'reject' | 'return' | 'withdraw';
}

export function DecisionSheet(props: DecisionSheetProps): ReactElement {
  const { open, form, action } = props;
  const { t } = useTranslation();
  const approving = action === 'approve';
  // A row does not carry the allegation, and nobody should approve one unread.
  const unread = approving && form.kind === 'disciplinary' && !open.view && !open.gone;
  const statement = form.kind === 'leave' ? form.data.reason : form.data.description;
  return (
    <ActionSheet {...props} disabled={unread} prepare={() => ({ route: 'decide', body: { action } })}>
      <Card>
        <FormSummary form={form} />
        {approving && form.status === 'pending' && (
          <DecisionFacts form={form}>
            {form.attachmentCount > 0 && (
              <Fact icon="attach-file" text={t('detail.files', { count: form.attachmentCount })} />
            )}
          </DecisionFacts>
        )}
        {approving && statement !== '' && <LongText text={statement} />}
        {unread && <ResourceState resource={open} />}
      </Card>
    </ActionSheet>
  );
}
