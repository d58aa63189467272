import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { Text } from '../Text';
import { corners, fonts, scaled, space, textScaleLimit, themedStyles, useTheme } from '../theme';
import { FieldFrame, type Labelled } from './FieldFrame';
import { INPUT_HEIGHT, INPUT_PADDING, InputBox } from './InputBox';

export interface TextBoxProps extends Labelled, Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'> {
  readonly value: string;
  readonly onChange: (value: string) => void;
  /** Shown after the value. */
  readonly unit?: string;
  readonly ref?: Ref<TextInput>;
}

export function TextBox(props: TextBoxProps): ReactElement {
  const { label, hint, error, unit, onChange, onFocus, onBlur, style, ...input } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox isInvalid={error !== undefined} isFocused={isFocused}>
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? hint ?? unit}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={textScaleLimit.content}
          {...input}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {Boolean(unit) && (
          <Text variant="label" color="textSecondary" style={styles.unit}>
            {unit}
          </Text>
        )}
      </InputBox>
    </FieldFrame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: INPUT_PADDING,
    borderRadius: corners.control,
    fontFamily: fonts.regular,
    fontSize: scaled(16),
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 112,
    paddingTop: space.md,
    paddingBottom: space.md,
    lineHeight: scaled(22),
    textAlignVertical: 'top',
  },
  unit: { maxWidth: '50%', paddingRight: INPUT_PADDING },
}));
