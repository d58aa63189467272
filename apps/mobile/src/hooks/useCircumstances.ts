import { type Circumstances, circumstancesOn } from '@steadwell/domain/measurements';
import type { CalendarDate } from '@steadwell/domain/records';
import { useMemo } from 'react';

import { useHealthProfile } from '@/state/profile';

import { useToday } from './useClock';

/** What a home reading of that day, or of today, is judged by. */
export function useCircumstances(date?: CalendarDate): Circumstances {
  const [today, profile] = [useToday(), useHealthProfile()];
  return useMemo(() => circumstancesOn(date ?? today, profile), [date, today, profile]);
}
