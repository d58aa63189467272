import { addDays, type Clock, dateIn } from '@steadwell/domain/plan';
import { reportPdf } from '@steadwell/lab-reader/testing';

import type { ApiClient } from '../apiClient';
import { demoReport, REPORT_DAYS_AGO } from './reports';

const QUESTION = 'Should I stop metformin because of the low B12?';
const ANSWER =
  'No, keep taking it. Metformin and omeprazole can both lower B12, and B12 can be replaced. Ask your doctor whether you still need the omeprazole.';

/**
 * Each report is a real PDF that the server reads. The last is left in the reviewer's queue, and the one before it
 * has a question with its answer. Resolves with the time of each approval, by result.
 */
export async function seedLabs(
  patient: ApiClient,
  reviewer: ApiClient,
  { now, zone }: Clock,
): Promise<Record<string, string>> {
  const approvals: Record<string, string> = {};
  for (const [position, daysAgo] of REPORT_DAYS_AGO.entries()) {
    const sampleDate = addDays(dateIn(now, zone), -daysAgo);
    const id = await patient.submitLab(await reportPdf(demoReport(position, sampleDate)), sampleDate);
    await patient.waitForLab(id);
    if (position === REPORT_DAYS_AGO.length - 1) break;
    await reviewer.approveLab(id);
    const { reviewedAt, updatedAt } = await patient.waitForLab(id);
    approvals[id] = reviewedAt ?? updatedAt;
  }
  const thread = `/lab-results/${Object.keys(approvals).at(-1)}/messages`;
  await patient.request('POST', thread, { text: QUESTION });
  await reviewer.request('POST', thread, { text: ANSWER });
  return approvals;
}
