import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';

import { AccountsModule } from './features/accounts/accounts.module';
import { AccessGuard } from './features/auth/access.guard';
import { AuthModule } from './features/auth/auth.module';
import { ContentModule } from './features/content/content.module';
import { DownloadsModule } from './features/downloads/downloads.module';
import { DrugsModule } from './features/drugs/drugs.module';
import { FilesModule } from './features/files/files.module';
import { LabsModule } from './features/labs/labs.module';
import { MetaModule } from './features/meta/meta.module';
import { OperatorModule } from './features/operator/operator.module';
import { ProfileModule } from './features/profile/profile.module';
import { ReviewersModule } from './features/reviewers/reviewers.module';
import { RightsModule } from './features/rights/rights.module';
import { SyncModule } from './features/sync/sync.module';
import { ErrorsFilter } from './platform/http/errors.filter';
import { JsonBodyGuard } from './platform/http/jsonBody.guard';
import { ValidationPipe } from './platform/http/validation.pipe';
import { PlatformModule, type Foundations } from './platform/platform.module';

@Module({
  // A feature imports only from those before it.
  imports: [
    AccountsModule,
    ReviewersModule,
    AuthModule,
    MetaModule,
    SyncModule,
    ProfileModule,
    FilesModule,
    ContentModule,
    DrugsModule,
    LabsModule,
    DownloadsModule,
    RightsModule,
    OperatorModule,
  ],
  providers: [
    // Guards run in this order.
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_GUARD, useClass: JsonBodyGuard },
    { provide: APP_PIPE, useClass: ValidationPipe },
    { provide: APP_FILTER, useClass: ErrorsFilter },
  ],
})
export class AppModule {
  static forRoot(foundations: Foundations, runsSchedules: boolean): DynamicModule {
    const schedules = runsSchedules ? [ScheduleModule.forRoot()] : [];
    return { module: AppModule, imports: [PlatformModule.forRoot(foundations), ...schedules] };
  }
}
