import { yearOf, yearSchema } from '@hr-approval/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useToday } from './use-today';

/** The current year where the organisation is, which on New Year's Eve may not be the phone's. */
export function useThisYear(): number {
  return yearOf(useToday());
}

/** A year to show, which starts as the link's `year` or else the current one. */
export function useChosenYear(): [number, (year: number) => void] {
  const linked = yearSchema.safeParse(useLocalSearchParams().year).data;
  const thisYear = useThisYear();
  return useState(linked ?? thisYear);
}
