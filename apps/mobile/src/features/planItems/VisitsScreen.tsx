import { type Action, comingVisits, daysBetween, describeSchedule, isOneOff } from '@steadwell/domain/plan';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { Badge, EmptyState, IconButton, ListRow, SkeletonList, Text } from '@/components';
import { ListScreen } from '@/components/screen/ListScreen';
import { dotted, formatDay, formatWallTime } from '@/core/format';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';
import { usePlan } from '@/state/plan';

import { ITEM_TYPE_ICONS } from './looks';

const SOON_DAYS = 14;
const ADD = { label: 'Add a visit', onPress: (): void => router.push('/item/edit?type=doctor_visit') };

function VisitRow({ visit: { item, day, time, dose } }: { readonly visit: Action }): ReactElement {
  const today = useToday();
  const daysAway = daysBetween(today, day);
  return (
    <ListRow
      card
      icon={ITEM_TYPE_ICONS[item.type]}
      title={item.title}
      subtitle={dotted(`${formatDay(day, today)}, ${formatWallTime(time)}`, dose)}
      maxLines={3}
      onPress={() => router.push(`/item/${item.id}`)}
    >
      {!isOneOff(item) && <Text variant="caption">{describeSchedule(item)}</Text>}
      {daysAway > 1 && daysAway <= SOON_DAYS && <Badge label={`In ${daysAway} days`} tone="info" />}
    </ListRow>
  );
}

export function VisitsScreen(): ReactElement {
  const clock = usePlanClock();
  const { plan, loaded } = usePlan({ from: useToday() });
  const visits = useMemo(() => (loaded ? comingVisits(plan, clock) : []), [loaded, plan, clock]);
  const empty = (
    <EmptyState
      icon="calendar-outline"
      title="No visits planned"
      message="A doctor visit or an examination needs only a date and a time."
      action={ADD}
    />
  );
  return (
    <ListScreen
      title="Coming visits"
      subtitle="Doctor visits and examinations"
      actions={<IconButton {...ADD} icon="add" variant="filled" />}
      data={visits}
      keyExtractor={(visit) => visit.id}
      renderItem={(visit) => <VisitRow visit={visit} />}
      empty={loaded ? empty : <SkeletonList />}
    />
  );
}
