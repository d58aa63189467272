import { type Concern, RECENT_DAYS } from '@steadwell/domain/health';
import { flagLabel, resultLabel } from '@steadwell/domain/labs';
import { readingText } from '@steadwell/domain/measurements';
import { changeAt } from '@steadwell/domain/trends';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type IconName, ListRow } from '@/components';
import { dotted, formatCount, formatDate, formatDateTime } from '@/core/format';

interface ConcernView {
  readonly icon: IconName;
  readonly title: string;
  readonly subtitle: string;
  readonly source: string;
}

function viewOf(concern: Concern): ConcernView {
  switch (concern.kind) {
    case 'biomarker': {
      const { key, name, latest } = concern.trend;
      return {
        icon: 'flask-outline',
        title: `${name} is ${flagLabel(latest.biomarker).toLowerCase()}`,
        subtitle: dotted(
          `${resultLabel(latest.biomarker)} on ${formatDate(latest.sampleDate)}`,
          changeAt(concern.trend)?.headline,
        ),
        source: `/biomarkers/${key}`,
      };
    }
    case 'pressure':
      return {
        icon: 'pulse-outline',
        title: concern.urgent ? 'Very high blood pressure' : 'High blood pressure',
        subtitle: `${readingText(concern.reading)} on ${formatDateTime(concern.reading.takenAt)}`,
        source: '/measurements?metric=blood_pressure',
      };
    case 'medication':
      return {
        icon: 'pill',
        title: `Missed ${concern.item.title}`,
        subtitle: `${formatCount(concern.missed, 'dose')} in the last ${RECENT_DAYS} days`,
        source: `/item/${concern.item.id}`,
      };
  }
}

export function ConcernRow({ concern }: { readonly concern: Concern }): ReactElement {
  const { source, ...row } = viewOf(concern);
  return <ListRow {...row} tone={concern.urgent ? 'error' : 'caution'} onPress={() => router.push(source)} />;
}
