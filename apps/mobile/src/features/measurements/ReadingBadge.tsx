import { isHighPressure, isPressureCrisis, readingText } from '@steadwell/domain/measurements';
import type { Reading } from '@steadwell/domain/records';
import type { ReactElement } from 'react';

import { Badge, Text } from '@/components';
import { useRecords } from '@/state/records';

/** Draws nothing for a reading that raises no flag. */
export function ReadingBadge({ reading }: { readonly reading: Reading }): ReactElement | null {
  if (isPressureCrisis(reading)) return <Badge label="Very high" tone="error" icon="alert-circle" />;
  return isHighPressure(reading) ? <Badge label="High" tone="caution" icon="arrow-up" /> : null;
}

/** The reading that completed a plan action, with its flag. */
export function ActionReading({ actionId }: { readonly actionId: string }): ReactElement | null {
  const [reading] = useRecords('measurements')
    .records.filter((measurement) => measurement.actionId === actionId)
    .sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt));
  if (!reading) return null;
  return (
    <>
      <Text variant="caption" weight="bold" color="text" tabular>
        {readingText(reading)}
      </Text>
      <ReadingBadge reading={reading} />
    </>
  );
}
