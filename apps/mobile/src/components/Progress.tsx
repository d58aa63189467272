import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { NO_VALUE } from '@/core/format';

import { Text } from './Text';
import { type ColorName, radius, type Tone, useTheme } from './theme';

/** Text inside a ring has no room to grow further. */
const RING_MAX_TEXT_SCALE = 1.2;
const FAIR_SCORE = 50;
const GOOD_SCORE = 75;

function clampShare(value: number): number {
  return Math.min(1, Math.max(0, value));
}

function progressRole(label: string, share: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(share * 100),
  };
}

interface RingProps {
  /** From 0 to 1. */
  readonly value: number;
  readonly size?: number;
  readonly stroke?: number;
  readonly color?: ColorName;
  readonly trackColor?: ColorName;
  /** Shown in the centre. */
  readonly children?: ReactNode;
}

function Ring({
  value,
  size = 92,
  stroke = 9,
  color = 'action',
  trackColor = 'track',
  children,
}: RingProps): ReactElement {
  const { colors } = useTheme();
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: (size - stroke) / 2, strokeWidth: stroke, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          {value > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[length * value, length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

export function ProgressRing({
  label,
  value,
  ...look
}: RingProps & { readonly label: string }): ReactElement {
  const share = clampShare(value);
  return (
    <View {...progressRole(label, share)}>
      <Ring {...look} value={share} />
    </View>
  );
}

function scoreColor(score: number): ColorName {
  if (score < FAIR_SCORE) return 'caution';
  return score < GOOD_SCORE ? 'action' : 'good';
}

interface ScoreRingProps {
  /** From 0 to 100, or null while there is none. */
  readonly score: number | null;
  readonly label: string;
  readonly size?: number;
}

export function ScoreRing({ score, label, size = 96 }: ScoreRingProps): ReactElement {
  const spoken = score === null ? 'no score yet' : `${Math.round(score)} out of 100`;
  return (
    <View accessible role="img" aria-label={`${label}: ${spoken}`}>
      <Ring
        value={(score ?? 0) / 100}
        size={size}
        stroke={Math.round(size / 10.5)}
        color={scoreColor(score ?? 0)}
      >
        <Text variant={size < 80 ? 'heading' : 'stat'} maxFontSizeMultiplier={RING_MAX_TEXT_SCALE} tabular>
          {score === null ? NO_VALUE : Math.round(score)}
        </Text>
      </Ring>
    </View>
  );
}

interface ProgressBarProps {
  /** From 0 to 1. */
  readonly value: number;
  readonly label: string;
  readonly tone?: Tone;
}

export function ProgressBar({ value, label, tone = 'action' }: ProgressBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const share = clampShare(value);
  return (
    <View {...progressRole(label, share)} style={[styles.bar, { backgroundColor: colors.track }]}>
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: tones[tone].strong }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  bar: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
});
