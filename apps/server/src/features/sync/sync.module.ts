import { Global, Module } from '@nestjs/common';

import { PullService } from './pull.service';
import { PushService } from './push.service';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Global()
@Module({
  controllers: [SyncController],
  providers: [PushService, PullService, SyncService],
  exports: [SyncService],
})
export class SyncModule {}
