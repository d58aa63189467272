import { z } from 'zod';

const displaySchema = z.object({
  weightUnit: z.enum(['kg', 'lb', 'st']),
  heightUnit: z.enum(['cm', 'ft']),
  temperatureUnit: z.enum(['°C', '°F']),
  glucoseUnit: z.enum(['mmol/L', 'mg/dL']),
  /** The unit that a lab trend opens in: that of its latest report, or one system for all. */
  labUnits: z.enum(['printed', 'si', 'conventional']),
  clock: z.enum(['24h', '12h']),
  dateOrder: z.enum(['dmy', 'mdy', 'ymd']),
  decimalMark: z.enum(['.', ',']),
  /** Monday is 1 and Sunday is 7. */
  firstWeekday: z.literal([1, 6, 7]),
  paper: z.enum(['A4', 'Letter']),
});

/** How one person writes amounts, times and dates. No stored value depends on it. */
export type Display = Readonly<z.infer<typeof displaySchema>>;

/** What the person chose. A setting that is absent follows the device. */
export type DisplayChoices = { readonly [Setting in keyof Display]?: Display[Setting] | null };

type Shape = typeof displaySchema.shape;
type ChoiceFields = { [Setting in keyof Shape]: z.ZodOptional<z.ZodNullable<Shape[Setting]>> };

/** One field for each setting, so that two devices can change different ones. */
export const displayChoiceFields = Object.fromEntries(
  Object.entries(displaySchema.shape).map(([setting, schema]) => [setting, schema.nullish()]),
) as ChoiceFields;

export const DEFAULT_DISPLAY: Display = {
  weightUnit: 'kg',
  heightUnit: 'cm',
  temperatureUnit: '°C',
  glucoseUnit: 'mmol/L',
  labUnits: 'printed',
  clock: '24h',
  dateOrder: 'dmy',
  decimalMark: '.',
  firstWeekday: 1,
  paper: 'A4',
};

export function withChoices(device: Display, choices: DisplayChoices): Display {
  const settings = displaySchema.keyof().options;
  return Object.fromEntries(settings.map((name) => [name, choices[name] ?? device[name]])) as Display;
}

let current = DEFAULT_DISPLAY;

/**
 * The settings that every formatter and parser follows. Like a locale they belong to the process: the app
 * serves one person and sets them, and the server keeps the defaults.
 */
export function display(): Display {
  return current;
}

export function setDisplay(settings: DisplayChoices): void {
  current = withChoices(DEFAULT_DISPLAY, settings);
}

const PAPER_POINTS = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } } as const;

export function paperPoints(): { width: number; height: number } {
  return PAPER_POINTS[current.paper];
}
