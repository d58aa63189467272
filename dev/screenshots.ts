// Draws the README's row of screenshots from the built web app and the demo data.
import { join } from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { type RunningApp, withApp } from '../bench/support/app';
import { PHONE } from '../e2e/support/phone';
import { ROOT } from '../scripts/paths';
import { DEMO_REVIEWER, DEMO_REVIEWER_NAME, seedDemo, signInDemoAccounts } from './demo/seed';

const GAP_PIXELS = 20;
const SETTLE_MS = 1500;
const { width, height } = PHONE.viewport;

function outline(paint: string): Buffer {
  const shape = `<rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="20" ${paint}/>`;
  return Buffer.from(`<svg width="${width}" height="${height}">${shape}</svg>`);
}

async function framed(page: Page, onceShown: string): Promise<Buffer> {
  await page.getByText(onceShown).filter({ visible: true }).first().waitFor();
  await page.waitForTimeout(SETTLE_MS);
  return sharp(await page.screenshot())
    .composite([
      { input: outline(''), blend: 'dest-in' },
      { input: outline('fill="none" stroke="#9DB2B3" stroke-width="2"') },
    ])
    .toBuffer();
}

async function drawScreens({ stack, openPhone }: RunningApp): Promise<void> {
  const zone = PHONE.timezoneId;
  const { patient, reviewer } = await signInDemoAccounts(stack.url, stack.mail);
  await seedDemo({ patient, reviewer }, { now: new Date(), zone });

  const { page, open } = await openPhone({ email: patient.email, permissions: ['notifications'] });
  await page.getByText('Everything is synced').waitFor({ timeout: 0 });
  for (const takeAll of await page.getByText('Take all').all()) await takeAll.click();
  await page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' });
  const shots = [await framed(page, 'Ramipril')];

  await page.getByRole('tab', { name: 'Dashboard' }).click();
  shots.push(await framed(page, 'What changed'));

  await page.getByRole('button', { name: 'out of range' }).first().click();
  shots.push(await framed(page, 'not a diagnosis'));

  await open('/biomarkers/ldl');
  shots.push(await framed(page, 'Between these tests'));

  const desk = await openPhone({ email: reviewer.email, colorScheme: 'dark' });
  await desk.open('/review');
  await desk.page.getByRole('button', { name: 'results' }).first().click();
  await desk.page.getByAltText('This row in the original').first().waitFor();
  shots.push(await framed(desk.page, 'Approve'));

  await sharp(shots, { join: { across: shots.length, shim: GAP_PIXELS, background: 'transparent' } })
    .png({ palette: true })
    .toFile(join(ROOT, 'docs/screens.png'));
}

await withApp(drawScreens, { REVIEWER_EMAILS: `${DEMO_REVIEWER_NAME} <${DEMO_REVIEWER}>` });
