import { foldText, memoizeByText } from '@steadwell/domain/text';

import type { Specimen } from './entry';
import { OTHER_SPECIMEN_WORDS, wordsIn } from './names/vocabulary';

function anyWordStarting(beginnings: string): RegExp {
  return new RegExp(`\\b(?:${wordsIn(beginnings).join('|')})`);
}

const URINE = anyWordStarting(
  String.raw`urin orina uroanal urianal harn(?!stoff|sa) idrar ecbu eas\b ua\b msu\b sedimento?\b`,
);
const STOOL = anyWordStarting(String.raw`stool fa?ecal fa?eces stuhl selles heces fezes feci\b copro gaita`);
const OTHER = anyWordStarting(OTHER_SPECIMEN_WORDS);
const SERUM = anyWordStarting(
  String.raw`serum plasma suero soro\b siero\b edta whole.blood blood.(?:and|&) blood,`,
);
const BLOOD = anyWordStarting(String.raw`
  blood blut sang h?a?emato hamato h?a?emogra emocromo cbc fbc fbe nfs differential leu[ck]ogra eritrogra
  chemistry klinische bio[ck]h?[ei]m bioquim biyokim lipid liver hepat leber kidney renal niere thyro tiro schilddr metabol
  ele[ck]trol ionogra hormon ormon endo[ck]rin vitamin iron coagul gerinnung serolog im+unolog diabet`);

/** The specimen that a heading or a "Specimen:" line announces, or null if it names none, or two. */
export const specimenOf = memoizeByText((heading: string): Specimen | null => {
  const text = foldText(heading);
  if (heading === 'other' || OTHER.test(text)) return 'other';
  if (STOOL.test(text)) return 'stool';
  if (URINE.test(text)) return SERUM.test(text) ? null : 'urine';
  return SERUM.test(text) || BLOOD.test(text) ? 'blood' : null;
});
