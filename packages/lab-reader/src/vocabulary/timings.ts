import { containing } from './phrases';

const FASTING = containing(`
  (?<!non\\W?)fasting, fbs, fbg, fpg, basal[e]?, nuchtern, a jeun, ayunas, jejum, digiuno, nuchter, aclik, t0
`);
const AFTER_MEAL = containing('post\\W*prandial[e]?, ppbs, ppbg, pp, post\\W*(?:meal|lunch), tokluk');
const MINUTES = /(?<![\d.,:])(\d{1,3}) ?(?:min[a-z]*|mn|dk|')(?![a-z])|(?<![a-z])t(\d{2,3})(?!\d)/;
const HOURS =
  /(?<![\d.,:])(\d(?:[.,]5)?)(?:st|nd|rd|th)?[ .-]*(?:h|hrs?|hours?|heures?|horas?|or[ae]|std|saat)(?![a-z\d])/;

/** "08:00", "8h30", "4 pm". */
export const CLOCK_TIME =
  /(?<![\w.,:])([01]?\d|2[0-3])(?:[:h]([0-5]\d)(?: ?([ap])\.?m\b\.?)?| ?([ap])\.?m\b\.?)/i;

function clockTimeIn(key: string): string | null {
  const [, hour, minute = '00', half, halfAlone] = CLOCK_TIME.exec(key) ?? [];
  if (hour === undefined) return null;
  const meridiem = half ?? halfAlone;
  const hours = meridiem ? (Number(hour) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hour);
  return `${`${hours}`.padStart(2, '0')}:${minute}`;
}

function durationIn(key: string): string | null {
  const hours = HOURS.exec(key)?.[1]?.replace(',', '.');
  const minutes = hours ? 60 * Number(hours) : Number(MINUTES.exec(key)?.slice(1).find(Boolean));
  if (Number.isNaN(minutes)) return null;
  if (minutes === 0) return 'fasting';
  return minutes % 60 === 0 ? `${minutes / 60} h` : `${minutes} min`;
}

/** When a name says that its sample was taken, in one spelling for every language. */
export function timingOf(key: string): string | null {
  if (FASTING.test(key)) return 'fasting';
  return clockTimeIn(key) ?? durationIn(key) ?? (AFTER_MEAL.test(key) ? 'after a meal' : null);
}
