import { isUnit } from '@steadwell/catalogue/units';

import { doubtsAbout } from '../checks/doubtsAbout';
import { SPECK_CONFIDENCE } from '../layout/tidyWords';
import { isWithin } from '../ocr/frame';
import type { Grey } from '../ocr/grey';
import type { Step } from '../ocr/letterChances';
import type { Networks } from '../ocr/networks';
import type { InkedPage } from '../ocr/strays';
import { type View, viewCell } from '../ocr/viewCell';
import { emsOf } from '../pages/letterWidths';
import type { Page, PlacedWord } from '../pages/page';
import { findResults } from '../results/findResults';
import type { Result } from '../results/interpret';
import { textOf } from '../tokens/token';
import { type Cell, cellsOfResults } from './cells';
import { judgeName } from './judgeName';
import { judgeNumber } from './judgeNumber';
import { judgeUnit } from './judgeUnit';
import { locateCell, type Spot } from './locateCell';
import { byShape } from './spellings';
import type { Judge, Verdict } from './verdict';

/** A straightened picture, in the frame of its words. */
export interface Scene {
  readonly picture: Grey;
  readonly inked: InkedPage;
  readonly networks: Networks;
  /** The words that a text layer gave. */
  readonly known: readonly PlacedWord[];
  /** Whether even numbers that seem clear are read again. */
  readonly rereadsAll: boolean;
}

const SMALL_VIEW: View = { emPixels: 30, emWidthPixels: 32, paddedPixels: 160 };
const LARGE_VIEW: View = { emPixels: 36, emWidthPixels: 36, paddedPixels: 160 };
/** Leaves out an underline, which laboratories draw under the very values that matter. */
const TIGHT_VIEW: View = { emPixels: 54, emWidthPixels: 44, paddedPixels: 160 };
const LAST_RESORT_CONFIDENCE = 0.7;
const CLEAR_CONFIDENCE = 0.93;

const JUDGES: Readonly<Record<Cell['holds'], Judge>> = {
  name: judgeName,
  unit: judgeUnit,
  value: judgeNumber,
  range: judgeNumber,
  date: judgeNumber,
};

/** Units wait for the names, which say what they can be. A row may only turn up once its value is read. */
const ROUNDS: readonly (readonly Cell['holds'][])[] = [
  ['value', 'range', 'date'],
  ['value', 'range', 'name'],
  ['unit'],
];

function seemsClear({ holds, tokens, result }: Cell, spot: Spot, isSuspect: boolean): boolean {
  const isClear = tokens.every(({ confidence }) => confidence >= CLEAR_CONFIDENCE) && !spot.hasUnreadInk;
  const match = result?.match;
  if (holds === 'name')
    return match?.certainty === 'exact'
      ? tokens.every(({ confidence }) => confidence > 0.7)
      : isClear && !isSuspect;
  if (holds === 'unit') return isClear && isUnit(textOf(tokens)) && match?.unitFits !== false && !isSuspect;
  const isWords = tokens.some(({ key }) => /[a-z]{4}/.test(key));
  return isClear && (isWords || (!isSuspect && tokens.length === 1 && tokens[0]?.kind !== 'word'));
}

async function verdictOn(cell: Cell, spot: Spot, { picture, networks }: Scene): Promise<Verdict | null> {
  const judge = JUDGES[cell.holds];
  const look = (view: View): Promise<Step[]> => viewCell(picture, spot.box, view, networks);
  const small = await look(SMALL_VIEW);
  const verdict = judge([small], cell, spot);
  const agrees = verdict && !verdict.isInferred && byShape(verdict.text) === byShape(textOf(cell.tokens));
  if (agrees && verdict.confidence > 0.97) return verdict;
  const joint = judge([small, await look(LARGE_VIEW)], cell, spot);
  if (joint || cell.holds !== 'value' || cell.result?.value !== null || cell.result.text !== null)
    return joint;
  const last = judge([await look(TIGHT_VIEW)], cell, spot);
  return last && { text: last.text, confidence: Math.min(last.confidence, LAST_RESORT_CONFIDENCE) };
}

function wordsOf(verdict: Verdict, { box, before, after }: Spot): PlacedWord[] {
  const whole = before + verdict.text + after;
  const scale = box.width / emsOf(whole);
  return [...whole.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    ...verdict,
    ...box,
    // Any less, and it would be dropped as a speck.
    confidence: Math.max(verdict.confidence, SPECK_CONFIDENCE),
    text,
    x: box.x + emsOf(whole.slice(0, index)) * scale,
    width: emsOf(text) * scale,
  }));
}

/** Reads again each cell that the page's rows say should be there, where the first look left doubt or found nothing. */
export async function lookAgain(firstLook: Page, scene: Scene): Promise<Page> {
  let page = firstLook;
  const tried: (Spot & Pick<Cell, 'holds'>)[] = [];
  const linesWithoutRange = new Set<number>();
  for (const round of ROUNDS) {
    const findings = findResults([page]);
    const doubts = doubtsAbout(findings.results, findings.calendar);
    const marked = new Set<Result | undefined>(findings.results.filter((_, index) => doubts[index]?.length));
    const cells = cellsOfResults(findings)
      .filter(({ holds }) => round.includes(holds))
      .map((cell) => ({ cell, spot: locateCell(cell, scene.inked) }));
    for (const { cell, spot } of cells)
      if (!spot && cell.holds === 'range') linesWithoutRange.add(cell.line.y);
    const looks = cells.flatMap(({ cell, spot }) => {
      if (!spot || spot.words.some((word) => scene.known.includes(word))) return [];
      if (seemsClear(cell, spot, scene.rereadsAll || marked.has(cell.result))) return [];
      if (tried.some(({ holds, box }) => holds === cell.holds && isWithin([box], spot.box))) return [];
      tried.push({ ...spot, holds: cell.holds });
      return verdictOn(cell, spot, scene).then((verdict) => ({ spot, verdict }));
    });

    const words = new Set(page.words);
    for (const { spot, verdict } of await Promise.all(looks)) {
      if (!verdict || !spot.words.every((word) => words.has(word))) continue;
      for (const word of spot.words) words.delete(word);
      for (const word of wordsOf(verdict, spot)) words.add(word);
    }
    page = { ...page, words: [...words] };
  }
  return { ...page, linesWithoutRange: [...linesWithoutRange] };
}
