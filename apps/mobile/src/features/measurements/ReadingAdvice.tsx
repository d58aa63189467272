import { type Advised, readingText } from '@steadwell/domain/measurements';
import type { ReactElement } from 'react';

import { Banner } from '@/components';

export function ReadingAdvice({ advised }: { readonly advised: readonly Advised[] }): ReactElement[] {
  return advised.map(({ reading, label, urgent, advice }) => (
    <Banner
      key={reading.metric}
      tone={urgent ? 'error' : 'caution'}
      title={`${readingText(reading)} is ${label.toLowerCase()}`}
      message={advice}
    />
  ));
}
