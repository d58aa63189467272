import { memoizeByText } from '@steadwell/domain/text';

import { anyOf, containing, exactly, startingWith } from './phrases';

const NOTHING_FOUND = startingWith(`
  neg(?:ati[vf][eoa]?s?|atief)?, no[nt]?\\W*(?:detected|detectable|detecte|detectad[oa]|rilevato|seen|present|isolated),
  (?:no[nt]?|nao|nicht)\\W*(?:rea[ckt]?ti[vf][eoa]?|reagente|detectad[oa]|nachweisbar|nachgewiesen),
  none(?: seen| detected)?, nil, no growth, undetect(?:ed|able), indetec?ta[bv][el]+, target not detected, -ve, absente?s?, absence, ausentes?, ausencia, assent[ei], no se observan?,
  no contiene, keine, ujemny, nieobecn[ye], yok
`);

const SOMETHING_FOUND = startingWith(`
  po[sz](?:iti[vf][eoa]?s?|itief)?, detected, detectad[oa], rea[ckt]?ti[vf][eoa]?, reagente, present[ei]?s?, presence,
  nachweisbar, nachgewiesen, dodatni, \\+ve, [1-4] \\+
`);

const DESCRIPTION = startingWith(`
  traces?, spur(?:en)?, trazas, tracos, tracce, normal[ei]?, normais, unauffallig, equivocal, indeterminate,
  grenzwertig, immune, rares?, rar[aoie]s?, few, occasional, moderate, many, numerous, plenty, small, large,
  escas+[oa]s?, moderad[oa]s?, abundantes?, vereinzelt, quelques, nombreu[a-z]+,
  (?:pale |light |dark )?(?:yellow|straw|amber), colou?rless, clear, (?:slightly )?(?:cloudy|turbid|hazy),
  (?:hell)?gelb, klar, trub, jaune, limpid[eoa], claire?, trouble, amarill[oa], amarel[oa], ambar, turbi[oa],
  turv[oa], transparente, clar[oa], giallo, paglierino, torbido
`);

const COLOUR = anyOf(`
  red(?:dish)?, orange, (?:brown|green|yellow|black|pink|gr[ae]y)(?:ish)?, whit(?:e|ish), golden, clay, milky, bloody,
  (?:dunkel|hell)?(?:gelb|rot|braun), rouge, brun, marron, rojo, rojizo, naranja, cafe, pardo, vermelho, castanho, marrom,
  rosso, marrone
`);
/** These count only as the whole of a text, since "Red cells" begins alike. */
const LOOKS = exactly(`
  (?:pale |light |dark |deep )?${COLOUR}(?:\\W?${COLOUR})?, (?:semi\\W*|well\\W*)?(?:solid|formed|liquid), soft, loose, watery
`);

export const BLOOD_GROUP_TEST = containing(`
  blood (?:group(?:ing)?|typ(?:e|ing)), abo, blutgruppe, group(?:e|age) sanguin, grupp?o sangui[a-z]+, tipagem, kan grubu
`);
export const BLOOD_GROUP =
  /^group (?:ab|[abo0])[12]?[ ,/(]*(?:rh(?:esus)? ?(?:\(?d\)?)?)?[ :(]*(?:[+-](?:ve)?|(?:po[sz]|neg)[a-z.]*)?\)?$/;

/** Cells are counted under the microscope as "2-4" a field. */
export const CELL_COUNT = /^\d\d? ?(?:-|a|to) ?\d\d?$/;

/** Results in digits that are not one number: "1:80", "2 min 30 sec". */
export const TITRE_OR_DURATION = /^(?:[<>≤≥]=? ?)?1:\d*[02468]$|^\d+ ?min\S* \d+ ?se\S+$/;

/** Printed where a test that belongs to a panel was not done. */
export const NOT_DONE = exactly(`
  dnr, tnp, n/?a, n\\.a\\.?, not (?:applicable|done|performed|reported|given|ordered), entfallt, [-–.*_/]+
`);

/** Printed where a result was expected and has not come. */
export const NO_RESULT_YET = startingWith(`
  pending, to follow, in progress, see (?:note|comment|below|report)s?, cancell?ed, ha?emoly[sz]ed, clotted,
  insufficient sample, qns, folgt, hamolytisch, en cours, pendiente, em andamento, in corso
`);

export const findingOf = memoizeByText((key: string): 'absent' | 'present' | null => {
  if (NOTHING_FOUND.test(key)) return 'absent';
  return SOMETHING_FOUND.test(key) || /^\(?\++\)?$/.test(key) ? 'present' : null;
});

/** Whether a text begins like a result in words. */
export const isResultWord = memoizeByText(
  (key: string): boolean =>
    findingOf(key) !== null || [DESCRIPTION, LOOKS, BLOOD_GROUP].some((words) => words.test(key)),
);
