import { yearOf, type YearBalance } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { radii, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { todayIn } from '@/lib/calendar-date';

const leftOf = (balance: YearBalance): number => balance.annualEntitled - balance.annualUsed;

export function BalanceCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const { balances, organisation } = useMe();
  const year = yearOf(todayIn(organisation.timezone));
  const current = balances.find((balance) => balance.year === year);
  const next = balances.find((balance) => balance.year === year + 1);
  const shareLeft = current?.annualEntitled ? leftOf(current) / current.annualEntitled : 0;

  return (
    <Card testID="leave-balance">
      <Text variant="small" weight="medium" color="secondary">
        {t('profile.balance', { year })}
      </Text>
      {current ? (
        <>
          <Text variant="display">{format.days(leftOf(current))}</Text>
          <View style={[styles.track, { backgroundColor: colors.soft.neutral }]}>
            <View style={{ flex: 1, width: `${shareLeft * 100}%`, backgroundColor: colors.accent }} />
          </View>
          <Text variant="small" color="muted">
            {t('profile.used', { used: format.number(current.annualUsed), total: format.days(current.annualEntitled) })}
          </Text>
        </>
      ) : (
        <Text>{t('problems.noEntitlementInYear', { year })}</Text>
      )}
      {next && (
        <Text variant="small" color="muted">
          {t('editor.balance', { year: next.year, days: format.days(leftOf(next)) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: radii.pill, overflow: 'hidden' },
});
