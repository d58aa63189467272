import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, type OpenAPIObject } from '@nestjs/swagger';
import { clinicSchema, type Clinic } from '@steadwell/domain/api';
import { DataSource } from 'typeorm';
import { z } from 'zod';

import { Settings } from '../../platform/settings/settings';
import { Public } from '../auth/access';
import { OpenApiService } from './openApi.service';

@Controller()
export class MetaController {
  constructor(
    private readonly dataSource: DataSource,
    private readonly settings: Settings,
    private readonly openApi: OpenApiService,
  ) {}

  @Get('health')
  @Public()
  @ApiOperation({ summary: 'Whether the server is ready' })
  @ApiOkResponse({ standardSchema: z.object({ status: z.literal('ok') }) })
  async health(): Promise<{ status: 'ok' }> {
    await this.dataSource.query('SELECT 1');
    return { status: 'ok' };
  }

  @Get('clinic')
  @Public()
  @ApiOperation({ summary: 'Who runs this server' })
  @ApiOkResponse({ standardSchema: clinicSchema })
  clinic(): Clinic {
    const { clinicName = null, privacyUrl = null, signUp } = this.settings;
    return { name: clinicName, privacyUrl, signUp };
  }

  @Get('openapi.json')
  @ApiOperation({ summary: 'This document' })
  document(): OpenAPIObject | undefined {
    return this.openApi.document();
  }
}
