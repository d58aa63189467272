import { readingDetails, readingText, warningFor } from '@steadwell/domain/measurements';
import { type Measurement, standardReading } from '@steadwell/domain/records';
import type { ReactElement } from 'react';

import { Badge, Column, Row, Text } from '@/components';
import { toCalendarDate } from '@/core/calendar';
import { dotted, formatMoment } from '@/core/format';
import { useCircumstances } from '@/hooks/useCircumstances';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/state/records';

const ARROWS = { low: 'arrow-down', high: 'arrow-up' } as const;

/** Draws nothing for a reading that raises no flag. */
export function ReadingBadge({ reading }: { readonly reading: Measurement }): ReactElement | null {
  const warning = warningFor(reading, useCircumstances(toCalendarDate(reading.takenAt)));
  if (!warning) return null;
  const { label, side, urgent } = warning;
  return (
    <Badge label={label} tone={urgent ? 'error' : 'caution'} icon={urgent ? 'alert-circle' : ARROWS[side]} />
  );
}

/** The reading under a chart's cursor. */
export function ReadingLabel({ reading }: { readonly reading: Measurement }): ReactElement {
  const today = useToday();
  return (
    <Column gap="xs">
      <Text variant="caption">
        {dotted(formatMoment(reading.takenAt, today), readingDetails({ ...reading, note: null }))}
      </Text>
      <Row wrap>
        <Text variant="stat">{readingText(reading)}</Text>
        <ReadingBadge reading={reading} />
      </Row>
    </Column>
  );
}

/** The reading that completed a plan action, with its flag. */
export function ActionReading({ actionId }: { readonly actionId: string }): ReactElement | null {
  const [reading] = useRecords('measurements')
    .records.filter((measurement) => measurement.actionId === actionId)
    .sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt))
    .map(standardReading);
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
