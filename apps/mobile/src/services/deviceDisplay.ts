import type { Display } from '@steadwell/domain/text';
import { getCalendars, getLocales } from 'expo-localization';

// No system says how glucose is measured or which paper is in the printer, and a browser says little else.
const POUND_REGIONS = 'US LR';
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE';
const SUNDAY_REGIONS = 'BR CA CO HK ID IL IN JP KR MX PE PH PK PR SA SG TH TW US VE ZA';
const MILLIGRAM_REGIONS =
  'AE AR AT BE BR CL CO CY DE EC EG ES FR GR ID IL IN IR IT JO JP KR LB LU MX PE PH PK PL PR PT RO SA TH TR TW US VE';

/** The system counts weekdays from Sunday. */
const WEEK_STARTS: Readonly<Record<number, Display['firstWeekday']>> = { 1: 7, 2: 1, 7: 6 };

/** Every part of it prints differently: 13:00 on the 25th of the 11th, 2044. */
const SAMPLE_MOMENT = Date.UTC(2044, 10, 25, 13);

function sample(locale: string, parts: Intl.DateTimeFormatOptions): string {
  const options = { ...parts, timeZone: 'UTC', calendar: 'gregory', numberingSystem: 'latn' };
  return new Intl.DateTimeFormat(locale, options).format(SAMPLE_MOMENT);
}

function dateOrderOf(locale: string): Display['dateOrder'] {
  const [first] = sample(locale, { year: 'numeric', month: 'numeric', day: 'numeric' }).match(/\d+/) ?? [];
  if (first === '2044') return 'ymd';
  return first === '11' ? 'mdy' : 'dmy';
}

/** What the device's own settings, or else its region, suggest. */
export function deviceDisplay(): Display {
  const [{ languageTag, regionCode, decimalSeparator, measurementSystem, temperatureUnit }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  // A browser on Linux can report `en-US@posix`, which Intl refuses.
  const locale = languageTag.replace(/@.*/, '');
  const isIn = (regions: string): boolean => regions.split(' ').includes(regionCode ?? '');
  const usesPounds = measurementSystem ? measurementSystem === 'us' : isIn(POUND_REGIONS);
  return {
    weightUnit: usesPounds ? 'lb' : 'kg',
    heightUnit: usesPounds ? 'ft' : 'cm',
    temperatureUnit: temperatureUnit === 'fahrenheit' ? '°F' : '°C',
    glucoseUnit: isIn(MILLIGRAM_REGIONS) ? 'mg/dL' : 'mmol/L',
    labUnits: 'printed',
    clock: (uses24hourClock ?? sample(locale, { hour: 'numeric' }).includes('13')) ? '24h' : '12h',
    dateOrder: dateOrderOf(locale),
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    firstWeekday: WEEK_STARTS[firstWeekday ?? 0] ?? (isIn(SUNDAY_REGIONS) ? 7 : 1),
    paper: isIn(LETTER_REGIONS) ? 'Letter' : 'A4',
  };
}
