import { Global, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { InstallationEntity } from '../../platform/database/installation.entity';
import { UserEntity } from '../accounts/user.entity';
import { PullService } from './pull.service';
import { PushService } from './push.service';
import { RecordEntity } from './record.entity';
import { RecordsRepository } from './records.repository';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Global()
@Module({
  imports: [TypeOrmModule.forFeature([RecordEntity, UserEntity, InstallationEntity])],
  controllers: [SyncController],
  providers: [PullService, PushService, RecordsRepository, SyncService],
  exports: [PushService, RecordsRepository, SyncService],
})
export class SyncModule {}
