import { cached } from './cached';

/** A dose in the person's words, and what it takes out of the supply. */
export type Amount = { dose: string | null; units: number };

type Quantity = { value: number; unit: string };

const FRACTION_SIGNS: Readonly<Record<string, string>> = { '½': '1/2', '¼': '1/4', '¾': '3/4' };
const NUMBER_WORDS: Readonly<Record<string, string>> = {
  half: '1/2',
  one: '1',
  two: '2',
  three: '3',
  four: '4',
};
const QUANTITY = /(?:(?:(\d+)\s+)?([1-3])\/([2-4])(?!\d)|(\d*[.,]?\d+))\s*([a-zµ]*)/g;
const COUNTED = /^(tablet|tab|pill|capsule|cap|puff|spray|sachet|patch(e)?|lozenge|suppositor(y|ie))s?$/;
const MEASURED = /^(ml|units?)$/;
/** A larger number with no unit is a strength. */
const MOST_PIECES = 10;

function quantitiesIn(dose: string | null | undefined): Quantity[] {
  const text = (dose ?? '')
    .toLowerCase()
    .replace(/[½¼¾]/g, (sign) => ` ${FRACTION_SIGNS[sign]}`)
    .replace(
      /\b(?:and a )?(half|one|two|three|four)\b(?: an?\b)?/g,
      (_, word: string) => `${NUMBER_WORDS[word]}`,
    )
    .replace(/\b([1-9]\d{0,2})[,. ](000)\b/g, '$1$2');
  return [...text.matchAll(QUANTITY)].map(([, whole, above, below, decimal, unit = '']) => ({
    value: decimal ? Number(decimal.replace(',', '.')) : Number(whole ?? 0) + Number(above) / Number(below),
    unit,
  }));
}

/** The tablets, puffs or millilitres that a dose's own words name: 1.5 for "1½ tablets", but none for "5 mg". */
export function unitsInWords(dose: string | null | undefined): number | null {
  const quantities = quantitiesIn(dose);
  const isAlone = quantities.length === 1;
  const named = quantities.find(
    ({ value, unit }) =>
      COUNTED.test(unit) || (isAlone && (MEASURED.test(unit) || (unit === '' && value <= MOST_PIECES))),
  );
  return named && named.value > 0 && named.value <= 1000 ? named.value : null;
}

const countsByDose = new Map<string, number | null>();

export function amountOf(dose: string | null | undefined, units: number | null | undefined): Amount {
  return { dose: dose || null, units: units ?? cached(countsByDose, dose ?? '', unitsInWords) ?? 1 };
}

/** How many times `other` goes into `dose`, where both are one figure in one unit. */
export function timesAsMuch(dose: string, other: string | null): number | null {
  const [mine, theirs] = [dose, other]
    .map(quantitiesIn)
    .map((all) => (all.length === 1 ? all[0] : undefined));
  if (!mine?.value || !theirs?.value) return null;
  return mine.unit === '' || mine.unit === theirs.unit ? mine.value / theirs.value : null;
}

/** What was really taken in place of the planned amount. A bare number is in the planned dose's unit. */
export function amountTaken(typed: string, planned: Amount): Amount {
  const text = typed.trim();
  if (text === '' || text === planned.dose) return planned;
  const isBare = !/[a-zµ]/i.test(text);
  const dose = isBare ? `${text} ${quantitiesIn(planned.dose).at(-1)?.unit ?? ''}`.trim() : text;
  const share = timesAsMuch(dose, planned.dose);
  const bareCount = isBare && dose === text ? quantitiesIn(text)[0]?.value : undefined;
  const units = share ? share * planned.units : unitsInWords(dose) || bareCount || planned.units;
  return { dose, units: Math.min(units, 1000) };
}
