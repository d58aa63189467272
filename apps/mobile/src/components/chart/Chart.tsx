import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column } from '../Layout';
import { PAGE_MAX_WIDTH } from '../screen/frame';
import { OUTLINE_WIDTH, space } from '../theme';
import { Cursor, type CursorProps } from './Cursor';
import { type BarsSpec, drawBars } from './drawBars';
import { drawLines } from './drawLines';
import { Picture } from './Picture';
import type { ChartSpec } from './spec';

const FONT_SIZE = 12;
const MAX_TEXT_SCALE = 1.3;
/** What a page and a card take from the window. With it the first frame needs no measuring. */
const CARD_INSETS = 4 * space.lg + 2 * OUTLINE_WIDTH;

interface ChartProps<Item> extends CursorProps<Item> {
  readonly spec: ChartSpec | BarsSpec;
  readonly plotHeight?: number;
}

/** A chart that is read by touch, with the touched item's label above it, and more below if wanted. */
export function Chart<Item>({ spec, plotHeight = 200, ...cursor }: ChartProps<Item>): ReactElement {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(window.width, PAGE_MAX_WIDTH) - CARD_INSETS);
  const fontSize = FONT_SIZE * Math.min(window.fontScale, MAX_TEXT_SCALE);
  const drawing = useMemo(() => {
    const canvas = { width, fontSize };
    return 'parts' in spec ? drawBars(spec, canvas, plotHeight) : drawLines(spec, canvas, plotHeight);
  }, [spec, width, fontSize, plotHeight]);

  return (
    <Column
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers measures nothing.
        if (layout.width > 0 && Math.abs(layout.width - width) > 1) setWidth(layout.width);
      }}
    >
      <Cursor {...cursor} drawing={drawing}>
        <Picture drawing={drawing} />
      </Cursor>
    </Column>
  );
}
