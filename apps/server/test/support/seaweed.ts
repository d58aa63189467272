import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { S3 } from '@aws-sdk/client-s3';
import { vi } from 'vitest';

import { freePort } from '../../../../dev/serverProcess';

const Bucket = 'steadwell';
const STARTING = { timeout: 180_000, interval: 250 };
const OTHER_PORTS = [
  'master.port',
  'master.port.grpc',
  'volume.port',
  'volume.port.grpc',
  'filer.port',
  'filer.port.grpc',
  's3.port.grpc',
];
const FLAGS = [
  '-dir=.',
  '-ip=127.0.0.1',
  '-ip.bind=127.0.0.1',
  '-master.telemetry=false',
  '-master.electionTimeout=1s',
  '-master.volumeSizeLimitMB=256',
  '-volume.max=32',
  '-s3',
  '-s3.config=s3.json',
  '-s3.port.iceberg=0',
];

/** A SeaweedFS of its own, on loopback, with one empty bucket. */
export async function startSeaweed() {
  const folder = await mkdtemp(join(tmpdir(), 'steadwell-seaweed-'));
  const credentials = { accessKeyId: 'steadwell', secretAccessKey: randomUUID() };
  const keys = [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }];
  const identities = [{ name: 'steadwell', credentials: keys, actions: ['Admin', 'Read', 'List', 'Write'] }];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));

  const [port, ...portFlags] = await Promise.all([
    freePort(),
    ...OTHER_PORTS.map(async (name) => `-${name}=${await freePort()}`),
  ]);
  const endpoint = `http://127.0.0.1:${port}`;
  const s3 = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });

  async function launch() {
    const weed = spawn('weed', ['server', ...FLAGS, `-s3.port=${port}`, ...portFlags], {
      cwd: folder,
      stdio: 'ignore',
    });
    await once(weed, 'spawn');
    await vi.waitFor(async () => {
      await s3.headBucket({ Bucket }).catch(() => s3.createBucket({ Bucket }));
      await s3.putObject({ Bucket, Key: 'probe', Body: 'x'.repeat(100_000) });
      await s3.deleteObject({ Bucket, Key: 'probe' });
    }, STARTING);
    return weed;
  }

  let weed = await launch();
  async function crash() {
    if (weed.kill('SIGKILL')) await once(weed, 'exit');
  }

  return {
    env: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: Bucket,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    keys: async () => ((await s3.listObjectsV2({ Bucket })).Contents ?? []).map(({ Key }) => Key),
    read: async (Key: string) => (await s3.getObject({ Bucket, Key })).Body?.transformToString('latin1'),
    crash,
    start: async () => {
      weed = await launch();
    },
    remove: () => crash().then(() => rm(folder, { recursive: true, force: true })),
  };
}
