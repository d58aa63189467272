import { Module, type DynamicModule } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { Clock } from './platform/clock';
import { features } from './features/index';
import { BlobStore } from './platform/fileStores/blobStore';
import { HttpModule } from './platform/http/http.module';
import { JobsService } from './platform/jobs/jobs.service';
import { SweepsService } from './platform/jobs/sweeps.service';
import { RateLimitsService } from './platform/limits/rateLimits.service';
import { MailService } from './platform/mail/mail.service';
import { Settings } from './platform/settings/settings';

/** What is opened before the modules, and outlives them. */
interface Foundations {
  readonly settings: Settings;
  readonly dataSource: DataSource;
  readonly store: BlobStore;
  readonly clock: Clock;
}

@Module({ imports: [HttpModule, ...features], providers: [SweepsService] })
export class AppModule {
  static on({ settings, dataSource, store, clock }: Foundations): DynamicModule {
    const shared = [
      { provide: Settings, useValue: settings },
      { provide: DataSource, useValue: dataSource },
      { provide: BlobStore, useValue: store },
      { provide: Clock, useValue: clock },
      JobsService,
      MailService,
      RateLimitsService,
    ];
    return { module: AppModule, global: true, providers: shared, exports: shared };
  }
}
