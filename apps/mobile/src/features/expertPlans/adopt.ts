import { sharedIngredients } from '@steadwell/catalogue/medicines';
import { adoptTemplate, type Template } from '@steadwell/domain/content';
import { currentMedicines } from '@steadwell/domain/plan';
import type { CalendarDate } from '@steadwell/domain/records';
import { isSameValue } from '@steadwell/domain/sync';
import { router } from 'expo-router';

import { confirm, showToast } from '@/components';
import { AppError } from '@/core/errors';
import { formatList } from '@/core/format';
import { fetchContent } from '@/services/api/contentApi';
import { currentPlan, savePlanRecords, writeContext } from '@/state/plan';
import { queryClient } from '@/state/queryClient';
import { loadRecords } from '@/state/records';
import { askForReminderPermission } from '@/state/reminders';

/** A plan may have been withdrawn for a wrong dose, so only the server can say that it still stands. */
async function checkStillPublished(template: Template): Promise<void> {
  const latest = (await fetchContent('templates')).find(({ id }) => id === template.id);
  if (latest && isSameValue(latest.items, template.items)) return;
  await queryClient.invalidateQueries({ queryKey: ['templates'] });
  throw new AppError(
    latest ? 'This plan has just been changed. Read it again.' : 'This plan is no longer published.',
  );
}

async function mayDouble({ id, items }: Template): Promise<boolean> {
  const isFollowed = (await loadRecords('goals')).some(
    (goal) => goal.templateId === id && goal.status === 'active',
  );
  if (isFollowed) {
    const message = 'Adopting it again puts each of its items in your plan twice.';
    return confirm({ title: 'You already follow this plan', message, confirmLabel: 'Adopt again' });
  }
  const twins = currentMedicines(currentPlan(), writeContext())
    .map(({ item }) => item.title)
    .filter((taken) =>
      items.some(({ type, title }) => type === 'medication' && sharedIngredients(title, taken).length > 0),
    );
  if (twins.length === 0) return true;
  const message = `It has a medicine with the same ingredient as ${formatList(twins)}. With both you may take it twice.`;
  return confirm({ title: 'You already take part of this plan', message, confirmLabel: 'Adopt anyway' });
}

export async function adopt(template: Template, firstDay: CalendarDate, trendKey?: string): Promise<void> {
  await checkStillPublished(template);
  if (!(await mayDouble(template))) return;
  const { goal, items, revisions } = adoptTemplate(template, writeContext(), trendKey, firstDay);
  await savePlanRecords({ goals: [goal], items, revisions });
  if (items.some(({ reminderOn }) => reminderOn)) void askForReminderPermission();
  showToast('Plan adopted. Open an item to change it.');
  router.replace(`/goal/${goal.id}`);
}
