import type { Questionnaire } from '@steadwell/domain/content';
import { type ReactElement, useState } from 'react';

import { EmptyState, ListRow, Screen } from '@/components';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { formatCount } from '@/core/format';
import { useContent } from '@/state/content';

import { QuestionnaireRun } from './QuestionnaireRun';

export function QuestionnaireScreen(): ReactElement {
  const query = useContent('questionnaires');
  const published = query.isFetching ? undefined : query.data;
  // Held as a copy, so that a reviewer's edit can't change the questions under answers already given.
  const [started, setStarted] = useState<Questionnaire>();
  if (!started && published?.length === 1) setStarted(published[0]);
  if (started) return <QuestionnaireRun questionnaire={started} />;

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
          onPress={() => setStarted(one)}
        />
      ))}
    </Screen>
  );
}
