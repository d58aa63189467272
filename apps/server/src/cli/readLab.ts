import { readFile } from 'node:fs/promises';

import { readLabReport, type Report, UNREADABLE_REPORT, UnreadableFileError } from '@steadwell/lab-reader';

import { codeOf, describeFailure } from '../platform/failures';
import { FILE_FAULTS } from './fileFaults';
import { tableOf } from './readLabTable';

interface FileReport extends Report {
  readonly file: string;
  readonly error?: string;
}

function sentenceFor(error: unknown): string {
  return error instanceof UnreadableFileError
    ? error.message
    : `Could not read results: ${describeFailure(error)}`;
}

async function reportOf(file: string): Promise<FileReport> {
  const failed = (error: string): FileReport => ({ file, ...UNREADABLE_REPORT, error });
  const bytes = await readFile(file).catch(
    (error: unknown) => FILE_FAULTS[codeOf(error)] ?? sentenceFor(error),
  );
  if (typeof bytes === 'string') return failed(bytes);
  try {
    return {
      file,
      ...(await readLabReport(bytes, { modelDir: process.env.OCR_MODEL_DIR?.trim() || undefined })),
    };
  } catch (error) {
    return failed(sentenceFor(error));
  }
}

/** Prints what the lab reader finds in each file. Gives the exit code: 1 if any file could not be read. */
export async function readLabCommand(
  files: readonly string[],
  { json }: { json?: boolean },
): Promise<number> {
  let exitCode = 0;
  for (const file of files) {
    const report = await reportOf(file);
    if (report.error) exitCode = 1;
    if (json) console.log(JSON.stringify(report));
    else if (report.error) console.error(`${file}: ${report.error}\n`);
    else console.log(tableOf(file, report));
  }
  return exitCode;
}
