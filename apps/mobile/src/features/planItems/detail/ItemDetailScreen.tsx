import {
  type Course,
  currentDose,
  currentSchedule,
  describeAmounts,
  describeDates,
  describeSchedule,
  describeTaper,
  isOneOff,
  ITEM_TYPE_LABELS,
  lastDateOf,
  lastDays,
  nextActions,
  RECENT_DAYS,
  standingOf,
  supplyHistoryFrom,
  supplyOf,
} from '@steadwell/domain/plan';
import type { PlanItem } from '@steadwell/domain/records';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, IconButton, ListGroup, ListRow, Screen, SkeletonList } from '@/components';
import { dotted, formatCount, formatDate, formatDay, formatNumber, formatWallTime } from '@/core/format';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';
import { usePlan, usePlanHistory } from '@/state/plan';

import { ITEM_TYPE_ICONS } from '../looks';
import { EarlierDoses } from './EarlierDoses';
import { confirmDeletion, ItemControls, StandingBanner } from './ItemControls';
import { ItemChanges, ItemFigures, ItemHistory } from './ItemHistory';
import { MissingItem } from './MissingItem';
import { SupplySection } from './SupplySection';

function reminderText({ reminderOn, reminderMinutesBefore: minutes }: PlanItem): string {
  if (!reminderOn) return 'No reminder';
  return minutes === 0 ? 'Reminder on time' : `Reminder ${formatCount(minutes, 'minute')} before`;
}

function limitsOf({ asNeeded, minGapHours, maxPerDay }: PlanItem): (string | null)[] {
  if (!asNeeded) return [];
  return [
    minGapHours ? `at least ${formatNumber(minGapHours)} h apart` : null,
    maxPerDay ? `at most ${maxPerDay} in 24 hours` : null,
  ];
}

function Facts({ course, loaded }: { readonly course: Course; readonly loaded: boolean }): ReactElement {
  const { item } = course;
  const clock = usePlanClock();
  const today = useToday();
  const dose = currentDose(course, clock);
  const schedule = currentSchedule(course, clock);
  const isChanging = schedule !== course.schedule;
  const [next] = loaded ? nextActions(course, clock, 1) : [];
  return (
    <ListGroup>
      {dose && (
        <ListRow
          icon={ITEM_TYPE_ICONS[item.type]}
          title={dose}
          subtitle={schedule.taper && describeTaper(schedule.taper)}
        />
      )}
      <ListRow
        icon="calendar-outline"
        title={dotted(describeSchedule(schedule), ...limitsOf(item))}
        subtitle={isOneOff(item) || isChanging ? null : describeDates(item, lastDateOf(course))}
      />
      {isChanging && (
        <ListRow
          icon="swap-horizontal-outline"
          title={`Changes on ${formatDate(item.startDate)}`}
          subtitle={dotted(
            item.taper ? describeTaper(item.taper) : describeAmounts(item),
            describeSchedule(item),
          )}
        />
      )}
      {next && (
        <ListRow
          icon={item.reminderOn ? 'notifications-outline' : 'notifications-off-outline'}
          title={`Next: ${formatDay(next.day, today)}, ${formatWallTime(next.time)}`}
          subtitle={reminderText(item)}
        />
      )}
      {next && item.type === 'doctor_visit' && (
        <ListRow
          icon="document-text-outline"
          title="Prepare for this visit"
          onPress={() => router.push(`/visit-page?itemId=${item.id}`)}
        />
      )}
    </ListGroup>
  );
}

export function ItemDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const clock = usePlanClock();
  const { plan, loaded } = usePlan({ from: lastDays(RECENT_DAYS, clock).from });
  const course = plan.find(({ item }) => item.id === id);
  const hasSupply = usePlanHistory({ from: supplyHistoryFrom(course ? [course] : [], clock) });
  if (!course) return <MissingItem />;

  const { item, goal } = course;
  const standing = standingOf(course, clock);
  const supply = hasSupply && supplyOf(course, clock);
  return (
    <Screen
      title={item.title}
      subtitle={dotted(ITEM_TYPE_LABELS[item.type], goal?.title)}
      backTo={goal ? `/goal/${goal.id}` : '/'}
      actions={
        <IconButton
          icon="create-outline"
          label="Edit item"
          onPress={() => router.push(`/item/edit?id=${id}`)}
        />
      }
    >
      <StandingBanner course={course} standing={standing} />
      <Facts course={course} loaded={loaded} />
      <ItemControls course={course} standing={standing} />
      {loaded ? (
        <>
          <ItemFigures course={course} />
          {supply && <SupplySection course={course} supply={supply} />}
          <ItemHistory course={course} />
          <EarlierDoses course={course} />
          <ItemChanges course={course} />
        </>
      ) : (
        <SkeletonList rows={3} />
      )}
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete item"
        onPress={() => confirmDeletion(course)}
      />
    </Screen>
  );
}
