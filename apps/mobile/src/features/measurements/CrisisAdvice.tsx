import { PRESSURE_CRISIS_ADVICE, readingText } from '@steadwell/domain/measurements';
import type { Reading } from '@steadwell/domain/records';
import type { ReactElement } from 'react';

import { Banner } from '@/components';

export function CrisisAdvice({ reading }: { readonly reading: Reading }): ReactElement {
  return (
    <Banner tone="error" title={`${readingText(reading)} is very high`} message={PRESSURE_CRISIS_ADVICE} />
  );
}
