import type { Page } from '@playwright/test';

import type { Phone } from '../support/phone';

interface SeenNotification {
  title: string;
  body: string;
  time: string;
  isOpen: boolean;
}

type Watched = Window & { seen?: { notification: Notification; facts: SeenNotification }[] };

/** The page still makes the browser's own notifications. This only keeps a list of them. */
export async function watchNotifications({ page, open }: Phone) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(() => {
    const seen = ((window as Watched).seen ??= []);
    window.Notification = new Proxy(Notification, {
      construct(Real, [title, options]: [string, NotificationOptions]) {
        const notification = new Real(title, options);
        const facts = {
          title,
          body: notification.body,
          time: new Date().toTimeString().slice(0, 5),
          isOpen: true,
        };
        notification.addEventListener('show', () => seen.push({ notification, facts }));
        notification.addEventListener('close', () => (facts.isOpen = false));
        return notification;
      },
    });
  });
  await open('/');
}

export function notificationsOf(page: Page) {
  return page.evaluate(() => (window as Watched).seen?.map(({ facts }) => facts));
}

export function pressLastNotification(page: Page) {
  return page.evaluate(() =>
    (window as Watched).seen?.at(-1)?.notification.dispatchEvent(new Event('click')),
  );
}
