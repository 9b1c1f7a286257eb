import { formLimits, leaveTypes, type CalendarDate, type Problem } from '@hr-approval/core';
import type { ReactElement, ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField, Row, SelectField, Text, TextField, ToggleRow } from '@/components/ui';
import { useProblemText } from '@/hooks/use-format';
import type { DraftValues } from '@/lib/draft';

interface LeaveFieldsProps {
  control: Control<DraftValues>;
  /** Shown beside the field that it names. */
  problem: Problem | null;
  /** Goes under the dates. */
  summary: ReactNode;
}

export function LeaveFields({ control, problem, summary }: LeaveFieldsProps): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const leaveType = useController({ control, name: 'leaveType' }).field;
  const start = useController({ control, name: 'startDate' });
  const end = useController({ control, name: 'endDate' });
  const halfDay = useController({ control, name: 'halfDay' }).field;
  const reason = useController({ control, name: 'reason' });

  function problemAt(field: string): string | null {
    if (problem?.fields?.[0]?.field !== field) return null;
    return problem.code === 'invalid' ? t('editor.tooLong') : problemText(problem);
  }

  // Most leave is one day, and an end before the start is never wanted.
  function changeStart(date: CalendarDate | null): void {
    const endFollows = !end.field.value || end.field.value === start.field.value || (date && end.field.value < date);
    start.field.onChange(date);
    if (date && endFollows) end.field.onChange(date);
  }

  return (
    <>
      <SelectField
        label={t('words.field.leaveType')}
        options={leaveTypes.map((value) => ({ value, label: t(`words.leaveType.${value}`) }))}
        value={leaveType.value}
        onChange={leaveType.onChange}
      />
      <View>
        <Row wrap gap="md" style={styles.dates}>
          <DateField
            label={t('words.field.startDate')}
            value={start.field.value}
            onChange={changeStart}
            error={start.fieldState.error && t('editor.dateMissing')}
            style={styles.date}
          />
          <DateField
            label={t('words.field.endDate')}
            value={end.field.value}
            min={start.field.value}
            onChange={end.field.onChange}
            error={end.fieldState.error ? t('editor.dateMissing') : problemAt('endDate')}
            style={styles.date}
          />
        </Row>
        <ToggleRow label={t('words.field.halfDay')} value={halfDay.value} onChange={halfDay.onChange} />
        {problemAt('halfDay') && (
          <Text variant="small" color="danger" role="alert">
            {problemAt('halfDay')}
          </Text>
        )}
      </View>
      {summary}
      <TextField
        multiline
        label={t('words.field.reason')}
        hint={t('editor.reasonHint', { used: reason.field.value.length, max: formLimits.reason })}
        error={reason.fieldState.error && t('problems.codes.invalid')}
        maxLength={formLimits.reason}
        value={reason.field.value}
        onChangeText={reason.field.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  dates: { alignItems: 'flex-start', marginBottom: 4 },
  date: { flexGrow: 1, flexBasis: 150 },
});
