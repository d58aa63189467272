import type { Review } from '@steadwell/domain/labs';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Banner, showFailure } from '@/components';
import { formatDate, formatDateTime } from '@/core/format';

import { reviewQuery } from '../useReview';
import { useDesk } from './deskContext';
import { hasMovedOn, usePresence } from './usePresence';

export function dateMismatch({ printedDate, sampleDate }: Review): string | null {
  if (printedDate === null || printedDate === sampleDate) return null;
  return `The report prints ${formatDate(printedDate)}, but the sample date was entered as ${formatDate(sampleDate)}.`;
}

export function DateMismatch(): ReactElement | null {
  const { review, change } = useDesk();
  const message = dateMismatch(review);
  if (message === null) return null;
  const onPress = (): void => change({ sampleDate: review.printedDate ?? undefined });
  return (
    <Banner
      tone="caution"
      icon="calendar"
      message={message}
      action={{ label: 'Use the printed date', onPress }}
    />
  );
}

function Colleagues(): ReactElement {
  const { review, saveState } = useDesk();
  const client = useQueryClient();
  const presence = usePresence(review);
  const { openedBy } = presence ?? review;
  const reload = (): Promise<void> => client.invalidateQueries({ queryKey: reviewQuery(review.id).queryKey });
  return (
    <>
      {openedBy !== null && <Banner icon="person" message={`${openedBy} has this report open too.`} />}
      {presence && saveState !== 'saving' && hasMovedOn(review, presence) && (
        <Banner
          tone="caution"
          message="This report has changed since you opened it."
          action={{ label: 'Load the new version', onPress: reload }}
        />
      )}
    </>
  );
}

function Unopened({ review: { shared } }: { readonly review: Review }): ReactElement {
  const phone = shared?.phone;
  const call = (): Promise<unknown> =>
    Linking.openURL(`tel:${phone?.replace(/[^\d+]/g, '')}`).catch(showFailure);
  return (
    <Banner
      tone="error"
      icon="call"
      title="The patient has not opened this urgent result"
      message={`They are reminded by e-mail until they do.${phone ? '' : ' They have shared no phone number.'}`}
      action={phone ? { label: `Call ${phone}`, onPress: call } : undefined}
    />
  );
}

function Release({ review }: { readonly review: Review }): ReactElement | null {
  const { status, amending, amendments, reviewerName, patientOpenedAt } = review;
  if (status !== 'ready') return null;
  if (amending) {
    const told = amendments.length > 0 ? ` They will be told: ${amendments.join(' ')}` : '';
    const message = `The patient keeps the earlier version until you approve.${told}`;
    return <Banner icon="create" title="Amendment in progress" message={message} />;
  }
  const opening = patientOpenedAt
    ? `The patient opened it on ${formatDateTime(patientOpenedAt)}.`
    : 'The patient has this version.';
  return (
    <Banner
      tone="good"
      title={reviewerName ? `Approved by ${reviewerName}` : 'Approved'}
      message={`${opening} Edit anything to start an amendment.`}
    />
  );
}

/** What a reviewer should know, and needn't answer. */
export function Notices(): ReactElement {
  const { review } = useDesk();
  return (
    <>
      <Colleagues />
      {review.awaitsOpening && <Unopened review={review} />}
      {review.rechecks.map((recheck) => (
        <Banner key={recheck} tone="caution" title="An earlier result has changed" message={recheck} />
      ))}
      <Release review={review} />
      {review.status === 'in_review' &&
        review.sendBacks.map(({ at, reviewerName, reason }) => (
          <Banner
            key={at}
            tone="caution"
            icon="return-up-back"
            message={`${reviewerName} sent back a file of this patient’s on ${formatDateTime(at)}: “${reason}”`}
          />
        ))}
      <DateMismatch />
    </>
  );
}
