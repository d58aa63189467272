import { PULLED_KINDS } from '@steadwell/domain/api';

import { deviceStore } from '@/data/deviceStore';

import { restartApp } from '../../test/account';
import format1 from '../../test/storeFormat1.json';
import { loadRecords } from './records';
import { refreshReminders, useReminders } from './reminders';
import { useSession } from './session';
import { useSyncStatus } from './sync';
import { useUploadQueue } from './uploads';

// The fixture is what installed apps have on their disks. Change the code to read it, never the fixture.
test('a device’s storage in format 1 opens with nothing lost', async () => {
  await deviceStore.write(Object.entries(format1).map(([key, value]) => [key, JSON.stringify(value)]));
  await restartApp();

  expect(useSession.getState()).toMatchObject({ status: 'signedIn', profile: { email: 'ann@example.org' } });
  for (const kind of PULLED_KINDS.filter((each) => each !== 'profile' && each !== 'preferences')) {
    expect([kind, (await loadRecords(kind)).length]).toEqual([kind, kind === 'notes' ? 2 : 1]);
  }
  expect(await loadRecords('plan-actions')).toMatchObject([{ status: 'done', dose: '5 mg' }]);
  expect(await loadRecords('lab-results')).toMatchObject([{ biomarkers: [{ value: 7.1, flag: 'high' }] }]);
  expect(useSyncStatus.getState()).toMatchObject({ unsentCount: 1, lastSyncedAt: expect.any(String) });
  expect(useUploadQueue.getState().uploads).toMatchObject([{ labRequest: { sampleDate: '2027-06-05' } }]);

  await refreshReminders();
  expect([useReminders.getState().hideNames, useSyncStatus.getState().storageProblem]).toEqual([true, null]);
});
