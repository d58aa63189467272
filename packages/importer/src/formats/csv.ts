import Papa from 'papaparse';

import { ImportError, MAX_IMPORT_VALUES, TOO_MANY_VALUES } from '../limits';
import { forEachPaced } from '../pace';
import type { Source } from '../source';
import { findHeading, type Heading, NO_TABLE, readTable, TRIAL_ROWS } from '../table/readTable';
import { type Row, tidyCell } from '../table/row';

const DELIMITERS = [';', '\t', ',', '|'];
const CHUNK_CHARS = 64 * 1024;
const LINE_WITH_FIGURE = /\d.*/g;

/** The library's own guess is misled by a title above the table and by decimal commas. */
function bestDelimiter(text: string): { delimiter: string; heading: Heading } {
  const start = text.slice(0, 4 * CHUNK_CHARS);
  let best: { delimiter: string; heading: Heading } | undefined;
  for (const delimiter of DELIMITERS.filter((each) => start.includes(each))) {
    const { data } = Papa.parse<string[]>(start, { delimiter, preview: 5 * TRIAL_ROWS });
    const heading = findHeading(data.map((row) => row.map(tidyCell)));
    if (heading && heading.merit > (best?.heading.merit ?? 0)) best = { delimiter, heading };
  }
  if (!best) throw new ImportError(NO_TABLE);
  return best;
}

/** Counting lines takes a moment, and reading them all far longer. */
function refuseTooLong(text: string): void {
  LINE_WITH_FIGURE.lastIndex = 0;
  for (let lines = 0; LINE_WITH_FIGURE.test(text); lines++) {
    if (lines > MAX_IMPORT_VALUES + TRIAL_ROWS) throw new ImportError(TOO_MANY_VALUES);
  }
}

function rowsOf(text: string, delimiter: string): Promise<Row[]> {
  const rows: Row[] = [];
  const empty: Row = [];
  return new Promise((resolve, reject) => {
    const chunk = ({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser): void => {
      parser.pause();
      const unclosed = errors.find(({ code }) => code === 'MissingQuotes');
      if (unclosed) {
        const row = rows.length + (unclosed.row ?? 0) + 1;
        return reject(
          new ImportError(`A quotation mark in row ${row} is never closed. Remove it and try again.`),
        );
      }
      forEachPaced(data, (row) => rows.push(row.some(Boolean) ? row.map(tidyCell) : empty))
        .then(() => parser.resume())
        .catch(reject);
    };
    // The types allow chunks only for files, though the library streams a string in the same way.
    const config = { delimiter, chunkSize: CHUNK_CHARS, chunk, complete: () => resolve(rows) };
    Papa.parse<string[]>(text, config as Papa.ParseConfig<string[]>);
  });
}

export async function readCsv(written: string, source: Source): Promise<void> {
  refuseTooLong(written);
  const text = written.replace(/\r+\n?/g, '\n');
  const { delimiter, heading } = bestDelimiter(text);
  await readTable(await rowsOf(text, delimiter), heading, source);
}
