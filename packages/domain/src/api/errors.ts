import { z } from 'zod';

/** The body of every refusal. `message` is a sentence that can be shown to the user. */
export const apiErrorSchema = z.object({ statusCode: z.int(), message: z.string() });

/** The first thing wrong with an input, with the field that it concerns. */
export function describeProblem({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
