import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SectionLabel } from '@/components';
import { FoldedGroup } from '@/components/FoldedGroup';

import { LabEntryRow } from './LabEntryRow';
import { useLabEntries } from './useLabEntries';

/** The Lab results section of a goal. */
export function GoalLabResults({ goalId }: { readonly goalId: string }): ReactElement {
  const { entries } = useLabEntries({ goalId });
  const upload = (): void => router.push({ pathname: '/labs/upload', params: { goalId } });
  return (
    <>
      <SectionLabel
        title="Lab results"
        action={{ label: 'Upload', icon: 'add', 'aria-label': 'Upload a lab report', onPress: upload }}
      />
      <FoldedGroup noun="lab results" empty="No lab results for this goal yet.">
        {entries.map((entry) => (
          <LabEntryRow key={entry.id} entry={entry} />
        ))}
      </FoldedGroup>
    </>
  );
}
