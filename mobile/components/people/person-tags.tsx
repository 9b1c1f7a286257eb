import type { Person, SignInState } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Tag } from '@/components/ui';
import type { Tone } from '@/constants/theme';

const signInTones: Record<Exclude<SignInState, 'ready'>, Tone> = {
  none: 'neutral',
  invited: 'info',
  expired: 'warning',
};

/** What sets a person apart from an ordinary active employee. */
export function PersonTags({ person }: { person: Person }): ReactElement | null {
  const { t } = useTranslation();
  const { active, roles, teamSize, signIn, managerInactive } = person;
  const duties = roles.filter((role) => role !== 'employee' && (role !== 'approver' || teamSize === 0));
  const tags = [
    !active && <Tag key="inactive" label={t('people.inactive')} icon="block" />,
    ...duties.map((role) => <Tag key={role} tone="brand" label={t(`words.role.${role}`)} />),
    teamSize > 0 && <Tag key="team" icon="groups" label={t('people.teamOf', { count: teamSize })} />,
    active && managerInactive && <Tag key="manager" tone="warning" label={t('people.managerInactive')} />,
    active && signIn !== 'ready' && (
      <Tag key="signIn" tone={signInTones[signIn]} label={t(`people.signIn.states.${signIn}`)} />
    ),
  ].filter(Boolean);
  return tags.length === 0 ? null : (
    <Row wrap gap="xs">
      {tags}
    </Row>
  );
}
