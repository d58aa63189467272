import type { LabResult } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';

import { IconButton } from '@/components';
import { usePlanClock } from '@/hooks/usePlanClock';
import { useTrends } from '@/state/trends';

import { printContext } from './printedPage';
import { resultReport } from './resultReport';
import { useSharePdf } from './useSharePdf';

export function ShareResultButton({ result }: { readonly result: LabResult }): ReactElement {
  const [{ trends }, clock, { share, isBusy }] = [useTrends(), usePlanClock(), useSharePdf()];
  const name = `Lab result ${result.sampleDate}.pdf`;
  return (
    <IconButton
      icon="share-outline"
      label="Share this result"
      disabled={isBusy}
      onPress={() => share(() => ({ name, html: resultReport(result, trends, printContext([], clock)) }))}
    />
  );
}
