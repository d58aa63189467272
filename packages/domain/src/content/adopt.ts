import { createGoal } from '../goals';
import { addDays, type Clock, dateIn, daysBetween, instantAt, type WriteContext } from '../plan';
import { MISSED_AFTER_MS } from '../plan/timeline/timing';
import type { CalendarDate } from '../records';
import type { Template, TemplateItem } from './template';

export interface DaySpan {
  readonly firstDay: number;
  readonly lastDay: number | null;
}

export function daySpanOf(item: TemplateItem, { items }: Pick<Template, 'items'>): DaySpan {
  const [origin] = items.flatMap(({ startDate }) => startDate ?? []).sort();
  const dayOf = (date?: CalendarDate | null): number | null =>
    origin && date ? daysBetween(origin, date) + 1 : null;
  return {
    firstDay: item.firstDay ?? dayOf(item.startDate) ?? 1,
    lastDay: item.lastDay ?? dayOf(item.endDate),
  };
}

/** The template's items with the dates that they get when its day 1 is `startDate`. */
export function datedItems(
  template: Template,
  startDate: CalendarDate,
): (TemplateItem & { startDate: CalendarDate })[] {
  return template.items.map((item) => {
    const { firstDay, lastDay } = daySpanOf(item, template);
    return {
      ...item,
      startDate: addDays(startDate, firstDay - 1),
      endDate: lastDay === null ? null : addDays(startDate, lastDay - 1),
    };
  });
}

/** The items whose first turn would be over before it was planned, were the plan to start today. */
export function itemsOverToday(template: Template, { now, zone }: Clock): TemplateItem[] {
  const today = dateIn(now, zone);
  const isOver = (time: string): boolean =>
    instantAt(today, time, zone).getTime() + MISSED_AFTER_MS <= now.getTime();
  return datedItems(template, today).filter(
    ({ startDate, times }) => startDate === today && times.some(isOver),
  );
}

/** Today, unless part of day 1 is already over. */
export function likelyFirstDay(template: Template, clock: Clock): CalendarDate {
  return addDays(dateIn(clock.now, clock.zone), itemsOverToday(template, clock).length > 0 ? 1 : 0);
}

/** A goal with its own copies of the items, which no later edit of the template touches. */
export function adoptTemplate(
  template: Template,
  context: WriteContext,
  trendKey?: string,
  startDate: CalendarDate = likelyFirstDay(template, context),
): ReturnType<typeof createGoal> {
  const kind = template.goalKind ?? 'other';
  const goal = {
    title: template.title,
    kind,
    targetMetric: kind === 'weight' ? 'weight' : null,
    startDate,
    templateId: template.id,
    trendKey: trendKey ?? template.trendKeys?.[0],
  };
  return createGoal(goal, datedItems(template, startDate), context);
}
