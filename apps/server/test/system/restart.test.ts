import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@steadwell/domain/time';
import { reportPdf } from '@steadwell/lab-reader/testing';
import { expect, it } from 'vitest';

import { REVIEWER, SECOND_REVIEWER, useOwnServer } from '..';
import { TextProcess } from '../../src/features/labs/reading/readerProcesses';
import { holdNextTask } from '../support/holdNextTask';
import { HIGH_GLUCOSE, submitFiles, untilRead } from '../support/labs';

const server = useOwnServer();

it.each([
  ['a wrong key', () => ({ SECRET_KEY: '00'.repeat(32) }), /^SECRET_KEY is not the key/],
  ['a busy port', () => ({ PORT: String(server.mail.port) }), /^PORT \d+ is already in use/],
])('the start is stopped by %s, which harms nothing', async (_, env, message) => {
  const ann = await server.signIn();
  await expect(server.restart(env())).rejects.toThrow(message);
  await server.restart();
  expect((await ann.get('/me')).status).toBe(200);
});

it('a lab result is finished after a restart in the middle of reading', async () => {
  const ann = await server.signIn();
  const reading = holdNextTask(server.get(TextProcess));
  const { id } = await submitFiles(ann, [await reportPdf({ rows: [HIGH_GLUCOSE] })]);
  await reading.started();

  await server.restart();

  expect((await untilRead(ann, id)).status).toBe('in_review');
});

it("a token loses the reviewer's role with the setting, and an expired one stays expired", async () => {
  const expired = await server.signIn(REVIEWER);
  server.clock.advance(13 * HOUR_MS);
  const former = await server.signIn(REVIEWER);
  expect((await former.get('/me')).body.role).toBe('reviewer');
  await server.restart({ REVIEWER_EMAILS: SECOND_REVIEWER });

  expect((await former.get('/me')).body.role).toBe('patient');
  expect((await former.put(`/templates/${randomUUID()}`, {})).status).toBe(403);
  expect((await expired.get('/me')).status).toBe(401);
});
