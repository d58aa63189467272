import { DAY_MS } from '@steadwell/domain/time';

import type { PrintedPatient } from '../facts/patient';
import { ageSpanOf, lifeStageOf, trimesterOf } from '../vocabulary/lifeStages';
import { type Sex } from '../vocabulary/qualifiers';

/** What the patient's profile says. Dates are YYYY-MM-DD. */
export interface KnownPatient {
  readonly sex: string | null;
  readonly birthDate: string | null;
  readonly pregnant: boolean | null;
  readonly dueDate?: string | null;
  /** Stands for the sample date where the report prints none. */
  readonly today: string;
}

/** The patient on the day of a sample, as far as report and profile tell. */
export interface Subject {
  readonly sex: Sex | null;
  /** The least and the most that the age can be, in years. */
  readonly age: readonly [number, number] | null;
  readonly pregnant: boolean | null;
  readonly trimester: number | null;
}

const YEAR_DAYS = 365.25;
const TERM_WEEKS = 40;
/** The week in which each trimester starts, and by which the last is over. */
const TRIMESTER_WEEKS = [0, 14, 28, 43];
const SURELY_PAST_MENOPAUSE_YEARS = 60;

const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

function ageOf(
  { ageYears, birthYear }: PrintedPatient,
  birthDate?: string | null,
  day?: string,
): Subject['age'] {
  if (ageYears !== null && (ageYears > 1 || !birthDate)) return [ageYears, ageYears + 0.999];
  if (day === undefined) return null;
  const yearsSince = (born: string): number => daysBetween(born, day) / YEAR_DAYS;
  if (birthDate?.startsWith(`${birthYear ?? ''}`)) return [yearsSince(birthDate), yearsSince(birthDate)];
  return birthYear === null ? null : [yearsSince(`${birthYear}-12-31`), yearsSince(`${birthYear}-01-01`)];
}

/** What the report prints comes first, since the laboratory chose its ranges and flags by that. */
export function subjectOf(printed: PrintedPatient, sampleDate: string | null, known?: KnownPatient): Subject {
  const day = sampleDate ?? known?.today;
  const sex = printed.sex ?? (known?.sex === 'female' || known?.sex === 'male' ? known.sex : null);
  const week = day && known?.dueDate ? TERM_WEEKS - daysBetween(day, known.dueDate) / 7 : NaN;
  const trimester = TRIMESTER_WEEKS.findIndex((start) => week < start);
  const pregnant = sex === 'male' ? false : (known?.pregnant ?? null);
  return {
    sex,
    age: ageOf(printed, known?.birthDate, day),
    // An old report is from before this pregnancy, and perhaps from another.
    pregnant: week < 0 ? null : pregnant,
    trimester: pregnant && trimester > 0 ? trimester : null,
  };
}

function fitsAge(key: string, { age }: Subject): boolean | null | undefined {
  const span = ageSpanOf(key);
  if (!span || !age) return span ? null : undefined;
  const [youngest, oldest] = age.map((years) => span[0] <= years && years < span[1]);
  if (youngest && oldest) return true;
  return age[1] < span[0] || age[0] >= span[1] ? false : null;
}

function fitsStage(key: string, { sex, age, pregnant, trimester }: Subject): boolean | null | undefined {
  const stage = lifeStageOf(key);
  if (stage === null) return undefined;
  if (stage === 'notPregnant') return pregnant === null ? null : !pregnant;
  if (sex === 'male') return false;
  if (age && age[0] >= SURELY_PAST_MENOPAUSE_YEARS) return stage === 'pastMenopause' && (sex ? true : null);
  if (stage !== 'pregnant') return pregnant ? false : null;
  const named = trimesterOf(key);
  if (!pregnant || named === null) return pregnant;
  return trimester === null ? null : named === trimester;
}

/**
 * Whether a range for some age or stage of life is this patient's: null where that is not known, and undefined where
 * its words name neither.
 */
export function fitsLife(key: string, subject: Subject): boolean | null | undefined {
  const answers = [fitsAge(key, subject), fitsStage(key, subject)];
  return [false, null, true].find((answer) => answers.includes(answer));
}
