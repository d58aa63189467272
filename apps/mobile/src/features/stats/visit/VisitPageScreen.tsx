import { addDays, comingVisits } from '@steadwell/domain/plan';
import { type CalendarDate, conditionNames, type HealthProfile } from '@steadwell/domain/records';
import { lastVisitDate, suggestedQuestions } from '@steadwell/domain/stats';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { Banner, Button, Card, ListGroup, ListRow, Screen, SkeletonList, SwitchRow } from '@/components';
import { DateInput } from '@/components/form';
import { dotted, formatDate, formatList } from '@/core/format';
import { useSharePdf } from '@/features/reports';
import { useChosenTrends, useHomeContext, useViewContext, type ViewContext } from '@/features/trends';
import { useToday } from '@/hooks/useClock';
import { usePlanHistory } from '@/state/plan';
import { useRecords } from '@/state/records';

import { useQuestions } from './useQuestions';
import { visitPage, type VisitRecords } from './visitPage';
import { VisitQuestions } from './VisitQuestions';

const FRAME = { kind: 'editor', title: 'Prepare for a visit', backTo: '/stats' } as const;
const WITHOUT_A_VISIT_DAYS = 90;
const EARLIEST_DATE = '2000-01-01';

function ProfileRow({ profile }: { readonly profile: HealthProfile }): ReactElement {
  const { name, birthDate, allergies } = profile;
  const facts = { name, 'birth date': birthDate, allergies, conditions: conditionNames(profile).join() };
  const missing = Object.entries(facts).flatMap(([fact, value]) => (value ? [] : fact));
  return (
    <ListRow
      icon="person-outline"
      title={name || 'Your details'}
      subtitle={dotted(
        allergies && `Allergies: ${allergies}`,
        missing.length > 0 && `Not recorded: ${formatList(missing)}`,
      )}
      maxLines={3}
      onPress={() => router.push('/profile/edit')}
    />
  );
}

function VisitForm({ records }: { readonly records: VisitRecords }): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  const { plan, profile, clock } = records.view;
  const [today, questions, { share, isBusy }] = [useToday(), useQuestions(), useSharePdf()];
  const results = useRecords('lab-results').records;
  const [lastVisit] = useState(() => lastVisitDate(plan, clock));
  const [since, setSince] = useState<CalendarDate>(lastVisit ?? addDays(today, -WITHOUT_A_VISIT_DAYS));
  const [withDetails, setWithDetails] = useState(false);
  // The details chart each test since its first result.
  const hasHistory = usePlanHistory({ from: withDetails ? undefined : since }, plan);

  const visit = comingVisits(plan, clock).find(({ item }) => item.id === itemId);
  const occasion = visit ? `${visit.item.title}, ${formatDate(visit.day)}` : null;
  const page = useMemo(
    () => visitPage({ occasion, since, withDetails, questions: questions.saved }, records),
    [occasion, since, withDetails, questions.saved, records],
  );
  const sharePage = (): void => {
    questions.keepTyped();
    share(() => ({
      name: `Visit summary ${today}.pdf`,
      html: visitPage({ occasion, since, withDetails, questions: questions.all }, records).document(),
    }));
  };

  return (
    <Screen
      {...FRAME}
      subtitle={occasion ?? undefined}
      footer={
        <Button
          icon="share-outline"
          label="Share the page"
          busy={isBusy || !hasHistory}
          onPress={sharePage}
        />
      }
    >
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          title={page.pages > 1 ? `Your medicines need ${page.pages} pages` : 'One page for your doctor'}
          subtitle={page.contents}
        />
        <ProfileRow profile={profile} />
      </ListGroup>
      <DateInput
        label="Since"
        hint={since === lastVisit ? 'The last visit in your plan' : 'The first day that the page covers'}
        value={since}
        min={EARLIEST_DATE}
        max={today}
        onChange={(date) => date && date >= EARLIEST_DATE && date <= today && setSince(date)}
      />
      <VisitQuestions questions={questions} suggested={suggestedQuestions(results, since)} />
      {page.leftOut !== '' && !withDetails && (
        <Banner title="Not everything fits" message={`Left out: ${page.leftOut}.`} />
      )}
      <Card>
        <SwitchRow
          label="Add the details"
          hint="Full charts, the readings and whatever didn’t fit, on further pages"
          value={withDetails}
          onChange={setWithDetails}
        />
      </Card>
    </Screen>
  );
}

/** Reads back to the last visit, and further while that turns out to have been skipped. Once true it stays so. */
function useLastVisitRead({ plan, clock }: ViewContext): boolean {
  const usual = addDays(useToday(), -WITHOUT_A_VISIT_DAYS);
  const lastVisit = lastVisitDate(plan, clock) ?? usual;
  const isRead = usePlanHistory({ from: lastVisit < usual ? lastVisit : usual }, plan);
  const [wasRead, setWasRead] = useState(isRead);
  if (isRead && !wasRead) setWasRead(true);
  return wasRead;
}

export function VisitPageScreen(): ReactElement {
  const [{ trends, loaded }, view, home] = [useChosenTrends(), useViewContext(), useHomeContext()];
  const hasNotes = useRecords('notes').loaded;
  const hasLastVisit = useLastVisitRead(view);
  const records = useMemo(() => ({ trends: [...trends.values()], view, home }), [trends, view, home]);
  if (loaded && view.hasHomeSeries && hasNotes && hasLastVisit) return <VisitForm records={records} />;
  return (
    <Screen {...FRAME}>
      <SkeletonList />
    </Screen>
  );
}
