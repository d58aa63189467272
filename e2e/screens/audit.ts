import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { PHONE } from '../support/phone';
import { layoutFaults } from './layoutFaults';

/** `region` is slow, and nothing that it finds is rated serious. */
const ALL_RULES: axe.RunOptions = { rules: { region: { enabled: false } } };
/** The other rules read the markup alone, which neither the theme nor the width changes. */
const PAINT_RULES: axe.RunOptions = {
  runOnly: ['color-contrast', 'link-in-text-block', 'scrollable-region-focusable'],
};

const LOOKS = [
  // Large text changes only the layout.
  { colorScheme: 'dark', viewport: { width: 320, height: 640 }, textSize: '150%', rules: null },
  // Tall, so that lists draw far more than their first rows.
  { colorScheme: 'dark', viewport: { width: 320, height: 2000 }, textSize: '100%', rules: ALL_RULES },
  { colorScheme: 'light', viewport: PHONE.viewport, textSize: '100%', rules: PAINT_RULES },
] as const;

const STILL = { wantedFrames: 4, limitMs: 60_000 };

/** Waits until nothing is loading, and the page has stopped changing. */
async function untilStill(page: Page) {
  await page.evaluate(async ({ wantedFrames, limitMs }) => {
    const start = performance.now();
    let frames = 0;
    const observer = new MutationObserver(() => (frames = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (frames++ < wantedFrames) {
      if (performance.now() - start > limitMs) throw new Error(`${location.pathname} never came to rest.`);
      await new Promise(requestAnimationFrame);
      const waits = [...document.querySelectorAll('[aria-label=Loading], [aria-busy=true]')];
      if (
        !document.querySelector('main') ||
        waits.some((wait) => wait.checkVisibility({ visibilityProperty: true }))
      )
        frames = 0;
    }
    observer.disconnect();
  }, STILL);
}

async function accessFaults(page: Page, rules: axe.RunOptions) {
  // The content policy refuses a script tag.
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const options: axe.RunOptions = { ...rules, resultTypes: ['violations'], preload: false, selectors: false };
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify(options)}).then(({ violations }) => ({ violations }))`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

/** All that is wrong with what the page shows now, in either theme, at either width and with large text. */
export async function faultsOn(page: Page) {
  const faults = new Set<string>();
  for (const { colorScheme, viewport, textSize, rules } of LOOKS) {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);
    await page.setViewportSize(viewport);
    await untilStill(page);
    for (const fault of [
      ...(await page.evaluate(layoutFaults)),
      ...(rules ? await accessFaults(page, rules) : []),
    ]) {
      faults.add(`${colorScheme}, ${viewport.width} wide, text at ${textSize}: ${fault}`);
    }
  }
  return [...faults];
}
