import type { Question } from '../content';
import { HEALTH_DOMAINS, type HealthDomain, type QuestionnaireResponse } from '../records';

/** A domain that scores below this gets a recommendation. */
export const LOW_SCORE = 50;

export const DOMAIN_LABELS: Readonly<Record<HealthDomain, string>> = {
  cardio: 'Cardio',
  metabolic: 'Metabolic',
  sleep: 'Sleep',
  stress: 'Stress',
  activity: 'Activity',
};

export const SCORES_ARE_A_GUIDE = 'Scores are a guide, not a clinical instrument.';

export type DomainScores = QuestionnaireResponse['domainScores'];

/** For each question's id, the positions of the chosen options. */
export type Answers = ReadonlyMap<string, readonly number[]>;

function sum(numbers: readonly number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

function scoreOf(domain: HealthDomain, questions: readonly Question[], answers: Answers): number | null {
  let earned = 0;
  let possible = 0;
  for (const { id, kind, options } of questions) {
    const points = options.map((option) => (option.domain === domain ? option.points : 0));
    earned += sum(points.filter((_, position) => answers.get(id)?.includes(position)));
    possible += kind === 'multi' ? sum(points) : Math.max(...points);
  }
  if (possible === 0) return null;
  const exact = (earned / possible) * 100;
  // Rounding must not lift a low score over the line.
  return Math.min(Math.round(exact), exact < LOW_SCORE ? LOW_SCORE - 1 : 100);
}

/** A domain that the questions don't touch has no score. */
export function scoreAnswers(questions: readonly Question[], answers: Answers): DomainScores {
  const scores: DomainScores = {};
  for (const domain of HEALTH_DOMAINS) {
    const score = scoreOf(domain, questions, answers);
    if (score !== null) scores[domain] = score;
  }
  return scores;
}

export function latestResponseFor(
  domain: HealthDomain,
  responses: readonly QuestionnaireResponse[],
): QuestionnaireResponse | undefined {
  return responses
    .filter(({ domainScores }) => domainScores[domain] !== undefined)
    .sort((a, b) => (a.submittedAt < b.submittedAt ? 1 : -1))[0];
}
