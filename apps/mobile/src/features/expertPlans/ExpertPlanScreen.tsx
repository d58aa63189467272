import { datedItems, itemsOverToday, likelyFirstDay, type Template } from '@steadwell/domain/content';
import { describeDates, describeSchedule, isOneOff } from '@steadwell/domain/plan';
import type { CalendarDate } from '@steadwell/domain/records';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Banner, Button, EmptyState, ListGroup, ListRow, Screen, SectionLabel, Text } from '@/components';
import { DateInput } from '@/components/form';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { describeError } from '@/core/errors';
import { formatCount, formatList } from '@/core/format';
import { ITEM_TYPE_ICONS } from '@/features/planItems';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';
import { useContent } from '@/state/content';

import { adopt } from './adopt';

const LIST_ROUTE = '/expert-plans';

function Preview({
  template,
  trendKey,
}: {
  readonly template: Template;
  readonly trendKey?: string;
}): ReactElement {
  const clock = usePlanClock();
  const today = useToday();
  const [chosenDay, chooseDay] = useState<CalendarDate | null>(() => likelyFirstDay(template, clock));
  const firstDay = chosenDay ?? today;
  const isValid = chosenDay !== null && chosenDay >= today;
  const over = firstDay === today ? itemsOverToday(template, clock).map(({ title }) => title) : [];
  const items = datedItems(template, firstDay);
  const adoption = useMutation({ mutationFn: () => adopt(template, firstDay, trendKey) });
  return (
    <Screen
      title={template.title}
      subtitle={template.problem}
      backTo={LIST_ROUTE}
      footer={
        <>
          {adoption.isError && <Banner tone="error" message={describeError(adoption.error)} />}
          <DateInput
            label="First day"
            value={chosenDay}
            min={today}
            onChange={chooseDay}
            hint={over.length > 0 ? `Today’s time has passed for ${formatList(over)}.` : undefined}
            error={isValid ? undefined : 'Choose today or a later day.'}
          />
          <Button
            label="Adopt"
            disabled={!isValid}
            busy={adoption.isPending}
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
