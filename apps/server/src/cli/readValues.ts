import { readFile, stat } from 'node:fs/promises';

import type { Comparator } from '@steadwell/domain/labs';
import { builtInMetric } from '@steadwell/domain/records';
import { formatCount } from '@steadwell/domain/text';
import {
  type Answers,
  HOME_CODES,
  IMPORT_TOO_LARGE,
  type ImportedReading,
  type ImportedValue,
  ImportError,
  MAX_IMPORT_BYTES,
  type Question,
  readSource,
  readValues,
  type Skipped,
} from '@steadwell/importer';

import { codeOf } from '../platform/failures';
import { alignedLines } from '../platform/textTable';
import { FILE_FAULTS } from './fileFaults';

interface ValueRow {
  readonly date: string;
  readonly printedName: string;
  readonly value: number | null;
  readonly comparator: Comparator | null;
  readonly unit: string;
  readonly refLow: number | null;
  readonly refHigh: number | null;
  readonly code: string | null;
  /** Only for a result in words. */
  readonly text?: string;
}

interface FileRows {
  readonly file: string;
  readonly rows: readonly ValueRow[];
  readonly skipped: readonly Skipped[];
  readonly error?: string;
}

function labRows({ test: { printedName, unit, code }, entry }: ImportedValue): ValueRow[] {
  const { sampleDate, value = null, comparator = null, refLow = null, refHigh = null, text } = entry;
  return [{ date: sampleDate, printedName, value, comparator, unit, refLow, refHigh, code, text }];
}

/** A row holds one number, so a blood pressure takes two. */
function readingRows({ date, printed, reading }: ImportedReading): ValueRow[] {
  const row = (printedName: string, value: number, codes: readonly string[] = []): ValueRow => {
    const unit = printed.unit || reading.unit;
    return {
      date,
      printedName,
      value,
      comparator: null,
      unit,
      refLow: null,
      refHigh: null,
      code: codes[0] ?? null,
    };
  };
  const metric = builtInMetric(reading.metric);
  if (!reading.value2)
    return [row(printed.name, printed.unit ? printed.value : reading.value, metric && HOME_CODES[metric])];
  return [
    row('Systolic', reading.value, HOME_CODES.systolic),
    row('Diastolic', reading.value2, HOME_CODES.diastolic),
  ];
}

function howToAnswer({ id, text, choices }: Question): string {
  return `${text} Add ${choices.map(({ value, label }) => `--answer "${id}=${value}" for ${label}`).join(', or ')}.`;
}

async function rowsOf(file: string, answers: Answers): Promise<FileRows> {
  try {
    if ((await stat(file)).size > MAX_IMPORT_BYTES) throw new ImportError(IMPORT_TOO_LARGE);
    const clock = { now: new Date(), zone: new Intl.DateTimeFormat().resolvedOptions().timeZone };
    const read = await readValues(await readSource(await readFile(file)), {
      clock,
      answers,
      unattended: true,
    });
    const open = read.questions.filter(({ answer }) => answer === undefined);
    if (open.length > 0) throw new ImportError(open.map(howToAnswer).join(' '));
    const rows = [...read.values, ...read.readings]
      .sort((a, b) => a.index - b.index)
      .flatMap((each) => ('test' in each ? labRows(each) : readingRows(each)));
    const [first] = rows.length === 0 ? read.skipped : [];
    return {
      file,
      rows,
      skipped: read.skipped,
      error: first && `No value could be read. ${first.place}: ${first.reason}`,
    };
  } catch (failure) {
    const error = failure instanceof ImportError ? failure.message : FILE_FAULTS[codeOf(failure)];
    if (error === undefined) throw failure;
    return { file, rows: [], skipped: [], error };
  }
}

function tableOf({ file, rows, skipped }: FileRows): string {
  const cells = rows.map(({ date, printedName, comparator, value, text, unit, refLow, refHigh, code }) =>
    [date, printedName, text ?? `${comparator ?? ''}${value}`, unit, refLow, refHigh, code].map((cell) =>
      String(cell ?? ''),
    ),
  );
  const lines = [
    ...alignedLines([['Date', 'Test', 'Result', 'Unit', 'Low', 'High', 'LOINC'], ...cells]),
    ...alignedLines(skipped.map(({ place, name, reason }) => ['Left out:', place, name, reason])),
  ];
  return `${file}: ${formatCount(rows.length, 'value')}\n${lines.map((line) => `  ${line}\n`).join('')}`;
}

/** Prints what the app would import from each file. Gives the exit code: 1 if any file was refused. */
export async function readValuesCommand(
  files: readonly string[],
  { json, answer = [] }: { json?: boolean; answer?: readonly string[] },
): Promise<number> {
  const answers = Object.fromEntries(answer.map((pair) => pair.split(/=(.*)/, 2)));
  let exitCode = 0;
  for (const file of files) {
    const read = await rowsOf(file, answers);
    if (read.error) exitCode = 1;
    if (json) console.log(JSON.stringify(read));
    else if (read.error) console.error(alignedLines([[`${file}: ${read.error}`]]).join());
    else console.log(tableOf(read));
  }
  return exitCode;
}
