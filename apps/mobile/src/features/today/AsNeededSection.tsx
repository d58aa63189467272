import {
  type Action,
  asNeededWait,
  type Course,
  currentDose,
  currentSchedule,
  lastDays,
  lastTakenAt,
  type Plan,
  RECENT_DAYS,
  standingOf,
} from '@steadwell/domain/plan';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Badge, Button, ListGroup, ListRow, SectionLabel, Text } from '@/components';
import { dotted, formatMoment } from '@/core/format';
import { AmountSheet, doneText, momentText, takeAsNeeded } from '@/features/planItems';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';
import { usePlanHistory } from '@/state/plan';

const MINUTES_IN_DAY = 24 * 60;

/** Within a day, the time since the last dose is what decides whether another is safe. */
function elapsed(since: string, now: Date): string {
  const minutes = Math.floor((now.getTime() - Date.parse(since)) / 60_000);
  if (minutes < 1 || minutes >= MINUTES_IN_DAY) return '';
  const hours = minutes < 60 ? '' : `${Math.floor(minutes / 60)} h `;
  return ` (${hours}${minutes % 60} min ago)`;
}

function AsNeededRow({ course }: { readonly course: Course }): ReactElement {
  const { title, asksAmount } = course.item;
  const [isAsking, setIsAsking] = useState(false);
  const clock = usePlanClock();
  const today = useToday();
  const recent = lastDays(RECENT_DAYS, clock);
  const loaded = usePlanHistory(recent);
  const last = lastTakenAt(course, clock);
  const wait = asNeededWait(course, clock);
  const lastText =
    last && last >= recent.from
      ? `Last: ${formatMoment(last, today)}${elapsed(last, clock.now)}`
      : 'No recent dose';
  const button = (
    <View>
      <Button
        compact
        variant="tinted"
        label="Log a dose"
        aria-label={`Log a dose of ${title}`}
        onPress={() => (asksAmount ? setIsAsking(true) : takeAsNeeded(course))}
      />
      {isAsking && <AmountSheet course={course} onClose={() => setIsAsking(false)} />}
    </View>
  );
  return (
    <ListRow title={title} subtitle={currentDose(course, clock)} trailing={button}>
      <Text variant="caption">{loaded ? lastText : ' '}</Text>
      {wait && (
        <Badge
          label={`Next from ${momentText(wait.nextFrom, today).replace('today ', '')}`}
          tone="caution"
          icon="time-outline"
        />
      )}
    </ListRow>
  );
}

interface AsNeededSectionProps {
  readonly plan: Plan;
  /** The doses logged on the day in view. */
  readonly doses: readonly Action[];
  readonly isToday: boolean;
  readonly onOpen: (dose: Action) => void;
}

export function AsNeededSection({ plan, doses, isToday, onOpen }: AsNeededSectionProps): ReactElement | null {
  const clock = usePlanClock();
  const courses = plan.filter(
    (course) => isToday && currentSchedule(course, clock).asNeeded && standingOf(course, clock) === 'running',
  );
  if (courses.length + doses.length === 0) return null;
  return (
    <>
      <SectionLabel title="As needed" />
      <ListGroup>
        {courses.map((course) => (
          <AsNeededRow key={course.item.id} course={course} />
        ))}
        {doses.map((dose) => (
          <ListRow
            key={dose.id}
            icon="checkmark"
            tone="good"
            title={dose.item.title}
            subtitle={dotted(dose.dose, doneText(dose))}
            onPress={() => onOpen(dose)}
          />
        ))}
      </ListGroup>
    </>
  );
}
