import type { Person } from '@hr-approval/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Icon, RuledRow, Section, TextField, ToggleRow } from '@/components/ui';
import { UnitField } from '@/components/units/unit-picker';
import type { PersonForm } from '@/hooks/use-person-draft';

import { PersonField } from './person-field';

const grantedRoles = ['approver', 'hr', 'admin'] as const;
const addressInput = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

export function IdentityFields({ form: { draft, edit, errors } }: { form: PersonForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('people.editor.details')}>
      <Column>
        <TextField
          label={t('people.editor.displayName')}
          autoCapitalize="words"
          autoComplete="off"
          value={draft.displayName}
          error={errors.displayName}
          onChangeText={(displayName) => edit({ displayName })}
        />
        <TextField
          {...addressInput}
          label={t('people.editor.login')}
          hint={t('people.editor.loginHint')}
          value={draft.login}
          error={errors.login}
          onChangeText={(login) => edit({ login })}
        />
        <TextField
          {...addressInput}
          label={t('people.editor.email')}
          hint={t('people.editor.emailHint')}
          value={draft.email}
          error={errors.email}
          onChangeText={(email) => edit({ email })}
        />
      </Column>
    </Section>
  );
}

interface PositionFieldsProps {
  form: PersonForm;
  /** Absent for someone new. */
  person?: Person;
  /** Under the manager field. */
  effect?: ReactNode;
}

export function PositionFields({ form, person, effect }: PositionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { draft, changes, edit, errors } = form;
  const stranded = person?.active && person.managerInactive && !('managerId' in changes);
  const approverByTeam = Boolean(person?.teamSize) && !person?.roles.includes('approver');
  return (
    <>
      <Section title={t('people.editor.position')}>
        <Column>
          <PersonField
            label={t('people.manager')}
            noneLabel={t('people.noManager')}
            canManage={person && [person.id]}
            value={draft.manager}
            error={errors.managerId ?? (stranded ? t('people.editor.managerInactive') : null)}
            hint={person?.teamSize ? t('people.editor.loopHint') : undefined}
            onChange={(manager) => edit({ manager })}
          />
          {effect}
          <UnitField
            label={t('units.field')}
            noneLabel={t('units.none')}
            value={draft.unit}
            error={errors.unitId}
            onChange={(unit) => edit({ unit })}
          />
        </Column>
      </Section>
      <Section title={t('people.roles')}>
        <View>
          {approverByTeam && (
            <RuledRow
              label={t('words.role.approver')}
              hint={t('people.editor.roleHints.byTeam')}
              trailing={<Icon name="check" size={24} color="success" />}
            />
          )}
          {grantedRoles
            .filter((role) => role !== 'approver' || !approverByTeam)
            .map((role) => (
              <ToggleRow
                key={role}
                label={t(`words.role.${role}`)}
                hint={t(`people.editor.roleHints.${role}`)}
                value={draft.roles.includes(role)}
                onChange={(on) => edit({ roles: { [role]: on } })}
              />
            ))}
        </View>
      </Section>
    </>
  );
}
