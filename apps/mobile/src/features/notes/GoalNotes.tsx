import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, SectionLabel } from '@/components';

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
      <ListGroup empty="No notes for this goal yet.">
        {notes.map((note) => (
          <NoteRow key={note.id} note={note} inGoal />
        ))}
      </ListGroup>
    </>
  );
}
