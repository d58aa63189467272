import { ageOn } from '@steadwell/domain/measurements';
import { formatList } from '@steadwell/domain/text';
import type { Report } from '@steadwell/lab-reader';

import type { Background } from './background';
import type { Draft } from './draft';

/** Laboratories round an age, or keep the one from registration. */
const AGE_TOLERANCE_YEARS = 2;

interface Difference {
  readonly printed: string;
  readonly own: string;
}

function inSex(printed: Report['patient'], { sex }: Background): Difference[] {
  const isKnown = printed.sex !== null && (sex === 'female' || sex === 'male');
  return isKnown && printed.sex !== sex ? [{ printed: printed.sex, own: sex }] : [];
}

function inAge(
  { birthYear, ageYears }: Report['patient'],
  { sampleDate }: Draft,
  { birthDate }: Background,
): Difference[] {
  if (birthDate === null) return [];
  const year = Number(birthDate.slice(0, 4));
  if (birthYear !== null)
    return birthYear === year ? [] : [{ printed: `born in ${birthYear}`, own: `born in ${year}` }];
  const age = ageOn(sampleDate, birthDate) ?? 0;
  return ageYears !== null && Math.abs(ageYears - age) > AGE_TOLERANCE_YEARS
    ? [{ printed: `aged ${Math.floor(ageYears)}`, own: `aged ${Math.floor(age)}` }]
    : [];
}

/** Null unless a printed sex or age rules the patient out. */
export function otherPatient(draft: Draft, background: Background): string | null {
  const differences = draft.printedPatients
    ?.map((printed) => [...inSex(printed, background), ...inAge(printed, draft, background)])
    .find((found) => found.length > 0);
  if (!differences) return null;
  const describe = (side: keyof Difference): string => formatList(differences.map((found) => found[side]));
  return `This may be someone else’s report. It says ${describe('printed')}, but the patient’s profile says ${describe('own')}.`;
}
