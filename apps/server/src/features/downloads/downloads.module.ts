import { Module } from '@nestjs/common';

import { LabsModule } from '../labs/labs.module';
import { ReaderModule } from '../labs/reading/reader.module';
import { DownloadsController } from './downloads.controller';
import { DownloadsService } from './downloads.service';

/** Apart from `files`, since who may fetch a file depends on `labs`, which itself reads files. */
@Module({
  imports: [LabsModule, ReaderModule],
  controllers: [DownloadsController],
  providers: [DownloadsService],
})
export class DownloadsModule {}
