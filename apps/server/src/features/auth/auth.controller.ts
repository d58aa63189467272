import { Controller, Headers, Ip } from '@nestjs/common';
import { codeRequestSchema, signInSchema, verifyRequestSchema, type SignIn } from '@steadwell/domain/api';

import { Input, Route } from '../../platform/http/route';
import { networkOf } from '../../platform/limits/network';
import { bearerTokenIn } from './access.guard';
import { SessionsService } from './sessions.service';
import { SignInCodesService } from './signInCodes.service';

@Controller()
export class AuthController {
  constructor(
    private readonly codes: SignInCodesService,
    private readonly sessions: SessionsService,
  ) {}

  @Route({
    method: 'POST',
    path: '/auth/request-code',
    access: 'public',
    summary: 'Mail a six-digit sign-in code',
    body: codeRequestSchema,
  })
  requestCode(@Input('body') { email }: { email: string }, @Ip() ip: string): Promise<void> {
    return this.codes.send(email, networkOf(ip));
  }

  @Route({
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    summary: 'Exchange a code for a token',
    body: verifyRequestSchema,
    reply: signInSchema,
  })
  async verify(
    @Input('body') { email, code }: { email: string; code: string },
    @Ip() ip: string,
  ): Promise<SignIn> {
    await this.codes.redeem(email, code, networkOf(ip));
    return this.sessions.open(email);
  }

  @Route({ method: 'POST', path: '/auth/sign-out', access: 'account', summary: 'End this token' })
  signOut(@Headers('authorization') authorization: string): Promise<void> {
    return this.sessions.end(bearerTokenIn(authorization));
  }
}
