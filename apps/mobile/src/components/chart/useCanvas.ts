import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { PAGE_MAX_WIDTH } from '../screen/frame';
import { OUTLINE_WIDTH, space, useTextScale } from '../theme';
import type { Canvas } from './shapes';

const FONT_SIZE = 12;
const MAX_TEXT_SCALE = 1.3;
/** What a page and a card take from the window. With it the first frame needs no measuring. */
const CARD_INSETS = 4 * space.lg + 2 * OUTLINE_WIDTH;

/** The room for a chart in a card. `onLayout` goes on the view that holds it. */
export function useCanvas(): { canvas: Canvas; onLayout: (event: LayoutChangeEvent) => void } {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(window.width, PAGE_MAX_WIDTH) - CARD_INSETS);
  const fontSize = FONT_SIZE * Math.min(useTextScale(), MAX_TEXT_SCALE);
  return {
    canvas: useMemo(() => ({ width, fontSize }), [width, fontSize]),
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen that another one covers measures nothing.
      if (layout.width > 0 && Math.abs(layout.width - width) > 1) setWidth(layout.width);
    },
  };
}
