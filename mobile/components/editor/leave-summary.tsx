import { remainingDays, wouldOverdraw, yearOf, type FormPreview, type LeaveType } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, InlineNotice, Row, Text } from '@/components/ui';
import { leaveTypeIcons } from '@/constants/form-look';
import { useFormat } from '@/hooks/use-format';
import type { LeaveCount } from '@/hooks/use-leave-count';
import { useMe } from '@/hooks/use-me';
import { useToday } from '@/hooks/use-today';

interface LeaveSummaryProps {
  leaveType: LeaveType;
  count: LeaveCount;
  preview: FormPreview | undefined;
}

/** What the dates cost, and what that leaves. */
export function LeaveSummary({ leaveType, count, preview }: LeaveSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();

  function balanceLine(year: number, before: number | null, after: number | null): string {
    if (before === null) return t('editor.noBalance', { year });
    if (after === null || after < 0) return t('editor.balance', { year, days: format.days(before) });
    return t('editor.balanceAfter', { year, before: format.number(before), after: format.days(after) });
  }

  const thisYear = yearOf(useToday());
  const lines = count.balances.map(({ year, before, after }) => balanceLine(year, before, after));
  if (leaveType !== 'annual') lines.push(t('editor.notCharged'));
  else if (!lines.length) lines.push(balanceLine(thisYear, remainingDays(me.balances, thisYear), null));
  if (count.holidayNames.length) lines.push(t('editor.holidays', { names: format.list(count.holidayNames) }));

  const overdraws = !count.problem && preview && wouldOverdraw(preview.balances);
  const otherPending = preview?.balances.reduce((sum, effect) => sum + effect.otherPending, 0) ?? 0;

  return (
    <>
      <Card testID="leave-summary">
        <Row gap="md">
          <IconTile name={leaveTypeIcons[leaveType]} />
          <View aria-live="polite" style={styles.texts}>
            <Text variant="heading">
              {count.days === null ? t('editor.pickDates') : t('common.workingDays', { count: count.days })}
            </Text>
            {lines.map((line) => (
              <Text key={line} variant="small" color="secondary">
                {line}
              </Text>
            ))}
          </View>
        </Row>
      </Card>
      {overdraws && otherPending > 0 && (
        <InlineNotice tone="warning" message={t('editor.overdraws', { days: format.days(otherPending) })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
});
