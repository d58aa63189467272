import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components';
import { formatCount } from '@/core/format';
import { useLosses } from '@/state/restoredFiles';
import { useSyncStatus } from '@/state/sync';

import { ClashBanners } from './ClashBanners';
import { LossBanner } from './LossBanner';
import { RejectedSheet } from './RejectedSheet';

const CLOCK_WARNING_MS = 5 * 60_000;

const STORAGE_PROBLEMS = {
  saveFailed: {
    title: 'Your last change was not saved',
    message: 'This device may be full. Free some space, then make the change again.',
  },
  loadFailed: {
    title: 'Some of your data could not be opened',
    message: 'Nothing was changed. Close Steadwell and open it again.',
  },
  unreadable: {
    title: 'Some data on this device was damaged',
    message: 'Whatever had been synced comes back by itself. Check your latest changes.',
  },
} as const;

function StorageBanner(): ReactElement | null {
  const problem = useSyncStatus(({ storageProblem }) => storageProblem);
  if (problem === null) return null;
  const dismiss = (): void => useSyncStatus.setState({ storageProblem: null });
  return <Banner tone="error" {...STORAGE_PROBLEMS[problem]} onDismiss={dismiss} />;
}

function ClockBanner(): ReactElement | null {
  const [isDismissed, setDismissed] = useState(false);
  const offsetMs = useSyncStatus(({ clockOffsetMs }) => clockOffsetMs);
  if (isDismissed || Math.abs(offsetMs) < CLOCK_WARNING_MS) return null;
  const error = `${formatDistanceStrict(0, offsetMs)} ${offsetMs > 0 ? 'fast' : 'slow'}`;
  return (
    <Banner
      tone="caution"
      icon="time-outline"
      title={`This device’s clock is ${error}`}
      message="Reminders follow it. Set the date and time to automatic in the device’s settings."
      onDismiss={() => setDismissed(true)}
    />
  );
}

function RejectedBanner({ count }: { count: number }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Banner
        tone="caution"
        title={`The server refused ${formatCount(count, 'change')}`}
        message="What you entered is safe on this device."
        action={{ label: 'See why', onPress: () => setOpen(true) }}
      />
      <RejectedSheet visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}

export function SyncBanners(): ReactElement {
  const rejectedCount = useSyncStatus(({ rejected }) => rejected.length);
  const hasLosses = useLosses(({ documentIds, labResultCount }) => documentIds.length + labResultCount > 0);
  return (
    <>
      <StorageBanner />
      {hasLosses && <LossBanner />}
      <ClockBanner />
      <ClashBanners />
      {rejectedCount > 0 && <RejectedBanner count={rejectedCount} />}
    </>
  );
}
