import { readFile } from 'node:fs/promises';

import { type Interpretation, URGENCY_LABELS } from '@steadwell/domain/labs';
import { describeRules, draftReport, type ReportDraft, wholeText } from '@steadwell/interpretation';
import { z } from 'zod';

import { OperatorError } from '../platform/failures';
import { type Case, casesSchema, draftInputOf } from './explainCase';

export interface Explained extends Pick<Interpretation, 'urgency'>, Pick<ReportDraft, 'needsUrgencyChoice'> {
  readonly id: Case['id'];
  /** All that the patient reads besides the rows. */
  readonly summary: string;
  readonly findings: readonly string[];
  readonly rows: readonly { name: string; code: string | null; critical: boolean; explanation: string }[];
}

export function explainCase(each: Case): Explained {
  const input = draftInputOf(each);
  const draft = draftReport(input);
  return {
    id: each.id,
    urgency: draft.interpretation.urgency,
    needsUrgencyChoice: draft.needsUrgencyChoice,
    summary: wholeText(draft),
    findings: draft.interpretation.findings.map(({ id }) => id),
    rows: input.rows.map(({ printedName: name, code }, index) => ({
      name,
      code,
      critical: draft.critical[index] ?? false,
      explanation: draft.explanations[index] ?? '',
    })),
  };
}

function asText({ id, urgency, needsUrgencyChoice, findings, summary, rows }: Explained): string {
  return [
    `# ${id}: ${URGENCY_LABELS[urgency]}${needsUrgencyChoice ? ' (the reviewer must choose)' : ''}`,
    `Rules: ${findings.join(', ') || 'none'}`,
    summary,
    ...rows.map(
      ({ name, critical, explanation }) => `## ${name}${critical ? ' (critical)' : ''}\n\n${explanation}`,
    ),
    '',
  ].join('\n\n');
}

async function casesIn(file: string): Promise<Case[]> {
  const content: unknown = await readFile(file)
    .then((bytes): unknown => JSON.parse(new TextDecoder().decode(bytes)))
    .catch((error: Error) => {
      throw new OperatorError(`Could not read the cases in ${file}: ${error.message}`);
    });
  const { data, error } = casesSchema.safeParse(content);
  if (error) throw new OperatorError(`${file} is not an array of cases.\n${z.prettifyError(error)}`);
  return data;
}

/** Prints the server's own drafts for a file of cases, or the rules that they follow. */
export async function explainCommand(
  file: string | undefined,
  { json, rules }: { json?: boolean; rules?: boolean },
): Promise<void> {
  if (rules) return console.log(describeRules());
  if (file === undefined) throw new OperatorError('Name a JSON file of cases, or pass --rules.');
  for (const each of (await casesIn(file)).map(explainCase))
    console.log(json ? JSON.stringify(each) : asText(each));
}
