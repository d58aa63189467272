import { groupBy } from '@steadwell/domain/plan';
import type { CalendarDate } from '@steadwell/domain/records';
import { type OwnValue, ownValuesOf } from '@steadwell/domain/trends';
import { useMemo } from 'react';

import { sentResultIds } from '@/state/ownValues';
import { useRecords } from '@/state/records';
import { useTrends } from '@/state/trends';

export interface OwnDay {
  readonly date: CalendarDate;
  readonly values: readonly OwnValue[];
  readonly waiting: number;
  /** Those that are not with a specialist, and that no report has too. */
  readonly unsentIds: readonly string[];
}

/** The patient's own values by sample date, newest first. */
export function useOwnDays(): { days: readonly OwnDay[]; loaded: boolean } {
  const [own, results] = [useRecords('own-values').records, useRecords('lab-results').records];
  const { points, loaded } = useTrends();
  const days = useMemo(() => {
    const inReview = sentResultIds(results);
    const onTrends = new Set(points.map(({ biomarker }) => biomarker.id));
    return [...groupBy(ownValuesOf(own, results), ({ sampleDate }) => sampleDate)]
      .map(([date, values]) => {
        const unsent = values.filter(({ sentAs }) => !inReview.has(sentAs));
        const unsentIds = unsent.map(({ biomarker }) => biomarker.id).filter((id) => onTrends.has(id));
        return { date, values, unsentIds, waiting: values.length - unsent.length };
      })
      .sort((a, b) => (a.date < b.date ? 1 : -1));
  }, [own, results, points]);
  return { days, loaded };
}
