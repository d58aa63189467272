import {
  Controller,
  HttpStatus,
  NotFoundException,
  Req,
  StreamableFile,
  UnsupportedMediaTypeException,
} from '@nestjs/common';
import { FILE_MIME_TYPES, storedFileSchema, type StoredFile } from '@steadwell/domain/api';
import type { Request } from 'express';
import pLimit from 'p-limit';
import { DataSource } from 'typeorm';
import { z } from 'zod';

import type { Account } from '../auth/account';
import { Caller, Input, Route } from '../../platform/http/route';
import { PictureProcess } from '../labs/reading/readerProcesses';
import { ReviewService } from '../labs/review.service';
import { RateLimitsService } from '../../platform/limits/rateLimits.service';
import type { FileEntity } from './file.entity';
import { FilesService, NO_SUCH_FILE } from './files.service';
import { FILE_FIELD, uploadedBytes } from './multipart';
import { UploadsService } from './uploads.service';

const params = z.object({ fileKey: z.string() });
type Params = z.infer<typeof params>;

@Controller()
export class FilesController {
  /** A photo is read into memory only when its turn has come. */
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly dataSource: DataSource,
    private readonly files: FilesService,
    private readonly uploads: UploadsService,
    private readonly rates: RateLimitsService,
    private readonly pictures: PictureProcess,
    private readonly reviews: ReviewService,
  ) {}

  @Route({
    method: 'POST',
    path: '/files',
    access: 'account',
    summary: 'Store a PDF, JPEG, PNG or HEIC file',
    fileField: FILE_FIELD,
    reply: storedFileSchema,
    status: HttpStatus.CREATED,
  })
  async upload(@Caller() caller: Account, @Req() request: Request): Promise<StoredFile> {
    const { key, mime, sizeBytes } = await this.uploads.receive(caller.id, uploadedBytes(request));
    return { fileKey: key, mime, sizeBytes };
  }

  @Route({
    method: 'GET',
    path: '/files/:fileKey',
    access: 'account',
    summary: 'Fetch a file as it was sent',
    params,
    produces: FILE_MIME_TYPES,
  })
  async download(@Caller() caller: Account, @Input('params') { fileKey }: Params): Promise<StreamableFile> {
    return this.files.download(await this.fileOpenTo(caller, fileKey));
  }

  @Route({
    method: 'GET',
    path: '/files/:fileKey/jpeg',
    access: 'account',
    summary: "Fetch a HEIC photo as a JPEG, for a device that can't show it",
    params,
    produces: ['image/jpeg'],
  })
  async downloadAsJpeg(
    @Caller() caller: Account,
    @Input('params') { fileKey }: Params,
  ): Promise<StreamableFile> {
    const file = await this.fileOpenTo(caller, fileKey);
    if (file.mime !== 'image/heic') throw new UnsupportedMediaTypeException('This file is not a HEIC photo.');
    await this.rates.spend('conversions', caller.id);
    const jpeg = await this.inTurn(async () =>
      this.pictures.run('heicToJpeg', { bytes: await this.files.read(file) }),
    );
    return new StreamableFile(jpeg, { type: 'image/jpeg', disposition: 'attachment' });
  }

  /** The caller's own file or, for a reviewer, one that was sent for interpretation. */
  private async fileOpenTo(caller: Account, fileKey: string): Promise<FileEntity> {
    const own = await this.files.find(this.dataSource.manager, caller.id, fileKey);
    const file = own ?? (await this.reviews.admitToFile(caller, fileKey));
    if (!file) throw new NotFoundException(NO_SUCH_FILE);
    return file;
  }
}
