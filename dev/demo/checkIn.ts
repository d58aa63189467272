import { randomUUID } from 'node:crypto';

import type { Question, Questionnaire } from '@steadwell/domain/content';
import { submitAnswers } from '@steadwell/domain/health';
import type { Clock } from '@steadwell/domain/plan';
import type { HealthDomain } from '@steadwell/domain/records';

import type { ApiClient } from '../apiClient';

/** How far along each question's answers, from worst to best, the patient is. Sleep is the weak spot. */
const STANDING: Readonly<Record<HealthDomain, number>> = {
  cardio: 0.8,
  metabolic: 0.85,
  sleep: 0.35,
  stress: 0.6,
  activity: 0.7,
};

function answerTo({ kind, options }: Question): number[] {
  const share = STANDING[options[0]?.domain ?? 'cardio'];
  if (kind === 'multi') return [...options.keys()].slice(0, Math.round(options.length * share));
  return [Math.round((options.length - 1) * share)];
}

export async function seedCheckIn(patient: ApiClient, clock: Clock): Promise<void> {
  for (const questionnaire of await patient.request<Questionnaire[]>('GET', '/questionnaires')) {
    const answers = new Map(questionnaire.questions.map((question) => [question.id, answerTo(question)]));
    const { response, recommendations } = submitAnswers(questionnaire, answers, [], {
      ...clock,
      newId: randomUUID,
    });
    await patient.push('questionnaire-responses', [response]);
    await patient.push('recommendations', recommendations);
  }
}
