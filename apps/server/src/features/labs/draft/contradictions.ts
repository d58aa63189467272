// Drafted sentences follow the results by themselves. These checks are for the sentences that a reviewer wrote.
import {
  type Flag,
  flagLabel,
  isAtLeast,
  isOutOfRange,
  resultLabel,
  type Urgency,
  URGENCY_LABELS,
} from '@steadwell/domain/labs';
import { timingsIn } from '@steadwell/interpretation';

import { type Draft, type Facts, keptRows, type Row } from './draft';
import { ownSentences } from './wording';

const VERDICTS: readonly (readonly [Flag, string])[] = [
  ['normal', "normal|fine|(?:in|within|inside) (?:[\\w’']+ ){0,3}range"],
  ['high', "high|raised|elevated|above (?:[\\w’']+ ){0,3}range"],
  ['low', "low|below (?:[\\w’']+ ){0,3}range"],
];
const DEGREE =
  '(?:(?:a little|a bit|slightly|mildly|very|too|quite|still|now|just|well|all|perfectly|critically) )*';
const IS = '(?:is|are|looks?|remains?)';
const THIS_RESULT = '(?:^this|^it|(?:your|this|the) (?:result|value|level))';
const ALL_IS_WELL = new RegExp(
  `^(?:all|everything)(?: (?:of )?(?:your |the )?(?:\\d+ )?(?:results|values|tests))?(?: ${IS})? ${DEGREE}(?:good|well|${VERDICTS[0]?.[1]})\\W*$`,
  'i',
);
const NUMBER = '(?<![\\w.,])\\d+(?:[.,]\\d+)?(?![.,]?\\d)';
/** A number that counts something, or sets a limit, quotes no result. */
const NOT_A_RESULT = new RegExp(
  `(?:under|over|below|above|than|type|stage) ${NUMBER}|${NUMBER} ?(?:hours?|days?|weeks?|months?|years?|times)\\b`,
  'gi',
);
const CONDITION = /\b(?:if|when|unless|until|once|whether)\b/i;
const DENIAL =
  /(?:\bno need|\bneed(?: not|n['’]t)|(?:\bnot|n['’]t) (?:need|have to))\b(?!(?: to)? wait).*?(?=$|[,;]| (?:and|but|unless) )/i;
