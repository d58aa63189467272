import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { Column } from '../Layout';
import { Cursor } from './Cursor';
import { drawLines } from './drawLines';
import { Picture } from './Picture';
import type { Spot } from './shapes';
import type { ChartSpec } from './spec';
import { useCanvas } from './useCanvas';

const PLOT_HEIGHT = 96;

export interface StackedChart {
  readonly key: string;
  /** Describes the picture to screen readers. */
  readonly label: string;
  readonly spec: ChartSpec;
  /** The heading, for the point of the first line that is nearest to the finger. */
  readonly above: (index: number) => ReactNode;
  readonly startIndex?: number;
}

type StackProps = Pick<ChartSpec, 'span' | 'events' | 'lanes'> & { readonly charts: readonly StackedChart[] };

/** Charts on one time axis, with the events through all of them and the lanes beneath the last. */
export function StackedCharts({ charts, span, events, lanes }: StackProps): ReactElement {
  const { canvas, onLayout } = useCanvas();
  const [spot, setSpot] = useState<Spot | null>(null);
  const drawn = useMemo(
    () =>
      charts.map(({ spec, ...chart }, index) => {
        const place =
          index === charts.length - 1
            ? ({ stacked: 'lowest', lanes } as const)
            : ({ stacked: 'upper', lanes: [] } as const);
        const drawing = drawLines({ ...spec, span, events, ...place }, canvas, PLOT_HEIGHT);
        return {
          ...chart,
          drawing,
          items: drawing.stops.map((_, stop) => stop),
          picture: <Picture drawing={drawing} />,
        };
      }),
    [charts, span, events, lanes, canvas],
  );
  return (
    <Column gap="xs" onLayout={onLayout}>
      {drawn.map(({ key, picture, ...cursor }) => (
        <Cursor key={key} {...cursor} shared={{ spot, onChange: setSpot }}>
          {picture}
        </Cursor>
      ))}
    </Column>
  );
}
