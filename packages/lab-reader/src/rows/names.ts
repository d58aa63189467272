import { isBiomarkerName } from '@steadwell/catalogue/biomarkers';
import { textOf, type Token } from '../tokens/token';
import { isUnit, repairUnit } from '@steadwell/catalogue/units';
import { SUBTYPE } from '../vocabulary/notTests';
import { keyOf } from '../vocabulary/phrases';
import { CLOCK_TIME } from '../vocabulary/timings';
import type { Anchor } from './anchors';
import { hasResult } from './lineKinds';
import type { ParsedLine } from './parsedLines';
import { nameText } from './wrappedNames';

const HEADING_REACH_LINES = 6;
const OTHER_SCRIPT = /[^\P{L}\p{sc=Latin}]{2}|\p{sc=Han}/u;
const URINE_IN_OTHER_SCRIPTS = /尿(?![素酸])|моч[аеи](?!\p{L})|ούρων|بول|소변/iu;

export interface Name {
  readonly printed: string;
  /** What to look up: without a unit, and with the heading that a name such as "Direct" needs. */
  readonly lookup: string;
  readonly unit: string | null;
  readonly tokens: readonly Token[];
}

/** "Glucose (mg/dL)", "Glucose, mg/dL" and "Neutrophils %". */
function unitIn(name: string, isOcr: boolean): { unit: string | null; rest: string } {
  const match =
    /[([]([^()[\]]+(?:\/\([^()]+\))?)[)\]]$|(?:, ?| (?:in |en )?)([^\s([]*\/[^\s)\]]+|fL|pg)$/i.exec(name);
  const unit = (match?.[1] ?? match?.[2] ?? '').trim();
  const isReadable = isUnit(unit) || (isOcr && unit.includes('/') && repairUnit(unit) !== null);
  if (match && isReadable && !/^(?:ratio|index|s|%)$/i.test(unit))
    return { unit, rest: name.slice(0, match.index).trim() };
  return { unit: name.includes('%') ? '%' : null, rest: name };
}

/** A test's code may follow its name: "(XE2q0)" and "(44I4.)" in Britain, "(ICD-9: L43)" in Poland. */
function withoutCode(name: string): string {
  return name.replace(/ \((?:X[\dA-Za-z]{4}|4[\dA-Za-z.]{4}|(?:ICD|LOINC|CPT)[^()]*)\)$/i, '');
}

/** A name in another script is known by its bracket: "血红蛋白(HGB)". Outside one, "T4" could follow the word for free. */
function inLatinScript(name: string): string {
  const bracket = OTHER_SCRIPT.test(name) ? /[([【]([ -'*-Z^-~]+)[)\]】]/.exec(name)?.[1] : undefined;
  if (bracket === undefined || isBiomarkerName(name)) return name;
  return URINE_IN_OTHER_SCRIPTS.test(name) ? `${bracket}, urine` : bracket;
}

function withoutClockTime(name: string): string {
  const bare = name
    .replace(CLOCK_TIME, '')
    .replace(/\(\)|[ ,]+$/g, '')
    .trim();
  return bare === name || isBiomarkerName(name) ? name : bare;
}

function underHeading(name: string, { titleAt }: Anchor, parsedLines: readonly ParsedLine[]): string {
  if (isBiomarkerName(name)) return name;
  const above = parsedLines.slice(Math.max(0, titleAt - HEADING_REACH_LINES), titleAt);
  const heading = above.findLast((parsed) => /biomarker|name/.test(parsed.kind) && !hasResult(parsed));
  const full = heading ? `${textOf(heading.name)} ${name}` : name;
  return SUBTYPE.test(keyOf(name)) && isBiomarkerName(full) ? full : name;
}

/** OCR sets a raised footnote number on the line, and often misreads it: "Platelets 02", "Platelets2". */
function withoutFootnote(name: string, isOcr: boolean): string {
  const bare = name.replace(isOcr ? /(?<=[a-z]{3}|[.)]) ?[0o°]?\d$|(?<=\D) 0\d$/i : /(?<=\D) 0\d$/, '');
  if (bare === name || isBiomarkerName(name)) return name;
  return /0\d$/.test(name) || isBiomarkerName(bare) ? bare : name;
}

export function nameOf(
  parts: readonly ParsedLine[],
  anchor: Anchor,
  parsedLines: readonly ParsedLine[],
): Name {
  const isOcr = anchor.result.line.page.source === 'ocr';
  const printed = withoutFootnote(nameText(parts).replace(/\*+$|(?<!\(.*) \d\)$/, ''), isOcr);
  const { unit, rest } = unitIn(withoutCode(printed), isOcr);
  return {
    printed,
    unit,
    lookup: underHeading(withoutClockTime(inLatinScript(rest)), anchor, parsedLines),
    tokens: parts.flatMap(({ name }) => name),
  };
}
