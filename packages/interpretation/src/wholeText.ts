import type { ReportDraft } from './draftReport';

/** All that the patient reads besides the rows, in the order of the result screen. */
export function wholeText({ summary, interpretation }: ReportDraft): string {
  const { advice, warningSigns, nextSteps, findings, calculated } = interpretation;
  return [
    [advice, ...warningSigns].join(' '),
    summary,
    nextSteps.map(({ text }) => text).join(' '),
    ...findings.map(({ change, outlook, questions }) => [change, outlook, ...questions].join(' ').trim()),
    ...calculated.map(({ name, result, note }) => `${name} (calculated): ${result}. ${note}`),
  ]
    .filter(Boolean)
    .join('\n\n');
}
