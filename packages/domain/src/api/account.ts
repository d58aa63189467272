import { z } from 'zod';

import { calendarDateSchema, idSchema, timestampSchema } from '../records';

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

export const SEXES = ['female', 'male', 'other'] as const;
export type Sex = (typeof SEXES)[number];

const HEIGHT_MESSAGE = 'Enter a height between 30 and 260 cm.';

export const profileChangeSchema = z.object({
  sex: z.enum(SEXES).nullish(),
  birthDate: calendarDateSchema.nullish(),
  heightCm: z.number().min(30, HEIGHT_MESSAGE).max(260, HEIGHT_MESSAGE).nullish(),
});
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const profileSchema = profileChangeSchema.extend({
  id: idSchema,
  email: z.string(),
  role: roleSchema,
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;
