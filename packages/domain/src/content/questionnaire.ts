import { z } from 'zod';

import { HEALTH_DOMAINS, idSchema, requiredText, timestampSchema } from '../records';

export const MAX_QUESTIONS = 60;
export const MIN_OPTIONS = 2;
export const MAX_OPTIONS = 12;
const POINTS_MESSAGE = 'Enter points from 0 to 100.';

export const QUESTION_KINDS = ['single', 'multi', 'scale'] as const;
export type QuestionKind = (typeof QUESTION_KINDS)[number];

/** More points mean better health. */
const optionSchema = z.object({
  label: requiredText(200, 'Write the answer.'),
  domain: z.enum(HEALTH_DOMAINS),
  points: z.number(POINTS_MESSAGE).min(0, POINTS_MESSAGE).max(100, POINTS_MESSAGE),
});

const questionSchema = z.object({
  id: z.string().min(1).max(60),
  text: requiredText(300, 'Write the question.'),
  kind: z.enum(QUESTION_KINDS),
  options: z.array(optionSchema).min(MIN_OPTIONS).max(MAX_OPTIONS),
});
export type Question = z.infer<typeof questionSchema>;

/** What a reviewer sends to `PUT /questionnaires/{id}`. */
export const questionnaireDraftSchema = z.object({
  title: requiredText(80, 'Give the questionnaire a title.'),
  questions: z
    .array(questionSchema)
    .min(1, 'Add at least one question.')
    .max(MAX_QUESTIONS)
    .refine(
      (questions) => new Set(questions.map(({ id }) => id)).size === questions.length,
      'Two questions share an id.',
    ),
  published: z.boolean().default(true),
});
export type QuestionnaireDraft = z.infer<typeof questionnaireDraftSchema>;

export const questionnaireSchema = questionnaireDraftSchema.extend({
  id: idSchema,
  updatedAt: timestampSchema.nullish(),
});
export type Questionnaire = z.infer<typeof questionnaireSchema>;
