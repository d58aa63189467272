import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from '../scripts/paths';
import { DEMO_PATIENT, DEMO_REVIEWER, DEMO_REVIEWER_NAME, seedDemo, signInDemoAccounts } from './demo/seed';
import { type CaughtMail, signInCodeIn, startMailCatcher } from './mailCatcher';
import { freePort, type Settings } from './serverProcess';

const STATE_DIR = join(ROOT, '.dev');
const { PORT = '3000', DATA_DIR = join(STATE_DIR, 'data'), REVIEWER_EMAILS = '' } = process.env;
const SEEDED_MARK = join(DATA_DIR, 'demo-seeded');

export interface Serving {
  readonly apiUrl: string;
  readonly appUrl: string;
  stop(): Promise<void>;
}

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

function ownSecretKey(): string {
  const file = join(STATE_DIR, 'secret-key');
  mkdirSync(STATE_DIR, { recursive: true, mode: 0o700 });
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}

/** The mail that making the demo data causes is of no interest. */
let isSeeding = !existsSync(SEEDED_MARK);
let demoIsSignedIn = !isSeeding;

function printMail(mail: CaughtMail): void {
  const code = signInCodeIn(mail);
  const isDemosOwn = !demoIsSignedIn && [DEMO_PATIENT, DEMO_REVIEWER].includes(mail.to);
  if (code && !isDemosOwn) console.log(`Sign-in code for ${mail.to}: ${code}`);
  if (!code && !isSeeding) console.log(`Mail to ${mail.to}: ${mail.subject}`);
}

/** Serves the demo data, with a mail catcher that prints each sign-in code, until the process is interrupted. */
export async function runDemo(serve: (settings: Settings) => Promise<Serving>): Promise<void> {
  await freePort(Number(PORT)).catch(() =>
    fail(`Port ${PORT} is in use or not allowed. Stop what uses it, or choose another: PORT=3001 npm start`),
  );
  const mail = await startMailCatcher({ onMail: printMail });
  console.log('Starting the server…');
  const { apiUrl, appUrl, stop } = await serve({
    PORT,
    DATA_DIR,
    SMTP_URL: mail.url,
    SECRET_KEY: ownSecretKey(),
    REVIEWER_EMAILS: [`${DEMO_REVIEWER_NAME} <${DEMO_REVIEWER}>`, REVIEWER_EMAILS].filter(Boolean).join(),
    REVIEWER_SECOND_FACTOR: 'off',
  }).catch((error: Error) => fail(error.message));
  const stopAsked = Promise.race(['SIGINT', 'SIGTERM', 'SIGHUP'].map((signal) => once(process, signal)));

  async function prepare(): Promise<void> {
    if (isSeeding) {
      console.log('Adding demo data…');
      const accounts = await signInDemoAccounts(apiUrl, mail);
      demoIsSignedIn = true;
      await seedDemo(accounts, { now: new Date(), zone: Intl.DateTimeFormat().resolvedOptions().timeZone });
      writeFileSync(SEEDED_MARK, '');
      isSeeding = false;
    }
    console.log(`
Steadwell is running at ${appUrl}

  Demo patient    ${DEMO_PATIENT}
  Demo reviewer   ${DEMO_REVIEWER}
  A new account   any other address

Sign-in codes appear here. Ctrl-C stops everything.
`);
  }

  try {
    await Promise.race([prepare().then(() => stopAsked), stopAsked]);
  } finally {
    await stop();
  }
  process.exit();
}
