import type { CalendarDate } from '@hr-approval/core';
import { useSyncExternalStore } from 'react';

import { todayIn } from '@/lib/calendar-date';

import { useMe } from './use-me';

function everyMinute(notify: () => void): () => void {
  const timer = setInterval(notify, 60_000);
  return () => clearInterval(timer);
}

/** Today in the organisation's time zone, whatever the phone's is. */
export function useToday(): CalendarDate {
  const timeZone = useMe().organisation.timezone;
  return useSyncExternalStore(everyMinute, () => todayIn(timeZone));
}
