import type { Goal, GoalKind } from '@steadwell/domain/records';

import type { IconName, Tone } from '@/components';

export const GOAL_ICONS: Readonly<Record<GoalKind, IconName>> = {
  treatment: 'heart-outline',
  documents: 'folder-open-outline',
  medication: 'pill',
  weight: 'scale-outline',
  monitoring: 'pulse-outline',
  habit: 'leaf-outline',
  other: 'flag-outline',
};

export const STATUS_TONES: Readonly<Record<Goal['status'], Tone>> = {
  active: 'action',
  completed: 'good',
  archived: 'neutral',
};
