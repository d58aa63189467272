import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, it, onTestFinished } from 'vitest';

import { LOAD_TYPESCRIPT } from '../../../../scripts/paths';
import { pngOf } from '../../test/pictures';
import { pdfOf, slipOf } from '../../test/sheet';

const png = await pngOf(await pdfOf([slipOf([['Glucose', '7.1', 'mmol/L', '3.9-5.5']])]), 0.08);

/** A library's own sockets are hidden from Node, so on Linux the process's descriptors are watched too. Its pipes are local sockets. */
const READ_AND_WATCH = `
  const { readdirSync, readFileSync, readlinkSync } = require('node:fs');
  const linkOf = (fd) => { try { return readlinkSync('/proc/self/fd/' + fd); } catch { return ''; } };
  const open = () => process.platform === 'linux' ? readdirSync('/proc/self/fd').map(linkOf) : [];
  const sockets = new Set();
  const isLocal = (inode) => readFileSync('/proc/self/net/unix', 'utf8').includes(' ' + inode);
  const seen = new Set();
  const look = () => open().forEach((link) => {
    if (link.startsWith('socket:') && !seen.has(link) && seen.add(link) && !isLocal(link.slice(8, -1))) sockets.add(link);
  });
  import(${JSON.stringify(new URL('../index.ts', import.meta.url).href)}).then(async ({ readLabReport }) => {
    require('node:diagnostics_channel').subscribe('net.client.socket', () => sockets.add('net'));
    setInterval(look, 5).unref();
    const { rows } = await readLabReport(readFileSync(0), { threads: 1 });
    const isNative = process.report.getReport().sharedObjects.some((path) => path.includes('onnxruntime'));
    console.log(JSON.stringify({ value: rows[0].value, sockets: [...sockets], isNative }));
  });
`;

/** What a machine without the binary does, in every thread. */
const WITHOUT_BINARY = `data:text/javascript,${encodeURIComponent(`
  const { dlopen } = process;
  process.dlopen = (module, path, ...rest) => dlopen(module, path.replace('onnxruntime_binding', 'missing'), ...rest);
`)}`;

async function readInNewProcess(...nodeOptions: string[]) {
  const home = await mkdtemp(join(tmpdir(), 'steadwell-home-'));
  onTestFinished(() => rm(home, { recursive: true }));
  // The runtime keeps quiet by itself where it sees signs of a test, so none is passed on.
  const running = promisify(execFile)(
    process.execPath,
    [...LOAD_TYPESCRIPT, ...nodeOptions, '--eval', READ_AND_WATCH],
    {
      env: { PATH: process.env.PATH, HOME: home },
    },
  );
  running.child.stdin!.end(png);
  return { ...JSON.parse((await running).stdout), leftAtHome: await readdir(home) };
}

it('reads a picture without opening a connection or storing anything to send later', async () => {
  expect(await readInNewProcess()).toMatchObject({ value: 7.1, sockets: [], leftAtHome: [] });
});

it('reads a picture on a machine that has no native binary', async () => {
  expect(await readInNewProcess('--import', WITHOUT_BINARY)).toMatchObject({ value: 7.1, isNative: false });
});
