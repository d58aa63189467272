import type { Medicine } from '../person/person';
import type { EarlierResult } from '../report/history';
import type { Report } from '../report/report';
import type { Result } from '../report/result';

/** What made a criterion hold. A finding's sentences quote it. */
export interface Match {
  readonly results: readonly Result[];
  readonly earlier: readonly EarlierResult[];
  readonly medicines: readonly Medicine[];
}

/** A condition that can both be tested and be read out, so that the printed rules are the ones that run. */
export interface Criterion {
  readonly text: string;
  match(report: Report): Match | null;
}

export const EMPTY_MATCH: Match = { results: [], earlier: [], medicines: [] };

export function merged(matches: readonly Match[]): Match {
  if (matches.length < 2) return matches[0] ?? EMPTY_MATCH;
  return {
    results: [...new Set(matches.flatMap(({ results }) => results))],
    earlier: [...new Set(matches.flatMap(({ earlier }) => earlier))],
    medicines: [...new Set(matches.flatMap(({ medicines }) => medicines))],
  };
}

export function criterion(text: string, holds: (report: Report) => boolean): Criterion {
  return { text, match: (report) => (holds(report) ? EMPTY_MATCH : null) };
}

function joined(criteria: readonly Criterion[], word: string): string {
  const text = criteria.map((each) => each.text).join(` ${word} `);
  return criteria.length > 1 ? `(${text})` : text;
}

export function all(...criteria: Criterion[]): Criterion {
  return {
    text: joined(criteria, 'AND'),
    match(report) {
      const matches: Match[] = [];
      for (const each of criteria) {
        const match = each.match(report);
        if (!match) return null;
        matches.push(match);
      }
      return merged(matches);
    },
  };
}

function someOf(count: number, text: string, criteria: readonly Criterion[]): Criterion {
  return {
    text,
    match(report) {
      const matches = criteria.map((each) => each.match(report)).filter((match) => match !== null);
      return matches.length >= count ? merged(matches) : null;
    },
  };
}

export function any(...criteria: Criterion[]): Criterion {
  return someOf(1, joined(criteria, 'OR'), criteria);
}

export function twoOf(...criteria: Criterion[]): Criterion {
  return someOf(2, `TWO OF ${joined(criteria, '/')}`, criteria);
}

/** None of them holds. */
export function not(...criteria: Criterion[]): Criterion {
  return criterion(`NOT ${joined(criteria, 'OR')}`, (report) => !criteria.some((each) => each.match(report)));
}

/** Picks the results of the first criterion alone, where the others hold too. */
export function given(picked: Criterion, ...others: Criterion[]): Criterion {
  const whole = all(picked, ...others);
  return {
    text: whole.text,
    match(report) {
      const match = whole.match(report);
      return match && { ...match, results: picked.match(report)?.results ?? [] };
    },
  };
}
