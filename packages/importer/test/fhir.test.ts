import { describe, expect, it } from 'vitest';

import { linesOf, read } from './read';

const loinc = (code, display) => ({ coding: [{ system: 'http://loinc.org', code, display }] });
const bundle = (...resources) =>
  JSON.stringify({ resourceType: 'Bundle', entry: resources.map((resource) => ({ resource })) });
const glucose = (fields) => ({
  resourceType: 'Observation',
  status: 'final',
  code: loinc('2345-7', 'Glucose [Mass/volume] in Serum or Plasma'),
  effectiveDateTime: '2024-01-15T23:30:00-08:00',
  valueQuantity: { value: 99, code: 'mg/dL' },
  ...fields,
});

describe('a FHIR bundle', () => {
  it('gives each Observation under the date written in it, also for a code of another unit', async () => {
    const { values, questions } = await read(
      bundle(glucose({ referenceRange: [{ high: { value: 99, code: 'mg/dL' } }] })),
    );
    expect(questions).toEqual([]);
    expect(values).toMatchObject([
      {
        test: { code: '14749-6', unit: 'mg/dL' },
        entry: { sampleDate: '2024-01-15', value: 99, refHigh: 99 },
      },
    ]);
  });

  it.each([
    [
      'report',
      {
        resourceType: 'DiagnosticReport',
        effectiveDateTime: '2023-05-06',
        result: [{ reference: 'Observation/a' }],
      },
    ],
    [
      'panel',
      glucose({
        valueQuantity: undefined,
        effectiveDateTime: '2023-05-06',
        hasMember: [{ reference: 'Observation/a' }],
      }),
    ],
    ['specimen', { resourceType: 'Specimen', id: 's', collection: { collectedDateTime: '2023-05-06' } }],
  ])('takes a missing date from the %s, rather than the day of issue', async (_, dated) => {
    const undated = glucose({
      id: 'a',
      effectiveDateTime: undefined,
      issued: '2023-05-09',
      specimen: { reference: 'Specimen/s' },
    });
    expect(await linesOf(bundle(undated, dated))).toEqual([expect.stringMatching(/^2023-05-06/)]);
  });

  it('finds the date through panels within panels', async () => {
    const panel = (id, member) =>
      glucose({
        id,
        valueQuantity: undefined,
        effectiveDateTime: undefined,
        hasMember: [{ reference: `Observation/${member}` }],
      });
    const report = {
      resourceType: 'DiagnosticReport',
      issued: '2023-05-09',
      result: [{ reference: 'Observation/c' }],
    };
    const file = bundle(
      glucose({ id: 'a', effectiveDateTime: undefined }),
      panel('b', 'a'),
      panel('c', 'b'),
      report,
    );
    expect(await linesOf(file)).toEqual([expect.stringMatching(/^2023-05-09/)]);
  });

  it('leaves out what was withdrawn, replaced, empty or invalid', async () => {
    const others = [
      { status: 'entered-in-error' },
      { status: 'preliminary' },
      { valueQuantity: undefined },
      { code: 5 },
    ];
    const { values, skipped } = await read(bundle(glucose(), ...others.map(glucose)));
    expect(values).toHaveLength(1);
    expect(skipped.map(({ place }) => place).sort()).toEqual(
      [2, 3, 4, 5].map((number) => `Observation ${number}`),
    );
  });

  it('makes one measurement of a blood pressure’s components', async () => {
    const half = (code, value) => ({ code: loinc(code), valueQuantity: { value, code: 'mm[Hg]' } });
    const pressure = {
      code: loinc('85354-9'),
      valueQuantity: undefined,
      component: [half('8462-4', 60), half('8480-6', 107)],
    };
    expect((await read(bundle(glucose(pressure)))).readings).toMatchObject([
      { takenAt: '2024-01-16T07:30:00.000Z', reading: { metric: 'blood_pressure', value: 107, value2: 60 } },
    ]);
  });

  it('asks whose results to take where it holds several people’s', async () => {
    const people = ['Patient/a', 'Patient/b'].map((reference) => glucose({ subject: { reference } }));
    expect(await read(bundle(...people))).toMatchObject({ values: [], questions: [{ id: 'person' }] });
  });
});
