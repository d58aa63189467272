import { Module } from '@nestjs/common';

import { MetaController } from './meta.controller';
import { OpenApiService } from './openApi.service';

@Module({ controllers: [MetaController], providers: [OpenApiService] })
export class MetaModule {}
