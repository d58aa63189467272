import { type Urgency, URGENCY_LABELS } from '@steadwell/domain/labs';
import type { ReactElement } from 'react';

import { Badge, type IconName, type Tone } from '@/components';

const LOOKS: Readonly<Record<Urgency, { tone: Tone; icon?: IconName }>> = {
  emergency: { tone: 'error', icon: 'warning' },
  today: { tone: 'error', icon: 'alarm-outline' },
  days: { tone: 'caution' },
  routine: { tone: 'neutral' },
  none: { tone: 'good' },
};

export function UrgencyBadge({ urgency }: { readonly urgency: Urgency }): ReactElement {
  return <Badge {...LOOKS[urgency]} label={URGENCY_LABELS[urgency]} />;
}
