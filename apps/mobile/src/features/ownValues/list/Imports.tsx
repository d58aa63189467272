import type { ValueImport } from '@steadwell/domain/records';
import type { ReactElement } from 'react';

import { Button, confirm, ListGroup, ListRow, SectionLabel } from '@/components';
import { attempt } from '@/components/overlay/attempt';
import { toCalendarDate } from '@/core/calendar';
import { dotted, formatDate } from '@/core/format';
import { undoImport } from '@/state/ownValues';
import { useRecords } from '@/state/records';

import { countsLabel } from '../countsLabel';

function ImportRow({ id, title, importedAt }: ValueImport): ReactElement {
  const isFromIt = ({ importId }: { importId?: string | null }): boolean => importId === id;
  const values = useRecords('own-values').records.filter(isFromIt);
  const counts = countsLabel(
    values.reduce((sum, record) => sum + Object.keys(record.values).length, 0),
    useRecords('measurements').records.filter(isFromIt).length,
  );

  async function undo(): Promise<void> {
    const question = { title: 'Undo this import?', message: `This removes ${counts}, with any edits since.` };
    if (counts === '' || (await confirm({ ...question, confirmLabel: 'Undo import', destructive: true })))
      await attempt(undoImport(id), 'Import undone');
  }

  return (
    <ListRow
      title={title}
      subtitle={dotted(formatDate(toCalendarDate(importedAt)), counts)}
      maxLines={2}
      trailing={
        <Button
          compact
          variant="plain"
          label="Undo"
          aria-label={`Undo the import of ${title}`}
          onPress={undo}
        />
      }
    />
  );
}

export function Imports(): ReactElement | null {
  const imports = [...useRecords('imports').records].sort((a, b) => b.importedAt.localeCompare(a.importedAt));
  if (imports.length === 0) return null;
  return (
    <>
      <SectionLabel title="Imports" />
      <ListGroup>
        {imports.map((each) => (
          <ImportRow key={each.id} {...each} />
        ))}
      </ListGroup>
    </>
  );
}
