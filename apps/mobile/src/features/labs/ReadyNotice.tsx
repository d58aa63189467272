import { type LabResult, STATUS_LABELS } from '@steadwell/domain/labs';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '@/components';
import { formatDate } from '@/core/format';
import { useCurrentMinute } from '@/hooks/useClock';
import { isPressing, markSeen, newsOf, useLabNews, useOpeningReceipts } from '@/state/labNews';
import { useStatusPolling } from '@/state/labResults';
import { useRecords } from '@/state/records';

function noticeOf(result: LabResult): ComponentProps<typeof Banner> {
  const report = result.undated
    ? 'a report that you sent'
    : `your report of ${formatDate(result.sampleDate)}`;
  if (isPressing(result) && (result.awaitsOpening || newsOf(result)?.kind !== 'message')) {
    return {
      tone: 'error',
      title: result.urgency === 'today' ? 'Contact a clinician today' : 'Get medical help now',
      message: `A result in ${report} can’t wait.`,
    };
  }
  const reviewer = result.reviewerName ?? 'A specialist';
  const notices = {
    ready: { title: 'Your lab result is ready', message: `${reviewer} has reviewed ${report}.` },
    amended: { title: 'A lab result was amended', message: `${reviewer} has corrected ${report}.` },
    failed: {
      tone: 'caution',
      title: result.sentBack ? 'Please send another file' : STATUS_LABELS.failed,
      message: `See what to do with ${report}.`,
    },
    message: { title: 'A message from your specialist', message: `It is about ${report}.` },
    incomplete: {
      tone: 'caution',
      title: result.undated ? 'When was the sample taken?' : 'A page could not be read',
      message: `You can help with ${report}.`,
    },
  } as const;
  return { icon: 'flask', onDismiss: () => markSeen([result]), ...notices[newsOf(result)?.kind ?? 'ready'] };
}

/** One notice for all news. A pressing result outranks the rest, and stays until it is opened. */
export function ReadyNotice(): ReactElement | null {
  const news = useLabNews(useCurrentMinute());
  useStatusPolling(useRecords('lab-results').records);
  useOpeningReceipts();

  const pressing = news.find(({ urgency }) => urgency === 'emergency') ?? news.find(isPressing);
  const single = news.length === 1 ? news[0] : pressing;
  if (single)
    return (
      <Banner
        {...noticeOf(single)}
        action={{ label: 'Open result', onPress: () => router.push(`/labs/${single.id}`) }}
      />
    );
  if (news.length === 0) return null;

  const areAllReady = news.every((result) => newsOf(result)?.kind === 'ready');
  const [batchId, ...otherBatches] = new Set(news.map((result) => result.batchId));
  return (
    <Banner
      icon="flask"
      message={`${news.length} lab results ${areAllReady ? 'are ready' : 'have updates'}.`}
      action={{
        label: 'Open lab results',
        onPress: () => router.push(batchId && otherBatches.length === 0 ? `/labs/batch/${batchId}` : '/labs'),
      }}
      onDismiss={() => markSeen(news)}
    />
  );
}
