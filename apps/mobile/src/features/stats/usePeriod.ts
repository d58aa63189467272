import { addDays, type DateRange } from '@steadwell/domain/plan';
import { firstRecordedDate } from '@steadwell/domain/stats';
import { useState } from 'react';

import { useToday, useZone } from '@/hooks/useClock';
import { useRecords } from '@/state/records';

/** An earlier year is a slip, and would take long to count through. */
const EARLIEST_DATE = '1950-01-01';

/** A number of days up to today. */
export type PeriodKind = 7 | 30 | 'all' | 'custom';

export interface StatsPeriod {
  readonly kind: PeriodKind;
  readonly range: DateRange;
  /** Why the dates as they stand can't be reported on. */
  readonly errors: Partial<Record<keyof DateRange, string>> | null;
  readonly setKind: (kind: PeriodKind) => void;
  readonly setRange: (range: DateRange) => void;
}

function errorsOf({ from, to }: DateRange, today: string): StatsPeriod['errors'] {
  if (from < EARLIEST_DATE) return { from: 'Choose a date from 1950 on.' };
  if (to > today) return { to: 'Choose today or an earlier day.' };
  return to < from ? { to: 'The last day can’t be before the first.' } : null;
}

export function usePeriod(): StatsPeriod {
  const [today, zone] = [useToday(), useZone()];
  const items = useRecords('plan-items').records;
  const revisions = useRecords('plan-revisions').records;
  const measurements = useRecords('measurements').records;
  const [choice, setChoice] = useState<Exclude<PeriodKind, 'custom'> | DateRange>(7);

  const rangeOf = (): DateRange => {
    if (typeof choice === 'object') return choice;
    if (choice !== 'all') return { from: addDays(today, 1 - choice), to: today };
    return { from: firstRecordedDate({ items, revisions, measurements }, today, zone), to: today };
  };
  const range = rangeOf();
  const isCustom = typeof choice === 'object';
  return {
    kind: isCustom ? 'custom' : choice,
    range,
    errors: isCustom ? errorsOf(range, today) : null,
    setKind: (kind) => setChoice(kind === 'custom' ? range : kind),
    setRange: setChoice,
  };
}
