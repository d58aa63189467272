import { instantAt } from '@steadwell/domain/plan';
import { formatDate, formatWallTime } from '@steadwell/domain/text';
import { clamp } from 'date-fns/clamp';
import { type ReactElement, useState } from 'react';

import { deviceZone, toCalendarDate, toWallTime } from '@/core/calendar';

import { PickerButton } from './InputBox';
import type { DateTimeControlProps } from './pickerProps';
import { SystemPicker } from './SystemPicker';

/** A time is picked on a day when no zone changes its clocks, so that every hour exists. */
const ORDINARY_DAY = '2025-01-15';
const EARLIEST_DATE = '1900-01-01';
const LATEST_DATE = '2099-12-31';

function at(date: string, time: string): Date {
  return instantAt(date, time, deviceZone());
}

const MODES = {
  date: {
    icon: 'calendar-outline',
    read: (date: string): Date => at(date, '12:00'),
    write: toCalendarDate,
    show: formatDate,
  },
  time: {
    icon: 'time-outline',
    read: (time: string): Date => at(ORDINARY_DAY, time),
    write: toWallTime,
    show: formatWallTime,
  },
} as const;

export function DateTimeControl({
  mode,
  label,
  value,
  onChange,
  min,
  max,
}: DateTimeControlProps): ReactElement {
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  const { icon, read, write, show } = MODES[mode];
  const start = at(min || EARLIEST_DATE, '00:00');
  const end = at(max || LATEST_DATE, '23:59');
  return (
    <>
      <PickerButton
        label={label}
        shown={value ? show(value) : undefined}
        icon={icon}
        onPress={() => setOpenedAt(new Date())}
      />
      {openedAt && (
        <SystemPicker
          mode={mode}
          title={label}
          initial={clamp(value ? read(value) : openedAt, { start, end })}
          minimumDate={start}
          maximumDate={end}
          onCancel={() => setOpenedAt(null)}
          onPick={(picked) => {
            setOpenedAt(null);
            onChange(write(picked));
          }}
        />
      )}
    </>
  );
}
