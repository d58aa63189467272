import { describe, expect, it } from 'vitest';

import { implementationAliases, runtimeSettings } from '../buildSettings';

describe('build settings', () => {
  it('swaps one interface and leaves the others at their defaults', () => {
    expect(implementationAliases({ APP_REMINDERS: 'recording' })).toEqual({
      '@impl/reminders': expect.stringMatching(/test.recordingScheduler$/),
      '@impl/syncStore': expect.stringMatching(/adapters.httpSyncStore$/),
      '@impl/fileStorage': expect.stringMatching(/adapters.httpFileStorage$/),
    });
  });

  it('stops the build on an unknown version, naming the known ones', () => {
    expect(() => implementationAliases({ APP_SYNC_STORE: 'sql' })).toThrow(
      'APP_SYNC_STORE is "sql". Use http or memory.',
    );
  });

  it('tidies a server address, and refuses one that no request could use', () => {
    expect(runtimeSettings({ APP_SERVER_URL: ' https://clinic.example.org/ ' }).serverUrl).toBe(
      'https://clinic.example.org',
    );
    expect(() => runtimeSettings({ APP_SERVER_URL: 'clinic.example.org:3000' })).toThrow('APP_SERVER_URL');
  });
});
