import {
  changeTo,
  nearnessOf,
  planBetween,
  sampleNotes,
  targetLabel,
  type ShownPoint,
} from '@steadwell/domain/trends';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Divider, Icon, MIN_TARGET, Row, Text, Touchable } from '@/components';
import { dotted, formatDate } from '@/core/format';
import { FlagBadge } from '@/features/labs';
import { useIsCramped } from '@/hooks/useIsCramped';
import { usePlanHistory } from '@/state/plan';

import { DirectionIcon } from '../DirectionIcon';
import type { TrendView } from '../trendView';
import { sourceOf } from './sourceOf';

/** A line must not break between a number and its unit or month. */
const SPACE_AFTER_NUMBER = /\b(\d{1,3}) /g;

/** Keeps its height from point to point, so that the chart stays still under the finger. */
export function PointLabel({ point }: { readonly point: ShownPoint }): ReactElement {
  const { label, unit, range, printed, biomarker, labResultId } = point;
  const isCramped = useIsCramped();
  const date = formatDate(point.sampleDate);
  return (
    <View role="group" aria-label="Selected result">
      <Row justify="space-between" wrap={isCramped}>
        <Text variant="caption" weight="semibold" style={styles.shrinks}>
          {dotted(date, sampleNotes(point))}
        </Text>
        <FlagBadge row={biomarker} />
      </Row>
      <Row justify="space-between">
        <Text variant={biomarker.value === null ? 'stat' : 'figure'} style={styles.shrinks}>
          {label}
          <Text variant="label" color="textSecondary">{` ${unit}`}</Text>
        </Text>
        <Touchable
          role="link"
          aria-label={labResultId === null ? `Edit the result of ${date}` : `Report of ${date}`}
          onPress={() => router.push(sourceOf(point))}
          style={styles.link}
        >
          <Text variant="label" weight="bold" color="action">
            {labResultId === null ? 'Edit' : 'Report'}
          </Text>
          <Icon name="chevron-forward" size={16} color="action" />
        </Touchable>
      </Row>
      <Text variant="caption">
        {dotted(
          range ? `${biomarker.value === null ? 'Reference:' : 'Range'} ${range}` : 'Nothing to compare with',
          printed && `Printed as ${printed}`,
        )}
      </Text>
    </View>
  );
}

function Remark({ icon, children }: { readonly icon: ReactNode; readonly children: string }): ReactElement {
  return (
    <Row align="flex-start">
      {icon}
      <Text variant="label" weight="regular" style={styles.shrinks}>
        {children.replace(SPACE_AFTER_NUMBER, '$1\u00a0')}
      </Text>
    </Row>
  );
}

/** What changed on the way to a point, and what the person did meanwhile. */
export function PointStory({
  view,
  point,
}: {
  readonly view: TrendView;
  readonly point: ShownPoint;
}): ReactElement {
  const { trend, target } = view;
  const change = changeTo(trend, point, view.scale.unit);
  const nearness = target && nearnessOf(point, target);
  const isFirst = trend.points[0]?.sampleDate === point.sampleDate;
  const between = { from: (change?.from ?? point).sampleDate, to: point.sampleDate };
  const hasHistory = usePlanHistory(between, view.courses);
  const plan = change && hasHistory ? planBetween(change, view.courses, view.bearing, view.clock) : null;
  return (
    <Column>
      <Divider />
      {change ? (
        <Remark icon={<DirectionIcon direction={change.direction} />}>{change.sentence}</Remark>
      ) : (
        <Remark icon={<Icon name="flag-outline" color="action" />}>
          {isFirst
            ? 'This is your first result for this test.'
            : 'No earlier sample was timed like this one.'}
        </Remark>
      )}
      {target && nearness && (
        <Remark
          icon={<Icon name="locate-outline" color="info" />}
        >{`${nearness} (${targetLabel(target)}).`}</Remark>
      )}
      {plan !== null && <Remark icon={<Icon name="calendar-outline" color="highlight" />}>{plan}</Remark>}
    </Column>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: MIN_TARGET },
});
