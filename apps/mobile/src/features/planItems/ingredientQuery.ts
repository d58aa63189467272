import { sharedIngredients } from '@steadwell/catalogue/medicines';
import { isMedicine, medicineLabel, standingOf } from '@steadwell/domain/plan';
import type { ItemDraft } from '@steadwell/domain/records';
import { foldText } from '@steadwell/domain/text';

import { formatList } from '@/core/format';
import { currentPlan, writeContext } from '@/state/plan';

export type Query = { title: string; message: string } | null;

/** What to ask before a medicine joins a plan that has its ingredient already. */
export function ingredientQuery({ type, title }: ItemDraft, ownId: string | undefined): Query {
  if (type !== 'medication') return null;
  const clock = writeContext();
  const twins = currentPlan()
    .filter((course) => isMedicine(course) && course.item.id !== ownId)
    .filter((course) => ['running', 'upcoming', 'paused'].includes(standingOf(course, clock)))
    .map((course) => ({ course, shared: sharedIngredients(title, course.item.title) }))
    .filter(({ course, shared }) => shared.length > 0 || foldText(course.item.title) === foldText(title));
  if (twins.length === 0) return null;
  const names = [...new Set(twins.flatMap(({ shared }) => shared))];
  return {
    title: `Your plan already has ${formatList(names) || title}`,
    message: `${twins.map(({ course }) => medicineLabel(course, clock)).join('\n')}\n\nHaving both could lead to a double dose. To change a dose or add a time, edit the one that you have.`,
  };
}
