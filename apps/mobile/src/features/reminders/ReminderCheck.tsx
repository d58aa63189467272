import { type Alert, FOLLOW_UP_MINUTES } from '@steadwell/domain/reminders';
import type { ReactElement } from 'react';

import {
  Badge,
  Button,
  Card,
  Column,
  ListGroup,
  ListRow,
  Row,
  SectionLabel,
  SideTile,
  Text,
} from '@/components';
import { toCalendarDate } from '@/core/calendar';
import { formatDate } from '@/core/format';
import type { ReminderPermissions } from '@/services/reminders/reminderScheduler';
import { useReminders } from '@/state/reminders';

import { type Check, checksOf, graveProblem } from './checks';
import { FailureBanner } from './FailureBanner';
import { WHEN_THEY_RING } from './platformWording';

const FOLLOW_UP = `A medicine that you haven’t ticked rings once more, ${FOLLOW_UP_MINUTES} minutes after it was due.`;

interface Props {
  readonly permissions: ReminderPermissions;
}

function Verdict({ permissions }: Props): ReactElement {
  const problem = graveProblem(permissions);
  const stake = problem?.page === 'notifications' ? 'Nothing will ring' : 'You can’t rely on them';
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <SideTile name={problem ? 'warning' : 'notifications'} tone={problem ? 'caution' : 'good'} />
        <Column gap="xs" grow>
          <Text variant="heading">{problem?.headline ?? 'Reminders are on'}</Text>
          <Text color="textSecondary">
            {problem ? `${stake} until you change the setting below.` : `${WHEN_THEY_RING} ${FOLLOW_UP}`}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function CheckRow({ icon, title, state, states = ['On', 'Off'], advice, remedy }: Check): ReactElement {
  if (state === true) {
    const badge = <Badge tone="good" icon="checkmark" label={states[0]} />;
    return <ListRow icon={icon} tone="good" title={title} trailing={badge} />;
  }
  const tone = state === false ? 'caution' : 'neutral';
  return (
    <ListRow icon={icon} tone={tone} title={title}>
      <Badge tone={tone} label={state === false ? states[1] : 'Only you can check this'} />
      <Text variant="caption">{advice}</Text>
      {remedy && <Button compact variant="tinted" aria-label={`${remedy.label}: ${title}`} {...remedy} />}
    </ListRow>
  );
}

function QueueRow({ upcoming }: { readonly upcoming: readonly Alert[] }): ReactElement | null {
  const notice = upcoming.find(({ kind }) => kind === 'last');
  const end = notice ?? upcoming.at(-1);
  if (!end) return null;
  const more = 'More are added whenever you open Steadwell or answer one.';
  return (
    <ListRow
      card
      icon="calendar-outline"
      title={`Alerts are set until ${formatDate(toCalendarDate(end.fireAt))}`}
      subtitle={notice && more}
    />
  );
}

/** Each thing that could silence this device, with its state and the way to mend it. */
export function ReminderCheck({ permissions }: Props): ReactElement {
  const upcoming = useReminders((reminders) => reminders.upcoming);
  const failed = useReminders((reminders) => reminders.failed);
  return (
    <>
      {failed ? <FailureBanner /> : <Verdict permissions={permissions} />}
      <SectionLabel title="What could silence them" />
      <ListGroup>
        {checksOf(permissions).map((check) => (
          <CheckRow key={check.page} {...check} />
        ))}
      </ListGroup>
      {permissions.notifications === 'granted' && !failed && <QueueRow upcoming={upcoming} />}
    </>
  );
}
