import { Injectable } from '@nestjs/common';

import { SessionsService } from '../../features/auth/sessions.service';
import { SignInCodesService } from '../../features/auth/signInCodes.service';
import { FileSweeper } from '../../features/files/fileSweeper.service';
import { RateLimitsService } from '../limits/rateLimits.service';

/** Removes what has expired. Several processes may do so at once. */
@Injectable()
export class SweepsService {
  constructor(
    private readonly sessions: SessionsService,
    private readonly codes: SignInCodesService,
    private readonly rates: RateLimitsService,
    private readonly files: FileSweeper,
  ) {}

  async sweep(): Promise<void> {
    for (const subject of [this.sessions, this.codes, this.rates, this.files]) await subject.sweep();
  }
}
