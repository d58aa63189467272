import { isUnit } from '@steadwell/catalogue/units';
import { memoizeByText } from '@steadwell/domain/text';

const BODY_UNIT = /^(?:kgs?|lbs?|pounds|st|stones?|mm ?hg|bpm|[°º][cf])$/i;
const IN_BRACKETS = /^(.+?) ?[([]([^()[\]]+)[)\]]$/;
const LAST_WORD = /^(.+?)(?:,? in |, ?|[ _])([^ _]+)$/;

/** Many a word of a name is a unit too, as "ratio" and "index" are. */
function isPlainlyUnit(text: string): boolean {
  return BODY_UNIT.test(text) || (/[/%]|^(?:fl|pg)$/i.test(text) && isUnit(text));
}

/** "Glucose (mg/dL)", "HbA1c %" or "weight_kg". */
export const nameAndUnit = memoizeByText((heading): { name: string; unit: string } => {
  const [, before = '', inside = ''] = IN_BRACKETS.exec(heading) ?? [];
  // A unit that we don't know is still no part of the name, and gets asked about.
  if (isPlainlyUnit(inside) || /^\S+\/\w?l$|^s(?:ec)?$/i.test(inside)) return { name: before, unit: inside };
  const [, name = '', unit = ''] = LAST_WORD.exec(heading.replace(/_([a-zµ]+)_([dm]?l)$/i, ' $1/$2')) ?? [];
  return isPlainlyUnit(unit) ? { name, unit } : { name: heading, unit: '' };
});
