import { aBiomarker, aReadyResult } from '../../../../test/labResults';
import { summariseBatch } from './batchSummary';

const potassium = (fields: object) => aBiomarker({ name: 'Potassium', analyte: null, ...fields });
const finding = (title: string, row: number) => ({
  id: title,
  title,
  rows: [row],
  outlook: '',
  questions: [],
  restsOn: [],
});

describe('the summary of a batch', () => {
  it('goes by each test’s newest value, whichever report holds it', () => {
    const older = aReadyResult({
      sampleDate: '2027-01-02',
      urgency: 'emergency',
      biomarkers: [aBiomarker(), potassium({ critical: true })],
      findings: [finding('High blood sugar', 0), finding('High potassium', 1)],
    });
    const newer = aReadyResult({ urgency: 'none', biomarkers: [aBiomarker({ value: 5, flag: 'normal' })] });

    const { text, mostUrgent, newest } = summariseBatch([older, newer]);

    expect(text).toBe(
      '2 reports, from 2 Jan 2027 to 4 Jan 2027. Going by the newest value of each of 2 tests, 1 is out of range. ' +
        'What stands out: High potassium. Back in range: Glucose.',
    );
    expect(mostUrgent).toBe(older);
    expect(newest.map(({ row }) => row.name)).toEqual(['Potassium', 'Glucose']);
  });

  it('lets no failed test hide the value before it', () => {
    const failed = aReadyResult({
      biomarkers: [aBiomarker({ value: null, text: 'Haemolysed', flag: null })],
    });

    expect(summariseBatch([aReadyResult({ sampleDate: '2026-01-01' }), failed]).newest).toMatchObject([
      { row: { value: 7.1 } },
    ]);
  });
});
