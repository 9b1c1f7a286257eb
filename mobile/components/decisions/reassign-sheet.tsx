import { formEndpoints, type PersonRef } from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonPicker, PressField } from '@/components/ui';
import type { FormWrite } from '@/hooks/use-form-action';

import { ActionSheet, type FormSheetProps } from './action-sheet';

export function ReassignSheet(props: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [person, setPerson] = useState<PersonRef | null>(null);
  const [picking, setPicking] = useState(false);
  const [tried, setTried] = useState(false);
  const holder = props.form.currentApproverId;

  function prepare(): FormWrite | null {
    setTried(true);
    return person && { route: 'reassign', body: { userId: person.id } };
  }

  return (
    <ActionSheet {...props} action="reassign" prepare={prepare}>
      <PressField
        label={t('decision.reassign.to')}
        placeholder={t('decision.reassign.pick')}
        value={person?.displayName}
        error={tried && !person ? t('decision.reassign.missing') : null}
        onPress={() => setPicking(true)}
      />
      <PersonPicker
        visible={picking}
        title={t('decision.reassign.to')}
        endpoint={formEndpoints.candidates}
        input={{ params: { id: props.form.id } }}
        excludeIds={holder ? [holder] : []}
        onPick={setPerson}
        onClose={() => setPicking(false)}
      />
    </ActionSheet>
  );
}
