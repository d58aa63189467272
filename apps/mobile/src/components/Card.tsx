import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { corners, OUTLINE_WIDTH, space, themedStyles, type Tone, useTheme } from './theme';
import { Touchable } from './Touchable';

interface CardProps extends Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'aria-label' | 'testID' | 'onLayout'
> {
  readonly tone?: Tone;
  readonly onPress?: () => void;
}

export function Card({ tone, onPress, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const look = [
    styles.card,
    tone && { backgroundColor: tones[tone].tint, borderColor: tones[tone].tint },
    style,
  ];
  return onPress ? <Touchable {...rest} onPress={onPress} style={look} /> : <View {...rest} style={look} />;
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corners.card,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
