import { statSync } from 'node:fs';

import { emailSchema } from '@steadwell/domain/api';
import { z } from 'zod';

const text = z.string();
const wholeNumber = text.regex(/^\d+$/).transform(Number);
const webAddress = z.url({ protocol: /^https?$/ });
const folder = text.refine((path) => statSync(path, { throwIfNoEntry: false })?.isDirectory());
const key = z.hex().length(64);
const KEY_WANTED = '64 hex digits, such as the output of "openssl rand -hex 32"';

/** An address alone, or a name and then the address in angle brackets. */
const MAILBOX = /([^,;<>@]*)<([^>]*)>|[^\s,;]+/g;
const mailboxList = text
  .transform((list) =>
    [...list.matchAll(MAILBOX)].map(([whole, name = '', email = whole]) => ({ name, email })),
  )
  .pipe(z.array(z.object({ name: text.trim(), email: emailSchema })));

export interface Variable<Value> {
  readonly name: string;
  readonly schema: z.ZodType<Value>;
  /** Completes "Set it to …". */
  readonly wanted: string;
}

function variable<Value>(name: string, schema: z.ZodType<Value>, wanted: string): Variable<Value> {
  return { name, schema, wanted };
}

export const variables = {
  host: variable(
    'HOST',
    z.union([z.hostname(), z.ipv6()]).default('127.0.0.1'),
    'an address of this machine, such as 0.0.0.0',
  ),
  port: variable('PORT', wholeNumber.pipe(z.int().max(65_535)).default(3000), 'a number up to 65535'),
  proxyHops: variable(
    'TRUST_PROXY',
    wholeNumber.default(0),
    'the number of proxies in front of the server, such as 1',
  ),
  dataDir: variable('DATA_DIR', text.default('./data'), 'a folder'),
  databaseUrl: variable(
    'DATABASE_URL',
    text.regex(/^postgres(ql)?:\/\//).optional(),
    'an address such as postgres://user:password@host/steadwell',
  ),
  secretKey: variable('SECRET_KEY', key, KEY_WANTED),
  newSecretKey: variable('NEW_SECRET_KEY', key, KEY_WANTED),
  smtpUrl: variable(
    'SMTP_URL',
    z.url({ protocol: /^smtps?$/, hostname: /./ }),
    'your mail server, such as smtp://127.0.0.1:2525',
  ),
  mailFrom: variable(
    'MAIL_FROM',
    text.regex(/^.*\S@\S.*$/).default('Steadwell <steadwell@localhost>'),
    'a sender such as "Clinic <care@example.org>"',
  ),
  reviewers: variable(
    'REVIEWER_EMAILS',
    mailboxList.default([]),
    'e-mail addresses with commas between them',
  ),
  reviewerSecondFactor: variable(
    'REVIEWER_SECOND_FACTOR',
    text
      .toLowerCase()
      .pipe(z.enum(['on', 'off']))
      .default('on'),
    '"on" or "off"',
  ),
  signUp: variable(
    'SIGN_UP',
    text
      .toLowerCase()
      .pipe(z.enum(['open', 'invited']))
      .default('open'),
    '"open" or "invited"',
  ),
  clinicName: variable('CLINIC_NAME', text.regex(/^.{1,80}$/).optional(), 'a name of up to 80 characters'),
  privacyUrl: variable(
    'PRIVACY_URL',
    webAddress.optional(),
    'an address such as https://example.org/privacy',
  ),
  operatorEmail: variable('OPERATOR_EMAIL', emailSchema.optional(), 'one e-mail address'),
  accountStorageMb: variable(
    'ACCOUNT_STORAGE_MB',
    wholeNumber.pipe(z.int().min(1)).default(5000),
    'a whole number of megabytes',
  ),
  ocrModelDir: variable('OCR_MODEL_DIR', folder.optional(), 'a folder of PaddleOCR models'),
  llmUrl: variable('LLM_URL', webAddress.optional(), 'an address such as http://127.0.0.1:11434/v1'),
  llmModel: variable('LLM_MODEL', text, 'the name of a model that LLM_URL serves'),
  s3Endpoint: variable('S3_ENDPOINT', webAddress.optional(), 'an address such as https://s3.example.org'),
  s3Region: variable('S3_REGION', text.default('us-east-1'), "the bucket's region"),
  s3Bucket: variable('S3_BUCKET', text, 'the bucket that holds the files'),
  s3AccessKeyId: variable('S3_ACCESS_KEY_ID', text, 'the id of a key that may use the bucket'),
  s3SecretAccessKey: variable('S3_SECRET_ACCESS_KEY', text, 'the secret of S3_ACCESS_KEY_ID'),
};
