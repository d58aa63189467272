import { Controller, Get, Param, StreamableFile } from '@nestjs/common';
import { ApiOperation, ApiProduces } from '@nestjs/swagger';
import { FILE_MIME_TYPES } from '@steadwell/domain/api';

import { Caller } from '../auth/access';
import type { Account } from '../auth/account';
import { DownloadsService } from './downloads.service';

@Controller('files/:fileKey')
export class DownloadsController {
  constructor(private readonly downloads: DownloadsService) {}

  @Get()
  @ApiOperation({ summary: 'Fetch a file as it was sent' })
  @ApiProduces(...FILE_MIME_TYPES)
  original(@Caller() caller: Account, @Param('fileKey') fileKey: string): Promise<StreamableFile> {
    return this.downloads.original(caller, fileKey);
  }

  @Get('jpeg')
  @ApiOperation({ summary: "Fetch a HEIC photo as a JPEG, for a device that can't show it" })
  @ApiProduces('image/jpeg')
  asJpeg(@Caller() caller: Account, @Param('fileKey') fileKey: string): Promise<StreamableFile> {
    return this.downloads.asJpeg(caller, fileKey);
  }
}
