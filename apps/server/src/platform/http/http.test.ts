import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { afterAll, describe, expect, it } from 'vitest';

import { useOwnServer } from '../../../test';
import { RATES } from '../limits/limits';
import { networkOf } from '../limits/network';
import { RateLimitsService } from '../limits/rateLimits.service';

const SCRIPT = `_expo/entry-${'a1'.repeat(16)}.js`;
const CODE = 'start();'.repeat(1000);
const webDir = mkdtempSync(join(tmpdir(), '.steadwell-web-'));
mkdirSync(join(webDir, '_expo'));
writeFileSync(join(webDir, 'index.html'), '<title>Steadwell</title>');
writeFileSync(join(webDir, SCRIPT), CODE);
writeFileSync(join(webDir, `${SCRIPT}.gz`), gzipSync(CODE));
writeFileSync(join(webDir, `${SCRIPT}.br`), brotliCompressSync(CODE));
afterAll(() => rmSync(webDir, { recursive: true }));

const server = useOwnServer({ TRUST_PROXY: '1' }, webDir);
const { stranger } = server;

describe('the web app', () => {
  it('is where the root leads', async () => {
    expect((await stranger.get('/')).headers.get('location')).toBe('/app/');
  });

  it.each(['/app', '/app/', '/app/biomarkers/2345-7.serum'])(
    'opens at %s, and runs only its own scripts',
    async (path) => {
      const { body, headers } = await stranger.get(path);
      expect(String(body)).toContain('Steadwell');
      expect(Object.fromEntries(headers)).toMatchObject({
        'cache-control': 'no-cache',
        'content-security-policy': expect.stringMatching(
          /default-src 'none';.*frame-ancestors 'none';script-src 'self' 'wasm-unsafe-eval';/,
        ),
        'referrer-policy': 'no-referrer',
        'strict-transport-security': expect.stringContaining('max-age'),
      });
    },
  );

  it('sends its scripts compressed, to be kept for good', async () => {
    expect(Object.fromEntries((await stranger.get(`/app/${SCRIPT}`)).headers)).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': expect.stringContaining('immutable'),
    });
  });

  it.each([
    ['gzip, deflate, br, zstd', 'br'],
    ['identity', null],
  ])('sends the same script to a browser that accepts %s', async (accepted, encoding) => {
    const reply = await fetch(`${server.url}/app/${SCRIPT}`, { headers: { 'accept-encoding': accepted } });
    expect(reply.headers.get('content-encoding')).toBe(encoding);
    expect(reply.headers.get('content-type')).toContain('javascript');
    expect(await reply.text()).toBe(CODE);
  });

  it('answers a missing script with 404, not with the page', async () => {
    expect((await stranger.get('/app/_expo/old.js')).status).toBe(404);
  });
});

describe('a bad request', () => {
  it.each([
    ['broken JSON', '{"email":', 400, 'not valid JSON'],
    ['no body', undefined, 400, 'email'],
    ['a list for an address', { email: ['ann@patients.example'] }, 400, 'email'],
    ['a second recipient', { email: 'ann@patients.example\r\nBcc: bob@patients.example' }, 400, 'email'],
    ['a large body', { email: 'x'.repeat(5_000_000) }, 413, '16 kB'],
  ])('with %s is told what is wrong', async (_, sent, statusCode, words) => {
    const { status, body } = await stranger.post('/auth/request-code', sent);
    expect({ status, ...body }).toMatchObject({
      status: statusCode,
      statusCode,
      message: expect.stringContaining(words),
    });
  });

  it('that only grows large when unpacked is refused too', async () => {
    const headers = { 'content-type': 'application/json', 'content-encoding': 'gzip' };
    const body = gzipSync(JSON.stringify({ email: 'x'.repeat(5_000_000) }));
    expect((await fetch(`${server.url}/auth/request-code`, { method: 'POST', headers, body })).status).toBe(
      413,
    );
  });

  it.each([
    ['/nothing', 404],
    ['/files/%E0%A4%A', 400],
    ['/files/%00', 404],
    ['/files/..%2Fdatabase', 404],
  ])('for %s answers %i', async (path, statusCode) => {
    const { body, headers } = await (await server.signIn()).get(path);
    expect(body).toMatchObject({ statusCode, message: expect.any(String) });
    expect(headers.has('x-powered-by')).toBe(false);
  });
});

describe('the OpenAPI document', () => {
  it('describes routes with the schemas that check them', async () => {
    const { paths, components, security } = (await (await server.signIn()).get('/openapi.json')).body;
    expect(paths['/auth/verify'].post).toMatchObject({
      security: [{}],
      requestBody: { content: { 'application/json': { schema: { required: ['email', 'code'] } } } },
    });
    expect(paths['/sync/{record}'].put).toMatchObject({
      parameters: [{ name: 'record', in: 'path', schema: { enum: expect.arrayContaining(['notes']) } }],
    });
    expect([security, paths['/sync/{record}'].put.security]).toEqual([[{ token: [] }], undefined]);
    expect(components.schemas.notes.properties.body.maxLength).toBe(5000);
  });
});

it('limits go by the address that the proxy saw, not by one that the sender claims', async () => {
  const requestCode = (addresses: string) =>
    stranger.request(
      'POST',
      '/auth/request-code',
      { email: 'ann@patients.example' },
      { 'x-forwarded-for': addresses },
    );
  await server
    .get(RateLimitsService)
    .spend('codesPerNetwork', networkOf('2001:db8::1'), RATES.codesPerNetwork.points);
  expect((await requestCode('192.0.2.7, 2001:db8::ffff')).status).toBe(429);
  expect((await requestCode('2001:db8::1, 192.0.2.7')).status).toBe(204);
});
