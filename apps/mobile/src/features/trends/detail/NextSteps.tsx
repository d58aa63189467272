import type { Template } from '@steadwell/domain/content';
import type { Trend } from '@steadwell/domain/trends';
import { type Href, router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListGroup, ListRow, SectionLabel, Sheet } from '@/components';
import { dotted } from '@/core/format';
import { useContent } from '@/state/content';
import { useRecords } from '@/state/records';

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

export function NextSteps({ trend }: { readonly trend: Trend }): ReactElement {
  const goals = useRecords('goals').records.filter(
    ({ trendKey, status }) => trendKey === trend.key && status === 'active',
  );
  const plans = useContent('templates').data?.filter(({ trendKeys }) => trendKeys?.includes(trend.key)) ?? [];
  const [isChoosing, setIsChoosing] = useState(false);

  const planRetest = (): void => {
    const params = {
      type: 'examination',
      title: `Retest ${trend.name}`,
      // A prefilled date would read as advice, and some results can't wait for months.
      date: 'none',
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
        <ListRow
          icon="flask-outline"
          title="Plan a retest"
          subtitle="Ask your doctor when it is due"
          onPress={planRetest}
        />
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
