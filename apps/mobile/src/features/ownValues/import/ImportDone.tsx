import { ownValueOf } from '@steadwell/domain/trends';
import type { Preview } from '@steadwell/importer';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState, Screen, showFailure, showToast } from '@/components';
import { undoImport } from '@/state/ownValues';

import { countsLabel } from '../countsLabel';
import { CriticalNotice } from '../CriticalNotice';
import { IMPORT_FRAME } from './frame';
import { countsOf } from './saveImport';

export interface Imported {
  readonly id: string;
  readonly preview: Preview;
}

export function ImportDone({
  id,
  preview,
  onUndone,
}: Imported & { readonly onUndone: () => void }): ReactElement {
  const [values, measurements] = countsOf(preview);
  const undoing = useMutation({
    mutationFn: () => undoImport(id),
    onError: showFailure,
    onSuccess() {
      showToast('Import undone');
      onUndone();
    },
  });
  const critical = preview.tests.flatMap(({ test, entries }) =>
    entries.filter((entry) => entry.critical).map((entry) => ownValueOf(test, entry)),
  );
  return (
    <Screen {...IMPORT_FRAME}>
      <CriticalNotice values={critical} />
      <EmptyState
        icon="checkmark-circle-outline"
        tone="good"
        title={`Imported ${countsLabel(values, measurements)}`}
        message={
          values > 0 ? 'Lab values are marked “Entered by you”. No specialist has looked at them.' : undefined
        }
        action={
          values > 0
            ? { label: 'See your trends', onPress: () => router.dismissTo('/biomarkers') }
            : { label: 'See your measurements', onPress: () => router.replace('/measurements') }
        }
      >
        <Button
          variant="plain"
          label="Undo import"
          busy={undoing.isPending}
          onPress={() => undoing.mutate()}
        />
      </EmptyState>
    </Screen>
  );
}
