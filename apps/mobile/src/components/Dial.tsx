import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { NO_VALUE } from '@/core/format';

import { drawnPercent, progressRole } from './Progress';
import { Text } from './Text';
import { type ColorName, useTheme } from './theme';

/** Text inside a dial has no room to grow further. */
const MAX_TEXT_SCALE = 1.2;

/** A dial is drawn around the origin in a square of 100, which the view box scales to its size. */
const VIEW_BOX = '-50 -50 100 100';
const BAND_WIDTH = 10;
const REACH = 45;

/** The highest band that a score reaches gives its colour. */
const SCORE_BANDS: readonly { readonly from: number; readonly color: ColorName }[] = [
  { from: 75, color: 'good' },
  { from: 50, color: 'action' },
  { from: 0, color: 'caution' },
];

/** Clockwise from twelve o'clock, in two halves: a single arc that ends where it began draws nothing. */
function sweep(percent: number): string {
  const halves = [percent / 200, percent / 100].map((turn) => {
    const angle = 2 * Math.PI * turn;
    const end = [Math.sin(angle), -Math.cos(angle)].map((side) => (REACH * side).toFixed(3));
    return `A${REACH} ${REACH} 0 0 1 ${end.join(' ')}`;
  });
  return `M0 ${-REACH} ${halves.join(' ')}`;
}

interface DialLook {
  readonly size?: number;
  readonly color?: ColorName;
  readonly trackColor?: ColorName;
  /** Shown in the centre. */
  readonly children?: ReactNode;
}

function Dial({
  percent,
  size = 92,
  color = 'action',
  trackColor = 'track',
  children,
}: DialLook & { readonly percent: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <G fill="none" strokeWidth={BAND_WIDTH} strokeLinecap="round">
          <Path d={sweep(100)} stroke={colors[trackColor]} />
          {percent > 0 && <Path d={sweep(percent)} stroke={colors[color]} />}
        </G>
      </Svg>
      <View style={[styles.face, { width: size, height: size }]}>{children}</View>
    </View>
  );
}

interface CompletionDialProps extends DialLook {
  /** From 0 to 1. */
  readonly value: number;
  readonly label: string;
}

export function CompletionDial({ label, value, ...look }: CompletionDialProps): ReactElement {
  const percent = drawnPercent(value);
  return (
    <View {...progressRole(label, percent)}>
      <Dial {...look} percent={percent} />
    </View>
  );
}

interface HealthDialProps {
  /** From 0 to 100, or null while there is none. */
  readonly score: number | null;
  readonly label: string;
  readonly size?: number;
}

export function HealthDial({ score, label, size = 96 }: HealthDialProps): ReactElement {
  const points = Math.round(score ?? 0);
  const spoken = score === null ? 'no score yet' : `${points} out of 100`;
  return (
    <View accessible role="img" aria-label={`${label}: ${spoken}`}>
      <Dial percent={points} size={size} color={SCORE_BANDS.find(({ from }) => (score ?? 0) >= from)?.color}>
        <Text variant={size < 80 ? 'heading' : 'stat'} maxFontSizeMultiplier={MAX_TEXT_SCALE} tabular>
          {score === null ? NO_VALUE : points}
        </Text>
      </Dial>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
