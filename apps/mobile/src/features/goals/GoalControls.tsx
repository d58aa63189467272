import { changeGoalStatus, GOAL_STATUS_LABELS } from '@steadwell/domain/goals';
import { currentMedicines, type Plan } from '@steadwell/domain/plan';
import type { Goal } from '@steadwell/domain/records';
import type { ReactElement } from 'react';

import { Banner, Button, confirm, SectionLabel } from '@/components';
import { FieldPair } from '@/components/form/FieldPair';
import { attempt } from '@/components/overlay/attempt';
import { formatList } from '@/core/format';
import { goBack } from '@/core/navigation';
import { deleteGoal, savePlanRecords, writeContext } from '@/state/plan';

interface GoalWithPlan {
  readonly goal: Goal;
  /** The goal's own items. */
  readonly plan: Plan;
}

async function setStatus({ goal, plan }: GoalWithPlan, status: Goal['status']): Promise<void> {
  const changed = changeGoalStatus(goal, status, plan, writeContext());
  await attempt(
    savePlanRecords({ goals: [changed.goal], revisions: changed.revisions }),
    `Goal ${status === 'active' ? 'restored' : status}`,
  );
}

/** Names the medicines, since someone tidying up their goals may not think of what hangs on them. */
function medicineWarning(plan: Plan): string {
  const names = currentMedicines(plan, writeContext()).map(({ item }) => item.title);
  return names.length > 0 ? `You will no longer be reminded of ${formatList(names)}. ` : '';
}

async function close(subject: GoalWithPlan, verb: string, status: Goal['status']): Promise<void> {
  const isSure = await confirm({
    title: `${verb} this goal?`,
    message: `${medicineWarning(subject.plan)}Its plan leaves Today. The history stays, and you can restore it.`,
    confirmLabel: verb,
  });
  if (isSure) await setStatus(subject, status);
}

async function remove({ goal, plan }: GoalWithPlan): Promise<void> {
  const isSure = await confirm({
    title: 'Delete this goal?',
    message: `${medicineWarning(plan)}Its plan and that plan’s history are deleted for good. Documents, lab results, notes and readings stay.`,
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (!isSure) return;
  goBack('/goals');
  await attempt(deleteGoal(goal.id), 'Goal deleted');
}

export function ClosedGoalBanner(subject: GoalWithPlan): ReactElement {
  const { status } = subject.goal;
  return (
    <Banner
      tone={status === 'completed' ? 'good' : 'info'}
      title={GOAL_STATUS_LABELS[status]}
      message="Nothing from this goal is planned, and nothing counts as missed."
      action={{ label: 'Restore goal', onPress: () => setStatus(subject, 'active') }}
    />
  );
}

export function GoalControls(subject: GoalWithPlan): ReactElement {
  return (
    <>
      <SectionLabel title="Manage" />
      {subject.goal.status === 'active' && (
        <FieldPair>
          <Button
            variant="tinted"
            icon="checkmark"
            label="Complete"
            onPress={() => close(subject, 'Complete', 'completed')}
          />
          <Button
            variant="tinted"
            icon="archive-outline"
            label="Archive"
            onPress={() => close(subject, 'Archive', 'archived')}
          />
        </FieldPair>
      )}
      <Button variant="danger" icon="trash-outline" label="Delete goal" onPress={() => remove(subject)} />
    </>
  );
}
