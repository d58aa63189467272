import { GOAL_KIND_LABELS, planOfGoal } from '@steadwell/domain/goals';
import { metricLabel } from '@steadwell/domain/measurements';
import { lastDays, RECENT_DAYS, supplyHistoryFrom } from '@steadwell/domain/plan';
import type { Goal } from '@steadwell/domain/records';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button, Card, IconButton, ListGroup, ListRow, Screen, SectionLabel, Text } from '@/components';
import { dotted, formatDate, formatNumber } from '@/core/format';
import { GoalLabResults } from '@/features/labs';
import { LogMeasurementSheet } from '@/features/measurements';
import { GoalNotes } from '@/features/notes';
import { ItemRow } from '@/features/planItems';
import { GoalDocuments } from '@/features/records';
import { GoalTrend } from '@/features/trends';
import { usePlanHistory } from '@/state/plan';
import { useRecord } from '@/state/records';

import { ClosedGoalBanner, GoalControls } from './GoalControls';
import { GoalProgress, type GoalProps, useGoalHistory } from './GoalProgress';
import { GoalStats } from './GoalStats';
import { MissingGoal } from './MissingGoal';

function datesText({ startDate, endDate }: Goal): string {
  return endDate ? `${formatDate(startDate)} to ${formatDate(endDate)}` : `From ${formatDate(startDate)}`;
}

function ProgressCard({ goal, history }: GoalProps): ReactElement {
  const { id, kind, status, targetValue, targetMetric } = goal;
  const [isWeighing, setIsWeighing] = useState(false);
  return (
    <Card>
      {kind !== 'weight' && typeof targetValue === 'number' && (
        <Text weight="semibold">
          Target: {formatNumber(targetValue)} {metricLabel(targetMetric ?? '')}
        </Text>
      )}
      <GoalProgress goal={goal} history={history} />
      {kind === 'weight' && status === 'active' && (
        <Button variant="tinted" icon="add" label="Log weight" onPress={() => setIsWeighing(true)} />
      )}
      {isWeighing && <LogMeasurementSheet metric="weight" goalId={id} onClose={() => setIsWeighing(false)} />}
    </Card>
  );
}

function PlanSection({ goal, history }: GoalProps): ReactElement {
  const courses = planOfGoal(history.plan, goal.id);
  const hasStreaks = usePlanHistory(lastDays(RECENT_DAYS, history.clock));
  const hasSupplies = usePlanHistory({ from: supplyHistoryFrom(courses, history.clock) });
  const add = goal.status === 'active' ? (): void => router.push(`/item/edit?goalId=${goal.id}`) : undefined;
  return (
    <>
      <SectionLabel
        title="Plan items"
        action={add && { label: 'Add', icon: 'add', 'aria-label': 'Add a plan item', onPress: add }}
      />
      <ListGroup>
        {courses.map((course) => (
          <ItemRow key={course.item.id} course={course} hasHistory={hasStreaks && hasSupplies} />
        ))}
        {courses.length === 0 && (
          <ListRow
            icon="list-outline"
            title="Nothing planned yet"
            subtitle={add && 'Add a medicine, visit, measurement or habit'}
            onPress={add}
          />
        )}
      </ListGroup>
    </>
  );
}

export function GoalDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: goal } = useRecord('goals', id);
  const history = useGoalHistory();
  if (!goal) return <MissingGoal />;

  return (
    <Screen
      title={goal.title}
      subtitle={dotted(GOAL_KIND_LABELS[goal.kind], datesText(goal))}
      backTo="/goals"
      actions={
        <IconButton
          icon="create-outline"
          label="Edit goal"
          onPress={() => router.push(`/goal/edit?id=${id}`)}
        />
      }
    >
      {goal.status !== 'active' && <ClosedGoalBanner goal={goal} />}
      <ProgressCard goal={goal} history={history} />
      <GoalTrend goal={goal} />
      <PlanSection goal={goal} history={history} />
      <GoalDocuments goalId={id} />
      <GoalLabResults goalId={id} />
      <GoalNotes goalId={id} />
      <SectionLabel title="Stats" />
      <GoalStats goal={goal} history={history} />
      <GoalControls goal={goal} />
    </Screen>
  );
}
