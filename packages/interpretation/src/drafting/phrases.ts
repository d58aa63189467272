import { type Comparator, numberLabel, unitLabel } from '@steadwell/domain/labs';
import { formatDate, formatList, roundTo } from '@steadwell/domain/text';
import { decimalsBeside, decimalsPrinted } from '@steadwell/domain/trends';

import type { DraftRow } from '../input';
import type { Medicine } from '../person/person';
import { inUnit } from '../report/calculate';
import type { EarlierResult } from '../report/history';
import type { Report } from '../report/report';
import type { Limits, Result, TestKey } from '../report/result';
import type { Match } from '../rules/criterion';

const ORDINARY_WORD = /^(?!Lyme|Auer)[A-Z][a-z]{2,}\b/;
const MAX_NAMED = 5;

const COMPARATOR_WORDS: Readonly<Record<Comparator, string>> = {
  '<': 'less than',
  '<=': 'at most',
  '>': 'more than',
  '>=': 'at least',
};

function withUnit(figure: string, unit: string): string {
  return `${figure} ${unitLabel(unit).replace(/^(?:ratio|inr)$/i, '')}`.replace(' %', '%').trim();
}

export function amountText({ value, comparator, unit, printedDecimals }: DraftRow): string {
  const amount = withUnit(numberLabel(value ?? 0, printedDecimals?.value), unit);
  return comparator ? `${COMPARATOR_WORDS[comparator]} ${amount}` : amount;
}

/** Limits in the standard unit, put into the row's own. */
export function limitsText({ entry, row, judgedBy }: Result, { low, high }: Limits): string {
  const [from, to] = [low, high].map((limit) => {
    if (!limit) return null;
    const figure = inUnit(entry, limit, row.unit);
    // Guidelines give a round figure in each unit: 1.8 mmol/L is 70 mg/dL, not 69.6.
    return figure === limit || judgedBy !== 'usual target' ? figure : Number(figure.toPrecision(2));
  });
  if (to === null) return from === null ? 'none' : `${withUnit(String(from), row.unit)} or more`;
  return withUnit(from === null ? `up to ${to}` : `${from} to ${to}`, row.unit);
}

export function earlierText({ row, value, current, sampleDate }: EarlierResult): string {
  const { unit } = current.row;
  const figure = inUnit(current.entry, value, unit);
  const decimals = decimalsBeside(decimalsPrinted(current.row), figure);
  const converted = { ...row, value: roundTo(figure, decimals), unit, printedDecimals: undefined };
  return `${amountText(row.unit === unit ? row : converted)} on ${formatDate(sampleDate)}`;
}

export function capitalised(text: string): string {
  return /^[a-z][A-Z]/.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

/** As names stand inside a sentence. A test that the catalogue lacks is only counted. */
export function namesText(results: readonly Result[]): string {
  const known = [...new Set(results.flatMap(({ key, name }) => (key ? [name.replace(/, .*/, '')] : [])))];
  const named = known
    .slice(0, MAX_NAMED)
    .map((name) => name.replace(ORDINARY_WORD, (word) => word.toLowerCase()));
  const others = known.length - named.length + results.filter(({ key }) => !key).length;
  const rest = [others, named.length > 0 && 'other', others === 1 ? 'test' : 'tests']
    .filter(Boolean)
    .join(' ');
  return formatList(others > 0 ? [...named, rest] : named);
}

export function medicinesText(medicines: readonly Pick<Medicine, 'label'>[]): string {
  return formatList([...new Set(medicines.map(({ label }) => label))]);
}

function quoted(
  field: string,
  { results, earlier: [earlier], medicines }: Match,
  report: Report,
): string | undefined {
  const [first] = results;
  switch (field) {
    case 'name':
      return namesText(results.slice(0, 1));
    case 'names':
      return namesText(results);
    case 'value':
      return first && amountText(first.row);
    case 'target':
      return first?.target ? limitsText(first, first.target) : undefined;
    case 'was':
      return earlier && earlierText(earlier);
    case 'medicine':
      return medicinesText(medicines);
    case 'Medicine':
      return capitalised(medicinesText(medicines));
    default: {
      const [result] = report.resultsOf(field as TestKey);
      return result && amountText(result.row);
    }
  }
}

export function sentencesOf(text: string): string[] {
  return text.split(/(?<=\.) /);
}

function inPlural(template: string): string {
  return template
    .replace(/(?<=Your (?:level|count|result))(?= (?:of|for) \{names\})/g, 's')
    .replace(/(?<=s (?:of|for) \{names\} )(?:is|has)\b/g, (verb) => (verb === 'is' ? 'are' : 'have'));
}

/** Fills in a pattern's sentences. One that quotes something that did not match is left out. */
export function filled(template: string, match: Match, report: Report): string {
  const isPlural = new Set(match.results.map(({ name }) => name)).size > 1;
  const sentences = sentencesOf(isPlural ? inPlural(template) : template).map((sentence) =>
    sentence.replace(/\{(\w+)\}/g, (gap, field: string) => quoted(field, match, report) || gap),
  );
  return sentences.filter((sentence) => !/\{\w+\}/.test(sentence)).join(' ');
}

const PAST_TENSES: Readonly<Record<string, string>> = { is: 'was', are: 'were', has: 'had', have: 'had' };

/** Sentences about the patient start with "Your". The general truths around them stay in the present. */
export function inThePast(text: string): string {
  return text.replace(/(?<=^|\n|\. )Your .*?(?:\.(?=\s|$))/g, (sentence) =>
    sentence.replace(
      /(?<!\b(?:which|as|that|it) )\b(?:is|are|has|have)\b/g,
      (verb) => PAST_TENSES[verb] ?? verb,
    ),
  );
}

export function inParagraphs(
  paragraphs: readonly (readonly (string | false | null | undefined)[])[],
): string {
  return paragraphs
    .map((sentences) => sentences.filter(Boolean).join(' '))
    .filter(Boolean)
    .join('\n\n');
}
