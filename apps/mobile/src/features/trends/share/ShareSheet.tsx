import { resultsBundle } from '@steadwell/domain/exports';
import { laneCourses, trendSections } from '@steadwell/domain/trends';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Banner, Button, ListGroup, ListRow, MultiChipGroup, SectionLabel, Sheet } from '@/components';
import { describeError } from '@/core/errors';
import { formatCount } from '@/core/format';
import { useToday } from '@/hooks/useClock';
import { usePlanClock } from '@/hooks/usePlanClock';
import { sharePdf, shareText } from '@/services/files/share';
import { usePlan } from '@/state/plan';
import { useRecords } from '@/state/records';
import { useSession } from '@/state/session';

import { trendView } from '../trendView';
import { useChosenTrends } from '../useChosenTrends';
import { resultsCsv } from './resultsCsv';
import { trendsReport } from './trendsReport';

type Share = (work: () => Promise<void>) => void;

function ExportRows({ share }: { readonly share: Share }): ReactElement | null {
  const results = useRecords('lab-results').records;
  const profile = useSession((session) => session.profile);
  const name = `Lab results ${useToday()}`;
  if (!profile) return null;

  const asCsv = (): Promise<void> =>
    shareText({ name: `${name}.csv`, mime: 'text/csv', text: resultsCsv(results) });
  const asFhir = (): Promise<void> =>
    shareText({
      name: `${name}.fhir.json`,
      mime: 'application/json',
      text: resultsBundle(results, profile, new Date()),
    });
  return (
    <ListGroup>
      <ListRow
        icon="grid-outline"
        title="Export CSV"
        subtitle="All results, for a spreadsheet"
        onPress={() => share(asCsv)}
      />
      <ListRow
        icon="code-slash-outline"
        title="Export FHIR R4"
        subtitle="All results, for a clinic’s system"
        onPress={() => share(asFhir)}
      />
    </ListGroup>
  );
}

interface ShareSheetProps {
  readonly initialKeys: readonly string[];
  readonly onClose: () => void;
}

export function ShareSheet({ initialKeys, onClose }: ShareSheetProps): ReactElement {
  const { trends, choices, pinnedKeys } = useChosenTrends();
  const { plan, loaded } = usePlan();
  const profile = useSession((session) => session.profile);
  const [today, clock] = [useToday(), usePlanClock()];
  const [keys, setKeys] = useState(initialKeys);
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (work: () => Promise<void>) => work(),
  });

  const all = trendSections([...trends.values()], pinnedKeys).flatMap((section) => section.trends);
  const chosen = all.filter(({ key }) => keys.includes(key));
  const hasAll = chosen.length === all.length;
  const share: Share = (work) => {
    if (!isPending) mutate(work);
  };
  const asPdf = (): Promise<void> => {
    const courses = laneCourses(plan, clock);
    const views = chosen.map((trend) => trendView(trend, choices[trend.key], courses, clock));
    return sharePdf({
      name: `Biomarker trends ${today}.pdf`,
      html: trendsReport(views, { profile, plan, clock }),
    });
  };

  const footer = (
    <>
      {error && <Banner tone="error" message={describeError(error)} />}
      <Button
        icon="document-text-outline"
        label={
          chosen.length > 0
            ? `Share PDF of ${formatCount(chosen.length, 'trend')}`
            : 'Choose trends for a PDF'
        }
        disabled={chosen.length === 0}
        busy={!loaded || isPending}
        onPress={() => share(asPdf)}
      />
    </>
  );
  return (
    <Sheet visible title="Take it to the doctor" onClose={onClose} footer={footer}>
      <ExportRows share={share} />
      <SectionLabel
        title="Trends for the PDF"
        action={{
          label: hasAll ? 'Clear' : 'Select all',
          onPress: () => setKeys(hasAll ? [] : [...trends.keys()]),
        }}
      />
      <MultiChipGroup
        label="Trends for the PDF"
        options={all.map(({ key, name }) => ({ value: key, label: name }))}
        value={keys}
        onChange={setKeys}
      />
    </Sheet>
  );
}
