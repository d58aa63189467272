import { installChromium, installPostgres, installSeaweedFs } from './programs';
import { reportPath } from './totals';

export interface Step {
  readonly name: string;
  readonly command: string;
  /** A release check, which only `all` or its own name asks for. */
  readonly isSlow?: boolean;
  readonly installs?: readonly (() => Promise<void>)[];
}

const BUILD_WEB_APP = 'tsx scripts/build.ts web';

function vitest(project: string): string {
  return `vitest run --project ${project} --reporter=default --reporter=json --outputFile="${reportPath(project)}"`;
}

function playwright(project: string): string {
  const report = `PLAYWRIGHT_JSON_OUTPUT_FILE="${reportPath(project)}"`;
  return `${BUILD_WEB_APP} && ${report} playwright test --project ${project} --reporter=list,json`;
}

/** The lanes run side by side, and the steps of each in turn. Whatever needs the web build is in the first. */
export const LANES: readonly (readonly Step[])[] = [
  [
    { name: 'acceptance', command: playwright('acceptance'), installs: [installChromium] },
    { name: 'browser', command: playwright('browser'), installs: [installChromium], isSlow: true },
    { name: 'screens', command: playwright('screens'), installs: [installChromium], isSlow: true },
    {
      name: 'system',
      command: `${BUILD_WEB_APP} && ${vitest('system')}`,
      installs: [installChromium, installPostgres, installSeaweedFs],
      isSlow: true,
    },
  ],
  [
    { name: 'app', command: `npm exec -w apps/mobile -- jest --json --outputFile="${reportPath('app')}"` },
    { name: 'native', command: vitest('native'), isSlow: true },
  ],
  [{ name: 'unit', command: vitest('unit') }],
  [
    { name: 'types', command: 'npm run -s types' },
    { name: 'lint', command: 'npm run -s lint' },
  ],
];
