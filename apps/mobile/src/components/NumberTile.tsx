import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NO_VALUE } from '@/core/format';

import { Card } from './Card';
import { Text } from './Text';
import { textScaleLimit, type Tone, toneColor, useTextScale } from './theme';

/** Holds a one-word label at the usual text size. */
const MIN_WIDTH = 96;

interface NumberTileProps {
  readonly label: string;
  /** Null shows a dash. */
  readonly value: string | null;
  readonly caption?: string;
  readonly tone?: Tone;
}

/** Two of these share a line in a wrapping row, unless the text is large. */
export function NumberTile({ label, value, caption, tone }: NumberTileProps): ReactElement {
  const minWidth = MIN_WIDTH * Math.min(useTextScale(), textScaleLimit.content);
  return (
    <Card role="group" aria-label={label} style={[styles.tile, { minWidth }]}>
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
      <Text variant="stat" color={tone && toneColor(tone)}>
        {value ?? NO_VALUE}
      </Text>
      {caption !== undefined && <Text variant="caption">{caption}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, gap: 2, padding: 14 },
});
