import { type Finding, URGENCY_LABELS } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Divider, IconButton, Row, space, Text } from '@/components';
import { Paragraphs } from '@/features/labs/Paragraphs';

import { UrgencyBadge } from '../UrgencyBadge';
import { useDesk } from './deskContext';

function Labelled({
  label,
  lines,
}: {
  readonly label: string;
  readonly lines: readonly string[];
}): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Text variant="caption">
      <Text variant="caption" weight="bold">{`${label}: `}</Text>
      {lines.join(' · ')}
    </Text>
  );
}

function FindingLine({
  finding,
}: {
  readonly finding: Pick<Finding, 'id' | 'title'> & Partial<Finding>;
}): ReactElement {
  const { review, change } = useDesk();
  const { id, title, outlook, questions = [] } = finding;
  const dismissed = review.dismissedFindings.map((struck) => struck.id);
  const isStruck = dismissed.includes(id);
  return (
    <Row align="flex-start" gap="xs">
      <View style={styles.words}>
        <Text variant="label" color={isStruck ? 'textSecondary' : 'text'} style={isStruck && styles.struck}>
          {title}
        </Text>
        {Boolean(outlook) && <Text variant="caption">{outlook}</Text>}
        <Labelled label="To ask" lines={questions} />
      </View>
      <IconButton
        variant="plain"
        icon={isStruck ? 'arrow-undo-outline' : 'close'}
        label={`${isStruck ? 'Bring back' : 'Strike out'} the finding: ${title}`}
        onPress={() =>
          change({ dismissed: isStruck ? dismissed.filter((other) => other !== id) : [...dismissed, id] })
        }
      />
    </Row>
  );
}

/** All that the patient will be told of the report as a whole. */
export function SummaryCard(): ReactElement {
  const { review, openSheet } = useDesk();
  const {
    urgency,
    suggestedUrgency,
    advice,
    note,
    findings = [],
    warningSigns = [],
    nextSteps = [],
    calculated = [],
  } = review;
  return (
    <Card role="group" aria-label="Summary for the patient" style={styles.card}>
      <Row wrap justify="space-between">
        <Row wrap>
          {urgency && <UrgencyBadge urgency={urgency} />}
          {suggestedUrgency && suggestedUrgency !== urgency && (
            <Text variant="caption">{`The rules say: ${URGENCY_LABELS[suggestedUrgency]}`}</Text>
          )}
        </Row>
        <Button
          compact
          variant="plain"
          label="Change"
          aria-label="Change the urgency"
          onPress={() => openSheet({ name: 'urgency' })}
        />
      </Row>
      {Boolean(advice) && <Text variant="label">{advice}</Text>}
      <Paragraphs compact text={review.summary} />
      {[...findings, ...review.dismissedFindings].map((finding) => (
        <FindingLine key={finding.id} finding={finding} />
      ))}
      <Labelled label="Warning signs" lines={warningSigns} />
      <Labelled label="Next steps" lines={nextSteps.map(({ text }) => text)} />
      <Labelled label="Calculated" lines={calculated.map(({ name, result }) => `${name} ${result}`)} />
      {note !== '' && (
        <>
          <Divider />
          <Text variant="overline">Reviewer’s note</Text>
          <Paragraphs compact text={note} />
        </>
      )}
      <Row wrap>
        <Button
          compact
          variant="tinted"
          label={note === '' ? 'Add a note' : 'Edit the note'}
          onPress={() => openSheet({ name: 'note' })}
        />
        <Button
          compact
          variant="plain"
          label="Edit the summary"
          onPress={() => openSheet({ name: 'summary' })}
        />
        {review.thread.length === 0 && (
          <Button
            compact
            variant="plain"
            label="Ask the patient"
            onPress={() => openSheet({ name: 'thread' })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, paddingTop: space.xs },
  words: { flex: 1, alignSelf: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
