import { resolve } from 'node:path';

import { OperatorError } from '../failures';
import type { S3Settings, Settings, StorageSettings } from './settings';
import { variables, type Variable } from './variables';

export type Environment = Readonly<Record<string, string | undefined>>;

/** The value is left out of the message, since several settings hold secrets. */
function read<Value>(env: Environment, { name, schema, wanted }: Variable<Value>): Value {
  const given = env[name]?.trim() || undefined;
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  throw new OperatorError(`${name} is ${given ? 'not valid' : 'missing'}. Set it to ${wanted}.`);
}

function readS3(env: Environment): S3Settings | undefined {
  if (!Object.entries(env).some(([name, value]) => name.startsWith('S3_') && value)) return undefined;
  return {
    endpoint: read(env, variables.s3Endpoint),
    region: read(env, variables.s3Region),
    bucket: read(env, variables.s3Bucket),
    accessKeyId: read(env, variables.s3AccessKeyId),
    secretAccessKey: read(env, variables.s3SecretAccessKey),
  };
}

export function readStorageSettings(env: Environment): StorageSettings {
  return {
    dataDir: resolve(read(env, variables.dataDir)),
    databaseUrl: read(env, variables.databaseUrl),
    secretKey: Buffer.from(read(env, variables.secretKey), 'hex'),
    s3: readS3(env),
  };
}

export function readNewSecretKey(env: Environment): Buffer {
  return Buffer.from(read(env, variables.newSecretKey), 'hex');
}

export function readSettings(env: Environment): Settings {
  const llmUrl = read(env, variables.llmUrl);
  const reviewers = read(env, variables.reviewers);
  return {
    ...readStorageSettings(env),
    host: read(env, variables.host),
    port: read(env, variables.port),
    proxyHops: read(env, variables.proxyHops),
    smtpUrl: read(env, variables.smtpUrl),
    mailFrom: read(env, variables.mailFrom),
    reviewerEmails: reviewers.map(({ email }) => email),
    reviewerNames: new Map(reviewers.flatMap(({ email, name }) => (name ? [[email, name]] : []))),
    reviewerSecondFactor: read(env, variables.reviewerSecondFactor) === 'on',
    signUp: read(env, variables.signUp),
    clinicName: read(env, variables.clinicName),
    privacyUrl: read(env, variables.privacyUrl),
    operatorEmail: read(env, variables.operatorEmail),
    accountStorageMb: read(env, variables.accountStorageMb),
    ocrModelDir: read(env, variables.ocrModelDir),
    llm: llmUrl ? { url: llmUrl, model: read(env, variables.llmModel) } : undefined,
  };
}
