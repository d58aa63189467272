import { firstDateOfGoal, goalTally, measurementsOfGoal } from '@steadwell/domain/goals';
import { measurementSeries, readingText } from '@steadwell/domain/measurements';
import { adherence } from '@steadwell/domain/plan';
import type { CalendarDate } from '@steadwell/domain/records';
import { DAY_MS } from '@steadwell/domain/time';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { Button, ListGroup, ListRow, NumberTile, Row, SkeletonList } from '@/components';
import { formatMoment, formatPercent } from '@/core/format';
import { useToday } from '@/hooks/useClock';
import { usePlanHistory } from '@/state/plan';
import { useRecords } from '@/state/records';

import type { GoalProps } from './GoalProgress';

/** Years of ticks take a moment to read, so a goal older than this counts them only when asked. */
const COUNTED_AT_ONCE_MS = 120 * DAY_MS;

function Totals({
  goal,
  history: { plan, clock },
  from,
}: GoalProps & { readonly from: CalendarDate }): ReactElement {
  const loaded = usePlanHistory({ from });
  const counts = useMemo(() => loaded && goalTally(goal, plan, clock), [loaded, goal, plan, clock]);
  if (!counts) return <SkeletonList rows={1} />;
  return (
    <Row wrap gap="md" align="stretch">
      <NumberTile label="Adherence" value={formatPercent(adherence(counts))} caption="Since the start" />
      <NumberTile
        label="Done"
        value={String(counts.done)}
        caption={`${counts.missed} missed, ${counts.skipped} skipped`}
      />
    </Row>
  );
}

export function GoalStats({ goal, history }: GoalProps): ReactElement {
  const { plan, clock } = history;
  const today = useToday();
  const measurements = useRecords('measurements').records;
  const from = firstDateOfGoal(goal, plan, clock);
  const [isCounted, setIsCounted] = useState(clock.now.getTime() - Date.parse(from) < COUNTED_AT_ONCE_MS);
  const series = useMemo(
    () => measurementSeries(measurementsOfGoal(goal, measurements, clock.zone), clock.now),
    [goal, measurements, clock],
  );
  return (
    <>
      {isCounted ? (
        <Totals goal={goal} history={history} from={from} />
      ) : (
        <Button variant="tinted" label="Show adherence since the start" onPress={() => setIsCounted(true)} />
      )}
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
