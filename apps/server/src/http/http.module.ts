import { Module } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, DiscoveryModule } from '@nestjs/core';

import { ErrorsFilter } from './errors.filter';
import { JsonBodyInterceptor } from './jsonBody.interceptor';
import { MetaController } from './meta.controller';

@Module({
  imports: [DiscoveryModule],
  controllers: [MetaController],
  providers: [
    { provide: APP_FILTER, useClass: ErrorsFilter },
    { provide: APP_INTERCEPTOR, useClass: JsonBodyInterceptor },
  ],
})
export class HttpModule {}
