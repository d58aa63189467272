import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corners, type Tone, useTheme } from './theme';

/** A share as a whole percentage. A goal can be overshot or moved away from, which a drawing can't show. */
export function drawnPercent(share: number): number {
  return Math.round(Math.min(1, Math.max(0, share)) * 100);
}

export function progressRole(label: string, percent: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
}

interface ProgressBarProps {
  /** From 0 to 1. */
  readonly value: number;
  readonly label: string;
  readonly tone?: Tone;
}

export function ProgressBar({ value, label, tone = 'action' }: ProgressBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const percent = drawnPercent(value);
  return (
    <View {...progressRole(label, percent)} style={[styles.bar, { backgroundColor: colors.track }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].strong }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: corners.round, overflow: 'hidden' },
});
