import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { REVIEWER, useTestServer } from '../../../../test';
import { aDraft } from '../../../../test/support/drafts';
import { HIGH_GLUCOSE, submitRows } from '../../../../test/support/labs';
import { reword } from './reword';

const friendly = (text) => `In plain words: ${text}`;
let requests, answer, finishReason;

// A stand-in for an OpenAI-compatible server. An answer of undefined never comes.
const model = createServer(async (request, response) => {
  const body = await json(request);
  requests.push({ url: request.url, ...body });
  const content = answer(body.messages.at(-1).content);
  if (content !== undefined)
    response.end(
      JSON.stringify({ choices: [{ finish_reason: finishReason, message: { role: 'assistant', content } }] }),
    );
});
await once(model.listen(0, '127.0.0.1'), 'listening');
const origin = `http://127.0.0.1:${model.address().port}`;
const server = useTestServer({ LLM_URL: `${origin}/v1`, LLM_MODEL: 'local' });

const reworded = (draft, options?) =>
  reword(
    draft,
    { url: `${origin}/v1`, model: 'local', timeLimitMs: 60_000, ...options },
    new AbortController().signal,
  );

beforeEach(() => {
  requests = [];
  answer = friendly;
  finishReason = 'stop';
});
afterAll(() => {
  model.closeAllConnections();
  model.close();
});

describe('rewording by a language model', () => {
  it('reaches the review when LLM_URL is set, and sends nothing that names the patient', async () => {
    const ann = await server.signIn();
    const { id, path } = await submitRows(ann, [HIGH_GLUCOSE], { comment: 'I am Ann Smith' });

    const { body: review } = await (await server.signIn(REVIEWER)).get(path);

    expect([review.summary, review.biomarkers[0].explanation]).toEqual(
      Array(2).fill(expect.stringMatching(/^In plain/)),
    );
    expect(requests).toMatchObject(Array(2).fill({ url: '/v1/chat/completions', model: 'local' }));
    for (const identity of [id, ann.userId, ann.email, 'Smith', 'Sam Example']) {
      expect(JSON.stringify(requests)).not.toContain(identity);
    }
  });

  it.each(['', '/v1/', '/v1/chat/completions'])(
    'finds the route from an address that ends in "%s"',
    async (ending) => {
      await reworded(aDraft({}), { url: origin + ending });

      expect(requests[0].url).toBe('/v1/chat/completions');
    },
  );

  it.each([
    ['changes a number', (text) => text.replace('7.1', '7.7')],
    ['changes a direction', (text) => text.replace(/above|high/g, 'below')],
    ['ends in the middle of a sentence', (text) => text.slice(0, -12)],
    ['has Markdown', (text) => text.replace('Glucose', '**Glucose**')],
    ['shows the model’s thinking', (text) => `<think>Be kind.</think> ${text}`],
    ['is empty', () => ''],
    ['is no text', () => ({ refusal: true })],
  ])('leaves the draft when the reply %s', async (_fault, faultyAnswer) => {
    const draft = aDraft({});
    answer = faultyAnswer;

    expect((await reworded(draft)).rows).toEqual(draft.rows);
    expect(requests).not.toEqual([]);
  });

  it('leaves the draft when the server says that the reply was cut off', async () => {
    const draft = aDraft({});
    finishReason = 'length';
    expect(await reworded(draft)).toEqual(draft);
  });

  it('leaves the draft when no reply comes in time', async () => {
    const draft = aDraft({});
    answer = () => undefined;

    expect(await reworded(draft, { timeLimitMs: 50 })).toEqual(draft);
  });

  it('sends no text that quotes the page, where a name may have been taken for a test', async () => {
    await reworded(aDraft({}, { printedName: 'Quentin Example' }));

    expect(JSON.stringify(requests)).toMatch(/glucose/i);
    expect(JSON.stringify(requests)).not.toMatch(/Quentin/i);
  });
});
