import { File } from 'expo-file-system';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Alert } from 'react-native';

import { labsApi } from '@/services/api/labsApi';
import { saveChanges } from '@/state/records';

import { receiveFromServer, signInForTest } from '../../../test/account';
import { noConnection } from '../../../test/httpErrors';
import { aReadyResult } from '../../../test/labResults';
import { fileStorage } from '../../../test/memoryFileStorage';
import { aPickedPdf, PDF_TEXT } from '../../../test/pickedFiles';
import { idOf } from '../../../test/testDevice';
import { launchApp, settle } from '../../../test/wholeApp';

async function addDocument(mime = 'application/pdf') {
  fileStorage.files.set('key', new TextEncoder().encode(PDF_TEXT));
  await saveChanges([
    { kind: 'documents', save: { ...aPickedPdf().fields, id: idOf(1), fileKey: 'key', mime, sizeBytes: 20 } },
  ]);
}

async function openDocument() {
  await launchApp(`/document/${idOf(1)}`);
  await settle();
}

const pdfView = () => screen.UNSAFE_getByType('Pdf');

beforeEach(() => signInForTest());

it('deletes a document together with every result that was read from it', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  const deleted = jest.spyOn(labsApi, 'delete').mockResolvedValue();
  await addDocument();
  await receiveFromServer('lab-results', [
    aReadyResult({ id: idOf(2), documentId: idOf(1) }),
    aReadyResult({ id: idOf(3), documentId: idOf(1) }),
    aReadyResult({ id: idOf(4), documentId: idOf(5) }),
  ]);
  await openDocument();

  fireEvent.press(screen.getByRole('button', { name: 'Delete document' }));
  await settle();
  const [, message, buttons] = alert.mock.lastCall!;
  expect(message).toMatch(/^2 lab results were read from it/);
  buttons?.find(({ text }) => text === 'Delete the results too')?.onPress?.();
  await settle();

  expect(deleted.mock.calls.flat().sort()).toEqual([idOf(2), idOf(3)]);
});

describe('the document viewer', () => {
  it('draws a PDF from a local copy without trusting every certificate, and again offline', async () => {
    await addDocument();
    await openDocument();
    const { source, trustAllCerts } = pdfView().props;
    expect(trustAllCerts).toBe(false);
    expect(await new File(source.uri).text()).toBe(PDF_TEXT);

    screen.unmount();
    const download = jest.spyOn(fileStorage, 'download').mockRejectedValue(noConnection());
    await openDocument();
    download.mockRestore();

    expect(pdfView().props.source).toEqual(source);
  });

  it('says so when the server no longer has the file', async () => {
    await addDocument();
    fileStorage.files.clear();
    await openDocument();

    expect(screen.getByText(/The server no longer has this file/)).toBeOnTheScreen();
  });

  it('points to Share when a PDF is damaged or locked', async () => {
    await addDocument();
    await openDocument();
    fireEvent(pdfView(), 'error', new Error('PdfPasswordException'));

    expect(screen.getByText(/damaged or have a password/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  it('opens a picture full screen, and closes it again', async () => {
    await addDocument('image/heic');
    await openDocument();

    fireEvent.press(screen.getByRole('button', { name: 'Enlarge Blood test' }));
    await settle();
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });
});
