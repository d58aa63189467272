import { Body, Controller, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  authenticatorStateSchema,
  enrolmentSchema,
  typedCodeSchema,
  type AuthenticatorState,
  type Enrolment,
} from '@steadwell/domain/api';
import { z } from 'zod';

import { Caller } from './access';
import type { Account } from './account';
import { AuthenticatorsService } from './authenticators.service';

@Controller('auth/authenticator')
export class AuthenticatorController {
  constructor(private readonly authenticators: AuthenticatorsService) {}

  @Get()
  @ApiOperation({ summary: 'Whether this account has an authenticator' })
  @ApiOkResponse({ standardSchema: authenticatorStateSchema })
  async state(@Caller() caller: Account): Promise<AuthenticatorState> {
    return { enrolled: await this.authenticators.isEnrolled(caller.id) };
  }

  @Post()
  @ApiOperation({ summary: "Begin to enrol an authenticator, with the operator's token" })
  @ApiCreatedResponse({ standardSchema: enrolmentSchema })
  enrol(
    @Caller() caller: Account,
    @Body({ schema: z.object({ token: typedCodeSchema }) }) { token }: { token: string },
  ): Promise<Enrolment> {
    return this.authenticators.enrol(caller, token);
  }

  @Post('verify')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({
    summary: "Give this token the reviewer's role, with an authenticator code or a recovery code",
  })
  verify(
    @Caller() caller: Account,
    @Body({ schema: z.object({ code: typedCodeSchema }) }) { code }: { code: string },
  ): Promise<void> {
    return this.authenticators.verify(caller, code);
  }
}
