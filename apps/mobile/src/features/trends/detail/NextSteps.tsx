import type { Template } from '@steadwell/domain/content';
import type { Retest, Trend } from '@steadwell/domain/trends';
import { type Href, router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListGroup, ListRow, SectionLabel, Sheet } from '@/components';
import { dotted, formatDate } from '@/core/format';
import { useContent } from '@/state/content';
import { useRecords } from '@/state/records';

import { TargetRow } from '../target/TargetRow';
import type { TrendView } from '../trendView';

function ownGoalLink({ name, key }: Trend): Href {
  return { pathname: '/goal/edit', params: { title: `${name} in range`, kind: 'monitoring', trendKey: key } };
}

interface GoalChoicesProps {
  readonly trend: Trend;
  readonly plans: readonly Template[];
  readonly onChoose: (link: Href) => void;
}

function GoalChoices({ trend, plans, onChoose }: GoalChoicesProps): ReactElement {
  return (
    <ListGroup>
      {plans.map(({ id, title, problem }) => (
        <ListRow
          key={id}
          icon="ribbon-outline"
          title={title}
          subtitle={dotted('Expert plan', problem)}
          onPress={() => onChoose(`/expert-plans/${id}?trendKey=${trend.key}`)}
        />
      ))}
      <ListRow
        icon="create-outline"
        title="My own goal"
        subtitle="Start with an empty plan"
        onPress={() => onChoose(ownGoalLink(trend))}
      />
    </ListGroup>
  );
}

function RetestRow({
  retest,
  onPlan,
}: {
  readonly retest?: Retest;
  readonly onPlan: () => void;
}): ReactElement {
  const date = retest && formatDate(retest.date);
  const tone = retest?.isDue ? 'caution' : undefined;
  if (retest?.itemId) {
    const title = retest.isDue ? `Retest due ${date}` : `Retest planned for ${date}`;
    return (
      <ListRow
        icon="flask-outline"
        tone={tone}
        title={title}
        subtitle="In your plan"
        onPress={() => router.push(`/item/${retest.itemId}`)}
      />
    );
  }
  const subtitle = date ? `Your report suggests one around ${date}` : 'Ask your doctor when it is due';
  return (
    <ListRow icon="flask-outline" tone={tone} title="Plan a retest" subtitle={subtitle} onPress={onPlan} />
  );
}

export function NextSteps({ view }: { readonly view: TrendView }): ReactElement {
  const { trend, retest, target, scale, hasChart } = view;
  const goals = useRecords('goals').records.filter(
    ({ trendKey, status }) => trendKey === trend.key && status === 'active',
  );
  const plans = useContent('templates').data?.filter(({ trendKeys }) => trendKeys?.includes(trend.key)) ?? [];
  const [isChoosing, setIsChoosing] = useState(false);

  const planRetest = (): void => {
    const params = {
      type: 'examination',
      title: `Retest ${trend.name}`,
      // Only a reviewed report may suggest a date: some results can't wait for months.
      date: retest && !retest.isDue ? retest.date : 'none',
      ...(goals[0] && { goalId: goals[0].id }),
    };
    router.push({ pathname: '/item/edit', params });
  };
  const open = (link: Href): void => {
    setIsChoosing(false);
    router.push(link);
  };

  return (
    <>
      <SectionLabel title="What next" />
      <ListGroup>
        <RetestRow retest={retest} onPlan={planRetest} />
        {hasChart && <TargetRow targetKey={trend.key} unit={scale.unit} target={target} />}
        {goals.map(({ id, title }) => (
          <ListRow
            key={id}
            icon="flag-outline"
            title={title}
            subtitle="Your goal for this biomarker"
            onPress={() => open(`/goal/${id}`)}
          />
        ))}
        {goals.length === 0 && (
          <ListRow
            icon="flag-outline"
            title="Start a goal"
            subtitle={plans.length > 0 ? 'From an expert plan, or your own' : 'It will show this trend'}
            onPress={() => (plans.length > 0 ? setIsChoosing(true) : open(ownGoalLink(trend)))}
          />
        )}
      </ListGroup>
      {/* Unmounted at once: iOS can't present the editor while a sheet is still sliding away. */}
      {isChoosing && (
        <Sheet visible title="Start a goal" onClose={() => setIsChoosing(false)}>
          <GoalChoices trend={trend} plans={plans} onChoose={open} />
        </Sheet>
      )}
    </>
  );
}
