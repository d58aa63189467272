import { type Biomarker, rangeCaption, unitLabel, valueLabel } from '@steadwell/domain/labs';
import { foldText } from '@steadwell/domain/text';
import { timingLabel, trendKeyOf } from '@steadwell/domain/trends';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card, Column, Icon, MIN_TARGET, Row, space, Text, themedStyles, Touchable } from '@/components';
import { useIsCramped } from '@/hooks/useIsCramped';

import { FlagBadge } from '../FlagBadge';
import { Paragraphs } from '../Paragraphs';
import { RangeBar } from '../RangeBar';
import { ReviewerNote } from './ReviewerNote';

interface BiomarkerCardProps {
  readonly row: Biomarker;
  /** What changed since last time, as a sentence. */
  readonly change: string | null;
  readonly reviewerName?: string;
}

export function BiomarkerCard({ row, change, reviewerName }: BiomarkerCardProps): ReactElement {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const comparison = change ?? 'No earlier result to compare with.';
  return (
    <Card role="group" aria-label={row.name} style={[styles.card, row.critical && styles.critical]}>
      <Row align="flex-start" justify="space-between" wrap>
        <Column style={styles.name}>
          <Text variant="heading" role="heading">
            {row.name}
          </Text>
          {foldText(row.printedName) !== foldText(row.name) && (
            <Text variant="caption">On your report: {row.printedName}</Text>
          )}
          {row.timing !== undefined && <Text variant="caption">{timingLabel(row.timing)}</Text>}
        </Column>
        <FlagBadge row={row} />
      </Row>
      <Row align="baseline" justify="space-between" wrap style={styles.figures}>
        <Text variant={row.value === null ? 'heading' : 'stat'} style={styles.shrinks}>
          {valueLabel(row)}
          {row.unit !== '' && (
            <Text variant="label" color="textSecondary">
              {` ${unitLabel(row.unit)}`}
            </Text>
          )}
        </Text>
        <Text variant="caption" style={styles.shrinks}>
          {rangeCaption(row)}
        </Text>
      </Row>
      <RangeBar row={row} />
      <Paragraphs text={row.explanation} />
      <ReviewerNote note={row.note} reviewerName={reviewerName} />
      <Touchable
        role="link"
        aria-label={`${row.name}: ${comparison} Trend`}
        onPress={() => router.push(`/biomarkers/${trendKeyOf(row)}`)}
        style={styles.trend}
      >
        <Text variant="caption" style={isCramped ? styles.wideChange : styles.change}>
          {comparison}
        </Text>
        <Text variant="label" weight="bold" color="action">
          Trend
        </Text>
        <Icon name="chevron-forward" size={16} color="action" />
      </Touchable>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: space.sm, paddingBottom: 0 },
  critical: { borderColor: colors.error },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 0 },
  figures: { rowGap: 0 },
  shrinks: { flexShrink: 1 },
  trend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TARGET,
    marginTop: space.xs,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  change: { flex: 1, paddingRight: space.md },
  wideChange: { width: '100%' },
}));
