import { createReadStream, lstatSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { z } from 'zod';

import { ByteReader, type Bytes } from '../../platform/encryption/byteReader';
import { EnvelopeError, seal, unseal } from '../../platform/encryption/envelope';
import { flushToDisk, OWNER_ONLY_FILE } from '../../platform/dataDir';
import { OperatorError } from '../../platform/failures';

/*
 * A backup is one envelope. Inside are a version byte and then the entries, each a four-byte length,
 * a JSON header of that length and `sizeBytes` of content. The manifest comes first.
 */
const VERSION = 1;
const LABEL = 'backup';
const LENGTH_BYTES = 4;

const headerSchema = z.object({
  type: z.enum(['manifest', 'rows', 'file']),
  name: z.string(),
  sizeBytes: z.int(),
});

export const manifestSchema = z.object({
  createdAt: z.string(),
  schema: z.array(z.string()),
  jobs: z.array(z.object({ queue: z.string(), data: z.looseObject({}), backoff: z.boolean() })),
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface Entry extends z.infer<typeof headerSchema> {
  readonly content: Bytes;
}

async function* pack(entries: AsyncIterable<Entry>): Bytes {
  yield Buffer.of(VERSION);
  for await (const { content, ...fields } of entries) {
    const header = Buffer.from(JSON.stringify(fields));
    const length = Buffer.alloc(LENGTH_BYTES);
    length.writeUInt32BE(header.length);
    yield Buffer.concat([length, header]);
    let missingBytes = fields.sizeBytes;
    for await (const piece of content) {
      missingBytes -= piece.length;
      yield piece;
    }
    if (missingBytes !== 0) throw new Error(`${fields.name} changed while it was being read.`);
  }
}

/** The file appears only once it is whole, so a failed backup never replaces a good one. */
export async function writeArchive(
  path: string,
  secretKey: Buffer,
  entries: AsyncIterable<Entry>,
): Promise<void> {
  if (lstatSync(path, { throwIfNoEntry: false })?.isFile() === false) {
    throw new OperatorError(`${path} is a folder, a link or a device. Name a file for the backup.`);
  }
  const draft = `${path}.${process.pid}.partial`;
  const handle = await open(draft, 'w', OWNER_ONLY_FILE);
  try {
    await pipeline(seal(pack(entries), { secretKey }, LABEL), handle.createWriteStream());
    await flushToDisk(draft);
    await rename(draft, path);
    await flushToDisk(dirname(path));
  } finally {
    await rm(draft, { force: true });
  }
}

/** An entry's content must be read before the next entry is asked for. */
export async function* readArchive(path: string, secretKey: Buffer): AsyncGenerator<Entry> {
  const reader = new ByteReader(unseal(createReadStream(path), { secretKey }, LABEL));
  try {
    const [version] = await reader.read(1);
    if (version !== VERSION) throw new EnvelopeError('was written by a newer Steadwell');
    for (;;) {
      const length = await reader.read(LENGTH_BYTES);
      if (length.length === 0) return;
      const header = headerSchema.parse(JSON.parse(String(await reader.read(length.readUInt32BE()))));
      yield { ...header, content: reader.stream(header.sizeBytes) };
    }
  } finally {
    await reader.close();
  }
}
