import { isUnit, MAX_UNIT_CHARS, measuresOf } from './parse';
import { AMOUNTS, DIVISORS, type UnitPart, WHOLE_UNITS } from './spellings';

const MAX_MISREADINGS = 3;
const MAX_CANDIDATES = 400;

/** What OCR gives, and what was printed. Never m, n or µ for one another: that would hide a thousandfold error. */
const MISREADINGS: readonly (readonly [RegExp, string])[] = [
  [/(?<=mo)[1I|i!]/g, 'l'],
  [/(?<=[/dmuµμnpf])[1I|i!\]]/g, 'L'],
  [/[1l|](?=U)|(?<=U)[1l|](?=\/)/g, 'I'],
  [/(?<=m)0/g, 'o'],
  [/(?<=^[xX×*]? ?)(?:[lI][0Oo]|1[Oo])/g, '10'],
  [/(?<=10)[~'"`’”°A_<>-]+(?=\d)/g, '^'],
  [/^[PpHhJjyμ](?=g|mol|I?U|kat|m3)|(?<=\/)[PpHhJjy](?=[lL1I])/g, 'µ'],
  [/[µμ]u|u[µμ]|[jpL1]u(?=[gLlm])/g, 'µ'],
  [/rn|nn/g, 'm'],
  [/(?<!\d)[9q](?=\/|$)/g, 'g'],
  [/cl(?=[lL])|(?<=\/)[ao](?=[lL])/g, 'd'],
  [/(?<=[a-zA-Z\d])[1Il|\\7J](?=[dmuµμn]?[lL]$)/g, '/'],
  [/(?<=g|mol|U|Eq)(?=[dm]?[lL]$)/g, '/'],
  [/^t(?=[lL]$)/g, 'f'],
  [/^[,:;'|_]+|[,:;'|_-]+$/g, ''],
];

/** The ways in which reports commonly print units, for OCR to choose among. */
export function commonUnitSpellings(): string[] {
  const symbolsOf = (parts: ReadonlyMap<string, UnitPart>, others: string): string[] => [
    ...new Set([...parts.values()].map(({ symbol }) => symbol)),
    ...others.split(', '),
  ];
  const amounts = symbolsOf(
    AMOUNTS,
    'gm, mcg, UI, mUI, µUI, K, M, cells, thou, mil, mill, million, milhões, lakhs, x10^3, x10^6, x10^9, x10^12, x10E3, x10E6',
  );
  const quotients = symbolsOf(DIVISORS, 'mm3, cumm, cmm').flatMap((below) =>
    amounts.map((above) => `${above}/${below}`),
  );
  const others = 'g%, gm%, mg%, µm3, sec, mm/h, mm/hr, mm/1st hr, mm/1st hour, mL/min/1.73, mL/min/1.73m2';
  return [...symbolsOf(WHOLE_UNITS, others), ...quotients].filter(isUnit);
}

function oneStepFrom(text: string): string[] {
  return MISREADINGS.flatMap(([misread, printed]) =>
    [...text.matchAll(misread)].map(
      (found) => text.slice(0, found.index) + printed + text.slice(found.index + found[0].length),
    ),
  );
}

/** The unit that needs the fewest corrections, or null if there is none, or two that differ in meaning. */
function nearestUnit(text: string): string | null {
  let candidates = [text];
  for (let step = 0; step < MAX_MISREADINGS && candidates.length > 0; step += 1) {
    const next = new Set(candidates.flatMap(oneStepFrom));
    candidates = [...next].slice(0, MAX_CANDIDATES);
    const accepted = candidates.filter(isUnit);
    const [first] = accepted;
    if (first === undefined) continue;
    const meanings = new Set(accepted.map((unit) => measuresOf(unit).join()));
    return meanings.size === 1 ? first : null;
  }
  return null;
}

/** The unit that looks like what OCR read, or null if there is none. A real unit keeps its meaning. */
export function repairUnit(text: string): string | null {
  const read = text
    .trim()
    .replace(/^milh[o6]es/, 'milhões')
    .replace(/^(?=[uµμ][lL]$)/, '/');
  if (read.length > MAX_UNIT_CHARS || !/[\p{L}%‰]/u.test(read)) return null;

  const unit = isUnit(read) ? read : nearestUnit(read);
  return (
    unit
      ?.replace(/^[X×](?= ?10)/, 'x')
      .replace(/(?<=^x?10)(?=\d\d?\/)(?!00)/, '^')
      // No laboratory reports picograms a litre.
      .replace(/^[Pp](?=g\/[lL]$)|^P(?=g\/d[lL]$)/, 'µ') ?? null
  );
}
