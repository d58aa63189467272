import { CATALOGUE } from '@steadwell/catalogue/biomarkers';
import { ingredientsByClass } from '@steadwell/catalogue/medicines';
import { URGENCIES } from '@steadwell/domain/labs';

import { BANDS } from './bands';
import { DANGERS } from './bands/dangers';
import { HISTORY_AFTER_DAYS } from './draftReport';
import { SUBJECTS } from './patterns';
import { FORMULAS } from './report/formulas';
import type { TestKey } from './report/result';
import { PACE_DAYS } from './report/severity';
import { inStandardUnit, type Pattern, testName } from './rules';
import { type Band, limitsOf } from './rules/band';
import { KNOWN_CONDITION } from './rules/pattern';
import { RED_FLAGS } from './rules/redFlags';
import { type Source, type SourceId, SOURCES } from './rules/sources';
import { adviceFor } from './timing';
import { WORDS } from './words';

const PREFACE = `# Steadwell's rules of interpretation

A language model wrote these rules, and no clinician has checked them. A source marked "recalled" was not opened, and
one marked "checked" was read in an excerpt. A source supports a rule's figures; how soon to act is our own judgement.

- A report has the urgency of its most pressing finding.
- A value at a "today" or "emergency" limit is critical. No pattern, target or stable history softens it.
- "Low" and "high" leave out a trivial flag; "below range" and "above range" take it in.
- Patterns take their rows in the order below, emergencies and same-day ones first. One whose rows are all taken is passed over.
- "Days" becomes "today" where a value is over halfway from its "days" limit to a critical one, and would reach that in ${PACE_DAYS.ahead} days at its pace since a result of the last ${PACE_DAYS.back} days.
- A medicine whose level the report measures counts as taken.
- A sample from more than ${HISTORY_AFTER_DAYS} days before its upload is history, and sets no timing.`;

function cited(id: SourceId = 'practice'): string {
  const { name, checkedAt }: Source = SOURCES[id];
  return `${name} (${checkedAt ? `checked: ${checkedAt}` : 'recalled'})`;
}

function bullets(lines: readonly (string | false | 0 | undefined)[]): string[] {
  return lines.filter(Boolean).map((line) => `- ${line}`);
}

function bandLines(key: TestKey, band: Band): string[] {
  const span = ([low, high]: readonly [number | null, number | null, ...unknown[]]): string =>
    high === null ? `from ${inStandardUnit(key, low ?? 0)}` : `${low ?? 0} to ${inStandardUnit(key, high)}`;
  const limits = (side: 'low' | 'high', sign: string): string[] =>
    band[side] && limitsOf(band[side]).length === 0
      ? [`${side}: routine at any level`]
      : limitsOf(band[side]).map(
          ({ urgency, value, source }) =>
            `${sign} ${inStandardUnit(key, value)}: ${urgency}. ${cited(source)}`,
        );
  return bullets([
    band.usual && `Without a printed range: ${span(band.usual)}. ${cited()}`,
    band.target && `Target: ${span(band.target)}. ${cited(band.target[2])}`,
    band.anyRise && `Any rise: ${band.anyRise}. ${cited()}`,
    ...limits('low', '≤'),
    ...limits('high', '≥'),
    band.mayBeUsual && 'Routine in place of days, where it has been out of range for 90 days and is stable',
    band.leeway !== undefined && `Trivial within ${Math.round(band.leeway * 100)}% of the range's limit`,
  ]);
}

function patternLines(pattern: Pattern): string[] {
  const {
    id,
    title,
    on,
    when = [],
    explains = [],
    urgency,
    settlesAs,
    notes = [],
    suspects,
    ask,
    retestWeeks,
  } = pattern;
  return [
    `\n### ${title} [${id}]\n`,
    ...bullets([
      `About: ${on.text}`,
      ...when.map(({ text }) => `Only if: ${text}`),
      ...explains.map(({ text }) => `Also explains: ${text}`),
      `Urgency: ${settlesAs ? `${settlesAs}, in place of its rows' own` : `that of its rows${urgency ? `, and at least ${urgency}` : ''}`}`,
      `Says: ${pattern.lead}`,
      ...notes.map(
        (note) => `If ${note.when.text}${note.urgency ? `, then ${note.urgency}` : ''}: ${note.text}`,
      ),
      suspects && `Suspects: ${suspects.join(', ')}`,
      `Next: ${pattern.next}`,
      pattern.seenIn && `If has ${pattern.seenIn}, instead: ${KNOWN_CONDITION.note} ${KNOWN_CONDITION.next}`,
      retestWeeks && `Retest: after ${retestWeeks} weeks`,
      ask.length > 0 && `Questions: ${ask.join(' ')}`,
      pattern.warning && `Warning: ${pattern.warning}`,
      `Source: ${cited(pattern.source)}`,
    ]),
  ];
}

function ownUrgencies(id: keyof typeof WORDS): string {
  const outcomes = (['low', 'high', 'negative', 'positive'] as const).filter((outcome) => WORDS[id][outcome]);
  return outcomes.map((outcome) => `${outcome} ${WORDS[id][outcome]?.urgency}`).join(', ') || 'never flagged';
}

/** Every rule with its source, as Markdown, read out from the same data that the drafts run on. */
export function describeRules(): string {
  return [
    PREFACE,
    '\n## Advice\n',
    ...bullets(URGENCIES.map((urgency) => `${urgency}: ${adviceFor(urgency, 'doctor')}`)),
    '\n## Symptoms that make a finding same-day\n',
    ...bullets([
      `Any finding of days, or a routine one whose warning names it: ${RED_FLAGS.grave.join(', ')}`,
      `A finding of days whose warning names it: ${RED_FLAGS.lesser.join(', ')}`,
      'Beside a calmer report, a symptom of the first list brings a warning sign that names it.',
    ]),
    '\n## Severity bands',
    ...Object.entries(BANDS).flatMap(([key, [general, ...special]]) => [
      `\n### ${testName(key as TestKey)}\n`,
      ...bandLines(key as TestKey, general),
      ...special.flatMap((band) => [`\nInstead, if ${band.for.text}:\n`, ...bandLines(key as TestKey, band)]),
    ]),
    '\n## Critical values\n',
    ...bullets(
      DANGERS.map(
        ({ tests, side, risk, step, warning }) =>
          `${testName(...tests)}, ${side}: ${risk} ${step} ${warning}`,
      ),
    ),
    '\n## Calculated values\n',
    ...bullets(
      FORMULAS.map(
        ({ key, name, method, when, source }) =>
          `${name ?? testName(key)}${when ? `, if ${when.text}` : ''}: ${method} ${cited(source)}`,
      ),
    ),
    ...Object.entries(SUBJECTS).flatMap(([subject, patterns]) => [
      `\n## Patterns: ${subject}`,
      ...patterns.flatMap(patternLines),
    ]),
    '\n## Classes of medicine\n',
    ...bullets([...ingredientsByClass()].map(([name, ingredients]) => `${name}: ${ingredients.join(', ')}`)),
    `\n## Urgency where no band or pattern applies\n\n${cited()}\n`,
    ...bullets(CATALOGUE.map(({ id, name }) => `${name}: ${ownUrgencies(id)}`)),
  ].join('\n');
}
