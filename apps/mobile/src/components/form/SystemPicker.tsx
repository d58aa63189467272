import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';

import type { SystemPickerProps } from './pickerProps';

/** Android's own dialog, open for as long as this is mounted. */
export function SystemPicker({
  mode,
  initial,
  minimumDate,
  maximumDate,
  onPick,
  onCancel,
}: SystemPickerProps): ReactElement {
  // The dialog goes back to its first value whenever a handler changes, so it is made only once.
  const [dialog] = useState(
    <DateTimePicker
      mode={mode}
      is24Hour
      value={initial}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_, picked) => onPick(picked)}
      onDismiss={onCancel}
    />,
  );
  return dialog;
}
