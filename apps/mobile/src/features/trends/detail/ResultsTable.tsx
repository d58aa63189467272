import { resultText, sampleNotes, type ShownPoint } from '@steadwell/domain/trends';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Text } from '@/components';
import { ChartTable, type TableColumn } from '@/components/chart';
import { formatDate } from '@/core/format';
import { FlagBadge } from '@/features/labs';

import type { TrendView } from '../trendView';
import { sourceOf } from './sourceOf';

function Note({
  text,
  align,
}: {
  readonly text: string | null;
  readonly align?: 'right';
}): ReactElement | null {
  return text ? (
    <Text variant="caption" align={align}>
      {text}
    </Text>
  ) : null;
}

const COLUMNS: readonly TableColumn<ShownPoint>[] = [
  {
    title: 'Sample date',
    cell: (point) => (
      <>
        <Text variant="label" weight="regular">
          {formatDate(point.sampleDate)}
        </Text>
        <Note text={sampleNotes(point)} />
      </>
    ),
  },
  {
    title: 'Result',
    flex: 1.1,
    cell: (point) => (
      <>
        <Text variant="label" weight="bold" tabular>
          {resultText(point)}
        </Text>
        <Note text={point.printed && `Printed ${point.printed.replace(' ', '\u00a0')}`} />
      </>
    ),
  },
  {
    title: 'Flag, range',
    flex: 1.2,
    cell: ({ biomarker, range }) => (
      <>
        <FlagBadge row={biomarker} />
        <Note text={range} align="right" />
      </>
    ),
  },
];

export function ResultsTable({ view }: { readonly view: TrendView }): ReactElement {
  return (
    <ChartTable
      label={`${view.trend.name} results`}
      columns={COLUMNS}
      items={view.points}
      onPress={(point) => router.push(sourceOf(point))}
    />
  );
}
