import type { ReactElement } from 'react';
import { View } from 'react-native';

import { haptic } from '@/core/haptics';
import { useIsCramped } from '@/hooks/useIsCramped';

import { Icon } from './Icon';
import { Text } from './Text';
import { corners, MIN_TARGET, OUTLINE_WIDTH, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  readonly label: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly hint?: string;
  readonly disabled?: boolean;
}

/** The whole row is the switch: the system's own is only 31 high, too small a target. */
export function SwitchRow({ label, value, onChange, hint, disabled }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const shownHint = hint !== undefined && (
    <Text variant="caption" style={styles.hint}>
      {hint}
    </Text>
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => {
        haptic('selection');
        onChange(!value);
      }}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text weight="semibold">{label}</Text>
        {!isCramped && shownHint}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Icon name="checkmark" size={16} color="action" />}
        </View>
      </View>
      {isCramped && shownHint}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    minHeight: MIN_TARGET,
  },
  words: { flex: 1 },
  hint: { width: '100%' },
  track: {
    justifyContent: 'center',
    width: 52,
    height: 32,
    paddingHorizontal: 6,
    borderRadius: corners.round,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.textSecondary,
    backgroundColor: colors.track,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 3,
    borderColor: colors.action,
    backgroundColor: colors.action,
  },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 18,
    height: 18,
    borderRadius: corners.round,
    backgroundColor: colors.textSecondary,
  },
  thumbOn: { width: 24, height: 24, backgroundColor: colors.onAction },
}));
