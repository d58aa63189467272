import type { z } from 'zod';

import { type Questionnaire, questionnaireSchema } from './questionnaire';
import { type Template, templateSchema } from './template';

/** What reviewers publish, by its name in the API. */
export interface Content {
  templates: Template;
  questionnaires: Questionnaire;
}
export type ContentKind = keyof Content;

export const contentSchemas: { readonly [Kind in ContentKind]: z.ZodType<Content[Kind]> } = {
  templates: templateSchema,
  questionnaires: questionnaireSchema,
};
