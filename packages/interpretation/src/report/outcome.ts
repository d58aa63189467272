import { foldText } from '@steadwell/domain/text';

import type { DraftRow } from '../input';
import type { Words } from '../meaning';

/** `unjudged` is a result that neither a range nor its words place; `unread` has no value at all. */
export type Outcome =
  | 'low'
  | 'normal'
  | 'high'
  | 'abnormal'
  | 'negative'
  | 'positive'
  | 'borderline'
  | 'unjudged'
  | 'unread';

/** In order, since "not detected" holds "detected". */
const WORDED_OUTCOMES: readonly (readonly [RegExp, Outcome])[] = [
  [
    /equivoc|borderline|indetermin|inconclusi|grenzwert|douteux|dudoso|dubbio|mixed (growth|flora)/,
    'borderline',
  ],
  [/^(neg\b|negati|nil\b|none\b|absen|ausen|assen|sterile|undetect|target not|< ?1:)/, 'negative'],
  [/^((pale |light )?(yellow|straw)|clear)$/, 'negative'],
  [
    /^(not?|non|nao|nicht)[ -]?(rea[ckgt]|immun|nachweis|rilev|detect)|^not? [a-z. ]*(detect|seen|present|growth|isolated|found)/,
    'negative',
  ],
  [
    /^(weak(ly)? |strong(ly)? )?(pos\b|positi|rea[ckgt]|detect|presen|immun|nachweis|trace|spur|\(?\d?\+)/,
    'positive',
  ],
  [
    /^(small|moderate|large|many|numerous)\b|\bpositive\b|cocc|bacill|\b(coli|rods|cfu|aureus)\b|ella\b|bacter\b|monas\b|proteus|candida|plasmodium|falciparum|vivax|neisseria|ha?emophilus|listeria|clostrid|serratia|mrsa|growth of|isolated$|^seen/,
    'positive',
  ],
];

const STRIP_GRADES: readonly (readonly [RegExp, number])[] = [
  [/\+{3}|[34] ?\+|large|strong/, 3],
  [/\+{2}|2 ?\+|moderate/, 2],
  [/trace|spur|\+\/?-/, 0.5],
];

/** A positive result in words as a number: a strip's pluses, or a titre's dilution. */
export function gradeOf({ text }: DraftRow): number {
  const words = foldText(text ?? '');
  return Number(
    /\b1 ?[:/] ?(\d+)/.exec(words)?.[1] ?? STRIP_GRADES.find(([form]) => form.test(words))?.[1] ?? 1,
  );
}

function outcomeOfWords({ text, flag }: DraftRow, { positive, negative }: Words): Outcome {
  const words = foldText(text ?? '');
  if (words === '') return 'unread';
  const said = WORDED_OUTCOMES.find(([form]) => form.test(words))?.[1];
  // A trace that the laboratory accepts is no finding.
  if (said === 'positive' && flag === 'normal' && positive?.urgency !== 'none') return 'normal';
  if (said) return said;
  // Words without a direction can only be placed for a test with one worrying answer.
  const isFound = flag === 'abnormal' || flag === 'high' || (flag === null && /^>? ?1 ?: ?\d/.test(words));
  return isFound && negative?.urgency === 'none' ? 'positive' : (flag ?? 'unjudged');
}

/** A test that looks for something prints a cut-off as its range, and either side of it may be the expected one. */
export function outcomeAgainst(
  { flag, refLow, refHigh }: Pick<DraftRow, 'flag' | 'refLow' | 'refHigh'>,
  { positive }: Words,
): Outcome {
  if (!positive || flag === null) return flag ?? 'unjudged';
  if (flag !== 'normal') return flag === 'low' ? 'negative' : 'positive';
  if (refHigh !== null) return refLow ? 'normal' : 'negative';
  return refLow && positive.urgency === 'none' ? 'positive' : 'normal';
}

export function outcomeOf(row: DraftRow, words: Words): Outcome {
  return row.value === null ? outcomeOfWords(row, words) : outcomeAgainst(row, words);
}
