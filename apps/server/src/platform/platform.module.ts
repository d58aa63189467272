import { Module, type DynamicModule } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import type { DataSource } from 'typeorm';

import { Clock } from './clock';
import { InstallationEntity } from './database/installation.entity';
import { DatabaseUpkeep } from './database/upkeep.service';
import { AccountKeyEntity } from './encryption/accountKey.entity';
import { AccountKeys } from './encryption/accountKeys.service';
import { BlobStore } from './fileStores/blobStore';
import { JobHeartbeatEntity } from './jobs/jobHeartbeat.entity';
import { JobsRepository } from './jobs/jobs.repository';
import { JobsService } from './jobs/jobs.service';
import { RateLimitEntity } from './limits/rateLimit.entity';
import { RateLimitsService } from './limits/rateLimits.service';
import { RequestMeter } from './limits/requestMeter.service';
import { MailService } from './mail/mail.service';
import { Settings } from './settings/settings';

export const PLATFORM_ENTITIES = [InstallationEntity, AccountKeyEntity, JobHeartbeatEntity, RateLimitEntity];

/** What is opened before the modules. The database has been migrated by then. */
export interface Foundations {
  readonly settings: Settings;
  readonly dataSource: DataSource;
  readonly store: BlobStore;
  readonly clock: Clock;
}

/** What every feature may inject. */
@Module({})
export class PlatformModule {
  static forRoot({ settings, dataSource, store, clock }: Foundations): DynamicModule {
    const shared = [
      { provide: Settings, useValue: settings },
      { provide: BlobStore, useValue: store },
      { provide: Clock, useValue: clock },
      AccountKeys,
      JobsService,
      MailService,
      RateLimitsService,
      RequestMeter,
    ];
    return {
      module: PlatformModule,
      global: true,
      imports: [
        TypeOrmModule.forRootAsync({
          useFactory: () => dataSource.options,
          dataSourceFactory: () => Promise.resolve(dataSource),
        }),
        TypeOrmModule.forFeature(PLATFORM_ENTITIES),
      ],
      providers: [...shared, DatabaseUpkeep, JobsRepository],
      exports: shared,
    };
  }
}
