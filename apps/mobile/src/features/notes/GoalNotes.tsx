import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SectionLabel } from '@/components';
import { FoldedGroup } from '@/components/FoldedGroup';

import { NoteRow } from './NoteRow';
import { useNotes } from './useNotes';

/** The Notes section of a goal. */
export function GoalNotes({ goalId }: { readonly goalId: string }): ReactElement {
  const notes = useNotes().records.filter((note) => note.goalId === goalId);
  const add = (): void => router.push({ pathname: '/notes/edit', params: { goalId } });
  return (
    <>
      <SectionLabel
        title="Notes"
        action={{ label: 'Add', icon: 'add', 'aria-label': 'Add note', onPress: add }}
      />
      <FoldedGroup noun="notes" empty="No notes for this goal yet.">
        {notes.map((note) => (
          <NoteRow key={note.id} note={note} inGoal />
        ))}
      </FoldedGroup>
    </>
  );
}
