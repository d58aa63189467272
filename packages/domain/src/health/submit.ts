import type { Questionnaire } from '../content';
import type { WriteContext } from '../plan';
import {
  HEALTH_DOMAINS,
  type HealthDomain,
  type QuestionnaireResponse,
  type Recommendation,
} from '../records';
import { type Answers, LOW_SCORE, scoreAnswers } from './scores';

const LOW_SCORE_ADVICE: Readonly<Record<HealthDomain, string>> = {
  cardio:
    'Ask a clinician to check your blood pressure and cholesterol. If you smoke, ask for help to stop: nothing does more for your heart.',
  metabolic:
    'Swap sweet drinks for water, and fill half your plate with vegetables. Ask whether a blood sugar test is due.',
  sleep:
    'Aim for seven hours of sleep or more, with the same bed and waking times every day. Tell a clinician if you snore loudly or stay tired.',
  stress:
    'Set aside ten quiet minutes a day, and talk to someone you trust. If worry or low mood has lasted two weeks, a clinician can help.',
  activity: 'Start with a brisk ten-minute walk each day, and build up towards 150 minutes a week.',
};

export interface Submission {
  readonly response: QuestionnaireResponse;
  readonly recommendations: readonly Recommendation[];
  /** The earlier recommendations that this submission replaces. */
  readonly replacedIds: readonly string[];
}

export function submitAnswers(
  { id, questions }: Questionnaire,
  answers: Answers,
  earlier: readonly Recommendation[],
  { now, newId }: WriteContext,
): Submission {
  const stamp = now.toISOString();
  const domainScores = scoreAnswers(questions, answers);
  // The words are kept, so that the response still reads the same after the questionnaire is edited.
  const spelledOut = questions.map((question) => ({
    questionId: question.id,
    text: question.text,
    chosen: question.options
      .filter((_, position) => answers.get(question.id)?.includes(position))
      .map(({ label }) => label),
  }));

  return {
    response: {
      id: newId(),
      updatedAt: stamp,
      questionnaireId: id,
      answers: spelledOut,
      domainScores,
      submittedAt: stamp,
    },
    recommendations: HEALTH_DOMAINS.filter((domain) => (domainScores[domain] ?? LOW_SCORE) < LOW_SCORE).map(
      (domain) => ({
        id: newId(),
        updatedAt: stamp,
        domain,
        text: LOW_SCORE_ADVICE[domain],
        source: 'questionnaire',
        createdAt: stamp,
      }),
    ),
    replacedIds: earlier
      .filter(({ source, domain }) => source === 'questionnaire' && domain in domainScores)
      .map((one) => one.id),
  };
}
