import {
  changeAt,
  nearnessOf,
  type News,
  scaleOfTrend,
  showPoint,
  SOURCE_LABELS,
  targetIn,
  type Trend,
  whenTaken,
} from '@steadwell/domain/trends';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, Row, space, Text, toneColor } from '@/components';
import { Picture } from '@/components/chart';
import { dotted, formatDate } from '@/core/format';
import { FlagBadge } from '@/features/labs';
import { useHealthProfile } from '@/state/profile';

import { DirectionIcon } from '../DirectionIcon';
import { NEWS_LOOKS } from '../news';
import { sparklineOf } from '../trendChart';

interface BiomarkerRowProps {
  readonly trend: Trend;
  readonly unit: string | undefined;
  readonly isPinned?: boolean;
  readonly news?: News;
}

export const BiomarkerRow = memo(function BiomarkerRow({
  trend,
  unit,
  isPinned,
  news,
}: BiomarkerRowProps): ReactElement {
  const scale = scaleOfTrend(trend, unit);
  const latest = showPoint(trend.latest, scale);
  const change = changeAt(trend, undefined, scale.unit);
  const target = targetIn(useHealthProfile().targets?.[trend.key], trend, scale);
  const nearness = target && nearnessOf(latest, target);
  const isNumber = latest.shown.value !== null;
  const date = formatDate(latest.sampleDate);

  return (
    <Card onPress={() => router.push(`/biomarkers/${trend.key}`)} style={styles.card}>
      <Row wrap align="flex-start" justify="space-between" style={styles.heading}>
        <Row gap="xs" style={styles.shrinks}>
          <Text weight="bold" style={styles.shrinks}>
            {trend.name}
          </Text>
          {isPinned && <Icon name="bookmark" size={14} color="action" />}
        </Row>
        <FlagBadge row={latest.biomarker} />
      </Row>
      <Row>
        <Text variant={isNumber ? 'stat' : 'heading'} style={styles.words}>
          {latest.label}
          <Text
            variant="caption"
            weight="semibold"
          >{` ${dotted(latest.unit, latest.printed && `printed ${latest.printed}`)}`}</Text>
        </Text>
        {isNumber && trend.points.length > 1 && <Picture drawing={sparklineOf(trend, scale)} />}
      </Row>
      <Row gap="xs" align="flex-start">
        {change && <DirectionIcon direction={change.direction} size={16} />}
        <Text variant="caption" style={styles.shrinks}>
          {dotted(
            change?.headline,
            date.replaceAll(' ', '\u00a0'),
            latest.timing && whenTaken(latest),
            latest.source === 'patient' && SOURCE_LABELS.patient,
          )}
        </Text>
      </Row>
      {nearness !== null && <Text variant="caption">{nearness}</Text>}
      {news && (
        <Text variant="caption" weight="bold" color={toneColor(NEWS_LOOKS[news.kind].tone)}>
          {news.label}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: 14, paddingVertical: space.md },
  heading: { rowGap: 2, marginBottom: 2 },
  words: { flex: 1 },
  shrinks: { flexShrink: 1 },
});
