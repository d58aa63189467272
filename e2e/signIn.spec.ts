import { press } from './pages/shell';
import { expect, test } from './support/test';

test('a signed-out visitor is led from any link to sign-in', async ({ page }) => {
  await page.goto('/app/notes');

  await expect(page.getByRole('textbox', { name: 'E-mail address' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a bad address, a lost connection and a wrong code are each explained, and can be put right', async ({
  page,
  context,
  stack,
}) => {
  const email = stack.newEmail();
  const address = page.getByRole('textbox', { name: 'E-mail address' });
  const code = page.getByRole('textbox', { name: 'Code' });
  await page.goto('/app/');

  await address.fill('ann at example');
  await press(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');

  await context.setOffline(true);
  await address.fill(` ${email.toUpperCase()} `);
  await press(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('No connection');

  await context.setOffline(false);
  await press(page, 'Send code');
  const first = await stack.mail.nextCode(email);
  await code.fill(first === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');

  await press(page, 'Resend');
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  const second = await stack.mail.nextCode(email);
  await page.route('**/auth/verify', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await code.fill(`${second.slice(0, 3)} ${second.slice(3)}`);
  await expect(page.getByRole('alert')).toContainText('No connection');
  await press(page, 'Sign in');
  await expect(page.getByRole('tab', { name: 'Today' })).toHaveAttribute('aria-selected', 'true');
});

test('a link opens its screen after a restart, and Back leads into the app', async ({ patient }) => {
  const { page } = patient;
  await patient.open('/notes');
  await expect(page.getByRole('heading', { name: 'No notes yet' })).toBeVisible();

  await press(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Records' })).toHaveAttribute('aria-selected', 'true');

  await patient.open('/no/such/page');
  await press(page, 'Go to Today');
  await expect(page.getByRole('tab', { name: 'Today' })).toHaveAttribute('aria-selected', 'true');
});

test('the specialist’s screens turn a patient away', async ({ patient }) => {
  for (const route of ['/review', '/publishing/plan']) {
    await patient.open(route);
    await expect(patient.page.getByRole('tab', { name: 'Today' })).toHaveAttribute('aria-selected', 'true');
  }
});
