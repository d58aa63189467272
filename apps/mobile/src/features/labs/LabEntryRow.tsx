import {
  type LabResult,
  panelsLabel,
  panelsOf,
  STATUS_LABELS,
  UNTITLED_REPORT,
} from '@steadwell/domain/labs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, ListRow, ProgressBar } from '@/components';
import { dotted, formatDate } from '@/core/format';

import { FlagCountBadges } from './FlagCountBadges';
import { uploadLook } from './uploadLooks';
import type { LabEntry } from './useLabEntries';

interface LabEntryRowProps {
  readonly entry: LabEntry;
  readonly card?: boolean;
}

/** The sample date, and until that is known the name of the file. */
function titleOf(entry: LabEntry): string {
  const { sampleDate, fileName } = 'upload' in entry ? (entry.upload.labRequest ?? {}) : entry.result;
  const isDated = sampleDate && !('result' in entry && entry.result.undated);
  return isDated ? formatDate(sampleDate) : (fileName ?? UNTITLED_REPORT);
}

function subtitleOf({ status, biomarkers, amendedAt, sentBack, progress }: LabResult): string {
  if (sentBack) return 'Sent back';
  return dotted(
    amendedAt === undefined ? STATUS_LABELS[status] : 'Amended',
    progress && progress.pageCount > 1 && `page ${progress.page} of ${progress.pageCount}`,
    biomarkers && panelsLabel(panelsOf(biomarkers)),
  );
}

/** What the patient can do to help a waiting result along. */
function requestOf({ status, undated, unreadPages, thread }: LabResult): string | null {
  if (status !== 'in_review') return null;
  if (thread?.at(-1)?.from === 'reviewer') return 'The specialist has written';
  if (undated) return 'Needs its sample date';
  return unreadPages?.length ? 'A page could not be read' : null;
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
    title: titleOf(entry),
    onPress: (): void => router.push(`/labs/${entry.id}`),
  };
  if ('upload' in entry) {
    const { status, progress } = entry.upload;
    const { label, icon, tone } = uploadLook(entry.upload);
    return (
      <ListRow {...row} subtitle={label} icon={icon} tone={tone}>
        {status === 'uploading' && <ProgressBar value={progress} label="Upload progress" />}
      </ListRow>
    );
  }
  const { result, isNew, isLost } = entry;
  const request = requestOf(result);
  return (
    <ListRow {...row} {...STATUS_LOOKS[result.status]} subtitle={subtitleOf(result)}>
      {isLost && <Badge tone="caution" icon="cloud-offline-outline" label="No longer on the server" />}
      {request !== null && <Badge tone="caution" icon="hand-left-outline" label={request} />}
      {result.biomarkers && (
        <FlagCountBadges rows={result.biomarkers}>
          {isNew && <Badge tone="action" label="New" />}
        </FlagCountBadges>
      )}
    </ListRow>
  );
}
