import { ImportError, MAX_IMPORT_VALUES, TOO_MANY_VALUES } from '../limits';
import { forEachPaced } from '../pace';
import type { RawValue, Skipped, Source } from '../source';
import { homeMetricOf } from '../values/homeMetric';
import { findingIn, wordsOf } from './fhirObservation';
import {
  holderSchema,
  type Observation,
  observationSchema,
  patientSchema,
  type Report,
  reportSchema,
  specimenSchema,
} from './fhirResources';

/** Panels can list each other in a circle. */
const MAX_NESTING = 8;
const WITHDRAWN = ['entered-in-error', 'cancelled'];
const NOT_FROM_A_LAB = [
  'vital-signs',
  'social-history',
  'survey',
  'exam',
  'imaging',
  'procedure',
  'therapy',
  'activity',
];

interface Held {
  readonly resource?: unknown;
  readonly fullUrl?: string;
}

/** A panel or a report, with the references by which others may name it. */
interface Parent {
  readonly event: Observation | Report;
  readonly names: readonly string[];
}

interface Contents {
  /** With the references by which a report may name each. Null for one that is not valid. */
  readonly observations: { readonly observation: Observation | null; readonly names: string[] }[];
  /** The panel or report that lists an Observation. */
  readonly parents: Map<string | undefined, Parent>;
  /** When each was collected. */
  readonly specimens: Map<string | undefined, string | undefined>;
  readonly patients: Map<string | undefined, string>;
}

async function contentsOf(root: unknown): Promise<Contents> {
  const contents: Contents = {
    observations: [],
    parents: new Map(),
    specimens: new Map(),
    patients: new Map(),
  };
  const queue: Held[] = [{ resource: root }];
  await forEachPaced(queue, ({ resource, fullUrl }) => {
    const holder = holderSchema.safeParse(resource).data;
    if (!holder) return;
    const { resourceType, id, entry, contained } = holder;
    if (entry.length > 2 * MAX_IMPORT_VALUES) throw new ImportError(TOO_MANY_VALUES);
    for (const held of entry) queue.push(held);
    for (const held of contained) queue.push({ resource: held });
    const names = [`${resourceType}/${id}`, `#${id}`, fullUrl ?? `urn:uuid:${id}`];

    if (resourceType === 'Observation') {
      const observation = observationSchema.safeParse(resource).data ?? null;
      contents.observations.push({ observation, names });
      observation?.hasMember.forEach(({ reference }) =>
        contents.parents.set(reference, { event: observation, names }),
      );
    } else if (resourceType === 'DiagnosticReport') {
      const report = reportSchema.safeParse(resource).data;
      report?.result.forEach(({ reference }) => contents.parents.set(reference, { event: report, names }));
    } else if (resourceType === 'Specimen') {
      const collected = specimenSchema.safeParse(resource).data?.collection.collectedDateTime;
      for (const name of names) contents.specimens.set(name, collected);
    } else if (resourceType === 'Patient') {
      const { text, given = [], family } = patientSchema.safeParse(resource).data?.name[0] ?? {};
      const label = `${text ?? [...given, family].join(' ')} (${id ?? fullUrl})`.trim();
      for (const name of names) contents.patients.set(name, label);
    }
  });
  return contents;
}

function collectedAt(event: Parent['event']): string | undefined {
  const period = event.effectivePeriod;
  return event.effectiveDateTime ?? event.effectiveInstant ?? period?.start ?? period?.end;
}

function lineageOf(first: Parent, parents: Contents['parents']): Parent['event'][] {
  const events: Parent['event'][] = [];
  let next: Parent | undefined = first;
  while (next && events.length < MAX_NESTING) {
    events.push(next.event);
    next = next.names.map((name) => parents.get(name)).find(Boolean);
  }
  return events;
}

function sampleKey(observation: Observation): string {
  return [observation.subject?.reference, wordsOf(observation.code), collectedAt(observation)].join();
}

function valuesOf(
  observation: Observation,
  sample: Pick<RawValue, 'place' | 'date' | 'person'>,
): (RawValue | Skipped)[] {
  const categories = observation.category.flatMap(({ coding }) => coding.map(({ code = '' }) => code));
  const isLab = categories.includes('laboratory');
  const isOther = !isLab && categories.some((code) => NOT_FROM_A_LAB.includes(code));
  const hasParts = observation.component.length + observation.hasMember.length > 0;
  return [observation, ...observation.component]
    .map((finding) => findingIn(finding, observation))
    .filter(({ value }, index) => index > 0 || value !== '' || !hasParts)
    .map((found) => {
      const raw: RawValue = { ...found, ...sample, kind: isLab ? 'lab' : undefined, mayBeRemark: !isLab };
      if (!isOther || homeMetricOf(raw)) return raw;
      return {
        place: raw.place,
        name: raw.name,
        reason: 'It is no lab result, and no measurement that Steadwell keeps.',
      };
    });
}

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError('This JSON file is damaged or cut short. Export it again.');
  }
}

export async function readFhir(text: string, source: Source): Promise<void> {
  const { observations, parents, specimens, patients } = await contentsOf(parsed(text));
  const finals = new Set<string>();
  await forEachPaced(observations, ({ observation }) => {
    if (observation && /final|amended|corrected/.test(observation.status ?? ''))
      finals.add(sampleKey(observation));
  });

  await forEachPaced(observations.entries(), ([index, { observation, names }]) => {
    const place = `Observation ${index + 1}`;
    const skip = (reason: string): void => source.add({ place, name: wordsOf(observation?.code), reason });
    if (!observation) return skip('It is not valid FHIR R4.');
    const { status = '', subject, specimen } = observation;
    if (WITHDRAWN.includes(status)) return skip('It was cancelled or entered in error.');
    if (status === 'preliminary' && finals.has(sampleKey(observation)))
      return skip('The file also has its final result.');
    const events = lineageOf({ event: observation, names }, parents);
    const dates = [
      ...events.map(collectedAt),
      specimens.get(specimen?.reference),
      ...events.map(({ issued }) => issued),
    ];
    const date = dates.find(Boolean) ?? '';
    const person = patients.get(subject?.reference) ?? subject?.reference ?? subject?.display;
    for (const found of valuesOf(observation, { place, date, person })) source.add(found);
  });
  if (source.values.length + source.skipped.length === 0)
    throw new ImportError('This file holds no FHIR Observations with results.');
}
