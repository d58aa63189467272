import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';

import { explainCommand } from './explain';

const folder = await mkdtemp(join(tmpdir(), 'steadwell-explain-'));
const file = join(folder, 'cases.json');
const aCase = (fields) => ({
  id: 'one',
  sampleDate: '2021-03-02',
  patient: { age: 58, sex: 'male' },
  ...fields,
});

async function printed(cases, options = { json: true }) {
  const log = vi.spyOn(console, 'log').mockReturnValue();
  await writeFile(file, typeof cases === 'string' ? cases : JSON.stringify(cases));
  await explainCommand(file, options);
  return log.mock.calls.flat();
}

afterEach(() => vi.restoreAllMocks());
afterAll(() => rm(folder, { recursive: true }));

describe('steadwell explain', () => {
  it('prints a line for each case, and takes its sample date for today', async () => {
    const creatinine = (value) => ({ name: 'Creatinine', value, unit: 'mg/dL', refLow: 0.6, refHigh: 1.3 });
    const injury = aCase({
      patient: { age: 58, sex: 'M', medicines: ['Advil as needed'] },
      rows: [creatinine(1.28)],
      earlier: [{ date: '2021-02-24', rows: [creatinine('0,62')] }],
      remark: 'ignored',
    });
    const lines = await printed([
      injury,
      aCase({ id: 'two', rows: [{ name: 'Lithium', value: '>3.5', unit: 'mmol/L' }] }),
    ]);
    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
      {
        id: 'one',
        urgency: 'today',
        summary: expect.stringMatching(/today.*sudden fall in kidney function.*next dose of ibuprofen/s),
      },
      {
        id: 'two',
        urgency: 'emergency',
        rows: [{ name: 'Lithium', explanation: expect.stringContaining('more than 3.5') }],
      },
    ]);
  });

  it('reads a strict limit from the printed reference', async () => {
    const [text] = await printed(
      [aCase({ rows: [{ name: 'HbA1c', value: 5.7, unit: '%', refText: '<5.7' }] })],
      {},
    );
    expect(text).toMatch(
      /^# one: Routine.*prediabetes.*is above this report’s range, which ends just under 5.7/s,
    );
  });

  it('prints the rules, and says which sources were only recalled', async () => {
    const [rules] = await printed([], { rules: true });
    expect(rules).toMatch(/≥ 6.5 mmol\/L: emergency\. South West London Pathology.*\(checked: /);
    expect(rules).toContain('British National Formulary, monitoring and interactions (recalled)');
  });

  it.each([
    ['[{', /Could not read the cases/],
    [[aCase({ rows: [{ name: 'TSH' }] })], /\[0\]\.rows\[0\]\.value/],
  ])('names what is wrong with the file %j', async (content, message) => {
    await expect(printed(content)).rejects.toThrow(message);
  });
});
