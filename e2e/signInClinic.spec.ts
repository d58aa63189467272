import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { strFromU8, unzipSync } from 'fflate';
import { TOTP } from 'otpauth';

import { aNote } from '../apps/server/test/support/records';
import { startStack } from '../dev/stack';
import { SERVER_BIN } from '../scripts/paths';
import { answer, openTab, press, row } from './pages/shell';
import { faultsOn } from './screens/audit';
import { signIn } from './support/phone';
import { test as base, expect } from './support/test';

const LETTER_CODE = /([A-Z]{4}-){3}[A-Z]{4}/;
const CLINIC = {
  SECRET_KEY: '5e'.repeat(32),
  REVIEWER_SECOND_FACTOR: 'on',
  CLINIC_NAME: 'Elm Street Clinic',
  PRIVACY_URL: 'https://elm.example/privacy',
};

const test = base.extend({
  stack: [
    async ({}, provide) => {
      const stack = await startStack(CLINIC);
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 200_000 },
  ],
});

const letterCodeIn = (text: string) => LETTER_CODE.exec(text)?.[0] ?? '';

test('a new reviewer sets up an authenticator, and later gets in with a recovery code', async ({
  page,
  stack,
}) => {
  const email = stack.newEmail();
  const env = { ...CLINIC, DATA_DIR: stack.dataDir, SMTP_URL: stack.mail.url };
  const { stdout } = await promisify(execFile)(process.execPath, [SERVER_BIN, 'reviewers', 'add', email], {
    env,
  });
  const token = page.getByRole('textbox', { name: 'Set-up token' });
  await signIn(page, stack, email, token);
  expect(await faultsOn(page)).toEqual([]);
  await token.fill(letterCodeIn(stdout));
  await press(page, 'Continue');

  const secret = (await page.getByText(/^([A-Z2-7]{4} ){7}/).innerText()).replaceAll(' ', '');
  const recoveryCode = letterCodeIn(await page.getByText(LETTER_CODE).innerText());
  expect(await faultsOn(page)).toEqual([]);
  await press(page, 'I have done both');
  await page.getByRole('textbox', { name: 'Code' }).fill(new TOTP({ secret }).generate());
  await expect(page).toHaveURL(/\/review$/);

  await page.goto('/app/profile');
  await row(page, 'Sign out').click();
  await answer(page, 'Sign out');
  await expect(page).toHaveURL(/\/sign-in$/);
  await signIn(page, stack, email, page.getByRole('button', { name: 'Use a recovery code' }));
  await press(page, 'Use a recovery code');
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await press(page, 'Continue');
  await expect(page).toHaveURL(/\/review$/);
});

test('sign-in names the clinic, and lets in someone whose address a stranger has flooded', async ({
  page,
  request,
  stack,
}) => {
  const email = stack.newEmail();
  await Promise.all(
    Array.from({ length: 20 }, () => request.post('/auth/request-code', { data: { email } })),
  );
  await page.goto('/app/');
  await expect(page.getByText('Your records are kept by Elm Street Clinic')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Privacy notice' })).toBeVisible();

  await expect(page.getByRole('textbox', { name: 'E-mail address' })).toBeFocused();
  await page.keyboard.type(`${email}\n`);
  const { text } = await stack.mail.nextMail(email, LETTER_CODE);
  await page.getByRole('textbox', { name: 'Long code' }).fill(letterCodeIn(text));
  await press(page, 'Sign in');
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('a device whose token had ended still clears itself once it is signed out', async ({ patient }) => {
  const { page } = patient;
  // More than once, since the page that is being left may ask too.
  await page.route('**/me', (route) => route.fulfill({ status: 401 }));
  await patient.open('/');
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await page.unroute('**/me');
  const other = await patient.api();
  const [, lost] = await other.request<{ id: string }[]>('GET', '/me/devices');
  await other.request('DELETE', `/me/devices/${lost?.id}`);

  await patient.open('/');
  await expect(page.getByText(/This device was signed out from another one/)).toBeVisible();
});

test('a patient signs out a lost device, downloads everything, and can’t take back a deletion', async ({
  patient,
}) => {
  const { page } = patient;
  const lostDevice = await patient.api();
  await lostDevice.push('notes', [aNote()]);
  await openTab(page, 'Profile');
  await row(page, 'Devices').click();
  await press(page, 'Sign out Unnamed device');
  await press(page, 'Sign it out');
  await expect(page.getByText('Unnamed device')).toHaveCount(0);
  await expect(lostDevice.pullAll()).rejects.toThrow('device_revoked');

  await press(page, 'Back');
  await row(page, 'Delete account').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Download everything' }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Download')]);
  const archive = unzipSync(await readFile(await download.path()));
  expect(strFromU8(archive['tables/notes.csv'] ?? new Uint8Array())).toContain('Slept well');

  await page.route('**/me', (route) => route.request().method() === 'DELETE' || route.continue());
  await row(page, 'Delete account').click();
  await page.getByRole('switch', { name: /I understand/ }).click();
  await press(page, 'Delete everything');
  await press(page, 'Close');
  await expect(page.getByRole('button', { name: 'Keep my account' })).toBeDisabled();
});
