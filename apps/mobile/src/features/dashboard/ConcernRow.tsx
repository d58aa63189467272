import { type Concern, RECENT_DAYS } from '@steadwell/domain/health';
import { flagLabel } from '@steadwell/domain/labs';
import { readingText } from '@steadwell/domain/measurements';
import type { HealthProfile, Preferences } from '@steadwell/domain/records';
import {
  changeAt,
  nearnessOf,
  resultText,
  scaleOfTrend,
  showPoint,
  SOURCE_LABELS,
  targetIn,
  whenTaken,
} from '@steadwell/domain/trends';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type IconName, ListRow } from '@/components';
import { dotted, formatCount, formatDate, formatDateTime } from '@/core/format';
import { usePreferences } from '@/state/preferences';
import { useHealthProfile } from '@/state/profile';
import { chosenUnit } from '@/state/trends';

/** "Triglycerides" and "Eosinophils %", but not "Phosphorus". */
const PLURAL_NAME = /^[^,(]*[^\sisu,]s($|,| [(%]| in )/;

interface ConcernView {
  readonly icon: IconName;
  readonly tone?: 'good';
  readonly title: string;
  readonly subtitle: string;
  readonly source: string;
}

function viewOf(concern: Concern, preferences: Preferences, { targets }: HealthProfile): ConcernView {
  switch (concern.kind) {
    case 'report':
      return {
        icon: 'document-text-outline',
        title: concern.title,
        subtitle: `In your report of ${formatDate(concern.result.sampleDate)}`,
        source: `/labs/${concern.result.id}`,
      };
    case 'biomarker': {
      const { key, name, latest } = concern.trend;
      const scale = scaleOfTrend(concern.trend, chosenUnit(concern.trend, preferences));
      const [shown, target] = [showPoint(latest, scale), targetIn(targets?.[key], concern.trend, scale)];
      const flag = flagLabel(latest.biomarker);
      const standing = concern.isOnTarget ? 'on target' : flag.toLowerCase();
      return {
        icon: 'flask-outline',
        ...(concern.isOnTarget && { tone: 'good' }),
        title: `${name} ${PLURAL_NAME.test(name) ? 'are' : 'is'} ${standing}`,
        subtitle: dotted(
          `${resultText(shown)} on ${formatDate(latest.sampleDate)}`,
          latest.timing && whenTaken(latest),
          latest.source === 'patient' && SOURCE_LABELS.patient,
          changeAt(concern.trend, undefined, scale.unit)?.headline,
          concern.isOnTarget ? `${flag} by the lab’s range` : target && nearnessOf(shown, target),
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
  const { source, ...row } = viewOf(concern, usePreferences(), useHealthProfile());
  return <ListRow tone={concern.urgent ? 'error' : 'caution'} {...row} onPress={() => router.push(source)} />;
}
