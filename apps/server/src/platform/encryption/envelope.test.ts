import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { seal, unseal } from './envelope';

const KEY = Buffer.alloc(32, 7);
const HEADER = 37;
const CHUNK = 65_536;
const SEALED_CHUNK = CHUNK + 16;
/** Written by the first release. Every later one must open it. */
const VERSION_1 =
  'U1RXTAGevq1OsK2nGSr322oPN6/cCow8mODWQywURy3iyoXk0j45DSU09cF6VDp7RRsJxkLKFC8q5BCOAyx0Zjb1BCZBA+w=';

function inPieces(bytes: Buffer, size = 50_000) {
  const count = Math.ceil(bytes.length / size);
  return Readable.from(Array.from({ length: count }, (_, n) => bytes.subarray(n * size, (n + 1) * size)));
}

const sealed = (plain: Buffer, size?: number) =>
  buffer(seal(inPieces(plain, size), { secretKey: KEY }, 'report'));
const opened = (bytes: Buffer, secretKey = KEY, label = 'report') =>
  buffer(unseal(inPieces(bytes), { secretKey }, label));

it('gives back what was sealed, at any length and in any pieces', async () => {
  const lengths = fc.constantFrom(0, 1, CHUNK - 1, CHUNK, CHUNK + 1, 2 * CHUNK, 200_000);
  await fc.assert(
    fc.asyncProperty(lengths, fc.integer({ min: 999, max: 3 * CHUNK }), async (length, size) => {
      const plain = randomBytes(length);
      expect((await opened(await sealed(plain, size))).equals(plain)).toBe(true);
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('opens an envelope of version 1', async () => {
  expect(String(await opened(Buffer.from(VERSION_1, 'base64')))).toBe('Glucose 7.1 mmol/L');
});

it('opens under no other key and no other label', async () => {
  const bytes = await sealed(Buffer.from('Glucose'));
  await expect(opened(bytes, Buffer.alloc(32, 8))).rejects.toThrow('another SECRET_KEY');
  await expect(opened(bytes, KEY, 'another report')).rejects.toThrow('damaged');
});

it.each<[string, (header: Buffer, chunks: Buffer[]) => Buffer[]]>([
  ['cut off between chunks', (header, chunks) => [header, ...chunks.slice(0, 2)]],
  ['cut off after its header', (header) => [header]],
  ['missing a chunk', (header, chunks) => [header, ...chunks.slice(1)]],
  ['reordered', (header, chunks) => [header, ...chunks.slice(0, 2).reverse(), ...chunks.slice(2)]],
  ['extended', (header, chunks) => [header, ...chunks, Buffer.of(0)]],
])('refuses an envelope that is %s', async (_, damage) => {
  const bytes = await sealed(randomBytes(2 * CHUNK + 100));
  const chunks = [0, 1, 2].map((n) =>
    bytes.subarray(HEADER + n * SEALED_CHUNK, HEADER + (n + 1) * SEALED_CHUNK),
  );
  await expect(opened(Buffer.concat(damage(bytes.subarray(0, HEADER), chunks)))).rejects.toThrow('damaged');
});

it('says so when an envelope is of a later version', async () => {
  const bytes = await sealed(Buffer.from('Glucose'));
  await expect(opened(bytes.fill(3, 4, 5))).rejects.toThrow('newer Steadwell');
});
