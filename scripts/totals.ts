import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { RESULTS_DIR } from './paths';

export interface Totals {
  readonly passed: number;
  readonly failed: number;
}

/** Jest and Vitest write the first form, Playwright the second. */
const reportSchema = z.union([
  z
    .object({ numPassedTests: z.number(), numFailedTests: z.number() })
    .transform((report) => ({ passed: report.numPassedTests, failed: report.numFailedTests })),
  z
    .object({ stats: z.object({ expected: z.number(), unexpected: z.number() }) })
    .transform(({ stats }) => ({ passed: stats.expected, failed: stats.unexpected })),
]);

export function reportPath(suite: string): string {
  return join(RESULTS_DIR, `${suite}.json`);
}

export function totalsOf(suite: string): Totals {
  if (!existsSync(reportPath(suite))) return { passed: 0, failed: 0 };
  return reportSchema.parse(JSON.parse(readFileSync(reportPath(suite), 'utf8')));
}
