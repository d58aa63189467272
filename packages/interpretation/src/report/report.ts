import type { Person } from '../person/person';
import type { History } from './history';
import type { Result, TestKey } from './result';

/** All that a rule can look at. */
export interface Report {
  readonly person: Person;
  readonly history: History;
  /** The printed rows in their order, and then the calculated values. */
  readonly results: readonly Result[];
  resultsOf(key: TestKey): readonly Result[];
}
