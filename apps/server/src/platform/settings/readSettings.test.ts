import { resolve } from 'node:path';

import { expect, it } from 'vitest';

import { readSettings, readStorageSettings } from './readSettings';

const REQUIRED = { SECRET_KEY: 'ab'.repeat(32), SMTP_URL: 'smtp://127.0.0.1:2525' };

it('needs only a key and a mail server', () => {
  expect(readSettings(REQUIRED)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    dataDir: resolve('data'),
    databaseUrl: undefined,
    reviewerEmails: [],
    reviewerSecondFactor: true,
    signUp: 'open',
    proxyHops: 0,
    s3: undefined,
    llm: undefined,
  });
});

it('needs no mail server for a backup', () => {
  expect(readStorageSettings({ SECRET_KEY: REQUIRED.SECRET_KEY }).secretKey).toHaveLength(32);
});

it('takes values as people type them, and an empty one as unset', () => {
  const typed = {
    SECRET_KEY: ` ${'AB'.repeat(32)}\n`,
    REVIEWER_EMAILS: ' Ann@Clinic.org, bob@clinic.org,',
    PORT: '',
  };
  expect(readSettings({ ...REQUIRED, ...typed })).toEqual(
    readSettings({ ...REQUIRED, REVIEWER_EMAILS: 'ann@clinic.org,bob@clinic.org' }),
  );
});

it("takes a reviewer's name before the address", () => {
  expect(
    readSettings({ ...REQUIRED, REVIEWER_EMAILS: 'bob@clinic.org, Dr Ann Lee <Ann@clinic.org>' }),
  ).toMatchObject({
    reviewerEmails: ['bob@clinic.org', 'ann@clinic.org'],
    reviewerNames: new Map([['ann@clinic.org', 'Dr Ann Lee']]),
  });
});

it.each([
  [{ REVIEWER_SECOND_FACTOR: 'no' }, 'REVIEWER_SECOND_FACTOR is not valid'],
  [{ SIGN_UP: 'closed' }, 'SIGN_UP is not valid'],
  [{ PRIVACY_URL: 'javascript:alert(1)' }, 'PRIVACY_URL is not valid'],
  [{ OPERATOR_EMAIL: 'root' }, 'OPERATOR_EMAIL is not valid'],
  [{ SECRET_KEY: '' }, 'SECRET_KEY is missing'],
  [{ SECRET_KEY: 'hunter2' }, 'SECRET_KEY is not valid'],
  [{ SMTP_URL: '' }, 'SMTP_URL is missing'],
  [{ SMTP_URL: 'https://ann:hunter2@mail.example' }, 'SMTP_URL is not valid'],
  [{ PORT: '80a' }, 'PORT is not valid'],
  [{ PORT: '70000' }, 'PORT is not valid'],
  [{ DATABASE_URL: 'mysql://ann:hunter2@db.example' }, 'DATABASE_URL is not valid'],
  [{ REVIEWER_EMAILS: 'ann@clinic.org, bob' }, 'REVIEWER_EMAILS is not valid'],
  [{ MAIL_FROM: 'The clinic' }, 'MAIL_FROM is not valid'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY is not valid'],
  [{ OCR_MODEL_DIR: 'no/such/folder' }, 'OCR_MODEL_DIR is not valid'],
  [{ LLM_URL: 'http://127.0.0.1:11434/v1' }, 'LLM_MODEL is missing'],
  [{ S3_ENDPOINT: 'http://127.0.0.1:8333' }, 'S3_BUCKET is missing'],
  [{ S3_BUCKET: 'files' }, 'S3_ACCESS_KEY_ID is missing'],
])('answers %j with one line that says how to mend it and shows no secret', (env, beginning) => {
  expect(() => readSettings({ ...REQUIRED, ...env })).toThrow(
    new RegExp(`^(?!.*hunter2)${beginning}\\. Set it to .+\\.$`),
  );
});
