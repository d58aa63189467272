import { DEFERRED_SCREENS } from './support/offline';
import { expect, test } from './support/test';

test('screens that were never opened open offline, after sign-in and after a fresh start', async ({
  patient: { page },
}) => {
  async function openOffline(name: string) {
    await page.context().setOffline(true);
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await page.context().setOffline(false);
  }

  await openOffline('Goals');
  await page.goto('/app/');
  await openOffline('Records');
});

test('Today works without the other screens, which come on a second try or when the network returns', async ({
  patient: { page },
}) => {
  const failure = page.getByRole('heading', { name: 'This could not be loaded' });
  const goals = page.getByRole('heading', { name: 'Goals', exact: true });

  await page.route(DEFERRED_SCREENS, (route) => route.abort());
  await page.goto('/app/');
  await expect(page.getByRole('button', { name: 'Create goal' })).toBeVisible();
  await page.getByRole('tab', { name: 'Goals' }).click();
  await expect(failure).toBeVisible();
  await page.context().setOffline(true);
  await page.unroute(DEFERRED_SCREENS);
  await page.context().setOffline(false);
  await expect(goals).toBeVisible();

  // The app also tries again by itself, so only a request that follows a click may pass.
  await page.addInitScript(`addEventListener('click', () => (window.wasClicked = true), true)`);
  await page.route(DEFERRED_SCREENS, async (route) =>
    (await page.evaluate('window.wasClicked')) ? route.continue() : route.abort(),
  );
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(goals).toBeVisible();
});
