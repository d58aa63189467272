import {
  type Course,
  describeSchedule,
  describeTaper,
  isOneOff,
  previewActions,
} from '@steadwell/domain/plan';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, space, Text } from '@/components';
import { dotted, formatDay } from '@/core/format';
import { useToday } from '@/hooks/useClock';
import { useIsTyping } from '@/hooks/useIsTyping';
import { usePlanClock } from '@/hooks/usePlanClock';

import { itemFormSchema } from './itemForm';
import type { ItemValues } from './itemValues';

const PREVIEWED_ACTIONS = 3;
const NO_BREAK_SPACE = '\u00a0';

/** Stand-ins for the fields that have no bearing on the schedule, so that it shows before they are filled in. */
const UNRELATED = { title: 'Item', metric: '', reminderOn: false, countsSupply: false } as const;

interface SchedulePreviewProps {
  readonly values: ItemValues;
  readonly edited: Course | undefined;
}

/** Sits over the Save button, so that nobody saves a weekly medicine as daily without reading it. */
export function SchedulePreview({ values, edited }: SchedulePreviewProps): ReactElement | null {
  const clock = usePlanClock();
  const today = useToday();
  const lines = useIsTyping() ? 1 : 3;
  const draft = useMemo(() => itemFormSchema.safeParse({ ...values, ...UNRELATED }).data?.draft, [values]);
  if (!draft) return null;

  const next = previewActions(draft, edited, clock, PREVIEWED_ACTIONS);
  const isOver = next.length === 0 && !draft.asNeeded;
  const moments = next.map(({ day, time }) =>
    `${formatDay(day, today)} ${time}`.replace(/ /g, NO_BREAK_SPACE),
  );
  return (
    <Row role="group" aria-label="Schedule preview" align="flex-start" style={styles.preview}>
      <Icon name={isOver ? 'warning' : 'calendar-outline'} color={isOver ? 'caution' : 'action'} />
      <Column grow style={styles.words}>
        <Text variant="label" weight="bold" numberOfLines={lines}>
          {describeSchedule(draft)}
          {draft.taper && `: ${describeTaper(draft.taper)}`}
        </Text>
        {(isOver || !isOneOff(draft)) && (
          <Text variant="caption" numberOfLines={lines} color={isOver ? 'caution' : undefined}>
            {draft.asNeeded && 'No reminders. Log each dose from Today.'}
            {isOver && 'Nothing is coming up: these dates have passed.'}
            {next.length > 0 && `Next: ${dotted(...moments)}`}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ preview: { paddingHorizontal: space.xs }, words: { gap: 0 } });
