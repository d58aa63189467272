import { DOMAIN_LABELS, domainOf, latestResponseFor, SCORES_ARE_A_GUIDE } from '@steadwell/domain/health';
import { HEALTH_DOMAINS } from '@steadwell/domain/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Button, Card, Column, HealthDial, Row, Text } from '@/components';
import { toCalendarDate } from '@/core/calendar';
import { formatDate } from '@/core/format';

import type { HealthOverview } from './useHealthOverview';

export function ScoresCard({ responses, concerns }: HealthOverview): ReactElement {
  const flagged = concerns.map(domainOf);
  const answeredAt = responses
    .map(({ submittedAt }) => submittedAt)
    .sort()
    .at(-1);
  const source = answeredAt
    ? `From the questionnaire of ${formatDate(toCalendarDate(answeredAt))} alone: lab results and readings are not counted.`
    : 'Answer a few questions to see your scores.';
  return (
    <Card>
      <Row wrap gap="md" align="flex-start" justify="center">
        {HEALTH_DOMAINS.map((domain) => (
          <Column key={domain} gap="xs" style={styles.score}>
            <HealthDial
              size={76}
              label={DOMAIN_LABELS[domain]}
              score={latestResponseFor(domain, responses)?.domainScores[domain] ?? null}
            />
            <Text variant="label" aria-hidden>
              {DOMAIN_LABELS[domain]}
            </Text>
            {answeredAt && flagged.includes(domain) && <Badge label="See flags" tone="caution" />}
          </Column>
        ))}
      </Row>
      <Text variant="caption" align="center">
        {source} {SCORES_ARE_A_GUIDE}
      </Text>
      <Button
        label="Take questionnaire"
        variant={answeredAt ? 'tinted' : 'filled'}
        onPress={() => router.push('/questionnaire')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'center', minWidth: '29%' },
});
