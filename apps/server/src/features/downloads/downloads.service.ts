import { Injectable, StreamableFile, UnsupportedMediaTypeException } from '@nestjs/common';
import pLimit from 'p-limit';

import { attachment } from '../../platform/http/attachment';
import { RateLimitsService } from '../../platform/limits/rateLimits.service';
import type { Account } from '../auth/account';
import type { FileEntity } from '../files/file.entity';
import { FilesService, noSuchFile } from '../files/files.service';
import { PictureProcess } from '../labs/reading/readerProcesses';
import { ReviewAccessService } from '../labs/review/reviewAccess.service';

@Injectable()
export class DownloadsService {
  /** A photo is read into memory only when its turn has come. */
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly files: FilesService,
    private readonly rates: RateLimitsService,
    private readonly pictures: PictureProcess,
    private readonly reviews: ReviewAccessService,
  ) {}

  async original(caller: Account, fileKey: string): Promise<StreamableFile> {
    const file = await this.fileOpenTo(caller, fileKey);
    return attachment(await this.files.contentOf(file), file.mime, file.sizeBytes);
  }

  async asJpeg(caller: Account, fileKey: string): Promise<StreamableFile> {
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
    const file =
      (await this.files.find(caller.id, fileKey)) ?? (await this.reviews.admitToFile(caller, fileKey));
    if (!file) throw noSuchFile();
    return file;
  }
}
