import { type BrowserContext, expect, type Page } from '@playwright/test';

export const DEFERRED_SCREENS = /\/deferredScreens-\w+\.js$/;

/** The app fetches most screens just after its first one shows. This keeps `setOffline` from cutting that short. */
export function loadBeforeGoingOffline(context: BrowserContext) {
  const loading = new Set<Page>();
  context.on('page', (page) => {
    page.on('request', (request) => {
      if (request.isNavigationRequest() && request.url().includes('/app/')) loading.add(page);
    });
    page.on('requestfinished', (request) => DEFERRED_SCREENS.test(request.url()) && loading.delete(page));
    page.on('requestfailed', (request) => DEFERRED_SCREENS.test(request.url()) && loading.delete(page));
    page.on('close', () => loading.delete(page));
  });

  const setOffline = context.setOffline.bind(context);
  context.setOffline = async (offline) => {
    if (offline) await expect.poll(() => loading.size, 'pages that lack their screens').toBe(0);
    await setOffline(offline);
  };
}
