import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NO_VALUE } from '@/core/format';

import { Card } from './Card';
import { Text } from './Text';
import { type Tone, toneColor } from './theme';

interface NumberTileProps {
  readonly label: string;
  /** Null shows a dash. */
  readonly value: string | null;
  readonly caption?: string;
  readonly tone?: Tone;
}

/** Two of these share a line in a wrapping row. */
export function NumberTile({ label, value, caption, tone }: NumberTileProps): ReactElement {
  return (
    <Card role="group" aria-label={label} style={styles.tile}>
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
