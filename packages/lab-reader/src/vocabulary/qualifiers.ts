import { memoizeByText } from '@steadwell/domain/text';

import { TIME_SPAN } from './labels';
import { LIFE_WORDS } from './lifeStages';
import { anyOf, containing } from './phrases';

export type Sex = 'female' | 'male';

const FEMALE_WORDS = `
  females?, wom[ae]n, frau(?:en)?, weibl(?:ich)?, femmes?, fem[ei]nin[oa]?, fem, mujer(?:es)?, mulher(?:es)?,
  donn[ae], femmin[a-z]+, vrouw(?:en)?, kadin, kobiet[ay], f, w, ♀
`;
const MALE_WORDS = `
  males?, m[ae]n, mann(?:er|l|lich)?, hommes?, masculin[oa]?, masc, hombres?, varon(?:es)?, home(?:m|ns),
  uom(?:o|ini), maschi[a-z]*, mannen, erkek, mezczy[a-z]+, m, h, ♂
`;
const HEALTHY_WORDS = `
  normal[ei]?, desirable, optim(?:al|um|o)e?, sufficien(?:t|cy|te|za), adequate, acceptable, recommended, low risk,
  non\\W*diabetics?, negati[vf][eoa]?, wunschenswert, souhaitable, deseable, desejavel, otimo, desiderabile, ottimale,
  suficien[a-z]+, immune
`;
const UNHEALTHY_WORDS = `
  borderline, (?:very )?high, low(?! risk), (?:near|above) optimal, moderate, elevated, increased, undesirable,
  defici[a-z]+, insuf+i[cs][a-z]+, toxic[a-z]*, intoxication, (?<!non\\W*)(?:pre-?)?diabet[a-z]+, impaired,
  positi[vf][eoa]?, equivocal, non\\W*immune, critical, grenzwertig, erhoht, hoch, mangel, limite, eleve, carenc[a-z]+, carenza,
  limitrofe, alto, bajo, baixo, basso, elevado, elevato, moderado
`;
const CIRCUMSTANCE_WORDS = `
  (?:non\\W*)?(?:fasting|smokers?), (?:com|sem) jejum,
  phase, fase, risk, risiko, risque, riesgo, risco, rischio, stage, goal, target, therapeutic, zielwert, objectif,
  meta, average, (?:good|fair|poor) control, morning, evening
`;
const FILLERS = `
  [0-9]+ ${TIME_SPAN}, [0-9]+(?:st|nd|rd|th|er|e)?, first, second, third, very, muy, muito, at, or, and, to, for, over, under,
  range, levels?
`;

const FEMALE = containing(FEMALE_WORDS);
const MALE = containing(MALE_WORDS);
const HEALTHY = containing(HEALTHY_WORDS);
const UNHEALTHY = containing(UNHEALTHY_WORDS);
const ANY_QUALIFIER = new RegExp(
  `[^a-z0-9]*${anyOf([FEMALE_WORDS, MALE_WORDS, HEALTHY_WORDS, UNHEALTHY_WORDS, LIFE_WORDS, CIRCUMSTANCE_WORDS, FILLERS].map((list) => list.trim()).join(', '))}(?![a-z0-9])[^a-z0-9]*`,
  'gy',
);

export function sexOf(key: string): Sex | null {
  const isFemale = FEMALE.test(key);
  if (isFemale === MALE.test(key)) return null;
  return isFemale ? 'female' : 'male';
}

/** Whether a tier's label, such as "Desirable" or "Borderline high", names the range to be in. */
export function tierOf(key: string): 'healthy' | 'unhealthy' | null {
  if (UNHEALTHY.test(key)) return 'unhealthy';
  return HEALTHY.test(key) ? 'healthy' : null;
}

/** Whether a text only says whom or what a range is for: "Adult males", "Very high risk". */
export const isQualifier = memoizeByText(
  (key: string): boolean => key !== '' && key.replace(ANY_QUALIFIER, '') === '',
);
