import type { CalendarDate } from '@hr-approval/core';
import { useMemo, useSyncExternalStore } from 'react';

import { useMe } from './use-me';

function everyMinute(notify: () => void): () => void {
  const timer = setInterval(notify, 60_000);
  return () => clearInterval(timer);
}

/** Today in the organisation's time zone, whatever the phone's is. */
export function useToday(): CalendarDate {
  const timeZone = useMe().organisation.timezone;
  // Swedish writes dates as YYYY-MM-DD.
  const dates = useMemo(() => new Intl.DateTimeFormat('sv-SE', { timeZone }), [timeZone]);
  return useSyncExternalStore(everyMinute, () => dates.format(new Date()));
}
