import { actionsBetween, needsEntry } from '@steadwell/domain/plan';
import { calendarDateSchema } from '@steadwell/domain/records';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { LogMeasurementSheet } from '@/features/measurements';
import { ActionSheet } from '@/features/planItems';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';
import { usePlan } from '@/state/plan';

function AskedEntry({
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
  const asking = plan.filter(({ item }) => needsEntry(item));
  const action = actionsBetween(asking, range, usePlanClock()).find((each) => each.id === id);
  if (!loaded || !action) return null;
  const EntrySheet = action.item.type === 'measurement' ? LogMeasurementSheet : ActionSheet;
  return <EntrySheet action={action} onClose={() => router.setParams({ log: undefined, date: undefined })} />;
}

/** A reminder that needs a reading or an amount opens Today with `?log=ACTION_ID&date=DATE`, for its sheet. */
export function AlertEntry(): ReactElement | null {
  const { log, date } = useLocalSearchParams<{ log?: string; date?: string }>();
  return log ? <AskedEntry key={log} id={log} date={date} /> : null;
}
