import type { ItemDraft, Regimen, WallTime } from '@steadwell/domain/records';

export type Repeat = 'once' | 'daily' | 'weekdays' | 'days' | 'months' | 'cycle' | 'asNeeded';

/** The schedule form's fields. Those of other choices keep their text, so trying another choice loses nothing. */
export interface ScheduleValues {
  repeat: Repeat;
  times: WallTime[];
  weekdays: number[];
  intervalDays: string;
  intervalMonths: string;
  cycle: { daysOn: string; daysOff: string };
  reminderOn: boolean;
  reminderMinutesBefore: string;
}

type Routine = Pick<
  Regimen,
  'scheduleKind' | 'times' | 'weekdays' | 'intervalDays' | 'intervalMonths' | 'cycle' | 'asNeeded'
> &
  Pick<ItemDraft, 'reminderOn' | 'reminderMinutesBefore'>;

export const EVERY_MORNING: Routine = {
  scheduleKind: 'daily',
  times: ['08:00'],
  reminderOn: true,
  reminderMinutesBefore: 0,
};

/** Anything but digits becomes NaN, which the item's schema answers with the range it allows. */
export function wholeNumberIn(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

function repeatOf(routine: Routine, isOneOff: boolean): Repeat {
  if (routine.asNeeded) return 'asNeeded';
  if (isOneOff) return 'once';
  if (routine.scheduleKind === 'interval') return routine.intervalMonths ? 'months' : 'days';
  return routine.cycle ? 'cycle' : routine.scheduleKind;
}

export function scheduleValues(routine: Routine, isOneOff: boolean = false): ScheduleValues {
  const { asNeeded, cycle } = routine;
  return {
    repeat: repeatOf(routine, isOneOff),
    times: (asNeeded ? EVERY_MORNING : routine).times,
    weekdays: routine.weekdays?.map((weekday) => weekday || 7) ?? [],
    intervalDays: String(routine.intervalDays ?? ''),
    intervalMonths: String(routine.intervalMonths ?? ''),
    cycle: { daysOn: String(cycle?.daysOn ?? ''), daysOff: String(cycle?.daysOff ?? '') },
    // A medicine that gets a schedule for the first time starts with a reminder, like a new one.
    reminderOn: routine.reminderOn || Boolean(asNeeded),
    reminderMinutesBefore: String(routine.reminderMinutesBefore),
  };
}

/** Reads only the fields of the chosen repeat. */
export function routineOf(values: ScheduleValues): Required<Routine> {
  const { repeat, cycle } = values;
  const asNeeded = repeat === 'asNeeded';
  const reminderOn = values.reminderOn && !asNeeded;
  const plainKind = repeat === 'weekdays' ? repeat : 'daily';
  return {
    scheduleKind: repeat === 'days' || repeat === 'months' ? 'interval' : plainKind,
    times: asNeeded ? [] : values.times,
    weekdays: repeat === 'weekdays' ? values.weekdays : null,
    intervalDays: repeat === 'days' ? wholeNumberIn(values.intervalDays) : null,
    intervalMonths: repeat === 'months' ? wholeNumberIn(values.intervalMonths) : null,
    cycle:
      repeat === 'cycle'
        ? { daysOn: wholeNumberIn(cycle.daysOn), daysOff: wholeNumberIn(cycle.daysOff) }
        : null,
    asNeeded,
    reminderOn,
    reminderMinutesBefore: reminderOn ? wholeNumberIn(values.reminderMinutesBefore || '0') : 0,
  };
}

export function recurs({ repeat }: Pick<ScheduleValues, 'repeat'>): boolean {
  return repeat !== 'once' && repeat !== 'asNeeded';
}
