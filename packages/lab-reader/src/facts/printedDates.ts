import { emsBelow, type Line } from '../layout/lines';
import { distance, keyOfTokens, spanOf, type Token } from '../tokens/token';
import { BIRTH_LABEL } from '../vocabulary/labels';
import { anyOf } from '../vocabulary/phrases';

/** What can stand for the collection of a sample, the surest first. */
export const SAMPLE_EVENTS = ['collection', 'service', 'receipt', 'unnamed'] as const;

export interface PrintedDate {
  readonly token: Token;
  readonly line: Line;
  /** What its label says happened on it. */
  readonly event: (typeof SAMPLE_EVENTS)[number] | 'birth' | null;
}

const LABEL_TOKENS = 8;
const LABEL_REACH_EMS = 2.2;

/** Stems of the labels of each of `SAMPLE_EVENTS`. */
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

const BIRTH = new RegExp(BIRTH_LABEL);
const OTHER_EVENT = new RegExp(
  `${BIRTH_LABEL}|${anyOf('report(?:ed| date), print, emis, edit, valid, previous, anterior, last')}`,
);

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

/** Whether the last thing that a label names is the wanted event: "DOB 1970 Collected" is, "Last collected" is not. */
function names(label: string, event: RegExp): boolean {
  const at = label.search(event);
  return at >= 0 && !OTHER_EVENT.test(label.slice(Math.max(0, at - 9)));
}

function eventOf(label: string): PrintedDate['event'] {
  return (
    SAMPLE_EVENTS[LABELS.findIndex((event) => names(label, event))] ?? (BIRTH.test(label) ? 'birth' : null)
  );
}

export function printedDates(lines: readonly Line[]): PrintedDate[] {
  const dates: PrintedDate[] = [];
  lines.forEach((line, place) => {
    line.tokens.forEach((token, index) => {
      if (token.kind !== 'date') return;
      const own = wordsBefore(line, index);
      const namesEvent = [OTHER_EVENT, ...LABELS].some((pattern) => pattern.test(own));
      const label = namesEvent ? own : (wordsAbove(token, line, lines[place - 1]) ?? own);
      dates.push({ token, line, event: eventOf(label) });
    });
  });
  return dates;
}
