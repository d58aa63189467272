import { anyOf } from './phrases';

/** What announces a test's name: "Exame: Ferritina". */
export const NAME_LABEL = new RegExp(
  `^${anyOf('test(?: name)?, analy[st]e, component, e[sx]amen?, prueba, untersuchung')} ?:`,
);

/** What announces a result in a block or card: "Resultado: 98". */
export const RESULT_LABEL = anyOf(`
  (?:your |test |current |observed |patient )?(?:result|value)s?, resultados?, resultats?, resultaat, ergebnis,
  messwert, wert, risultato, esito, valeur, valore?(?: encontrado| obtido| hallado| obtenido)?, uitslag, sonuc, wynik
`);

/** What announces a reference range: "Normal range: 70-99". */
export const RANGE_LABEL = anyOf(`
  (?:bio(?:logical|\\.)? )?(?:ref(?:erence|\\.)?|normal|standard|expected) (?:range|interval|value|limit)s?,
  (?:val(?:eur|or|ore|ori)?s?\\.?|interval+[eo]s?|rangos?|faixa|limites?|range) (?:d[ei] )?(?:referenc[a-z]*|riferimento|r[ei]f\\.?|norma[a-z]*|usuel[a-z]*),
  (?:referenz|ref\\.?|norm(?:al)?)-?(?:bereich|werte?), referentie(?:waarden?)?, normaalwaarden?,
  referans(?: araligi| degeri?)?, zakres(?: referencyjny)?, referenc(?:e|ia)s?, referenz, riferimento, rang[eo],
  r[ei]f\\.?, v\\.? [rn]\\.?, n\\.?[rv]\\.?(?= :), (?:normal(?:es?)?|normes?|norma?|n)(?= :)
`);

/** What announces the result of an earlier sample. */
export const EARLIER_LABEL = anyOf(`
  (?:previous(?:ly)?|prev\\.?|prior|last|earlier)(?: results?| values?)?, historic[a-z]*,
  (?:(?:r[ei]sult|val)[a-z]* )?(?:anterior[a-z]*|anterieur[a-z]*|precedent[a-z]*|previos?),
  vor(?:wert|befund)e?, vorige(?: uitslag)?, onceki(?: sonuc[a-z]*)?, poprzedni(?: wynik)?
`);

export const AT_MOST = anyOf(`
  up to, (?:less|lower) than(?: or equal to)?, below, under, max(?:imum|imo|\\.)?, bis(?: zu)?, unter,
  kleiner(?: als)?, inf(?:\\.|erieure?s?|ior(?:es?|i)?|erior(?:es?|i)?)?(?: ou? (?:egale?|[iu]guale?))?(?: a)?,
  jusqu.a, moins de, hasta, menor(?:es)?(?: ou? igual)?(?: a| de| que| do que)?, menos de, ate, abaixo de, fino a,
  minore di, tot, do
`);

export const AT_LEAST = anyOf(`
  (?:greater|more|higher) than(?: or equal to)?, above, over, at least, ab, uber, gros+er(?: als)?,
  sup(?:\\.|erieure?s?|erior(?:es?|i)?)?(?: ou? (?:egale?|[iu]guale?))?(?: a)?, plus de,
  ma[iy]or(?:es)?(?: ou? igual)?(?: a| de| que| do que)?, mas de, acima de, maggiore di, oltre, vanaf
`);

/** What follows a number that is an age or a time and not a measurement: "18-60 years". */
export const TIME_SPAN = anyOf(`
  years?, yrs?, y, months?, weeks?, wks?, days?, ans?, mois, semaines?, jours?, anos?, meses, semanas?, dias?, anni,
  mesi, giorni, jahren?, monaten?, wochen?, tagen?, jaar, yas, lat
`);
