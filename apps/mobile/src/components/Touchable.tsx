import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { isSecondTap } from './secondTap';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
  /** For a control that people press quickly on purpose, like a zoom or page button. */
  readonly repeats?: boolean;
}

/** The base of all that can be pressed. It dims under the finger and when disabled, and a double tap counts once. */
export function Touchable(props: TouchableProps): ReactElement {
  const { role = 'button', style, disabled, repeats, onPress, ...rest } = props;
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      onPress={onPress && ((event) => (!isSecondTap(event) || repeats) && onPress(event))}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.68 },
  disabled: { opacity: 0.5 },
});
