import { useRef } from 'react';
import type { GestureResponderHandlers } from 'react-native';

import type { Spot } from './shapes';

/** A finger that has moved this far has shown whether it means to read the chart or to scroll the page. */
const INTENT_DISTANCE = 6;

interface Touch {
  readonly start: Spot;
  readonly pageStart: Spot;
  intent: 'unknown' | 'read' | 'scroll';
}

/** Reports where a tap lands and where a sideways drag goes. An upright drag is left to the page. */
export function useScrubbing(onPoint: (spot: Spot) => void): GestureResponderHandlers {
  const current = useRef<Touch | null>(null);
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => current.current?.intent !== 'read',
    onResponderGrant: ({ nativeEvent: { locationX, locationY, pageX, pageY } }) => {
      current.current = {
        start: { x: locationX, y: locationY },
        pageStart: { x: pageX, y: pageY },
        intent: 'unknown',
      };
    },
    // Android measures a moving touch's location from whichever view is under it, so this goes by the page.
    onResponderMove: ({ nativeEvent: { pageX, pageY } }) => {
      const touch = current.current;
      if (!touch) return;
      const [dx, dy] = [pageX - touch.pageStart.x, pageY - touch.pageStart.y];
      if (touch.intent === 'unknown' && Math.hypot(dx, dy) > INTENT_DISTANCE) {
        touch.intent = Math.abs(dx) > Math.abs(dy) ? 'read' : 'scroll';
      }
      if (touch.intent === 'read') onPoint({ x: touch.start.x + dx, y: touch.start.y + dy });
    },
    onResponderRelease: () => {
      if (current.current?.intent === 'unknown') onPoint(current.current.start);
    },
  };
}
