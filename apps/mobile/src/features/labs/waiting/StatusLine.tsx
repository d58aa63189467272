import { type LabResult, type LabStatus, STATUS_LABELS } from '@steadwell/domain/labs';
import { HOUR_MS, MINUTE_MS } from '@steadwell/domain/time';
import { useQuery } from '@tanstack/react-query';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Card, corners, Icon, space, Text, themedStyles } from '@/components';
import { labsApi } from '@/services/api/labsApi';

const DOT_SIZE = 24;

const STEPS: readonly { readonly status: LabStatus; readonly detail: string }[] = [
  { status: 'pending', detail: 'Your file waits for its turn.' },
  { status: 'processing', detail: 'We read the values from your report.' },
  { status: 'in_review', detail: 'A specialist checks each value and its explanation.' },
  { status: 'ready', detail: 'We tell you on Today and by e-mail. You can close the app.' },
];

/** A sentence with a space after it, or nothing while the clinic has too few reviews to tell. */
export function useUsualWait(): string {
  const { data } = useQuery({
    queryKey: ['lab-waiting-time'],
    queryFn: labsApi.waitingTime,
    staleTime: HOUR_MS,
  });
  const minutes = data?.usualMinutes;
  return minutes
    ? `A review here usually takes about ${formatDistanceStrict(0, minutes * MINUTE_MS, { roundingMethod: 'ceil' })}. `
    : '';
}

interface StatusLineProps extends Pick<LabResult, 'progress'> {
  /** Null while the file has not reached the server, and all steps lie ahead. */
  readonly status: LabStatus | null;
}

export function StatusLine({ status, progress }: StatusLineProps): ReactElement {
  const styles = useStyles();
  const extras: Partial<Record<LabStatus, string>> = {
    processing: progress && progress.pageCount > 1 ? `Page ${progress.page} of ${progress.pageCount}.` : '',
    in_review: useUsualWait(),
  };
  const current = STEPS.findIndex((step) => step.status === status);
  return (
    <Card role="list" aria-label="Status" style={styles.card}>
      {STEPS.map((step, index) => {
        const [isDone, isCurrent, isLast] = [index < current, index === current, index === STEPS.length - 1];
        const standing = isDone ? 'done' : 'to come';
        const detail = `${step.detail} ${extras[step.status] ?? ''}`.trim();
        const label = `${STATUS_LABELS[step.status]}: ${isCurrent ? 'now' : standing}. ${detail}`;
        return (
          <View key={step.status} accessible role="listitem" aria-label={label} style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.dot, isDone && styles.doneDot, isCurrent && styles.currentDot]}>
                {isDone && <Icon name="checkmark" size={16} color="onAction" />}
              </View>
              {!isLast && <View style={[styles.link, isDone && styles.doneLink]} />}
            </View>
            <View style={[styles.words, !isLast && styles.spaced]}>
              <Text
                weight={isCurrent ? 'extrabold' : 'semibold'}
                color={isCurrent ? 'action' : 'textSecondary'}
              >
                {STATUS_LABELS[step.status]}
              </Text>
              {!isDone && (
                <Text variant="label" weight="regular" color={isCurrent ? 'text' : 'textSecondary'}>
                  {detail}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

export function DoNotWait(): ReactElement {
  return (
    <Banner
      icon="medkit"
      title="Feeling unwell? Don’t wait"
      message="Contact your doctor without waiting for this result. In an emergency, call emergency services."
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: corners.round,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  doneDot: { borderColor: colors.good, backgroundColor: colors.good },
  currentDot: { borderWidth: 7, borderColor: colors.action },
  link: { flex: 1, width: 2, backgroundColor: colors.outline },
  doneLink: { backgroundColor: colors.good },
  words: { flex: 1 },
  spaced: { paddingBottom: 20 },
}));
