import { failureCause, type Review } from '@steadwell/domain/labs';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Banner, ErrorState, Screen, SkeletonList } from '@/components';
import { describeError } from '@/core/errors';
import { goBack } from '@/core/navigation';
import { useIsWide } from '@/hooks/useIsWide';

import { DecisionButtons } from './desk/DecisionButtons';
import { DeskContext, type OpenSheet, useDesk, useNewDesk } from './desk/deskContext';
import { ThreadCard } from './desk/ThreadCard';
import { useDecision } from './desk/useDecision';
import { PhoneDesk } from './phone/PhoneDesk';
import { DeskSheets } from './sheets/DeskSheets';
import { type NextWork, useNextWork } from './useNextWork';
import { reviewQuery } from './useReview';
import { WideDesk } from './wide/WideDesk';

const BACK_TO_QUEUE: NextWork = { hasNext: false, isAtHand: false, goOn: () => goBack('/review') };

/** A result that is being read, or was sent back. Its patient can still write. */
function WithoutDraft(next: NextWork): ReactElement {
  const { goOn } = next;
  const { error, work } = useDesk().review;
  const decision = useDecision(next);
  return (
    <Screen
      title="Report"
      backTo="/review"
      footer={work && <DecisionButtons decision={decision} onShowHindrance={goOn} />}
    >
      <Banner
        icon="document-outline"
        title="Nothing to approve here"
        message={error === null ? 'This report is still being read.' : failureCause(error)}
        action={work ? undefined : { label: 'Go on', onPress: goOn }}
      />
      <ThreadCard />
    </Screen>
  );
}

function OpenReport({ review, next }: { readonly review: Review; readonly next: NextWork }): ReactElement {
  const [sheet, openSheet] = useState<OpenSheet | null>(null);
  const desk = useNewDesk(review, sheet, openSheet);
  const WithDraft = useIsWide() ? WideDesk : PhoneDesk;
  const Layout = review.status === 'in_review' || review.status === 'ready' ? WithDraft : WithoutDraft;
  return (
    <DeskContext value={desk}>
      <Layout {...next} />
      <DeskSheets onDone={next.goOn} />
    </DeskContext>
  );
}

function Report({ id, next }: { readonly id: string; readonly next: NextWork }): ReactElement {
  const { data: review, error, refetch } = useQuery(reviewQuery(id));
  if (review) return <OpenReport key={id} review={review} next={next} />;
  return (
    <Screen title="Report" backTo="/review">
      {error ? (
        <ErrorState message={describeError(error)} onRetry={() => refetch()} />
      ) : (
        <SkeletonList rows={6} />
      )}
    </Screen>
  );
}

/** On a wide screen one report leads to the next. */
function Reports({ id }: { readonly id: string }): ReactElement {
  return <Report id={id} next={useNextWork(id)} />;
}

export function ReviewScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useIsWide() ? <Reports id={id} /> : <Report id={id} next={BACK_TO_QUEUE} />;
}
