import {
  type Action,
  adherence,
  type Course,
  dosePeriods,
  isOneOff,
  lastDays,
  pastActions,
  streakOf,
  tally,
} from '@steadwell/domain/plan';
import { type ReactElement, useState } from 'react';

import { Button, ListGroup, ListRow, NumberTile, Row, SectionLabel } from '@/components';
import { dotted, formatDate, formatDay, formatPercent, formatWallTime } from '@/core/format';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';

import { ActionSheet } from '../actions/ActionSheet';
import { StatusBadge } from '../actions/StatusBadge';
import { doneText, doneWord } from '../looks';

const RECENT_DAYS = 30;
const FIRST_ROWS = 5;
const MORE_ROWS = 20;

interface CourseProps {
  readonly course: Course;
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
        <NumberTile
          label="Streak"
          value={String(streakOf(course, clock).days)}
          caption="Planned days in a row"
        />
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
  const [rows, setRows] = useState(FIRST_ROWS);
  const [corrected, setCorrected] = useState<Action | null>(null);
  const past = pastActions(course, usePlanClock(), rows + 1);
  if (past.length === 0) return null;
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
        <Button variant="plain" label="Show earlier" onPress={() => setRows(rows + MORE_ROWS)} />
      )}
      {corrected && <ActionSheet action={corrected} onClose={() => setCorrected(null)} />}
    </>
  );
}
