import type { Action, ActionStatus } from '@steadwell/domain/plan';
import type { ReactElement } from 'react';

import { Badge, type IconName, type Tone } from '@/components';

import { statusWord } from '../looks';

const LOOKS: Readonly<Record<ActionStatus, { tone: Tone; icon: IconName }>> = {
  done: { tone: 'good', icon: 'checkmark' },
  skipped: { tone: 'neutral', icon: 'remove' },
  missed: { tone: 'caution', icon: 'alert-circle-outline' },
  pending: { tone: 'action', icon: 'time-outline' },
};

export function StatusBadge({ action }: { readonly action: Action }): ReactElement {
  return <Badge label={statusWord(action)} {...LOOKS[action.status]} />;
}
