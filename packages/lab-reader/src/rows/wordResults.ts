import type { Guide } from '../layout/guide';
import {
  cellsOf,
  isLabel,
  isLimit,
  isNumeric,
  keyOfTokens,
  restOfCell,
  spanOf,
  type Token,
} from '../tokens/token';
import { CELL_COUNT, findingOf, isResultWord, TITRE_OR_DURATION } from '../vocabulary/resultWords';

const LONGEST_RESULT_TOKENS = 6;
const FLAG_AFTER_WORDS = /^(?:[hl*!]|abn)$/;

interface WordResult {
  readonly result: readonly Token[];
  /** The expected result, where the reference is in words too. */
  readonly reference: readonly Token[];
}

/** A cell's words, from after any label up to a unit, a flag, a bracket or a second finding. */
function phraseOf(cell: readonly Token[]): readonly Token[] {
  const start = cell.findIndex((token) => token.kind !== 'mark' && !isLabel(token));
  const words = start < 0 ? [] : cell.slice(start);
  const end = words.findIndex(
    (token, index) =>
      token.kind === 'unit' ||
      isLabel(token) ||
      (index > 0 && (token.key === words[0]?.key || FLAG_AFTER_WORDS.test(token.key))) ||
      (/^[([]$/.test(token.key) && !words[index + 1]?.key.startsWith('+')),
  );
  return end < 0 ? words : words.slice(0, end);
}

/** "2+" on a test strip. Beside a range, the same plus is a flag for high. */
export function isGrade(data: readonly Token[]): boolean {
  return (
    !data.some(isLimit) && /^[:( ]*(?:[1-4] ?\+|\+[1-4])(?![.,\d])/.test(keyOfTokens(restOfCell(data, 0)))
  );
}

function isResultCell(
  cell: readonly Token[],
  index: number,
  cells: readonly Token[][],
  guide: Guide,
): boolean {
  const phrase = phraseOf(cell);
  const [first] = phrase;
  if (!first || phrase.length > LONGEST_RESULT_TOKENS) return false;
  const label = [...(cells[index - 1] ?? []), ...cell.slice(0, cell.indexOf(first))].findLast(isLabel);
  if (label)
    return (
      label.kind === 'resultLabel' &&
      !isLabel(cell.at(-1)) &&
      cell.at(-1)?.key !== ':' &&
      (cell[0] === first || cell.some(({ key }) => key === ':'))
    );

  const role = guide.roleAt(spanOf(phrase));
  const key = keyOfTokens(phrase);
  if (phrase.some(isLimit)) {
    const isCount =
      first.kind === 'range' &&
      CELL_COUNT.test(first.key) &&
      cells
        .slice(0, index)
        .flat()
        .every(({ kind }) => kind === 'mark');
    return (
      isCount && (role === 'result' || (role === null && /pf|camp|champ/.test(keyOfTokens(cells.flat()))))
    );
  }
  // A lone letter is a flag, unless it is a blood group.
  const isFlag = first.kind === 'flag' && phrase.length === 1 && !/^[ab]$/.test(key) && !isResultWord(key);
  if (role === 'result') return first.kind !== 'date' && !isFlag;
  return (
    role !== 'range' &&
    role !== 'earlier' &&
    role !== 'flag' &&
    (TITRE_OR_DURATION.test(key) || isResultWord(key))
  );
}

/** The result in words among what follows a line's name, unless the line has a number for its result. */
export function wordResultOf(tokens: readonly Token[], guide: Guide, hasNumber: boolean): WordResult {
  if (hasNumber && tokens.every(({ kind }) => kind !== 'word')) return { result: [], reference: [] };
  const cells = hasNumber ? [] : cellsOf(tokens);
  const result = phraseOf(cells.find((cell, index) => isResultCell(cell, index, cells, guide)) ?? []);
  const others = cellsOf(tokens.filter((token) => !result.includes(token)))
    .map(phraseOf)
    .filter(
      (phrase) => phrase.length > 0 && phrase.length <= LONGEST_RESULT_TOKENS && !phrase.some(isNumeric),
    );
  const reference =
    others.find((phrase) => guide.roleAt(spanOf(phrase)) === 'range') ??
    others.find(
      (phrase) => guide.roleAt(spanOf(phrase)) !== 'earlier' && findingOf(keyOfTokens(phrase)) === 'absent',
    );
  return { result, reference: reference ?? [] };
}
