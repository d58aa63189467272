import { describe, expect, it } from 'vitest';

import { draftOf, numberRow } from '../test/draftRows';
import { timingsIn, wholeText } from '.';

const glucose = (value, unit = 'mmol/L') =>
  numberRow('Glucose', value, unit, unit === 'mmol/L' ? [3.9, 5.5] : undefined);
const on = (sampleDate, ...rows) => ({ sampleDate, rows });

describe('earlier results', () => {
  it.each([
    [glucose(90, 'mg/dL'), 'has risen since 2 Mar 2027.'],
    [glucose(10), 'has improved since 2 Mar 2027.'],
    [glucose(6.9), 'has been stable since 2 Mar 2027.'],
  ])('are weighed apart from the summary, in any unit: $value $unit', (row, expected) => {
    const { summary, interpretation } = draftOf([glucose(7.1)], {}, [on('2027-03-02', row)]);
    expect(interpretation.findings[0].change).toContain(expected);
    expect(summary).not.toContain('Mar');
  });

  it('are quoted in the row’s unit where the change is the finding, and never in a row', () => {
    const creatinine = (value) => numberRow('Creatinine', value, 'mg/dL', [0.6, 1.3]);
    const { explanations, summary, interpretation } = draftOf([creatinine(1.28)], {}, [
      on('2027-06-09', numberRow('Creatinine', 54.8, 'µmol/L')),
    ]);
    expect(summary).toContain('from 0.62 mg/dL on 9 Jun 2027');
    expect(explanations[0]).not.toContain('0.62');
    expect(interpretation.findings[0].restsOn).toEqual([
      { sampleDate: '2027-06-09', trendKey: 'creatinine', value: expect.closeTo(54.8, 1) },
    ]);
  });

  it.each([
    [5.9, '2027-06-08', 'today'],
    [5.6, '2027-06-08', 'days'],
    [5.9, '2027-03-08', 'days'],
  ])('make a potassium of %s that was 4.5 on %s a matter of %s', (value, date, urgency) => {
    const potassium = (level) => numberRow('Potassium', level, 'mmol/L', [3.5, 5.3]);
    expect(draftOf([potassium(value)], {}, [on(date, potassium(4.5))]).interpretation).toMatchObject({
      urgency,
      findings: [{ restsOn: [{ sampleDate: date }] }],
    });
  });

  it('count from the latest before this sample, in whatever order they come', () => {
    const earlier = [
      on('2027-01-10', glucose(12)),
      on('2027-09-01', glucose(9)),
      on('2027-04-01', glucose(5)),
    ];
    expect(wholeText(draftOf([glucose(7.1)], {}, earlier))).toContain('risen since 1 Apr 2027');
  });

  it('are not compared where they cannot be converted', () => {
    const earlier = [on('2027-01-10', numberRow('Lp(a)', 30, 'mg/dL'))];
    expect(wholeText(draftOf([numberRow('Lp(a)', 170, 'nmol/L', [null, 75])], {}, earlier))).not.toContain(
      'Jan',
    );
  });
});

describe('a sample from long before its upload', () => {
  const potassium = numberRow('Potassium', 6.8, 'mmol/L', [3.5, 5.3]);
  const tsh = numberRow('TSH', 14, 'mIU/L', [0.4, 4]);
  const uploaded = (row, uploadDate, review?) => draftOf([row], {}, [], { uploadDate, ...review });

  it('is written as history after 90 days, and sets no timing', () => {
    const draft = uploaded(tsh, '2027-09-14');
    expect(draft.interpretation).toMatchObject({ urgency: 'none', nextSteps: [], warningSigns: [] });
    expect(wholeText(draft)).toMatch(/^This report is history.*15 Jun 2027.*Your TSH was raised/s);
    expect(timingsIn(wholeText(draft))).toEqual([]);
    expect(uploaded(tsh, '2027-09-13').interpretation.urgency).toBe('days');
  });

  it('keeps a critical value urgent until the reviewer confirms the date', () => {
    expect(uploaded(potassium, '2033-01-01')).toMatchObject({
      needsDateConfirmation: true,
      interpretation: { urgency: 'emergency' },
    });
    const confirmed = uploaded(potassium, '2033-01-01', { sampleDateConfirmed: true });
    expect(confirmed).toMatchObject({ needsDateConfirmation: false, interpretation: { urgency: 'none' } });
    expect(confirmed.explanations[0]).not.toMatch(/emergency|ECG/);
  });

  it('takes no urgency from a value that a later report of the upload replaces', () => {
    const { interpretation, summary } = draftOf([{ ...potassium, superseded: true }, tsh]);
    expect(interpretation.urgency).toBe('days');
    expect(summary).toMatch(/^Your TSH is raised.*Your potassium was high/s);
  });
});

