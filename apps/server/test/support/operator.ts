import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import type { OperatorCommand } from '../../src/features/operator/operator.service';
import { OperatorService } from '../../src/features/operator/operator.service';
import { sendCommand } from '../../src/platform/database/embedded/commandSocket';
import { readSettings } from '../../src/platform/settings/readSettings';
import type { useTestServer } from './server';

export const LETTER_CODE = /\b([A-Z]{4}-){3}[A-Z]{4}\b/;

export function letterCodeIn(text: string) {
  return LETTER_CODE.exec(text)?.[0] ?? '';
}

/** Runs an operator's command while the server runs: through its socket, where the database is embedded. */
export async function operate(server: ReturnType<typeof useTestServer>, command: OperatorCommand) {
  const { output, exitCode = 0 } =
    (await sendCommand(readSettings(server.env), command)) ??
    (await server.get(OperatorService).run(command));
  const bytes = await buffer(Readable.from(output));
  return { bytes, text: String(bytes), exitCode };
}
