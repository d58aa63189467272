import { createGoal } from '@steadwell/domain/goals';
import type { ItemDraft } from '@steadwell/domain/records';

import { savePlanRecords, writeContext } from '@/state/plan';

import { itemDraft } from '../../../packages/domain/test/planFixture';

/** A time on 7 June 2027 by the device's clock. */
export const onTheDay = (time: string) => new Date(`2027-06-07T${time}`);

/** Saves a goal with these items. By default each is Ramipril at 08:00 every day, with a reminder. */
export async function savePlanWith(...items: Partial<ItemDraft>[]) {
  const plan = createGoal(
    { title: 'Heart', kind: 'treatment', startDate: '2027-06-07' },
    items.map(itemDraft),
    writeContext(),
  );
  await savePlanRecords({ ...plan, goals: [plan.goal] });
  return plan;
}
