import { isBiomarkerName, type Specimen, specimenOf } from '../catalogue';
import { type Guide, guideLines } from '../layout/guide';
import type { Line } from '../layout/lines';
import type { Table } from '../layout/tables';
import {
  cellsOf,
  distance,
  isLimit,
  isNumeric,
  keyOfTokens,
  spanOf,
  textOf,
  type Token,
} from '../tokens/token';
import { headingRoleOf } from '../vocabulary/headings';
import {
  LINKING_WORD,
  METHOD,
  METHOD_LABEL,
  PAPERWORK,
  REMARK,
  RESTATEMENT,
  VITAL_SIGN,
} from '../vocabulary/notTests';
import { isQualifier } from '../vocabulary/qualifiers';
import { findingOf } from '../vocabulary/resultWords';
import { type Fields, fieldsOf } from './fields';

const LONGEST_NAME_WORDS = 10;
const WIDE_SPACE_EMS = 1.3;

/** `aside` is a method, or a word such as "soit"; `name` could be a test's name or a heading. */
type LabelKind = 'none' | 'biomarker' | 'name' | 'aside' | 'qualifier' | 'paperwork' | 'prose';

/** One line, read by itself. */
export interface Reading {
  readonly line: Line;
  readonly guide: Guide;
  readonly name: readonly Token[];
  readonly kind: LabelKind;
  readonly fields: Fields;
  /** What the last heading or specimen line announced. */
  readonly specimen: Specimen | null;
  /** Under a header of tiers, such as "Desirable, Borderline, High". */
  readonly isInGuideline: boolean;
}

function trimmed(cell: readonly Token[], line: Line): readonly Token[] {
  const range = cell.findIndex(({ key }, index) => key === '(' && cell[index + 1]?.kind === 'rangeLabel');
  const name = range > 0 ? cell.slice(0, range) : cell;
  const isLink = ({ key, text }: Token): boolean =>
    /^[:=*.-]+$/.test(key) || (line.cells.length === 1 && line.data.length > 0 && LINKING_WORD.test(text));
  const start = name.findIndex(({ key }) => !/^[.,;:*-]+$/.test(key));
  return start < 0 ? [] : name.slice(start, name.findLastIndex((token) => !isLink(token)) + 1);
}

/** A row may open with a code, a panel or a method as well as with the name, or print the name after the value. */
function nameOf(line: Line, guide: Guide): readonly Token[] {
  const cells = cellsOf(line.label)
    .map((cell) => trimmed(cell, line))
    .filter((cell) => /\p{L}/u.test(textOf(cell)));
  const isInNameColumn = (cell: readonly Token[]): boolean =>
    cell[0]?.kind === 'word' && guide.isUnder('name', spanOf(cell));
  if (cells.length === 0) return line.cells.find(isInNameColumn) ?? [];
  const [first = [], second = []] = cells;
  if (cells.length === 1) return first;
  // A wide space, as after a point in monospace type, parts no columns.
  const isOneName = distance(spanOf(first), spanOf(second)) < WIDE_SPACE_EMS * line.em;
  const joined = [...first, ...second];
  if (
    isOneName &&
    !METHOD.test(keyOfTokens(second)) &&
    (isBiomarkerName(textOf(joined)) || !isBiomarkerName(textOf(first)))
  )
    return joined;
  if (line.data.length === 0) return first;
  return cells.find((cell) => isBiomarkerName(textOf(cell))) ?? cells.find(isInNameColumn) ?? first;
}

/** "Negative" under a card's title. In small letters it ends a wrapped name, as in "Proteína C reactiva". */
function isLoneFinding({ tokens }: Line): boolean {
  return (
    tokens.length <= 2 && /^[A-Z][^\d]*$/.test(textOf(tokens)) && findingOf(keyOfTokens(tokens)) !== null
  );
}

