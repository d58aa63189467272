import { existsSync } from 'node:fs';

import { chromium, type LaunchOptions } from '@playwright/test';

import { onPath } from './shell';

/**
 * The address bar's pop-ups cost over a second for each window. Chromium heeds only the last list of this kind, so
 * this one also names the background traffic and drawing delays that Playwright's own list turns off.
 */
const UNWANTED_FEATURES = [
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,PreloadTopChromeWebUI,InitialWebUI',
  'MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch,LensOverlay',
  'HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,PaintHolding,DestroyProfileOnBrowserClose',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
].join();

export function findChromium(): string | undefined {
  const playwrights = chromium.executablePath();
  return (
    process.env.CHROMIUM_PATH ?? onPath('chromium') ?? (existsSync(playwrights) ? playwrights : undefined)
  );
}

export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${UNWANTED_FEATURES}`],
  };
}
