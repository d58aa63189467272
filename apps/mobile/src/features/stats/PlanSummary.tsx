import { adherence } from '@steadwell/domain/plan';
import type { Bucket, PlanStats } from '@steadwell/domain/stats';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Card, Disclosure, NumberTile, Row, SectionLabel, Text } from '@/components';
import { Chart, ChartTable, type TableColumn } from '@/components/chart';
import { formatCount, formatPercent } from '@/core/format';
import { useIsCramped } from '@/hooks/useIsCramped';

import { barsSpec, rangeText, stepTitle, tallyText } from './wording';

const PLOT_HEIGHT = 110;

const COLUMNS: readonly TableColumn<Bucket>[] = [
  { title: 'Dates', flex: 1.3, cell: rangeText },
  { title: 'Actions', flex: 1.5, cell: (bucket) => <Text variant="caption">{tallyText(bucket)}</Text> },
  { title: 'Adherence', cell: (bucket) => formatPercent(adherence(bucket)) },
];

function BucketLabel({ bucket }: { readonly bucket: Bucket }): ReactElement {
  const lines = useIsCramped() ? 2 : 1;
  return (
    <View>
      <Text variant="caption" weight="semibold">
        {rangeText(bucket)}
      </Text>
      <Text weight="bold" numberOfLines={lines} adjustsFontSizeToFit>
        {tallyText({ ...bucket, asNeeded: 0 })}
      </Text>
    </View>
  );
}

export function Totals({ stats: { total } }: { readonly stats: PlanStats }): ReactElement {
  const { done, missed, skipped, pending, asNeeded } = total;
  const left = pending > 0 ? `${pending} still to do` : undefined;
  const due = done + missed + skipped;
  return (
    <Row wrap gap="md" align="stretch">
      <NumberTile
        label="Adherence"
        tone="action"
        value={formatPercent(adherence(total))}
        caption={due > 0 ? `${done} of ${formatCount(due, 'action')}` : 'Nothing due yet'}
      />
      <NumberTile
        label="Completed"
        tone="good"
        value={String(done)}
        caption={asNeeded > 0 ? `and ${asNeeded} as needed` : left}
      />
      <NumberTile label="Missed" tone={missed > 0 ? 'caution' : undefined} value={String(missed)} />
      <NumberTile label="Skipped" value={String(skipped)} />
    </Row>
  );
}

export function ActionsOverTime({ stats }: { readonly stats: PlanStats }): ReactElement {
  const spec = useMemo(() => barsSpec(stats), [stats]);
  const title = stepTitle(stats.bucketSize);
  return (
    <>
      <SectionLabel title={title} />
      <Card>
        <Chart
          key={spec.labels.join()}
          label={`Chart of actions: ${tallyText(stats.total)}`}
          spec={spec}
          plotHeight={PLOT_HEIGHT}
          items={stats.buckets}
          above={(bucket) => <BucketLabel bucket={bucket} />}
        />
      </Card>
      <Disclosure title="Actions as a table">
        <ChartTable label={title} columns={COLUMNS} items={stats.buckets} />
      </Disclosure>
    </>
  );
}
