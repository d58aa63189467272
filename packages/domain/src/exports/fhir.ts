import type {
  Bundle,
  CodeableConcept,
  DiagnosticReport,
  Observation,
  Patient,
  Quantity,
} from '@medplum/fhirtypes';

import type { Profile } from '../api';
import { type Biomarker, DISCLAIMER, type Flag, type LabResult, rangeLabel, resultLabel } from '../labs';
import { printedScaleOf, readingIn, readyInOrder } from '../trends';
import { ucumOf } from './ucum';

const LOINC = 'http://loinc.org';
const UCUM = 'http://unitsofmeasure.org';
const HL7 = 'http://terminology.hl7.org/CodeSystem';

const INTERPRETATIONS: Readonly<Record<Flag, readonly [usual: string, critical: string]>> = {
  low: ['L', 'LL'],
  normal: ['N', 'AA'],
  high: ['H', 'HH'],
  abnormal: ['A', 'AA'],
};

function concept(system: string, code: string, display?: string): CodeableConcept {
  return { coding: [{ system, code, display }] };
}

function urnOf({ id }: { readonly id?: string }): string {
  return `urn:uuid:${id}`;
}

function interpretationOf({ flag, critical }: Biomarker): CodeableConcept[] | undefined {
  if (!flag && !critical) return undefined;
  return [
    concept(`${HL7}/v3-ObservationInterpretation`, INTERPRETATIONS[flag ?? 'abnormal'][critical ? 1 : 0]),
  ];
}

/** A LOINC code fixes the kind of unit, so a coded result is given in its code's unit. */
function findingOf(row: Biomarker): Pick<Observation, 'valueQuantity' | 'valueString' | 'referenceRange'> {
  const reading = readingIn(row, row.analyte?.scales[0] ?? printedScaleOf(row));
  const coded = row.analyte && { system: UCUM, code: ucumOf(reading.unit) };
  const quantity = (value: number | null): Quantity | undefined =>
    value === null ? undefined : { value, unit: reading.unit || undefined, ...coded };
  const text = rangeLabel({ ...reading, refText: row.refText });
  return {
    ...(reading.value === null
      ? { valueString: row.text ?? undefined }
      : { valueQuantity: { ...quantity(reading.value), comparator: row.comparator ?? undefined } }),
    referenceRange: text
      ? [{ low: quantity(reading.refLow), high: quantity(reading.refHigh), text }]
      : undefined,
  };
}

function resourcesOf(result: LabResult, patient: Patient): (DiagnosticReport | Observation)[] {
  const common = {
    status: result.amendedAt ? 'amended' : 'final',
    subject: { reference: urnOf(patient) },
    effectiveDateTime: result.sampleDate,
    issued: result.amendedAt ?? result.reviewedAt,
  } as const;
  const observations = (result.biomarkers ?? []).map((row): Observation => ({
    resourceType: 'Observation',
    id: row.id,
    ...common,
    category: [concept(`${HL7}/observation-category`, 'laboratory')],
    code: {
      ...(row.code && row.analyte && concept(LOINC, row.code, row.analyte.loincName)),
      text: row.printedName,
    },
    ...findingOf(row),
    interpretation: interpretationOf(row),
    note: [{ text: `Printed as ${resultLabel(row)}${result.fasting ? ', fasting sample' : ''}` }],
  }));
  const report: DiagnosticReport = {
    resourceType: 'DiagnosticReport',
    id: result.id,
    ...common,
    category: [concept(`${HL7}/v2-0074`, 'LAB')],
    code: concept(LOINC, '11502-2', 'Laboratory report'),
    result: observations.map((observation) => ({ reference: urnOf(observation) })),
    conclusion: `${result.summary ?? ''} ${DISCLAIMER}.`.trim(),
  };
  return [report, ...observations];
}

/** Every approved result as the JSON of a FHIR R4 collection. */
export function resultsBundle(
  results: readonly LabResult[],
  { id, sex, birthDate }: Pick<Profile, 'id' | 'sex' | 'birthDate'>,
  now: Date,
): string {
  const patient: Patient = {
    resourceType: 'Patient',
    id,
    gender: sex ?? undefined,
    birthDate: birthDate ?? undefined,
  };
  const resources = [patient, ...readyInOrder(results).flatMap((result) => resourcesOf(result, patient))];
  const bundle: Bundle = {
    resourceType: 'Bundle',
    type: 'collection',
    timestamp: now.toISOString(),
    entry: resources.map((resource) => ({ fullUrl: urnOf(resource), resource })),
  };
  return JSON.stringify(bundle, null, 2);
}
