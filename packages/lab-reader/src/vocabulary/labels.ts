import { anyOf } from './phrases';

/** What announces a test's name: "Exame: Ferritina". */
export const NAME_LABEL = new RegExp(
  `^${anyOf('test(?: name)?, analy[st]e, component, e[sx]amen?, prueba, untersuchung')} ?:`,
);

/** What announces a result in a block or card: "Resultado: 98". */
export const RESULT_LABEL = anyOf(`
  your (?:result|value|level) (?:is|was),
  (?:your |test |current |observed |patient )?(?:result|value)s?, resultados?, resultats?, resultaat, ergebnis,
  messwert, wert, risultato, esito, valeur, valore?(?: encontrado| obtido| hallado| obtenido)?, uitslag, sonuc, wynik
`);

/** What announces a reference range: "Normal range: 70-99". */
export const RANGE_LABEL = anyOf(`
  the (?:reference|normal|healthy) range is,
  (?:bio(?:logical|\\.)? )?(?:ref(?:erence|\\.)?|normal|standard|expected|healthy|usual|typical) (?:range|interval|value|limit)s?,
  (?:val(?:eur|or|ore|ori)?s?\\.?|interval+[eo]s?|rangos?|faixa|limites?|range) (?:d[ei] )?(?:referenc[a-z]*|riferimento|r[ei]f\\.?|norma[a-z]*|usuel[a-z]*|esperad[oa]s?|attes[oi]),
  (?:referenz|ref\\.?|norm(?:al)?)-?(?:bereich|werte?), referentie(?:waarden?)?, normaalwaarden?,
  referans(?: araligi| degeri?)?, zakres(?: referencyjny)?, referenc(?:e|ia)s?, referenz, riferimento, rang[eo],
  r[ei]f\\.?, v\\.? [rn]\\.?, n\\.?[rv]\\.?(?= :), (?:normal(?:es?)?|normes?|norma?|n|expected)(?= :)
`);

/** What announces the result of an earlier sample. */
export const EARLIER_LABEL = anyOf(`
  (?:previous(?:ly)?|prev\\.?|prior|last|earlier)(?: results?| values?| readings?| tests?| time)?, historic[a-z]*,
  (?:(?:r[ei]sult|val)[a-z]* )?(?:anterior[a-z]*|anterieur[a-z]*|precedent[a-z]*|previos?),
  vor(?:wert|befund)e?, vorige(?: uitslag)?, onceki(?: sonuc[a-z]*)?, poprzedni(?: wynik)?
`);

const OR_EQUAL = '(?: (?:or equal to|ou? (?:egale?|[iu]guale?)))?';

/** These two say what < and > say, so they can give a result as well as a range. */
export const LESS_THAN = anyOf(`
  (?:less|lower) than${OR_EQUAL}, kleiner(?: als)?, inf(?:\\.|erieure?s?|erior(?:es?|i)?)?${OR_EQUAL}(?:\\s?a)?, moins de,
  menor(?:es)?${OR_EQUAL}(?: a| de| que| do que)?, menos de, minore di
`);
export const MORE_THAN = anyOf(`
  (?:greater|more|higher) than${OR_EQUAL}, gros+er(?: als)?, sup(?:\\.|erieure?s?|erior(?:es?|i)?)?${OR_EQUAL}(?:\\s?a)?,
  plus de, ma[iy]or(?:es)?${OR_EQUAL}(?: a| de| que| do que)?, mas de, maggiore di
`);

/** After a word, "ab" is an antibody and "tot" a total. */
const NOT_IN_NAME = '(?<![a-z)][^\\S\\t])';

export const AT_MOST = anyOf(`
  up to, below, under, ${NOT_IN_NAME}(?:max(?:imum|imo|\\.)?|tot|do), bis(?: zu)?, unter, jusqu.a, hasta, ate, abaixo de, fino a
`);
export const AT_LEAST = anyOf(`above, over, at least, ${NOT_IN_NAME}ab, uber, acima de, oltre, vanaf`);

export const YEARS = anyOf('years?, yrs?, y, ans?, anos?, anni, jahren?, jaar, yas, lat');
export const MONTHS = anyOf('months?, mois, meses, mesi, monaten?');
export const WEEKS = anyOf('weeks?, wks?, semaines?, semanas?, wochen?');
export const DAYS = anyOf('days?, jours?, dias?, giorni, tagen?');

/** What follows a number that is an age or a time and not a measurement: "18-60 years". */
export const TIME_SPAN = `(?:${[YEARS, MONTHS, WEEKS, DAYS].join('|')})`;

export const BIRTH_LABEL = anyOf(
  'birth, d\\.?o\\.?b, born, (?<!er)geb, ne(?:e|\\(e\\))? le, naissance, nacim, nasci, dogum',
);
