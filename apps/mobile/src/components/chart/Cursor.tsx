import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { haptic } from '@/core/haptics';

import { radius, themedStyles } from '../theme';
import type { ChartDrawing, Spot, Stop } from './shapes';
import { useScrubbing } from './useScrubbing';

const HALO_SIZE = 24;
/** Height only decides between points of about the same day. */
const HEIGHT_WEIGHT = 0.005;

export interface CursorProps<Item> {
  /** Describes the picture to screen readers. */
  readonly label: string;
  /** One for each stop of the drawing. The cursor starts on the last. */
  readonly items: readonly Item[];
  readonly above: (item: Item) => ReactNode;
  readonly below?: (item: Item) => ReactNode;
}

function nearestStop(stops: readonly Stop[], { x, y }: Spot): number {
  const distances = stops.map((stop) => Math.abs(stop.x - x) + Math.abs(stop.y - y) * HEIGHT_WEIGHT);
  return distances.indexOf(distances.reduce((least, each) => Math.min(least, each), Infinity));
}

function Highlight({
  stop: { x, y, barWidth },
  height,
}: {
  readonly stop: Stop;
  readonly height: number;
}): ReactElement {
  const styles = useStyles();
  if (barWidth) return <View style={[styles.column, { left: x - barWidth / 2, width: barWidth, height }]} />;
  return (
    <>
      <View style={[styles.rule, { left: x - 0.5, height }]} />
      <View style={[styles.halo, { left: x - HALO_SIZE / 2, top: y - HALO_SIZE / 2 }]} />
    </>
  );
}

/** Holds the only state that a drag changes. The picture comes in as `children`, so React leaves it alone. */
export function Cursor<Item>(
  props: CursorProps<Item> & { readonly drawing: ChartDrawing; readonly children: ReactNode },
): ReactElement {
  const { label, items, above, below, drawing, children } = props;
  const styles = useStyles();
  const [picked, setPicked] = useState(Infinity);
  const index = Math.min(picked, items.length - 1);
  const [item, stop] = [items[index], drawing.stops[index]];
  const scrubbing = useScrubbing((spot) => {
    const nearest = nearestStop(drawing.stops, spot);
    if (nearest !== index) haptic('selection');
    setPicked(nearest);
  });

  return (
    <>
      {item !== undefined && above(item)}
      <View accessible role="img" aria-label={label} {...scrubbing}>
        <View style={styles.untouchable}>
          {stop && <Highlight stop={stop} height={drawing.cursorBottom} />}
          <View>{children}</View>
        </View>
      </View>
      {item !== undefined && below?.(item)}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  untouchable: { pointerEvents: 'none', userSelect: 'none' },
  rule: { position: 'absolute', top: 0, width: 1, backgroundColor: colors.action, opacity: 0.45 },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.action,
    opacity: 0.2,
  },
  column: { position: 'absolute', top: 0, borderRadius: radius.sm, backgroundColor: colors.actionTint },
}));
