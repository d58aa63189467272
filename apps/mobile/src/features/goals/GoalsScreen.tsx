import { GOAL_KIND_LABELS, GOAL_STATUS_LABELS, planOfGoal } from '@steadwell/domain/goals';
import type { Goal } from '@steadwell/domain/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  Badge,
  Button,
  Card,
  Column,
  EmptyState,
  ListRow,
  Row,
  Screen,
  SectionLabel,
  SideTile,
  SkeletonList,
  Text,
} from '@/components';
import { dotted, formatCount } from '@/core/format';
import { PlanLinks } from '@/features/planItems';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { useRecords } from '@/state/records';

import { type GoalHistory, GoalProgress, useGoalHistory } from './GoalProgress';
import { GOAL_ICONS, STATUS_TONES } from './looks';

const NEW_GOAL = { label: 'New goal', onPress: (): void => router.push('/goal/edit') };

function GoalCard({ goal, history }: { readonly goal: Goal; readonly history: GoalHistory }): ReactElement {
  const { id, title, kind, status } = goal;
  const items = planOfGoal(history.plan, id).length;
  return (
    <Card onPress={() => router.push(`/goal/${id}`)}>
      <Row gap="md" align="flex-start">
        <SideTile name={GOAL_ICONS[kind]} tone={STATUS_TONES[status]} size={44} />
        <Column grow gap="xs">
          <Text variant="heading">{title}</Text>
          <Row wrap>
            <Badge label={GOAL_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
            <Text variant="caption">
              {dotted(GOAL_KIND_LABELS[kind], items > 0 && formatCount(items, 'plan item'))}
            </Text>
          </Row>
        </Column>
      </Row>
      <GoalProgress goal={goal} history={history} />
    </Card>
  );
}

export function GoalsScreen(): ReactElement {
  const history = useGoalHistory();
  const isArriving = useIsFirstSync();
  const goals = [...useRecords('goals').records].sort(
    (a, b) => b.startDate.localeCompare(a.startDate) || a.title.localeCompare(b.title),
  );
  const past = goals.filter(({ status }) => status !== 'active');
  const card = (goal: Goal): ReactElement => <GoalCard key={goal.id} goal={goal} history={history} />;
  const empty = isArriving ? (
    <SkeletonList rows={2} />
  ) : (
    <EmptyState
      icon="flag-outline"
      title="No goals yet"
      message="A goal keeps a plan together with its documents, lab results and notes."
      action={NEW_GOAL}
    />
  );

  return (
    <Screen
      kind="tab"
      title="Goals"
      actions={goals.length > 0 && <Button {...NEW_GOAL} compact icon="add" />}
    >
      {goals.length === 0 && empty}
      {goals.filter(({ status }) => status === 'active').map(card)}
      <ListRow
        card
        icon="library-outline"
        title="Browse expert plans"
        subtitle="Ready-made plans for common problems"
        onPress={() => router.push('/expert-plans')}
      />
      {goals.length > 0 && <PlanLinks />}
      {past.length > 0 && <SectionLabel title="Past goals" />}
      {past.map(card)}
    </Screen>
  );
}
