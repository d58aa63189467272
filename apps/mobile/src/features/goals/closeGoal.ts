import { planOfGoal, worthKeeping } from '@steadwell/domain/goals';
import type { Goal } from '@steadwell/domain/records';

import { choose } from '@/components';
import { attempt } from '@/components/overlay/attempt';
import { formatList } from '@/core/format';
import { goBack } from '@/core/navigation';
import { currentPlan, writeContext } from '@/state/plan';
import { deleteGoal, setGoalStatus } from '@/state/planGoals';

const VERBS = { completed: 'Complete', archived: 'Archive' } as const;

function itemIdsOf(goal: Goal): string[] {
  return planOfGoal(currentPlan(), goal.id).map(({ item }) => item.id);
}

/** Names the medicines and visits that hang on a goal, and gives the items that the person agrees to end. */
async function askWhatEnds(goal: Goal, verb: string, consequence: string): Promise<string[] | null> {
  const all = itemIdsOf(goal);
  const named = worthKeeping(goal, currentPlan(), writeContext()).map(({ item }) => item);
  const names = formatList(named.map(({ title }) => title));
  const [pronoun, subject] = named.length === 1 ? ['it', names] : ['them', 'them'];
  const answer = await choose({
    title: `${verb} this goal?`,
    message: names
      ? `You will no longer be reminded of ${names}, unless you keep ${pronoun}. ${consequence}`
      : consequence,
    choices: names
      ? [
          { value: 'keep', label: `${verb} goal, keep ${subject}` },
          { value: 'end', label: `${verb} goal, end ${subject}`, destructive: true },
        ]
      : [{ value: 'end', label: verb, destructive: verb === 'Delete' }],
  });
  if (answer === null) return null;
  return answer === 'keep' ? all.filter((id) => !named.some((item) => item.id === id)) : all;
}

export async function closeGoal(goal: Goal, status: keyof typeof VERBS): Promise<void> {
  const endedIds = await askWhatEnds(
    goal,
    VERBS[status],
    'The goal’s plan leaves Today. The history stays, and you can restore it.',
  );
  if (endedIds) await attempt(setGoalStatus(goal, status, endedIds), `Goal ${status}`);
}

export async function restoreGoal(goal: Goal): Promise<void> {
  await attempt(setGoalStatus(goal, 'active', itemIdsOf(goal)), 'Goal restored');
}

export async function removeGoal(goal: Goal): Promise<void> {
  const endedIds = await askWhatEnds(
    goal,
    'Delete',
    'The goal’s plan stops. Past doses, documents, lab results, notes and readings stay.',
  );
  if (!endedIds) return;
  goBack('/goals');
  await attempt(deleteGoal(goal.id, endedIds), 'Goal deleted');
}
