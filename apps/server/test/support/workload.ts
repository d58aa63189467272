import { setTimeout as sleep } from 'node:timers/promises';

import { reportPdf } from '@steadwell/lab-reader/testing';
import { expect, vi } from 'vitest';

import { bodyOf, type TestClient } from './client';
import { PATIENTLY } from './deployment';
import { HIGH_GLUCOSE, submitFiles, untilRead } from './labs';
import { aNote, pdfLikeBytes } from './records';

const REPORTS_PER_ROUND = 2;
const MOST_FILES_PER_ROUND = 60;
const RETRY_PAUSE_MS = 50;

/** A patient who writes, uploads and sends reports without a break, and remembers what was acknowledged. */
export class Workload {
  private readonly noteIds: string[] = [];
  private readonly files = new Map<string, Buffer>();
  private readonly resultIds: string[] = [];
  private reportsSent = 0;

  constructor(private readonly patient: TestClient) {}

  /** Calls `disturb` in the thick of the work, just as a report has been taken for reading. */
  async round(disturb: () => Promise<unknown>) {
    const before = { notes: this.noteIds.length, files: this.files.size };
    const wantedResults = this.resultIds.length + REPORTS_PER_ROUND;
    let isRunning = true;
    const keepSending = async (send: () => Promise<void>, isWanted = () => true) => {
      while (isRunning && isWanted()) await send().catch(() => sleep(RETRY_PAUSE_MS));
    };
    const senders = [
      keepSending(() => this.writeNotes()),
      keepSending(
        () => this.uploadFile(),
        () => this.files.size < before.files + MOST_FILES_PER_ROUND,
      ),
      keepSending(
        () => this.sendReport(),
        () => this.resultIds.length < wantedResults,
      ),
    ];
    try {
      const hasProgressed = () =>
        this.noteIds.length > before.notes &&
        this.files.size > before.files &&
        this.resultIds.length >= wantedResults;
      await vi.waitUntil(hasProgressed, PATIENTLY);
      await disturb();
    } finally {
      isRunning = false;
      await Promise.all(senders);
    }
  }

  async expectNothingLost() {
    const held = new Set((await this.patient.pull()).changes.map(({ data }) => data.id));
    expect(this.noteIds.filter((id) => !held.has(id))).toEqual([]);
    for (const [fileKey, bytes] of this.files) {
      expect(bytes.equals(bodyOf(await this.patient.get(`/files/${fileKey}`))), fileKey).toBe(true);
    }
    for (const id of this.resultIds)
      expect(await untilRead(this.patient, id)).toMatchObject({ status: 'in_review' });
  }

  private async writeNotes() {
    const notes = [aNote(), aNote(), aNote()];
    await this.patient.push('notes', notes);
    this.noteIds.push(...notes.map(({ id }) => id));
  }

  private async uploadFile() {
    const bytes = pdfLikeBytes(150_000);
    this.files.set(bodyOf(await this.patient.upload(bytes)).fileKey, bytes);
  }

  private async sendReport() {
    this.reportsSent += 1;
    const pdf = await reportPdf({
      rows: [{ ...HIGH_GLUCOSE, value: (6 + this.reportsSent / 100).toFixed(2) }],
    });
    this.resultIds.push((await submitFiles(this.patient, [pdf])).id);
  }
}
