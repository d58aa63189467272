import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from './Icon';
import {
  corners,
  fonts,
  MIN_TARGET,
  OUTLINE_WIDTH,
  scaled,
  space,
  textScaleLimit,
  themedStyles,
  useTheme,
} from './theme';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  /** Shown as the placeholder, and read by screen readers. */
  readonly label: string;
  readonly value: string;
  readonly onChange: (value: string) => void;
  readonly autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={textScaleLimit.content}
        value={value}
        autoFocus={autoFocus}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <Touchable aria-label="Clear" onPress={() => onChange('')} style={styles.clear}>
          <Icon name="close-circle" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: corners.round,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET,
    paddingHorizontal: space.sm,
    fontFamily: fonts.regular,
    fontSize: scaled(16),
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: { alignItems: 'center', justifyContent: 'center', width: MIN_TARGET, height: MIN_TARGET },
}));
