import { changeAt, scaleOfTrend, showPoint, type Trend } from '@steadwell/domain/trends';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Row, space, Text } from '@/components';
import { drawSparkline, Picture } from '@/components/chart';
import { dotted, formatDate } from '@/core/format';
import { FlagBadge } from '@/features/labs';
import type { TrendChoice } from '@/state/trendChoices';

import { DirectionIcon } from '../DirectionIcon';
import { chartPoints } from '../trendChart';

const SPARKLINE_POINTS = 12;

interface BiomarkerRowProps {
  readonly trend: Trend;
  readonly choice?: TrendChoice;
}

export const BiomarkerRow = memo(function BiomarkerRow({ trend, choice }: BiomarkerRowProps): ReactElement {
  const scale = scaleOfTrend(trend, choice?.unit);
  const latest = showPoint(trend.latest, scale);
  const recent = chartPoints(trend.points.slice(-SPARKLINE_POINTS).map((point) => showPoint(point, scale)));
  const change = changeAt(trend, undefined, scale.unit);
  const date = formatDate(latest.sampleDate);

  return (
    <Card onPress={() => router.push(`/biomarkers/${trend.key}`)} style={styles.card}>
      <Row wrap align="flex-start" justify="space-between" style={styles.heading}>
        <Row gap="xs" style={styles.shrinks}>
          <Text weight="bold" style={styles.shrinks}>
            {trend.name}
          </Text>
          {choice?.pinned && <Icon name="bookmark" size={14} color="action" />}
        </Row>
        <FlagBadge row={latest.biomarker} />
      </Row>
      <Row>
        <View style={styles.words}>
          <Text variant={latest.reading.value === null ? 'heading' : 'stat'}>
            {latest.label}
            <Text
              variant="caption"
              weight="semibold"
            >{` ${dotted(latest.unit, latest.printed && `printed ${latest.printed}`)}`}</Text>
          </Text>
          <Row gap="xs" align="flex-start">
            {change && <DirectionIcon direction={change.direction} size={16} />}
            <Text variant="caption" style={styles.shrinks}>
              {dotted(change?.headline, date.replaceAll(' ', '\u00a0'))}
            </Text>
          </Row>
        </View>
        {latest.reading.value !== null && <Picture drawing={drawSparkline(recent)} />}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: 14, paddingVertical: space.md },
  heading: { rowGap: 2 },
  words: { flex: 1 },
  shrinks: { flexShrink: 1 },
});
