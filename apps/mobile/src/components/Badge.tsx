import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { corners, space, type Tone, toneColor, useTheme } from './theme';

interface BadgeProps {
  readonly label: string;
  readonly tone?: Tone;
  readonly icon?: IconName;
  readonly maxLines?: number;
}

export function Badge({ label, tone = 'neutral', icon, maxLines }: BadgeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={14} color={toneColor(tone)} />}
        <Text
          variant="caption"
          weight="bold"
          color={toneColor(tone)}
          numberOfLines={maxLines}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as wide as its label in a column, without pulling it off centre in a row.
  holder: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: corners.tight,
  },
  label: { flexShrink: 1 },
});
