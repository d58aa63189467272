import { Controller, Delete, Get, HttpCode, HttpStatus, StreamableFile } from '@nestjs/common';
import { ApiOperation, ApiProduces } from '@nestjs/swagger';

import { attachment } from '../../platform/http/attachment';
import { RateLimitsService } from '../../platform/limits/rateLimits.service';
import { Caller } from '../auth/access';
import type { Account } from '../auth/account';
import { ErasureService } from './erasure.service';
import { ExportService } from './export.service';

@Controller('me')
export class RightsController {
  constructor(
    private readonly erasure: ErasureService,
    private readonly exports: ExportService,
    private readonly rates: RateLimitsService,
  ) {}

  @Get('export')
  @ApiOperation({ summary: "Download the account's files and readable data" })
  @ApiProduces('application/zip')
  async export(@Caller() caller: Account): Promise<StreamableFile> {
    await this.rates.spend('exports', caller.id);
    return attachment(await this.exports.archiveOf(caller.id), 'application/zip');
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Delete the account and all its data' })
  erase(@Caller() caller: Account): Promise<void> {
    return this.erasure.erase(caller.id);
  }
}
