import type { NewPerson, Person } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice, Text } from '@/components/ui';
import { changedInput, draftOfPerson } from '@/lib/person-draft';

/** Says what someone else saved while this administrator was editing. */
export function PersonConflict({ seen, now }: { seen: Person; now: Person }): ReactElement {
  const { t } = useTranslation();
  const lines: Record<keyof NewPerson, string> = {
    displayName: `${t('people.editor.displayName')}: ${now.displayName}`,
    login: `${t('people.editor.login')}: ${now.login}`,
    email: `${t('people.editor.email')}: ${now.email ?? t('common.none')}`,
    managerId: `${t('people.manager')}: ${now.managerName ?? t('common.none')}`,
    unitId: `${t('units.field')}: ${now.unitName ?? t('common.none')}`,
    roles: `${t('people.roles')}: ${now.roles.map((role) => t(`words.role.${role}`)).join(', ')}`,
  };
  const fields = Object.keys(changedInput(draftOfPerson(seen), draftOfPerson(now))) as (keyof NewPerson)[];
  const changed = fields.map((field) => lines[field]);
  if (seen.active !== now.active) changed.push(t(`people.filters.statuses.${now.active ? 'active' : 'inactive'}`));
  return (
    <InlineNotice tone="warning" title={t('people.editor.conflictTitle')}>
      {changed.map((line) => (
        <Text key={line} variant="small" weight="medium">
          {line}
        </Text>
      ))}
      <Text variant="small">{t('people.editor.conflictMessage')}</Text>
    </InlineNotice>
  );
}
