import type { Profile } from '@steadwell/domain/api';
import { DISCLAIMER } from '@steadwell/domain/labs';
import {
  type Clock,
  currentDose,
  currentMedicines,
  dateIn,
  describeDates,
  describeSchedule,
  describeTaper,
  dosePeriods,
  type Plan,
} from '@steadwell/domain/plan';

import { themes } from '@/components';
import { dotted, formatDate, NO_VALUE } from '@/core/format';
import { type Content, html, type Markup } from '@/core/markup';

const { colors } = themes.light;

// Flags are words and shapes as well as colours, so the page reads the same in black and white.
const STYLE: Markup = {
  source: `
@page { size: A4; margin: 14mm 14mm 16mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; } }
* { box-sizing: border-box; }
body { margin: 0; font: 9.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.text}; overflow-wrap: break-word; }
header { padding-bottom: 8pt; border-bottom: 2pt solid ${colors.action}; }
h1 { margin: 0 0 2pt; font-size: 19pt; }
h2 { margin: 14pt 0 5pt; font-size: 12pt; break-after: avoid; }
p { margin: 2pt 0; }
small, th, footer { color: ${colors.textSecondary}; font-size: 8pt; font-weight: normal; }
section, tr { break-inside: avoid; }
table { width: 100%; border-collapse: collapse; font-size: 9pt; font-variant-numeric: tabular-nums; }
th, td { max-width: 70mm; padding: 2.5pt 8pt 2.5pt 0; border-bottom: 0.5pt solid ${colors.dashes}; text-align: left; vertical-align: top; }
th:last-child, td:last-child { padding-right: 0; }
svg { display: block; width: 100%; margin-top: 4pt; }
footer { margin-top: 14pt; }
.columns { display: flex; gap: 14pt; align-items: flex-start; }
.columns > * { flex: 1; min-width: 0; }
.columns > .wider { flex: 1.3; }
.figure { padding: 6pt 8pt; border: 0.75pt solid ${colors.dashes}; border-radius: 5pt; }
.figure b { display: block; font-size: 15pt; }
.unbroken { white-space: nowrap; }
.caution { color: ${colors.caution}; font-weight: bold; }
.error { color: ${colors.error}; font-weight: bold; }`,
};

/** Whose report it is, and when it was made. */
export interface PrintContext {
  readonly profile: Profile | null;
  readonly plan: Plan;
  readonly clock: Clock;
}

export function printedTable(headings: readonly string[], rows: readonly (readonly Content[])[]): Markup {
  const head = headings.map((heading) => html`<th>${heading}</th>`);
  const body = rows.map(
    (cells) =>
      html`<tr>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${head}
      </tr>
    </thead>
    <tbody>
      ${body}
    </tbody>
  </table>`;
}

export function withNote(main: Content, note: string | null | undefined): Markup {
  return html`${main}${note && html`<br /><small>${note}</small>`}`;
}

export function printedMedicines({ plan, clock }: PrintContext): Markup {
  const rows = currentMedicines(plan, clock).map((course) => {
    const { item, schedule } = course;
    const dose = withNote(
      currentDose(course, clock) ?? NO_VALUE,
      schedule.taper && describeTaper(schedule.taper),
    );
    const change = dosePeriods(course, clock).slice(1).at(-1);
    const hasBegun = change?.to === null;
    const dates = withNote(
      describeDates(schedule),
      hasBegun ? `This dose and schedule since ${formatDate(change.from)}` : null,
    );
    return [html`<b>${item.title}</b>`, dose, describeSchedule(schedule), dates];
  });
  const list =
    rows.length > 0
      ? printedTable(['Medicine', 'Dose', 'Schedule', 'Dates'], rows)
      : html`<p>None in the plan.</p>`;
  return html`<h2>Current medicines</h2>
    ${list}`;
}

/** A whole A4 document. */
export function printedPage(
  { title, subject, body }: { readonly title: string; readonly subject: string; readonly body: Content },
  { profile, clock }: PrintContext,
): string {
  const person = dotted(
    profile?.email,
    profile?.birthDate && `Born ${formatDate(profile.birthDate)}`,
    profile?.sex && `Sex: ${profile.sex}`,
    profile?.heightCm ? `${profile.heightCm} cm` : null,
  );
  const made = `Made with Steadwell on ${formatDate(dateIn(clock.now, clock.zone))}`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <p><b>${subject}</b></p>
          <p>${person}</p>
        </header>
        ${body}
        <footer>
          ${DISCLAIMER}. Medicines, doses and readings are as the patient recorded them. ${made}.
        </footer>
      </body>
    </html>`.source;
}
