import { yearOf, type CalendarDate, type DisciplinaryData, type LeaveData } from '@hr-approval/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, LabelledValue, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import type { KnownForm } from '@/lib/form-news';

export function FormFields({ form }: { form: KnownForm }): ReactElement {
  return (
    <Card testID="form-fields" contentStyle={styles.grid}>
      {form.kind === 'leave' ? (
        <LeaveFields data={form.data} />
      ) : (
        <IncidentFields data={form.data} subjectName={form.subjectName} />
      )}
    </Card>
  );
}

function Field({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.half}>
      <LabelledValue label={label}>
        <Text selectable variant={children ? 'heading' : 'body'} color={children ? 'text' : 'muted'}>
          {children || t('detail.notFilled')}
        </Text>
      </LabelledValue>
    </View>
  );
}

function DayField({ label, date }: { label: string; date: CalendarDate | null }): ReactElement {
  const format = useFormat();
  const thisYear = yearOf(useToday());
  const day = date && yearOf(date) === thisYear ? 'd MMM' : 'd MMM yyyy';
  const pattern = format.language === 'tr' ? `${day} EEE` : `EEE ${day}`;
  return <Field label={label}>{date && format.date(date, pattern)}</Field>;
}

function Statement({ label, text }: { label: string; text: string }): ReactNode {
  return (
    text !== '' && (
      <View style={styles.whole}>
        <LabelledValue label={label}>{text}</LabelledValue>
      </View>
    )
  );
}

function LeaveFields({ data }: { data: LeaveData }): ReactElement {
  const { t } = useTranslation();
  const days = useFormat().number(data.workingDays);
  return (
    <>
      <Field label={t('words.field.leaveType')}>{t(`words.leaveType.${data.leaveType}`)}</Field>
      <Field label={t('words.field.workingDays')}>
        {data.halfDay ? `${days} (${t('words.field.halfDay')})` : days}
      </Field>
      <DayField label={t('words.field.startDate')} date={data.startDate} />
      <DayField label={t('words.field.endDate')} date={data.endDate} />
      <Statement label={t('words.field.reason')} text={data.reason} />
    </>
  );
}

function IncidentFields({ data, subjectName }: { data: DisciplinaryData; subjectName: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('words.field.subject')}>{subjectName}</Field>
      <Field label={t('words.field.category')}>{t(`words.category.${data.category}`)}</Field>
      <DayField label={t('words.field.incidentDate')} date={data.incidentDate} />
      <Statement label={t('words.field.description')} text={data.description} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, rowGap: space.lg },
  // A long name or large text takes a line of its own.
  half: { minWidth: '50%', maxWidth: '100%', paddingRight: space.md },
  whole: { width: '100%' },
});
