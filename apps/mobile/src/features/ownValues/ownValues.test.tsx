import { findOwnValue, ownValuesOf } from '@steadwell/domain/trends';
import { getDocumentAsync } from 'expo-document-picker';
import { fireEvent, screen } from 'expo-router/testing-library';

import { readBytes } from '@/services/files/localFile';
import { deleteOwnValue, saveOwnValue, undoImport } from '@/state/ownValues';
import { loadRecords } from '@/state/records';
import { currentAccount } from '@/state/sessionStore';

import { workbook } from '../../../../../packages/importer/test/workbook';
import { signInForTest } from '../../../test/account';
import { launchApp, settle } from '../../../test/wholeApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@/services/files/localFile', () => ({
  inspectFile: async () => ({ sizeBytes: 1 }),
  readBytes: jest.fn(),
}));

const ROWS = [
  ['Date', 'TSH (mIU/L)', 'Weight (kg)'],
  ['2020-01-15', 1, 80],
  ['2020-02-15', 2, 79],
  ['2020-03-15', 3, 78],
];

async function press(name: string) {
  fireEvent.press(await screen.findByRole('button', { name, busy: false }, { timeout: 60_000 }));
  await settle();
}

async function preview(file: Uint8Array) {
  await signInForTest();
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: 'file:///picked', name: 'Results' }] });
  jest.mocked(readBytes).mockResolvedValue(file);
  await launchApp('/values/import');
  await press('Choose a file');
}

const storedNumbers = async () =>
  ownValuesOf(await loadRecords('own-values')).map(({ biomarker }) => biomarker.value);
const CSV = new TextEncoder().encode(ROWS.join('\n'));

describe('an import on a phone', () => {
  it('keeps nothing of a workbook if the device can’t store it all, and can be tried again', async () => {
    await preview(workbook({ Results: ROWS }));
    jest.spyOn(currentAccount().records.outbox, 'write').mockRejectedValueOnce(new Error('The disk is full'));
    await press('Import 6 values');
    await screen.findByText('Nothing was imported', {}, { timeout: 60_000 });
    expect([await storedNumbers(), await loadRecords('measurements'), await loadRecords('imports')]).toEqual([
      [],
      [],
      [],
    ]);

    await press('Import 6 values');
    await screen.findByText('Imported 3 lab values and 3 measurements', {}, { timeout: 60_000 });
    expect(await storedNumbers()).toEqual([1, 2, 3]);
  });

  it('lets edits from stale screens touch only their own value, and still undoes them all', async () => {
    await preview(CSV);
    await press('Import 6 values');
    await screen.findByText('Undo import', {}, { timeout: 60_000 });
    const records = await loadRecords('own-values');
    const [first, second, third] = ownValuesOf(records).map(({ biomarker }) =>
      findOwnValue(records, biomarker.id),
    );

    await deleteOwnValue(first);
    await saveOwnValue(second.record.test, { ...second.entry, value: 2.5 }, second);
    await saveOwnValue({ ...third.record.test, unit: 'µIU/mL' }, third.entry, third);
    expect((await storedNumbers()).sort()).toEqual([2.5, 3]);

    await undoImport(records[0].importId);
    await expect(saveOwnValue(second.record.test, { ...second.entry, value: 9 }, second)).rejects.toThrow(
      /deleted/,
    );
    expect([await storedNumbers(), await loadRecords('measurements')]).toEqual([[], []]);
  });
});
