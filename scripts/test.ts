// Runs the named steps, or all but `system`. A run of named steps adds to the totals of the last full run.
import { rmSync } from 'node:fs';

import { installChromium } from './browser';
import { RESULTS_DIR } from './paths';
import { succeeds } from './shell';
import { reportPath, totalsOf } from './totals';

function vitest(project: string): string {
  return `vitest run --project ${project} --reporter=default --reporter=json --outputFile="${reportPath(project)}"`;
}

const STEPS: Readonly<Record<string, string>> = {
  lint: 'npm run -s lint',
  types: 'npm run -s types',
  unit: vitest('unit'),
  app: `npm exec -w apps/mobile -- jest --json --outputFile="${reportPath('app')}"`,
  native: vitest('native'),
  browser: 'playwright test --reporter=list,json',
  system: vitest('system'),
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !(name in STEPS));
if (unknown) throw new Error(`There is no step "${unknown}". Choose from: ${Object.keys(STEPS).join(', ')}.`);
if (asked.length === 0) rmSync(RESULTS_DIR, { recursive: true, force: true });
installChromium();

const broken: string[] = [];
for (const [name, command] of Object.entries(STEPS)) {
  if (asked.length === 0 ? name === 'system' : !asked.includes(name)) continue;
  console.log(`\n── ${name} ──`);
  rmSync(reportPath(name), { force: true });
  if (!succeeds(command, { env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath(name) } })) broken.push(name);
}

let passed = 0;
let failed = 0;
for (const name of Object.keys(STEPS)) {
  const totals = totalsOf(name);
  passed += totals.passed;
  // A step that broke outside any test, as lint does, counts as one failure.
  failed += Math.max(totals.failed, broken.includes(name) ? 1 : 0);
}
if (broken.length > 0) console.log(`\nFailed steps: ${broken.join(', ')}`);
console.log(`\n${passed} passed, ${failed} failed`);
process.exitCode = broken.length > 0 ? 1 : 0;
