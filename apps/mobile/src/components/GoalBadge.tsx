import type { ReactElement } from 'react';

import { useRecord } from '@/state/records';

import { Badge } from './Badge';

/** Names the goal that a record belongs to, if it still exists. */
export function GoalBadge({ goalId }: { readonly goalId: string | null | undefined }): ReactElement | null {
  const { record: goal } = useRecord('goals', goalId);
  return goal ? <Badge label={goal.title} tone="action" icon="flag" maxLines={1} /> : null;
}
