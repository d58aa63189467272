import type {
  Bundle,
  CodeableConcept,
  DiagnosticReport,
  Observation,
  Patient,
  Quantity,
} from '@medplum/fhirtypes';
import { v5 as uuidOf } from 'uuid';

import { type Biomarker, DISCLAIMER, type Flag, type LabResult, rangeLabel, resultLabel } from '../labs';
import { groupBy } from '../plan/groupBy';
import type { HealthProfile } from '../records';
import { printedScaleOf, readyInOrder, type TrendPoint, valueIn } from '../trends';
import { ucumOf } from './ucum';

export const LOINC = 'http://loinc.org';
const UCUM = 'http://unitsofmeasure.org';
const HL7 = 'http://terminology.hl7.org/CodeSystem';
/** HL7's extension for the same quantity in another unit. */
export const TRANSLATION = 'http://hl7.org/fhir/StructureDefinition/iso21090-PQ-translation';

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

/** A LOINC code fixes the kind of unit, so a coded result is given in its code's unit, with the printed one inside. */
function findingOf(row: Biomarker): Pick<Observation, 'valueQuantity' | 'valueString' | 'referenceRange'> {
  const shown = valueIn(row, row.analyte?.scales[0] ?? printedScaleOf(row));
  const coded = row.analyte && { system: UCUM, code: ucumOf(shown.unit) };
  const quantity = (field: 'value' | 'refLow' | 'refHigh'): Quantity | undefined => {
    const [value, printed] = [shown[field], row[field]];
    if (value === null || printed === null) return undefined;
    const asPrinted = { url: TRANSLATION, valueQuantity: { value: printed, unit: row.unit || undefined } };
    return {
      value,
      unit: shown.unit || undefined,
      ...coded,
      extension: shown.unit === row.unit ? undefined : [asPrinted],
    };
  };
  const text = rangeLabel({ ...shown, refText: row.refText });
  return {
    ...(shown.value === null
      ? { valueString: row.text ?? undefined }
      : { valueQuantity: { ...quantity('value'), comparator: row.comparator ?? undefined } }),
    referenceRange: text ? [{ low: quantity('refLow'), high: quantity('refHigh'), text }] : undefined,
  };
}

/** An earlier column has no id of its own. */
function idOf({ source, sampleDate, biomarker: { id, value } }: TrendPoint): string {
  return source === 'earlierColumn' ? uuidOf(`${urnOf({ id })}/${sampleDate}/${value}`, uuidOf.URL) : id;
}

function releaseOf(result: LabResult | undefined): { status: 'amended' | 'final'; issued?: string } {
  return { status: result?.amendedAt ? 'amended' : 'final', issued: result?.amendedAt ?? result?.reviewedAt };
}

function observationOf(point: TrendPoint, result: LabResult | undefined, patient: Patient): Observation {
  const { source, biomarker: row, fasting, timing } = point;
  const subject = { reference: urnOf(patient) };
  const notes = [
    `${source === 'patient' ? 'Entered by the patient' : 'Printed'} as ${resultLabel(row)}`,
    source === 'earlierColumn' && 'on a later report',
    fasting && 'fasting sample',
    timing !== 'fasting' && timing,
  ];
  return {
    resourceType: 'Observation',
    id: idOf(point),
    ...releaseOf(result),
    subject,
    effectiveDateTime: point.sampleDate,
    performer: source === 'patient' ? [subject] : undefined,
    category: [concept(`${HL7}/observation-category`, 'laboratory')],
    code: {
      ...(row.code && row.analyte && concept(LOINC, row.code, row.analyte.loincName)),
      text: row.printedName,
    },
    ...findingOf(row),
    interpretation: interpretationOf(row),
    note: [{ text: notes.filter(Boolean).join(', ') }],
  };
}

function reportOf(result: LabResult, observationIds: readonly string[], patient: Patient): DiagnosticReport {
  return {
    resourceType: 'DiagnosticReport',
    id: result.id,
    ...releaseOf(result),
    subject: { reference: urnOf(patient) },
    effectiveDateTime: result.sampleDate,
    category: [concept(`${HL7}/v2-0074`, 'LAB')],
    code: concept(LOINC, '11502-2', 'Laboratory report'),
    result: observationIds.map((id) => ({ reference: urnOf({ id }) })),
    conclusion: `${result.summary ?? ''} ${DISCLAIMER}.`.trim(),
  };
}

/** The JSON of a FHIR R4 collection: an Observation for each point, and the approved reports that they are from. */
export function resultsBundle(
  points: readonly TrendPoint[],
  results: readonly LabResult[],
  { id, name, sex, birthDate }: Pick<HealthProfile, 'name' | 'sex' | 'birthDate'> & { readonly id: string },
  now: Date,
): string {
  const patient: Patient = {
    resourceType: 'Patient',
    id,
    name: name ? [{ text: name }] : undefined,
    gender: sex ?? undefined,
    birthDate: birthDate ?? undefined,
  };
  const reports = new Map(readyInOrder(results).map((result) => [result.id, result]));
  const links = groupBy(
    points.flatMap((point) => point.reportIds.map((reportId) => ({ reportId, id: idOf(point) }))),
    ({ reportId }) => reportId,
  );
  const resources = [
    patient,
    ...[...reports.values()].map((result) =>
      reportOf(result, links.get(result.id)?.map((link) => link.id) ?? [], patient),
    ),
    ...points.map((point) => observationOf(point, reports.get(point.labResultId ?? ''), patient)),
  ];
  const bundle: Bundle = {
    resourceType: 'Bundle',
    type: 'collection',
    timestamp: now.toISOString(),
    entry: resources.map((resource) => ({ fullUrl: urnOf(resource), resource })),
  };
  return JSON.stringify(bundle, null, 2);
}
