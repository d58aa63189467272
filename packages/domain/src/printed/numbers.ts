export type DecimalMark = '.' | ',';

/** `1,250` and `1.250`: a thousand and more, or one and a quarter. */
const AMBIGUOUS = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;

/** Groups of two are Indian: 1,50,000. */
const WELL_FORMED: Readonly<Record<DecimalMark, RegExp>> = {
  '.': /^[-+]? ?(?:\d*|[1-9]\d{0,2}(?:[,' ]\d{2,3})*[,' ]\d{3})(?:\.\d+)?$/,
  ',': /^[-+]? ?(?:\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,\d+)?$/,
};

export function otherMark(mark: DecimalMark): DecimalMark {
  return mark === '.' ? ',' : '.';
}

export function isFigure(figure: string): boolean {
  return /\d/.test(figure) && (WELL_FORMED['.'].test(figure) || WELL_FORMED[','].test(figure));
}

export function isAmbiguous(figure: string): boolean {
  return AMBIGUOUS.test(figure);
}

/** The decimal mark that a figure gives away by itself, as `0,82` and `1.250.000` do. */
function evidentMark(figure: string): DecimalMark | null {
  const fitsPoint = WELL_FORMED['.'].test(figure);
  if (fitsPoint === WELL_FORMED[','].test(figure)) return null;
  return fitsPoint ? '.' : ',';
}

/** The decimal mark that most of some figures show, or null if they don't tell. */
export function decimalMarkOf(figures: readonly string[]): DecimalMark | null {
  const marks = figures.map(evidentMark);
  const lead = marks.filter((mark) => mark === '.').length - marks.filter((mark) => mark === ',').length;
  if (lead === 0) return null;
  return lead > 0 ? '.' : ',';
}

/** A figure's value. `usualMark` decides only where the figure itself can't. */
export function parseFigure(figure: string, usualMark: DecimalMark): number {
  const mark = evidentMark(figure) ?? usualMark;
  return Number(figure.replace(mark === '.' ? /[,' ]/g : /[.' ]/g, '').replace(',', '.'));
}

export function possibleValues(figure: string): number[] {
  return isAmbiguous(figure)
    ? [parseFigure(figure, '.'), parseFigure(figure, ',')]
    : [parseFigure(figure, '.')];
}

/** Whether two figures can be a lower and an upper limit. */
export function isRising(low: string, high: string): boolean {
  return Math.min(...possibleValues(low)) <= Math.max(...possibleValues(high));
}

export function decimalsOf(figure: string, usualMark: DecimalMark): number {
  return figure.split(evidentMark(figure) ?? usualMark)[1]?.length ?? 0;
}
