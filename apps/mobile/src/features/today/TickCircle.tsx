import type { ActionStatus } from '@steadwell/domain/plan';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Animated, View } from 'react-native';

import { corners, Icon, space, themedStyles, Touchable } from '@/components';
import { useReducedMotion } from '@/hooks/useReducedMotion';

/** Slightly underdamped, so the mark grows a little past its size and settles. */
const MARK_SPRING = { stiffness: 420, damping: 19, mass: 1, useNativeDriver: true } as const;

interface TickCircleProps {
  readonly label: string;
  readonly status: ActionStatus;
  readonly disabled: boolean;
  readonly onPress: () => void;
}

/** The check mark's size, which follows whether the action is done. A row that appears done starts at rest. */
function useMarkSize(isDone: boolean): Animated.Value | number {
  const goal = Number(isDone);
  const [size] = useState(() => new Animated.Value(goal));
  const lastGoal = useRef(goal);
  useEffect(() => {
    if (lastGoal.current === goal) return undefined;
    lastGoal.current = goal;
    const motion = Animated.spring(size, { ...MARK_SPRING, toValue: goal });
    motion.start();
    return () => motion.stop();
  }, [size, goal]);
  return useReducedMotion() ? goal : size;
}

export function TickCircle({ label, status, disabled, onPress }: TickCircleProps): ReactElement {
  const styles = useStyles();
  const scale = useMarkSize(status === 'done');
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={status === 'done'}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.circle, styles[status], disabled && styles.notYet]}>
        {status === 'done' && (
          <Animated.View style={{ transform: [{ scale }] }}>
            <Icon name="checkmark" size={24} color="onAction" />
          </Animated.View>
        )}
        {status === 'skipped' && <Icon name="remove" size={22} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { justifyContent: 'center', paddingLeft: 14, paddingRight: space.md, paddingVertical: space.md },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 42,
    height: 42,
    borderRadius: corners.round,
    borderWidth: 2,
  },
  pending: { borderColor: colors.action },
  done: { borderColor: colors.good, backgroundColor: colors.good },
  skipped: { borderColor: colors.textSecondary, backgroundColor: colors.track },
  missed: { borderColor: colors.caution },
  notYet: { borderColor: colors.textSecondary, borderStyle: 'dashed' },
}));
