import { movesTrend } from '@steadwell/catalogue/medicines';
import {
  HOME_PREFIX,
  MAX_STACKED,
  medicinesMoving,
  relatedKeys,
  trendSections,
} from '@steadwell/domain/trends';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { Banner, Card, Disclosure, MultiChipGroup, type Option, Screen, showToast, Text } from '@/components';
import { StackedCharts } from '@/components/chart';
import { Segments } from '@/components/Segments';
import { formatList } from '@/core/format';

import { useHomeContext } from '../measurements/useHomeContext';
import { NoBiomarkers } from '../NoBiomarkers';
import { type Period, TREND_PERIODS } from '../periods';
import { trendView, useLaneDoses, useViewContext, type ViewContext } from '../trendView';
import { useChosenTrends } from '../useChosenTrends';
import { type Compared, homeName, stackOf } from './stack';

const MAX_SUGGESTED_MEDICINES = 4;

interface ChoiceProps {
  readonly label: string;
  readonly options: readonly Option<string>[];
  readonly value: readonly string[];
  readonly onChange: (value: readonly string[]) => void;
}

function Choice(props: ChoiceProps): ReactElement {
  const names = props.options.filter(({ value }) => props.value.includes(value)).map(({ label }) => label);
  return (
    <Disclosure title={props.label} summary={formatList(names) || 'None chosen'}>
      <MultiChipGroup {...props} />
    </Disclosure>
  );
}

interface ComparisonProps {
  readonly options: readonly Option<string>[];
  readonly initialKeys: readonly string[];
  readonly context: ViewContext;
}

function Comparison({ options, initialKeys, context }: ComparisonProps): ReactElement {
  const [{ trends }, home] = [useChosenTrends(), useHomeContext()];
  const [keys, setKeys] = useState(initialKeys);
  const [itemIds, setItemIds] = useState<readonly string[]>();
  const [period, setPeriod] = useState<Period>('all');
  const all = context.courses.filter(({ item }) => item.type === 'medication');

  const medicines = useMemo(() => {
    if (itemIds) return context.courses.filter(({ item }) => itemIds.includes(item.id));
    const moving = keys.flatMap((key) =>
      medicinesMoving(context.courses, key.replace(HOME_PREFIX, ''), movesTrend),
    );
    return [...new Set(moving)].slice(0, MAX_SUGGESTED_MEDICINES);
  }, [itemIds, keys, context.courses]);
  const { changes, ...stack } = useMemo(() => {
    const compared = keys.flatMap((key): Compared[] => {
      const trend = trends.get(key);
      return trend
        ? [trendView(trend, context)]
        : context.homeSeries.filter((series) => HOME_PREFIX + series.key === key);
    });
    return stackOf(compared, medicines, period, context, home);
  }, [keys, trends, medicines, period, context, home]);
  useLaneDoses(stack.lanes);

  const chooseSeries = (chosen: readonly string[]): void =>
    chosen.length > MAX_STACKED
      ? showToast(`${MAX_STACKED} fit at most. Take one off first.`)
      : setKeys(chosen);
  return (
    <>
      <Segments label="Period" options={TREND_PERIODS} value={period} onChange={setPeriod} />
      <Choice label="What to compare" options={options} value={keys} onChange={chooseSeries} />
      {stack.charts.length === 0 ? (
        <Banner
          tone="neutral"
          message={keys.length === 0 ? 'Choose what to compare.' : 'No results in this period.'}
        />
      ) : (
        <Card>
          <StackedCharts key={period} {...stack} />
          <Text variant="caption">Green is the usual range, and a dashed level is a target or limit.</Text>
          {stack.charts.length < keys.length && (
            <Text variant="caption">What has no result in this period is left out.</Text>
          )}
          {changes.length > 0 && (
            <Disclosure title="Dose changes" summary="The dotted lines. They show what happened, not why.">
              {changes.map((change, place) => (
                <Text key={place} variant="caption">
                  {change}
                </Text>
              ))}
            </Disclosure>
          )}
        </Card>
      )}
      {all.length > 0 && (
        <Choice
          label="Medicines on the chart"
          options={all.map(({ item }) => ({ value: item.id, label: item.title }))}
          value={medicines.map(({ item }) => item.id)}
          onChange={setItemIds}
        />
      )}
    </>
  );
}

/** Up to four related series on one time axis. It starts from `?with=`, or from the trend that tops the list. */
export function CompareScreen(): ReactElement {
  const params = useLocalSearchParams<{ with?: string }>();
  const { trends, pinnedKeys, loaded } = useChosenTrends();
  const context = useViewContext();
  const charted = trendSections([...trends.values()], pinnedKeys)
    .flatMap((section) => section.trends)
    .filter(({ points }) => points.some(({ biomarker }) => biomarker.value !== null));
  const atHome = context.homeSeries.map((series) => ({
    value: HOME_PREFIX + series.key,
    label: homeName(series),
  }));
  const options = [...charted.map(({ key, name }) => ({ value: key, label: name })), ...atHome];
  const first = options.find(({ value }) => value === params.with) ?? options[0];
  const isReady = loaded && context.hasHomeSeries;

  return (
    <Screen title="Compare" backTo="/biomarkers">
      {first && isReady ? (
        <Comparison
          options={options}
          context={context}
          initialKeys={relatedKeys(
            first.value,
            charted,
            atHome.map(({ value }) => value),
          )}
        />
      ) : (
        <NoBiomarkers loaded={isReady} />
      )}
    </Screen>
  );
}
