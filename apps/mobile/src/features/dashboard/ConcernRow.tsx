import { type Concern, RECENT_DAYS } from '@steadwell/domain/health';
import { flagLabel } from '@steadwell/domain/labs';
import { readingText } from '@steadwell/domain/measurements';
import type { Preferences } from '@steadwell/domain/records';
import {
  changeAt,
  resultText,
  scaleOfTrend,
  showPoint,
  SOURCE_LABELS,
  whenTaken,
} from '@steadwell/domain/trends';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type IconName, ListRow } from '@/components';
import { dotted, formatCount, formatDate, formatDateTime } from '@/core/format';
import { usePreferences } from '@/state/preferences';
import { chosenUnit } from '@/state/trends';

interface ConcernView {
  readonly icon: IconName;
  readonly title: string;
  readonly subtitle: string;
  readonly source: string;
}

function viewOf(concern: Concern, preferences: Preferences): ConcernView {
  switch (concern.kind) {
    case 'biomarker': {
      const { key, name, latest } = concern.trend;
      const scale = scaleOfTrend(concern.trend, chosenUnit(concern.trend, preferences));
      return {
        icon: 'flask-outline',
        title: `${name} is ${flagLabel(latest.biomarker).toLowerCase()}`,
        subtitle: dotted(
          `${resultText(showPoint(latest, scale))} on ${formatDate(latest.sampleDate)}`,
          latest.timing && whenTaken(latest),
          latest.source === 'patient' && SOURCE_LABELS.patient,
          changeAt(concern.trend, undefined, scale.unit)?.headline,
        ),
        source: `/biomarkers/${key}`,
      };
    }
    case 'reading': {
      const { key, label, latest } = concern.series;
      return {
        icon: 'pulse-outline',
        title: concern.label.replace(/( in pregnancy)?$/, ` ${label.toLowerCase()}$1`),
        subtitle: `${readingText(latest)} on ${formatDateTime(latest.takenAt)}`,
        source: `/measurements?metric=${key}`,
      };
    }
    case 'averagePressure':
      return {
        icon: 'pulse-outline',
        title: 'High blood pressure on average',
        subtitle: `${readingText(concern.average)} over your last ${concern.count} readings`,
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
  const { source, ...row } = viewOf(concern, usePreferences());
  return <ListRow {...row} tone={concern.urgent ? 'error' : 'caution'} onPress={() => router.push(source)} />;
}
