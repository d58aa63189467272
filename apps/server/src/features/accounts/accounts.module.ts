import { Global, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { AccountsRepository } from './accounts.repository';
import { InvitationEntity } from './invitation.entity';
import { SignUpService } from './signUp.service';
import { UserEntity } from './user.entity';

@Global()
@Module({
  imports: [TypeOrmModule.forFeature([UserEntity, InvitationEntity])],
  providers: [AccountsRepository, SignUpService],
  exports: [AccountsRepository, SignUpService],
})
export class AccountsModule {}
