import {
  type Advice,
  type Concern,
  currentAdvice,
  currentConcerns,
  RECENT_DAYS,
} from '@steadwell/domain/health';
import { lastDays, missedMedication } from '@steadwell/domain/plan';
import type { QuestionnaireResponse } from '@steadwell/domain/records';

import { useCircumstances } from '@/hooks/useCircumstances';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { useMeasurementSeries } from '@/hooks/useMeasurementSeries';
import { usePlanClock } from '@/hooks/usePlanClock';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { usePlan } from '@/state/plan';
import { useHealthProfile } from '@/state/profile';
import { useRecords } from '@/state/records';
import { useTrends } from '@/state/trends';

export interface HealthOverview {
  readonly responses: readonly QuestionnaireResponse[];
  readonly concerns: readonly Concern[];
  readonly advice: readonly Advice[];
}

/** Null until all of it has loaded, lest half the records look like good news. */
export function useHealthOverview(): HealthOverview | null {
  const clock = usePlanClock();
  const plan = useWhileFocused(usePlan(lastDays(RECENT_DAYS, clock)));
  const labs = useTrends();
  const results = useRecords('lab-results').records;
  const measurements = useMeasurementSeries();
  const responses = useRecords('questionnaire-responses');
  const recommendations = useRecords('recommendations');
  const circumstances = useCircumstances();
  const { targets } = useHealthProfile();
  const isFirstSync = useIsFirstSync();
  if (isFirstSync || ![plan, labs, measurements, responses, recommendations].every(({ loaded }) => loaded))
    return null;

  const concerns = currentConcerns({
    trends: [...labs.trends.values()],
    results,
    targets,
    series: measurements.series,
    circumstances,
    now: clock.now,
    missed: missedMedication(plan.plan, clock, RECENT_DAYS),
  });
  return {
    responses: responses.records,
    concerns,
    advice: currentAdvice(concerns, recommendations.records, responses.records),
  };
}
