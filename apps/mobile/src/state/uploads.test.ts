import type { LabReceipt, LabRequest } from '@steadwell/domain/labs';
import { Directory, File, Paths } from 'expo-file-system';

import { deviceStore } from '@/data/deviceStore';
import { labsApi } from '@/services/api/labsApi';

import { restartApp, signInForTest } from '../../test/account';
import { noConnection, refusal } from '../../test/httpErrors';
import { fileStorage } from '../../test/memoryFileStorage';
import { syncStore } from '../../test/memorySyncStore';
import { aPickedPdf, PDF_TEXT } from '../../test/pickedFiles';
import { idOf } from '../../test/testDevice';
import { viewableFileUri } from './documentFiles';
import { loadRecords } from './records';
import { cancelUpload, queueUpload, retryUpload, sendUploads, useUploadQueue } from './uploads';

const LAB = { sampleDate: '2027-06-01' };

const uploads = () => useUploadQueue.getState().uploads;
const ownCopies = () => new Directory(Paths.document, 'outgoing').list();

function receiptFor({ id, documentId, sampleDate }: LabRequest, alreadyUploaded = false): LabReceipt {
  const rest = {
    extraDocumentIds: [],
    goalId: null,
    fasting: null,
    error: null,
    updatedAt: '2027-06-07T08:00:00.000Z',
  };
  return { ...rest, id, documentId, sampleDate, status: 'pending', alreadyUploaded };
}

async function upload(request: Parameters<typeof queueUpload>[0]) {
  const id = await queueUpload(request);
  await sendUploads();
  return id;
}

beforeEach(() => signInForTest());

test('a file picked offline is sent from our own copy, after the cache is cleared and the app restarted', async () => {
  const offline = jest.spyOn(fileStorage, 'upload').mockRejectedValue(noConnection());
  const picked = aPickedPdf();
  await upload({ documents: [picked] });
  new File(picked.file.uri).delete();
  await restartApp();
  expect(uploads()).toMatchObject([{ status: 'waiting', documents: [{ fields: { title: 'Blood test' } }] }]);

  offline.mockRestore();
  await sendUploads();

  const [document] = await loadRecords('documents');
  expect(String.fromCharCode(...fileStorage.files.get(document!.fileKey)!)).toBe(PDF_TEXT);
  expect(syncStore.versions('documents')).toMatchObject([{ title: 'Blood test' }]);
  expect([uploads(), ownCopies()]).toEqual([[], []]);
});

test('the copy stays until the server has the document’s record too', async () => {
  const offline = jest.spyOn(syncStore, 'push').mockRejectedValue(noConnection());
  await upload({ documents: [aPickedPdf()] });
  expect(ownCopies()).toHaveLength(1);

  offline.mockRestore();
  fileStorage.files.clear();
  await restartApp();
  await sendUploads();

  expect(syncStore.versions('documents')).toMatchObject([{ fileKey: [...fileStorage.files.keys()][0] }]);
  expect(ownCopies()).toEqual([]);
});

test('a file that the server lost between two attempts is sent again', async () => {
  const down = jest.spyOn(syncStore, 'push').mockRejectedValue(noConnection());
  await upload({ documents: [aPickedPdf()] });

  down.mockRestore();
  fileStorage.files.clear();
  await sendUploads();

  const [document] = await loadRecords('documents');
  expect([fileStorage.files.has(document!.fileKey), uploads()]).toEqual([true, []]);
});

test('a lost reply repeats the same lab request, and the same file picked again adds nothing', async () => {
  const submit = jest.spyOn(labsApi, 'submit').mockRejectedValue(noConnection());
  const firstId = await upload({ documents: [aPickedPdf()], labRequest: LAB });
  const request = submit.mock.lastCall![0];
  await restartApp();
  submit.mockResolvedValue(receiptFor(request));
  await sendUploads();
  expect(submit.mock.lastCall![0]).toEqual({ ...request, id: firstId });

  submit.mockResolvedValue(receiptFor(request, true));
  const secondId = await upload({ documents: [aPickedPdf()], labRequest: LAB });

  expect(useUploadQueue.getState().outcomes[secondId]).toEqual({
    labResultId: firstId,
    alreadyUploaded: true,
  });
  expect(await loadRecords('documents')).toMatchObject([{ id: request.documentId }]);
});

test('a refusal is shown in the server’s words, and waits for the user to retry or cancel', async () => {
  const full = jest.spyOn(fileStorage, 'upload').mockRejectedValue(refusal(413, 'Your account is full.'));
  const [kept, dropped] = [
    await upload({ documents: [aPickedPdf()] }),
    await upload({ documents: [aPickedPdf()] }),
  ];
  expect(uploads()).toMatchObject(Array(2).fill({ status: 'failed', error: 'Your account is full.' }));
  expect(full).toHaveBeenCalledTimes(2);

  full.mockRestore();
  await cancelUpload(dropped);
  retryUpload(kept);
  await sendUploads();
  expect([uploads(), ownCopies(), (await loadRecords('documents')).length]).toEqual([[], [], 1]);
});

test('a cancelled upload leaves no document, and no result whose answer was lost', async () => {
  jest.spyOn(labsApi, 'submit').mockRejectedValue(noConnection());
  const deletion = jest.spyOn(labsApi, 'delete').mockRejectedValue(noConnection());
  const id = await upload({ documents: [aPickedPdf()], labRequest: LAB });
  expect(await loadRecords('documents')).toHaveLength(1);

  await cancelUpload(id);

  expect([await loadRecords('documents'), deletion.mock.calls]).toEqual([[], [[id]]]);
});

test('progress counts the bytes of all files of an upload', async () => {
  const seen = new Set<number | undefined>();
  const stop = useUploadQueue.subscribe((queue) => seen.add(queue.uploads[0]?.progress));
  await upload({ documents: [aPickedPdf('%PDF-'.padEnd(10)), aPickedPdf('%PDF-'.padEnd(30))] });
  stop();
  expect([...seen]).toEqual([0, 0.25, 1, undefined]);
});

test('on a full device nothing is queued and nothing is left behind', async () => {
  jest.spyOn(deviceStore, 'write').mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(queueUpload({ documents: [aPickedPdf()] })).rejects.toThrow('Free some space');
  expect([uploads(), ownCopies()]).toEqual([[], []]);
});

test('a file opens offline once it has been opened, and one that the server lost says so', async () => {
  const file = { id: idOf(2), fileKey: idOf(1), mime: 'application/pdf' };
  await expect(viewableFileUri(file)).rejects.toThrow('The server no longer has this file.');

  fileStorage.files.set(file.fileKey, new TextEncoder().encode(PDF_TEXT));
  await viewableFileUri(file);
  fileStorage.files.clear();
  expect(await new File(await viewableFileUri(file)).text()).toBe(PDF_TEXT);
});

test('a photo that a full server refuses says so, and opens from the device meanwhile', async () => {
  jest.spyOn(fileStorage, 'upload').mockRejectedValue(refusal(507));
  const { file, fields } = aPickedPdf();
  await queueUpload({ documents: [{ file: { ...file, mime: 'image/heic' }, fields }] });
  await sendUploads();

  const [upload] = useUploadQueue.getState().uploads;
  expect(upload).toMatchObject({ status: 'waiting', error: 'The server is full' });
  expect(await viewableFileUri({ ...upload!.documents[0]!, fileKey: 'none' })).toMatch(/outgoing.*heic$/);
});
