import { entryById } from '@steadwell/catalogue/biomarkers';
import { isAtLeast } from '@steadwell/domain/labs';

import type { Report } from '../report/report';
import { isOnTarget, passes, reaches, type Result, type TestKey } from '../report/result';
import { type Criterion, criterion, EMPTY_MATCH } from './criterion';

export function testName(...keys: readonly TestKey[]): string {
  return keys.map((key) => entryById(key)?.name ?? key).join(' or ');
}

export function inStandardUnit(key: TestKey, value: number): string {
  return `${value} ${entryById(key)?.unit ?? ''}`.trim();
}

/** Picks the results of these tests that fit, or of any test if none is named. */
export function results(
  keys: readonly TestKey[],
  text: string,
  fits: (result: Result, report: Report) => boolean,
): Criterion {
  return {
    text: `${testName(...keys) || 'any result'} ${text}`,
    match(report) {
      const found: Result[] = [];
      for (const group of keys.length > 0 ? keys.map((key) => report.resultsOf(key)) : [report.results]) {
        for (const result of group) if (fits(result, report)) found.push(result);
      }
      return found.length > 0 ? { ...EMPTY_MATCH, results: found } : null;
    },
  };
}

function where(text: string, fits: (result: Result) => boolean): (...keys: TestKey[]) => Criterion {
  return (...keys) => results(keys, text, fits);
}

const isRaised = ({ outcome }: Result): boolean => outcome === 'high' || outcome === 'positive';

/** These two leave out a trivial flag, and the next two take it in. */
export const low = where('low', ({ outcome, trivial }) => outcome === 'low' && !trivial);
export const high = where('high', (result) => isRaised(result) && !result.trivial);
export const belowRange = where('below range', ({ outcome }) => outcome === 'low');
export const aboveRange = where('above range', isRaised);
export const outside = where('out of range', (result) => result.outcome === 'low' || isRaised(result));
export const positive = where('positive', isRaised);
export const normal = where('in range', ({ outcome }) => outcome === 'normal' || outcome === 'negative');
export const negative = where('negative', ({ outcome }) => outcome === 'negative');
export const measured = where('in the report', ({ outcome }) => outcome !== 'unread');
export const critical = where('critical', (result) => result.critical);
export const pressing = where('at its limit for days', ({ urgency }) => isAtLeast(urgency, 'days'));
export const onTarget = where('on target', isOnTarget);
export const aboveTarget = where(
  'above target',
  ({ target, outcome }) => target !== null && outcome === 'high',
);
export const belowTarget = where(
  'below target',
  ({ target, outcome }) => target !== null && outcome === 'low',
);

export function missing(...keys: TestKey[]): Criterion {
  return criterion(`no ${testName(...keys)} in the report`, (report) =>
    keys.every((key) => report.resultsOf(key).length === 0),
  );
}

function comparison(
  sign: string,
  side: 'low' | 'high',
  test: typeof reaches,
): (key: TestKey, limit: number) => Criterion {
  return (key, limit) =>
    results([key], `${sign} ${inStandardUnit(key, limit)}`, (result) => test(result, side, limit));
}

export const atLeast = comparison('≥', 'high', reaches);
export const atMost = comparison('≤', 'low', reaches);
export const over = comparison('>', 'high', passes);
export const under = comparison('<', 'low', passes);

/** From the first figure up to, but not at, the second. */
export function between(key: TestKey, from: number, to: number): Criterion {
  const text = `from ${from} to under ${inStandardUnit(key, to)}`;
  return results([key], text, (result) => reaches(result, 'high', from) && passes(result, 'low', to));
}

export function timesLimit(times: number, ...keys: TestKey[]): Criterion {
  return results(keys, `≥ ${times} × the upper limit`, (result) =>
    reaches(result, 'high', times * (result.range.high || Infinity)),
  );
}

export function ratioOver(above: TestKey, below: TestKey, ratio: number): Criterion {
  return criterion(`${testName(above)} ÷ ${testName(below)} > ${ratio}`, (report) => {
    const [top, bottom] = [report.resultsOf(above)[0]?.value, report.resultsOf(below)[0]?.value];
    return !!top && !!bottom && top / bottom > ratio;
  });
}

/** What the laboratory wrote in a row's name, result or reference. */
export function says(form: RegExp, ...keys: TestKey[]): Criterion {
  return results(keys, `says ${String(form)}`, ({ row }) =>
    form.test(`${row.printedName} ${row.text ?? ''} ${row.refText ?? ''}`),
  );
}

/** A report can hold a fasting glucose and a later one, and "I fasted" then speaks of the first alone. */
export function fastingGlucoseFrom(limit: number): Criterion {
  return results(
    ['glucose'],
    `≥ ${inStandardUnit('glucose', limit)}, fasting`,
    (result, { person, resultsOf }) => {
      const named = resultsOf('glucose').filter(({ entry }) => entry?.variant === 'fasting');
      const isFasting =
        named.length > 0
          ? named.includes(result) && person.fasting !== false
          : person.fasting === true && !/non.?fast|random/i.test(result.row.printedName);
      return isFasting && reaches(result, 'high', limit);
    },
  );
}
