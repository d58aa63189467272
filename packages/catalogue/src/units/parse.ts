import { foldText, memoizeByText } from '@steadwell/domain/text';

import { AMOUNTS, DIVISORS, PATTERN_UNITS, WHOLE_UNITS, type UnitPart } from './spellings';

export const MAX_UNIT_CHARS = 32;

const POWER_OF_TEN = /^(?:10e?|e)\+?0?(3|4|5|6|9|12)(?:cells?)?$/;
const MOLAR_SHORTHAND = /^([mµμunp])M$/;
const GRAMS_OR_GIGA = /^g ?\/ ?l$/i;
const COUNTED_IN = new Set(['L', 'hpf', 'lpf']);
const FIBRIN_BASIS = /feu|ddu/;

function squash(text: string): string {
  return foldText(text.replace(MOLAR_SHORTHAND, '$1mol/L'))
    .replace(/\(calc\)| per /g, (found) => (found === ' per ' ? '/' : ''))
    .replace(/^per /, '/')
    .replace(/(?<=\/l) ?\(?37 ?°? ?c?\)?$/, '')
    .replace(/[\s.^*()[\]{}·-]/g, '')
    .replace(/μ|micro(?!n)/g, 'u')
    .replace(/^ug(?:hb)?\/g(?:fa?eces|stool)?$/, 'ug/g')
    .replace(/^[x×](?=[1e])/, '')
    .replace(/(?<=\/(?:m?g|gm|m?mol))(?:de|of)?[ck]r(?:t|ea[a-z]*)?$/, '')
    .replace(/(?<=^(?:[mu]|mc)?g[mr]?s?)\/?%$/, '/dl');
}

function amountOf(text: string): UnitPart | undefined {
  const power = POWER_OF_TEN.exec(text)?.[1];
  if (power === undefined) return AMOUNTS.get(text.replace(/(?<=.)cells$/, ''));
  return { symbol: `10^${power}`, base: 'count', size: 10 ** Number(power) };
}

function quotientOf(text: string): UnitPart | null {
  const [above = '', below = '', ...rest] = text.split('/');
  const divisor = DIVISORS.get(below);
  const amount = divisor && amountOf(above);
  if (!amount || rest.length > 0) return null;
  if (amount.base === 'count' && !COUNTED_IN.has(divisor.base)) return null;
  return {
    symbol: `${amount.symbol}/${divisor.symbol}`,
    base: `${amount.base}/${divisor.base}`,
    size: amount.size / divisor.size,
  };
}

const parseUnit = memoizeByText((printed: string): UnitPart | null => {
  if (printed.length > MAX_UNIT_CHARS) return null;
  const trimmed = printed.trim();
  // Once squashed, the values in "10.3 /µL" and "103 /µL" would pass for a power of ten.
  if (/^10(?:[.-]\d|\d+ (?!\/ ?l$))/i.test(trimmed)) return null;
  if (GRAMS_OR_GIGA.test(trimmed) && trimmed.startsWith('G')) return quotientOf('giga/l');

  // A bare "µL" means cells in that volume, but "UL" is U/L that lost its slash.
  if (/^U[lL]$/.test(trimmed)) return null;

  const text = squash(trimmed);
  const basis = FIBRIN_BASIS.exec(text)?.[0].toUpperCase();
  if (basis !== undefined) {
    const unit = quotientOf(text.replace(FIBRIN_BASIS, ''));
    return unit && { ...unit, symbol: `${unit.symbol} ${basis}`, base: `${unit.base} ${basis}` };
  }
  return WHOLE_UNITS.get(text) ?? PATTERN_UNITS.find(([form]) => form.test(text))?.[1] ?? quotientOf(text);
});

/** The one spelling of a printed unit, or null if the text is no unit. */
export function canonicalUnit(text: string): string | null {
  return parseUnit(text)?.symbol ?? null;
}

export function isUnit(text: string): boolean {
  return parseUnit(text) !== null;
}

function spellingsOf(text: string): readonly string[] {
  if (text === '' || /^(\(calc\)|inr|ph)$/i.test(text)) return ['ratio'];
  // Reports set in capitals print grams as G, which elsewhere means 10^9 cells.
  if (GRAMS_OR_GIGA.test(text)) return ['g/L', 'G/L'];
  // "mil" is a thousand in Spain and Brazil, and a million in the United States.
  if (/^mil\.? ?\//i.test(text)) return [text, text.replace(/^mil/i, 'million')];
  return [text];
}

/**
 * What a printed unit can measure. Units that give the same number share a measure, as ng/mL and µg/L do.
 * A few spellings have two, and only the biomarker can tell which is meant.
 */
export const measuresOf = memoizeByText((text: string): readonly string[] => {
  return spellingsOf(text.trim()).flatMap((spelling) => {
    const unit = parseUnit(spelling);
    return unit ? [`${unit.size.toExponential(5)} ${unit.base}`] : [];
  });
});
