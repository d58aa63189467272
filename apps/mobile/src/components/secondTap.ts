import type { GestureResponderEvent } from 'react-native';

/** Android's own limits for a double tap are 300 ms from lifting to touching again, and a fingertip's width. */
const WITHIN_MS = 400;
const WITHIN_POINTS = 24;

/** In a browser a press is a click, which says what made it and how many clicks in a row there were. */
interface Press {
  readonly pageX?: number;
  readonly pageY?: number;
  readonly timestamp?: number;
  readonly pointerType?: string;
  readonly detail?: number;
}

let last = { x: 0, y: 0, atMs: -Infinity };

/**
 * Whether this press repeats the one before, on whichever control: by then the first has often put another
 * question, screen or button under the finger. It goes by when the finger touched, not when the app got to it.
 */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  const { pageX = 0, pageY = 0, timestamp, pointerType, detail = 0 }: Press = event?.nativeEvent ?? {};
  if (pointerType === 'mouse') return detail > 1;
  // A key or a screen reader presses at no place.
  if (!event || (pageX === 0 && pageY === 0)) return false;

  const previous = last;
  last = { x: pageX, y: pageY, atMs: timestamp ?? event.timeStamp };
  const isNear = Math.hypot(last.x - previous.x, last.y - previous.y) < WITHIN_POINTS;
  return isNear && Math.abs(last.atMs - previous.atMs) < WITHIN_MS;
}
