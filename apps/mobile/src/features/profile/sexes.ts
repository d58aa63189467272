import type { Sex } from '@steadwell/domain/api';

export const SEX_LABELS: Record<Sex, string> = { female: 'Female', male: 'Male', other: 'Other' };
