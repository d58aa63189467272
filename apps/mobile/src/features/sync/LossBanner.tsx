import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { attempt } from '@/components/overlay/attempt';
import { formatCount, formatList } from '@/core/format';
import { useRecords } from '@/state/records';
import { dismissLosses, useLosses } from '@/state/restoredFiles';

const MAX_NAMED = 8;

export function LossBanner(): ReactElement | null {
  const { documentIds, labResultCount } = useLosses();
  const documents = useRecords('documents').records.filter(({ id }) => documentIds.includes(id));
  const lost = documents.slice(0, MAX_NAMED).map(({ title }) => `the file “${title}”`);
  if (documents.length > MAX_NAMED) lost.push(formatCount(documents.length - MAX_NAMED, 'more file'));
  if (labResultCount > 0) lost.push(formatCount(labResultCount, 'lab result'));
  if (lost.length === 0) return null;
  return (
    <Banner
      tone="caution"
      title="The server was restored from a backup"
      message={`It no longer has ${formatList(lost)}. Upload the originals again if you have them.`}
      onDismiss={() => void attempt(dismissLosses())}
    />
  );
}
