import { type Course, ownStartOf, placeOfZone, timeIn } from '@steadwell/domain/plan';
import { type ReactElement, useEffect, useRef } from 'react';

import { Text } from '@/components';
import { DateField } from '@/components/form';
import { FieldPair } from '@/components/form/FieldPair';
import { usePlanClock } from '@/hooks/usePlanClock';

import { routineOf, ScheduleFields } from '../schedule';
import { usesTaper } from './doseValues';
import type { ItemFieldsProps } from './itemForm';

interface WhenFieldsProps extends ItemFieldsProps {
  readonly edited: Course | undefined;
}

/** A new cycle, interval or taper gets a start of its own, until the person sets the date themselves. */
function useOwnStart({ form: { getValues, setValue }, values, edited }: WhenFieldsProps): void {
  const clock = usePlanClock();
  const taper = usesTaper(values) ? values.taper.map(({ dose }) => ({ dose: dose.trim(), days: 1 })) : null;
  const start = edited && ownStartOf(edited, { ...routineOf(values), taper }, clock);
  const own = start === edited?.schedule.startDate ? undefined : start;
  const opened = useRef(values.startDate);
  const offered = useRef(values.startDate);
  useEffect(() => {
    const next = own ?? opened.current;
    if (next === offered.current || getValues('startDate') !== offered.current) return;
    offered.current = next;
    setValue('startDate', next);
  }, [own, getValues, setValue]);
}

export function WhenFields(props: WhenFieldsProps): ReactElement {
  const { form, values } = props;
  const { control, setValue } = form;
  const { now, zone } = usePlanClock();
  useOwnStart(props);

  const span = (
    <FieldPair minWidth={values.endDate ? 190 : undefined}>
      <DateField control={control} name="startDate" label="Start date" />
      {!usesTaper(values) && (
        <DateField
          control={control}
          name="endDate"
          label="End date"
          hint="Optional"
          optional
          min={values.startDate}
        />
      )}
    </FieldPair>
  );
  const clockZone = props.edited?.periods.at(-1)?.clockZone ?? zone;
  return (
    <>
      {timeIn(now, clockZone) !== timeIn(now, zone) && (
        <Text variant="caption">These times are on the clock of {placeOfZone(clockZone)}.</Text>
      )}
      <ScheduleFields
        control={control}
        pathOf={(field) => field}
        values={values}
        isMedicine={values.type === 'medication'}
        onlyDay={<DateField control={control} name="startDate" label="Date" />}
        span={span}
        onRemoveTime={(index) =>
          setValue(
            'doses',
            Array.from(values.doses, (row) => row ?? []).filter((_, row) => row !== index + 1),
          )
        }
      />
    </>
  );
}
