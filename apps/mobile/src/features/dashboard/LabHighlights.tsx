import { isOutOfRange, type LabResult, panelsLabel, panelsOf } from '@steadwell/domain/labs';
import { readyInOrder, resultText, scaleOfTrend, showPoint } from '@steadwell/domain/trends';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, SectionLabel } from '@/components';
import { dotted, formatCount, formatDate } from '@/core/format';
import { BiomarkerRow, NEWS_LOOKS, useChosenTrends, useNews } from '@/features/trends';
import { useRecords } from '@/state/records';

const MOST_NEWS = 3;

const openBiomarkers = (): void => router.push('/biomarkers');

function ResultRow({ result }: { readonly result: LabResult }): ReactElement {
  const { id, sampleDate, biomarkers = [] } = result;
  const flagged = biomarkers.filter(isOutOfRange).length;
  const counts =
    flagged > 0
      ? `${flagged} of ${biomarkers.length} out of range`
      : formatCount(biomarkers.length, 'result');
  return (
    <ListRow
      icon="flask-outline"
      title={panelsLabel(panelsOf(biomarkers))}
      subtitle={dotted(formatDate(sampleDate), counts)}
      onPress={() => router.push(`/labs/${id}`)}
    />
  );
}

export function LatestResult(): ReactElement {
  const { records } = useRecords('lab-results');
  const { trends } = useChosenTrends();
  const latest = readyInOrder(records).at(-1);
  const waiting = records.filter(({ status }) => status !== 'ready' && status !== 'failed').length;
  const openAll = (): void => router.push('/labs');
  return (
    <>
      <SectionLabel
        title="Latest result"
        action={records.length > 0 ? { label: 'All results', onPress: openAll } : undefined}
      />
      <ListGroup>
        {latest && <ResultRow result={latest} />}
        {waiting > 0 && (
          <ListRow
            icon="time-outline"
            tone="info"
            title={`${formatCount(waiting, 'report is', 'reports are')} not ready yet`}
            onPress={openAll}
          />
        )}
        {!latest && waiting === 0 && (
          <ListRow
            icon="flask-outline"
            title="Add a lab report"
            subtitle="Have each value explained, and see its trend"
            onPress={() => router.push('/labs/upload')}
          />
        )}
        {trends.size > 0 && (
          <ListRow icon="analytics-outline" title="All my biomarkers" onPress={openBiomarkers} />
        )}
      </ListGroup>
    </>
  );
}

/** A pinned trend says on its own card what changed, so it is not listed twice. */
export function TrendHighlights(): ReactElement {
  const { trends, unitOf, pinnedKeys } = useChosenTrends();
  const news = useNews();
  const unpinned = news.filter(({ trend }) => !pinnedKeys.includes(trend.key));
  const pinned = pinnedKeys.flatMap((key) => trends.get(key) ?? []);
  const seeAll =
    unpinned.length > MOST_NEWS ? { label: `All ${news.length}`, onPress: openBiomarkers } : undefined;
  return (
    <>
      {unpinned.length > 0 && (
        <>
          <SectionLabel title="What changed" action={seeAll} />
          <ListGroup>
            {unpinned.slice(0, MOST_NEWS).map(({ trend, kind, label }) => (
              <ListRow
                key={trend.key}
                {...NEWS_LOOKS[kind]}
                title={trend.name}
                subtitle={dotted(
                  resultText(showPoint(trend.latest, scaleOfTrend(trend, unitOf(trend)))),
                  label,
                )}
                onPress={() => router.push(`/biomarkers/${trend.key}`)}
              />
            ))}
          </ListGroup>
        </>
      )}
      {pinned.length > 0 && <SectionLabel title="Pinned trends" />}
      {pinned.map((trend) => (
        <BiomarkerRow
          key={trend.key}
          trend={trend}
          unit={unitOf(trend)}
          news={news.find((each) => each.trend === trend)}
        />
      ))}
    </>
  );
}
