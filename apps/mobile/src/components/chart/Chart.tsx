import { type ReactElement, useMemo } from 'react';

import { Column } from '../Layout';
import { Cursor, type CursorProps } from './Cursor';
import { type BarsSpec, drawBars } from './drawBars';
import { drawLines } from './drawLines';
import { Picture } from './Picture';
import type { ChartSpec } from './spec';
import { useCanvas } from './useCanvas';

interface ChartProps<Item> extends CursorProps<Item> {
  readonly spec: ChartSpec | BarsSpec;
  readonly plotHeight?: number;
}

/** A chart that is read by touch, with the touched item's label above it, and more below if wanted. */
export function Chart<Item>({ spec, plotHeight = 200, ...cursor }: ChartProps<Item>): ReactElement {
  const { canvas, onLayout } = useCanvas();
  const drawing = useMemo(
    () => ('parts' in spec ? drawBars(spec, canvas, plotHeight) : drawLines(spec, canvas, plotHeight)),
    [spec, canvas, plotHeight],
  );

  return (
    <Column onLayout={onLayout}>
      <Cursor {...cursor} drawing={drawing}>
        <Picture drawing={drawing} />
      </Cursor>
    </Column>
  );
}
