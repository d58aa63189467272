import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { MIN_TARGET, useTheme } from '../theme';
import { browserInputStyle } from './browserInputStyle';
import { INPUT_PADDING } from './InputBox';
import type { SelectControlProps } from './pickerProps';

export function SelectControl({ label, options, value, onChange }: SelectControlProps): ReactElement {
  const style = { ...browserInputStyle(useTheme()), paddingRight: MIN_TARGET, textOverflow: 'ellipsis' };
  return (
    <>
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        style={style}
      >
        {options.map((option) => (
          <option key={option.value} value={option.value} label={option.label} />
        ))}
      </select>
      <View style={styles.chevron}>
        <Icon name="chevron-down" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chevron: { position: 'absolute', right: INPUT_PADDING, pointerEvents: 'none' },
});
