import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';

import { RequestMeter } from '../limits/requestMeter.service';
import { AccessGuard } from './access.guard';
import { AuthController } from './auth.controller';
import { SessionsService } from './sessions.service';
import { SignInCodesService } from './signInCodes.service';

@Module({
  controllers: [AuthController],
  providers: [
    SessionsService,
    SignInCodesService,
    RequestMeter,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [SessionsService, SignInCodesService],
})
export class AuthModule {}
