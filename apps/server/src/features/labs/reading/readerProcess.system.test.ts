import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { reportPdf } from '@steadwell/lab-reader/testing';
import { describe, expect, it, onTestFinished } from 'vitest';

import { HIGH_GLUCOSE } from '../../../../test/support/labs';
import { ReaderProcess } from './readerProcess';
import { CAUSES } from './readFailure';

const bytes = await reportPdf({ rows: [HIGH_GLUCOSE] });

function aReader(limits, onStart) {
  const reader = new ReaderProcess({
    memoryCapBytes: 2 ** 32,
    pageTimeMs: 170_000,
    idleMs: 60_000,
    niceness: 0,
    ...limits,
  });
  const children = [];
  const notice = ({ process: child }) => child.once('spawn', () => onStart(child, children.push(child)));
  subscribe('child_process', notice);
  onTestFinished(() => {
    unsubscribe('child_process', notice);
    reader.onModuleDestroy();
  });
  return { children, read: () => reader.run('readText', { bytes }) };
}

describe('a reader process', () => {
  it('is started again when it is killed, and then stays warm', async () => {
    const { read, children } = aReader({}, (child, count) => count === 1 && child.kill('SIGKILL'));

    const files = await Promise.all([read(), read()]);

    expect(files).toMatchObject(Array(2).fill({ pageCount: 1, report: { rows: [{ value: 7.1 }] } }));
    expect(children).toHaveLength(2);
  });

  it('fails a file that ends it every time', async () => {
    const { read } = aReader({}, (child) => child.kill('SIGKILL'));

    await expect(read()).rejects.toThrow(CAUSES.interrupted);
  });

  it.each([
    [{ pageTimeMs: 1 }, CAUSES.tooSlow],
    [{ memoryCapBytes: 1 }, CAUSES.tooHeavy],
  ])('is ended at its limit of %o', async (limits, cause) => {
    const { read, children } = aReader(limits, () => undefined);

    await expect(read()).rejects.toThrow(cause);
    expect(children.map((child) => child.killed)).toEqual([true]);
  });
});
