import { rangeCaption, type ReviewRow, unitLabel, valueLabel } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Row, space, Text, themedStyles, Touchable } from '@/components';
import { dotted } from '@/core/format';
import { FlagBadge } from '@/features/labs/FlagBadge';
import { Paragraphs } from '@/features/labs/Paragraphs';

import { useDesk } from '../desk/deskContext';
import { doubtsAbout } from '../desk/rowOrder';
import { remarksOn, RowDoubts, RowNote } from '../desk/RowRemarks';
import { CropPicture } from '../original/CropPicture';
import type { Crop } from '../original/useCrops';

interface ReviewRowCardProps {
  readonly row: ReviewRow;
  readonly crop: Crop;
  readonly showExplanation: boolean;
}

/** The printed line, and right under it what was read from it. */
export function ReviewRowCard({ row, crop, showExplanation }: ReviewRowCardProps): ReactElement {
  const styles = useStyles();
  const { review, openSheet, showPlace } = useDesk();
  const isUnread = valueLabel(row) === '';
  const isDoubtful = doubtsAbout(review, row).length > 0;
  return (
    <Card
      role="group"
      aria-label={row.name}
      style={[styles.card, isDoubtful && styles.doubtful, row.critical && styles.critical]}
    >
      {row.source && (
        <Touchable
          aria-label={`Show ${row.name} on page ${row.source.page}`}
          onPress={() => showPlace(row.source)}
        >
          <CropPicture crop={crop} />
        </Touchable>
      )}
      <Touchable
        accessibilityHint="Edits this row"
        onPress={() => openSheet({ name: 'row', rowId: row.id })}
        style={styles.read}
      >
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
          <Text variant="caption" style={styles.words}>
            {dotted(rangeCaption(row), remarksOn(row, review))}
          </Text>
          {!isUnread && <FlagBadge row={row} />}
        </Row>
        {showExplanation && !isUnread && <Paragraphs compact text={row.explanation} />}
        <RowNote row={row} />
      </Touchable>
      {isDoubtful && (
        <View style={styles.decision}>
          <RowDoubts row={row} />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: 0, padding: 2 },
  doubtful: { borderColor: colors.info },
  critical: { borderColor: colors.error },
  read: { gap: 3, paddingHorizontal: 10, paddingVertical: space.sm },
  line: { rowGap: 2 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  result: { flexShrink: 1 },
  decision: { padding: space.sm, paddingTop: 0 },
}));
