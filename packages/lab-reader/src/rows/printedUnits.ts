import { isBiomarkerName } from '@steadwell/catalogue/biomarkers';
import type { Guide } from '../layout/guide';
import { casedText } from '../layout/letterCase';
import { isBeforeRange } from '../layout/lineParts';
import type { Line } from '../layout/lines';
import { cellsOf, isNumeric, keyOfTokens, spanOf, textOf, type Token } from '../tokens/token';
import { repairUnit } from '@steadwell/catalogue/units';
import { isQualifier } from '../vocabulary/qualifiers';
import { isResultWord } from '../vocabulary/resultWords';
import type { Figure } from './figures';

const LONGEST_UNIT_TOKENS = 3;
/** In a sentence, a unit further from the value than this belongs to something else. */
const NEARBY_TOKENS = 9;

function asUnit(words: readonly Token[]): Token[] {
  const confidence = Math.min(...words.map((word) => word.confidence));
  const joined = { ...spanOf(words), text: textOf(words), key: keyOfTokens(words), confidence };
  return words.slice(0, 1).map((first) => ({ ...first, ...joined, kind: 'unit', figures: [] }));
}

/** "218 Angstrom", in a cell of its own. */
function isValueAndWord([value, word, ...rest]: readonly Token[]): boolean {
  const isShaped = value?.kind === 'number' && value.gap === 'cell' && rest.length === 0;
  return (
    isShaped &&
    word?.kind === 'word' &&
    /^[a-z.]{3,}$/.test(word.key) &&
    !isResultWord(word.key) &&
    !isQualifier(word.key)
  );
}

/** Takes as units the words that only their column, or a repair of OCR, shows to be one. */
export function withHiddenUnits({ label, data, page }: Line, guide: Guide): readonly Token[] {
  if (!data.some(isNumeric) || data.some(({ kind }) => kind === 'unit')) return data;
  return cellsOf(data).flatMap((cell) => {
    const start = cell.findIndex(({ kind }) => kind === 'word');
    const end = isBeforeRange(cell, start) ? start + 1 : cell.length;
    const words = start < 0 ? [] : cell.slice(start, end);
    if (words.length === 0 || words.length > LONGEST_UNIT_TOKENS || cell[start - 1]?.kind === 'mark')
      return cell;
    const isUnit =
      (start === 0 && guide.isUnder('unit', spanOf(words))) ||
      (isNumeric(cell[start - 1]) && isBeforeRange(cell, start)) ||
      (isValueAndWord(cell) && !isBiomarkerName(textOf(label))) ||
      /^(?!n\/a$)[\p{L}\d]{1,8}\/\p{L}[\p{L}\d]{0,6}$/u.test(keyOfTokens(words)) ||
      (page.source === 'ocr' && repairUnit(textOf(words)) !== null);
    return isUnit ? [...cell.slice(0, start), ...asUnit(words), ...cell.slice(end)] : cell;
  });
}

/** "ML" under "Site" is the main laboratory. */
function isSiteCode(unit: Token, { page }: Line, guide: Guide): boolean {
  return unit.gap === 'cell' && /^[A-Z]+$/.test(casedText([unit], page)) && guide.isUnder('other', unit);
}

/** The units on a line that its result could have. `others` are its figures that are not the result. */
export function unitsIn(
  line: Line,
  data: readonly Token[],
  others: readonly Figure[],
  guide: Guide,
): Token[] {
  const isInRemark = (unit: Token): boolean =>
    unit.gap !== 'cell' &&
    others.some((other) => other.unit === unit && other.role === 'other' && other.token.kind === 'number');
  return data.filter(
    (token, index) =>
      token.kind === 'unit' &&
      (line.cells.length > 1 ? !isSiteCode(token, line, guide) && !isInRemark(token) : index < NEARBY_TOKENS),
  );
}
