import {
  BadRequestException,
  Injectable,
  ServiceUnavailableException,
  type OnModuleInit,
} from '@nestjs/common';
import { SECOND_MS } from '@steadwell/domain/time';
import { createTransport, type Transporter } from 'nodemailer';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';

import { JobsService, type JobData } from '../jobs/jobs.service';
import { Settings } from '../settings/settings';

const QUEUE = 'mail';
/** With doubling pauses, these span more than a day. */
const ATTEMPTS = 16;
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

const refusedRecipientSchema = z.object({ command: z.literal('RCPT TO'), responseCode: z.int().min(500) });

export interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

@Injectable()
export class MailService implements OnModuleInit {
  private readonly transport: Transporter;

  constructor(
    private readonly settings: Settings,
    private readonly jobs: JobsService,
  ) {
    this.transport = createTransport({
      url: settings.smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: 2 * SMTP_TIMEOUT_MS,
    });
  }

  onModuleInit(): void {
    this.jobs.work<Mail & JobData>(QUEUE, {
      attempts: ATTEMPTS,
      backoff: true,
      run: (mail) => this.deliver(mail),
    });
  }

  /** Sends now, for a caller who is waiting to hear whether it worked. */
  async send(mail: Mail): Promise<void> {
    try {
      await this.deliver(mail);
    } catch (cause) {
      if (refusedRecipientSchema.safeParse(cause).success) {
        throw new BadRequestException('Mail can’t be sent to this address. Check its spelling.');
      }
      throw new ServiceUnavailableException('Mail can’t be sent just now. Try again in a moment.', { cause });
    }
  }

  /** Sends once the transaction has committed, and keeps trying while the mail server is down. */
  enqueue(manager: EntityManager, mail: Mail & JobData): Promise<void> {
    return this.jobs.enqueue(manager, QUEUE, mail);
  }

  private async deliver({ to, subject, text }: Mail): Promise<void> {
    await this.transport.sendMail({ from: this.settings.mailFrom, to, subject, text });
  }
}
