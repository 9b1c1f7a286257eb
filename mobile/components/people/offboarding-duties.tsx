import type { OffboardingPlan, PersonRef } from '@hr-approval/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, RuledRow, Section, StatusTag, Text } from '@/components/ui';
import { kindIcons } from '@/constants/form-look';
import { useFormat } from '@/hooks/use-format';

const dutyIcons = {
  reports: 'groups',
  waiting: 'inbox',
  chains: 'linear-scale',
  coverReceived: 'swap-horiz',
  coverGiven: 'event-busy',
} as const;

/** Each thing that the leaver holds, with what will become of it. */
export function OffboardingDuties(props: { plan: OffboardingPlan; successor: PersonRef | null }): ReactElement {
  const { plan, successor } = props;
  const { t } = useTranslation();
  const { person, directReports: reports, waitingForms: waiting, chains, coverReceived, coverGiven } = plan;
  const counts = { reports, waiting, chains: chains.length, coverReceived, coverGiven };
  const held = (Object.keys(counts) as (keyof typeof counts)[]).filter((duty) => counts[duty] > 0);

  function outcome(duty: keyof typeof counts): string {
    const above = person.managerInactive ? null : person.managerName;
    const name = successor?.displayName ?? (duty === 'reports' ? above : null);
    return t(`people.offboard.duties.${duty}.${name ? 'handed' : 'unhanded'}`, { name });
  }

  return (
    <Section title={t('people.offboard.whatHappens')}>
      <Card flush>
        {held.map((duty) => (
          <RuledRow
            key={duty}
            icon={dutyIcons[duty]}
            label={t(`people.offboard.duties.${duty}.count`, { count: counts[duty] })}
            hint={outcome(duty)}
          />
        ))}
        <RuledRow icon="lock-outline" label={t('people.offboard.account')} hint={t('people.offboard.accountHint')} />
      </Card>
    </Section>
  );
}

export function LeaverForms({ forms }: { forms: OffboardingPlan['openForms'] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (forms.length === 0) return null;
  return (
    <Section title={t('people.offboard.ownForms')}>
      <Text variant="small" color="secondary">
        {t('people.offboard.ownFormsHint')}
      </Text>
      <Card flush>
        {forms.map(({ id, kind, status, submittedAt }) => (
          <RuledRow
            key={id}
            icon={kindIcons[kind]}
            label={t(`words.formName.${kind}`)}
            hint={submittedAt && format.day(submittedAt)}
            trailing={
              <View>
                <StatusTag status={status} />
              </View>
            }
            onPress={() => router.push(`/form/${id}`)}
          />
        ))}
      </Card>
    </Section>
  );
}
