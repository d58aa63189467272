import {
  type Action,
  canBeDone,
  needsEntry,
  placeOfZone,
  type TimeGroup,
  timeIn,
} from '@steadwell/domain/plan';
import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Card, Divider, Icon, ListRow, MIN_TARGET, Row, space, Text } from '@/components';
import { formatList, formatWallTime } from '@/core/format';
import { decide } from '@/features/planItems';
import { useIsFirstFrame } from '@/hooks/useIsFirstFrame';
import { usePlanClock } from '@/hooks/usePlanClock';

import { type ActionHandlers, ActionRow } from './ActionRow';

const FOLD_AFTER_MS = 30 * 60_000;
const FOLD_FROM_ACTIONS = 3;
/** No phone shows more under Today's heading, so the rest can wait for the next frame. */
const ROWS_IN_SIGHT = 8;

interface TimeGroupCardProps extends ActionHandlers {
  readonly group: TimeGroup;
  /** For a group from an earlier day. */
  readonly dayName?: string;
  /** Lets a long group that was finished a while ago make room for what is still to do. */
  readonly mayFold?: boolean;
  /** By plan item. */
  readonly streaks?: ReadonlyMap<string, string>;
}

function tickAllLabel(actions: readonly Action[]): string {
  const all = `all ${actions.length}`;
  if (actions.some(({ item }) => item.type !== 'medication')) return `Tick ${all}`;
  // "Take" would read as advice to catch up on missed doses.
  return actions.some(({ status }) => status === 'missed') ? `Mark ${all} as taken` : `Take ${all}`;
}

function GroupHeader({ group, dayName }: Pick<TimeGroupCardProps, 'group' | 'dayName'>): ReactElement {
  const { actions, dueAt, time, zone } = group;
  const clock = usePlanClock();
  const isDue =
    Date.parse(dueAt) <= clock.now.getTime() &&
    actions.some(({ status, lateness }) => status === 'pending' && !lateness);
  // A skip was meant, a reading or an amount must be entered, and an overtaken dose is not to be taken.
  const tickable = actions.filter(
    (action) =>
      (action.status === 'missed' || (action.status === 'pending' && !action.lateness)) &&
      !needsEntry(action.item) &&
      canBeDone(action, clock),
  );
  const label = tickAllLabel(tickable);
  return (
    <Row wrap style={styles.header}>
      <Text variant="heading" role="heading" tabular>
        {dayName ? `${dayName}, ${formatWallTime(time)}` : formatWallTime(time)}
      </Text>
      {timeIn(dueAt, clock.zone) !== time && <Text variant="caption">in {placeOfZone(zone)}</Text>}
      {isDue && <Badge label="Due now" tone="action" icon="time-outline" />}
      {tickable.length > 1 && (
        <Button
          compact
          variant="plain"
          icon="checkmark-done"
          label={label}
          aria-label={`${label} at ${formatWallTime(time)}`}
          onPress={() => decide(tickable, 'done')}
          style={styles.all}
        />
      )}
    </Row>
  );
}

export function TimeGroupCard({
  group,
  dayName,
  mayFold,
  streaks,
  ...handlers
}: TimeGroupCardProps): ReactElement {
  const { actions } = group;
  const { now } = usePlanClock();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const shown = useIsFirstFrame() ? actions.slice(0, ROWS_IN_SIGHT) : actions;
  const isLongDone = actions.every(
    ({ doneAt }) => doneAt && now.getTime() - Date.parse(doneAt) > FOLD_AFTER_MS,
  );
  const isFolded = mayFold && isLongDone && actions.length >= FOLD_FROM_ACTIONS && !isUnfolded;
  return (
    <View>
      <GroupHeader group={group} dayName={dayName} />
      {isFolded ? (
        <ListRow
          card
          icon="checkmark-done"
          tone="good"
          title={`All ${actions.length} done`}
          subtitle={formatList(actions.map(({ item }) => item.title))}
          maxLines={2}
          trailing={<Icon name="chevron-down" size={18} />}
          onPress={() => setIsUnfolded(true)}
        />
      ) : (
        <Card style={styles.rows}>
          {shown.map((action, index) => (
            <Fragment key={action.id}>
              {index > 0 && <Divider />}
              <ActionRow {...handlers} action={action} streak={streaks?.get(action.item.id)} />
            </Fragment>
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignContent: 'center', minHeight: MIN_TARGET, rowGap: 0, paddingLeft: space.xs },
  all: { marginLeft: 'auto', paddingHorizontal: space.xs },
  rows: { gap: 0, padding: 0, overflow: 'hidden' },
});
