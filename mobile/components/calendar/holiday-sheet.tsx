import { zodResolver } from '@hookform/resolvers/zod';
import { calendarEndpoints, holidayInputSchema, type Holiday } from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/admin/form-sheet';
import { Button, ConfirmSheet, DateField, showToast, TextField, ToggleRow } from '@/components/ui';
import { useWrite } from '@/hooks/use-write';

interface HolidaySheetProps {
  /** Null for a new one. */
  holiday: Holiday | null;
  onSaved(holiday: Holiday): void;
  onClose(): void;
}

export function HolidaySheet({ holiday, onSaved, onClose }: HolidaySheetProps): ReactElement {
  const { t } = useTranslation();
  const adding = useWrite(calendarEndpoints.addHoliday);
  const editing = useWrite(calendarEndpoints.editHoliday);
  const { error, pending } = holiday ? editing : adding;
  const taken = error?.code === 'name_taken';
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(holidayInputSchema),
    defaultValues: { date: holiday?.date ?? '', name: holiday?.name ?? '', halfDay: holiday?.halfDay ?? false },
  });

  const save = handleSubmit(async (body) => {
    const outcome = await (holiday ? editing.run({ params: { id: holiday.id }, body }) : adding.run({ body }));
    if (!outcome.ok) return;
    onSaved(outcome.data);
    onClose();
    showToast({ tone: 'success', title: t('common.saved') });
  });

  return (
    <FormSheet
      title={t(holiday ? 'calendar.holidays.edit' : 'calendar.holidays.add')}
      message={t('calendar.holidays.effect')}
      edited={formState.isDirty}
      pending={pending}
      error={taken ? null : error}
      onConfirm={save}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            label={t('calendar.holidays.name')}
            maxLength={holidayInputSchema.shape.name.maxLength ?? undefined}
            value={field.value}
            error={
              fieldState.invalid ? t('calendar.holidays.nameMissing') : taken ? t('calendar.holidays.taken') : null
            }
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            label={t('calendar.holidays.date')}
            value={field.value || null}
            error={fieldState.invalid ? t('calendar.holidays.dateMissing') : null}
            onChange={(date) => field.onChange(date ?? '')}
          />
        )}
      />
      <Controller
        control={control}
        name="halfDay"
        render={({ field }) => (
          <ToggleRow
            label={t('words.field.halfDay')}
            hint={t('calendar.holidays.halfDayHint')}
            value={Boolean(field.value)}
            onChange={field.onChange}
          />
        )}
      />
      {holiday && <RemoveHoliday holiday={holiday} onRemoved={onClose} />}
    </FormSheet>
  );
}

function RemoveHoliday({ holiday, onRemoved }: { holiday: Holiday; onRemoved(): void }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const removing = useWrite(calendarEndpoints.removeHoliday);

  async function remove(): Promise<void> {
    if (!(await removing.run({ params: { id: holiday.id } })).ok) return;
    onRemoved();
    showToast({ tone: 'success', title: t('calendar.holidays.removed') });
  }

  return (
    <>
      <Button
        variant="plain"
        tone="danger"
        icon="delete-outline"
        label={t('calendar.holidays.remove')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        tone="danger"
        title={t('calendar.holidays.confirmRemove', { name: holiday.name })}
        message={t('calendar.holidays.effect')}
        confirmLabel={t('common.delete')}
        pending={removing.pending}
        error={removing.error}
        onConfirm={remove}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
