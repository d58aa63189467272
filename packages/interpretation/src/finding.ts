import { foldText } from '@steadwell/domain/text';

import {
  criticalSide,
  entryByCode,
  standardValue,
  type CatalogueEntry,
} from '@steadwell/catalogue/biomarkers';
import type { DraftRow } from './input';

/** `unjudged` is a result that neither its range nor its words place; `unread` has no value at all. */
export type Outcome =
  'low' | 'normal' | 'high' | 'abnormal' | 'negative' | 'positive' | 'borderline' | 'unjudged' | 'unread';

/** A row with what the catalogue makes of it. */
export interface Finding {
  readonly row: DraftRow;
  readonly entry: CatalogueEntry | null;
  readonly outcome: Outcome;
  readonly critical: boolean;
  /** The value in the entry's standard unit. */
  readonly standard: number | null;
}

/** In order, since "not detected" holds "detected". */
const WORDED_OUTCOMES: readonly (readonly [RegExp, Outcome])[] = [
  [/equivoc|borderline|indetermin|inconclusi|grenzwert|douteux|dudoso|dubbio/, 'borderline'],
  [/^(neg\b|negati|nil\b|none\b|absen|ausen|assen|sterile)/, 'negative'],
  [/^((pale |light )?(yellow|straw)|clear)$/, 'negative'],
  [
    /^(not?|non|nao|nicht)[ -]?(significant )?(rea[ckgt]|detect|seen|present|growth|immun|nachweis|rilev)/,
    'negative',
  ],
  [
    /^(weak(ly)? |strong(ly)? )?(pos\b|positi|rea[ckgt]|detect|presen|immun|nachweis|trace|spur|\(?\d?\+)/,
    'positive',
  ],
];

function outcomeOf({ value, text, flag }: DraftRow): Outcome {
  if (value !== null) return flag ?? 'unjudged';
  const words = foldText(text ?? '');
  if (words === '') return 'unread';
  return WORDED_OUTCOMES.find(([pattern]) => pattern.test(words))?.[1] ?? flag ?? 'unjudged';
}

export function findingOf(row: DraftRow): Finding {
  const entry = row.code === null ? null : entryByCode(row.code);
  const side = entry && criticalSide(entry, row);
  const standard = entry && row.value !== null ? standardValue(entry, row.value, row.unit) : null;
  return {
    row,
    entry,
    outcome: side ?? outcomeOf(row),
    critical: side !== null,
    standard: standard?.value ?? null,
  };
}
