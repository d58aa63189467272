import type { ReactElement } from 'react';

import { AbsentRecordScreen } from '@/components';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';

export function MissingGoal(): ReactElement {
  return <AbsentRecordScreen title="Goal" backTo="/goals" isLoading={useIsFirstSync()} />;
}
