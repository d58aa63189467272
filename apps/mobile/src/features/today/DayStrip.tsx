import { addDays, daysBetween, lastPlannedDate, type Plan, tallyByDay } from '@steadwell/domain/plan';
import type { CalendarDate } from '@steadwell/domain/records';
import { type ReactElement, useDeferredValue, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, IconButton, Sheet, space } from '@/components';
import { DateInput } from '@/components/form';
import { useToday } from '@/hooks/useClock';
import { useIsFirstFrame } from '@/hooks/useIsFirstFrame';
import { usePlanClock } from '@/hooks/usePlanClock';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { usePlanHistory } from '@/state/plan';

import { DAY_WIDTH, DayCell, markOf } from './DayCell';

const REACH_DAYS = 14;
/** From the strip's left edge to its first day: the page's margin and the button for other days. */
const LEAD_WIDTH = space.lg + DAY_WIDTH;

interface DayChoice {
  readonly plan: Plan;
  readonly day: CalendarDate;
  readonly onSelect: (date: CalendarDate) => void;
}

function OtherDays({
  plan,
  day,
  onSelect,
  isAhead,
}: DayChoice & { readonly isAhead?: boolean }): ReactElement {
  const last = lastPlannedDate(plan, usePlanClock());
  const [isOpen, setIsOpen] = useState(false);
  const [date, setDate] = useState<CalendarDate | null>(day);

  function show(): void {
    setIsOpen(false);
    onSelect(date ?? day);
  }

  return (
    <View style={[styles.lead, isAhead && styles.tail]}>
      <IconButton
        icon="calendar-outline"
        label={isAhead ? 'Choose a later day' : 'Choose an earlier day'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title="Go to a day"
        onClose={() => setIsOpen(false)}
        footer={<Button label="Show this day" onPress={show} />}
      >
        <DateInput label="Date" value={date} max={last ?? undefined} onChange={setDate} />
      </Sheet>
    </View>
  );
}

export function DayStrip({ plan, day, onSelect }: DayChoice): ReactElement {
  const today = useToday();
  const clock = usePlanClock();
  const isStill = useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const middle = Math.abs(daysBetween(today, day)) > REACH_DAYS ? day : today;
  const range = useMemo(
    () => ({ from: addDays(middle, -REACH_DAYS), to: addDays(middle, REACH_DAYS) }),
    [middle],
  );
  // The marks can wait for a tick to be painted.
  const marked = useDeferredValue(usePlanHistory(range) ? plan : null, null);
  const days = useMemo(() => tallyByDay(marked ?? [], range, clock), [marked, range, clock]);
  // The strip is unseen until it is measured, so at first one day is enough to give it its height.
  const isFirstFrame = useIsFirstFrame();

  const centre = LEAD_WIDTH + (daysBetween(range.from, day) + 0.5) * DAY_WIDTH;
  const isPlaced = useRef(false);
  useLayoutEffect(() => {
    if (width === 0) return;
    scroller.current?.scrollTo({
      x: Math.max(0, centre - width / 2),
      animated: isPlaced.current && !isStill,
    });
    isPlaced.current = true;
  }, [centre, width, middle, isStill]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.strip, (isFirstFrame || width === 0) && styles.unplaced]}
    >
      {!isFirstFrame && <OtherDays plan={plan} day={day} onSelect={onSelect} />}
      <View role="radiogroup" aria-label="Day" style={styles.days}>
        {(isFirstFrame ? days.slice(0, 1) : days).map((counts) => (
          <DayCell
            key={counts.date}
            date={counts.date}
            mark={markOf(counts)}
            isToday={counts.date === today}
            isSelected={counts.date === day}
            onSelect={onSelect}
          />
        ))}
      </View>
      {!isFirstFrame && <OtherDays plan={plan} day={day} onSelect={onSelect} isAhead />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  unplaced: { opacity: 0 },
  lead: { justifyContent: 'center', width: LEAD_WIDTH, paddingLeft: space.lg },
  tail: { paddingLeft: space.xs },
  days: { flexDirection: 'row', width: (2 * REACH_DAYS + 1) * DAY_WIDTH },
});
