import { type Flag, flagOf, type RangedValue } from '@steadwell/domain/labs';

import { type BiomarkerMatch, isPlausible, matchBiomarker } from '@steadwell/catalogue/biomarkers';
import type { Doubt } from '../doubts';
import type { PrintedRange } from '../rows/printedRanges';
import type { PrintedResult } from '../rows/printedResult';
import { keyOfTokens, textOf, type Token } from '../tokens/token';
import { repairUnit } from '@steadwell/catalogue/units';
import {
  type DecimalMark,
  decimalMarkOf,
  isAmbiguous,
  otherMark,
  parseFigure,
} from '@steadwell/domain/printed';
import { printedFlagOf } from '../vocabulary/flags';
import { findingOf, isResultWord } from '../vocabulary/resultWords';
import { chooseRange } from './chooseRange';
import type { Subject } from './subject';
import { flagOfWords } from './wordFlags';

/** What the rest of the document says about a result. */
interface Context {
  readonly decimalMark: DecimalMark | null;
  readonly sampleDate: string | null;
  readonly subject: Subject;
}

/** A printed result with its meaning. */
export interface Result extends RangedValue {
  readonly printed: PrintedResult;
  readonly text: string | null;
  readonly unit: string;
  readonly range: PrintedRange | null;
  readonly decimalMark: DecimalMark;
  readonly sampleDate: string | null;
  readonly flag: Flag | null;
  readonly match: BiomarkerMatch | null;
  readonly doubts: readonly Doubt[];
}

export function figuresIn({ value, ranges }: PrintedResult): readonly string[] {
  return ranges.reduce((figures, { limits }) => figures.concat(limits.figures), value?.figures ?? []);
}

function unitOf({ unit, name, parsed }: PrintedResult): string {
  const printed = unit?.text ?? name.unit ?? '';
  if (parsed.line.page.source === 'text' || printed === '') return printed;
  return repairUnit(printed) ?? printed;
}

/** Digits with a stray sign among them are a number that OCR spoilt, not a result in words. */
function textIn({ words, unit, ranges }: PrintedResult): string | null {
  const key = keyOfTokens(words);
  const isMeasured = unit !== null || ranges.length > 0;
  const isSpoilt =
    isMeasured && !/[a-z]{3}/.test(key) && !isResultWord(key) && !/range|time/.test(words[0]?.kind ?? '');
  return key === '' || isSpoilt ? null : textOf(words);
}

/** The row's own figures decide first, then the document's, then what is plausible for the test. */
function markFor(
  printed: PrintedResult,
  usual: DecimalMark | null,
  fits: (value: number) => boolean,
): { mark: DecimalMark; isSure: boolean } {
  const figures = figuresIn(printed);
  const [value = '0'] = printed.value?.figures ?? [];
  const own = decimalMarkOf(figures);
  if (!figures.some(isAmbiguous)) return { mark: own ?? usual ?? '.', isSure: true };
  const mark = own ?? usual ?? '.';
  const [fitsUsual, fitsOther] = [mark, otherMark(mark)].map((each) => fits(parseFigure(value, each)));
  if (fitsUsual === fitsOther) return { mark, isSure: (own ?? usual) !== null };
  // OCR takes commas for points, so a picture's own marks say little.
  const isFromPicture = printed.parsed.line.page.source === 'ocr';
  return fitsUsual
    ? { mark, isSure: true }
    : { mark: otherMark(mark), isSure: (own ?? usual) === null || isFromPicture };
}

function followsDash({ value, parsed: { line } }: PrintedResult): boolean {
  return (
    value?.gap === 'space' &&
    /^\d/.test(value.key) &&
    line.tokens[line.tokens.indexOf(value) - 1]?.key === '-'
  );
}

function limitsOf(limits: Token | undefined, mark: DecimalMark): Omit<RangedValue, 'value' | 'comparator'> {
  const [first = null, second = null] = limits?.figures.map((figure) => parseFigure(figure, mark)) ?? [];
  switch (limits?.comparator) {
    case '<':
      return { refLow: null, refHigh: first, refHighStrict: true };
    case '<=':
      return { refLow: null, refHigh: first };
    case '>':
      return { refLow: first, refHigh: null, refLowStrict: true };
    default:
      return { refLow: first, refHigh: second };
  }
}

function flagOfText({ words, referenceWords, flags }: PrintedResult, range: RangedValue): Flag | null {
  const marked = flags.filter((flag) => flag.key !== '-').map((flag) => printedFlagOf(flag.key));
  if (marked.length > 0) return marked.every((flag) => flag === 'normal') ? 'normal' : 'abnormal';
  const byWords = flagOfWords(textOf(words), textOf(referenceWords));
  if (byWords) return byWords;
  if (findingOf(keyOfTokens(words)) === 'absent' && range.refHigh !== null && !range.refLow) return 'normal';

  const ends = words[0]?.kind === 'range' ? words[0].figures.map(Number) : [];
  const [low, high] = ends.map((value) => flagOf({ ...range, value }));
  return low === high ? (low ?? null) : null;
}

export function interpret(printed: PrintedResult, { decimalMark, sampleDate, subject }: Context): Result {
  const unit = unitOf(printed);
  const text = textIn(printed);
  const { range, doubt } = chooseRange(printed, subject);
  const match = matchBiomarker({
    name: printed.name.lookup,
    unit,
    section: printed.parsed.specimen,
    inWords: text !== null,
    refLow: limitsOf(range?.limits, decimalMark ?? '.').refLow,
  });
  const { mark, isSure } = markFor(
    printed,
    decimalMark,
    (value) => !match || isPlausible(match.entry, value, unit),
  );

  const [figure] = printed.value?.figures ?? [];
  const { refLow, refHigh, refLowStrict, refHighStrict } = limitsOf(range?.limits, mark);
  // A dash with a space after it is a flag for low, unless the test can be negative.
  const sign = (refLow ?? 0) < 0 && followsDash(printed) ? -1 : 1;
  const value = figure === undefined ? null : sign * parseFigure(figure, mark);
  const comparator = printed.value?.comparator ?? null;
  const measured = { value, comparator, refLow, refHigh, refLowStrict, refHighStrict };
  const flag = text === null ? flagOf(measured) : flagOfText(printed, measured);

  const doubts = [...printed.doubts];
  if (doubt) doubts.push(doubt);
  if (sign > 0 && (match?.entry.plausible?.[0] ?? 0) < 0 && followsDash(printed)) doubts.push('signOrFlag');
  if (!isSure) doubts.push('ambiguousNumber');
  return Object.assign(measured, {
    printed,
    text,
    unit,
    range,
    decimalMark: mark,
    sampleDate,
    flag,
    match,
    doubts,
  });
}
