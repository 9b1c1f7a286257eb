import { countTeam, type LeaveOutlook } from '@hr-approval/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { space, type ColorName } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { KnownForm } from '@/lib/form-news';

export function Fact({ icon, text, tone }: { icon: IconName; text: string; tone?: ColorName }): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} color={tone} />
      <Text variant="small" color={tone ?? 'secondary'} weight={tone && 'medium'} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

function figuresOf(form: KnownForm): Omit<LeaveOutlook, 'overdraws'> {
  if (!('timeline' in form)) return form;
  const left = form.balances.flatMap(({ after }) => after ?? []);
  return { balanceAfter: left.length > 0 ? Math.min(...left) : null, ...countTeam(form.teamAbsences) };
}

/** What an approver weighs: the balance afterwards, the team, and whatever is unusual. */
export function DecisionFacts({ form, children }: { form: KnownForm; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { balanceAfter, teamAway, teamAsked } = figuresOf(form);
  const short = balanceAfter !== null && balanceAfter < 0;
  const flags = form.flags.filter((flag) => flag === 'backdated' || (flag === 'overdraws' && !short));
  return (
    <View style={styles.facts}>
      {balanceAfter !== null && (
        <Fact
          icon="data-usage"
          tone={short ? 'danger' : undefined}
          text={t(short ? 'detail.shortBy' : 'detail.leftAfter', { days: format.days(Math.abs(balanceAfter)) })}
        />
      )}
      {form.kind === 'leave' && teamAway === 0 && !teamAsked && (
        <Fact icon="people-outline" text={t('detail.noneAway')} />
      )}
      {!!teamAway && <Fact icon="people-outline" tone="warning" text={t('detail.teamAway', { count: teamAway })} />}
      {!!teamAsked && <Fact icon="hourglass-empty" tone="warning" text={t('detail.teamAsked', { count: teamAsked })} />}
      {flags.map((flag) => (
        <Fact key={flag} icon="warning-amber" tone="warning" text={t(`detail.flag.${flag}`)} />
      ))}
      {form.onBehalfOf && (
        <Fact icon="swap-horiz" tone="info" text={t('detail.onBehalfOf', { name: form.onBehalfOf.displayName })} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: 2 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  text: { flexShrink: 1, minWidth: 0 },
});
