import type { Person } from '../person/person';
import type { Report } from '../report/report';
import { meaningOf, type Result } from '../report/result';
import { medicinesMoving, wasTaken } from './context';
import { inParagraphs, medicinesText, sentencesOf } from './phrases';

const ADULT_YEARS = 18;
const WARNING = /\bget (?:care|it checked)|emergency/i;
const OTHER_SEX_SENTENCE = { female: /In men, [^.]*\. ?/g, male: /In women, [^.]*\. ?/g };
const ADULT_CAUSES = /alcohol|beer|smoking|\bage\b|menopause|cancer|a growth|a period/i;

export function forSex(text: string, { sex }: Person): string {
  return sex === null ? text : text.replace(OTHER_SEX_SENTENCE[sex], '').trim();
}

function stageOf({ pregnancy, ageYears }: Person): string | null {
  if (pregnancy?.stage === 'pregnant') return 'in pregnancy';
  return ageYears !== null && ageYears < ADULT_YEARS ? 'in children' : null;
}

export interface GeneralWords {
  readonly reasons: string;
  readonly next: string;
  readonly warnings: readonly string[];
}

/** What a test's own words say of a result that no pattern accounts for, less what can't be true of this patient. */
export function generalWords(result: Result, report: Report): GeneralWords {
  const { reasons = '', nextStep = '' } = meaningOf(result) ?? {};
  const steps = sentencesOf(nextStep);
  const stage = stageOf(report.person);
  const fits = (text: string): boolean => !stage || !ADULT_CAUSES.test(text);
  const medicines = medicinesMoving(result, report, 'further').filter(wasTaken);
  const verb = result.outcome === 'low' ? 'lower' : 'raise';
  return {
    reasons: inParagraphs([
      [
        fits(reasons)
          ? forSex(reasons, report.person)
          : `The usual level and the common reasons differ ${stage}.`,
        medicines.length > 0 && `Of your medicines, ${medicinesText(medicines)} can ${verb} it.`,
      ],
    ]),
    next: steps.filter((step) => !WARNING.test(step) && fits(step)).join(' '),
    warnings: steps.filter((step) => WARNING.test(step)),
  };
}