const NO_HURRY =
  /(?:\bnot|n['’]t) (?:urgent|an emergency)\b|\bno (?:hurry|rush)\b|\bnothing to worry about\b/i;

function escaped(text: string): string {
  return text.replace(/[^\w\s]/g, '\\$&');
}

function namesOf({ name, printedName }: Facts): string {
  return `(?:^|your |the |, |and |but )(?:${escaped(name)}|${escaped(printedName)})(?: level| result)?`;
}

function asNumber(written: string): number {
  return Number(written.replace(',', '.'));
}

function misquotes(sentence: string, subject: string, { facts }: Row): boolean {
  const claim = new RegExp(`${subject}(?: ${IS}| of| at|,|:)? \\(?(${NUMBER})`, 'i').exec(sentence)?.[1];
  if (claim !== undefined) return asNumber(claim) !== facts.value && !facts.text?.includes(claim);
  const word = new RegExp(`${subject} ${IS} (positive|negative)`, 'i').exec(sentence)?.[1];
  const printed = /^(?:pos|neg)/i.exec(facts.text ?? '')?.[0];
  return word !== undefined && printed !== undefined && !word.toLowerCase().startsWith(printed.toLowerCase());
}

function quotesFormerValue(sentence: string, { facts, formerValues = [], explanation }: Row): boolean {
  const numbersIn = (text: string): number[] => (text.match(new RegExp(NUMBER, 'g')) ?? []).map(asNumber);
  const stillTrue = [facts.value, facts.refLow, facts.refHigh, ...numbersIn(explanation.drafted)];
  return numbersIn(sentence.replace(NOT_A_RESULT, '')).some(
    (number) => formerValues.includes(number) && !stillTrue.includes(number),
  );
}

function misjudges(sentence: string, opening: string, { flag, critical }: Facts): boolean {
  const ending = '(?=\\s*(?:$|[.,;:!(]|(?:and|but|at|for|of|on|so|as|again|today|now|because|after)\\b))';
  const [said] =
    VERDICTS.find(([, words]) =>
      new RegExp(`${opening}${DEGREE}(?:${words})${ending}`, 'i').test(sentence),
    ) ?? [];
  if (said === undefined) return false;
  return (
    (said === 'normal' && critical) ||
    (flag !== null && flag !== said && (flag !== 'abnormal' || said === 'normal'))
  );
}

/** `isItsOwn` is for a sentence under the row, where "it" and a bare "Normal." mean that row. */
function clashWithRow(sentence: string, row: Row, isItsOwn: boolean): string | null {
  const { facts } = row;
  if (CONDITION.test(sentence)) return null;
  const subject = isItsOwn ? `(?:${THIS_RESULT}|${namesOf(facts)})` : namesOf(facts);
  if (!isItsOwn && !new RegExp(subject, 'i').test(sentence)) return null;
  if (misquotes(sentence, subject, row) || quotesFormerValue(sentence, row))
    return `${facts.name} is ${resultLabel(facts)}`;
  const statement = `${subject}(?:,? (?:of |at )?\\(?[<>]?\\d[^ ]*(?: [^ ]+)?)? ${IS} `;
  return misjudges(sentence, isItsOwn ? `(?:^|${statement})` : statement, facts)
    ? `${facts.name} is marked “${flagLabel(facts)}”`
    : null;
}

/** "No need to go today" sets no timing. It rules that one out, and all that are sooner. */
function playsDown(sentence: string, urgency: Urgency): boolean {
  if (CONDITION.test(sentence) && !/\bunless\b/i.test(sentence)) return false;
  const [calming] = NO_HURRY.exec(sentence) ?? [];
  const denied = timingsIn(DENIAL.exec(sentence)?.[0] ?? '');
  if (calming) denied.push(/emergency/i.test(calming) ? 'emergency' : 'today');
  return denied.some((timing) => isAtLeast(urgency, timing));
}

function clashWithUrgency(sentence: string, { interpretation }: Draft, row?: Row): string | null {
  const urgency = interpretation?.urgency;
  if (!urgency) return null;
  // One result may well need no action, or no hurry, while its report does.
  const mayNeedNothing = row !== undefined && !isOutOfRange(row.facts);
  const clashes =
    timingsIn(sentence.replace(DENIAL, '')).some(
      (timing) => timing !== urgency && !(timing === 'none' && mayNeedNothing),
    ) ||
    ((row?.facts.critical ?? true) && playsDown(sentence, urgency));
  return clashes ? `the urgency is “${URGENCY_LABELS[urgency]}”` : null;
}

function firstClash(
  sentences: readonly string[],
  clashOf: (sentence: string) => string | null,
): string | null {
  for (const sentence of sentences) {
    const clash = clashOf(sentence);
    if (clash !== null)
      return `The text says “${sentence.replace(/\.$/, '')}”, but ${clash}. Change one of them.`;
  }
  return null;
}

export function contradictionInRow(row: Row, draft: Draft): string | null {
  return firstClash(
    [row.explanation, row.note].flatMap(ownSentences),
    (sentence) => clashWithRow(sentence, row, true) ?? clashWithUrgency(sentence, draft, row),
  );
}

export function contradictionInSummary(draft: Draft): string | null {
  const rows = keptRows(draft);
  const flagged = rows.find((row) => isOutOfRange(row.facts))?.facts;
  return firstClash([draft.summary, draft.note].flatMap(ownSentences), (sentence) => {
    if (flagged && ALL_IS_WELL.test(sentence)) return `${flagged.name} is marked “${flagLabel(flagged)}”`;
    // A test that was done twice is rightly described if the words fit either result.
    const clashes = rows.map((row) => ({ name: row.facts.name, clash: clashWithRow(sentence, row, false) }));
    const found = clashes.find(({ name }) =>
      clashes.every((other) => other.name !== name || other.clash !== null),
    );
    return found?.clash ?? clashWithUrgency(sentence, draft);
  });
}
