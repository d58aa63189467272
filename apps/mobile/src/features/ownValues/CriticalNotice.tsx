import { flagLabel, resultLabel } from '@steadwell/domain/labs';
import { CONTACT_A_DOCTOR, needsDoctor, type OwnValue } from '@steadwell/domain/trends';
import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { formatCount, formatDate } from '@/core/format';
import { useToday } from '@/hooks/useClock';

const MOST_NAMED = 3;

export function criticalMessage(values: readonly OwnValue[]): string {
  const named = [...values]
    .sort((a, b) => b.sampleDate.localeCompare(a.sampleDate))
    .slice(0, MOST_NAMED)
    .map(
      ({ biomarker: row, sampleDate }) =>
        `${row.name} of ${resultLabel(row)} on ${formatDate(sampleDate)} is ${flagLabel(row).toLowerCase()}.`,
    );
  const others = values.length - named.length;
  const more =
    others > 0 ? [`${formatCount(others, 'more value is', 'more values are')} past a critical limit.`] : [];
  return [...named, ...more, CONTACT_A_DOCTOR].join(' ');
}

/** Speaks up about those of the patient's own values that are recent and past a critical limit. */
export function CriticalNotice({ values }: { readonly values: readonly OwnValue[] }): ReactElement | null {
  const today = useToday();
  const critical = values.filter((value) => needsDoctor(value, today));
  if (critical.length === 0) return null;
  return <Banner tone="error" title="Contact a doctor" message={criticalMessage(critical)} />;
}
