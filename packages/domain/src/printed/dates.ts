export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** How a report writes its dates, and when its sample was collected. */
export interface Calendar {
  readonly order: DateOrder | null;
  readonly sampleDate: string | null;
}

/** English, German, French, Spanish, Portuguese, Italian, Dutch and Turkish, in full and cut short. */
const MONTHS = [
  'jan(?:uary?|uari|vier|v|eiro|ner)?|ene(?:ro)?|gen(?:naio)?|ocak',
  'feb(?:ruary?|ruari|rero|braio)?|fev(?:rier|r|ereiro)?|subat',
  'mar(?:ch|z|s|zo|co|t)?|mrz|mrt|maart',
  'apr(?:ile?)?|a[vb]r(?:il)?|nisan',
  'ma[iy]o?|mag(?:gio)?|mei|mayis',
  'jun(?:e|io?|ho)?|juin|giu(?:gno)?|haziran',
  'jul(?:y|io?|ho)?|juil(?:let)?|lug(?:lio)?|temmuz',
  'aug(?:ust(?:us)?)?|aout?|ago(?:sto)?|agustos',
  'sep(?:t(?:ember|i?embre)?)?|set(?:embro|tembre)?|eylul',
  'o[ck]t(?:ober|[ou]bre)?|out(?:ubro)?|ott(?:obre)?|ekim',
  'nov(?:ember|i?embre|embro)?|kasim',
  'de[cz](?:ember|embr[eo])?|dic(?:i?embre)?|aralik',
];
const MONTH_PATTERNS = MONTHS.map((names) => new RegExp(`(?<![a-z])(?:${names})(?![a-z])`));
const MONTH = String.raw`(?:${MONTHS.join('|')})\.?`;
const YEAR = String.raw`(?:19|20)\d\d`;

/** Sticky, for a key. A time may follow without a space, as OCR leaves it. */
export const DATE = new RegExp(
  `(?:${[
    String.raw`${YEAR}([-/.])[01]?\d\1[0-3]?\d`,
    String.raw`[0-3]?\d([-/.])[0-3]?\d\2(?:${YEAR}|\d\d)`,
    String.raw`[0-3]?\d\. [01]?\d\. ${YEAR}`,
    String.raw`${YEAR}[-/ ]${MONTH}[-/ ][0-3]?\d`,
    String.raw`[0-3]?\d(?:st|nd|rd|th|er|\.)?[-/ ]?(?:de )?${MONTH},?[-/ ]?(?:del? )?(?:${YEAR}|\d\d(?!:))`,
    String.raw`${MONTH}[-/ ]?[0-3]?\d(?:st|nd|rd|th)?,?[-/ ]?${YEAR}`,
    String.raw`(?:${MONTH}[- ]|[01]\d/)${YEAR}`,
  ].join('|')})(?:(?![.,]?\\d)|(?=,?\\d\\d?:\\d\\d))`,
  'y',
);

function calendarDate(year: number, month: number, day: number): string | null {
  const century = year < 70 ? 2000 : 1900;
  const date = new Date(Date.UTC(year < 100 ? century + year : year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day
    ? date.toISOString().slice(0, 10)
    : null;
}

/** A date that `DATE` matched, as YYYY-MM-DD. Null if there is no such day, or if it takes an order to tell which. */
export function parseDate(key: string, order: DateOrder | null): string | null {
  const [first = NaN, second = NaN, third = NaN] = (key.match(/\d+/g) ?? []).map(Number);
  if (Number.isNaN(third)) {
    const month = MONTH_PATTERNS.findIndex((pattern) => pattern.test(key)) + 1;
    return first > 31 ? calendarDate(first, month, second) : calendarDate(second, month, first);
  }
  if (first > 31) return calendarDate(first, second, third);
  const dayFirst = calendarDate(third, second, first);
  const monthFirst = calendarDate(third, first, second);
  if (dayFirst === null || monthFirst === null || dayFirst === monthFirst) return dayFirst ?? monthFirst;
  if (order === null) return key.includes('.') ? dayFirst : null;
  return order === 'dayFirst' ? dayFirst : monthFirst;
}

/** What to sort a column's date by. It may give only month and year. */
export function sortableDate(key: string, order: DateOrder | null): string {
  return parseDate(key, order ?? 'dayFirst') ?? parseDate(`1/${key}`, 'dayFirst') ?? '';
}

export function latestOf(days: readonly (string | null)[]): string | null {
  return days.reduce<string | null>((latest, day) => ((day ?? '') > (latest ?? '') ? day : latest), null);
}

/** The order that a date gives away by itself, as 27/08/24 does. */
export function evidentOrder(key: string): DateOrder | null {
  const [, first, second] = /^(\d\d?)[-/.](\d\d?)[-/.]/.exec(key) ?? [];
  if (Number(first) > 12) return 'dayFirst';
  return Number(second) > 12 ? 'monthFirst' : null;
}
