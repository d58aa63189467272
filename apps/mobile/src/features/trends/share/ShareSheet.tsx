import { resultsBundle } from '@steadwell/domain/exports';
import { trendSections } from '@steadwell/domain/trends';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Banner, Button, ListGroup, ListRow, MultiChipGroup, SectionLabel, Sheet } from '@/components';
import { describeError } from '@/core/errors';
import { formatCount } from '@/core/format';
import { printContext } from '@/features/reports';
import { useToday } from '@/hooks/useClock';
import { sharePdf, shareText } from '@/services/files/share';
import { usePlanHistory } from '@/state/plan';
import { healthProfile } from '@/state/profile';
import { useRecords } from '@/state/records';
import { useSession } from '@/state/session';
import { useTrends } from '@/state/trends';

import { trendView, useViewContext } from '../trendView';
import { useChosenTrends } from '../useChosenTrends';
import { resultsCsv } from './resultsCsv';
import { trendsReport } from './trendsReport';

type Share = (work: () => Promise<void>) => void;

function ExportRows({ share }: { readonly share: Share }): ReactElement | null {
  const results = useRecords('lab-results').records;
  const { points } = useTrends();
  const id = useSession((session) => session.profile?.id);
  const name = `Lab results ${useToday()}`;
  if (!id) return null;

  const asCsv = (): Promise<void> =>
    shareText({ name: `${name}.csv`, mime: 'text/csv', text: resultsCsv(points) });
  const asFhir = (): Promise<void> =>
    shareText({
      name: `${name}.fhir.json`,
      mime: 'application/json',
      text: resultsBundle(points, results, { ...healthProfile(), id }, new Date()),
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
  const { trends, pinnedKeys } = useChosenTrends();
  const context = useViewContext();
  const hasHistory = usePlanHistory({}) && context.hasHomeSeries;
  const today = useToday();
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
    const views = chosen.map((trend) => trendView(trend, context));
    return sharePdf({
      name: `Biomarker trends ${today}.pdf`,
      html: trendsReport(views, printContext(context.plan, context.clock)),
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
        busy={!hasHistory || isPending}
        onPress={() => share(asPdf)}
      />
    </>
  );
  return (
    <Sheet visible title="Take it to the doctor" onClose={onClose} footer={footer}>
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
      <SectionLabel title="For other software" />
      <ExportRows share={share} />
    </Sheet>
  );
}
