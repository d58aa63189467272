import { PRESSURE_CRISIS_ADVICE } from '../measurements';
import { HEALTH_DOMAINS, type QuestionnaireResponse, type Recommendation } from '../records';
import type { Concern } from './concerns';
import { DOMAIN_LABELS, latestResponseFor } from './scores';

const HIGH_PRESSURE_ADVICE =
  'One high reading says little. Measure morning and evening for a week, seated and rested, and show the readings to a clinician.';

export interface Advice extends Pick<Recommendation, 'id' | 'source' | 'text'> {
  readonly topic: string;
  readonly urgent: boolean;
}

function biomarkerAdvice(concerns: readonly Concern[], urgent: boolean): Advice[] {
  const names = concerns
    .flatMap((one) => (one.kind === 'biomarker' && one.urgent === urgent ? one.trend.name : []))
    .join(', ');
  if (names === '') return [];
  const text = urgent
    ? `Contact a clinician now, unless one has already seen this: ${names}.`
    : `Ask a clinician what your latest values mean for you, and when to test again: ${names}.`;
  return [
    { id: urgent ? 'critical' : 'out-of-range', source: 'biomarker', topic: 'Lab results', text, urgent },
  ];
}

function pressureAdvice(concerns: readonly Concern[]): Advice[] {
  return concerns
    .filter(({ kind }) => kind === 'pressure')
    .map(({ key, urgent }) => ({
      id: key,
      source: 'measurement',
      topic: 'Blood pressure',
      text: urgent ? PRESSURE_CRISIS_ADVICE : HIGH_PRESSURE_ADVICE,
      urgent,
    }));
}

/** Two phones can each take the questionnaire offline. Only the later one's advice stands. */
function storedAdvice(recommendation: Recommendation, responses: readonly QuestionnaireResponse[]): Advice[] {
  const { id, source, text, createdAt } = recommendation;
  const domain = HEALTH_DOMAINS.find((one) => one === recommendation.domain);
  const latest = domain && latestResponseFor(domain, responses);
  if (source === 'questionnaire' && latest && createdAt < latest.submittedAt) return [];
  return [{ id, source, text, topic: domain ? DOMAIN_LABELS[domain] : recommendation.domain, urgent: false }];
}

/** Recommendations from biomarkers and measurements follow the current concerns; a questionnaire's are stored. */
export function currentAdvice(
  concerns: readonly Concern[],
  stored: readonly Recommendation[],
  responses: readonly QuestionnaireResponse[],
): Advice[] {
  return [
    ...biomarkerAdvice(concerns, true),
    ...pressureAdvice(concerns),
    ...biomarkerAdvice(concerns, false),
    ...stored.flatMap((one) => storedAdvice(one, responses)).sort((a, b) => (a.topic < b.topic ? -1 : 1)),
  ].sort((a, b) => Number(b.urgent) - Number(a.urgent));
}
