import { canonicalUnit } from '@steadwell/catalogue/units';

/** Words that place a result, move it, or say how soon to act, under the claim that they make. */
const CLAIM_WORDS = {
  up: 'high(?:er)?|above|over the (?:range|limit)|rais(?:e[sd]?|ing)|elevated|exceeds?|increas(?:e[sd]?|ing)|ris(?:e[sn]?|ing)|rose|up from|(?:gone|went) up|(?:more than|greater than|at least|over)(?= -?\\d)',
  down: 'low(?:er(?:s|ed)?)?|below|under the (?:range|limit)|reduced|decreas(?:e[sd]?|ing)|fall(?:s|en|ing)?|fell|drop(?:s|ped)?|down from|(?:gone|went) down|(?:less than|at most|under)(?= -?\\d)',
  inside: 'within(?! a week| days)|in range|inside th(?:e|is)|normal(?! range| limit)',
  outside: 'outside th(?:e|is)|out of range|abnormal',
  same: 'the same as|unchanged',
  negative: 'negative|non-?reactive|absent',
  positive: 'positive|reactive|detected',
  now: '(?:clinician|doctor|care|help) (?:right )?now|at once|right away|immediately',
  emergency: 'emergency',
  today: 'today|same day',
  week: 'within a week|this week',
};

const CLAIMS = Object.keys(CLAIM_WORDS);
const CLAIM = new RegExp(
  Object.values(CLAIM_WORDS)
    .map((words) => `\\b(${words})\\b`)
    .join('|'),
  'g',
);
const URGENT_CLAIMS = new Set(['now', 'emergency', 'today']);
const DENIAL = /(?:\bnot|n['’]t|\bno|\bnever)(?: \w+){0,4} $/;
/** Digits in a name or a unit (B12, 10^9/L, ×10⁹/L) are no figures. */
const FIGURE = /(?<![\p{L}\d^*×/.,]|\p{L}-)(?:(?<![\d] ?)-)?\d+(?:[.,]\d+)*(?![\p{N}^])/gu;

function sentencesOf(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/[<≤]=? ?/g, 'less than ')
    .replace(/[>≥]=? ?/g, 'more than ')
    .split(/(?<=[.!?])\s+/);
}

function claimsIn(sentence: string): string[] {
  const claims = [...sentence.matchAll(CLAIM)].map((found) => {
    const claim = CLAIMS[found.slice(1).findIndex(Boolean)] ?? '';
    return DENIAL.test(sentence.slice(Math.max(0, found.index - 60), found.index)) ? `not ${claim}` : claim;
  });
  return claims.filter((claim, index) => claim !== claims[index - 1]);
}

/** Each figure once, in order of first mention, so that a value can't trade places with a limit. */
function figuresIn(text: string): string {
  return [...new Set(text.match(FIGURE)?.map((figure) => Number(figure.replace(/,(?=\d{3}\b)/g, ''))))].join(
    ' ',
  );
}

function unitsIn(text: string): string {
  const words = text.split(/[\s,;:()]+|\.(?!\d)/).filter((word) => /[/%]/.test(word));
  const units = words.flatMap(
    (word) => canonicalUnit(word) ?? canonicalUnit(word.replace(/^[\d.–-]+/, '')) ?? [],
  );
  return [...new Set(units)].sort().join(' ');
}

function isSubsequence(part: readonly string[], whole: readonly string[]): boolean {
  return whole.reduce((matched, item) => matched + Number(item === part[matched]), 0) === part.length;
}

/** What a rewording may not leave out: all that is said of the patient's own results, and any call to act quickly. */
function essentialClaims(sentence: string): string[] {
  const isAboutResult = figuresIn(sentence) !== '' || /^your result|marked as|range:/.test(sentence);
  return claimsIn(sentence).filter((claim) => isAboutResult || URGENT_CLAIMS.has(claim));
}

/**
 * Whether a reworded text has the draft's figures and units, adds or turns no direction, and keeps the essential ones.
 * It errs towards no, which only costs the rewording.
 */
export function keepsFacts(draft: string, reworded: string): boolean {
  const drafted = sentencesOf(draft);
  const claims = sentencesOf(reworded).flatMap(claimsIn);
  return (
    reworded.trim() !== '' &&
    figuresIn(reworded) === figuresIn(draft) &&
    unitsIn(reworded) === unitsIn(draft) &&
    isSubsequence(claims, drafted.flatMap(claimsIn)) &&
    isSubsequence(drafted.flatMap(essentialClaims), claims)
  );
}
