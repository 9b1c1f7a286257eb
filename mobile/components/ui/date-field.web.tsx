import { calendarDateSchema } from '@hr-approval/core';
import { useState, type ReactElement } from 'react';

import { space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import type { DateFieldProps } from './date-field-props';
import { FieldFrame, useFieldBox } from './field-frame';

const asDate = (text: string): string | null => calendarDateSchema.safeParse(text).data ?? null;

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactElement {
  const colors = useColors();
  const { minHeight, borderRadius, borderColor, backgroundColor } = useFieldBox(field);
  // Typing a year passes through 0002, 0020 and 0202, which must stay in the input without counting as dates.
  const [typed, setTyped] = useState('');
  return (
    <FieldFrame {...field}>
      <input
        type="date"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        disabled={field.disabled}
        value={value ?? (asDate(typed) ? '' : typed)}
        min={min ?? undefined}
        max={max ?? '2199-12-31'}
        onChange={({ target }) => {
          setTyped(target.value);
          onChange(asDate(target.value));
        }}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight,
          padding: `0 ${space.md}px`,
          border: `1px solid ${borderColor}`,
          borderRadius,
          backgroundColor,
          color: value ? colors.text : colors.muted,
          font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        }}
      />
    </FieldFrame>
  );
}
