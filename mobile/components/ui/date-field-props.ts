import type { CalendarDate } from '@hr-approval/core';

import type { FieldProps } from './field-frame';

export interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  /** Null while a typed date is incomplete, which happens only in a browser. */
  onChange(date: CalendarDate | null): void;
  min?: CalendarDate | null;
  max?: CalendarDate | null;
}
