import { IMPORT_TOO_LARGE, ImportError, MAX_IMPORT_BYTES, readSource } from '@steadwell/importer';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Banner, Button, ListGroup, ListRow, Screen, SectionLabel, Text } from '@/components';
import { describeError } from '@/core/errors';
import { newId } from '@/core/ids';
import { inspectFile, readBytes } from '@/services/files/localFile';
import { chooseFiles } from '@/services/files/pickFiles';

import { IMPORT_FRAME } from './frame';
import { ImportDone, type Imported } from './ImportDone';
import { ImportPreview } from './ImportPreview';
import type { ChosenFile } from './usePreview';

/** Null if the user cancels. */
async function chooseAndRead(): Promise<ChosenFile | null> {
  const [choice] = await chooseFiles(false);
  if (!choice) return null;
  if ((await inspectFile(choice.uri)).sizeBytes > MAX_IMPORT_BYTES) throw new ImportError(IMPORT_TOO_LARGE);
  return {
    id: newId(),
    name: choice.name || 'Imported file',
    source: await readSource(await readBytes(choice.uri)),
  };
}

export function ImportScreen(): ReactElement {
  const choosing = useMutation({ mutationFn: chooseAndRead, gcTime: 0 });
  const [imported, setImported] = useState<Imported | null>(null);
  const { data: file, error } = choosing;

  function finish(done: Imported): void {
    setImported(done);
    choosing.reset();
  }

  if (imported) return <ImportDone {...imported} onUndone={() => setImported(null)} />;
  if (file)
    return <ImportPreview file={file} onImported={finish} onChooseAnother={() => choosing.mutate()} />;
  return (
    <Screen
      {...IMPORT_FRAME}
      footer={
        <Button
          icon="document-outline"
          label="Choose a file"
          busy={choosing.isPending}
          onPress={() => choosing.mutate()}
        />
      }
    >
      {error && (
        <Banner
          tone="error"
          title="Nothing was imported"
          message={error instanceof ImportError ? error.message : describeError(error)}
        />
      )}
      <Text color="textSecondary">
        Bring in earlier lab results, weights and blood pressures. You check them before anything is saved.
      </Text>
      <SectionLabel title="Files that work" />
      <ListGroup>
        <ListRow
          icon="grid-outline"
          title="A spreadsheet: CSV or XLSX"
          subtitle="A row for each result, or dates along one edge and tests along the other"
        />
        <ListRow
          icon="code-slash-outline"
          title="A portal’s export: FHIR R4"
          subtitle="A JSON file of Observations"
        />
      </ListGroup>
      <Text variant="caption">Up to 20 MB. The file itself stays on this device.</Text>
    </Screen>
  );
}
