import type { Tally } from '@steadwell/domain/plan';
import type { CalendarDate } from '@steadwell/domain/records';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  type ColorName,
  corners,
  Icon,
  type IconName,
  MIN_TARGET,
  OUTLINE_WIDTH,
  Text,
  themedStyles,
  Touchable,
} from '@/components';
import { formatLongDate } from '@/core/format';
import { haptic } from '@/core/haptics';

export const DAY_WIDTH = 48;
const MAX_TEXT_SCALE = 1.3;

type DayMark = 'done' | 'missed' | 'skipped' | 'open';

const MARKS: Readonly<Record<DayMark, { icon: IconName; size: number; color: ColorName; spoken: string }>> = {
  done: { icon: 'checkmark-circle', size: 13, color: 'good', spoken: 'all done' },
  missed: { icon: 'alert-circle', size: 13, color: 'caution', spoken: 'something missed' },
  skipped: { icon: 'remove-circle', size: 13, color: 'textSecondary', spoken: 'something skipped' },
  open: { icon: 'ellipse', size: 6, color: 'textSecondary', spoken: 'has actions' },
};

export function markOf({ done, skipped, missed, pending }: Tally): DayMark | undefined {
  if (missed > 0) return 'missed';
  if (pending > 0) return 'open';
  if (skipped > 0) return 'skipped';
  return done > 0 ? 'done' : undefined;
}

interface DayCellProps {
  readonly date: CalendarDate;
  readonly mark: DayMark | undefined;
  readonly isToday: boolean;
  readonly isSelected: boolean;
  readonly onSelect: (date: CalendarDate) => void;
}

export const DayCell = memo(function DayCell({
  date,
  mark,
  isToday,
  isSelected,
  onSelect,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const name = formatLongDate(date);
  const look = mark && MARKS[mark];
  const ink = isSelected ? 'onAction' : undefined;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, isToday && 'today', look?.spoken].filter(Boolean).join(', ')}
      onPress={() => {
        haptic('selection');
        onSelect(date);
      }}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text variant="caption" color={ink} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {name.slice(0, 3)}
      </Text>
      <Text variant="heading" color={ink} tabular maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {Number(date.slice(8))}
      </Text>
      <View style={styles.mark}>
        {look && <Icon name={look.icon} size={look.size} color={ink ?? look.color} />}
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  cell: {
    alignItems: 'center',
    width: MIN_TARGET,
    marginHorizontal: (DAY_WIDTH - MIN_TARGET) / 2,
    paddingVertical: 4,
    borderRadius: corners.card,
    borderWidth: OUTLINE_WIDTH,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.action },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  mark: { justifyContent: 'center', height: 14 },
}));
