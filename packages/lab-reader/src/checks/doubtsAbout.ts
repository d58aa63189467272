import type { Calendar } from '@steadwell/domain/printed';

import type { Doubt } from '../doubts';
import type { Result } from '../results/interpret';
import { generalChecks } from './checks';
import { crossCheck } from './crossCheck';
import { ocrChecks } from './ocrChecks';

const isFromPicture = ({ printed }: Result): boolean => printed.parsed.line.page.source === 'ocr';

/** For each result, every reason to mark it. */
export function doubtsAbout(results: readonly Result[], calendar: Calendar): Doubt[][] {
  const { disagreeing, confirmed } = crossCheck(results);
  const general = generalChecks(calendar);
  const ofPictures = [...general, ...ocrChecks(results.filter(isFromPicture), confirmed)];
  return results.map((result) => {
    const failed = (isFromPicture(result) ? ofPictures : general).filter(([, fails]) => fails(result));
    const doubts = [...result.doubts, ...failed.map(([doubt]) => doubt), disagreeing.get(result) ?? []];
    return [...new Set(doubts.flat())];
  });
}
