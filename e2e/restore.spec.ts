import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { documentSchema } from '@steadwell/domain/records';

import { type ServerProcess, type Settings, startServer } from '../dev/serverProcess';
import { type Stack, startStack } from '../dev/stack';
import { SERVER_BIN } from '../scripts/paths';
import { openNotes, writeNote } from './pages/notes';
import { shown } from './pages/plan';
import { openPhone, signIn } from './support/phone';
import { expect, test } from './support/test';

const SECRET_KEY = randomBytes(32).toString('hex');
const OPENED_FILE = Buffer.from('%PDF-1.7 opened on the phone');

let stack: Stack;
let restored: ServerProcess | undefined;

function steadwell(args: string[], settings: Settings) {
  return promisify(execFile)(process.execPath, [SERVER_BIN, ...args], { env: settings });
}

test.beforeEach(async () => {
  stack = await startStack({ SECRET_KEY });
});

test.afterEach(async () => {
  await restored?.stop();
  await stack.stop();
});

test('after a restore the phone sends its records and files again, and names the file that is gone', async ({
  browser,
  faults,
}) => {
  test.slow();
  const phone = await openPhone(browser, stack, {}, (fault) => faults.push(fault));
  const { page } = phone;
  const api = await phone.api();
  const backup = join(stack.dataDir, 'backup');
  await steadwell(['backup', backup], { SECRET_KEY, DATA_DIR: stack.dataDir });

  const opened = await api.addDocument(OPENED_FILE, { title: 'Opened' });
  await api.addDocument(Buffer.from('%PDF-1.7 never opened'), { title: 'Never opened' });
  await openNotes(page);
  await writeNote(page, 'Written after the backup');
  await phone.open(`/document/${opened.id}`);
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .toContain(`${opened.fileKey}.pdf`);
  await phone.open('/');
  await expect(shown(page, 'Everything is synced')).toBeVisible();

  await openNotes(page);
  await stack.server.stop();
  await writeNote(page, 'Not sent before the restore');
  const settings = {
    SECRET_KEY,
    DATA_DIR: join(stack.dataDir, 'new'),
    SMTP_URL: stack.mail.url,
    PORT: new URL(stack.url).port,
  };
  await steadwell(['restore', backup], settings);
  restored = await startServer(settings);
  await phone.open('/');
  await page.waitForURL('**/sign-in');
  await signIn(page, stack, phone.email);

  await expect(page.getByText('It no longer has the file “Never opened”.')).toBeVisible();
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  await expect(api.pullAll()).rejects.toThrow('401');
  const again = await stack.signIn(phone.email);
  const records = (await again.pullAll()).map(({ data }) => data);
  expect(records).toContainEqual(expect.objectContaining({ body: 'Written after the backup' }));
  expect(records).toContainEqual(expect.objectContaining({ body: 'Not sent before the restore' }));
  const resent = records
    .map((record) => documentSchema.safeParse(record).data)
    .find((document) => document?.id === opened.id);
  const file = await page.request.get(`/files/${resent?.fileKey}`, {
    headers: { authorization: `Bearer ${again.token}` },
  });
  expect(await file.body()).toEqual(OPENED_FILE);
  await page.context().close();
});
