import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { beforeAll, describe, expect, it } from 'vitest';

import { aNote, pdfLikeBytes, REVIEWER, STAMP, useTestServer } from '../../../test';
import { AWKWARD_TEXT, fillAccount, LETTER } from '../../../test/support/fullAccount';
import { NORMAL_SODIUM, submitRows } from '../../../test/support/labs';

const server = useTestServer();
let archive: Record<string, Uint8Array>;

const textOf = (name: string) => strFromU8(archive[name] ?? new Uint8Array());
const tableOf = (name: string) => Papa.parse(textOf(`tables/${name}.csv`).trim(), { header: true }).data;

beforeAll(async () => {
  const [ann, bob] = [await server.signIn(), await server.signIn()];
  await bob.push('notes', [aNote({ body: 'Not hers' })]);
  await fillAccount(ann, await server.signIn(REVIEWER));
  const goalId = (await ann.pull()).changes.find(({ record }) => record === 'goals')?.data.id;
  await ann.push('notes', [
    aNote({ body: '=1+1\nLine two', goalId }),
    aNote({ body: 'Thrown away', deletedAt: STAMP }),
  ]);
  await submitRows(ann, [NORMAL_SODIUM]);
  await ann.addDocument(pdfLikeBytes(), { title: '../../X-ray' });
  await ann.addDocument(pdfLikeBytes(), { title: 'x-ray' });
  const lost = await ann.addDocument(pdfLikeBytes(), { title: 'Lost scan' });
  await rm(join(String(server.env.DATA_DIR), 'files', lost.fileKey));
  archive = unzipSync((await ann.get('/me/export')).body);
});

describe("an account's archive", () => {
  it('holds each file as it was sent, under a safe name of its own, and names a lost one', () => {
    expect(Buffer.from(archive['documents/2026-05-04 Discharge letter.pdf'] ?? [])).toEqual(LETTER);
    const names = Object.keys(archive).map((name) => name.toLowerCase());
    expect(names.filter((name) => name.includes('x-ray'))).toEqual([
      'documents/2026-05-04 x-ray.pdf',
      'documents/2026-05-04 x-ray (2).pdf',
    ]);
    expect(textOf('README.txt')).toMatch(/missing or damaged[^]*Lost scan/);
  });

  it('holds the records exactly as JSON, and as tables in which no text is a formula', () => {
    expect(JSON.parse(textOf('data/notes.json'))).toContainEqual(
      expect.objectContaining({ body: AWKWARD_TEXT }),
    );
    expect(tableOf('notes')).toContainEqual(
      expect.objectContaining({ body: "'=1+1\nLine two", goal: 'Lose weight' }),
    );
    expect(tableOf('plan-items')).toMatchObject([{ title: 'Metformin' }]);
    expect(tableOf('profile')).toMatchObject([{ birthDate: '1980-02-29' }]);
    expect(tableOf('lab-values')).toMatchObject([
      { value: '7.1', unit: 'mmol/L', printedRange: '3.9–5.5', flag: 'high' },
      { value: '6.4', source: 'Entered by you' },
    ]);
  });

  it("holds nothing that is deleted, someone else's or not yet approved", () => {
    const texts = Object.keys(archive).filter((name) => !name.startsWith('documents/'));
    expect(texts.map(textOf).join()).not.toMatch(/Thrown away|Not hers|Sodium/);
  });
});
