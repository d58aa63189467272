import {
  type Clock,
  type Course,
  currentDose,
  dateIn,
  describeAmounts,
  describeSchedule,
  describeTaper,
  type EditOptions,
  type Handover,
  isOneOff,
  type Preview,
  previewOf,
} from '@steadwell/domain/plan';
import type { CalendarDate, DoseChoice, ItemDraft } from '@steadwell/domain/records';
import { isSameValue } from '@steadwell/domain/sync';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, space, Text } from '@/components';
import { dotted, formatDay, formatShortDate, formatWallTime } from '@/core/format';
import { useToday } from '@/hooks/useClock';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useIsTyping } from '@/hooks/useIsTyping';
import { usePlanClock } from '@/hooks/usePlanClock';
import { writeContext } from '@/state/plan';

import { HandoverChoice } from '../HandoverChoice';
import { handoverText } from '../handoverText';
import { itemFormSchema } from './itemForm';
import type { ItemValues } from './itemValues';

const NO_BREAK_SPACE = '\u00a0';

/** Stand-ins for the fields that have no bearing on the schedule, so that it shows before they are filled in. */
const UNRELATED = { title: 'Item', metric: '', reminderOn: false, supplyCount: '0' } as const;

interface SchedulePreviewProps {
  readonly values: ItemValues;
  readonly edited: Course | undefined;
  readonly options: EditOptions | undefined;
  readonly choice: DoseChoice | null;
  readonly onChoose: (choice: DoseChoice) => void;
}

/** A choice lapses when further edits take it off the list. */
export function chosenHandover({ others }: Preview, choice: DoseChoice | null): Handover | undefined {
  return others.find((other) => isSameValue(other.choice, choice));
}

function nextText(next: Preview['next'], draft: ItemDraft, today: CalendarDate): string | null {
  if (draft.asNeeded) return 'No reminders. Log each dose from Today.';
  if (next.length === 0) return 'Nothing is coming up: these dates have passed.';
  if (isOneOff(draft)) return null;
  const moments = next.map(({ day, time }) =>
    `${formatDay(day, today)} ${formatWallTime(time)}`.replace(/ /g, NO_BREAK_SPACE),
  );
  return `Next: ${dotted(...moments)}`;
}

/** What the start date means here, where it is more than the first day. */
function startText(
  { next, needsAnswer }: Preview,
  draft: ItemDraft,
  edited: Course | undefined,
  clock: Clock,
): string | null {
  const { startDate, taper, cycle } = draft;
  const [today, date] = [dateIn(clock.now, clock.zone), formatShortDate(startDate)];
  if (taper && next[0] && startDate < today)
    return `The steps are under way: the next dose is ${next[0].dose}`;
  if (!edited) return null;
  if (needsAnswer)
    return cycle && startDate !== edited.item.startDate ? `Day 1 of the cycle is ${date}` : null;
  const waits = startDate > today && next.some((action) => action.date < startDate);
  return waits
    ? `${currentDose(edited, clock) ?? 'The dose'} as before, then the new dose from ${date}`
    : null;
}

/** Sits over the Save button, so that nobody saves a change without reading what it does. */
export function SchedulePreview({
  values,
  edited,
  options,
  choice,
  onChoose,
}: SchedulePreviewProps): ReactElement | null {
  const clock = usePlanClock();
  const today = useToday();
  const isTyping = useIsTyping();
  const isCramped = useIsCramped();
  const draft = useMemo(() => itemFormSchema.safeParse({ ...values, ...UNRELATED }).data?.draft, [values]);
  if (!draft) return null;

  const preview = previewOf(draft, edited, writeContext(), options);
  const { taken, others, needsAnswer, next } = preview;
  const handover = chosenHandover(preview, choice) ?? taken;
  const offersChoice = taken && others.length > 0 && !needsAnswer && !isTyping;
  const isOver = next.length === 0 && !draft.asNeeded;
  // A new visit starts at a time that may have passed. An empty form deserves no warning.
  if (isOver && values.title === '') return null;
  const amounts = draft.taper ? describeTaper(draft.taper) : draft.amounts && describeAmounts(draft);
  const start = startText(preview, draft, edited, clock);
  const caption = handover
    ? handoverText(handover, today)
    : nextText(isCramped ? next.slice(0, 1) : next, draft, today);
  const lines = isTyping ? 1 : 3;
  return (
    <Column role="group" aria-label="Schedule preview" style={styles.preview}>
      <Row align="flex-start">
        <Icon name={isOver ? 'warning' : 'calendar-outline'} color={isOver ? 'caution' : 'action'} />
        <Column grow style={styles.words}>
          <Text variant="label" weight="bold" numberOfLines={lines}>
            {describeSchedule(draft)}
            {amounts && `: ${amounts}`}
          </Text>
          {start && (
            <Text variant="caption" color="text" numberOfLines={lines}>
              {start}
            </Text>
          )}
          {!offersChoice && caption && (
            <Text variant="caption" numberOfLines={lines} color={isOver ? 'caution' : undefined}>
              {needsAnswer && !taken && others.length > 0
                ? 'Save asks when the next dose is to be.'
                : caption}
            </Text>
          )}
        </Column>
      </Row>
      {offersChoice && (
        <HandoverChoice
          label="Next dose"
          handovers={[taken, ...others]}
          value={handover}
          onChange={(picked) => onChoose(picked.choice)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ preview: { gap: 0, paddingHorizontal: space.xs }, words: { gap: 0 } });
