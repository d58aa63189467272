import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { ROOT } from './paths';

interface RunOptions {
  readonly cwd?: string;
  readonly env?: Readonly<Record<string, string>>;
  readonly onOutput?: (text: string) => void;
}

interface Outcome {
  readonly succeeded: boolean;
  readonly output: string;
}

export async function outcomeOf(
  command: string,
  { cwd = ROOT, env, onOutput }: RunOptions = {},
): Promise<Outcome> {
  const child = spawn(command, {
    cwd,
    env: { ...process.env, ...env },
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      onOutput?.(text);
    });
  }
  const [status] = await once(child, 'close');
  return { succeeded: status === 0, output };
}

/** Runs a command, whose output is shown only if it fails. */
export async function run(command: string, options?: RunOptions): Promise<void> {
  const { succeeded, output } = await outcomeOf(command, options);
  if (!succeeded) throw new Error(`This command failed: ${command}\n${output}`);
}

export function onPath(program: string): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return folders.map((folder) => join(folder, program)).find((path) => existsSync(path));
}
