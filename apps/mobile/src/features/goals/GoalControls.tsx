import { GOAL_STATUS_LABELS } from '@steadwell/domain/goals';
import type { Goal } from '@steadwell/domain/records';
import type { ReactElement } from 'react';

import { Banner, Button, SectionLabel } from '@/components';
import { FieldPair } from '@/components/form/FieldPair';

import { closeGoal, removeGoal, restoreGoal } from './closeGoal';

export function ClosedGoalBanner({ goal }: { readonly goal: Goal }): ReactElement {
  const { status } = goal;
  return (
    <Banner
      tone={status === 'completed' ? 'good' : 'info'}
      title={GOAL_STATUS_LABELS[status]}
      message="The items that ended with it are not planned, and never count as missed."
      action={{ label: 'Restore goal', onPress: () => restoreGoal(goal) }}
    />
  );
}

export function GoalControls({ goal }: { readonly goal: Goal }): ReactElement {
  return (
    <>
      <SectionLabel title="Manage" />
      {goal.status === 'active' && (
        <FieldPair>
          <Button
            variant="tinted"
            icon="checkmark"
            label="Complete"
            onPress={() => closeGoal(goal, 'completed')}
          />
          <Button
            variant="tinted"
            icon="archive-outline"
            label="Archive"
            onPress={() => closeGoal(goal, 'archived')}
          />
        </FieldPair>
      )}
      <Button variant="danger" icon="trash-outline" label="Delete goal" onPress={() => removeGoal(goal)} />
    </>
  );
}
