import { yearOf, type YearBalance } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ProgressBar, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useToday } from '@/hooks/use-today';

const leftOf = (balance: YearBalance): number => balance.annualEntitled - balance.annualUsed;

export function BalanceCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { balances } = useMe();
  const year = yearOf(useToday());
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
          <ProgressBar label={t('profile.balance', { year })} value={Math.max(shareLeft, 0)} />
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
