import type { BalanceEffect } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, LabelledValue, Row, Section, Text } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useFormat } from '@/hooks/use-format';

/** One year's annual leave, before and after this request. */
export function BalanceCard({ effect }: { effect: BalanceEffect }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const { year, days, before, after, otherPending } = effect;
  return (
    <Section title={t('detail.balance.title', { year })}>
      <Card testID="balance">
        {before === null || after === null ? (
          <Text color="danger">{t('detail.balance.none')}</Text>
        ) : (
          <>
            <Row gap="xs">
              <View style={styles.figure}>
                <LabelledValue label={t('detail.balance.before')}>
                  <Text variant="heading">{format.days(before)}</Text>
                </LabelledValue>
              </View>
              <View style={styles.figure}>
                <LabelledValue label={t('detail.balance.after')}>
                  <Text variant="heading" color={after < 0 ? 'danger' : 'brand'}>
                    {format.days(after)}
                  </Text>
                </LabelledValue>
              </View>
            </Row>
            <View
              aria-hidden
              style={[styles.bar, { backgroundColor: after < 0 ? colors.soft.danger : colors.soft.brand }]}
            >
              <View style={{ flex: Math.max(after, 0), backgroundColor: colors.accent }} />
              <View style={{ flex: days }} />
            </View>
          </>
        )}
        {otherPending > 0 && (
          <Text variant="small" color="secondary">
            {t('detail.balance.otherPending', { days: format.days(otherPending) })}
          </Text>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1 },
  bar: { flexDirection: 'row', height: 6, borderRadius: radii.pill, overflow: 'hidden' },
});
