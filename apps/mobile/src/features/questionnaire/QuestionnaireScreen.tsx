import { type ReactElement, useState } from 'react';

import { EmptyState, ListRow, Screen } from '@/components';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { formatCount } from '@/core/format';
import { useKeptDraft } from '@/hooks/useDraft';
import { useContent } from '@/state/content';

import { DRAFT_NAME, type Progress, QuestionnaireRun } from './QuestionnaireRun';

export function QuestionnaireScreen(): ReactElement {
  const query = useContent('questionnaires');
  const published = query.isFetching ? undefined : query.data;
  // Held as a copy, so that a reviewer's edit can't change the questions under answers already given.
  const [started, setStarted] = useState(useKeptDraft<Progress>(DRAFT_NAME));
  if (!started && published?.[0] && published.length === 1) setStarted({ questionnaire: published[0] });
  if (started) return <QuestionnaireRun {...started} />;

  return (
    <Screen kind="editor" title="Questionnaires" backTo="/dashboard">
      {!published && <QueryPlaceholder query={query} />}
      {published?.length === 0 && (
        <EmptyState
          icon="clipboard-outline"
          title="No questionnaire is published"
          message="Please look again later."
        />
      )}
      {published?.map((one) => (
        <ListRow
          key={one.id}
          card
          icon="clipboard-outline"
          title={one.title}
          subtitle={formatCount(one.questions.length, 'question')}
          onPress={() => setStarted({ questionnaire: one })}
        />
      ))}
    </Screen>
  );
}
