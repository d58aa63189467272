import { PULLED_KINDS } from '@steadwell/domain/api';

import { deviceStore } from '@/data/deviceStore';

import { restartApp } from '../../test/account';
import { syncStore } from '../../test/memorySyncStore';
import format1 from '../../test/storeFormat1.json';
import { loadRecords } from './records';
import { refreshReminders, useReminders } from './reminders';
import { useSession } from './session';
import { runSync, useSyncStatus } from './sync';
import { useUploadQueue } from './uploads';

// The fixture is what installed apps have on their disks. Change the code to read it, never the fixture.
async function openFormat1(more = {}) {
  await deviceStore.remove(await deviceStore.keys());
  await deviceStore.write(
    Object.entries({ ...format1, ...more }).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await restartApp();
}

test('a device’s storage in format 1 opens with nothing lost', async () => {
  await openFormat1();

  expect(useSession.getState()).toMatchObject({ status: 'signedIn', profile: { email: 'ann@example.org' } });
  const laterKinds = ['profile', 'preferences', 'own-values', 'imports'];
  for (const kind of PULLED_KINDS.filter((each) => !laterKinds.includes(each))) {
    expect([kind, (await loadRecords(kind)).length]).toEqual([kind, kind === 'notes' ? 2 : 1]);
  }
  expect(await loadRecords('plan-actions')).toMatchObject([{ status: 'done', dose: '5 mg' }]);
  expect(await loadRecords('lab-results')).toMatchObject([{ biomarkers: [{ value: 7.1, flag: 'high' }] }]);
  expect(useSyncStatus.getState()).toMatchObject({ unsentCount: 1, lastSyncedAt: expect.any(String) });
  expect(useUploadQueue.getState().uploads).toMatchObject([{ labRequest: { sampleDate: '2027-06-05' } }]);

  await refreshReminders();
  expect([useReminders.getState().hideNames, useSyncStatus.getState().storageProblem]).toEqual([true, null]);
});

test('its unsent changes and its pins are sent, and undo nothing that was written meanwhile', async () => {
  const folder = 'accounts/ann%40example.org/';
  const synced = format1['accounts/ann%40example.org/records/notes/2027-06/0'].data[0]!;
  const unsent = format1['accounts/ann%40example.org/outbox/0000000004-uivtpx/0'].data[0]!.version;
  const withLine = (line: string, updatedAt: string) => ({
    ...synced,
    updatedAt,
    body: `${synced.body}\n${line}`,
  });
  jest.useFakeTimers({ now: new Date('2027-06-10') });
  // The fixture's cursor has passed eleven changes.
  for (let count = 0; count < 11; count += 1) syncStore.publish('notes', synced);
  syncStore.publish('notes', withLine('There', '2027-06-09T00:00:00.000Z'));
  const version = withLine('Here', '2027-06-08T00:00:00.000Z');
  await openFormat1({
    [`${folder}outbox/0000000005-abcdef/0`]: { format: 1, data: [{ kind: 'notes', version }] },
    [`${folder}trend-choices`]: { format: 1, data: { ldl: { pinned: true } } },
  });
  await runSync();

  expect(syncStore.versions('notes')).toMatchObject([
    { body: unsent.body },
    { body: `${synced.body}\nHere\nThere` },
  ]);
  expect(syncStore.versions('preferences')).toMatchObject([{ trends: { ldl: { pinned: true } } }]);
  expect(useSyncStatus.getState().unsentCount).toBe(0);
});
