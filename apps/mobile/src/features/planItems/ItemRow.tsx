import {
  type Course,
  currentDose,
  currentSchedule,
  describeSchedule,
  isInForce,
  RECENT_DAYS,
  standingOf,
  streakOf,
  supplyOf,
} from '@steadwell/domain/plan';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, ListRow } from '@/components';
import { dotted } from '@/core/format';
import { usePlanClock } from '@/hooks/usePlanClock';

import { ITEM_TYPE_ICONS, STANDING_LABELS, streakText, supplyText } from './looks';

interface ItemRowProps {
  readonly course: Course;
  /** Whether the history that its supply and streak rest on has been read. */
  readonly hasHistory: boolean;
}

export function ItemRow({ course, hasHistory }: ItemRowProps): ReactElement {
  const { item } = course;
  const clock = usePlanClock();
  const standing = standingOf(course, clock);
  const isCounted = hasHistory && standing === 'running';
  const supply = isCounted ? supplyOf(course, clock) : null;
  const streak = isCounted && item.type === 'habit' ? streakOf(course, clock, RECENT_DAYS) : null;
  return (
    <ListRow
      icon={ITEM_TYPE_ICONS[item.type]}
      tone={isInForce(standing) ? 'action' : 'neutral'}
      title={item.title}
      subtitle={dotted(currentDose(course, clock), describeSchedule(currentSchedule(course, clock)))}
      maxLines={3}
      onPress={() => router.push(`/item/${item.id}`)}
    >
      {standing !== 'running' && <Badge label={STANDING_LABELS[standing]} />}
      {supply && (
        <Badge
          label={supplyText(supply)}
          tone={supply.low ? 'caution' : 'neutral'}
          icon={supply.low ? 'warning' : undefined}
        />
      )}
      {streak && streak.days > 0 && <Badge label={streakText(streak)} tone="good" icon="flame" />}
    </ListRow>
  );
}
