import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { InjectRepository } from '@nestjs/typeorm';
import { SECOND_MS } from '@steadwell/domain/time';
import { createTransport, type Transporter } from 'nodemailer';
import { Repository } from 'typeorm';
import { z } from 'zod';

import { InstallationEntity } from '../database/installation.entity';
import { codeOf } from '../failures';
import { ApiException } from '../http/apiException';
import { JobsService, type JobData } from '../jobs/jobs.service';
import { Settings } from '../settings/settings';
import { requiringTls } from './smtpUrl';

const QUEUE = 'mail';
/** With doubling pauses, these span more than a day. */
const ATTEMPTS = 16;
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

const REFUSED = 'The mail server refused the last mail. Check SMTP_URL, MAIL_FROM and your quota.';
/** By nodemailer's codes. */
const CAUSES: Readonly<Record<string, string>> = {
  ETLS: 'The mail server offers no TLS. Set SMTP_URL to one that does.',
  EAUTH: 'The mail server refuses the user or password in SMTP_URL.',
  EENVELOPE: REFUSED,
  EMESSAGE: REFUSED,
};
const UNREACHABLE = "The mail server can't be reached, or its certificate isn't trusted. Check SMTP_URL.";

/** Many servers wait for the recipient before they refuse a sender, which is no fault of that address. */
const SENDER_REFUSAL =
  /relay\w* (access )?(denied|not permitted)|unable to relay|(sender address|client host) rejected/i;
const recipientErrorSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.int(),
  response: z.string().refine((response) => !SENDER_REFUSAL.test(response)),
});
const PERMANENT_FAILURES_FROM = 500;

export interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

function causeOf(error: unknown): string {
  return CAUSES[codeOf(error)] ?? UNREACHABLE;
}

function logOutage(cause: string): void {
  Logger.error(`Mail is down, so nobody can sign in. ${cause}`, 'Mail');
}

@Injectable()
export class MailService implements OnModuleInit {
  private readonly transport: Transporter;

  constructor(
    @InjectRepository(InstallationEntity) private readonly installation: Repository<InstallationEntity>,
    private readonly settings: Settings,
    private readonly jobs: JobsService,
  ) {
    this.transport = createTransport({
      url: requiringTls(settings.smtpUrl),
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: 2 * SMTP_TIMEOUT_MS,
    });
  }

  onModuleInit(): void {
    this.jobs.work<Mail & JobData>(QUEUE, {
      attempts: ATTEMPTS,
      backoff: true,
      run: (mail) => this.send(mail),
    });
  }

  /** Sends now, for a caller who is waiting to hear whether it worked. */
  async send({ to, subject, text }: Mail): Promise<void> {
    await this.transport
      .sendMail({ from: this.settings.mailFrom, to, subject, text })
      .catch((error: unknown) => this.fail(error));
    await this.noteRefusal(false);
  }

  /** Sends once the transaction has committed, and keeps trying while the mail server is down. */
  enqueue(mail: Mail & JobData): Promise<void> {
    return this.jobs.enqueue(QUEUE, mail);
  }

  /** Why mail can't be sent, for the operator. Null when it can. */
  async findFault(): Promise<string | null> {
    const fault = await this.transport.verify().then(() => null, causeOf);
    return fault ?? ((await this.installation.existsBy({ mailRefused: true })) ? REFUSED : null);
  }

  @Cron(CronExpression.EVERY_10_MINUTES, { waitForCompletion: true })
  async logFault(): Promise<void> {
    const fault = await this.findFault();
    if (fault) logOutage(fault);
  }

  private async fail(error: unknown): Promise<never> {
    const recipientError = recipientErrorSchema.safeParse(error).data;
    if (!recipientError) {
      logOutage(causeOf(error));
      if (causeOf(error) === REFUSED) await this.noteRefusal(true);
    } else if (recipientError.responseCode >= PERMANENT_FAILURES_FROM) {
      throw new ApiException('address_refused', 'Mail can’t be sent to this address. Check its spelling.');
    }
    throw new ApiException('mail_down', 'Mail can’t be sent just now. Try again in a moment.', error);
  }

  /** A server that greets well may still refuse every mail, which only sending one shows. */
  private async noteRefusal(mailRefused: boolean): Promise<void> {
    await this.installation.update({ mailRefused: !mailRefused }, { mailRefused });
  }
}
