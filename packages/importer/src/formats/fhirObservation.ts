import { isUnit } from '@steadwell/catalogue/units';
import { LOINC, TRANSLATION } from '@steadwell/domain/exports';
import { decimalsIn } from '@steadwell/domain/labs';

import type { Cell, RawValue } from '../source';
import { tidyCell } from '../table/row';
import type { Amount, Concept, Finding, Observation, Quantity } from './fhirResources';

/** The note of our own export: how the value was printed, then what is known of its sample. */
const OUR_NOTE = /^(?:Printed|Entered by the patient) as (\S*)/;

export function wordsOf(concept: Concept | undefined): string {
  const { display, code } = concept?.coding.find((coding) => coding.display) ?? concept?.coding[0] ?? {};
  return String(tidyCell(concept?.text ?? display ?? code ?? ''));
}

function asPrinted(quantity: Quantity | undefined): Amount | undefined {
  return quantity?.extension.find(({ url }) => url === TRANSLATION)?.valueQuantity ?? quantity;
}

/** The unit for people, unless only its UCUM code is one that we know. */
function unitOf({ unit, code }: Amount = {}): string {
  const written = [unit, code].find((each) => each && isUnit(each)) ?? unit ?? code ?? '';
  return /^(?:1|\{.*\})$/.test(written) ? '' : written;
}

function valueOf(finding: Finding): Cell {
  const { valueQuantity, valueInteger, valueString, valueRatio, valueCodeableConcept } = finding;
  if (valueRatio) return `${valueRatio.numerator.value}:${valueRatio.denominator.value}`;
  return tidyCell(
    asPrinted(valueQuantity)?.value ?? valueInteger ?? valueString ?? wordsOf(valueCodeableConcept),
  );
}

/** Of several ranges, nothing says which is this patient's unless one alone is the normal one. */
function rangeOf(
  { referenceRange }: Finding,
  unit: string,
  isOurs: boolean,
): Pick<RawValue, 'low' | 'high' | 'range'> {
  const normal = referenceRange.filter(({ type }) => !type || /normal/i.test(wordsOf(type)));
  const [range, another] = normal.length > 0 ? normal : referenceRange;
  if (!range || another) return {};
  const [low, high] = [asPrinted(range.low), asPrinted(range.high)];
  const other = [low, high].map(unitOf).find((each) => each !== '' && each !== unit);
  if (other === undefined && !(isOurs && (low || high)))
    return { low: low?.value, high: high?.value, range: range.text };
  // The text of our own export is in the standard unit, and gives only the signs.
  const [above, below] = ['>', '<'].map((sign) => (range.text?.includes(sign) ? sign : ''));
  const written =
    low && high
      ? `${above}${low.value} - ${below}${high.value}`
      : `${low ? above || '≥' : below || '≤'}${(low ?? high)?.value}`;
  return other ? { range: `${written} ${other}` } : { low: low?.value, high: high?.value, range: written };
}

/** An Observation's own value, or that of one of its components. */
export function findingIn(
  finding: Finding,
  { note, specimen }: Observation,
): Omit<RawValue, 'place' | 'date'> {
  const loinc = finding.code.coding.find(({ system }) => system === LOINC);
  const [value, unit] = [valueOf(finding), unitOf(asPrinted(finding.valueQuantity))];
  const remark = note[0]?.text ?? '';
  const printed = OUR_NOTE.exec(remark)?.[1];
  const found = {
    name: wordsOf(finding.code),
    loincName: loinc?.display,
    code: loinc?.code,
    value,
    unit,
    comparator: finding.valueQuantity?.comparator,
    flag: finding.interpretation[0]?.coding[0]?.code,
    specimen: specimen?.display,
    ...rangeOf(finding, unit, printed !== undefined),
  };
  if (printed === undefined) return found;
  const remarks = remark.replace(String(value), '').split(', ').slice(1);
  return {
    ...found,
    code: found.code ?? null,
    decimals: decimalsIn(printed),
    fasting: remarks.includes('fasting sample') ? 'yes' : undefined,
    timing: remarks.find((each) => each !== 'fasting sample' && each !== 'on a later report'),
  };
}
