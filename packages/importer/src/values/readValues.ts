import { trendKeyOf } from '@steadwell/catalogue/biomarkers';
import { cached, type Clock, dateIn } from '@steadwell/domain/plan';

import { forEachPaced } from '../pace';
import { quoted, type Skipped, type Source } from '../source';
import { candidateFor } from './candidate';
import { conventionsOf } from './conventions';
import { type Context, dater } from './datedValue';
import { homeMetricOf } from './homeMetric';
import { formOf } from './labValue';
import { type ImportedValue, labValuesOf } from './labValues';
import type { TestValues } from './matchTest';
import { type HomeValue, type ImportedReading, measurementsOf } from './measurements';
import type { Answers, Ask, Question } from './questions';

export interface ReadOptions {
  readonly clock: Clock;
  readonly answers?: Answers;
  /** Takes each question's safe choice, where it has one. */
  readonly unattended?: boolean;
}

/** All in the file's order. */
export interface FileValues {
  readonly values: readonly ImportedValue[];
  readonly readings: readonly ImportedReading[];
  readonly skipped: readonly Skipped[];
  /** The values that an unanswered one is about are in none of the other lists. */
  readonly questions: readonly (Question & { readonly answer?: string })[];
}

function isGlucose(test: TestValues): boolean {
  const entry = candidateFor(test)?.entry;
  return entry !== undefined && !test.inWords && trendKeyOf(entry) === 'glucose';
}

/** Glucose is a laboratory's where it comes with a code, a range or other lab tests. */
function originOf(test: TestValues, hasOtherTests: boolean, ask: Ask): string | undefined {
  const { name, kind, code, range, high } = test.first;
  if (hasOtherTests || kind || code || range || high || !isGlucose(test)) return 'lab';
  const choices = [
    { value: 'home', label: 'At home' },
    { value: 'lab', label: 'By a laboratory' },
  ];
  return ask({
    id: `origin:${name}`,
    text: `Where was ${quoted(name)} measured?`,
    choices,
    safeChoice: 'lab',
  });
}

async function readEach(source: Source, context: Context): Promise<Pick<FileValues, 'values' | 'readings'>> {
  const withDate = dater(context);
  const home: HomeValue[] = [];
  const tests = new Map<string, TestValues>();
  await forEachPaced(source.values.entries(), ([index, raw]) => {
    const value = withDate(raw, index);
    if (typeof value === 'string') return context.skip({ raw, index }, value);
    const metric = homeMetricOf(raw);
    if (metric || raw.kind === 'home') return void home.push({ ...value, metric });
    const form = formOf(value);
    if (typeof form === 'string') return context.skip(value, form);
    const key = [raw.name, String(raw.code), raw.specimen, form.unit, form.inWords].join('\n');
    cached(tests, key, (): TestValues => ({ first: raw, ...form, values: [] })).values.push(value);
  });

  let hasOtherTests = false;
  await forEachPaced(tests.values(), (test) => {
    hasOtherTests ||= candidateFor(test) !== null && !isGlucose(test);
  });
  const values: ImportedValue[][] = [];
  for (const test of tests.values()) {
    const origin = originOf(test, hasOtherTests, context.ask);
    if (origin === 'lab') values.push(await labValuesOf(test, context));
    if (origin === 'home') for (const value of test.values) home.push({ ...value, metric: 'glucose' });
  }
  return { values: inFileOrder(values.flat()), readings: await measurementsOf(inFileOrder(home), context) };
}

function inFileOrder<Item extends { readonly index: number }>(items: Item[]): Item[] {
  return items.sort((a, b) => a.index - b.index);
}

/** What a file's values mean. It guesses nothing: call it again with the answers to its questions. */
export async function readValues(
  source: Source,
  { clock, answers = {}, unattended }: ReadOptions,
): Promise<FileValues> {
  const questions = new Map<string, FileValues['questions'][number]>();
  const ask: Ask = (question) => {
    const given = question.choices.find(({ value }) => value === answers[question.id])?.value;
    const answer = given ?? (unattended ? question.safeChoice : undefined);
    questions.set(question.id, { ...question, answer });
    return answer;
  };
  const left: (Skipped & { index: number })[] = [];
  const skip: Context['skip'] = ({ raw: { place, name }, index }, reason) => {
    left.push({ place, name, reason, index });
  };

  const conventions = await conventionsOf(source.values, dateIn(clock.now, clock.zone), ask);
  const read = conventions
    ? await readEach(source, { ...conventions, clock, ask, skip })
    : { values: [], readings: [] };
  const skipped = [
    ...source.skipped,
    ...inFileOrder(left).map(({ place, name, reason }) => ({ place, name, reason })),
  ];
  return { ...read, skipped, questions: [...questions.values()] };
}