describe('the patient on the sample date', () => {
  const hellp = [numberRow('Platelets', 88, '10^9/L', [150, 400]), numberRow('AST', 128, 'U/L', [0, 35])];

  it.each([
    ['late in pregnancy', { dueDate: '2027-07-20' }, true],
    ['six weeks after the birth', { dueDate: '2027-05-20', pregnancyEndedOn: '2027-05-04' }, true],
    ['a day later', { dueDate: '2027-05-20', pregnancyEndedOn: '2027-05-03' }, false],
    ['before the pregnancy began', { dueDate: '2028-05-01', pregnant: true }, false],
  ])('is sent to the maternity unit %s: %j, %s', (_when, patient, isSent) => {
    expect(draftOf(hellp, patient).interpretation.advice.startsWith('Call your maternity unit now')).toBe(
      isSent,
    );
  });

  it.each([
    [{}, true, true],
    [{ startDate: '2027-06-16' }, false, false],
    [{ endDate: '2027-06-10' }, true, false],
    [{ endDate: '2027-04-10' }, false, false],
    [{ adherencePercent: 0 }, false, false],
  ])(
    'has a medicine with %j named as a cause: %s, and is told to ask before a dose: %s',
    (course, isNamed, asks) => {
      const text = wholeText(
        draftOf([numberRow('Potassium', 6.2, 'mmol/L')], {
          medicines: [{ name: 'Aldactone 25 mg', ...course }],
        }),
      );
      expect([text.includes('spironolactone (Aldactone) can cause'), text.includes('next dose')]).toEqual([
        isNamed,
        asks,
      ]);
    },
  );

  it('is told to ask about medicines that began after the sample too', () => {
    const medicines = [{ name: 'Ramipril' }, { name: 'Spironolactone', startDate: '2027-06-17' }];
    expect(wholeText(draftOf([numberRow('Potassium', 6.2, 'mmol/L')], { medicines }))).toContain(
      'next dose of ramipril. Ask too about any medicine that is new since the test.',
    );
  });

  it('is reminded of the doses that were really taken', () => {
    const medicines = [{ name: 'Levothyroxine', adherencePercent: 55 }];
    expect(draftOf([numberRow('TSH', 9, 'mIU/L', [0.4, 4])], { medicines }).summary).toContain(
      '55% of the doses of levothyroxine',
    );
  });

  it('is judged by their own target, in any unit, typed or set', () => {
    const urgencyWith = (patient) =>
      draftOf([numberRow('HbA1c', 7.8, '%', [4, 5.6])], { conditions: ['diabetes'], ...patient })
        .interpretation.urgency;
    expect(urgencyWith({})).toBe('routine');
    expect(urgencyWith({ targets: [{ trendKey: 'hba1c', high: 64, unit: 'mmol/mol' }] })).toBe('none');
    expect(urgencyWith({ conditions: ['T2DM, HbA1c goal under 8,0'] })).toBe('none');
  });

  it('is hurried by a high blood pressure at home in pregnancy', () => {
    const urgencyAt = (value, takenAt) =>
      draftOf([numberRow('Platelets', 120, '10^9/L', [150, 400])], {
        pregnant: true,
        homeReadings: [{ metric: 'blood_pressure', value, value2: 80, takenAt }],
      }).interpretation.urgency;
    const recently = '2027-06-14T08:00:00Z';
    expect([urgencyAt(120, recently), urgencyAt(145, recently), urgencyAt(165, recently)]).toEqual([
      'routine',
      'today',
      'emergency',
    ]);
    expect(urgencyAt(165, '2026-06-14T08:00:00Z')).toBe('routine');
  });
});
