import { type ReactElement, useState } from 'react';

import { useTheme } from '../theme';
import { browserInputStyle } from './browserInputStyle';
import type { DateTimeControlProps } from './pickerProps';

/** While 2027 is being typed the browser reports the years 0002, 0020 and 0202. */
const COMPLETE = /^([12]\d{3}-|\d\d:)/;

export function DateTimeControl({
  mode,
  label,
  value,
  onChange,
  min,
  max,
}: DateTimeControlProps): ReactElement {
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      value={unfinished ?? value}
      min={min ?? undefined}
      max={max ?? undefined}
      onChange={({ target }) => {
        const isComplete = COMPLETE.test(target.value);
        setUnfinished(isComplete ? null : target.value);
        onChange(isComplete ? target.value : '');
      }}
      onBlur={() => setUnfinished(null)}
      style={browserInputStyle(useTheme())}
    />
  );
}
