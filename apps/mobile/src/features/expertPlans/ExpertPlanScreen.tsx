import { adoptTemplate, datedItems, type Template } from '@steadwell/domain/content';
import { describeDates, describeSchedule, isOneOff } from '@steadwell/domain/plan';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import {
  Banner,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
  showToast,
  Text,
} from '@/components';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { describeError } from '@/core/errors';
import { formatCount } from '@/core/format';
import { ITEM_TYPE_ICONS } from '@/features/planItems';
import { useToday } from '@/hooks/useClock';
import { useContent } from '@/state/content';
import { savePlanRecords, writeContext } from '@/state/plan';
import { askForReminderPermission } from '@/state/reminders';

const LIST_ROUTE = '/expert-plans';

async function adopt(template: Template, trendKey?: string): Promise<void> {
  const { goal, items, revisions } = adoptTemplate(template, writeContext(), trendKey);
  await savePlanRecords({ goals: [goal], items, revisions });
  if (items.some(({ reminderOn }) => reminderOn)) void askForReminderPermission();
  showToast('Plan adopted. Open an item to change it.');
  router.replace(`/goal/${goal.id}`);
}

function Preview({
  template,
  trendKey,
}: {
  readonly template: Template;
  readonly trendKey?: string;
}): ReactElement {
  const items = datedItems(template, useToday());
  const adoption = useMutation({ mutationFn: () => adopt(template, trendKey) });
  return (
    <Screen
      title={template.title}
      subtitle={template.problem}
      backTo={LIST_ROUTE}
      footer={
        <>
          {adoption.isError && <Banner tone="error" message={describeError(adoption.error)} />}
          <Button
            label="Adopt"
            busy={adoption.isPending || adoption.isSuccess}
            onPress={() => adoption.mutate()}
          />
        </>
      }
    >
      {Boolean(template.summary) && <Text>{template.summary}</Text>}
      <SectionLabel title={formatCount(items.length, 'item')} />
      <ListGroup>
        {items.map((item, position) => (
          <ListRow
            key={position}
            icon={ITEM_TYPE_ICONS[item.type]}
            title={item.title}
            subtitle={item.details}
          >
            <Text variant="caption" color="text">
              {describeSchedule(item)}
              {isOneOff(item) ? '' : `\n${describeDates(item)}`}
            </Text>
          </ListRow>
        ))}
      </ListGroup>
      <Text variant="caption">
        {template.guideline ? `Based on: ${template.guideline}. ` : ''}
        This is general guidance, and your own clinician’s advice comes first. Steadwell books no
        appointments. You can change every item after adopting.
      </Text>
    </Screen>
  );
}

export function ExpertPlanScreen(): ReactElement {
  const { id, trendKey } = useLocalSearchParams<{ id: string; trendKey?: string }>();
  const query = useContent('templates');
  const template = query.data?.find((one) => one.id === id);
  if (template) return <Preview template={template} trendKey={trendKey} />;
  return (
    <Screen title="Expert plan" backTo={LIST_ROUTE}>
      {query.data ? (
        <EmptyState
          icon="library-outline"
          title="This plan is no longer published"
          action={{ label: 'Browse expert plans', onPress: () => router.dismissTo(LIST_ROUTE) }}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
