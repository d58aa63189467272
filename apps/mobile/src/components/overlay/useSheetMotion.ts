import { useEffect, useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type GestureResponderHandlers } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

const OPEN_MS = 220;
const RISE_DISTANCE = 32;
const CLOSING_DRAG_DISTANCE = 64;

interface SheetMotion {
  readonly opacity: Animated.Value;
  readonly translateY: Animated.Value;
  readonly dragHandlers: GestureResponderHandlers;
}

function glide(value: Animated.Value, toValue: number): void {
  Animated.timing(value, { toValue, duration: OPEN_MS, useNativeDriver: true }).start();
}

/** A sheet rises as its scrim fades in, and asks to be closed when its handle is pulled down. */
export function useSheetMotion(onClose: () => unknown): SheetMotion {
  const isStill = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(isStill ? 1 : 0));
  const [translateY] = useState(() => new Animated.Value(isStill ? 0 : RISE_DISTANCE));
  const grabbedAtY = useRef(0);

  useEffect(() => {
    glide(opacity, 1);
    glide(translateY, 0);
  }, [opacity, translateY]);

  function dragged({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(0, nativeEvent.pageY - grabbedAtY.current);
  }

  const dragHandlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => {
      grabbedAtY.current = nativeEvent.pageY;
    },
    onResponderMove: (event) => translateY.setValue(dragged(event)),
    onResponderTerminate: () => glide(translateY, 0),
    onResponderRelease: (event) => {
      glide(translateY, 0);
      if (dragged(event) > CLOSING_DRAG_DISTANCE) onClose();
    },
  };
  return { opacity, translateY, dragHandlers };
}
