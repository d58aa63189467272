import { describeDates, lastDays } from '@steadwell/domain/plan';
import { medicineList } from '@steadwell/domain/stats';
import { doseChanges, doseChangeText } from '@steadwell/domain/trends';

import { NO_VALUE } from '@/core/format';
import { html, type Markup } from '@/core/markup';

import { type PrintContext, printedTable, withNote } from './printedPage';

/** Of every goal, the paused ones too. */
export function printedMedicines({ plan, clock }: PrintContext): Markup {
  const rows = medicineList(plan, lastDays(1, clock), clock).map(
    ({ course, dose, steps, schedule, status }) => {
      const change = doseChanges(course, clock).slice(1).at(-1);
      return [
        html`<b>${course.item.title}</b> <span class="caution">${status}</span>`,
        withNote(dose ?? NO_VALUE, steps),
        schedule,
        withNote(describeDates(course.schedule), change && `Last ${doseChangeText(change)}`),
      ];
    },
  );
  return html`<h2>Current medicines</h2>
    ${rows.length > 0 ? printedTable(['Medicine', 'Dose', 'Schedule', 'Dates'], rows) : html`<p>None in the plan.</p>`}`;
}
