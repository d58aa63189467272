import { greatest, median, pairs, sort } from 'd3-array';

import { emsApart, type Line, wordsUnder } from '../layout/lines';
import type { Findings } from '../results/findResults';
import type { Result } from '../results/interpret';
import { isNamed } from '../rows/lineKinds';
import type { ParsedLine } from '../rows/parsedLines';
import { isLimit, overlaps, restOfCell, type Span, spanOf, type Token } from '../tokens/token';
import { tokenize } from '../tokens/tokenize';

const FIELDS = ['value', 'unit', 'range'] as const;
type Field = (typeof FIELDS)[number];

/** A place that should hold one part of a result, by what was read there or by the rows around it. */
export interface Cell {
  readonly holds: Field | 'name' | 'date';
  /** What the first look made of it, which may be nothing. */
  readonly tokens: readonly Token[];
  /** Where the rows around it have theirs. */
  readonly column?: Span;
  readonly line: Line;
  readonly em: number;
  readonly result?: Result;
}

interface Row {
  readonly parsed: ParsedLine;
  readonly result?: Result;
}

const WITNESSES = 10;
const INDENT_EMS = 4;
const NEXT_ROW_EMS = 3.5;
/** Two limits further apart than this stand at the ends of a bar, or in columns of their own. */
const WIDEST_DASH_EMS = 2;
const LONGEST_UNIT_TOKENS = 3;
const CLEAR_CONFIDENCE = 0.8;

/** "Glucose (mg/dL)", also where the bracket was misread. */
function unitInName({ printed: { name }, match }: Result): Token | undefined {
  const mayHaveUnit = name.unit !== null || (match?.unitFits === false && /\/.*[)\]]$/.test(name.printed));
  return mayHaveUnit ? name.tokens.findLast(({ key }) => key.includes('/')) : undefined;
}

function tokenOf(field: Field, result: Result | undefined): Token | undefined {
  if (field === 'range') return result?.range?.limits;
  return result?.printed[field] ?? (result && field === 'unit' ? unitInName(result) : undefined);
}

function isOn({ y }: Line, token: Token | undefined): token is Token {
  return token !== undefined && token.top < y && y < token.bottom;
}

function columnOf(field: Field, witnesses: readonly Result[]): Span | undefined {
  const tokens = witnesses.flatMap((result) => {
    const token = field === 'unit' ? (result.printed.unit ?? undefined) : tokenOf(field, result);
    return isOn(result.printed.parsed.line, token) ? token : [];
  });
  const stacks = tokens.map((token) => tokens.filter((other) => overlaps(token, other)));
  const tallest = greatest(stacks, (stack) => stack.length) ?? [];
  const hasOwnCells = tallest.filter(({ gap }) => gap === 'cell').length >= tallest.length / 3;
  return tallest.length >= Math.max(2, tokens.length / 2) && (hasOwnCells || field !== 'unit')
    ? spanOf(tallest)
    : undefined;
}

function witnessesOf(line: Line, results: readonly Result[]): Result[] {
  const inTable = results.filter(({ printed: { parsed } }) => {
    return parsed.line.cells.length > 1 && Math.abs(parsed.line.left - line.left) < INDENT_EMS * line.em;
  });
  return sort(inTable, ({ printed }) => Math.abs(printed.parsed.line.y - line.y)).slice(0, WITNESSES);
}

/** Without the brackets and clear flags at either end, unless nothing else is there. */
function trimmed(tokens: readonly Token[]): readonly Token[] {
  const matters = ({ kind, confidence, key }: Token): boolean =>
    !/^[()[\]:]$/.test(key) && !(kind === 'flag' && confidence > CLEAR_CONFIDENCE && !/^[-<>]$/.test(key));
  return tokens.some(matters)
    ? tokens.slice(tokens.findIndex(matters), tokens.findLastIndex(matters) + 1)
    : tokens;
}

/** What follows the value or the range in its cell, where a unit would stand. */
function afterNumbers({ printed: { value, parsed }, range }: Result): readonly Token[] {
  const { tokens } = parsed.line;
  const tails = [value, range?.limits].map((number) => {
    const at = tokens.findLastIndex(
      (token) => number && isOn(parsed.line, number) && overlaps(token, number),
    );
    const after = at < 0 ? [] : restOfCell(tokens, at).slice(1);
    const start = after.findIndex(({ kind }) => kind !== 'mark' && kind !== 'flag');
    // Of "fL", only the L may have been read.
    const rest = start < 0 && number === value ? [] : after.slice(Math.max(start, 0));
    const end = rest.findIndex((token) => isLimit(token) || /^[()[\],;]$/.test(token.key));
    return end < 0 ? rest : rest.slice(0, end);
  });
  const mayBeUnit = (tail: readonly Token[]): boolean =>
    tail.length <= LONGEST_UNIT_TOKENS &&
    tail.some(({ kind, key }) => /word|unit|flag/.test(kind) || /^10\d{0,2}$/.test(key));
  return tails.find(mayBeUnit) ?? [];
}

