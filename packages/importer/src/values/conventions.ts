import {
  type DateOrder,
  type DecimalMark,
  decimalMarkOf,
  evidentOrder,
  isAmbiguous,
  parseDate,
  parseFigure,
} from '@steadwell/domain/printed';
import type { CalendarDate } from '@steadwell/domain/records';
import { foldText, formatDate, formatNumber } from '@steadwell/domain/text';

import { writtenDate } from '../cells/date';
import { FIGURE } from '../cells/result';
import { forEachPaced } from '../pace';
import { type Cell, quoted, type RawValue } from '../source';
import { type Ask, choicesOf } from './questions';

type Order = DateOrder | 'yearFirst';

const ORDERS: readonly Order[] = ['dayFirst', 'monthFirst', 'yearFirst'];
const SHORT_ISO = /^\d\d-\d\d-\d\d$/;
const FIGURES = new RegExp(`${FIGURE}(?:e[-+]\\d+)?`, 'gi');
const MAX_PEOPLE = 20;

/** What holds for a whole file. */
export interface Conventions {
  readonly order: Order;
  readonly mark: DecimalMark;
  /** Whose values are wanted, where the file has several people's. */
  readonly person: string | null;
}

export function dayOf(day: string, order: Order): CalendarDate | null {
  if (order !== 'yearFirst') return parseDate(day, order);
  return parseDate(SHORT_ISO.test(day) ? `20${day}` : day, null);
}

/** Each text, with the first place where it stands. */
type Seen = Map<string, string>;

async function dateOrder(days: Seen, today: CalendarDate, ask: Ask): Promise<Order | undefined> {
  const shown = new Set<DateOrder | null>();
  let doubtful: string | undefined;
  let mayStartWithYear = true;
  await forEachPaced(days.keys(), (day) => {
    mayStartWithYear &&= SHORT_ISO.test(day) && (dayOf(day, 'yearFirst') ?? 'never') <= today;
    if (/^\d{4}/.test(day)) return;
    shown.add(evidentOrder(day));
    if (dayOf(day, 'dayFirst') !== dayOf(day, 'monthFirst')) doubtful ??= day;
  });
  const [evident, contrary] = [...shown].filter((order) => order !== null);
  const example = doubtful ?? (mayStartWithYear ? [...days.keys()][0] : undefined);
  if (example === undefined) return 'dayFirst';
  // Nobody who writes dates with dots puts the month first.
  if (!mayStartWithYear && !contrary && (evident || example.includes('.'))) return evident ?? 'dayFirst';
  const choices = ORDERS.map((value) => ({ value, date: dayOf(example, value) }))
    .filter(({ date }, index, all) => all.findIndex((other) => other.date === date) === index)
    .flatMap(({ value, date }) => (date ? { value, label: formatDate(date) } : []));
  const answer = ask({
    id: 'dates',
    text: `Which day is ${quoted(example)} (${days.get(example)})?`,
    choices,
  });
  return ORDERS.find((order) => order === answer);
}

async function decimalMark(values: Seen, ranges: Seen, ask: Ask): Promise<DecimalMark | undefined> {
  const shown = new Set<DecimalMark>();
  let doubtful: readonly [figure: string, place: string] | undefined;
  for (const texts of [values, ranges]) {
    // A range is often pasted from a report, so it has a say only where the values give nothing away.
    const hasSay = shown.size === 0;
    await forEachPaced(texts, ([text, place]) => {
      for (const signed of text.match(FIGURES) ?? []) {
        const figure = signed.replace(/^[-+]/, '');
        const mark = decimalMarkOf([figure]);
        if (mark && hasSay) shown.add(mark);
        if (isAmbiguous(figure)) doubtful ??= [figure, place];
      }
    });
  }
  if (!doubtful || shown.size === 1) return [...shown][0] ?? '.';
  const [figure, place] = doubtful;
  const marks = { point: '.', comma: ',' } as const;
  const answer = ask({
    id: 'decimals',
    text: `Which number is ${quoted(figure)} (${place})?`,
    choices: Object.entries(marks).map(([value, mark]) => {
      const number = parseFigure(figure, mark);
      return { value, label: figure.includes(mark) ? `About ${formatNumber(number, 1)}` : String(number) };
    }),
  });
  return answer === 'point' || answer === 'comma' ? marks[answer] : undefined;
}

function person(people: readonly string[], ask: Ask): string | null | undefined {
  if (people.length < 2) return null;
  const text = 'This file holds results of several people. Which are yours?';
  const answer = ask({ id: 'person', text, choices: choicesOf(people.slice(0, MAX_PEOPLE)) });
  return answer && foldText(answer);
}

/** Read from the file where it gives them away. Null while a question about them is open. */
export async function conventionsOf(
  raws: readonly RawValue[],
  today: CalendarDate,
  ask: Ask,
): Promise<Conventions | null> {
  const [days, values, ranges, people]: [Seen, Seen, Seen, Seen] = [
    new Map(),
    new Map(),
    new Map(),
    new Map(),
  ];
  await forEachPaced(raws, (raw) => {
    const note = (seen: Seen, cell: Cell | undefined): void => {
      if (cell && typeof cell === 'string' && !seen.has(cell))
        seen.set(cell, raw.place.replace(/^Row/, 'row'));
    };
    note(days, writtenDate(raw.date)?.day);
    for (const cell of [raw.value, raw.low, raw.high]) note(values, cell);
    if ((raw.low ?? '') === '' && (raw.high ?? '') === '') note(ranges, raw.range);
    note(people, raw.person);
  });
  const named = new Map([...people.keys()].map((name) => [foldText(name), name]));
  const chosen = person([...named.values()], ask);
  const [order, mark] = [await dateOrder(days, today, ask), await decimalMark(values, ranges, ask)];
  return order && mark && chosen !== undefined ? { order, mark, person: chosen } : null;
}
