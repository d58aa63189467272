import { z } from 'zod';

/** Parses one part of a form. Its problems are reported under `path`, and it then gives undefined. */
export type ReadPart = <Part>(
  schema: z.ZodType<Part>,
  input: unknown,
  ...path: PropertyKey[]
) => Part | undefined;

/**
 * A schema for a form whose fields depend on each other. `assemble` reads only the parts that apply, so a hidden
 * field is never at fault, and the problems of all parts show together.
 */
export function formSchema<Values, Output>(
  assemble: (values: Values, read: ReadPart) => Output | undefined,
): z.ZodType<Output, Values> {
  return z.custom<Values>().transform((values, context) => {
    const read: ReadPart = (schema, input, ...path) => {
      const { data, error } = schema.safeParse(input);
      for (const issue of error?.issues ?? []) {
        context.addIssue({ code: 'custom', message: issue.message, path: [...path, ...issue.path] });
      }
      return data;
    };
    return assemble(values, read) ?? z.NEVER;
  });
}
