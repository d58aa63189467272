import type { DraftInput } from '../input';
import { type Person, personOn } from '../person/person';
import { calculate } from './calculate';
import { type History, historyOf } from './history';
import type { Report } from './report';
import { type Result, resultOf, type TestKey } from './result';
import { withSeverity } from './severity';

function indexed(results: readonly Result[], person: Person, history: History): Report {
  const byKey = new Map<TestKey | null, Result[]>();
  for (const result of results) byKey.set(result.key, [...(byKey.get(result.key) ?? []), result]);
  return { person, history, results, resultsOf: (key) => byKey.get(key) ?? [] };
}

/** Which band applies to a result can depend on the others, so they are first read as the report judges them. */
export function reportOf(input: DraftInput): Report {
  const rows = input.rows.map(resultOf);
  const inBlood = rows.filter(
    ({ entry, value, row }) => entry?.isMedicine && value && !row.comparator?.startsWith('<'),
  );
  const person = personOn(input.sampleDate, input.patient, inBlood);
  const history = historyOf(input);
  const printed = indexed(rows, person, history);
  const whole = indexed([...printed.results, ...calculate(printed)], person, history);
  return indexed(
    whole.results.map((result) => withSeverity(result, whole)),
    person,
    history,
  );
}
