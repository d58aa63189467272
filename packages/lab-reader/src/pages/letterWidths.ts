/** Where the baseline lies in a word's box, from its top. */
export const ASCENT_EMS = 0.8;

const USUAL_EMS = 0.55;

const WIDTH_CLASSES: readonly (readonly [letters: string, ems: number])[] = [
  ["ijl'|ıíìîï", 0.24],
  [' .,:;!/\\[]ftI', 0.28],
  ['r()-{}"*°²³', 0.34],
  ['cksvxyzJ', 0.5],
  ['FLTZ+<=>', 0.6],
  ['ABEKPSVXY&', 0.67],
  ['CDGHNOQRUw', 0.74],
  ['mM%', 0.85],
  ['W@—', 0.96],
];

const WIDTHS_EMS = new Map(
  WIDTH_CLASSES.flatMap(([letters, ems]) => Array.from(letters, (letter) => [letter, ems] as const)),
);

/** How wide a text is in a typical proportional typeface. Faces differ in scale far more than in proportion. */
export function emsOf(text: string): number {
  let ems = 0;
  for (const letter of text) ems += WIDTHS_EMS.get(letter) ?? USUAL_EMS;
  return ems;
}
