import { AT_LEAST, AT_MOST, DAYS, LESS_THAN, MONTHS, MORE_THAN, TIME_SPAN, WEEKS, YEARS } from './labels';
import { containing } from './phrases';

type LifeStage = 'notPregnant' | 'pregnant' | 'pastMenopause' | 'cycle';

/** In years, from the first age that belongs up to the first that doesn't. */
type AgeSpan = readonly [from: number, until: number];

const AGE_GROUP_WORDS: readonly (readonly [string, AgeSpan])[] = [
  ['newborns?, neonat[a-z]+, neugeborene, nouveau-nes?', [0, 1 / 12]],
  ['infants?, sauglinge?, nourrissons?, lactantes?', [0, 1]],
  ['child(?:ren)?, pa?ediatric, kinder, enfants?, ninos?, criancas?, bambini', [1, 18]],
  ['adult[a-z]*, erwachsene', [18, Infinity]],
];
const PREGNANCY_WORDS = `
  pregnan(?:t|cy), gestantes?, trimest[a-z]+, trimenon, schwanger[a-z]*, grossesse, enceinte, embaraz[a-z]+, gravid[a-z]+
`;
const LIFE_STAGE_WORDS: readonly (readonly [LifeStage, string])[] = [
  ['notPregnant', '(?:no[nt]?|nao|nicht)\\W*(?:pregnant|gestantes?|schwanger[a-z]*|enceinte|embarazadas?)'],
  ['pregnant', PREGNANCY_WORDS],
  [
    'cycle',
    'fol+i[ck][a-z]+, lute(?:al|a|inica)(?:e|phase)?, ovula[a-z]+, mid-?cycle, p(?:re|eri)\\W*menopaus[a-z]+',
  ],
  ['pastMenopause', '(?:post?\\W*)?menopaus[a-z]+'],
];

const AGE_GROUPS = AGE_GROUP_WORDS.map(([words, span]) => [containing(words), span] as const);
const LIFE_STAGES = LIFE_STAGE_WORDS.map(([stage, words]) => [stage, containing(words)] as const);

/** Every word that says at which time of life a range holds. */
export const LIFE_WORDS = [
  ...AGE_GROUP_WORDS.map(([words]) => words),
  ...LIFE_STAGE_WORDS.map(([, words]) => words),
]
  .map((words) => words.trim())
  .join(', ');

const IN_A_YEAR = (
  [
    [YEARS, 1],
    [MONTHS, 12],
    [WEEKS, 52],
    [DAYS, 365],
  ] as const
).map(([words, count]) => [new RegExp(`^${words}$`), count] as const);
const BETWEEN_AGES = new RegExp(
  String.raw`(\d+) ?(${TIME_SPAN})? ?(?:-|to|a|bis|ate) ?(\d+) ?(${TIME_SPAN})(?![a-z])`,
);
const BEYOND_AGE = new RegExp(
  String.raw`(?:([<≤]|${LESS_THAN}|${AT_MOST})|[>≥]|${MORE_THAN}|${AT_LEAST})(=)? ?(\d+) ?(${TIME_SPAN})(?![a-z])`,
);
const ORDINALS = [
  '1, i, first, premier, prim[a-z]+',
  '2, ii, second[eo]?, deuxieme, segundo',
  '3, iii, third, troisieme, ter[cz][a-z]+',
].map((words) => containing(words.replace(/^\d/, '$&[a-z]*')));

function inYears(count: number, unit: string): number {
  return count / (IN_A_YEAR.find(([pattern]) => pattern.test(unit))?.[1] ?? 1);
}

/** The ages that "18-60 years", "> 60 y" or "Children" stands for. */
export function ageSpanOf(key: string): AgeSpan | null {
  const [, low, lowUnit, high, unit] = BETWEEN_AGES.exec(key) ?? [];
  // Beside a pregnancy, weeks are its own.
  if (lifeStageOf(key) === 'pregnant') return null;
  if (unit) return [inYears(Number(low), lowUnit ?? unit), inYears(Number(high) + 1, unit)];
  const [, under, orEqual, count, countUnit] = BEYOND_AGE.exec(key) ?? [];
  if (!countUnit) return AGE_GROUPS.find(([pattern]) => pattern.test(key))?.[1] ?? null;
  if (!under) return [inYears(Number(count), countUnit), Infinity];
  const isIncluded = orEqual !== undefined || !/^(?:<|under|below|unter|less)/.test(under);
  return [0, inYears(Number(count) + Number(isIncluded), countUnit)];
}

export function lifeStageOf(key: string): LifeStage | null {
  return LIFE_STAGES.find(([, pattern]) => pattern.test(key))?.[0] ?? null;
}

export function trimesterOf(key: string): number | null {
  return /trime/.test(key) ? ORDINALS.findIndex((pattern) => pattern.test(key)) + 1 || null : null;
}
