import type { ItemDraft } from '../../src/records';

/** A linear congruential generator: a history must cost far less than fast-check's bookkeeping does. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed ^ (seed >>> 7), 0x9e3779b1);
  }

  below(limit: number) {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((this.state / 2 ** 32) * limit);
  }

  chance(percent: number) {
    return this.below(100) < percent;
  }

  pick<Value>(values: readonly Value[]) {
    return values[this.below(values.length)]!;
  }

  distinct(count: number, limit: number) {
    const chosen = new Set<number>();
    while (chosen.size < count) chosen.add(this.below(limit));
    return [...chosen].sort((a, b) => a - b);
  }
}

/** Half-hour offsets, clock changes in both directions and at midnight, and both sides of the date line. */
export const ZONES = [
  'Europe/Berlin',
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kolkata',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const atHour = (hour: number, minutes: string) => `${String(hour % 24).padStart(2, '0')}:${minutes}`;

/** Evenly spaced or not, and at least two hours apart. */
export function anyTimes(random: Random, count: number) {
  const [first, minutes] = [random.below(24), random.pick(['00', '30'])];
  const hours = random.chance(40)
    ? Array.from({ length: count }, (_, index) => (index * 24) / count)
    : random.distinct(count, 12).map((pair) => pair * 2);
  return hours.map((hour) => atHour(first + hour, minutes)).sort();
}

/** Each amount is new, so that a dose shows who entered it. */
export function anyDosage(
  random: Random,
  { times, weekdays }: Pick<ItemDraft, 'times' | 'weekdays'>,
  serial: number,
) {
  const dose = (part: number) => `${serial * 10 + part} mg`;
  const plain = { details: dose(0), amounts: null, taper: null };
  return random.pick<Pick<ItemDraft, 'details' | 'amounts' | 'taper'>>([
    plain,
    plain,
    { ...plain, amounts: [{ time: random.pick(times), dose: dose(1) }] },
    { ...plain, amounts: [{ weekday: random.pick(weekdays ?? [1, 2, 3, 4, 5, 6, 7]), dose: dose(1) }] },
    { ...plain, taper: [1, 2, 3].map((part) => ({ dose: dose(part), days: 1 + random.below(3) })) },
  ]);
}

export function anyRhythm(random: Random) {
  const few = () => 1 + random.below(3);
  const rhythm = random.pick<Partial<ItemDraft>>([
    {},
    {},
    {},
    { scheduleKind: 'weekdays', weekdays: random.distinct(few(), 7).map((day) => day + 1) },
    { scheduleKind: 'interval', intervalDays: 1 + few() },
    { cycle: { daysOn: 1 + few(), daysOff: few() } },
  ]);
  const times = anyTimes(random, random.pick([1, 1, 2, 2, 3, 4]));
  return {
    scheduleKind: 'daily' as const,
    weekdays: null,
    intervalDays: null,
    cycle: null,
    times,
    ...rhythm,
  };
}
