import { type Action, isMedicine, needsEntry } from '../plan';
import type { PlanItem } from '../records';
import { formatList, formatNumber, formatWallTime } from '../text';
import { type Alert, mentionOf, SNOOZE_MINUTES } from './alert';

/** Android shows about this much, and a shared alert must have room to name every action. */
const MAX_DETAIL_CHARS = 80;

type Heading = Pick<Alert, 'id' | 'kind' | 'fireAt' | 'daily'>;

function detailOf({ dose }: Action): string {
  const letters = [...(dose ?? '').replace(/\s+/g, ' ')];
  return letters.length > MAX_DETAIL_CHARS
    ? `${letters.slice(0, MAX_DETAIL_CHARS).join('').replace(/\S*$/, '')}…`
    : letters.join('');
}

function titleOf(kind: Alert['kind'], actions: readonly Action[], hideNames: boolean): string {
  const areMedicines = actions.every(isMedicine);
  if (hideNames) {
    if (kind === 'followUp') return 'Have you taken your medicine?';
    return areMedicines ? 'Time for your medicine' : 'Something in your plan is due';
  }
  const names = formatList([...new Set(actions.map(({ item }) => item.title))]);
  return kind === 'followUp' ? `Have you taken ${names}?` : names;
}

function bodyOf(actions: readonly Action[], timeOnly: boolean): string {
  const times = [...new Set(actions.map(({ time }) => formatWallTime(time)))];
  const due = `Due at ${formatList(times)}`;
  if (timeOnly) return due;
  if (actions.length === 1) return [...actions.map(detailOf), due].filter(Boolean).join(' · ');
  const lines = actions.map((action) =>
    [action.item.title, detailOf(action), times.length > 1 && formatWallTime(action.time)]
      .filter(Boolean)
      .join(' · '),
  );
  return [due, ...lines].join('\n');
}

/** A measurement needs its value, so beside one the button says how much it ticks. */
function doneLabel(tickable: readonly Action[], isEverything: boolean): string {
  const count = tickable.length;
  const areMedicines = tickable.every(isMedicine);
  if (!isEverything) {
    if (!areMedicines) return 'The rest is done';
    return count === 1 ? 'Medicine taken' : `${count} medicines taken`;
  }
  if (count === 1) return areMedicines ? 'Taken' : 'Done';
  return `${count === 2 ? 'Both' : `All ${count}`} ${areMedicines ? 'taken' : 'done'}`;
}

function skipLabel(count: number): string {
  if (count === 1) return 'Skip';
  return count === 2 ? 'Skip both' : `Skip all ${count}`;
}

/** Android has room for three. */
function buttonsOf(actions: readonly Action[]): Alert['buttons'] {
  const tickable = actions.filter(({ item }) => !needsEntry(item));
  const isAmountNext = actions.find(({ item }) => needsEntry(item))?.item.type === 'medication';
  const isEverything = tickable.length === actions.length;
  const done = {
    id: 'done',
    label: isAmountNext ? 'The rest is done' : doneLabel(tickable, isEverything),
  } as const;
  const log = { id: 'log', label: isAmountNext ? 'Enter amount' : 'Log reading' } as const;
  const skip = { id: 'skip', label: skipLabel(actions.length) } as const;
  const snooze = { id: 'snooze', label: `Snooze ${SNOOZE_MINUTES} min` } as const;
  if (isEverything) return [done, skip, snooze];
  return tickable.length === 0 ? [log, skip, snooze] : [done, log, snooze];
}

export function actionAlert(
  { id, kind, fireAt, daily }: Heading,
  actions: readonly Action[],
  hideNames: boolean,
): Alert {
  return {
    id,
    kind,
    fireAt,
    title: titleOf(kind, actions, hideNames),
    // A repeat can outlast a change of the amount that was made on another device.
    body: bodyOf(actions, hideNames || daily !== undefined),
    discreet: { title: titleOf(kind, actions, true), body: bodyOf(actions, true) },
    actions: actions.map(mentionOf),
    buttons: buttonsOf(actions),
    vital: actions.some(isMedicine),
    ...(daily && { daily }),
  };
}

function notice(kind: Alert['kind'], at: Date, title: string, body: string): Alert {
  return { id: kind, kind, fireAt: at.toISOString(), title, body, actions: [], buttons: [] };
}

/** A medicine taken as needed has an amount left, but no day on which it runs out. */
export function refillAlert(
  item: PlanItem,
  at: Date,
  supply: { daysLeft: number } | { left: number },
  hideNames: boolean,
): Alert {
  const inDays = (days: number): string => (days === 1 ? 'tomorrow' : `in ${days} days`);
  const body =
    'left' in supply
      ? `You have ${formatNumber(supply.left)} left.`
      : `Your supply runs out ${inDays(supply.daysLeft)}.`;
  const discreet = { title: 'Time to refill a medicine', body };
  const title = hideNames ? discreet.title : `Time to refill ${item.title}`;
  return { ...notice('refill', at, title, body), discreet, id: `${item.id}:refill`, planItemId: item.id };
}

export function lastAlert(at: Date): Alert {
  const body =
    'Your phone holds only so many reminders, and they are about to run out. Opening the app sets the next ones.';
  return notice('last', at, 'Open Steadwell to keep your reminders coming', body);
}

export function testAlert(at: Date): Alert {
  const body = 'This is how Steadwell will remind you.';
  return { ...notice('test', at, 'Reminders are working', body), vital: true };
}
