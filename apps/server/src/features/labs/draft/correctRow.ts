import { isDeepStrictEqual } from 'node:util';

import { BadRequestException } from '@nestjs/common';
import { analyteOf, entryByCode, isPlausible, matchBiomarker } from '@steadwell/catalogue/biomarkers';
import { type Flag, flagOf, resultLabel, type RowChange } from '@steadwell/domain/labs';
import { flagOfWords } from '@steadwell/lab-reader';

import { newRow, type PrintedFacts, type Row, withCatalogueFacts } from './draft';
import { outdated } from './wording';

const RATED_FIELDS = [
  'value',
  'comparator',
  'text',
  'refLow',
  'refHigh',
  'refLowStrict',
  'refHighStrict',
  'refText',
] as const;
const PRINTED_FIELDS = [
  ...RATED_FIELDS,
  'code',
  'printedName',
  'unit',
  'flag',
  'printedDecimals',
  'earlierColumns',
] as const;

type Corrections = Partial<PrintedFacts>;

const NOTHING_PRINTED: PrintedFacts = {
  code: null,
  printedName: '',
  value: null,
  comparator: null,
  text: null,
  unit: '',
  refLow: null,
  refHigh: null,
  refText: null,
  flag: null,
};

export function blankRow({ id, page }: RowChange): Row {
  return { ...newRow(id, NOTHING_PRINTED), ...(page && { addedFromPage: page }) };
}

/** A client may send a whole row back. Only what differs is a correction. */
function correctionsIn(change: RowChange, before: PrintedFacts): Corrections {
  const fields = PRINTED_FIELDS.filter(
    (field) => change[field] !== undefined && !isDeepStrictEqual(change[field], before[field]),
  );
  return Object.fromEntries(fields.map((field) => [field, change[field]]));
}

/** A result is a number or words, never both, and how a number was printed says nothing of its correction. */
function displacedBy(corrections: Corrections, change: RowChange, before: PrintedFacts): Corrections {
  const decimals = Object.entries(before.printedDecimals ?? {}).filter(([field]) => !(field in corrections));
  return {
    printedDecimals: change.printedDecimals ?? Object.fromEntries(decimals),
    ...(typeof corrections.value === 'number' && { text: null }),
    ...(typeof corrections.text === 'string' && { value: null, comparator: null }),
    ...('refLow' in corrections && { refText: null, refLowStrict: change.refLowStrict ?? false }),
    ...('refHigh' in corrections && { refText: null, refHighStrict: change.refHighStrict ?? false }),
  };
}

function codeOfName({ printedName: name, unit, value, code }: PrintedFacts): string | null {
  const section = code === null ? undefined : entryByCode(code)?.specimen;
  return matchBiomarker({ name, unit, inWords: value === null, section })?.entry.code ?? null;
}

/** The match on display stays until the reviewer changes it, or gives a unit that only a related test has. */
function codeAfter(corrections: Corrections, facts: PrintedFacts): string | null {
  if ('code' in corrections) return facts.code;
  if (facts.code === null) return 'printedName' in corrections ? codeOfName(facts) : null;
  const entry = entryByCode(facts.code);
  const unitStoppedFitting = 'unit' in corrections && entry !== null && analyteOf(entry, facts.unit) === null;
  return (unitStoppedFitting ? codeOfName(facts) : null) ?? facts.code;
}

/** The numbers decide where they can, then the reviewer, then the words. An old flag never outlives its result. */
function flagAfter(
  corrections: Corrections,
  facts: PrintedFacts,
  sent: Flag | null | undefined,
): Flag | null {
  if ('flag' in corrections) return flagOf(facts) ?? facts.flag;
  if (!RATED_FIELDS.some((field) => field in corrections)) return facts.flag;
  return (
    flagOf(facts) ?? (facts.text === null ? null : flagOfWords(facts.text, facts.refText)) ?? sent ?? null
  );
}

function faultIn(facts: PrintedFacts): string | null {
  if (facts.printedName === '') return 'Name the test.';
  if (facts.value === null && facts.text === null)
    return `Enter a result for ${facts.printedName}, or remove the row.`;
  if (facts.value !== null && facts.text !== null) return 'A result is a number or words, not both.';
  if ((facts.refLow ?? -Infinity) > (facts.refHigh ?? Infinity))
    return 'The lower limit is above the upper limit.';
  if (facts.code !== null && !entryByCode(facts.code))
    return `The catalogue has no test with the code ${facts.code}.`;
  return null;
}

/** Reviewers mistype too. */
function doubtsAbout(facts: PrintedFacts, corrections: Corrections): string[] {
  const entry = facts.code === null ? null : entryByCode(facts.code);
  if (!entry) return [];
  const isRenamed = 'printedName' in corrections && !('code' in corrections);
  const named = isRenamed ? entryByCode(codeOfName(facts) ?? entry.code) : entry;
  if (named && named !== entry)
    return [`The name now reads as ${named.name}, but the match is still ${entry.name}.`];
  if (facts.value === null) return [];
  if (analyteOf(entry, facts.unit) === null)
    return [
      `The unit doesn’t fit ${entry.name}, so this value gets no critical check and stays out of that trend.`,
    ];
  return [facts, ...(facts.earlierColumns ?? [])]
    .filter(({ value }) => value !== null && !isPlausible(entry, value, facts.unit))
    .map((result) => `${resultLabel({ ...facts, ...result })} is very unlikely for ${entry.name}.`);
}

function corrected(row: Row, corrections: Corrections, change: RowChange): Row {
  const merged = { ...row.facts, ...displacedBy(corrections, change, row.facts), ...corrections };
  const facts = withCatalogueFacts({
    ...merged,
    code: codeAfter(corrections, merged),
    flag: flagAfter(corrections, merged, change.flag),
  });
  const checkReasons = doubtsAbout(facts, corrections);
  const values = new Set([...(row.formerValues ?? []), row.facts.value]);
  return {
    ...row,
    facts,
    formerValues: [...values].filter((value) => value !== null).filter((value) => value !== facts.value),
    explanation: outdated(row.explanation),
    note: outdated(row.note),
    needsCheck: checkReasons.length > 0,
    checkReasons,
  };
}

/** Applies all of a change but its texts, which wait until the report has been drafted again. */
export function correctRow(row: Row, change: RowChange): Row {
  const corrections = correctionsIn(change, row.facts);
  const removed = change.removed ?? row.removed;
  const next =
    Object.keys(corrections).length > 0
      ? corrected(row, corrections, change)
      : { ...row, needsCheck: row.needsCheck && !change.confirmed };

  // A line that could not be read may stay as it is only while it is marked.
  const fault = next.needsCheck && next.facts === row.facts ? null : faultIn(next.facts);
  if (fault) throw new BadRequestException(fault);
  return { ...next, removed };
}
