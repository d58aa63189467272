import type { Content, ContentKind } from '@steadwell/domain/content';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, ListGroup, ListRow, Screen, SectionLabel } from '@/components';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { formatCount } from '@/core/format';
import { useAllContent } from '@/state/content';

interface ContentSectionProps {
  readonly kind: ContentKind;
  readonly title: string;
  readonly newLabel: string;
  readonly editor: string;
}

function captionOf(content: Content[ContentKind]): string {
  if ('questions' in content) return formatCount(content.questions.length, 'question');
  return `${content.problem} · ${formatCount(content.items.length, 'item')}`;
}

function ContentSection({ kind, title, newLabel, editor }: ContentSectionProps): ReactElement {
  const query = useAllContent(kind);
  return (
    <>
      <SectionLabel
        title={title}
        action={{ label: 'New', icon: 'add', 'aria-label': newLabel, onPress: () => router.push(editor) }}
      />
      {query.data ? (
        <ListGroup>
          {query.data.map((content) => (
            <ListRow
              key={content.id}
              title={content.title}
              subtitle={captionOf(content)}
              onPress={() => router.push(`${editor}?id=${content.id}`)}
            >
              {content.published ? <Badge label="Published" tone="good" /> : <Badge label="Unpublished" />}
            </ListRow>
          ))}
        </ListGroup>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </>
  );
}

export function PublishingScreen(): ReactElement {
  return (
    <Screen title="Publishing" subtitle="Every patient sees what is published" backTo="/profile">
      <ContentSection
        kind="questionnaires"
        title="Questionnaires"
        newLabel="New questionnaire"
        editor="/publishing/questionnaire"
      />
      <ContentSection
        kind="templates"
        title="Expert plans"
        newLabel="New expert plan"
        editor="/publishing/plan"
      />
    </Screen>
  );
}
