import { type Biomarker, type Flag, flagLabel, flagTone } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';

import { Badge, type IconName } from '@/components';

const FLAG_ICONS: Readonly<Record<Flag, IconName>> = {
  low: 'arrow-down',
  normal: 'checkmark',
  high: 'arrow-up',
  abnormal: 'alert-circle-outline',
};

type FlaggedRow = Pick<Biomarker, 'flag' | 'critical' | 'refLow' | 'refHigh' | 'refText'>;

function iconOf({ flag, critical }: FlaggedRow): IconName {
  if (critical) return 'warning';
  return flag === null ? 'help-circle-outline' : FLAG_ICONS[flag];
}

export function FlagBadge({ row }: { readonly row: FlaggedRow }): ReactElement {
  return <Badge label={flagLabel(row)} tone={flagTone(row)} icon={iconOf(row)} />;
}
