import { addDays, type Clock, dateIn } from '@steadwell/domain/plan';
import { reportPdf } from '@steadwell/lab-reader/testing';

import type { ApiClient } from '../apiClient';
import { demoReport, REPORT_DAYS_AGO } from './reports';

/** Each report is a real PDF that the server reads. The last one is left in the reviewer's queue. */
export async function seedLabs(patient: ApiClient, reviewer: ApiClient, { now, zone }: Clock): Promise<void> {
  for (const [position, daysAgo] of REPORT_DAYS_AGO.entries()) {
    const sampleDate = addDays(dateIn(now, zone), -daysAgo);
    const id = await patient.submitLab(await reportPdf(demoReport(position, sampleDate)), sampleDate);
    await patient.waitForLab(id);
    if (position < REPORT_DAYS_AGO.length - 1) await reviewer.approveLab(id);
  }
}
