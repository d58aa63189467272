import type { Template } from '@steadwell/domain/content';
import { foldText } from '@steadwell/domain/text';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { EmptyState, ListRow, Screen, SectionLabel } from '@/components';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { formatCount } from '@/core/format';
import { GOAL_ICONS } from '@/features/goals';
import { useContent } from '@/state/content';

function TemplateList({ templates }: { readonly templates: readonly Template[] }): ReactElement {
  if (templates.length === 0) {
    return (
      <EmptyState
        icon="library-outline"
        title="No plans are published yet"
        message="You can still build a plan of your own."
        action={{ label: 'New goal', onPress: () => router.replace('/goal/edit') }}
      />
    );
  }
  const sorted = templates
    .map((template) => ({ template, problem: foldText(template.problem) }))
    .sort((a, b) => a.problem.localeCompare(b.problem));
  return (
    <>
      {sorted.map(({ template, problem }, index) => (
        <Fragment key={template.id}>
          {problem !== sorted[index - 1]?.problem && <SectionLabel title={template.problem} />}
          <ListRow
            card
            icon={GOAL_ICONS[template.goalKind ?? 'other']}
            title={template.title}
            subtitle={formatCount(template.items.length, 'item')}
            onPress={() => router.push(`/expert-plans/${template.id}`)}
          />
        </Fragment>
      ))}
    </>
  );
}

export function ExpertPlansScreen(): ReactElement {
  const query = useContent('templates');
  return (
    <Screen title="Expert plans" subtitle="Ready-made plans to adopt and make your own" backTo="/goals">
      {query.data ? <TemplateList templates={query.data} /> : <QueryPlaceholder query={query} />}
    </Screen>
  );
}
