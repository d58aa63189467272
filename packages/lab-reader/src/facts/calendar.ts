import { DAY_MS } from '@steadwell/domain/time';

import { casedText } from '../layout/letterCase';
import { emsBelow, type Line } from '../layout/lines';
import { distance, isLimit, keyOfTokens, spanOf, type Token } from '../tokens/token';
import { type Calendar, type DateOrder, evidentOrder, parseDate } from '../values/dates';
import { anyOf, containing } from '../vocabulary/phrases';

const LABEL_TOKENS = 8;
const LABEL_REACH_EMS = 2.2;

/** Stems of the labels of a collection date, the surest first. */
const LABELS = [
  `collect, coll(?![a-z]), drawn, sampl(?:ed|ing), (?:sample|specimen|draw) (?:date|taken), date of (?:sample|specimen), taken, entnahme,
  abnahme, entnommen, probendatum, prelev, prelie?v, recueil, toma, extraccion, recolec, obtencion, colet, colheita,
  afname, numune al, ornek al, alinma, alim, pobrani, odber, recolt, prov(?:tag|etak)ning,
  pengambilan, взят`,
  `date of service, service date, (?:test|exam|visit|observation) date, date of test, tested, performed, fecha de (?:la )?muestra,
  data do exame, data esame, untersuchungsdatum`,
  `receiv, regist, eingang, recu, recep, ingreso, entrada, atendimento, cadastro, accettazione, kabul, ontvang`,
  String.raw`^\W*(?:date|datum|fecha|data|tarih)(?: ?[/&] ?time)?\W*$`,
].map((stems) => new RegExp(anyOf(stems)));

const OTHER_EVENT = new RegExp(
  anyOf(`
    birth, dob, born, geb, naissance, nee? le, nacim, nasci, dogum, report(?:ed| date), print, emis, edit, valid, previous,
    anterior, last
  `),
);

const AMERICAN_ADDRESS =
  /\b(?!(?:ID|NO|NR|OP|IP|MR|UR)\b)[A-Z]{2},? \d{5}(?:-\d{4})?\b|\(\d{3}\) ?\d{3}-\d{4}|\b\d{3}-\d{3}-\d{4}|\b(?:CLIA|NPI)\b/;
const NOT_AMERICAN = containing(`
  haem[a-z]+, nhs, fecha, data, datum, tarihi?, resultats?, resultados?, risultat[oi], prelev[a-z]+, ergebnis, cumm,
  pathology, nabl, sgpt, sesso, sex[eo], pa[cz]iente
`);

interface PrintedDate {
  readonly token: Token;
  readonly label: string;
}

function wordsBefore({ tokens }: Line, index: number): string {
  // One label serves a whole row of dates.
  const end = tokens.slice(0, index).findLastIndex(({ kind }) => kind !== 'date' && kind !== 'time') + 1;
  const before = tokens.slice(Math.max(0, end - LABEL_TOKENS), end);
  const start = before.findLastIndex(
    ({ gap, kind }) => kind === 'date' || (gap === 'cell' && kind !== 'mark'),
  );
  return keyOfTokens(before.slice(Math.max(start, 0)));
}

/** A form prints its labels over their values. Beside earlier results, "Date" heads their dates. */
function wordsAbove(date: Token, line: Line, above: Line | undefined): string | null {
  if (!above || emsBelow(above, line) > LABEL_REACH_EMS) return null;
  if (above.tokens.some(({ kind }) => kind === 'earlierLabel')) return null;
  const heading = above.cells.find((cell) => distance(spanOf(cell), date) < 0);
  return heading?.every(({ kind }) => kind !== 'date') ? keyOfTokens(heading) : null;
}

function printedDates(lines: readonly Line[]): PrintedDate[] {
  const dates: PrintedDate[] = [];
  lines.forEach((line, place) => {
    line.tokens.forEach((token, index) => {
      if (token.kind !== 'date') return;
      const own = wordsBefore(line, index);
      const namesEvent = [OTHER_EVENT, ...LABELS].some((pattern) => pattern.test(own));
      dates.push({ token, label: namesEvent ? own : (wordsAbove(token, line, lines[place - 1]) ?? own) });
    });
  });
  return dates;
}

/** A sample is collected, received and reported within days, which one of the two orders may bear out. */
function closerOrder(dates: readonly PrintedDate[]): DateOrder | null {
  const [dayFirst = false, monthFirst = false] = (['dayFirst', 'monthFirst'] as const).map((order) => {
    const times = [...new Set(dates.map(({ token }) => Date.parse(parseDate(token.key, order) ?? '')))];
    return times
      .sort((a, b) => a - b)
      .some((time, index) => time - (times[index - 1] ?? -Infinity) < 14 * DAY_MS);
  });
  if (dayFirst === monthFirst) return null;
  return dayFirst ? 'dayFirst' : 'monthFirst';
}

function orderOf(dates: readonly PrintedDate[], lines: readonly Line[]): DateOrder | null {
  const evident = dates.map(({ token }) => evidentOrder(token.key)).find((order) => order !== null);
  const order = evident ?? closerOrder(dates);
  if (order !== null || dates.every(({ token }) => parseDate(token.key, null) !== null)) return order;
  if (lines.some(({ tokens, page }) => AMERICAN_ADDRESS.test(casedText(tokens, page)))) return 'monthFirst';
  return lines.some(({ tokens }) => NOT_AMERICAN.test(keyOfTokens(tokens))) ? 'dayFirst' : null;
}

/** Whether the last thing that a label names is the wanted event: "DOB 1970 Collected" is, "Last collected" is not. */
function names(label: string, event: RegExp): boolean {
  const at = label.search(event);
  return at >= 0 && !OTHER_EVENT.test(label.slice(Math.max(0, at - 9)));
}

/** Of several samples, the latest counts. */
export function calendarOf(lines: readonly Line[]): Calendar {
  const dates = printedDates(lines);
  const order = orderOf(dates, lines);
  const labelled = LABELS.map((event) => dates.filter(({ label }) => names(label, event)));
  // A practice's printout has no such label, and opens each row with its date.
  const ofRows = lines
    .filter(({ data }) => data.some(isLimit))
    .flatMap(({ lead }) => lead.filter(({ kind }) => kind === 'date'));
  const tokens = labelled.find((found) => found.length > 0)?.map(({ token }) => token) ?? ofRows;
  const days = tokens.map(({ key }) => parseDate(key, order));
  return {
    order,
    sampleDate:
      days
        .filter((day) => day !== null)
        .sort()
        .at(-1) ?? null,
  };
}
