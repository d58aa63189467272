import type { Note } from '@steadwell/domain/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { GoalBadge, ListRow, Row, Text } from '@/components';
import { formatMoment } from '@/core/format';
import { useToday } from '@/hooks/useClock';

/** More than four lines can show, and few enough for a screen reader to get past. */
const PREVIEW_LENGTH = 400;

interface NoteRowProps {
  readonly note: Note;
  /** A row in its goal's own list, where the goal needn't be named. */
  readonly inGoal?: boolean;
}

export function NoteRow({ note, inGoal }: NoteRowProps): ReactElement {
  const today = useToday();
  const [firstLine = '', ...otherLines] = note.body
    .trim()
    .slice(0, PREVIEW_LENGTH)
    .split(/\s*\n\s*/);
  return (
    <ListRow
      card={!inGoal}
      title={firstLine}
      subtitle={otherLines.join(' ')}
      maxLines={2}
      onPress={() => router.push({ pathname: '/notes/edit', params: { id: note.id } })}
    >
      <Row wrap>
        <Text variant="caption" weight="semibold">
          {formatMoment(note.updatedAt, today)}
        </Text>
        {!inGoal && <GoalBadge goalId={note.goalId} />}
      </Row>
    </ListRow>
  );
}
