import { type Action, canBeDone, dateIn, needsEntry, placeOfZone, timeIn } from '@steadwell/domain/plan';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Icon, Row, space, Text, themedStyles, Touchable } from '@/components';
import { dotted, formatWallTime } from '@/core/format';
import { ActionReading } from '@/features/measurements';
import { decide, doneText, ITEM_TYPE_ICONS, LATE_ADVICE, StatusBadge } from '@/features/planItems';
import { useIsCramped } from '@/hooks/useIsCramped';
import { usePlanClock } from '@/hooks/usePlanClock';

import { TickCircle } from './TickCircle';

export interface ActionHandlers {
  readonly onOpen: (action: Action) => void;
  readonly onLog: (action: Action) => void;
}

interface ActionRowProps extends ActionHandlers {
  readonly action: Action;
  readonly streak: string | undefined;
}

function homeTime({ item: { homeZone }, dueAt, time }: Action): string | null {
  if (!homeZone || timeIn(dueAt, homeZone) === time) return null;
  return `${formatWallTime(timeIn(dueAt, homeZone))} in ${placeOfZone(homeZone)}`;
}

function PlainActionRow({ action, streak, onOpen, onLog }: ActionRowProps): ReactElement {
  const { item, status, dose, time } = action;
  const styles = useStyles();
  const isCramped = useIsCramped();
  const isDone = status === 'done';
  const isMeasurement = item.type === 'measurement';
  const clock = usePlanClock();
  const isDoable = canBeDone(action, clock);
  // Beside the dose that is due, a plain tick would read as "take this one too".
  const isOvertaken =
    action.lateness === 'overtaken' && (status === 'pending' || action.day === dateIn(clock.now, clock.zone));
  const note = dotted(
    doneText(action),
    !isDone && homeTime(action),
    action.skipReason,
    isOvertaken && 'Only record it if you took it earlier',
    action.lateness === 'late' && LATE_ADVICE,
  );

  function tick(): void {
    if (isMeasurement && !isDone) onLog(action);
    else if (isOvertaken || (needsEntry(item) && !isDone)) onOpen(action);
    else void decide([action], isDone ? 'pending' : 'done');
  }

  return (
    <View style={[styles.row, isDone && styles.done]}>
      <TickCircle
        label={[item.title, dose, formatWallTime(time)].filter(Boolean).join(', ')}
        status={status}
        disabled={!isDoable}
        onPress={tick}
      />
      <Touchable
        accessibilityHint="Skip, correct or see details"
        onPress={() => onOpen(action)}
        style={styles.body}
      >
        <View style={styles.words}>
          <Text
            weight="bold"
            color={status === 'skipped' ? 'textSecondary' : 'text'}
            style={status === 'skipped' && styles.struck}
          >
            {item.title}
          </Text>
          {dose !== null && (
            <Text
              variant="label"
              weight="regular"
              color="textSecondary"
              numberOfLines={item.type === 'medication' ? undefined : 2}
            >
              {dose}
            </Text>
          )}
          <Row wrap style={styles.notes}>
            {isMeasurement && isDone && <ActionReading actionId={action.id} />}
            {note !== '' && (
              <Text variant="caption" weight="semibold" color={isDone ? 'good' : 'textSecondary'}>
                {note}
              </Text>
            )}
            {(status === 'missed' || status === 'skipped') && <StatusBadge action={action} />}
            {streak !== undefined && <Badge label={streak} tone="good" icon="flame" />}
          </Row>
        </View>
        {!isCramped && <Icon name={ITEM_TYPE_ICONS[item.type]} />}
        <Icon name="ellipsis-vertical" size={16} />
      </Touchable>
    </View>
  );
}

/** Actions are worked out afresh after each tick, so rows compare them by content and only one redraws. */
export const ActionRow = memo(
  PlainActionRow,
  (before, after) =>
    before.onOpen === after.onOpen &&
    before.onLog === after.onLog &&
    JSON.stringify(before) === JSON.stringify(after),
);

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  done: { backgroundColor: colors.finished },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 10,
    paddingRight: space.md,
  },
  words: { flex: 1 },
  notes: { rowGap: 2 },
  struck: { textDecorationLine: 'line-through' },
}));
