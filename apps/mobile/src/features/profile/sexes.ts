import type { Sex } from '@steadwell/domain/records';

export const SEX_LABELS: Record<Sex, string> = { female: 'Female', male: 'Male', other: 'Other' };
