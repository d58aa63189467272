import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

import { EXPO_ENV, MOBILE_DIR } from '../../../scripts/paths';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command as a release build with no settings would. */
export async function runExpo(cwd: string, args: string[]) {
  const inherited = Object.entries(process.env).filter(([name]) => !/^(APP_|NODE_ENV$)/.test(name));
  const env = { ...Object.fromEntries(inherited), ...EXPO_ENV };
  await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], { cwd, env });
}

/** The Swift modules that CocoaPods would link into the app. */
export async function linkedSwiftModules() {
  const linker = createRequire(import.meta.url).resolve('expo/bin/autolinking');
  const args = [linker, 'resolve', '--platform', 'apple', '--json'];
  const { stdout } = await promisify(execFile)(process.execPath, args, { cwd: MOBILE_DIR });
  return stdout.match(/\w+Module(?=")/g);
}
