/* global __dirname */
const path = require('node:path');

/** The versions of each interface, by the value of its setting. The first is the default. */
const IMPLEMENTATIONS = [
  {
    alias: '@impl/reminders',
    setting: 'APP_REMINDERS',
    versions: { device: 'dev/reminderScheduler', recording: 'test/recordingScheduler' },
  },
  {
    alias: '@impl/syncStore',
    setting: 'APP_SYNC_STORE',
    versions: { http: 'adapters/httpSyncStore', memory: 'test/memorySyncStore' },
  },
  {
    alias: '@impl/fileStorage',
    setting: 'APP_FILE_STORAGE',
    versions: { http: 'adapters/httpFileStorage', memory: 'test/memoryFileStorage' },
  },
];

/**
 * The module behind each `@impl/` import. Paths have no extension, so that `.web` versions resolve.
 * @param {Record<string, string | undefined>} env
 * @returns {Record<string, string>}
 */
function implementationAliases(env) {
  return Object.fromEntries(
    IMPLEMENTATIONS.map(({ alias, setting, versions }) => {
      const names = Object.keys(versions);
      const chosen = env[setting] || names[0];
      if (!names.includes(chosen)) throw new Error(`${setting} is "${chosen}". Use ${names.join(' or ')}.`);
      return [alias, path.join(__dirname, versions[chosen])];
    }),
  );
}

/**
 * @param {Record<string, string | undefined>} env
 * @param {string} setting
 * @returns {string | undefined}
 */
function address(env, setting) {
  const url = env[setting]?.trim().replace(/\/+$/, '') || undefined;
  if (url && !(/^https?:\/\//.test(url) && URL.canParse(url))) {
    throw new Error(`${setting} is "${url}". Use an address like https://health.example.org.`);
  }
  return url;
}

/**
 * What the running app reads through `src/core/settings.ts`.
 * @param {Record<string, string | undefined>} env
 * @returns {Record<string, string | undefined>}
 */
function runtimeSettings(env) {
  return {
    serverUrl: address(env, 'APP_SERVER_URL'),
    bugsnagKey: env.APP_BUGSNAG_KEY?.trim() || undefined,
    bugsnagUrl: address(env, 'APP_BUGSNAG_URL'),
  };
}

module.exports = { implementationAliases, runtimeSettings };
