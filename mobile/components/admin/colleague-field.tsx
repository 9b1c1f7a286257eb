import { profileEndpoints, type PersonRef } from '@hr-approval/core';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonPicker, PressField } from '@/components/ui';

interface ColleagueFieldProps extends Omit<ComponentProps<typeof PressField>, 'onPress'> {
  onPick(person: PersonRef): void;
  excludeIds?: string[];
}

/** Picks any active person. */
export function ColleagueField({ onPick, excludeIds, ...field }: ColleagueFieldProps): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PressField
        {...field}
        icon="person-search"
        placeholder={t('chains.step.choosePerson')}
        onPress={() => setPicking(true)}
      />
      <PersonPicker
        visible={picking}
        title={field.label}
        endpoint={profileEndpoints.colleagues}
        input={{}}
        excludeIds={excludeIds}
        onPick={onPick}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
