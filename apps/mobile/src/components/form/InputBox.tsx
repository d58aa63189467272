import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { CONTROL_HEIGHT, corners, space, themedStyles } from '../theme';
import { Touchable } from '../Touchable';

export const INPUT_PADDING = 14;
export const INPUT_HEIGHT = CONTROL_HEIGHT - 2;

interface InputBoxProps {
  readonly isInvalid: boolean;
  readonly isFocused?: boolean;
  readonly children: ReactNode;
}

/** The outline that every kind of input shares. */
export function InputBox({ isInvalid, isFocused, children }: InputBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>{children}</View>
  );
}

interface PickerButtonProps {
  readonly label: string;
  /** The current value in words, or undefined while there is none. */
  readonly shown: string | undefined;
  readonly icon: IconName;
  readonly onPress: () => void;
}

/** Shows a value inside an `InputBox`, and opens the picker that changes it. */
export function PickerButton({ label, shown, icon, onPress }: PickerButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={shown ?? 'Not set'}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={styles.button}
    >
      <Text color={shown === undefined ? 'textSecondary' : 'text'} style={styles.shown}>
        {shown ?? 'Choose'}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: INPUT_PADDING,
  },
  shown: { flex: 1 },
}));