/** Outside any column, a unit that is missing or doesn't fit is looked for right after the numbers. */
function looseCellOf(holds: Field, own: Token | undefined, result: Result): Cell[] {
  const {
    parsed: { line },
    value,
  } = result.printed;
  const tail = holds === 'unit' && !result.match?.unitFits ? afterNumbers(result) : [];
  const tokens = own && !tail.includes(own) ? [own] : tail;
  const [first] = tokens;
  if (first) return [{ holds, tokens, line, em: first.bottom - first.top, result }];
  if (holds !== 'unit' || !value || result.match?.unitFits !== false) return [];
  const { em } = line;
  return [value, result.range?.limits]
    .filter((number) => isOn(line, number))
    .map(({ right }) => ({
      holds,
      tokens,
      column: { left: right + 0.2 * em, right: right + 2 * em },
      line,
      em,
      result,
    }));
}

function fieldCellsOf({ parsed: { line, name }, result }: Row, results: readonly Result[]): Cell[] {
  const witnesses = name.length > 0 && !line.isClause ? witnessesOf(line, results) : [];
  const columns = new Map(FIELDS.map((field) => [field, columnOf(field, witnesses)]));
  const em = median(witnesses, ({ printed }) => printed.parsed.line.em) ?? line.em;
  const isIn = (field: Field, span: Span): boolean => overlaps(columns.get(field) ?? spanOf([]), span);
  const placed = FIELDS.flatMap((field) =>
    results
      .filter(({ printed }) => printed.parsed.line === line)
      .flatMap((each) => tokenOf(field, each) ?? [])
      .filter(
        (token) => isIn(field, token) || !FIELDS.some((other) => isIn(other, token)) || !columns.get(field),
      ),
  );
  const loose = line.tokens.filter((token) => ![...name, ...placed].some((other) => overlaps(other, token)));

  return FIELDS.flatMap((holds): Cell[] => {
    const own = placed.find((token) => token === tokenOf(holds, result));
    const column = columns.get(holds);
    const strays = trimmed(loose.filter((token) => isIn(holds, token)));
    if (isOn(line, own) && isIn(holds, own)) {
      const pieces = strays.filter(
        ({ kind, confidence }) =>
          kind !== 'flag' &&
          kind !== 'mark' &&
          (holds === 'unit' || (holds === 'value' && kind === 'number') || confidence < CLEAR_CONFIDENCE),
      );
      return [{ holds, tokens: sort([own, ...pieces], ({ left }) => left), column, line, em, result }];
    }
    const isTaken = [...name, ...placed].some((token) => isOn(line, token) && isIn(holds, token));
    return [
      ...(result ? looseCellOf(holds, own, result) : []),
      ...(column && !isTaken ? [{ holds, tokens: strays, column, line, em, result }] : []),
    ];
  });
}

function withLimitsApart(cell: Cell): Cell[] {
  const [limits] = cell.tokens;
  const ends = limits?.kind === 'range' ? sort(wordsUnder(limits, cell.line.page), ({ x }) => x) : [];
  const [low, high] = [ends[0], ends.at(-1)];
  const isApart = pairs(ends).some(([a, b]) => b.x - a.x - a.width > WIDEST_DASH_EMS * cell.em);
  if (!low || !high || !isApart) return [cell];
  return [low, high].map((end) => ({
    ...cell,
    holds: 'value',
    tokens: tokenize([end]),
    em: end.height,
    column: undefined,
  }));
}

/** Also the named lines among a table's rows in which no result was found. */
function rowsOf({ results, parsedLines }: Findings): Row[] {
  const known = new Set(results.map(({ printed }) => printed.parsed));
  const named = new Set(results.flatMap(({ printed }) => printed.name.tokens));
  const isAmongRows = ({ line, kind, name }: ParsedLine): boolean =>
    (kind === 'biomarker' || line.cells.length > 1) &&
    !name.some((token) => named.has(token)) &&
    witnessesOf(line, results).some(({ printed }) => emsApart(printed.parsed.line, line) < NEXT_ROW_EMS);
  return [
    ...results.map((result) => ({ result, parsed: result.printed.parsed })),
    ...parsedLines
      .filter((parsed) => !known.has(parsed) && isNamed(parsed) && isAmongRows(parsed))
      .map((parsed) => ({ parsed })),
  ];
}

/** Every cell that a page's results have, or ought to have. */
export function cellsOfResults(findings: Findings): Cell[] {
  const alone = (holds: Cell['holds'], token: Token, line: Line): Cell => ({
    holds,
    tokens: [token],
    line,
    em: line.em,
  });
  const ofRows = rowsOf(findings).flatMap(({ parsed, result }): Cell[] => {
    const { line } = parsed;
    const name = result?.printed.name.tokens ?? [];
    const title = findings.parsedLines.find(
      (other) => other.name[0] === name[0] && other.name.length === name.length,
    );
    return [
      ...fieldCellsOf({ parsed, result }, findings.results).flatMap(withLimitsApart),
      ...(title && name.length > 0
        ? [{ holds: 'name' as const, tokens: name, line: title.line, em: title.line.em, result }]
        : []),
      ...(result?.printed.earlier ?? []).map(({ token }) => alone('value', token, line)),
    ];
  });
  return [...ofRows, ...findings.calendar.collections.map(({ token, line }) => alone('date', token, line))];
}
