import {
  type Action,
  adherence,
  type Course,
  dosePeriods,
  isOneOff,
  lastDays,
  pastActions,
  RECENT_DAYS,
  streakOf,
  tally,
} from '@steadwell/domain/plan';
import { type ReactElement, useState } from 'react';

import { Button, ListGroup, ListRow, NumberTile, Row, SectionLabel } from '@/components';
import { dotted, formatDate, formatDay, formatPercent, formatWallTime } from '@/core/format';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';
import { usePlanHistory } from '@/state/plan';

import { ActionSheet } from '../actions/ActionSheet';
import { StatusBadge } from '../actions/StatusBadge';
import { doneText, doneWord } from '../looks';

const FIRST_ROWS = 5;
const MORE_ROWS = 20;

interface CourseProps {
  readonly course: Course;
}

function StreakTile({ course }: CourseProps): ReactElement {
  const [clock, today] = [usePlanClock(), useToday()];
  const recent = streakOf(course, clock, RECENT_DAYS);
  const isRead = usePlanHistory({ from: recent.mayBeLonger ? undefined : today });
  const days = isRead ? String(streakOf(course, clock).days) : `${recent.days}+`;
  return <NumberTile label="Streak" value={days} caption="Planned days in a row" />;
}

export function ItemFigures({ course }: CourseProps): ReactElement | null {
  const { item } = course;
  const clock = usePlanClock();
  if (isOneOff(item)) return null;
  const recent = tally([course], lastDays(RECENT_DAYS, clock), clock);
  const caption = `Last ${RECENT_DAYS} days`;
  return (
    <Row wrap gap="md" align="stretch">
      {!item.asNeeded && (
        <NumberTile label="Adherence" value={formatPercent(adherence(recent))} caption={caption} />
      )}
      {item.type === 'habit' ? (
        <StreakTile course={course} />
      ) : (
        <NumberTile label={doneWord(item)} value={String(recent.done + recent.asNeeded)} caption={caption} />
      )}
    </Row>
  );
}

export function ItemChanges({ course }: CourseProps): ReactElement | null {
  const periods = dosePeriods(course, usePlanClock()).reverse();
  if (periods.length < 2) return null;
  return (
    <>
      <SectionLabel title="Changes" />
      <ListGroup>
        {periods.map(({ from, to, dose, schedule }, index) => (
          <ListRow
            key={index}
            title={dotted(dose, schedule)}
            subtitle={to ? `${formatDate(from)} to ${formatDate(to)}` : `Since ${formatDate(from)}`}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function ItemHistory({ course }: CourseProps): ReactElement | null {
  const today = useToday();
  const [wanted, setWanted] = useState(FIRST_ROWS);
  const [rows, setRows] = useState(0);
  const [corrected, setCorrected] = useState<Action | null>(null);
  const past = pastActions(course, usePlanClock(), wanted + 1);
  // A row shows only once its day is read, lest a dose that was taken look missed.
  if (usePlanHistory({ from: past.at(-1)?.date ?? today }, [course]) && rows !== wanted) setRows(wanted);
  // While too few are found, older ones may be among what is unread.
  usePlanHistory({ from: past.length > wanted ? today : undefined });
  if (rows === 0 || past.length === 0) return null;
  return (
    <>
      <SectionLabel title="History" />
      <ListGroup>
        {past.slice(0, rows).map((action) => (
          <ListRow
            key={action.id}
            title={`${formatDay(action.day, today)}, ${formatWallTime(action.time)}`}
            subtitle={dotted(action.dose, !action.asNeeded && doneText(action), action.skipReason)}
            maxLines={2}
            trailing={<StatusBadge action={action} />}
            onPress={() => setCorrected(action)}
          />
        ))}
      </ListGroup>
      {past.length > rows && (
        <Button variant="plain" label="Show earlier" onPress={() => setWanted(rows + MORE_ROWS)} />
      )}
      {corrected && <ActionSheet action={corrected} onClose={() => setCorrected(null)} />}
    </>
  );
}
