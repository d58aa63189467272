import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState, ListGroup, ListRow, SectionLabel, SkeletonList } from '@/components';
import { ListScreen } from '@/components/screen/ListScreen';
import { OtherWaysIn } from '@/features/ownValues';
import { useRecords } from '@/state/records';
import { runSync } from '@/state/sync';

import { LabEntryRow } from './LabEntryRow';
import { useLabEntries } from './useLabEntries';

const UPLOAD = { label: 'Upload a report', onPress: (): void => router.push('/labs/upload') };

export function LabsScreen(): ReactElement {
  const { entries, isLoading } = useLabEntries();
  const refresh = useMutation({ mutationFn: () => runSync() });
  const hasOwn = useRecords('own-values').records.length + useRecords('imports').records.length > 0;
  const hasTrends = hasOwn || entries.some((entry) => 'result' in entry && entry.result.status === 'ready');
  return (
    <ListScreen
      title="Lab results"
      backTo="/records"
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      header={
        (hasOwn || entries.length > 0) && (
          <>
            <ListGroup>
              {hasTrends && (
                <ListRow
                  icon="analytics-outline"
                  title="All my biomarkers"
                  subtitle="See how each value changes over time"
                  onPress={() => router.push('/biomarkers')}
                />
              )}
              <ListRow
                icon="create-outline"
                title="Entered by you"
                subtitle="Type a result, or import a spreadsheet"
                onPress={() => router.push('/values')}
              />
            </ListGroup>
            <SectionLabel title="Reports, by sample date" />
          </>
        )
      }
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={(entry) => <LabEntryRow card entry={entry} />}
      empty={
        isLoading ? (
          <SkeletonList />
        ) : (
          <EmptyState
            icon="flask-outline"
            title={hasOwn ? 'No reports yet' : 'No lab results yet'}
            message="Upload a PDF or a photo of a lab report. You get every value explained in plain words, checked by a specialist."
            action={UPLOAD}
          >
            <OtherWaysIn />
          </EmptyState>
        )
      }
      footer={entries.length > 0 && <Button {...UPLOAD} icon="add" />}
    />
  );
}
