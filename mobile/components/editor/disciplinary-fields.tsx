import { formLimits, incidentCategories, profileEndpoints } from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, InlineNotice, PersonPicker, PressField, SelectField, TextField } from '@/components/ui';
import { useToday } from '@/hooks/use-today';
import type { DraftValues } from '@/lib/draft';

interface DisciplinaryFieldsProps {
  control: Control<DraftValues>;
  /** The form has been submitted before. */
  subjectLocked: boolean;
}

export function DisciplinaryFields({ control, subjectLocked }: DisciplinaryFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const subject = useController({ control, name: 'subject' });
  const date = useController({ control, name: 'incidentDate' });
  const category = useController({ control, name: 'category' }).field;
  const description = useController({ control, name: 'description' });
  const limits = { used: description.field.value.length, min: formLimits.descriptionMin, max: formLimits.description };
  const inFuture = date.field.value !== null && date.field.value > today;

  return (
    <>
      <PressField
        label={t('words.field.subject')}
        placeholder={t('editor.pickSubject')}
        value={subject.field.value?.displayName}
        error={subject.fieldState.error && t('editor.subjectMissing')}
        hint={subjectLocked ? t('editor.subjectLocked') : undefined}
        disabled={subjectLocked}
        onPress={() => setPicking(true)}
      />
      <DateField
        label={t('words.field.incidentDate')}
        value={date.field.value}
        max={today}
        onChange={date.field.onChange}
        error={inFuture ? t('problems.codes.future_incident') : date.fieldState.error && t('editor.dateMissing')}
      />
      <SelectField
        label={t('words.field.category')}
        options={incidentCategories.map((value) => ({ value, label: t(`words.category.${value}`) }))}
        value={category.value}
        onChange={category.onChange}
      />
      <TextField
        multiline
        label={t('words.field.description')}
        hint={t('editor.descriptionHint', limits)}
        error={description.fieldState.error && t('editor.descriptionShort', limits)}
        maxLength={formLimits.description}
        value={description.field.value}
        onChangeText={description.field.onChange}
      />
      <InlineNotice tone="neutral" icon="lock-outline" message={t('editor.confidential')} />
      <PersonPicker
        visible={picking}
        title={t('words.field.subject')}
        endpoint={profileEndpoints.colleagues}
        input={{ query: { reports: '1' } }}
        onPick={({ id, displayName }) => subject.field.onChange({ id, displayName })}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
