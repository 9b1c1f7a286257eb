import { payrollEndpoints, shiftDate } from '@hr-approval/core';
import { addMonths } from 'date-fns/addMonths';
import { format as formatDate } from 'date-fns/format';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import {
  Button,
  Card,
  FailureNotice,
  IconButton,
  InlineNotice,
  InnerScreen,
  OfflineNotice,
  Row,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useOnline } from '@/hooks/use-online';
import { useToday } from '@/hooks/use-today';
import { useTask } from '@/hooks/use-write';
import { toLocalNoon } from '@/lib/calendar-date';
import { handOver } from '@/lib/device-files';
import { downloadBytes } from '@/lib/transfer';
import { keepDownload } from '@/stores/file-copies';

/** In the first days of a month, payroll is still closing the one before. */
const closingDays = 10;

export function PayrollScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const today = useToday();
  const [day, setDay] = useState(() => toLocalNoon(shiftDate(today, -closingDays)));
  const month = formatDate(day, 'yyyy-MM');
  const inBrowser = Platform.OS === 'web';

  const save = useTask<void, void>(async () => {
    const label = { name: t('payroll.fileName', { month }), mimeType: 'text/csv' };
    await handOver(
      await keepDownload('payroll', label, downloadBytes(payrollEndpoints.leaveFile, { query: { month } })),
    );
  });

  const footer = (
    <>
      <OfflineNotice />
      <FailureNotice error={online ? save.error : null} />
      <Button
        icon={inBrowser ? 'download' : 'share'}
        label={t(inBrowser ? 'payroll.download' : 'payroll.share')}
        loading={save.pending}
        disabled={!online}
        onPress={save.run}
      />
    </>
  );

  return (
    <InnerScreen title={t('payroll.title')} footer={footer}>
      <Card>
        <Row>
          <IconButton
            icon="chevron-left"
            label={t('payroll.previousMonth')}
            onPress={() => setDay(addMonths(day, -1))}
          />
          <Text variant="heading" centered aria-live="polite" style={styles.month}>
            {format.date(`${month}-01`, 'LLLL yyyy')}
          </Text>
          <IconButton icon="chevron-right" label={t('payroll.nextMonth')} onPress={() => setDay(addMonths(day, 1))} />
        </Row>
      </Card>
      <Text color="secondary">{t('payroll.contents')}</Text>
      <InlineNotice
        tone="neutral"
        message={t('payroll.pending')}
        action={{
          label: t('payroll.seePending'),
          onPress: () => router.push('/admin/forms?kind=leave&status=pending'),
        }}
      />
    </InnerScreen>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1 },
});
