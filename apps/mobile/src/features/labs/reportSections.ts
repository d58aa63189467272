import { type Biomarker, isOutOfRange, panelOf, panelsOf } from '@steadwell/domain/labs';

/** A section's title, or one of its rows. */
export type ReportItem = string | Biomarker;

/** What is out of range comes first, with critical values at its head. The rest follows by panel, as printed. */
export function reportItems(rows: readonly Biomarker[]): ReportItem[] {
  const outOfRange = rows.filter(isOutOfRange).sort((a, b) => Number(b.critical) - Number(a.critical));
  const others = rows.filter((row) => !isOutOfRange(row));
  return [
    ...(outOfRange.length > 0 ? ['Out of range', ...outOfRange] : []),
    ...panelsOf(others).flatMap((panel) => [panel, ...others.filter((row) => panelOf(row) === panel)]),
  ];
}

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
