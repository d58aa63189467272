import { z } from 'zod';

import { idSchema, timestampSchema } from '../records';
import { emailSchema, standingFields } from './account';

export const CODE_DIGITS = 6;
/** Of long sign-in codes, recovery codes and enrolment tokens. */
export const LETTER_CODE_LENGTH = 16;

/** A code or token as a person types it: spaces, hyphens and letter case make no difference. */
export const typedCodeSchema = z
  .string()
  .max(32)
  .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase());

export function isLetterCode(code: string): boolean {
  return code.length === LETTER_CODE_LENGTH && /^[A-Z]+$/.test(code);
}

export const clinicSchema = z.object({
  name: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  signUp: z.enum(['open', 'invited']),
});
export type Clinic = z.infer<typeof clinicSchema>;

export const codeRequestSchema = z.object({ email: emailSchema });

export const MAX_DEVICE_NAME_LENGTH = 80;
const deviceClaimSchema = z.object({
  /** Random, made once and known to this device alone. */
  secret: z.string().min(32).max(100),
  name: z.string().trim().max(MAX_DEVICE_NAME_LENGTH),
});
export type DeviceClaim = z.infer<typeof deviceClaimSchema>;

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: typedCodeSchema,
  device: deviceClaimSchema.optional(),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const signInSchema = z.object({ accessToken: z.string(), userId: idSchema, ...standingFields });
export type SignIn = z.infer<typeof signInSchema>;

export const deviceSchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  signedInAt: timestampSchema,
  lastUsedAt: timestampSchema,
  /** The device that asks. */
  current: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const authenticatorStateSchema = z.object({ enrolled: z.boolean() });
export type AuthenticatorState = z.infer<typeof authenticatorStateSchema>;

/** `uri` holds the secret in the form that authenticator apps scan. */
export const enrolmentSchema = z.object({
  secret: z.string(),
  uri: z.string(),
  recoveryCodes: z.array(z.string()),
});
export type Enrolment = z.infer<typeof enrolmentSchema>;
