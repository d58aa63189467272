import { Controller, Post, Req } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiCreatedResponse, ApiOperation } from '@nestjs/swagger';
import { storedFileSchema, type StoredFile } from '@steadwell/domain/api';
import type { Request } from 'express';

import { StreamsBody } from '../../platform/http/jsonBody.guard';
import { Caller } from '../auth/access';
import type { Account } from '../auth/account';
import { FILE_FIELD, uploadedBytes } from './multipart';
import { UploadsService } from './uploads.service';

@Controller('files')
export class UploadsController {
  constructor(private readonly uploads: UploadsService) {}

  @Post()
  @StreamsBody()
  @ApiOperation({ summary: 'Store a PDF, JPEG, PNG or HEIC file' })
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: { properties: { [FILE_FIELD]: { type: 'string', format: 'binary' } }, required: [FILE_FIELD] },
  })
  @ApiCreatedResponse({ standardSchema: storedFileSchema })
  async upload(@Caller() caller: Account, @Req() request: Request): Promise<StoredFile> {
    const { key, mime, sizeBytes } = await this.uploads.receive(caller.id, uploadedBytes(request));
    return { fileKey: key, mime, sizeBytes };
  }
}
