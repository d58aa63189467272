import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const WAIT_MS = 60_000;
const SIGN_IN_CODE = /\b\d{6}\b/;

export interface CaughtMail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
  readonly html: string;
}

export interface MailCatcher {
  readonly url: string;
  readonly port: number;
  readonly mails: readonly CaughtMail[];
  /** Waits for the oldest mail to this address that matches and has not been handed out. */
  nextMail(email: string, pattern?: RegExp): Promise<CaughtMail>;
  nextCode(email: string): Promise<string>;
  close(): Promise<void>;
}

interface CatcherOptions {
  readonly port?: number;
  readonly onMail?: (mail: CaughtMail) => void;
}

export function signInCodeIn(mail: CaughtMail): string | undefined {
  return SIGN_IN_CODE.exec(mail.text)?.[0];
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailCatcher(options: CatcherOptions = {}): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const handedOut = new Set<CaughtMail>();
  const arrivals = new EventEmitter().setMaxListeners(0);
  if (options.onMail) arrivals.on('mail', options.onMail);

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) => {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) {
          const mail = { to: address.toLowerCase(), subject, text, html: html || '' };
          mails.push(mail);
          arrivals.emit('mail', mail);
        }
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection, which is no fault of the catcher's.
  server.on('error', () => undefined);
  const listener = server.listen(options.port ?? 0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  async function nextMail(email: string, pattern = /^/): Promise<CaughtMail> {
    const to = email.trim().toLowerCase();
    const signal = AbortSignal.timeout(WAIT_MS);
    for (;;) {
      const mail = mails.find(
        (one) => one.to === to && !handedOut.has(one) && pattern.test(`${one.subject}\n${one.text}`),
      );
      if (mail) {
        handedOut.add(mail);
        return mail;
      }
      await once(arrivals, 'mail', { signal }).catch(() => {
        throw new Error(`No mail matching ${String(pattern)} reached ${to}.`);
      });
    }
  }

  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    mails,
    nextMail,
    nextCode: async (email) => signInCodeIn(await nextMail(email, SIGN_IN_CODE)) ?? '',
    close: () => new Promise((resolve) => server.close(() => resolve())),
  };
}
