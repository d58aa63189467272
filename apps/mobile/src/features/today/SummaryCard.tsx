import { type Action, daysBetween } from '@steadwell/domain/plan';
import type { CalendarDate } from '@steadwell/domain/records';
import { formatWeekdayDate } from '@steadwell/domain/text';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  CompletionDial,
  corners,
  scaled,
  space,
  Text,
  textScaleLimit,
  themedStyles,
  Touchable,
  useTheme,
} from '@/components';
import { toWallTime } from '@/core/calendar';
import { dotted, formatCount, formatLongDate, formatPercent, formatShortDate } from '@/core/format';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useIsCramped } from '@/hooks/useIsCramped';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** Short enough for one line, so the card keeps its height from day to day. */
function heading(day: CalendarDate, isCramped: boolean): string {
  const [weekday] = (isCramped ? formatWeekdayDate(day) : formatLongDate(day)).split(/[ ,]/);
  return `${weekday}, ${formatShortDate(day).replace(' ', '\u00a0')}`;
}

function greeting(daysAhead: number, hour: number): string {
  if (daysAhead !== 0) return daysAhead < 0 ? 'Looking back' : 'Looking ahead';
  if (hour < 4 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

function standing(planned: readonly Action[], done: number, isAhead: boolean): string[] {
  if (planned.length === 0) return ['Nothing planned'];
  if (isAhead) return [`${formatCount(planned.length, 'action')} planned`];
  if (done === planned.length) return ['All done'];
  const missed = planned.filter(({ status }) => status === 'missed').length;
  return [`${done} of ${planned.length} done`, ...(missed > 0 ? [`${missed} missed`] : [])];
}

interface SummaryCardProps {
  readonly day: CalendarDate;
  /** Undefined while the day is being read. */
  readonly planned: readonly Action[] | undefined;
}

export function SummaryCard({ day, planned }: SummaryCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const hour = Number(toWallTime(useCurrentMinute()).slice(0, 2));
  const isCramped = useIsCramped();
  const daysAhead = daysBetween(useToday(), day);
  const done = planned?.filter(({ status }) => status === 'done').length ?? 0;
  const percent = planned?.length ? (done * 100) / planned.length : null;
  const counts = planned ? standing(planned, done, daysAhead > 0) : [' '];
  return (
    <LinearGradient {...DIAGONAL} colors={[colors.heroStart, colors.heroEnd]} style={styles.card}>
      <View style={styles.words}>
        {!isCramped && (
          <Text variant="label" color="onHero">
            {greeting(daysAhead, hour)}
          </Text>
        )}
        <Text
          variant="stat"
          weight="extrabold"
          role="heading"
          color="onHero"
          maxFontSizeMultiplier={textScaleLimit.title}
        >
          {heading(day, isCramped)}
        </Text>
        <Text color="onHero" tabular>
          {isCramped ? counts.join('\n') : dotted(...counts)}
        </Text>
      </View>
      <Touchable aria-label="Stats & reports" onPress={() => router.push('/stats')}>
        <CompletionDial
          label="Done on this day"
          value={(percent ?? 0) / 100}
          color="onHero"
          trackColor="heroTrack"
        >
          <Text
            variant="stat"
            weight="extrabold"
            color="onHero"
            maxFontSizeMultiplier={1.1}
            style={styles.percent}
          >
            {formatPercent(percent)}
          </Text>
        </CompletionDial>
      </Touchable>
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ shadow }) => ({
  card: {
    ...shadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.lg,
    paddingHorizontal: 20,
    borderRadius: corners.panel,
  },
  words: { flex: 1, gap: 2 },
  percent: { fontSize: scaled(22) },
}));
