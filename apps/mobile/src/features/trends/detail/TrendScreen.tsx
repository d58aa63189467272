import { DISCLAIMER, panelOf, unitLabel } from '@steadwell/domain/labs';
import { siblingsOf, type Trend } from '@steadwell/domain/trends';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import {
  AbsentRecordScreen,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
  showFailure,
  Text,
} from '@/components';
import { Segments } from '@/components/Segments';
import { dotted, formatCount } from '@/core/format';
import { CriticalNotice } from '@/features/ownValues';
import { saveTrendChoice } from '@/state/trendChoices';

import { type Period, TREND_PERIODS } from '../periods';
import { ShareSheet } from '../share/ShareSheet';
import { useTrendView } from '../trendView';
import { useChosenTrends } from '../useChosenTrends';
import { BeforeAndAfter } from './BeforeAndAfter';
import { LaneChoice, UnitChoice } from './ChartChoices';
import { NextSteps } from './NextSteps';
import { ResultsTable } from './ResultsTable';
import { TrendCard } from './TrendCard';

function KeptApart({ trend }: { readonly trend: Trend }): ReactElement | null {
  const siblings = siblingsOf(trend, useChosenTrends().trends.values());
  if (siblings.length === 0) return null;
  return (
    <>
      <SectionLabel title="Kept apart" />
      <ListGroup>
        {siblings.map(({ trend: { key, name, latest }, reason }) => (
          <ListRow
            key={key}
            title={dotted(name, unitLabel(latest.biomarker.unit))}
            subtitle={reason}
            onPress={() => router.push(`/biomarkers/${key}`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function TrendDetail({
  trend,
  isPinned,
}: {
  readonly trend: Trend;
  readonly isPinned: boolean;
}): ReactElement {
  const view = useTrendView(trend);
  const [period, setPeriod] = useState<Period>('all');
  const [isSharing, setIsSharing] = useState(false);
  const { hasChart } = view;

  const actions = (
    <>
      <IconButton
        icon={isPinned ? 'bookmark' : 'bookmark-outline'}
        variant={isPinned ? 'tinted' : 'outlined'}
        label={isPinned ? 'Unpin' : 'Pin to the Dashboard'}
        onPress={() => saveTrendChoice(trend.key, { pinned: !isPinned }).catch(showFailure)}
      />
      {hasChart && (
        <IconButton
          icon="layers-outline"
          label="Compare"
          onPress={() => router.push(`/biomarkers/compare?with=${trend.key}`)}
        />
      )}
      <IconButton icon="share-outline" label="Share" onPress={() => setIsSharing(true)} />
    </>
  );
  return (
    <Screen
      title={trend.name}
      subtitle={dotted(panelOf(trend.latest.biomarker), formatCount(trend.points.length, 'result'))}
      backTo="/biomarkers"
      actions={actions}
    >
      {trend.latest.source === 'patient' && <CriticalNotice values={[trend.latest]} />}
      {hasChart && <Segments label="Period" options={TREND_PERIODS} value={period} onChange={setPeriod} />}
      <TrendCard view={view} period={period} />
      {hasChart && <LaneChoice view={view} />}
      {hasChart && <BeforeAndAfter view={view} />}
      {hasChart && <UnitChoice view={view} />}
      <KeptApart trend={trend} />
      {hasChart && <NextSteps view={view} />}
      <SectionLabel
        title="All results"
        action={{
          label: 'Type a result',
          icon: 'add',
          onPress: () => router.push(`/values/edit?trendKey=${trend.key}`),
        }}
      />
      <ResultsTable view={view} />
      {!hasChart && <NextSteps view={view} />}
      <Text variant="caption" align="center">
        {DISCLAIMER}
      </Text>
      {isSharing && <ShareSheet initialKeys={[trend.key]} onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}

export function TrendScreen(): ReactElement {
  const { key } = useLocalSearchParams<{ key: string }>();
  const { trends, pinnedKeys, loaded } = useChosenTrends();
  const trend = trends.get(key);
  if (!trend || !loaded) return <AbsentRecordScreen title="Trend" isLoading={!loaded} backTo="/biomarkers" />;
  return <TrendDetail key={key} trend={trend} isPinned={pinnedKeys.includes(key)} />;
}
