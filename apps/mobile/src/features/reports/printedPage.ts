import { type Biomarker, DISCLAIMER, flagLabel, flagTone } from '@steadwell/domain/labs';
import { type Clock, dateIn, type Plan } from '@steadwell/domain/plan';
import type { HealthProfile } from '@steadwell/domain/records';
import { display } from '@steadwell/domain/text';

import { themes } from '@/components';
import { dotted, formatDate, formatQuantity } from '@/core/format';
import { type Content, html, type Markup } from '@/core/markup';
import { healthProfile } from '@/state/profile';
import { useSession } from '@/state/sessionStore';

const { colors } = themes.light;

// Flags are words and shapes as well as colours, so the page reads the same in black and white.
const STYLE: Markup = {
  source: `
@page { margin: 14mm 14mm 16mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; } }
* { box-sizing: border-box; }
body { margin: 0; font: 9.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.text}; overflow-wrap: break-word; }
header { padding-bottom: 8pt; border-bottom: 2pt solid ${colors.action}; }
h1 { margin: 0 0 2pt; font-size: 19pt; }
h2 { margin: 14pt 0 5pt; font-size: 12pt; break-after: avoid; }
p { margin: 2pt 0; }
.quiet { color: ${colors.textSecondary}; }
.strong { font-weight: bold; }
.readings { columns: 2; margin: 4pt 0; padding: 0; list-style: none; font-size: 8.5pt; }
small, th, footer { color: ${colors.textSecondary}; font-size: 8pt; font-weight: normal; }
section, tr, li { break-inside: avoid; }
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
  readonly profile: HealthProfile;
  readonly email: string | undefined;
  readonly plan: Plan;
  readonly clock: Clock;
}

export function printContext(plan: Plan, clock: Clock): PrintContext {
  return { profile: healthProfile(), email: useSession.getState().profile?.email, plan, clock };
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

export function printedFlag(row: Biomarker): Markup {
  return html`<span class="${flagTone(row)}">${flagLabel(row)}</span>`;
}

interface Printed {
  readonly title: string;
  readonly subject: string;
  readonly body: Content;
  /** Follows the closing note. */
  readonly appendix?: Content;
}

/** A whole document, on the person's paper. */
export function printedPage(
  { title, subject, body, appendix }: Printed,
  { profile, email, clock }: PrintContext,
): string {
  const person = dotted(
    profile.birthDate && `Born ${formatDate(profile.birthDate)}`,
    profile.sex && `Sex: ${profile.sex}`,
    profile.heightCm ? formatQuantity('height', profile.heightCm) : null,
  );
  const made = `Made with Steadwell on ${formatDate(dateIn(clock.now, clock.zone))}`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${STYLE} ${`@page { size: ${display().paper}; }`}
        </style>
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <p><b>${profile.name || email}</b>${person && ` · ${person}`}</p>
          <p>${subject}</p>
        </header>
        ${body}
        <footer>
          ${DISCLAIMER}. Medicines, doses and readings are as the patient recorded them. ${made}.
        </footer>
        ${appendix}
      </body>
    </html>`.source;
}
