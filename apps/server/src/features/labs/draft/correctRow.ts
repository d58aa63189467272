import { BadRequestException } from '@nestjs/common';
import { type Flag, flagOf, resultLabel, type RowChange } from '@steadwell/domain/labs';
import { foldText } from '@steadwell/domain/text';
import { analyteOf, entryByCode, isPlausible, matchBiomarker } from '@steadwell/catalogue/biomarkers';

import { type PrintedFacts, type Row, withCatalogueFacts } from './draft';
import { draftedWording, outdated } from './wording';

const RATED_FIELDS = ['value', 'comparator', 'text', 'refLow', 'refHigh', 'refText'] as const;
const PRINTED_FIELDS = [...RATED_FIELDS, 'code', 'printedName', 'unit', 'flag'] as const;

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

export function blankRow(id: string): Row {
  const facts = withCatalogueFacts(NOTHING_PRINTED);
  return {
    id,
    facts,
    explanation: draftedWording(''),
    needsCheck: false,
    checkReasons: [],
    source: null,
    removed: false,
  };
}

/** A client may send a whole row back. Only what differs is a correction. */
function correctionsIn(change: RowChange, before: PrintedFacts): Corrections {
  const fields = PRINTED_FIELDS.filter(
    (field) => change[field] !== undefined && change[field] !== before[field],
  );
  return Object.fromEntries(fields.map((field) => [field, change[field]]));
}

/** A result is a number or words, never both, and a printed range no longer describes corrected limits. */
function displacedBy(corrections: Corrections): Corrections {
  return {
    ...(typeof corrections.value === 'number' && { text: null }),
    ...(typeof corrections.text === 'string' && { value: null, comparator: null }),
    ...(('refLow' in corrections || 'refHigh' in corrections) && { refText: null }),
  };
}

function codeAfter(corrections: Corrections, facts: PrintedFacts): string | null {
  if ('code' in corrections) return facts.code;
  const entry = facts.code === null ? null : entryByCode(facts.code);
  const unitStoppedFitting = 'unit' in corrections && entry !== null && analyteOf(entry, facts.unit) === null;
  const renamed = 'printedName' in corrections;
  if (!renamed && !unitStoppedFitting) return facts.code;

  const { printedName: name, unit, value } = facts;
  const match = matchBiomarker({ name, unit, inWords: value === null, section: entry?.specimen });
  return match?.entry.code ?? (renamed ? null : facts.code);
}

/** The numbers decide where they can. Elsewhere the reviewer does, and an old flag never outlives its result. */
function flagAfter(
  corrections: Corrections,
  facts: PrintedFacts,
  chosen: Flag | null | undefined,
): Flag | null {
  if (!('flag' in corrections) && !RATED_FIELDS.some((field) => field in corrections)) return facts.flag;
  const isAsExpected = facts.text !== null && foldText(facts.text) === foldText(facts.refText ?? '');
  return flagOf(facts) ?? chosen ?? (isAsExpected && chosen === undefined ? 'normal' : null);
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
function doubtsAbout(facts: PrintedFacts): string[] {
  const entry = facts.code === null ? null : entryByCode(facts.code);
  if (!entry || facts.value === null) return [];
  if (analyteOf(entry, facts.unit) === null) {
    return [
      `The unit doesn’t fit ${entry.name}, so this value gets no critical check and stays out of that trend.`,
    ];
  }
  return isPlausible(entry, facts.value, facts.unit)
    ? []
    : [`${resultLabel(facts)} is very unlikely for ${entry.name}.`];
}

function corrected(row: Row, corrections: Corrections, chosenFlag: Flag | null | undefined): Row {
  const merged = { ...row.facts, ...displacedBy(corrections), ...corrections };
  const facts = withCatalogueFacts({
    ...merged,
    code: codeAfter(corrections, merged),
    flag: flagAfter(corrections, merged, chosenFlag),
  });
  const checkReasons = doubtsAbout(facts);
  return {
    ...row,
    facts,
    explanation: outdated(row.explanation),
    needsCheck: checkReasons.length > 0,
    checkReasons,
  };
}

/** Applies all of a change but its explanation, which waits until the report has been drafted again. */
export function correctRow(row: Row, change: RowChange): Row {
  const corrections = correctionsIn(change, row.facts);
  const removed = change.removed ?? row.removed;
  const next =
    Object.keys(corrections).length > 0
      ? corrected(row, corrections, change.flag)
      : { ...row, needsCheck: row.needsCheck && !change.confirmed };

  // A line that could not be read may stay as it is only while it is marked.
  const fault = next.needsCheck && next.facts === row.facts ? null : faultIn(next.facts);
  if (fault) throw new BadRequestException(fault);
  return { ...next, removed };
}
