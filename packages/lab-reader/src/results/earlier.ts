import { isPlausible } from '@steadwell/catalogue/biomarkers';
import { type DateOrder, parseDate, parseFigure } from '@steadwell/domain/printed';

import { SURE_CONFIDENCE } from '../pages/page';
import type { EarlierValue } from '../report';
import type { Result } from './interpret';

/** The earlier results beside a result that have a date, which is printed next to each or heads its column. */
export function earlierValuesOf(result: Result, order: DateOrder | null): EarlierValue[] {
  const { printed, match, unit, decimalMark, sampleDate } = result;
  return printed.earlier.flatMap(({ token, date: ownDate }): EarlierValue[] => {
    const date = ownDate ? parseDate(ownDate.key, order) : printed.parsed.guide.columnAt(token)?.day;
    const [figure] = token.figures;
    if (!date || date === sampleDate || figure === undefined || token.kind === 'range') return [];
    const value = parseFigure(figure, decimalMark);
    const needsCheck =
      token.confidence < SURE_CONFIDENCE ||
      date > (sampleDate ?? date) ||
      (match !== null && !isPlausible(match.entry, value, unit));
    return [{ date, value, comparator: token.comparator, needsCheck }];
  });
}
