import type { Advice, Concern } from '@steadwell/domain/health';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Card, Column, Icon, ListGroup, ListRow, Row, SectionLabel, Text } from '@/components';

import { ConcernRow } from './ConcernRow';
import type { HealthOverview } from './useHealthOverview';

/** Of each kind. The rest are folded away, unless they are urgent. */
const FIRST_FLAGS = 3;

/** "Low vitamin B12" beside "Vitamin B12 is low". Such a report opens from its recommendation. */
function repeatsItsValues(concern: Concern, all: readonly Concern[]): boolean {
  if (concern.kind !== 'report') return false;
  return all.some((one) => one.kind === 'biomarker' && one.trend.latest.labResultId === concern.result.id);
}

function Recommendation({ topic, text, urgent, labResultId }: Advice): ReactElement {
  return (
    <Card
      tone={urgent ? 'error' : undefined}
      onPress={labResultId === undefined ? undefined : () => router.push(`/labs/${labResultId}`)}
    >
      <Row>
        <Column gap="xs" grow>
          <Text variant="label" role="heading" color={urgent ? 'error' : 'action'}>
            {topic}
          </Text>
          <Text>{text}</Text>
        </Column>
        {labResultId !== undefined && <Icon name="chevron-forward" size={18} />}
      </Row>
    </Card>
  );
}

export function Flags({ concerns: all, advice }: HealthOverview): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const concerns = all.filter((concern) => !repeatsItsValues(concern, all));
  const placeOf = (concern: Concern): number =>
    concerns.filter(({ kind }) => kind === concern.kind).indexOf(concern);
  const shown = concerns.filter((concern) => showsAll || concern.urgent || placeOf(concern) < FIRST_FLAGS);
  return (
    <>
      {advice.map((one) => one.urgent && <Recommendation key={one.id} {...one} />)}
      <SectionLabel title="Current flags" />
      <ListGroup>
        {shown.map((concern) => (
          <ConcernRow key={concern.key} concern={concern} />
        ))}
        {shown.length < concerns.length && (
          <ListRow
            title={`${concerns.length - shown.length} more`}
            trailing={<Icon name="chevron-down" size={18} />}
            onPress={() => setShowsAll(true)}
          />
        )}
        {concerns.length === 0 && (
          <ListRow
            icon="checkmark-circle-outline"
            tone="good"
            title="Nothing is flagged"
            subtitle="Lab values out of range, high or low readings and missed medicines show here."
          />
        )}
      </ListGroup>
    </>
  );
}

/** Urgent ones stand over the flags instead. */
export function Recommendations({ advice }: HealthOverview): ReactElement {
  const calmAdvice = advice.filter(({ urgent }) => !urgent);
  return (
    <>
      {calmAdvice.length > 0 && <SectionLabel title="Recommendations" />}
      {calmAdvice.map((one) => (
        <Recommendation key={one.id} {...one} />
      ))}
    </>
  );
}
