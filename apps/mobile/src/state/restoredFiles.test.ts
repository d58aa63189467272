import { restartApp, signInForTest } from '../../test/account';
import { noConnection } from '../../test/httpErrors';
import { fileStorage } from '../../test/memoryFileStorage';
import { syncStore } from '../../test/memorySyncStore';
import { aPickedPdf } from '../../test/pickedFiles';
import { idOf } from '../../test/testDevice';
import { loadRecords, saveChanges } from './records';
import { checkFilesAfterRestore, dismissLosses, useLosses } from './restoredFiles';
import { runSync } from './sync';
import { queueUpload, sendUploads } from './uploads';

async function lostAfterRestart() {
  await restartApp();
  await checkFilesAfterRestore();
  return useLosses.getState().documentIds;
}

test('after a restore a file on the device goes back to the server, and one that is not is named', async () => {
  await signInForTest();
  await checkFilesAfterRestore();
  const restore = syncStore.backUp();
  await queueUpload({ documents: [aPickedPdf()] });
  const neverOpened = {
    ...aPickedPdf().fields,
    id: idOf(1),
    fileKey: idOf(2),
    mime: 'image/png',
    sizeBytes: 9,
  };
  await saveChanges([{ kind: 'documents', save: neverOpened }]);
  await sendUploads();
  restore();
  fileStorage.files.clear();
  await runSync();

  jest.spyOn(fileStorage, 'upload').mockRejectedValueOnce(noConnection());
  await expect(checkFilesAfterRestore()).rejects.toThrow('Network Error');

  expect(await lostAfterRestart()).toEqual([idOf(1)]);
  expect(
    (await loadRecords('documents')).filter(({ fileKey }) => fileStorage.files.has(fileKey)),
  ).toHaveLength(1);
  expect(await lostAfterRestart()).toEqual([idOf(1)]);
  await dismissLosses();
  expect(await lostAfterRestart()).toEqual([]);
});
