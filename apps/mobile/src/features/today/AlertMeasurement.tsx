import { actionsBetween } from '@steadwell/domain/plan';
import { calendarDateSchema } from '@steadwell/domain/records';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { LogMeasurementSheet } from '@/features/measurements';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';
import { usePlan } from '@/state/plan';

function AskedMeasurement({
  id,
  date,
}: {
  readonly id: string;
  readonly date: string | undefined;
}): ReactElement | null {
  const today = useToday();
  const [day] = useState(calendarDateSchema.catch(today).parse(date));
  const range = { from: day, to: day };
  const { plan, loaded } = usePlan(range);
  const measurements = plan.filter(({ item }) => item.type === 'measurement');
  const action = actionsBetween(measurements, range, usePlanClock()).find((each) => each.id === id);
  if (!loaded || !action) return null;
  return (
    <LogMeasurementSheet
      action={action}
      onClose={() => router.setParams({ log: undefined, date: undefined })}
    />
  );
}

/** A measurement's reminder opens Today with `?log=ACTION_ID&date=DATE`, which opens its sheet. */
export function AlertMeasurement(): ReactElement | null {
  const { log, date } = useLocalSearchParams<{ log?: string; date?: string }>();
  return log ? <AskedMeasurement key={log} id={log} date={date} /> : null;
}
