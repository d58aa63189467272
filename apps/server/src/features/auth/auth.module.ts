import { Module } from '@nestjs/common';

import { AuthController } from './auth.controller';
import { SessionsService } from './sessions.service';
import { SignInCodesService } from './signInCodes.service';

@Module({
  controllers: [AuthController],
  providers: [SessionsService, SignInCodesService],
  exports: [SessionsService, SignInCodesService],
})
export class AuthModule {}
