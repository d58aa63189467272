import type { PushResult } from '@steadwell/domain/api';

import type { MailCatcher } from '../../../../dev/mailCatcher';
import { aDocument } from './records';

export type Reply = Awaited<ReturnType<typeof replyOf>>;

async function replyOf(response: Response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(bytes.toString()) : bytes,
  };
}

export function bodyOf({ status, body }: Reply) {
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Unlike the app's client, it hands back refusals for a test to look at. */
export class TestClient {
  userId = '';
  email = '';

  constructor(
    private readonly server: { readonly url: string },
    public token = '',
  ) {}

  become({ token, userId, email }: TestClient) {
    Object.assign(this, { token, userId, email });
  }

  async request(method: string, path: string, body?: unknown, extraHeaders: Record<string, string> = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const headers = {
      ...(this.token && { authorization: `Bearer ${this.token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...extraHeaders,
    };
    const payload = body instanceof FormData || typeof body === 'string' ? body : JSON.stringify(body);
    return replyOf(
      await fetch(this.server.url + path, { method, headers, body: payload, redirect: 'manual' }),
    );
  }

  get = (path: string) => this.request('GET', path);
  post = (path: string, body?: unknown) => this.request('POST', path, body);
  put = (path: string, body?: unknown) => this.request('PUT', path, body);
  patch = (path: string, body?: unknown) => this.request('PATCH', path, body);
  delete = (path: string) => this.request('DELETE', path);

  async signIn(mail: MailCatcher, email: string) {
    bodyOf(await this.post('/auth/request-code', { email }));
    const code = await mail.nextCode(email);
    const { accessToken, userId } = bodyOf(await this.post('/auth/verify', { email, code }));
    return Object.assign(new TestClient(this.server, accessToken), { email, userId: String(userId) });
  }

  upload(bytes: Uint8Array, name = 'report', type = '') {
    const form = new FormData();
    form.append('file', new Blob([Buffer.from(bytes)], { type }), name);
    return this.post('/files', form);
  }

  async addDocument(bytes: Uint8Array, overrides: object = {}) {
    const document = aDocument({ ...bodyOf(await this.upload(bytes)), ...overrides });
    await this.push('documents', [document]);
    return document;
  }

  async push(kind: string, records: readonly unknown[]): Promise<PushResult[]> {
    return bodyOf(await this.put(`/sync/${kind}`, { records })).results;
  }

  /** Follows the cursor to the end. */
  async pull(from = '') {
    const changes: { record: string; data: Reply['body'] }[] = [];
    let page = { changes, cursor: from, epoch: '', more: true };
    while (page.more) {
      page = bodyOf(await this.get(`/sync?cursor=${page.cursor}`));
      changes.push(...page.changes);
    }
    return { changes, cursor: page.cursor, epoch: page.epoch };
  }
}
