import { act, renderRouter } from 'expo-router/testing-library';

import { api, signInApi } from '@/services/api/client';

import { closeApp } from './account';
import { noConnection } from './httpErrors';

/** Starts the real routes at `url`, on what the device holds. Requests get `answers`, or no connection. */
export async function launchApp(url: string, answers: Readonly<Record<string, unknown>> = {}) {
  for (const client of [api, signInApi]) {
    client.defaults.adapter = async (config) => {
      const data = answers[config.url ?? ''];
      if (data === undefined) throw noConnection();
      return { data, config, status: 200, statusText: '', headers: {} };
    };
  }
  closeApp();
  const app = renderRouter('./src/app', { initialUrl: url });
  await settle();
  await settle();
  return app;
}

/** Lets storage, sync and the renders that follow them finish. */
export function settle() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}
