import {
  chargeDates,
  correctionKinds,
  profileEndpoints,
  totalDays,
  type CalendarDate,
  type CorrectionKind,
  type DateRange,
} from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FilterPills, InlineNotice, Text } from '@/components/ui';
import type { FormWrite } from '@/hooks/use-form-action';
import { useFormat } from '@/hooks/use-format';
import { useResource } from '@/hooks/use-resource';

import { ActionSheet, type FormSheetProps } from './action-sheet';

interface CorrectionSheetProps extends FormSheetProps {
  leave: DateRange & { halfDay: boolean; workingDays: number };
}

export function CorrectionSheet({ leave, ...props }: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const calendar = useResource(profileEndpoints.calendar, {}).data;
  const miscounted = props.form.flags.includes('needs_recount');
  const kinds = correctionKinds.filter((kind) => kind !== 'shorten' || leave.startDate !== leave.endDate);
  const [kind, setKind] = useState<CorrectionKind>(
    miscounted ? 'recount' : kinds.includes('shorten') ? 'shorten' : 'cancel',
  );
  const [startDate, setStartDate] = useState<CalendarDate | null>(leave.startDate);
  const [endDate, setEndDate] = useState<CalendarDate | null>(leave.endDate);
  const [tried, setTried] = useState(false);

  const outside = (date: CalendarDate | null): string | null =>
    date && date >= leave.startDate && date <= leave.endDate
      ? null
      : t('decision.correct.outside', { dates: format.dateRange(leave.startDate, leave.endDate) });
  const reversed = startDate && endDate && endDate < startDate ? t('problems.codes.end_before_start') : null;
  const unchanged = startDate === leave.startDate && endDate === leave.endDate ? t('decision.correct.unchanged') : null;
  const errors = { start: outside(startDate), end: outside(endDate) ?? reversed ?? unchanged };
  const kept = startDate && endDate && !errors.start && !errors.end ? { startDate, endDate } : null;

  function daysAfter(): number | null {
    if (kind === 'cancel') return 0;
    // Shortening refunds what was charged, which today's calendar gives only while the count still holds.
    const range = kind === 'recount' ? leave : miscounted ? null : kept;
    return range && calendar ? totalDays(chargeDates(range, calendar)) : null;
  }

  function prepare(): FormWrite | null {
    setTried(true);
    if (kind !== 'shorten') return { route: 'correct', body: { kind } };
    return kept && { route: 'correct', body: { kind, ...kept } };
  }

  const days = daysAfter();
  const limits = { min: leave.startDate, max: leave.endDate };
  return (
    <ActionSheet {...props} action="correct" prepare={prepare}>
      <FilterPills
        wrap
        label={t('decision.correct.kind')}
        options={kinds.map((value) => ({ value, label: t(`decision.correct.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <Text variant="small" color="secondary">
        {t(`decision.correct.${kind}Text`)}
      </Text>
      {kind === 'shorten' && (
        <>
          <DateField
            {...limits}
            label={t('words.field.startDate')}
            value={startDate}
            onChange={setStartDate}
            error={tried ? errors.start : null}
          />
          <DateField
            {...limits}
            label={t('words.field.endDate')}
            value={endDate}
            onChange={setEndDate}
            error={tried ? errors.end : null}
          />
        </>
      )}
      {days !== null && (
        <InlineNotice
          icon="calculate"
          message={t('decision.correct.days', { from: format.number(leave.workingDays), to: format.number(days) })}
        />
      )}
    </ActionSheet>
  );
}