function kindOf(name: readonly Token[], line: Line): LabelKind {
  const key = keyOfTokens(name);
  if (!/\p{L}/u.test(key) || isLoneFinding(line)) return 'none';
  if (name.filter(({ kind }) => kind === 'word').length > LONGEST_NAME_WORDS || REMARK.test(key))
    return 'prose';
  if (/^\([^()]*\)?$/.test(key) || METHOD_LABEL.test(key) || RESTATEMENT.test(key)) return 'aside';
  if (isBiomarkerName(textOf(name))) return 'biomarker';
  if (line.data.length === 2 && line.data[1]?.kind === 'unit' && headingRoleOf(key) === 'unit') return 'none';
  if (isQualifier(key)) return 'qualifier';
  if (VITAL_SIGN.test(key)) return 'prose';
  return PAPERWORK.test(key) ? 'paperwork' : 'name';
}

function afterName(line: Line, name: readonly Token[], kind: LabelKind): readonly Token[] {
  if (kind === 'paperwork' && !line.data.some(isLimit)) return [];
  if (name.length === line.label.length && (kind === 'biomarker' || kind === 'name')) return line.data;
  const last = kind === 'qualifier' || kind === 'none' ? undefined : name.at(-1);
  const rest = [...line.label.slice(last ? line.label.indexOf(last) + 1 : 0), ...line.data];
  return line.label.length === 0 ? rest.filter((token) => !name.includes(token)) : rest;
}

function announcedSpecimen({ line, name, kind, fields }: Reading): Specimen | null {
  if (kind === 'aside') return METHOD_LABEL.test(keyOfTokens(name)) ? specimenOf(textOf(line.tokens)) : null;
  const isHeading = (kind === 'name' || kind === 'biomarker') && line.data.length + fields.words.length === 0;
  return isHeading && !/^\p{Ll}|\.$/u.test(textOf(name)) ? specimenOf(textOf(name)) : null;
}

/** Some tables have a column for the specimen. */
function ownSpecimen({ cells, data }: Line, name: readonly Token[]): Specimen | null {
  if (data.length === 0) return null;
  const words = cells.filter(
    (cell) => cell.length <= 2 && cell.every((token) => token.kind === 'word' && !name.includes(token)),
  );
  return (
    words
      .map((cell) => specimenOf(textOf(cell)))
      .find((specimen) => specimen !== null && specimen !== 'blood') ?? null
  );
}

function headsTiers({ cells, tokens }: Line): boolean {
  if (cells.length < 2 || tokens.some(isNumeric)) return false;
  const tiers = cells.map(keyOfTokens).filter((key) => isQualifier(key) && findingOf(key) === null);
  return new Set(tiers).size > 1;
}

/** Whatever is written before a limit in a list under "Reference values:" says whom that limit is for. */
function continuesRangeList(line: Line, kind: LabelKind, above: Reading | undefined): boolean {
  const isListOpen = above?.kind === 'qualifier' || above?.line.data[0]?.kind === 'rangeLabel';
  const numerics = line.data.filter(isNumeric);
  return (
    isListOpen &&
    kind === 'name' &&
    numerics.length === 1 &&
    isLimit(numerics[0]) &&
    line.data[0]?.key === ':'
  );
}

function readLine(line: Line, guide: Guide, above: Reading | undefined, section: Specimen | null): Reading {
  const name = nameOf(line, guide);
  const ownKind = kindOf(name, line);
  const kind = continuesRangeList(line, ownKind, above) ? 'qualifier' : ownKind;
  const fields = fieldsOf(line, afterName(line, name, kind), guide);
  const hasNumber = fields.values.some(({ token }) => token.kind === 'number');
  const isInGuideline = headsTiers(line) || (above?.isInGuideline === true && !hasNumber);
  return { line, guide, name, kind, fields, specimen: ownSpecimen(line, name) ?? section, isInGuideline };
}

export function readLines(tables: readonly Table[]): Reading[] {
  let section: Specimen | null = null;
  return tables.flatMap((table) => {
    for (const { cells } of table.header) section = specimenOf(textOf(cells[0] ?? [])) ?? section;
    let above: Reading | undefined;
    return guideLines(table).map(({ line, guide }) => {
      above = readLine(line, guide, above, section);
      section = announcedSpecimen(above) ?? section;
      return above;
    });
  });
}
