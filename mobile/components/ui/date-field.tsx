import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { useColors, useScheme } from '@/hooks/use-colors';
import { useFormat } from '@/hooks/use-format';
import { fromLocalDate, toLocalNoon } from '@/lib/calendar-date';

import { Button } from './button';
import type { DateFieldProps } from './date-field-props';
import { PressField } from './field-frame';
import { Sheet } from './sheet';

const monday = 1;

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const scheme = useScheme();
  /** The day under the finger in the iOS calendar, while that is open. */
  const [shown, setShown] = useState<Date | null>(null);

  const limits = { minimumDate: min ? toLocalNoon(min) : undefined, maximumDate: max ? toLocalNoon(max) : undefined };

  function choose(date: Date): void {
    setShown(null);
    onChange(fromLocalDate(date));
  }

  function open(): void {
    Keyboard.dismiss();
    let start = value ?? fromLocalDate(new Date());
    if (min && start < min) start = min;
    if (max && start > max) start = max;
    if (Platform.OS === 'ios') return setShown(toLocalNoon(start));
    DateTimePickerAndroid.open({
      ...limits,
      mode: 'date',
      value: toLocalNoon(start),
      firstDayOfWeek: monday,
      onValueChange: (_, date) => choose(date),
    });
  }

  return (
    <>
      <PressField
        {...field}
        icon="calendar-today"
        value={value && format.date(value)}
        placeholder={t('common.pickDate')}
        onPress={open}
      />
      {shown && (
        <Sheet
          visible
          title={field.label}
          onClose={() => setShown(null)}
          footer={<Button label={t('common.done')} onPress={() => choose(shown)} />}
        >
          <DateTimePicker
            {...limits}
            mode="date"
            display="inline"
            value={shown}
            locale={format.language}
            themeVariant={scheme}
            accentColor={colors.filled}
            onValueChange={(_, date) => setShown(date)}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
