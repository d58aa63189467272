import {
  beforeAndAfter,
  type BeforeAndAfter as Sides,
  doseChangeText,
  resultText,
  showPoint,
  type TrendPoint,
} from '@steadwell/domain/trends';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Disclosure, Row, Text } from '@/components';
import { formatDate, formatList, formatPercent } from '@/core/format';
import { usePlanHistory } from '@/state/plan';

import type { TrendView } from '../trendView';

const MOST_SHOWN = 6;

function adherenceText({ after, adherence, course }: Sides): string {
  if (!after) return 'This test has not been repeated since.';
  if (adherence !== null)
    return `From then until the next test you took ${formatPercent(adherence)} of the doses.`;
  return course.schedule.asNeeded ? 'It is taken as needed.' : 'No doses were recorded for that time.';
}

function ChangeCard({ sides, view }: { readonly sides: Sides; readonly view: TrendView }): ReactElement {
  const { date, after, course } = sides;
  const hasHistory = usePlanHistory({ from: date, to: after?.sampleDate ?? date }, [course]);
  const side = (label: string, point: TrendPoint | undefined): ReactElement | undefined =>
    point && (
      <View accessible style={styles.side}>
        <Text variant="caption">{`${label}, ${formatDate(point.sampleDate)}`}</Text>
        <Text variant="heading" tabular>
          {resultText(showPoint(point, view.scale))}
        </Text>
      </View>
    );
  const title = `${course.item.title}: ${sides.changes.map(doseChangeText).join(', then ')}`;
  return (
    <Card role="group" aria-label={title}>
      <Text weight="semibold">{title}</Text>
      <Row wrap>
        {side('Before', sides.before)}
        {side('After', after)}
      </Row>
      <Text variant="caption">{hasHistory ? adherenceText(sides) : ' '}</Text>
    </Card>
  );
}

/** The results on each side of a medicine's start or new dose, newest first. */
export function BeforeAndAfter({ view }: { readonly view: TrendView }): ReactElement | null {
  const { trend, bearing, clock } = view;
  const all = useMemo(
    () =>
      bearing
        .filter(({ item }) => item.type === 'medication')
        .flatMap((course) => beforeAndAfter(trend, course, clock))
        .sort((a, b) => b.date.localeCompare(a.date))
        .slice(0, MOST_SHOWN),
    [trend, bearing, clock],
  );
  if (all.length === 0) return null;
  return (
    <Disclosure
      title="Before and after a medicine"
      summary={formatList([...new Set(all.map(({ course }) => course.item.title))])}
    >
      {all.map((sides) => (
        <ChangeCard key={sides.course.item.id + sides.date} sides={sides} view={view} />
      ))}
      <Text variant="caption">Many things move a result. This shows what happened, not why.</Text>
    </Disclosure>
  );
}

const styles = StyleSheet.create({ side: { flexGrow: 1, flexBasis: 130 } });
