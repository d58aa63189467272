import Constants from 'expo-constants';
import { z } from 'zod';

import { DEFAULT_SERVER_URL } from './defaultServerUrl';

const settingsSchema = z.object({
  serverUrl: z.string().default(DEFAULT_SERVER_URL),
  bugsnagKey: z.string().nullable().default(null),
  bugsnagUrl: z.string().optional(),
  version: z.string().default(''),
});

/** Fixed when the app is built: see `buildSettings.js`. */
export const settings = settingsSchema.parse({
  ...Constants.expoConfig?.extra,
  version: Constants.expoConfig?.version,
});
