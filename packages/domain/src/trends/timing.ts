import type { Biomarker } from '../labs';
import { foldText, formatWallTime, memoizeByText } from '../text';

const CLOCK_TIME = /\b(\d{1,2})(?:[:.](\d\d))? ?([ap])\.?m\b|\b(\d{1,2})(?::|h)(\d\d)\b|\b(\d{1,2}) uhr/;
const ELAPSED = /\b(\d{1,3}) ?min|\b([1-5]) ?(?:h|hrs?|hours?|std)\b/;
const WALL_TIME = /^\d\d:\d\d$/;

const IN_WORDS: readonly (readonly [RegExp, string])[] = [
  [/\b(non|not)[- ]?fasting|\brandom\b|nicht nuchtern/, 'random'],
  [/\bfasting|nuchtern|a jeun|ayunas|jejum|digiuno/, 'fasting'],
  [/post?[- ]?prandial|after (a )?meal|\bpp$/, 'after a meal'],
  [/\bmorning|morgens|\bmatin\b|\ba\.?m\.?\)?$/, 'morning'],
  [/\bafternoon|\bevening|abends|\bsoir\b|\bp\.?m\.?\)?$/, 'later in the day'],
];

function clockTimeIn(text: string): string | null {
  const [, hour12, minute12, half, hour24, minute24, wholeHour] = CLOCK_TIME.exec(text) ?? [];
  const hour = half ? (Number(hour12) % 12) + (half === 'p' ? 12 : 0) : Number(hour24 ?? wholeHour);
  const minute = minute12 ?? minute24 ?? '00';
  return hour < 24 && minute < '60' ? `${String(hour).padStart(2, '0')}:${minute}` : null;
}

const timingIn = memoizeByText((printed): string | null => {
  const text = foldText(printed);
  const inWords = IN_WORDS.find(([words]) => words.test(text))?.[1] ?? null;
  if (inWords === 'fasting') return inWords;
  const [elapsed, minutes, hours] = ELAPSED.exec(text) ?? [];
  return clockTimeIn(text) ?? (elapsed ? `at ${minutes ?? Number(hours) * 60} min` : inWords);
});

/** When a row's sample was taken, in one spelling: `fasting`, `16:00`, `at 30 min`, `morning`. */
export function timingOf({ timing, printedName, name }: Biomarker): string | null {
  return timing ? (timingIn(timing) ?? foldText(timing)) : (timingIn(printedName) ?? timingIn(name));
}

/** Samples of different days are compared where this agrees: 08:05 with 08:30, but not with 16:00. */
export function timingKind(timing: string | null): string | null {
  if (timing === null || !WALL_TIME.test(timing)) return timing;
  return timing >= '04:00' && timing < '12:00' ? 'morning' : 'later in the day';
}

export function timingLabel(timing: string): string {
  return WALL_TIME.test(timing) ? formatWallTime(timing) : timing.charAt(0).toUpperCase() + timing.slice(1);
}
