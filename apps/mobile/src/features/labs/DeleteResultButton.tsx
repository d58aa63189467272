import type { ReactElement } from 'react';

import { confirm, IconButton, showFailure, showToast } from '@/components';
import { goBack } from '@/core/navigation';
import { deleteLabResult } from '@/state/labResults';

async function askAndDelete(id: string): Promise<void> {
  const isSure = await confirm({
    title: 'Delete this lab result?',
    message: 'Its values leave your trends, on all your devices. The file stays in Records.',
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (!isSure) return;
  await deleteLabResult(id);
  goBack('/labs');
  showToast('Lab result deleted');
}

export function DeleteResultButton({ id }: { readonly id: string }): ReactElement {
  return (
    <IconButton
      icon="trash-outline"
      label="Delete result"
      onPress={() => askAndDelete(id).catch(showFailure)}
    />
  );
}
