import type { ReactElement } from 'react';

import { AbsentRecordScreen } from '@/components';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';

export function MissingItem(): ReactElement {
  return <AbsentRecordScreen title="Plan item" isLoading={useIsFirstSync()} />;
}
