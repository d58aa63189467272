import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { AuthController } from './auth.controller';
import { AuthenticatorController } from './authenticator.controller';
import { AuthenticatorEntity } from './authenticator.entity';
import { AuthenticatorsService } from './authenticators.service';
import { RevokedTokenEntity } from './revokedToken.entity';
import { SessionEntity } from './session.entity';
import { SessionsRepository } from './sessions.repository';
import { SessionsService } from './sessions.service';
import { SignInCodeEntity } from './signInCode.entity';
import { SignInCodesService } from './signInCodes.service';

const PROVIDERS = [AuthenticatorsService, SessionsRepository, SessionsService, SignInCodesService];

@Module({
  imports: [
    TypeOrmModule.forFeature([AuthenticatorEntity, RevokedTokenEntity, SessionEntity, SignInCodeEntity]),
  ],
  controllers: [AuthController, AuthenticatorController],
  providers: PROVIDERS,
  exports: PROVIDERS,
})
export class AuthModule {}
