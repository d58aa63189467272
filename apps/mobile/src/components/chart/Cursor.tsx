import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { haptic } from '@/core/haptics';

import { Picture } from './Picture';
import type { ChartDrawing, Spot } from './shapes';
import { useScrubbing } from './useScrubbing';

/** Height only decides between points of about the same day. */
const HEIGHT_WEIGHT = 0.005;

export interface CursorProps<Item> {
  /** Describes the picture to screen readers. */
  readonly label: string;
  /** One for each stop of the drawing. */
  readonly items: readonly Item[];
  /** Where the cursor starts, if not on the last. */
  readonly startIndex?: number;
  readonly above: (item: Item) => ReactNode;
  readonly below?: (item: Item) => ReactNode;
}

/** Lets several charts follow one finger. */
interface SharedSpot {
  readonly spot: Spot | null;
  readonly onChange: (spot: Spot) => void;
}

interface DrawnProps {
  readonly drawing: ChartDrawing;
  readonly shared?: SharedSpot;
  readonly children: ReactNode;
}

function nearestStop(stops: readonly Spot[], { x, y }: Spot): number {
  const distances = stops.map((stop) => Math.abs(stop.x - x) + Math.abs(stop.y - y) * HEIGHT_WEIGHT);
  return distances.indexOf(distances.reduce((least, each) => Math.min(least, each), Infinity));
}

/** Holds the only state that a drag changes. The picture comes in as `children`, so React leaves it alone. */
export function Cursor<Item>(props: CursorProps<Item> & DrawnProps): ReactElement {
  const { label, items, above, below, drawing, shared, children } = props;
  const [picked, setPicked] = useState(props.startIndex ?? Infinity);
  const index = shared?.spot ? nearestStop(drawing.stops, shared.spot) : Math.min(picked, items.length - 1);
  const [item, stop] = [items[index], drawing.stops[index]];
  const scrubbing = useScrubbing((spot) => {
    const nearest = nearestStop(drawing.stops, spot);
    if (nearest !== index) haptic('selection');
    setPicked(nearest);
    shared?.onChange(drawing.stops[nearest] ?? spot);
  });

  return (
    <>
      {item !== undefined && above(item)}
      <View accessible role="img" aria-label={label} {...scrubbing}>
        <View style={styles.untouchable}>
          {children}
          <View style={styles.over}>
            {stop && <Picture drawing={{ ...drawing, shapes: drawing.cursorAt(stop, index) }} />}
          </View>
        </View>
      </View>
      {item !== undefined && below?.(item)}
    </>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none', userSelect: 'none' },
  over: { position: 'absolute', top: 0, left: 0 },
});
