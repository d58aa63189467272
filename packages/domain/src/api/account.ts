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

export const standingFields = {
  role: roleSchema,
  /** A reviewer who has given only the mailed code, and has a patient's role until the authenticator's follows. */
  needsAuthenticator: z.boolean().optional(),
};

export const profileChangeSchema = z.object(bodyFields);
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const profileSchema = profileChangeSchema.extend({
  id: idSchema,
  email: z.string(),
  ...standingFields,
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;
