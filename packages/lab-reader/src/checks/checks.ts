import { flagOf } from '@steadwell/domain/labs';

import { isPlausible, matchBiomarker } from '@steadwell/catalogue/biomarkers';
import { type Calendar, parseDate } from '@steadwell/domain/printed';
import type { Result } from '../results/interpret';
import { keyOfTokens, restOfCell } from '../tokens/token';
import { printedFlagOf } from '../vocabulary/flags';
import { isQualifier } from '../vocabulary/qualifiers';
import { isResultWord, NO_RESULT_YET } from '../vocabulary/resultWords';
import type { Doubt } from '../doubts';

export type Check = readonly [Doubt, (result: Result) => boolean];

function disagreesWithFlag({ flag, printed, value, refLow, refHigh }: Result): boolean {
  // A lone dash is as often an empty cell as a mark for low.
  const marks = printed.flags.filter(({ key }) => key !== '-').map(({ key }) => printedFlagOf(key));
  if (value === null || flag === null || marks.length === 0 || marks.includes(flag)) return false;
  if (marks.some((mark) => mark !== 'abnormal')) return true;
  // A star or a letter may be a footnote. It counts where a digit could be misread, and right at a limit.
  return (
    flag === 'normal' && (printed.parsed.line.page.source === 'ocr' || value === refLow || value === refHigh)
  );
}

/** Some laboratories print < and > where others print L and H. */
function hasLooseSign({ printed, flag, value, refLow, refHigh }: Result): boolean {
  if (printed.flags.some(({ key }) => /[a-z]/.test(key) && printedFlagOf(key) === flag)) return false;
  const isOutside = flag !== 'normal' && flagOf({ value, comparator: null, refLow, refHigh }) === flag;
  return flag !== null && isOutside && /^[<>] /.test(printed.value?.text ?? '');
}

/** A correction inside brackets is to a method, if the rest of the name stands by itself. */
function hasCorrectedName({ match, printed, unit }: Result): boolean {
  if (match?.certainty !== 'close') return false;
  const bare = matchBiomarker({
    name: printed.name.lookup.replace(/\(.*/, ''),
    unit,
    section: printed.parsed.specimen,
  });
  return bare?.certainty !== 'exact' || bare.entry !== match.entry;
}

/** A urine section lasts until a heading that names another specimen, and not every heading does. */
function mayBeBlood({ match, printed, unit, refLow, refHigh }: Result): boolean {
  if (match?.entry.specimen !== 'urine' || !refLow || refHigh === null) return false;
  const inBlood = matchBiomarker({ name: printed.name.lookup, unit, section: 'blood' });
  if (inBlood?.entry.specimen !== 'blood' || !inBlood.unitFits) return false;
  return isPlausible(inBlood.entry, refLow, unit) && isPlausible(inBlood.entry, refHigh, unit);
}

/** Where the catalogue doesn't vouch for the unit, a word that closes its cell or the value's may belong to it. */
function hasLooseUnitWord({ printed: { unit, value, parsed }, match }: Result): boolean {
  if (value === null || match?.unitFits) return false;
  const { data, cells } = parsed.line;
  const at = data.indexOf(unit ?? value);
  const [, word, further] = at < 0 || cells.length < 2 ? [] : restOfCell(data, at);
  if (word?.kind === 'unit') return true;
  return word?.kind === 'word' && !further && !isResultWord(word.key) && !isQualifier(word.key);
}

function hasOtherDate({ printed }: Result, { order, sampleDate }: Calendar): boolean {
  const date = printed.parsed.line.lead.find(({ kind }) => kind === 'date');
  return (
    date !== undefined && sampleDate !== null && (parseDate(date.key, order) ?? sampleDate) !== sampleDate
  );
}

/** The checks for any row, however it was read. */
export function generalChecks(calendar: Calendar): Check[] {
  return [
    [
      'unreadValue',
      ({ value, text, doubts }) => value === null && text === null && !doubts.includes('onlyEarlier'),
    ],
    ['noResultYet', ({ printed }) => NO_RESULT_YET.test(keyOfTokens(printed.words))],
    ['noName', ({ printed }) => printed.name.printed === ''],
    [
      'implausible',
      ({ match, value, unit }) => match !== null && value !== null && !isPlausible(match.entry, value, unit),
    ],
    ['noUnit', ({ match, value, unit }) => value !== null && match?.unitFits === false && unit === ''],
    ['unitMisfit', ({ match, value, unit }) => value !== null && match?.unitFits === false && unit !== ''],
    ['unknownUnit', hasLooseUnitWord],
    ['oddRange', ({ refLow, refHigh }) => refLow !== null && refHigh !== null && refLow > refHigh],
    ['signOrFlag', hasLooseSign],
    ['flagDisagrees', disagreesWithFlag],
    ['undecided', ({ comparator, flag, range }) => comparator !== null && range !== null && flag === null],
    ['mayBeBlood', mayBeBlood],
    ['otherDate', (result) => hasOtherDate(result, calendar)],
    ['correctedName', hasCorrectedName],
  ];
}
