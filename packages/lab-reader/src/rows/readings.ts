import { isBiomarkerName, type Specimen, specimenOf } from '../catalogue';
import { type Guide, guideLines } from '../layout/guide';
import type { Line } from '../layout/lines';
import type { Table } from '../layout/tables';
import { cellsOf, keyOfTokens, spanOf, textOf, type Token } from '../tokens/token';
import { LINKING_WORD, METHOD_LABEL, PAPERWORK, REMARK, RESTATEMENT } from '../vocabulary/notTests';
import { isQualifier } from '../vocabulary/qualifiers';
import { type Fields, fieldsOf } from './fields';

const LONGEST_NAME_WORDS = 10;

/** `aside` is a method, or a word such as "soit"; `name` could be a test's name or a heading. */
export type LabelKind = 'none' | 'biomarker' | 'name' | 'aside' | 'qualifier' | 'paperwork' | 'prose';

/** One line, read by itself. */
export interface Reading {
  readonly line: Line;
  readonly guide: Guide;
  readonly name: readonly Token[];
  readonly kind: LabelKind;
  readonly fields: Fields;
  /** What the last heading or specimen line announced. */
  readonly specimen: Specimen | null;
}

function trimmed(name: readonly Token[], line: Line): readonly Token[] {
  const isLink = ({ key, text }: Token): boolean =>
    /^[:=*.-]+$/.test(key) || (line.cells.length === 1 && line.data.length > 0 && LINKING_WORD.test(text));
  const start = name.findIndex(({ key }) => !/^[.,;:*-]+$/.test(key));
  return start < 0 ? [] : name.slice(start, name.findLastIndex((token) => !isLink(token)) + 1);
}

/** A row may open with a code, a panel or a method as well as with the name, or print the name after the value. */
function nameOf(line: Line, guide: Guide): readonly Token[] {
  const cells = cellsOf(line.label).map((cell) => trimmed(cell, line));
  const isInNameColumn = (cell: readonly Token[]): boolean =>
    cell[0]?.kind === 'word' && guide.isUnder('name', spanOf(cell));
  if (cells.length === 0) return line.cells.find(isInNameColumn) ?? [];
  if (cells.length === 1 || line.data.length === 0) return cells[0] ?? [];
  return cells.find((cell) => isBiomarkerName(textOf(cell))) ?? cells.find(isInNameColumn) ?? cells[0] ?? [];
}

function kindOf(name: readonly Token[]): LabelKind {
  const key = keyOfTokens(name);
  if (!/\p{L}/u.test(key)) return 'none';
  if (name.filter(({ kind }) => kind === 'word').length > LONGEST_NAME_WORDS || REMARK.test(key))
    return 'prose';
  if (/^\([^()]*\)?$/.test(key) || METHOD_LABEL.test(key) || RESTATEMENT.test(key)) return 'aside';
  if (isBiomarkerName(textOf(name))) return 'biomarker';
  if (isQualifier(key)) return 'qualifier';
  return PAPERWORK.test(key) ? 'paperwork' : 'name';
}

function afterName(line: Line, name: readonly Token[], kind: LabelKind): readonly Token[] {
  const last = kind === 'qualifier' || kind === 'none' ? undefined : name.at(-1);
  const rest = [...line.label.slice(last ? line.label.indexOf(last) + 1 : 0), ...line.data];
  return line.label.length === 0 ? rest.filter((token) => !name.includes(token)) : rest;
}

export function hasResult({ fields }: Reading): boolean {
  return fields.values.length + fields.words.length > 0;
}

function announcedSpecimen(
  line: Line,
  name: readonly Token[],
  kind: LabelKind,
  fields: Fields,
): Specimen | null {
  if (kind === 'aside') return METHOD_LABEL.test(keyOfTokens(name)) ? specimenOf(textOf(line.tokens)) : null;
  const isHeading = (kind === 'name' || kind === 'biomarker') && line.data.length + fields.words.length === 0;
  return isHeading && !/^\p{Ll}|\.$/u.test(textOf(name)) ? specimenOf(textOf(name)) : null;
}

export function readLines(tables: readonly Table[]): Reading[] {
  let specimen: Specimen | null = null;
  return tables.flatMap((table) => {
    for (const { cells } of table.header) specimen = specimenOf(textOf(cells[0] ?? [])) ?? specimen;
    return guideLines(table).map(({ line, guide }) => {
      const name = nameOf(line, guide);
      const kind = kindOf(name);
      const fields = fieldsOf(line, afterName(line, name, kind), guide);
      specimen = announcedSpecimen(line, name, kind, fields) ?? specimen;
      return { line, guide, name, kind, fields, specimen };
    });
  });
}
