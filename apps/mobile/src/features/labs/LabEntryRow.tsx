import { type LabResult, panelsLabel, panelsOf, STATUS_LABELS } from '@steadwell/domain/labs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, ListRow, ProgressBar } from '@/components';
import { formatDate } from '@/core/format';

import { FlagCountBadges } from './FlagCountBadges';
import { UPLOAD_LOOKS } from './uploadLooks';
import type { LabEntry } from './useLabEntries';

interface LabEntryRowProps {
  readonly entry: LabEntry;
  readonly card?: boolean;
}

function subtitleOf({ status, biomarkers, amendedAt }: LabResult): string {
  const label = amendedAt === undefined ? STATUS_LABELS[status] : 'Amended';
  return biomarkers ? `${label} · ${panelsLabel(panelsOf(biomarkers))}` : label;
}

const STATUS_LOOKS = {
  pending: { icon: 'time-outline', tone: 'info' },
  processing: { icon: 'scan-outline', tone: 'info' },
  in_review: { icon: 'hourglass-outline', tone: 'info' },
  ready: { icon: 'flask-outline', tone: 'action' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
} as const;

export function LabEntryRow({ entry, card }: LabEntryRowProps): ReactElement {
  const row = {
    card,
    title: formatDate(entry.sampleDate),
    onPress: (): void => router.push(`/labs/${entry.id}`),
  };
  if ('upload' in entry) {
    const { status, progress } = entry.upload;
    const { label, icon, tone } = UPLOAD_LOOKS[status];
    return (
      <ListRow {...row} subtitle={label} icon={icon} tone={tone}>
        {status === 'uploading' && <ProgressBar value={progress} label="Upload progress" />}
      </ListRow>
    );
  }
  const { result, isNew, isLost } = entry;
  return (
    <ListRow {...row} {...STATUS_LOOKS[result.status]} subtitle={subtitleOf(result)}>
      {isLost && <Badge tone="caution" icon="cloud-offline-outline" label="No longer on the server" />}
      {result.biomarkers && (
        <FlagCountBadges rows={result.biomarkers}>
          {isNew && <Badge tone="action" label="New" />}
        </FlagCountBadges>
      )}
    </ListRow>
  );
}
