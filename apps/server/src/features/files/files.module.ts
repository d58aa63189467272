import { Global, Module } from '@nestjs/common';

import { LabsModule } from '../labs/labs.module';
import { ReadingModule } from '../labs/reading/reading.module';
import { FilesController } from './files.controller';
import { FilesService } from './files.service';
import { FileSweeper } from './fileSweeper.service';
import { UploadsService } from './uploads.service';

@Global()
@Module({
  imports: [LabsModule, ReadingModule],
  controllers: [FilesController],
  providers: [FilesService, UploadsService, FileSweeper],
  exports: [FilesService, FileSweeper],
})
export class FilesModule {}
