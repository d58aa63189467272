import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';

import { themedStyles, useTheme } from '../theme';
import type { SelectControlProps } from './pickerProps';

export function SelectControl({ label, options, value, onChange }: SelectControlProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(picked) => onChange(picked)}
      dropdownIconColor={colors.textSecondary}
      style={styles.picker}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}

const useStyles = themedStyles(({ colors }) => ({ picker: { flex: 1, color: colors.text } }));
