import { createReadStream } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import type { OperatorCommand } from '../features/operator/operator.service';
import { deletedIdsIn } from '../features/rights/deletionLog';
import { sendCommand, type Outcome } from '../platform/database/embedded/commandSocket';
import { OWNER_ONLY_FILE } from '../platform/dataDir';
import { codeOf } from '../platform/failures';
import { readSettings } from '../platform/settings/readSettings';
import { explainFileFailure } from './fileFailure';

type Deliver = (output: Readable) => Promise<void>;

/** A reader such as `head` may leave early. */
function print(output: Readable): Promise<void> {
  return pipeline(output, process.stdout).catch((error: unknown) => {
    if (codeOf(error) !== 'EPIPE') throw error;
  });
}

/** Has the server that holds the embedded database run a command, or else opens the data itself. */
export async function operate(command: OperatorCommand, deliver: Deliver = print): Promise<void> {
  async function finish({ output, exitCode }: Outcome): Promise<void> {
    await deliver(Readable.from(output, { objectMode: false }));
    process.exitCode = exitCode;
  }
  const settings = readSettings(process.env);
  const outcome = await sendCommand(settings, command);
  if (outcome) await finish(outcome);
  else await (await import('./openData')).runHere(settings, command, finish);
}

export async function exportAccount(who: string, file: string): Promise<void> {
  const explained = (error: unknown): Promise<never> => Promise.reject(explainFileFailure(error, file));
  const handle = await open(file, 'wx', OWNER_ONLY_FILE).catch(explained);
  try {
    await operate({ does: 'accounts export', who }, (archive) =>
      pipeline(archive, handle.createWriteStream()).catch(explained),
    );
  } catch (error) {
    await handle.close();
    await rm(file);
    throw error;
  }
  process.stdout.write(`Wrote ${file}. It is not encrypted.\n`);
}

export async function eraseLoggedAccounts(file: string): Promise<void> {
  const log = await text(file === '-' ? process.stdin : createReadStream(file)).catch((error: unknown) => {
    throw explainFileFailure(error, file);
  });
  await operate({ does: 'accounts erase again', ids: deletedIdsIn(log) });
}
