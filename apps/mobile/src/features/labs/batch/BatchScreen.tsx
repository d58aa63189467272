import { DISCLAIMER, isBeingRead, type LabResult, resultLabel } from '@steadwell/domain/labs';
import { trendKeyOf } from '@steadwell/domain/trends';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import {
  AbsentRecordScreen,
  Banner,
  Card,
  ListGroup,
  ListRow,
  ProgressBar,
  SectionLabel,
  Text,
} from '@/components';
import { ListScreen } from '@/components/screen/ListScreen';
import { formatCount, formatDate, formatList } from '@/core/format';
import { isPressing, markSeen } from '@/state/labNews';
import { useRecords } from '@/state/records';
import { useUploadQueue } from '@/state/uploads';

import { FlagBadge } from '../FlagBadge';
import { LabEntryRow } from '../LabEntryRow';
import { type LabEntry, useLabEntries } from '../useLabEntries';
import { DoNotWait, useUsualWait } from '../waiting/StatusLine';
import { summariseBatch } from './batchSummary';
import { BatchSummaryCard } from './BatchSummaryCard';

const TRENDS_OFFERED = 5;

function isUnderWay(entry: LabEntry): boolean {
  return 'upload' in entry ? entry.upload.status !== 'failed' : isBeingRead(entry.result.status);
}

function Standing({ entries }: { readonly entries: readonly LabEntry[] }): ReactElement {
  const done = entries.length - entries.filter(isUnderWay).length;
  const usualWait = useUsualWait();
  return (
    <>
      <Card role="status">
        <Text variant="heading" role="heading">
          {done < entries.length ? `${done} of ${entries.length} read` : 'With a specialist'}
        </Text>
        {done < entries.length && <ProgressBar value={done / entries.length} label="Reports read" />}
        <Text color="textSecondary">
          {`A specialist checks these together. ${usualWait}We tell you on Today and by e-mail when they are ready.`}
        </Text>
      </Card>
      <DoNotWait />
    </>
  );
}

function Outcome({ ready }: { readonly ready: readonly LabResult[] }): ReactElement {
  const reviewers = [...new Set(ready.flatMap(({ reviewerName }) => reviewerName ?? []))];
  return (
    <>
      <BatchSummaryCard reports={ready} onOpen={(id) => router.push(`/labs/${id}`)} />
      <Text variant="caption">{`Reviewed by ${formatList(reviewers) || 'a specialist'}. ${DISCLAIMER}.`}</Text>
      <SectionLabel
        title="Trends"
        action={{ label: 'All trends', onPress: () => router.push('/biomarkers') }}
      />
      <ListGroup>
        {summariseBatch(ready)
          .newest.slice(0, TRENDS_OFFERED)
          .map(({ row, report }) => (
            <ListRow
              key={row.id}
              title={row.name}
              subtitle={`${resultLabel(row)} on ${formatDate(report.sampleDate)}`}
              trailing={<FlagBadge row={row} />}
              onPress={() => router.push(`/biomarkers/${trendKeyOf(row)}`)}
            />
          ))}
      </ListGroup>
    </>
  );
}

/** The reports that were sent together: how each is getting on, and then one summary of all. */
export function BatchScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { entries, isLoading } = useLabEntries({ batchId: id });
  const { records } = useRecords('lab-results');
  const ready = useMemo(
    () => records.filter(({ batchId, status }) => batchId === id && status === 'ready'),
    [records, id],
  );
  // The store of uploads forgets which batch one was in once it is through.
  const [sentIds] = useState(() =>
    useUploadQueue
      .getState()
      .uploads.filter(({ labRequest }) => labRequest?.batchId === id)
      .map((upload) => upload.id),
  );
  const repeatCount = useUploadQueue(
    ({ outcomes }) => sentIds.filter((sent) => outcomes[sent]?.alreadyUploaded).length,
  );
  // A pressing result has its own warning signs, and a message its own screen. Those stay news until opened.
  useFocusEffect(
    useCallback(
      () =>
        markSeen(ready.filter((result) => !isPressing(result) && result.thread?.at(-1)?.from !== 'reviewer')),
      [ready],
    ),
  );

  if (entries.length + repeatCount === 0)
    return <AbsentRecordScreen title="Upload" backTo="/labs" isLoading={isLoading} />;
  const isWaiting = entries.some(
    (entry) => isUnderWay(entry) || ('result' in entry && entry.result.status === 'in_review'),
  );
  return (
    <ListScreen
      title="Your reports"
      backTo="/labs"
      header={
        <>
          {ready.length > 0 && <Outcome ready={ready} />}
          {isWaiting && <Standing entries={entries} />}
          {repeatCount > 0 && (
            <Banner
              icon="copy"
              message={`You had already uploaded ${repeatCount} of these, so ${repeatCount === 1 ? 'it is' : 'they are'} in Lab results as before.`}
            />
          )}
          {entries.length > 0 && <SectionLabel title={formatCount(entries.length, 'report')} />}
        </>
      }
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={(entry) => <LabEntryRow card entry={entry} />}
    />
  );
}
