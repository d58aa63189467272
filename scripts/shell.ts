import { spawnSync } from 'node:child_process';

import { ROOT } from './paths';

interface RunOptions {
  readonly cwd?: string;
  readonly env?: Readonly<Record<string, string>>;
}

/** Runs a command with its output on the terminal, and tells whether it succeeded. */
export function succeeds(command: string, { cwd = ROOT, env }: RunOptions = {}): boolean {
  return (
    spawnSync(command, { cwd, env: { ...process.env, ...env }, shell: true, stdio: 'inherit' }).status === 0
  );
}

export function run(command: string, options?: RunOptions): void {
  if (!succeeds(command, options)) throw new Error(`This command failed: ${command}`);
}
