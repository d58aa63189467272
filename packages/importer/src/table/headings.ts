import { foldText, memoizeByText } from '@steadwell/domain/text';

import type { Cell } from '../source';

const LIMIT = '(?:ref|reference|normal)?(?:range)?';

/** Without case, accents, spaces or signs. Where two columns have one role, the one listed first here counts. */
const HEADINGS = {
  name: `printedname (?:lab)?test(?:name)?s? analytes? (?:bio)?markers? parameters? component(?:name)? metric
    observation investigation measurement untersuchung laborwert analyse examen? prueba esame bezeichnung
    name description item type`,
  value: `(?:test|lab|your|numeric)?(?:result|value)s? resultvalue reading (?:mess)?wert ergebnis resultat valeur
    resultado valore? risultato waarde level`,
  value2: 'value2',
  date: `(?:sample|specimen|collection|draw)date(?:time)? (?:date)?(?:collected|drawn|taken|sampled)(?:on|at)?
    dateof(?:sample|collection|test) (?:entnahme|abnahme)(?:datum)? (?:test|lab)?dates?(?:(?:and)?time)?
    datum fecha data timestamp day when (?:result|report|observation|effective|visit)date(?:time)?`,
  time: '(?:sample|collection)?time (?:uhr)?zeit heure h?ora',
  unit: '(?:result|value)?units? uom units?ofmeasure(?:ment)? einheit unites? unidad(?:es?)? unita eenheid',
  range: `(?:printed|ref|reference|normal|standard|lab)?(?:range|interval)s? ref(?:erence)?(?:values?)? normal(?:values?)?
    referenz(?:bereich|werte?)? norm(?:al)?(?:bereich|werte?)? val[a-z]+dereferenc[a-z]+`,
  low: `${LIMIT}(?:low(?:er)?|min(?:imum)?)(?:limit|bound|ref|range|normal)? untergrenze`,
  high: `${LIMIT}(?:high|upper|max(?:imum)?)(?:limit|bound|ref|range|normal)? obergrenze`,
  comparator: 'comparator operator',
  code: 'loinc(?:code)? code',
  flag: '(?:abnormal)?flags? interpretation',
  fasting: 'fast(?:ing|ed) nuchtern',
  timing: 'timing meal',
  specimen: 'specimen(?:type)? sample(?:type)? material panel category group',
  person: 'patient(?:name|id)? person',
  note: 'notes? comments? remarks? kommentar bemerkung(?:en)? notiz(?:en)?',
  /** Never a test, whatever its cells hold. */
  other: `id no nr row index unnamed\\d+ age year month week sex gender dob dateofbirth birthdate born lab labor(?:atory)?
    doctor provider orderedby source status report visit average avg mean change trend target goal optimal`,
} as const;

export type Role = keyof typeof HEADINGS;
export type Columns = Partial<Record<Role, number>>;

const FORMS = Object.entries(HEADINGS).flatMap(([role, forms]) =>
  forms.split(/\s+/).map((form, rank) => ({ role: role as Role, rank, form: new RegExp(`^(?:${form})$`) })),
);

const formOf = memoizeByText((heading) => {
  const bare = foldText(heading).replace(/[([].*|[^a-z0-9]/g, '');
  return FORMS.find(({ form }) => form.test(heading === '#' ? 'id' : bare)) ?? null;
});

export function roleOf(cell: Cell | undefined): Role | undefined {
  return typeof cell === 'string' && /^\D/.test(cell) ? formOf(cell)?.role : undefined;
}

export function columnsOf(headings: readonly Cell[]): Columns {
  const found = headings.flatMap((heading, column) => {
    const form = formOf(String(heading));
    return form ? [{ ...form, column }] : [];
  });
  found.sort((a, b) => b.rank - a.rank || b.column - a.column);
  return Object.fromEntries(found.map(({ role, column }) => [role, column]));
}
