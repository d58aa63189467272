// Runs the named steps; with no name the quick ones, and with `all` the release checks too.
import { appendFileSync, mkdirSync, rmSync } from 'node:fs';
import { constants, getPriority, setPriority } from 'node:os';
import { join } from 'node:path';

import { SECOND_MS } from '@steadwell/domain/time';

import { RESULTS_DIR } from './paths';
import { outcomeOf } from './shell';
import { LANES, type Step } from './testSteps';
import { totalsOf } from './totals';

const asked = process.argv.slice(2);
const names = [...LANES.flat().map(({ name }) => name), 'all'];
const unknown = asked.find((name) => !names.includes(name));
if (unknown) throw new Error(`There is no step "${unknown}". Choose from: ${names.join(', ')}.`);

function isWanted({ name, isSlow }: Step): boolean {
  return asked.length === 0 ? !isSlow : asked.includes(name) || asked.includes('all');
}

const total = { passed: 0, failed: 0 };

async function runStep({ name, command, installs = [] }: Step): Promise<void> {
  for (const install of installs) await install();
  const start = performance.now();
  const { succeeded, output } = await outcomeOf(command, {
    onOutput: (text) => appendFileSync(join(RESULTS_DIR, `${name}.log`), text),
  });
  const seconds = Math.round((performance.now() - start) / SECOND_MS);

  const { passed, failed } = totalsOf(name);
  total.passed += passed;
  // A step that broke outside any test, as lint does, counts as one failure.
  total.failed += Math.max(failed, succeeded ? 0 : 1);
  if (!succeeded) console.log(`\n── ${name} ──\n${output}`);
  const count = passed + failed > 0 ? `${passed + failed} tests, ` : '';
  console.log(`${succeeded ? '✓' : '✗'} ${name} (${count}${seconds} s)`);
}

// The server reads reports at a low priority, so a lane at the usual one would starve another lane's reader.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
rmSync(RESULTS_DIR, { recursive: true, force: true });
mkdirSync(RESULTS_DIR);
const lanes = LANES.map((lane) => lane.filter(isWanted));
console.log(
  `Running ${lanes.flatMap((lane) => lane.map(({ name }) => name)).join(', ')}. Logs go to test-results.`,
);
await Promise.all(
  lanes.map(async (lane) => {
    for (const step of lane) await runStep(step);
  }),
);

console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
