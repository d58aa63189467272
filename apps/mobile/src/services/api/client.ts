import axios, { isAxiosError, isCancel } from 'axios';

import { settings } from '@/core/settings';

import { reportError } from '../crashReports';
import { announceTokenRefusal } from './tokenRefusal';
import { readToken } from './tokenVault';

const TIMEOUT_MS = 30_000;

export const api = axios.create({ baseURL: settings.serverUrl, timeout: TIMEOUT_MS });

/** For signing in and out: it sends no stored token, and its 401 ends no session. */
export const signInApi = api.create();

export function bearer(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

function report(error: unknown): never {
  if (!isCancel(error)) reportError(error);
  throw error;
}

/** A late answer to a request of the previous session says nothing about this one. */
async function noticeRefusal(error: unknown): Promise<never> {
  if (isAxiosError(error) && error.response?.status === 401) {
    const token = await readToken();
    if (token === null || error.config?.headers.Authorization === bearer(token).Authorization)
      announceTokenRefusal(error);
  }
  throw error;
}

// A keychain that is still locked fails the request here, which leaves the user signed in.
api.interceptors.request.use(async (request) => {
  const token = await readToken();
  if (token !== null) request.headers.set(bearer(token));
  return request;
});
api.interceptors.response.use(null, noticeRefusal);
api.interceptors.response.use(null, report);
signInApi.interceptors.response.use(null, report);
