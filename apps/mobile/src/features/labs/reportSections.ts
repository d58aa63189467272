import { type Biomarker, isOutOfRange } from '@steadwell/domain/labs';

export interface FlagCounts {
  readonly outOfRange: number;
  readonly normal: number;
  readonly unrated: number;
}

export function countFlags(rows: readonly Biomarker[]): FlagCounts {
  const outOfRange = rows.filter(isOutOfRange).length;
  const normal = rows.filter((row) => row.flag === 'normal' && !row.critical).length;
  return { outOfRange, normal, unrated: rows.length - outOfRange - normal };
}
