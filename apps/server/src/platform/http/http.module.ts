import { Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, DiscoveryModule } from '@nestjs/core';

import { AccessGuard } from '../../features/auth/access.guard';
import { AuthModule } from '../../features/auth/auth.module';
import { RequestMeter } from '../limits/requestMeter.service';
import { ErrorsFilter } from './errors.filter';
import { JsonBodyGuard } from './jsonBody.guard';
import { MetaController } from './meta.controller';

@Module({
  imports: [DiscoveryModule, AuthModule],
  controllers: [MetaController],
  providers: [
    RequestMeter,
    // Guards run in this order.
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_GUARD, useClass: JsonBodyGuard },
    { provide: APP_FILTER, useClass: ErrorsFilter },
  ],
})
export class HttpModule {}
