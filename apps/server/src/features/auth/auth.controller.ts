import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Ip, Param, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  codeRequestSchema,
  deviceSchema,
  signInSchema,
  verifyRequestSchema,
  type Device,
  type SignIn,
  type VerifyRequest,
} from '@steadwell/domain/api';
import { idSchema } from '@steadwell/domain/records';

import { networkOf } from '../../platform/limits/network';
import { Caller, Public } from './access';
import type { Account } from './account';
import { SessionsService } from './sessions.service';
import { SignInCodesService } from './signInCodes.service';

@Controller()
export class AuthController {
  constructor(
    private readonly codes: SignInCodesService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('auth/request-code')
  @Public()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Mail a six-digit sign-in code' })
  requestCode(
    @Body({ schema: codeRequestSchema }) { email }: { email: string },
    @Ip() ip: string,
  ): Promise<void> {
    return this.codes.send(email, networkOf(ip));
  }

  @Post('auth/verify')
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Exchange a code for a token' })
  @ApiOkResponse({ standardSchema: signInSchema })
  async verify(
    @Body({ schema: verifyRequestSchema }) request: VerifyRequest,
    @Ip() ip: string,
  ): Promise<SignIn> {
    await this.codes.redeem(request, networkOf(ip));
    return this.sessions.open(request.email, request.device);
  }

  @Post('auth/sign-out')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'End this token' })
  async signOut(@Caller() caller: Account): Promise<void> {
    await this.codes.forbidRepeats(caller.email);
    await this.sessions.signOut(caller);
  }

  @Get('me/devices')
  @ApiOperation({ summary: 'List the devices that have signed in and not out' })
  @ApiOkResponse({ standardSchema: deviceSchema.array() })
  devices(@Caller() caller: Account): Promise<Device[]> {
    return this.sessions.devicesOf(caller.id, caller.sessionId);
  }

  @Delete('me/devices/:id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Sign a device out. It clears itself at its next contact' })
  async revoke(@Caller() caller: Account, @Param('id', { schema: idSchema }) id: string): Promise<void> {
    await this.codes.forbidRepeats(caller.email);
    await this.sessions.revokeDevice(caller.id, id);
  }
}
