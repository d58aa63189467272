import { mimeOfContent } from '@steadwell/domain/api';
import { strFromU8 } from 'fflate';

import { IMPORT_TOO_LARGE, ImportError, MAX_IMPORT_BYTES } from '../limits';
import { Source } from '../source';
import { NO_TABLE } from '../table/readTable';
import { readCsv } from './csv';
import { readFhir } from './fhir';
import { readXlsx } from './xlsx';

const ZIP_START = [0x50, 0x4b, 3, 4];

function readText(text: string, source: Source): Promise<void> {
  if (text.includes('\0'))
    throw new ImportError(
      'This kind of file can’t be read. Save it as XLSX without a password, or as “CSV UTF-8”.',
    );
  if (!/\S/.test(text)) throw new ImportError('This file is empty.');
  return /^\s*(?:\[\s*)?\{/.test(text) ? readFhir(text, source) : readCsv(text, source);
}

/** The values of a CSV, XLSX or FHIR file, told apart by content. Rejects with an `ImportError`. */
export async function readSource(bytes: Uint8Array): Promise<Source> {
  if (bytes.length > MAX_IMPORT_BYTES) throw new ImportError(IMPORT_TOO_LARGE);
  if (mimeOfContent(bytes))
    throw new ImportError('This is a PDF or a photo. Upload it as a lab report instead.');
  const source = new Source();
  if (ZIP_START.every((byte, index) => bytes[index] === byte)) await readXlsx(bytes, source);
  else await readText(strFromU8(bytes), source);
  if (source.values.length + source.skipped.length === 0) throw new ImportError(NO_TABLE);
  return source;
}
