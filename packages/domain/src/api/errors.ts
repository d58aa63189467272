import { z } from 'zod';

/** Each refusal's stable code, with its HTTP status. The first code of a status is the general one. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  address_refused: 400,
  not_signed_in: 401,
  device_revoked: 401,
  account_deleted: 401,
  account_disabled: 401,
  not_invited: 401,
  code_wrong: 401,
  code_expired: 401,
  code_used: 401,
  code_locked: 401,
  forbidden: 403,
  authenticator_required: 403,
  authenticator_wrong: 403,
  not_found: 404,
  file_missing: 404,
  conflict: 409,
  stale_edit: 409,
  doubts_unsettled: 409,
  sent_back: 409,
  deleted: 410,
  too_large: 413,
  account_full: 413,
  file_unsupported: 415,
  file_unreadable: 422,
  rate_limited: 429,
  too_many_codes: 429,
  server_error: 500,
  file_damaged: 500,
  unavailable: 503,
  database_down: 503,
  file_store_down: 503,
  mail_down: 503,
  server_full: 507,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

/** The code of a refusal that names no cause beyond its status. */
export function generalCodeOf(status: number): ErrorCode {
  const codes = Object.keys(ERROR_STATUSES) as ErrorCode[];
  return codes.find((code) => ERROR_STATUSES[code] === status) ?? 'server_error';
}

/** The body of every refusal. Programs act on `code`, which may be a later version's; `message` is for the user. */
export const apiErrorSchema = z.object({ statusCode: z.int(), code: z.string(), message: z.string() });

interface Problem {
  readonly message: string;
  readonly path?: readonly unknown[];
}

/** The first thing wrong with an input, with the field that it concerns. */
export function describeProblem({ issues: [issue] }: { readonly issues: readonly Problem[] }): string {
  return [issue?.path?.join('.'), issue?.message].filter(Boolean).join(': ');
}
