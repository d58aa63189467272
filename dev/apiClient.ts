import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  MAX_PUSH_RECORDS,
  type PullReply,
  type PushReply,
  type SignIn,
  type StoredFile,
} from '@steadwell/domain/api';
import type { LabResult, Review } from '@steadwell/domain/labs';
import type { CalendarDate, MedicalDocument, RecordKind } from '@steadwell/domain/records';

import type { MailCatcher } from './mailCatcher';

const LAB_POLL_MS = 100;
const LAB_LIMIT_MS = 170_000;

/** One signed-in account, using the public API as any program would. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly email: string,
    readonly token: string,
  ) {}

  static async signIn(url: string, mail: Pick<MailCatcher, 'nextCode'>, email: string): Promise<ApiClient> {
    const stranger = new ApiClient(url, email, '');
    await stranger.request('POST', '/auth/request-code', { email });
    const code = await mail.nextCode(email);
    const { accessToken } = await stranger.request<SignIn>('POST', '/auth/verify', { email, code });
    return new ApiClient(url, email, accessToken);
  }

  async request<Answer = unknown>(method: string, path: string, body?: object): Promise<Answer> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        authorization: `Bearer ${this.token}`,
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return (text === '' ? undefined : JSON.parse(text)) as Answer;
  }

  async push(kind: RecordKind, records: readonly object[]): Promise<void> {
    for (let start = 0; start < records.length; start += MAX_PUSH_RECORDS) {
      const batch = records.slice(start, start + MAX_PUSH_RECORDS);
      const { results } = await this.request<PushReply>('PUT', `/sync/${kind}`, { records: batch });
      const rejected = results.find(({ outcome }) => outcome === 'rejected');
      if (rejected) throw new Error(`One of the ${kind} was rejected: ${rejected.reason}`);
    }
  }

  async pullAll(): Promise<PullReply['changes']> {
    let page = await this.request<PullReply>('GET', '/sync');
    let changes = page.changes;
    while (page.more) {
      page = await this.request<PullReply>('GET', `/sync?cursor=${encodeURIComponent(page.cursor)}`);
      changes = changes.concat(page.changes);
    }
    return changes;
  }

  upload(bytes: Uint8Array, name = 'file'): Promise<StoredFile> {
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(bytes)]), name);
    return this.request<StoredFile>('POST', '/files', form);
  }

  async addDocument(bytes: Uint8Array, fields: Partial<MedicalDocument> = {}): Promise<MedicalDocument> {
    const now = new Date().toISOString();
    const document: MedicalDocument = {
      id: randomUUID(),
      updatedAt: now,
      title: 'Lab report',
      category: 'analysis',
      area: 'Laboratory',
      docDate: now.slice(0, 10),
      ...(await this.upload(bytes)),
      ...fields,
    };
    await this.push('documents', [document]);
    return document;
  }

  /** Sends a file for interpretation and resolves with the result's id. */
  async submitLab(bytes: Uint8Array, sampleDate: CalendarDate, fields: object = {}): Promise<string> {
    const document = await this.addDocument(bytes, { docDate: sampleDate });
    const id = randomUUID();
    await this.request('POST', '/lab-results', { id, documentId: document.id, sampleDate, ...fields });
    return id;
  }

  /** Resolves once the file has been read, well or badly. */
  async waitForLab(id: string): Promise<LabResult> {
    const signal = AbortSignal.timeout(LAB_LIMIT_MS);
    for (;;) {
      const result = await this.request<LabResult>('GET', `/lab-results/${id}`);
      if (result.status !== 'pending' && result.status !== 'processing') return result;
      await sleep(LAB_POLL_MS, undefined, { signal });
    }
  }

  /** As a reviewer, settles every doubt in the draft's favour and approves. */
  async approveLab(id: string): Promise<void> {
    const { doubts, urgency } = await this.request<Review>('GET', `/lab-results/${id}`);
    const change = {
      settled: doubts.map((doubt) => doubt.id),
      ...(doubts.some(({ kind }) => kind === 'urgency') && { urgency }),
    };
    if (doubts.length > 0) await this.request('PATCH', `/lab-results/${id}`, change);
    await this.request('POST', `/lab-results/${id}/approve`);
  }
}
