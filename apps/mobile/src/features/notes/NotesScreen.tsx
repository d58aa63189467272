import { router } from 'expo-router';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { EmptyState, IconButton, SearchField, SkeletonList } from '@/components';
import { ListScreen } from '@/components/screen/ListScreen';
import { searchItems } from '@/core/search';
import { ClashBanners } from '@/features/sync';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';

import { NoteRow } from './NoteRow';
import { useNotes } from './useNotes';

function writeNote(): void {
  router.push('/notes/edit');
}

function NoNotes({ loaded }: { readonly loaded: boolean }): ReactElement {
  if (useIsFirstSync() || !loaded) return <SkeletonList />;
  return (
    <EmptyState
      icon="create-outline"
      title="No notes yet"
      message="Keep symptoms, side effects and questions for your doctor in one place."
      action={{ label: 'Write a note', onPress: writeNote }}
    />
  );
}

export function NotesScreen(): ReactElement {
  const { records: notes, loaded } = useNotes();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const shown = useMemo(() => searchItems(notes, query, (note) => note.body), [notes, query]);
  const hasNotes = notes.length > 0;
  return (
    <ListScreen
      title="Notes"
      backTo="/records"
      actions={<IconButton icon="add" label="New note" variant="filled" onPress={writeNote} />}
      header={
        <>
          <ClashBanners kind="notes" />
          {hasNotes && <SearchField label="Search notes" value={typed} onChange={setTyped} />}
        </>
      }
      data={shown}
      keyExtractor={(note) => note.id}
      renderItem={(note) => <NoteRow note={note} />}
      empty={
        hasNotes ? (
          <EmptyState icon="search-outline" title="No note matches" message="Try fewer or other words." />
        ) : (
          <NoNotes loaded={loaded} />
        )
      }
    />
  );
}
