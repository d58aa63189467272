import { daysBetween } from '@steadwell/domain/plan';

import type { PatientContext } from '../input';

const TERM_DAYS = 280;
const OVERDUE_DAYS = 14;
const POSTNATAL_DAYS = 42;

/** `postnatal` is the six weeks after the birth, in which pregnancy's dangers go on. */
export interface Pregnancy {
  readonly stage: 'pregnant' | 'postnatal';
  readonly weeks: number | null;
}

const POSTNATAL: Pregnancy = { stage: 'postnatal', weeks: null };
const BIRTH =
  /post[ -]?(?:partum|natal)|gave birth|given birth|had (?:a|my) baby|(?:after|since) (?:the |giving )?(?:birth|delivery)|delivered|ca?esarean|c-section/;
const PREGNANT = /\bpregnant\b|weeks?['’]? (?:of )?(?:gestation|pregnancy)|^pregnancy\b/;
const NOT_YET = /trying|planning|hop(?:e|ing)|\b(?:get|be|was|when|test)\b/;
const SPAN = /(\d+)(?:\+\d)? ?(d|w|month|year)/;
const DAYS_IN: Readonly<Record<string, number>> = { d: 1, w: 7, month: 30, year: 365 };

function daysIn(clause: string): number | null {
  const [, count, unit = ''] = SPAN.exec(clause) ?? [];
  return count === undefined ? null : Number(count) * (DAYS_IN[unit] ?? 1);
}

function byDates(sampleDate: string, dueDate: string, endedOn: string | null | undefined): Pregnancy | null {
  const day = TERM_DAYS + daysBetween(dueDate, sampleDate);
  const sinceBirth = daysBetween(endedOn ?? dueDate, sampleDate);
  if (day < 0 || sinceBirth > POSTNATAL_DAYS) return null;
  return sinceBirth > (endedOn ? 0 : OVERDUE_DAYS) ? POSTNATAL : { stage: 'pregnant', weeks: day / 7 };
}

/** As on the sample date. Dates decide where there are any, and then what the patient ticked or typed. */
export function pregnancyOf(
  patient: PatientContext,
  sampleDate: string,
  clauses: readonly string[],
): Pregnancy | null {
  if (patient.dueDate) return byDates(sampleDate, patient.dueDate, patient.pregnancyEndedOn);

  const said = clauses.find((clause) => PREGNANT.test(clause) && !NOT_YET.test(clause));
  if (patient.pregnant ?? (said !== undefined && patient.sex !== 'male')) {
    const days =
      daysIn(said ?? '') ?? daysIn(clauses.find((clause) => /^\d+(?:\+\d)? ?weeks$/.test(clause)) ?? '');
    return { stage: 'pregnant', weeks: days === null ? null : days / 7 };
  }
  const isRecent = (clause: string): boolean =>
    (daysIn(clause) ??
      (/^post[ -]?\w+$|just|recent|last week|(?:day|week)s? /.test(clause) ? 0 : Infinity)) <= POSTNATAL_DAYS;
  return clauses.some((clause) => BIRTH.test(clause) && isRecent(clause)) ? POSTNATAL : null;
}
