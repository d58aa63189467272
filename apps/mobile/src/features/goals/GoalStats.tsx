import { goalTally, measurementsOfGoal } from '@steadwell/domain/goals';
import { measurementSeries, readingText } from '@steadwell/domain/measurements';
import { adherence } from '@steadwell/domain/plan';
import type { Goal } from '@steadwell/domain/records';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { ListGroup, ListRow, NumberTile, Row } from '@/components';
import { formatMoment, formatPercent } from '@/core/format';
import { useToday } from '@/hooks/useClock';

import type { GoalHistory } from './GoalProgress';

export function GoalStats({
  goal,
  history,
}: {
  readonly goal: Goal;
  readonly history: GoalHistory;
}): ReactElement {
  const { plan, measurements, clock } = history;
  const today = useToday();
  const counts = useMemo(() => goalTally(goal, plan, clock), [goal, plan, clock]);
  const series = useMemo(
    () => measurementSeries(measurementsOfGoal(goal, measurements, clock.zone), clock.now),
    [goal, measurements, clock],
  );
  return (
    <>
      <Row wrap gap="md" align="stretch">
        <NumberTile label="Adherence" value={formatPercent(adherence(counts))} caption="Since the start" />
        <NumberTile
          label="Done"
          value={String(counts.done)}
          caption={`${counts.missed} missed, ${counts.skipped} skipped`}
        />
      </Row>
      <ListGroup>
        {series.map(({ key, label, latest }) => (
          <ListRow
            key={key}
            icon="pulse-outline"
            title={label}
            subtitle={formatMoment(latest.takenAt, today)}
            value={readingText(latest)}
            onPress={() => router.push({ pathname: '/measurements', params: { metric: key } })}
          />
        ))}
        <ListRow
          icon="stats-chart-outline"
          title="Stats & reports"
          subtitle="Any period, with a PDF to share"
          onPress={() => router.push(`/stats?goalId=${goal.id}`)}
        />
      </ListGroup>
    </>
  );
}
