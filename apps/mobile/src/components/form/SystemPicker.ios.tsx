import DateTimePicker from '@react-native-community/datetimepicker';
import { display } from '@steadwell/domain/text';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { useTheme } from '../theme';
import type { SystemPickerProps } from './pickerProps';

/** iOS has no switch for the 24-hour clock, but follows the locale that it is given. */
const LOCALE_OF_CLOCK = { '24h': 'en-GB', '12h': 'en-US' } as const;

export function SystemPicker({
  mode,
  title,
  initial,
  onPick,
  onCancel,
  ...limits
}: SystemPickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const [draft, setDraft] = useState(initial);
  return (
    <Sheet
      visible
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onPick(draft)} />}
    >
      <DateTimePicker
        {...limits}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={mode === 'time' ? LOCALE_OF_CLOCK[display().clock] : undefined}
        themeVariant={scheme}
        accentColor={colors.action}
        value={draft}
        onValueChange={(_, picked) => setDraft(picked)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
