import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { reportPdf } from '@steadwell/lab-reader/testing';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import { readLabCommand } from './readLab';

let folder = '';
const pathOf = (name: string) => join(folder, name);

async function run(names: string[], json: boolean) {
  const [log, error] = (['log', 'error'] as const).map((level) => vi.spyOn(console, level).mockReturnValue());
  const exitCode = await readLabCommand(names.map(pathOf), { json });
  return { exitCode, out: log!.mock.calls.flat(), errors: error!.mock.calls.flat() };
}

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'steadwell-read-lab-'));
  const rows = [
    { name: 'Glucose', value: '128', unit: 'mg/dL', range: '70-99' },
    { name: 'CRP', value: '<0.5', unit: 'U/L', range: '<5' },
  ];
  await writeFile(pathOf('good.pdf'), await reportPdf({ rows, sampleDate: '2026-03-02' }));
  await writeFile(pathOf('empty.pdf'), '');
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => rm(folder, { recursive: true }));

describe('read-lab', () => {
  it('prints a line of JSON for each file, and reads on after a bad one', async () => {
    const { exitCode, out } = await run(['empty.pdf', 'missing.pdf', 'good.pdf'], true);
    const glucose = {
      printedName: 'Glucose',
      value: 128,
      flag: 'high',
      standard: { unit: 'mmol/L' },
      page: 1,
    };
    expect(out.map((line) => JSON.parse(line))).toMatchObject([
      { file: pathOf('empty.pdf'), rows: [], error: expect.stringContaining('empty') },
      { file: pathOf('missing.pdf'), rows: [], error: 'There is no such file.' },
      { file: pathOf('good.pdf'), sampleDate: '2026-03-02', rows: [glucose, { comparator: '<' }] },
    ]);
    expect(exitCode).toBe(1);
  });

  it('prints a table with the reasons for each check', async () => {
    const { exitCode, out } = await run(['good.pdf'], false);
    expect(out.join('').split('\n')).toEqual([
      `${pathOf('good.pdf')}: 2 results, 1 to check, collected 2026-03-02`,
      expect.stringMatching(/^ {2}Test {5}Result {2}Unit {3}Reference {2}Flag +LOINC +Page$/),
      expect.stringMatching(/^ {2}Glucose {2}128 {5}mg\/dL {2}70-99 {6}high +\d+-\d +1$/),
      expect.stringMatching(/^ {2}CRP {6}<0.5 {4}U\/L/),
      '    Check: The unit does not fit this test.',
      '',
    ]);
    expect(exitCode).toBe(0);
  });

  it("keeps a table's errors out of the standard output", async () => {
    expect(await run(['missing.pdf'], false)).toMatchObject({
      out: [],
      errors: [expect.stringContaining('no such file')],
    });
  });
});
