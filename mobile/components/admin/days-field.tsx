import { useState, type ComponentProps, type ReactElement } from 'react';

import { TextField } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { parseDays } from '@/lib/typed-days';

interface DaysFieldProps extends Omit<ComponentProps<typeof TextField>, 'value' | 'onChange'> {
  /** Undefined while the field is empty, and NaN while its text is not a number. */
  value: number | undefined;
  onChange(days: number | undefined): void;
}

export function DaysField({ value, onChange, ...field }: DaysFieldProps): ReactElement {
  const format = useFormat();
  const [typed, setTyped] = useState('');
  // "5," must stay as it is typed, but a value that was set from outside replaces it.
  const written = value === undefined ? '' : Number.isNaN(value) ? '?' : format.number(value);
  return (
    <TextField
      {...field}
      inputMode="decimal"
      maxLength={6}
      value={Object.is(parseDays(typed), value) ? typed : written}
      onChangeText={(text) => {
        setTyped(text);
        onChange(parseDays(text));
      }}
    />
  );
}
