import type { ImportReport } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, InlineNotice, LabelledValue, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';

const figures = ['created', 'updated', 'unchanged'] as const;
const unitsNamed = 8;

export function ReportSummary({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { unitsCreated, newUnits } = report;
  const names = [...newUnits.slice(0, unitsNamed), ...(unitsCreated > unitsNamed ? ['…'] : [])];
  return (
    <>
      <Card>
        <Row wrap style={styles.figures}>
          {figures.map((figure) => (
            <Column key={figure} accessible gap="xs" style={styles.figure}>
              <Text
                variant="headline"
                centered
                color={report[figure] > 0 && figure !== 'unchanged' ? 'brand' : 'muted'}
              >
                {format.number(report[figure])}
              </Text>
              <Text variant="caption" centered color="secondary">
                {t(`peopleImport.figures.${figure}`)}
              </Text>
            </Column>
          ))}
        </Row>
        {unitsCreated > 0 && (
          <LabelledValue label={t('peopleImport.newUnits', { count: unitsCreated })}>{names.join('\n')}</LabelledValue>
        )}
        {!!report.columns.annualEntitled && (
          <Text variant="small" color="secondary">
            {t('peopleImport.entitlementYear', { year: report.year })}
          </Text>
        )}
      </Card>
      {report.keptOwnAdmin && <InlineNotice message={t('peopleImport.keptOwnAdmin')} />}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  figure: { flexGrow: 1 },
});
