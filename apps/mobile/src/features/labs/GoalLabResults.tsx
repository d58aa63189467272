import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components';

import { LabEntryRow } from './LabEntryRow';
import { useLabEntries } from './useLabEntries';

export function GoalLabResults({ goalId }: { readonly goalId: string }): ReactElement {
  const { entries } = useLabEntries(goalId);
  return (
    <ListGroup>
      {entries.map((entry) => (
        <LabEntryRow key={entry.id} entry={entry} />
      ))}
      <ListRow
        icon="add"
        title="Upload a report"
        subtitle={entries.length === 0 ? 'No lab results for this goal yet' : null}
        onPress={() => router.push(`/labs/upload?goalId=${goalId}`)}
      />
    </ListGroup>
  );
}
