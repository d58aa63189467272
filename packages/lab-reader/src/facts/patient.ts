import type { Line } from '../layout/lines';
import { isLimit, keyOfTokens } from '../tokens/token';
import { BIRTH_LABEL, YEARS } from '../vocabulary/labels';
import { type Sex, sexOf } from '../vocabulary/qualifiers';
import { printedDates } from './printedDates';

/** Whom a report says that it is about. The name is never taken. */
export interface PrintedPatient {
  readonly sex: Sex | null;
  readonly birthYear: number | null;
  readonly ageYears: number | null;
}

const LETTERHEAD_LINES = 30;
const OLDEST_YEARS = 120;

const SEX_PATTERNS = [
  // "Sex: F", "Age/Gender: 45 Y / Male"
  /(?<![a-z])(sex[eo]?|gender|genero|geschlecht|sesso|geslacht|cinsiyeti?)(?: ?\/ ?[a-z]+)?[ :]*(?:\d+ ?[a-z(). ]{0,9}?\/ ?)?([a-z]+)/,
  // "geb. 15.10.1962 (M)", "45 years / Female", "1967-08-14 (58F)", "01/01/1970 M"
  /()(?:\d{4} ?\(|\d ?(?:years?|yrs?|y) ?[/,] ?|\d \(\d\d? ?(?=[mf]\))|[/.]\d{4} (?=[mf]$))([a-z]+)/,
];
const BIRTH_YEAR = new RegExp(
  String.raw`${BIRTH_LABEL}\W*(?:year\W*)?((?:19|20)\d\d)(?!\d)|(?<!\d)((?:19|20)\d\d) ?\([mfw]\)`,
);
const AGE = new RegExp(
  String.raw`(?<![a-z])(?<!gestational )(?:age|alter|edad|idade|eta|yasi?|leeftijd|wiek)(?: ?/ ?[a-z]+)?[ :]*(?:[a-z]+ ?/ ?)?(\d{1,3})(?![\d-]| ?(?:mo|me|w|sem|d[ai][ya]|j[o]|tag))|(?<![\d<>-] ?)(\d{1,3}) ?${YEARS} ?[/,] ?(?:m|f|male|female)\b|\d \((\d\d?) ?[mf]\)`,
);

function sexIn(key: string): Sex | null | undefined {
  for (const pattern of SEX_PATTERNS) {
    const [, label = '', word = ''] = pattern.exec(key) ?? [];
    // In Spanish, M is "masculino" on some reports and "mujer" on others.
    if (word === 'm' && /sexo|genero/.test(label)) return null;
    const sex = sexOf(word);
    if (sex) return sex;
  }
  return undefined;
}

function numberIn(keys: readonly string[], pattern: RegExp): number | null {
  const found = keys.flatMap((key) => pattern.exec(key)?.slice(1) ?? []).find(Boolean);
  return found === undefined ? null : Number(found);
}

/** From the head of the first page. A year of birth in two digits could be in either century, and is left out. */
export function printedPatientOf(firstPage: readonly Line[]): PrintedPatient {
  const head = firstPage.slice(0, LETTERHEAD_LINES);
  const keys = head.map(({ tokens }) => keyOfTokens(tokens));
  const besideNoRange = keys.filter((_, index) => !head[index]?.data.some(isLimit));
  const born = printedDates(head).find(({ event }) => event === 'birth');
  const age = numberIn(besideNoRange, AGE);
  return {
    sex: keys.map(sexIn).find((sex) => sex !== undefined) ?? null,
    birthYear: born ? numberIn([born.token.key], /(\d{4})/) : numberIn(keys, BIRTH_YEAR),
    ageYears: age !== null && age <= OLDEST_YEARS ? age : null,
  };
}
