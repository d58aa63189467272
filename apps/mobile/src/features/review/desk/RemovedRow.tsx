import { resultLabel, type ReviewRow } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';

import { Button, ListRow } from '@/components';
import { dotted } from '@/core/format';

import { useDesk } from './deskContext';

export function RemovedRow({ row }: { readonly row: ReviewRow }): ReactElement {
  const { review, change } = useDesk();
  const isRepeat = review.biomarkers.some(
    (kept) => kept.name === row.name && resultLabel(kept) === resultLabel(row),
  );
  const restore = (): void => change({ biomarkers: [{ id: row.id, removed: false }] });
  return (
    <ListRow
      card
      title={row.name}
      subtitle={dotted(
        resultLabel(row),
        row.source && `page ${row.source.page}`,
        isRepeat && 'repeats a row above',
      )}
      trailing={
        <Button
          compact
          variant="tinted"
          label="Restore"
          aria-label={`Restore ${row.name}`}
          onPress={restore}
        />
      }
    />
  );
}
