import { type LabResult, STATUS_LABELS } from '@steadwell/domain/labs';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '@/components';
import { formatDate } from '@/core/format';
import { useCurrentMinute } from '@/hooks/useClock';
import { markSeen, useLabNews } from '@/state/labNews';
import { useStatusPolling } from '@/state/labResults';
import { useRecords } from '@/state/records';

function isCritical({ biomarkers = [] }: LabResult): boolean {
  return biomarkers.some((row) => row.critical);
}

function noticeOf(result: LabResult): ComponentProps<typeof Banner> {
  const report = `your report of ${formatDate(result.sampleDate)}`;
  if (isCritical(result)) {
    return {
      tone: 'error',
      title: 'Contact a clinician now',
      message: `There is a critical value in ${report}.`,
    };
  }
  const dismissible = { icon: 'flask', onDismiss: (): void => markSeen([result]) } as const;
  if (result.status === 'failed') {
    return {
      ...dismissible,
      tone: 'caution',
      title: STATUS_LABELS.failed,
      message: `See what to do with ${report}.`,
    };
  }
  return result.amendedAt === undefined
    ? { ...dismissible, title: 'Your lab result is ready', message: `A specialist has reviewed ${report}.` }
    : { ...dismissible, title: 'A lab result was amended', message: `A specialist has corrected ${report}.` };
}

/** One notice for all news. A critical value outranks the rest, and stays until its result is opened. */
export function ReadyNotice(): ReactElement | null {
  const news = useLabNews(useCurrentMinute());
  useStatusPolling(useRecords('lab-results').records);

  const single = news.length === 1 ? news[0] : news.find(isCritical);
  if (single) {
    return (
      <Banner
        {...noticeOf(single)}
        action={{ label: 'Open result', onPress: () => router.push(`/labs/${single.id}`) }}
      />
    );
  }
  if (news.length === 0) return null;
  const areAllReady = news.every((result) => result.status === 'ready');
  return (
    <Banner
      icon="flask"
      message={`${news.length} lab results ${areAllReady ? 'are ready' : 'have news'}.`}
      action={{ label: 'Open lab results', onPress: () => router.push('/labs') }}
      onDismiss={() => markSeen(news)}
    />
  );
}
