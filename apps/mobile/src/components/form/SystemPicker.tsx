import DateTimePicker from '@react-native-community/datetimepicker';
import { display } from '@steadwell/domain/text';
import { type ReactElement, useState } from 'react';

import type { SystemPickerProps } from './pickerProps';

const FROM_SUNDAY = { 7: 0, 1: 1, 6: 6 } as const;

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
      is24Hour={display().clock === '24h'}
      firstDayOfWeek={FROM_SUNDAY[display().firstWeekday]}
      value={initial}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_, picked) => onPick(picked)}
      onDismiss={onCancel}
    />,
  );
  return dialog;
}
