import { isBiomarkerName } from '../catalogue';
import { textOf, type Token } from '../tokens/token';
import { isUnit } from '../units';
import { SUBTYPE } from '../vocabulary/notTests';
import { keyOf } from '../vocabulary/phrases';
import type { Anchor } from './anchors';
import { hasResult, type Reading } from './readings';
import { nameText } from './wrappedNames';

const HEADING_REACH_LINES = 6;

export interface Name {
  readonly printed: string;
  /** What to look up: without a unit, and with the heading that a name such as "Direct" needs. */
  readonly lookup: string;
  readonly unit: string | null;
  readonly tokens: readonly Token[];
}

/** "Glucose (mg/dL)", "Glucose, mg/dL" and "Neutrophils %". */
function unitIn(name: string): { unit: string | null; rest: string } {
  const match = /[([]([^()[\]]+)[)\]]$|(?:, ?| (?:in |en )?)([^\s([]*\/[^\s)\]]+|fL|pg)$|(%)/i.exec(name);
  const unit = match?.[1] ?? match?.[2] ?? match?.[3];
  if (!match || unit === undefined || !isUnit(unit) || /^(?:ratio|index|s)$/i.test(unit))
    return { unit: null, rest: name };
  return { unit, rest: unit === '%' ? name : name.slice(0, match.index).trim() };
}

function underHeading(name: string, { titleAt }: Anchor, readings: readonly Reading[]): string {
  if (isBiomarkerName(name)) return name;
  const above = readings.slice(Math.max(0, titleAt - HEADING_REACH_LINES), titleAt);
  const heading = above.findLast((reading) => /biomarker|name/.test(reading.kind) && !hasResult(reading));
  const full = heading ? `${textOf(heading.name)} ${name}` : name;
  return SUBTYPE.test(keyOf(name)) && isBiomarkerName(full) ? full : name;
}

/** OCR sets a raised footnote number on the line, and often misreads it: "Platelets 02", "Platelets2". */
function withoutFootnote(name: string, isOcr: boolean): string {
  const bare = name.replace(isOcr ? /(?<=[a-z]{3}|[.)]) ?[0o°]?\d$/i : /(?<=\D) 0\d$/, '');
  if (bare === name || isBiomarkerName(name)) return name;
  return /0\d$/.test(name) || isBiomarkerName(bare) ? bare : name;
}

export function nameOf(parts: readonly Reading[], anchor: Anchor, readings: readonly Reading[]): Name {
  const printed = withoutFootnote(
    nameText(parts).replace(/[*†‡]+$/, ''),
    anchor.result.line.page.source === 'ocr',
  );
  const { unit, rest } = unitIn(printed);
  return {
    printed,
    unit,
    lookup: underHeading(rest, anchor, readings),
    tokens: parts.flatMap(({ name }) => name),
  };
}
