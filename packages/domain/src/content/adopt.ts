import { createGoal } from '../goals';
import { addDays, dateIn, daysBetween, type WriteContext } from '../plan';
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

/** The template's items with the dates that they get when it is adopted on `today`. */
export function datedItems(
  template: Template,
  today: CalendarDate,
): (TemplateItem & { startDate: CalendarDate })[] {
  return template.items.map((item) => {
    const { firstDay, lastDay } = daySpanOf(item, template);
    return {
      ...item,
      startDate: addDays(today, firstDay - 1),
      endDate: lastDay === null ? null : addDays(today, lastDay - 1),
    };
  });
}

/** A goal with its own copies of the items, which no later edit of the template touches. */
export function adoptTemplate(
  template: Template,
  context: WriteContext,
  trendKey?: string,
): ReturnType<typeof createGoal> {
  const today = dateIn(context.now, context.zone);
  const kind = template.goalKind ?? 'other';
  const goal = {
    title: template.title,
    kind,
    targetMetric: kind === 'weight' ? 'weight' : null,
    startDate: today,
    templateId: template.id,
    trendKey: trendKey ?? template.trendKeys?.[0],
  };
  return createGoal(goal, datedItems(template, today), context);
}
