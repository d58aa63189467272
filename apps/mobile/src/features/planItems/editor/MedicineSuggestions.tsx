import { foldText } from '@steadwell/domain/text';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { z } from 'zod';

import { Chip, space } from '@/components';
import { api } from '@/services/api/client';
import { useOnline } from '@/state/connection';

const TYPING_PAUSE_MS = 150;
const MIN_LETTERS = 2;
const MAX_SUGGESTIONS = 8;

const namesSchema = z.array(z.object({ name: z.string() }).transform(({ name }) => name));

/** A failed look-up gives no names and no message, since the field works as plain text. */
function useMedicineNames(typed: string): readonly string[] {
  const [query, setQuery] = useState(typed);
  useEffect(() => {
    const pause = setTimeout(() => setQuery(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);
  const enabled = useOnline() && query.length >= MIN_LETTERS;
  const { data = [] } = useQuery({
    queryKey: ['drugs', query],
    queryFn: async ({ signal }) =>
      namesSchema.parse((await api.get('/drugs', { params: { q: query }, signal })).data),
    enabled,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    retry: false,
  });
  return enabled ? data : [];
}

interface MedicineSuggestionsProps {
  readonly typed: string;
  readonly onPick: (name: string) => void;
}

export function MedicineSuggestions({ typed, onPick }: MedicineSuggestionsProps): ReactElement | null {
  const names = useMedicineNames(foldText(typed));
  if (names.length === 0 || names.includes(typed)) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Suggested medicines"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {names.slice(0, MAX_SUGGESTIONS).map((name) => (
        <Chip key={name} label={name} onPress={() => onPick(name)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.lg, marginTop: -space.sm },
  line: { gap: space.sm, paddingHorizontal: space.lg },
});
