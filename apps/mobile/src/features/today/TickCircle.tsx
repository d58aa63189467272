import type { ActionStatus } from '@steadwell/domain/plan';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

import { corners, Icon, space, themedStyles, Touchable } from '@/components';
import { useReducedMotion } from '@/hooks/useReducedMotion';

const SPRING_FROM = 0.6;

interface TickCircleProps {
  readonly label: string;
  readonly status: ActionStatus;
  readonly disabled: boolean;
  readonly onPress: () => void;
}

function useSpringOnChange(status: ActionStatus): Animated.Value {
  const [scale] = useState(() => new Animated.Value(1));
  const isStill = useReducedMotion();
  const shown = useRef(status);
  useEffect(() => {
    if (shown.current !== status && status === 'done' && !isStill) {
      scale.setValue(SPRING_FROM);
      Animated.spring(scale, { toValue: 1, speed: 18, bounciness: 12, useNativeDriver: true }).start();
    }
    shown.current = status;
  }, [isStill, scale, status]);
  return scale;
}

export function TickCircle({ label, status, disabled, onPress }: TickCircleProps): ReactElement {
  const styles = useStyles();
  const scale = useSpringOnChange(status);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={status === 'done'}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <Animated.View
        style={[styles.circle, styles[status], disabled && styles.notYet, { transform: [{ scale }] }]}
      >
        {status === 'done' && <Icon name="checkmark" size={24} color="onAction" />}
        {status === 'skipped' && <Icon name="remove" size={22} />}
      </Animated.View>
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
