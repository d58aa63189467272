import { matchBiomarker, namesNear } from '@steadwell/catalogue/biomarkers';
import { greatest, sort } from 'd3-array';

import { textOf } from '../tokens/token';
import { byShape, type Fold, scorerOf } from './spellings';
import { type Judge, proposals } from './verdict';

// Scores are natural logarithms of chances.

/** What a name that the catalogue lacks must make up, for each letter: one wrong letter makes PCT of HCT. */
const HANDICAP_A_LETTER = 1.5;
/** In clear print it stays under the cost of a letter that the network did not see, so that none is made up. */
const MOST_HANDICAP = { clear: 7, poor: 14 };
const CLEAR_LEAD = 2.5;
/** In a name this short, a letter that the network did not prefer is a guess. */
const ABBREVIATION_LETTERS = 5;

const byLetter: Fold = (text) => byShape(text).replace(/[-.,:]/g, '');

/** Scores the catalogue's names against the letters that the network weighed. */
export const judgeName: Judge = (views, { tokens, result }, spot) => {
  const scoreOf = scorerOf(views, byLetter);
  const letters = (text: string): number => scoreOf(spot.before + text + spot.after);
  const proposed = proposals(views, spot, true).map((text) =>
    text.replace(/(?<=\S)(?=\()|(?<=\p{Ll}[.,])(?=\p{L})/gu, ' '),
  );
  const seen = sort([...proposed, textOf(tokens)], (text) => -letters(text));
  const [plain = ''] = seen;
  const { length } = byLetter(plain);
  const handicap = Math.min(
    HANDICAP_A_LETTER * length,
    MOST_HANDICAP[letters(plain) > -1 ? 'clear' : 'poor'],
  );
  const names = [...seen, ...namesNear(plain), ...namesNear(textOf(tokens))].map((text) => {
    const match = matchBiomarker({
      name: text,
      unit: result?.unit ?? '',
      section: result?.printed.parsed.specimen,
    });
    const share = !match
      ? 1
      : (match.certainty === 'close' ? 0.5 : 0) + (match.unitFits ? 0 : 0.3) + (match.doubt ? 0.1 : 0);
    const score = letters(text);
    return { text, score, test: match?.entry, merit: score - share * handicap };
  });

  const best = greatest(names, ({ merit }) => merit);
  if (!best) return null;
  const isContested = names.some(
    ({ test, merit }) => test && test !== best.test && merit > best.merit - CLEAR_LEAD,
  );
  const isGuessed = length <= ABBREVIATION_LETTERS && letters(plain) - best.score > 1;
  const confidence = best.test ? 0.99 : Math.min(0.99, Math.exp(best.score / Math.sqrt(length)));
  return {
    text: best.text,
    confidence: Math.max(0.3, confidence),
    isInferred: best.test !== undefined && (isContested || isGuessed),
  };
};
