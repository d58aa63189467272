import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { haptic } from '@/core/haptics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import {
  type ColorName,
  CONTROL_HEIGHT,
  corners,
  MIN_TARGET,
  OUTLINE_WIDTH,
  space,
  themedStyles,
  useTheme,
} from './theme';
import { Touchable } from './Touchable';

type Variant = 'filled' | 'tinted' | 'outlined' | 'plain' | 'danger';

const CONTENT_COLORS: Record<Variant, ColorName> = {
  filled: 'onAction',
  tinted: 'action',
  outlined: 'text',
  plain: 'action',
  danger: 'error',
};

interface SharedProps {
  readonly label: string;
  readonly onPress: () => unknown;
  readonly variant?: Variant;
  readonly disabled?: boolean;
}

interface ButtonProps extends SharedProps {
  readonly icon?: IconName;
  /** Lower, and only as wide as its label. */
  readonly compact?: boolean;
  readonly busy?: boolean;
  readonly 'aria-label'?: string;
  readonly style?: StyleProp<ViewStyle>;
}

function withHaptic(onPress: () => unknown): () => void {
  return () => {
    haptic('press');
    onPress();
  };
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'filled', icon, compact, busy, disabled, style } = props;
  const fills = useFills();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={withHaptic(onPress)}
      style={[styles.button, compact && styles.compact, fills[variant], style]}
    >
      {busy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !busy && <Icon name={icon} color={color} />}
      <Text
        variant={compact ? 'label' : 'body'}
        weight="bold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends SharedProps {
  readonly icon: IconName;
  /** Lets each tap of a quick run count. */
  readonly repeats?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  disabled,
  repeats,
}: IconButtonProps): ReactElement {
  const fills = useFills();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={withHaptic(onPress)}
      style={[styles.round, fills[variant]]}
    >
      <Icon name={icon} size={22} color={CONTENT_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: corners.round,
  },
  compact: { alignSelf: 'flex-start', gap: 6, minHeight: MIN_TARGET, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET,
    height: MIN_TARGET,
    borderRadius: corners.round,
  },
});

const useFills = themedStyles(({ colors }) => ({
  filled: { backgroundColor: colors.action },
  tinted: { backgroundColor: colors.actionTint },
  outlined: { backgroundColor: colors.card, borderWidth: OUTLINE_WIDTH, borderColor: colors.outline },
  plain: {},
  danger: { backgroundColor: colors.errorTint },
}));
