import { z } from 'zod';

import { bodyFields, idSchema, timestampSchema } from '../records';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an e-mail address, like name@example.org.'));

export const roleSchema = z.enum(['patient', 'reviewer']);
export type Role = z.infer<typeof roleSchema>;

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .max(32)
    .overwrite((code) => code.replace(/[\s-]/g, '')),
});

export const signInSchema = z.object({ accessToken: z.string(), role: roleSchema, userId: idSchema });
export type SignIn = z.infer<typeof signInSchema>;

export { type Sex, SEXES } from '../records';

export const profileChangeSchema = z.object(bodyFields);
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const profileSchema = profileChangeSchema.extend({
  id: idSchema,
  email: z.string(),
  role: roleSchema,
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;
