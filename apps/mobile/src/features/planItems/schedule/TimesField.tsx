import { HOUR_INTERVALS, timesEvery } from '@steadwell/domain/plan';
import { MAX_DAILY_TIMES, type WallTime } from '@steadwell/domain/records';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Button, ChipGroup, Column, Row } from '@/components';
import { FieldError, FieldFrame, TimeInput } from '@/components/form';
import type { Bound } from '@/components/form/Fields';
import { RemovableField } from '@/components/form/RemovableField';
import { formatWallTime } from '@/core/format';

const MORNING = '08:00';
const USUAL_TIMES = [
  '20:00',
  '14:00',
  MORNING,
  '22:00',
  ...timesEvery(2, '06:00'),
  ...timesEvery(2, '07:00'),
];
const HOUR_OPTIONS = HOUR_INTERVALS.map((hours) => ({ value: hours, label: `${hours} hours` }));

interface TimesFieldProps<Values extends FieldValues, Output> extends Bound<Values, Output> {
  /** Leaves out the ways to add times. */
  readonly isOneOff?: boolean;
  readonly onRemove?: (index: number) => void;
}

export function TimesField<Values extends FieldValues, Output>(
  props: TimesFieldProps<Values, Output>,
): ReactElement {
  const { control, name, isOneOff, onRemove } = props;
  const { field, fieldState } = useController({ control, name });
  const { onChange } = field;
  const times: readonly WallTime[] = field.value;
  const [offersHours, setOffersHours] = useState(false);
  const first = times[0] || MORNING;
  const spacing = HOUR_INTERVALS.find((hours) => String(timesEvery(hours, first)) === String(times));

  function change(index: number, time: WallTime): void {
    const movesAll = offersHours && spacing && index === 0 && time !== '';
    onChange(movesAll ? timesEvery(spacing, time) : times.map((each, at) => (at === index ? time : each)));
  }

  function remove(index: number): void {
    onRemove?.(index);
    onChange(times.filter((_, at) => at !== index));
  }

  return (
    <Column gap="sm">
      {times.map((time, index) => (
        <RemovableField
          key={index}
          label={`Remove ${formatWallTime(time)}`}
          onRemove={times.length > 1 ? () => remove(index) : undefined}
        >
          <TimeInput
            label={times.length > 1 ? `Time ${index + 1}` : 'Time'}
            value={time}
            onChange={(next) => change(index, next)}
          />
        </RemovableField>
      ))}
      {fieldState.error && <FieldError message={fieldState.error.message ?? 'Fill in each time.'} />}
      {!isOneOff && (
        <Row wrap>
          <Button
            compact
            variant="tinted"
            icon="add"
            label="Add a time"
            disabled={times.length >= MAX_DAILY_TIMES}
            onPress={() => onChange([...times, USUAL_TIMES.find((time) => !times.includes(time)) ?? MORNING])}
          />
          {!offersHours && (
            <Button compact variant="plain" label="Every few hours" onPress={() => setOffersHours(true)} />
          )}
        </Row>
      )}
      {!isOneOff && offersHours && (
        <FieldFrame label={`From ${formatWallTime(first)}, every`}>
          <ChipGroup
            label="Hours apart"
            options={HOUR_OPTIONS}
            value={spacing}
            onChange={(hours) => onChange(timesEvery(hours, first))}
          />
        </FieldFrame>
      )}
    </Column>
  );
}
