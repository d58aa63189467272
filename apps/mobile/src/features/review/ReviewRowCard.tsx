import { blocksApproval, rangeCaption, type ReviewRow, unitLabel, valueLabel } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, Card, Column, Row, space, Text, themedStyles, Touchable } from '@/components';
import { formatMonth } from '@/core/format';
import { FlagBadge, Paragraphs } from '@/features/labs';

import { CropPicture } from './CropPicture';
import type { Crop } from './useCrops';

const SECOND_LOOK = 'The results changed after this explanation was edited. Check that it still holds.';

interface ReviewRowCardProps {
  readonly row: ReviewRow;
  readonly crop: Crop;
  readonly showExplanation: boolean;
  readonly onShowPage: () => void;
  readonly onEdit: () => void;
  readonly onConfirm: () => void;
  readonly onRemove: () => void;
}

export function doubtsOf(row: ReviewRow): string {
  return [...(row.needsCheck ? row.checkReasons : []), ...(row.secondLook ? [SECOND_LOOK] : [])].join(' ');
}

function earlierLabel({ earlier }: ReviewRow): string {
  return earlier.map((was) => `${valueLabel(was)} (${formatMonth(was.sampleDate)})`).join(', ');
}

function remarksOn(row: ReviewRow): string {
  return [
    rangeCaption(row),
    row.code === null && 'Not in the catalogue',
    row.source === null && 'Added',
    row.explanationEdited && 'Text edited',
    row.checkReasons.length > 0 && !row.needsCheck && 'Confirmed',
  ]
    .filter(Boolean)
    .join(' · ');
}

function Decision({ row, onEdit, onConfirm, onRemove }: ReviewRowCardProps): ReactElement {
  const styles = useStyles();
  const isUnread = valueLabel(row) === '';
  const choices = isUnread
    ? [
        { label: 'Remove', onPress: onRemove },
        { label: 'Enter result', onPress: onEdit },
      ]
    : [
        { label: 'Edit', onPress: onEdit },
        { label: 'Confirm', onPress: onConfirm },
      ];
  return (
    <Column gap="sm" style={styles.decision}>
      <Banner icon="eye" message={doubtsOf(row)} />
      <Row wrap>
        {choices.map((choice, index) => (
          <Button
            {...choice}
            key={choice.label}
            compact
            variant={index === 0 ? 'outlined' : 'filled'}
            aria-label={`${choice.label}: ${row.name}`}
            style={styles.choice}
          />
        ))}
      </Row>
    </Column>
  );
}

/** The printed line, and right under it what was read from it. */
export function ReviewRowCard(props: ReviewRowCardProps): ReactElement {
  const { row, crop, showExplanation, onShowPage, onEdit } = props;
  const styles = useStyles();
  const isUnread = valueLabel(row) === '';
  const isDoubtful = blocksApproval(row);
  return (
    <Card
      role="group"
      aria-label={row.name}
      style={[styles.card, isDoubtful && styles.doubtful, row.critical && styles.critical]}
    >
      {row.source && (
        <Touchable aria-label={`Show ${row.name} on page ${row.source.page}`} onPress={onShowPage}>
          <CropPicture crop={crop} />
        </Touchable>
      )}
      <Touchable accessibilityHint="Edits this row" onPress={onEdit} style={styles.reading}>
        <Row wrap justify="space-between" align="flex-start" style={styles.line}>
          <Text weight="semibold" style={styles.words}>
            {row.name}
          </Text>
          <Text weight="extrabold" tabular align="right" style={styles.result}>
            {isUnread ? 'Not read' : valueLabel(row)}
            {!isUnread && <Text weight="regular">{` ${unitLabel(row.unit)}`.trimEnd()}</Text>}
          </Text>
        </Row>
        <Row wrap justify="space-between" align="flex-start" style={styles.line}>
          <View style={styles.words}>
            <Text variant="caption">{remarksOn(row)}</Text>
            {row.earlier.length > 0 && <Text variant="caption">Earlier: {earlierLabel(row)}</Text>}
          </View>
          {!isUnread && <FlagBadge row={row} />}
        </Row>
        {showExplanation && !isUnread && <Paragraphs compact text={row.explanation} />}
      </Touchable>
      {isDoubtful && <Decision {...props} />}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: 0, padding: 2 },
  doubtful: { borderColor: colors.info },
  critical: { borderColor: colors.error },
  reading: { gap: 3, paddingHorizontal: 10, paddingVertical: space.sm },
  line: { rowGap: 2 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  result: { flexShrink: 1 },
  decision: { padding: space.sm, paddingTop: 0 },
  choice: { flexGrow: 1 },
}));
