import { type Specimen, specimenOf } from '@steadwell/catalogue/biomarkers';
import { type Guide, guideLines } from '../layout/guide';
import { casedText } from '../layout/letterCase';
import { emsBelow, endsSentence, type Line } from '../layout/lines';
import type { Table } from '../layout/tables';
import { isLimit, isNumeric, keyOfTokens, textOf, type Token } from '../tokens/token';
import { OTHER_TABLE_HEADING, OTHER_TABLE_TITLE } from '../vocabulary/headings';
import { METHOD_LABEL } from '../vocabulary/notTests';
import { isQualifier } from '../vocabulary/qualifiers';
import { findingOf } from '../vocabulary/resultWords';
import { type Fields, fieldsOf } from './fields';
import { isContactLine, kindOf, type LabelKind, nameIn } from './labels';
import { partByColumns, withRemarkInLabel } from './partByColumns';

const NEXT_ROW_EMS = 3;

/** One line, read by itself. */
export interface ParsedLine {
  readonly line: Line;
  readonly guide: Guide;
  readonly name: readonly Token[];
  readonly kind: LabelKind;
  readonly fields: Fields;
  /** What the last heading or specimen line announced. */
  readonly specimen: Specimen | null;
  /** Under a header of tiers, such as "Desirable, Borderline, High". */
  readonly isInGuideline: boolean;
  /** In a table of something else, such as doses or prices. */
  readonly isInOtherTable: boolean;
  /** A value or a label such as "Reference value" has come, and no range for it yet. */
  readonly awaitsRange: boolean;
}

function afterName(line: Line, name: readonly Token[], kind: LabelKind): readonly Token[] {
  if (kind === 'paperwork' && isContactLine(line)) return [];
  if (kind === 'paperwork' && !line.data.some((token) => isLimit(token) || token.kind === 'rangeLabel'))
    return [];
  if (name.length === line.label.length && (kind === 'biomarker' || kind === 'name')) return line.data;
  const last = kind === 'qualifier' || kind === 'none' ? undefined : name.at(-1);
  const rest = [...line.label.slice(last ? line.label.indexOf(last) + 1 : 0), ...line.data];
  return line.label.length === 0 ? rest.filter((token) => !name.includes(token)) : rest;
}

function announcedSpecimen({ line, name, kind, fields }: ParsedLine): Specimen | null {
  if (kind === 'aside') return METHOD_LABEL.test(keyOfTokens(name)) ? specimenOf(textOf(line.tokens)) : null;
  const isHeading = (kind === 'name' || kind === 'biomarker') && line.data.length + fields.words.length === 0;
  return isHeading && !/^\p{Ll}|\.$/u.test(casedText(name, line.page)) ? specimenOf(textOf(name)) : null;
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
  const tiers = cells
    .map(keyOfTokens)
    .filter((key) => /[a-z]/.test(key) && isQualifier(key) && findingOf(key) === null);
  return new Set(tiers).size > 1;
}

function liesInOtherTable(
  line: Line,
  { values, ranges, units }: Fields,
  above: ParsedLine | undefined,
): boolean {
  const { cells, tokens, left, em } = line;
  if (cells.length < 2) return tokens.length <= 4 && OTHER_TABLE_TITLE.test(keyOfTokens(tokens));
  if (values[0]?.token.kind === 'number' && ranges.length > 0 && units.length > 0) return false;
  if (
    above?.isInOtherTable &&
    Math.abs(above.line.left - left) < em &&
    emsBelow(above.line, line) < NEXT_ROW_EMS
  )
    return true;
  return (
    !tokens.some((token) => isNumeric(token) || token.key === ':') &&
    cells.some(
      (cell, index) => (index > 0 || cells.length > 2) && OTHER_TABLE_HEADING.test(keyOfTokens(cell)),
    )
  );
}

/** Whatever is written before a limit in a list under "Reference values:" says whom that limit is for. */
function continuesRangeList(line: Line, kind: LabelKind, above: ParsedLine | undefined): boolean {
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

function kindAfter(above: ParsedLine | undefined, line: Line, ownKind: LabelKind): LabelKind {
  if (continuesRangeList(line, ownKind, above)) return 'qualifier';
  const endsAside =
    above?.kind === 'aside' && ownKind === 'name' && /^[^(]*\)$/.test(keyOfTokens(line.label));
  if (endsAside) return 'aside';
  const mayEndSentence = above?.kind === 'prose' && line.data.length === 0 && !endsSentence(above.line);
  return mayEndSentence && /^\p{Ll}/u.test(casedText(line.label, line.page)) ? 'prose' : ownKind;
}

function parseLine(
  line: Line,
  guide: Guide,
  above: ParsedLine | undefined,
  below: Line | undefined,
  section: Specimen | null,
): ParsedLine {
  const name = nameIn(line, guide);
  const kind = kindAfter(above, line, kindOf(name, line, guide, below));
  const isRangeDue = above?.awaitsRange === true && (kind === 'none' || kind === 'aside');
  const fields = fieldsOf(line, afterName(line, name, kind), guide, isRangeDue);
  const hasNumber = fields.values.some(({ token }) => token.kind === 'number');
  const isInGuideline = headsTiers(line) || (above?.isInGuideline === true && !hasNumber);
  const endsInLabel = line.data.findLast((token) => token.kind !== 'mark')?.kind === 'rangeLabel';
  const awaitsRange = fields.ranges.length === 0 && (hasNumber || endsInLabel || isRangeDue);
  const specimen = ownSpecimen(line, name) ?? section;
  const isInOtherTable = liesInOtherTable(line, fields, above);
  return { line, guide, name, kind, fields, specimen, isInGuideline, isInOtherTable, awaitsRange };
}

export function parseLines(tables: readonly Table[]): ParsedLine[] {
  let section: Specimen | null = null;
  return tables.flatMap((table) => {
    for (const { cells } of table.header) section = specimenOf(textOf(cells[0] ?? [])) ?? section;
    let above: ParsedLine | undefined;
    return guideLines(table).map(({ line, guide }, index) => {
      const valueAbove = above?.awaitsRange ? above.fields.values[0]?.token : undefined;
      const parted = partByColumns(valueAbove ? withRemarkInLabel(line, valueAbove) : line, guide);
      above = parseLine(parted, guide, above, table.lines[index + 1], section);
      section = announcedSpecimen(above) ?? section;
      return above;
    });
  });
}
