import { apiErrorSchema, type ErrorCode, generalCodeOf } from '@steadwell/domain/api';
import { isAxiosError } from 'axios';

const NO_CONNECTION = 'No connection. Check your network and try again.';
const SERVER_TROUBLE = 'The server is having trouble. Try again in a moment.';
const DEVICE_FULL = 'This could not be saved. Free some space on your device and try again.';
const UNEXPECTED = 'Something went wrong. Try again.';

/** A failure whose message is written for the user. */
export class AppError extends Error {
  override readonly name = 'AppError';
}

/** The device refused a write. Each system words that differently, and it nearly always means no space. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
}

export function throwAsStorageError(cause: unknown): never {
  throw new StorageError(DEVICE_FULL, { cause });
}

/** Whether the server refused with one of these codes. A proxy's answer has none, so its status stands in. */
export function isRefusal(error: unknown, ...codes: readonly ErrorCode[]): boolean {
  if (!isAxiosError(error) || !error.response) return false;
  const code =
    apiErrorSchema.safeParse(error.response.data).data?.code ?? generalCodeOf(error.response.status);
  return codes.some((each) => each === code);
}

/** The request got no answer: no network, no server or a timeout. */
export function isUnreachable(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** A sentence for the user. The text of an unexpected error never gets through. */
export function describeError(error: unknown): string {
  if (error instanceof AppError || error instanceof StorageError) return error.message;
  if (!isAxiosError(error)) return UNEXPECTED;
  if (!error.response) return NO_CONNECTION;
  const refusal = apiErrorSchema.safeParse(error.response.data).data;
  return refusal && refusal.code !== 'server_error' ? refusal.message : SERVER_TROUBLE;
}

/** In a few words, why something that is retried by itself still waits. Null when it waits for a connection. */
export function describeDelay(error: unknown): string | null {
  if (error instanceof StorageError) return 'This device is full';
  if (isUnreachable(error)) return null;
  if (isRefusal(error, 'server_full')) return 'The server is full';
  if (isRefusal(error, 'rate_limited')) return 'The server is busy';
  return isAxiosError(error) && Number(error.response?.status) >= 500
    ? 'The server is having trouble'
    : 'Can’t sync right now';
}
