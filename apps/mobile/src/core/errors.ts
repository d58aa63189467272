import { apiErrorSchema } from '@steadwell/domain/api';
import { isAxiosError } from 'axios';

const NO_CONNECTION = 'No connection. Check your network and try again.';
const SERVER_TROUBLE = 'The server is having trouble. Try again in a moment.';
const UNEXPECTED = 'Something went wrong. Try again.';

/** A failure whose message is written for the user. */
export class AppError extends Error {
  override readonly name = 'AppError';
}

export function httpStatusOf(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** The request got no answer: no network, no server or a timeout. */
export function isUnreachable(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** A sentence for the user. The text of an unexpected error never gets through. */
export function describeError(error: unknown): string {
  if (error instanceof AppError) return error.message;
  if (!isAxiosError(error)) return UNEXPECTED;
  if (!error.response) return NO_CONNECTION;
  const refusal = apiErrorSchema.safeParse(error.response.data);
  return refusal.success && error.response.status !== 500 ? refusal.data.message : SERVER_TROUBLE;
}
