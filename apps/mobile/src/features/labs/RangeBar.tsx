import { type Biomarker, flagTone, numberLabel } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { corners, Text, themedStyles, useTheme } from '@/components';

import { HIGH_LIMIT_AT, LOW_LIMIT_AT, rangeGeometry } from './rangeGeometry';

const TRACK_HEIGHT = 8;
const MARKER_SIZE = 20;

function percent(share: number): DimensionValue {
  return `${share * 100}%`;
}

/** Hidden from screen readers, since the row says all of it in words. */
export function RangeBar({ row }: { readonly row: Biomarker }): ReactElement | null {
  const styles = useStyles();
  const { tones } = useTheme();
  const geometry = rangeGeometry(row);
  if (!geometry) return null;
  const { bandStart, bandEnd, marker } = geometry;
  return (
    <View aria-hidden testID="range-bar">
      <View style={styles.bar}>
        <View style={styles.track}>
          <View style={[styles.band, { left: percent(bandStart), width: percent(bandEnd - bandStart) }]} />
        </View>
        <View
          style={[styles.marker, { left: percent(marker), backgroundColor: tones[flagTone(row)].strong }]}
        >
          {row.comparator && <View style={styles.hollow} />}
        </View>
      </View>
      <View style={styles.limits}>
        <Text variant="caption" tabular align="center" style={styles.lowLimit}>
          {row.refLow !== null && numberLabel(row.refLow, row.printedDecimals?.refLow)}
        </Text>
        <Text variant="caption" tabular align="center" style={styles.highLimit}>
          {row.refHigh !== null && numberLabel(row.refHigh, row.printedDecimals?.refHigh)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { justifyContent: 'center', height: MARKER_SIZE },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: corners.round,
    overflow: 'hidden',
    backgroundColor: colors.outline,
  },
  band: { height: TRACK_HEIGHT, opacity: 0.5, backgroundColor: colors.good },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: corners.round,
    borderWidth: 3,
    borderColor: colors.card,
  },
  // A value such as "<0.5" is not an exact place.
  hollow: { width: 7, height: 7, borderRadius: corners.round, backgroundColor: colors.card },
  limits: { flexDirection: 'row', justifyContent: 'space-between' },
  lowLimit: { width: percent(LOW_LIMIT_AT * 2) },
  highLimit: { width: percent((1 - HIGH_LIMIT_AT) * 2) },
}));
