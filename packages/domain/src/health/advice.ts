import { METRIC_LABELS } from '../measurements';
import { HEALTH_DOMAINS, type QuestionnaireResponse, type Recommendation } from '../records';
import { formatDate } from '../text';
import type { Concern } from './concerns';
import { DOMAIN_LABELS, latestResponseFor } from './scores';

export interface Advice extends Pick<Recommendation, 'id' | 'source' | 'text'> {
  readonly topic: string;
  readonly urgent: boolean;
  /** The report that gave it. */
  readonly labResultId?: string;
}

/** For values that no report has advised on: the patient's own, and those of a report without an urgency. */
function biomarkerAdvice(concerns: readonly Concern[], urgent: boolean): Advice[] {
  const names = concerns
    .flatMap((one) =>
      one.kind === 'biomarker' && !one.hasAdvice && one.urgent === urgent ? one.trend.name : [],
    )
    .join(', ');
  if (names === '') return [];
  const text = urgent
    ? `Contact a clinician now, unless one has already seen this: ${names}.`
    : `Ask a clinician what your latest values mean for you, and when to test again: ${names}.`;
  return [
    { id: urgent ? 'critical' : 'out-of-range', source: 'biomarker', topic: 'Lab results', text, urgent },
  ];
}

function reportAdvice(concern: Concern): Advice[] {
  if (concern.kind !== 'report') return [];
  const { key, result, title, advice, isFresh, urgent } = concern;
  const text = isFresh ? advice : `Your report of ${formatDate(result.sampleDate)} said: “${advice}”`;
  return [{ id: key, source: 'biomarker', topic: title, text, urgent, labResultId: result.id }];
}

function readingAdvice(concern: Concern): Advice[] {
  if (concern.kind === 'report' || !('advice' in concern) || !concern.advice) return [];
  const topic = concern.kind === 'reading' ? concern.series.label : METRIC_LABELS.blood_pressure;
  return [{ id: concern.key, source: 'measurement', topic, text: concern.advice, urgent: concern.urgent }];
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
    ...concerns.flatMap(readingAdvice),
    ...concerns.flatMap(reportAdvice),
    ...biomarkerAdvice(concerns, false),
    ...stored.flatMap((one) => storedAdvice(one, responses)).sort((a, b) => (a.topic < b.topic ? -1 : 1)),
  ].sort((a, b) => Number(b.urgent) - Number(a.urgent));
}
