import { memoizeByText } from '@steadwell/domain/text';

import { containing, exactly, startingWith } from './phrases';

export type ColumnRole = 'name' | 'result' | 'earlier' | 'unit' | 'range' | 'low' | 'high' | 'flag' | 'other';

/** `value` is a word such as "values", which takes its meaning from its neighbour: "reference values". */
export type HeadingRole = ColumnRole | 'value';

const HEADINGS: readonly (readonly [HeadingRole, RegExp])[] = [
  [
    'earlier',
    exactly(`
      previous, prev, prior, last, past, earlier, baseline, histor[a-z]*, anterior[a-z]*, anterieur[a-z]*, ant, anteced[a-z]*,
      preced[a-z]*, previ[oa]s?, vor-?(?:wert|befund|ergebnis|resultat)[a-z]*, letzter, vorige, onceki, gecmis, eski,
      poprzedni[a-z]*, storico
    `),
  ],
  [
    'result',
    exactly(`
      r[ei][sz]ult[a-z]*, current[a-z]*, observ(?:ed[a-z]*|ation), findings?, latest, todays?, ergebnis(?:se)?, messwerte?, befund,
      aktuell[a-z]*, actuel[a-z]*, ac?tual, attuale, esit[oi], uitslag, sonuc(?:u|lar)?, wyniki?, vysledek, hasil, svar,
      tulos, eredmeny, результат, inrange, outofrange, abnormal
    `),
  ],
  [
    'value',
    exactly('values?, werte?, valeurs?, valor(?:es?|i)?, waarden?, deger(?:i|ler[a-z]*)?, wartosci?'),
  ],
  [
    'range',
    exactly(`
      r[ei]f, r[ei]fer[a-z]*, (?:bio[a-z]*|val[a-z]*|interval[a-z]*)r[ei]f[a-z]*, ref(?:range|interval|bereich|value)s?,
      ranges?, rangos?, interval[a-z]*, norm[a-z]*, limit[a-z]*, bereich, richtwerte?, usuelles, v[rn], aralig?[ik],
      zakres, rujukan, viitearvot?, норма, референс[а-я]*
    `),
  ],
  [
    'unit',
    exactly(`
      units?, uom, einheit(?:en)?, einh, dim(?:ension)?, unites?, unidad(?:es?)?, unid, unita, ud?m, eenheid,
      birimi?, jedn[a-z]*, jm, satuan, enhet, yksikko, ед[а-я]*
    `),
  ],
  [
    'name',
    exactly(`
      tests?(?:name|description|ler)?, investigations?, anal[iy][a-z]*, para?met[a-z]*, component[a-z]*, exam[a-z]*,
      descri[a-z]*, assay, procedure, (?:bio)?markers?, untersuchung(?:en)?, bezeichnung, bestimmung, pruebas?, determina[a-z]*, estudios?, esam[ei],
      bepaling, onderzoek, tetkik[a-z]*, tahlil, badani[ea], pemeriksaan, исследование, показатель
    `),
  ],
  ['flag', exactly('flags?, abn, status, bewertung, indicator, estado, durum, flaga')],
  [
    'low',
    exactly('min(?:imum|imo)?, low(?:er)?, unter(?:e|grenze), ondergrens, inferior, inferieure?, dolna'),
  ],
  [
    'high',
    exactly(
      'max(?:imum|imo)?, massimo, high, upper, ober(?:e|grenze), bovengrens, superior, superieure?, gorna',
    ),
  ],
  [
    'other',
    exactly(`
      meth?od[a-z]*, technolog[a-z]*, technique, lab, site, loinc, codes?, codigo, kurzel, specimen, material, sample, dat[aeu]m?,
      fecha, tarih, time, comment[a-z]*, remarks?, bemerkung(?:en)?, kommentar, observac[a-z]*, keterangan, notes?, change, delta, trend, target, optimal,
      cut(?:offs?)?, threshold
    `),
  ],
];

/** In a heading, these say that a column of results is the one that stands, or one that another has replaced. */
export const CURRENT_WORD = containing(`
  current, latest, newe(?:r|st), new, recent, todays?, final, corrected, amended, revised, updated, repeat(?:ed)?, rerun,
  recheck(?:ed)?, aktuell[a-z]*, neue?[rs]?, korrigiert[a-z]*, actuel[a-z]*, nouveau, corrigee?, ac?tual, nuevo, novo,
  corr[ei]gido, attuale, nuovo, corretto, yeni
`);
export const EARLIER_WORD = containing(`
  old(?:er)?, former, first, original[e]?, initial[e]?, preliminary, uncorrected, previous, prior, alte[rs], erste[rs]?,
  ancien(?:ne)?, premier, antigu?o, prim(?:er|eiro|o), vecchio, ilk, last (?:year|month|time|visit)
`);
/** The newest beside "First" or "Previous", and an earlier one beside "Result". */
export const LAST_WORD = containing('last, letzte[rs]?, derniere?, ultim[oa], son');

/** Says nothing about which results a column holds. */
export const HEADING_FILLER = exactly(`
  your, patients?, and, of, in, out, within, outside, measured, obtained, reported, d[aeiou]l?, et, und, obt(?:en)?idos?,
  encontrados?, hallados?, dentro, fuera, hors, si, conventional
`);

/** Heads one of the columns into which some reports sort their results. */
export const SORTED_RESULTS = startingWith(
  '(?:in|within|out of|outside) range, out of, within, outside, dentro, fuera, hors',
);

/** Heads a column that no table of results has. */
export const OTHER_TABLE_HEADING = exactly(`
  dos(?:es?|is|ierung|ing), posologi[ae], medications?, medi[ck]ament[eo]?s?, medicines?, farmac[oi], frequency, route,
  price, cost, prix, preis, precio, indications?, risk (?:category|group), retention(?: time)?(?: \\(min\\))?, peak name,
  critical (?:low|high), specificity, nature de l.echantillon
`);

/** Stands over a table that holds no results. */
export const OTHER_TABLE_TITLE = exactly(`
  (?:therapeutic|treatment|diagnostic|screening|glyca?emic) (?:goals|targets|criteria|thresholds) :?,
  (?:current |discharge |home )?medications :?
`);

/** What a word in a table's header says about its column. */
export const headingRoleOf = memoizeByText((key): HeadingRole | null => {
  const letters = key.replace(/[^a-zа-я]/g, '');
  return HEADINGS.find(([, pattern]) => pattern.test(letters))?.[0] ?? null;
});
